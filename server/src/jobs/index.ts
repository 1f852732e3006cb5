import { deleteExpiredAuthRowsJob } from '../auth/jobs';
import type { Job } from './job';

export const jobs: Job[] = [deleteExpiredAuthRowsJob];
