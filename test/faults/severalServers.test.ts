import { randomUUID } from 'node:crypto';
import { UNAUTHORIZED_CLOSE_CODE } from '@reading-habit/core/live/contract';
import { HOUR_MS, MINUTE_MS } from '@reading-habit/core/dates';
import { createImport } from '@reading-habit/server/imports/createImport';
import { runImport } from '@reading-habit/server/imports/runner';
import { runScheduledJobs } from '@reading-habit/server/jobs/scheduler';
import { createCsv, pullLog } from '../support/imports';
import { createEntryChange, createSessionChange } from '../support/logRows';
import type { TestServer } from '../support/testServer';
import { openTestSocket } from '../support/testSocket';
import { waitUntil } from '../support/waitUntil';
import { createStorage, setUpSharedStorage, startServerPair } from './support/servers';
import { addCleanup, describeOnPostgres } from './support/suite';

describeOnPostgres('two servers that start together on an empty database', () => {
  test('both migrate it and serve one copy of the bundled catalogue', async () => {
    const servers = await startServerPair({
      ...(await createStorage('postgres')),
      CATALOGUE_FILE: '',
    });

    for (const { guest, context } of servers) {
      const { items } = await guest.searchBooks({ q: 'neverwhere' });
      expect(items.map(({ id }) => id)).toEqual(['neverwhere']);
      expect(await context.db.selectFrom('books').select('id').execute()).toHaveLength(1000);
    }
  });
});

describeOnPostgres('two servers on one database', () => {
  const storage = setUpSharedStorage();
  let first: TestServer;
  let second: TestServer;

  beforeEach(async () => {
    [first, second] = await startServerPair({ ...storage, RATE_LIMIT_FACTOR: '1' });
  });

  test("a suspension on one ends the reader's socket and token on the other", async () => {
    const moderator = await first.createReader({ role: 'moderator' });
    const reader = await second.createReader();
    const socket = await openTestSocket(second.url, reader);

    await moderator.api.suspendReader({ userId: reader.id, reason: 'Spam' });

    expect(await socket.waitForCloseCode()).toBe(UNAUTHORIZED_CLOSE_CODE);
    await expect(reader.api.getAccount()).rejects.toMatchObject({ code: 'unauthorized' });
  });

  test('an address gets eight codes an hour from both together', async () => {
    const requests = Array.from({ length: 8 }).flatMap(() =>
      [first, second].map(({ guest }) => guest.requestSignInCode({ email: 'ada@example.test' })),
    );

    await Promise.allSettled(requests);

    expect([...first.smtp.messages, ...second.smtp.messages]).toHaveLength(8);
  });

  test('a code that is sent to both at once signs in once', async () => {
    const email = 'ben@example.test';
    await first.guest.requestSignInCode({ email });
    const input = { email, code: first.smtp.getLatestCode(email) };

    const results = await Promise.allSettled(
      [first, second].map(({ guest }) => guest.signIn(input)),
    );

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test("sessions that are synced to both at once earn the day's points once", async () => {
    const phone = await first.createReader();
    const tablet = await second.signIn(phone.email);

    await Promise.all(
      [phone, tablet, phone, tablet].map(({ api }) =>
        api.syncLog({
          cursor: 0,
          entries: [createEntryChange()],
          sessions: [createSessionChange(first.clock.now())],
        }),
      ),
    );

    expect(await tablet.api.getAccount()).toMatchObject({ points: 5 });
  });

  test('an import that one runs while the other resumes it writes each row once', async () => {
    const reader = await second.createReader();
    const file = createCsv(Array.from({ length: 150 }, (_, index) => ({ Title: `Book ${index}` })));
    const key = await createImport(first.context, reader.id, { file });

    await Promise.all([runImport(first.context, key), second.runJobs()]);

    const report = await reader.api.getImport({ importId: key.id });
    expect(report).toMatchObject({ status: 'done', imported: 150 });
    expect((await pullLog(reader)).entries).toHaveLength(150);
  });

  describe('jobs', () => {
    const createJob = (intervalMs: number) => ({ name: randomUUID(), intervalMs, run: jest.fn() });

    /** Starts a run on the first server that lasts until the test ends. */
    async function startLongRun(job: ReturnType<typeof createJob>, leaseDurationMs?: number) {
      let finishRun: () => void;
      job.run.mockReturnValueOnce(new Promise<void>((resolve) => (finishRun = resolve)));
      const run = runScheduledJobs(first.context, [job], leaseDurationMs);
      addCleanup(() => {
        finishRun();
        return run;
      });
      await waitUntil(() => job.run.mock.calls.length === 1);
    }

    test('a due job runs on one of them', async () => {
      const job = createJob(HOUR_MS);

      await Promise.all([first, second].map(({ context }) => runScheduledJobs(context, [job])));

      expect(job.run).toHaveBeenCalledTimes(1);
    });

    test('a job that outlasts its interval and its first lease is not started again', async () => {
      const job = createJob(MINUTE_MS);
      await startLongRun(job, 200);
      second.clock.advanceBy(HOUR_MS);
      first.clock.advanceBy(2 * HOUR_MS);
      const renewedLeaseQuery = second.context.db
        .selectFrom('jobSchedule')
        .select('name')
        .where('leaseExpiresAt', '>', second.clock.now());
      await waitUntil(() => renewedLeaseQuery.executeTakeFirst());

      await runScheduledJobs(second.context, [job]);

      expect(job.run).toHaveBeenCalledTimes(1);
    });

    test('a job whose lease is no longer renewed is taken over before it is next due', async () => {
      const job = createJob(HOUR_MS);
      await startLongRun(job);
      second.clock.advanceBy(MINUTE_MS);

      await runScheduledJobs(second.context, [job]);

      expect(job.run).toHaveBeenCalledTimes(2);
    });
  });
});
