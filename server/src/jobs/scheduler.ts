import { setTimeout } from 'node:timers/promises';
import { Cron } from 'croner';
import type { Context } from '../context';
import { resumeImportsJob } from '../imports/jobs';
import { jobs } from './index';
import type { Job } from './job';
import { runWithLease } from './lease';

const EVERY_MINUTE = '* * * * *';
const LEASE_DURATION_MS = 30_000;
const LEASE_POLL_INTERVAL_MS = 200;

/** Runs each job that is due and not running. A failing job does not stop the others. */
export async function runScheduledJobs(
  context: Context,
  scheduledJobs: Job[],
  leaseDurationMs = LEASE_DURATION_MS,
): Promise<void> {
  for (const job of scheduledJobs) {
    if (context.backgroundTasks.shutdownSignal.aborted) return;
    try {
      await runWithLease(context, job, { durationMs: leaseDurationMs, ignoresSchedule: false });
    } catch (error) {
      context.logger.error({ err: error, jobName: job.name }, 'Job failed');
    }
  }
}

/** Runs every job now, whatever its schedule, after any run of it that is in progress. */
export async function runAllJobs(context: Context): Promise<void> {
  const options = { durationMs: LEASE_DURATION_MS, ignoresSchedule: true };
  for (const job of jobs) {
    while (!(await runWithLease(context, job, options))) await setTimeout(LEASE_POLL_INTERVAL_MS);
  }
}

/** Checks the schedule every minute until the context closes. */
export function startJobScheduler(context: Context): void {
  const { backgroundTasks } = context;
  // A reader is waiting for each import that a restart interrupted.
  backgroundTasks.start(resumeImportsJob.name, () => resumeImportsJob.run(context));
  const cron = new Cron(EVERY_MINUTE, () =>
    backgroundTasks.start('runScheduledJobs', () => runScheduledJobs(context, jobs)),
  );
  backgroundTasks.shutdownSignal.addEventListener('abort', () => cron.stop());
}
