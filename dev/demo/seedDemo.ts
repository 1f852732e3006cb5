import { runAllJobs } from '@reading-habit/server/jobs/scheduler';
import { DemoAccounts, scheduleAccounts, type ApiServer } from './accounts';
import { scheduleCurations, scheduleRoadmaps } from './bookLists';
import { scheduleLogs } from './logs';
import { schedulePosts, scheduleThoughts } from './posts';
import { Timeline, type SettableClock } from './Timeline';

/**
 * Creates the sample community through the HTTP API, as a history that ends at the clock's time.
 * `server` needs the bundled catalogue, no accounts, and a high `RATE_LIMIT_FACTOR`.
 */
export async function seedDemo(server: ApiServer & { clock: SettableClock }): Promise<void> {
  const timeline = new Timeline(server.clock);
  const accounts = new DemoAccounts(server);
  scheduleAccounts(timeline, accounts);
  await timeline.runActions();

  await scheduleLogs(timeline, accounts);
  scheduleRoadmaps(timeline, accounts);
  scheduleCurations(timeline, accounts);
  schedulePosts(timeline, accounts);
  scheduleThoughts(timeline, accounts);
  await timeline.runActions();

  await server.context.backgroundTasks.waitUntilIdle();
  await runAllJobs(server.context);
}
