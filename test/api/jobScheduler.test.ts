import { HOUR_MS } from '@reading-habit/core/dates';
import { runScheduledJobs } from '@reading-habit/server/jobs/scheduler';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer({ settings: { LOG_LEVEL: 'silent' } });

const createHourlyJob = (name: string) => ({ name, intervalMs: HOUR_MS, run: jest.fn() });

test('concurrent schedulers run a due job once', async () => {
  const job = createHourlyJob('contested');

  await Promise.all([1, 2, 3].map(() => runScheduledJobs(server.context, [job])));

  expect(job.run).toHaveBeenCalledTimes(1);
});

test('a job runs again once its interval has elapsed', async () => {
  const job = createHourlyJob('repeated');
  await runScheduledJobs(server.context, [job]);

  server.clock.advanceBy(HOUR_MS);
  await runScheduledJobs(server.context, [job]);

  expect(job.run).toHaveBeenCalledTimes(2);
});

test('a failing job does not stop the next one', async () => {
  const [failingJob, nextJob] = [createHourlyJob('failing'), createHourlyJob('next')];
  failingJob.run.mockRejectedValue(new Error('Deliberate failure'));

  await runScheduledJobs(server.context, [failingJob, nextJob]);

  expect(nextJob.run).toHaveBeenCalledTimes(1);
});
