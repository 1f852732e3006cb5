import { deleteExpiredAuthRowsJob } from '../auth/jobs';
import { failExpiredRunsJob } from '../challenges/jobs';
import { deleteExpiredCoverRequestsJob } from '../covers/jobs';
import { eraseAccountsJob } from '../deletion/jobs';
import { resumeImportsJob } from '../imports/jobs';
import { checkPushReceiptsJob, pruneNotificationsJob } from '../notifications/jobs';
import { deleteAbandonedFilesJob, deleteExpiredPhotosJob } from '../photos/jobs';
import { sweepAwardsJob } from '../rewards/jobs';
import type { Job } from './job';

export const jobs: Job[] = [
  deleteExpiredAuthRowsJob,
  deleteExpiredCoverRequestsJob,
  deleteExpiredPhotosJob,
  deleteAbandonedFilesJob,
  failExpiredRunsJob,
  resumeImportsJob,
  sweepAwardsJob,
  pruneNotificationsJob,
  checkPushReceiptsJob,
  eraseAccountsJob,
];
