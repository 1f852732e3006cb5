import { deleteExpiredAuthRowsJob } from '../auth/jobs';
import { deleteExpiredPhotosJob } from '../photos/jobs';
import type { Job } from './job';

export const jobs: Job[] = [deleteExpiredAuthRowsJob, deleteExpiredPhotosJob];
