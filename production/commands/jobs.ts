import { runAllJobs } from '@reading-habit/server/jobs/scheduler';
import { runWithContext, type AdminCommand } from './command';

export const jobsCommand: AdminCommand = {
  name: 'jobs',
  usage: 'jobs',
  async run(_args, environment) {
    await runWithContext(environment, runAllJobs);
    console.log('All jobs completed');
  },
};
