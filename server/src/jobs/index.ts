import { deleteExpiredAuthRowsJob } from '../auth/jobs';
import { failExpiredRunsJob } from '../challenges/jobs';
import { deleteExpiredPhotosJob } from '../photos/jobs';
import { sweepAwardsJob } from '../rewards/jobs';
import type { Job } from './job';

export const jobs: Job[] = [
  deleteExpiredAuthRowsJob,
  deleteExpiredPhotosJob,
  failExpiredRunsJob,
  sweepAwardsJob,
];
