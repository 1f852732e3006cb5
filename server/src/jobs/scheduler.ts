import { Cron } from 'croner';
import type { Context } from '../context';
import { jobs } from './index';
import type { Job } from './job';

const EVERY_MINUTE = '* * * * *';

/** Atomically advances a due job's `nextRunAt`, so only one of several servers gets true. */
async function claimJob(context: Context, job: Job): Promise<boolean> {
  const claimedRow = await context.transaction((tx) => {
    const nextRunAt = tx.now + job.intervalMs;
    return tx.db
      .insertInto('jobSchedule')
      .values({ name: job.name, nextRunAt })
      .onConflict((conflict) =>
        conflict
          .column('name')
          .doUpdateSet({ nextRunAt })
          .where('jobSchedule.nextRunAt', '<=', tx.now),
      )
      .returning('name')
      .executeTakeFirst();
  });
  return claimedRow !== undefined;
}

/** Runs each job whose interval has elapsed. A failing job does not stop the others. */
export async function runScheduledJobs(context: Context, scheduledJobs: Job[]): Promise<void> {
  for (const job of scheduledJobs) {
    if (context.backgroundTasks.shutdownSignal.aborted) return;
    try {
      if (await claimJob(context, job)) await job.run(context);
    } catch (error) {
      context.logger.error({ err: error, jobName: job.name }, 'Job failed');
    }
  }
}

/** Runs every job now, whatever its schedule. */
export async function runAllJobs(context: Context): Promise<void> {
  for (const job of jobs) await job.run(context);
}

/** Checks the schedule every minute until the context closes. */
export function startJobScheduler(context: Context): void {
  const { backgroundTasks } = context;
  const cron = new Cron(EVERY_MINUTE, () =>
    backgroundTasks.start('runScheduledJobs', () => runScheduledJobs(context, jobs)),
  );
  backgroundTasks.shutdownSignal.addEventListener('abort', () => cron.stop());
}
