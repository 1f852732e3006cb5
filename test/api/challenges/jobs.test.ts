import { ENTRY_DEFAULTS, SESSION_DEFAULTS } from '@reading-habit/core/log/rows';
import { LogWriter } from '@reading-habit/server/log/LogWriter';
import {
  createParticipant,
  createDailySessions,
  getRewards,
  listRunStatuses,
} from '../../support/challenges';
import { createEntryChange } from '../../support/logRows';
import { setUpTestServer } from '../../support/setUpTestServer';

const server = setUpTestServer();

/** Writes a finished read with 30 daily sessions, and awards nothing for them. */
function writeUnpaidLog(userId: string, { isEligible }: { isEligible: boolean }) {
  return server.context.transaction(async (tx) => {
    const writer = await LogWriter.open(tx, userId, 31);
    await writer.writeEntry({ ...ENTRY_DEFAULTS, ...createEntryChange({ status: 'finished' }) });
    for (const session of createDailySessions(1, 30)) {
      await writer.writeSession({ ...SESSION_DEFAULTS, ...session, timeZone: 'UTC', isEligible });
    }
    await writer.close();
  });
}

describe('failing expired runs', () => {
  test.each([
    ['Asia/Tokyo', '2027-04-02T23:55+09:00', 'active'],
    ['Asia/Tokyo', '2027-04-03T00:00+09:00', 'failed'],
    ['America/Los_Angeles', '2027-04-02T23:55-07:00', 'active'],
    ['America/Los_Angeles', '2027-04-03T00:00-07:00', 'failed'],
  ])('in %s at %s, a run that ends on 2 April is %s', async (timeZone, time, expectedStatus) => {
    const reader = await createParticipant(server, { timeZone });
    server.clock.setTime(time);
    await server.runJobs();
    expect(await listRunStatuses(reader)).toEqual([expectedStatus]);
  });

  test('one run of the job clears a backlog of several batches', async () => {
    const ids = Array.from({ length: 250 }, (_, index) => `backlog-${index}`);
    const run = {
      length: 30,
      status: 'active',
      startDate: '2026-01-01',
      endDate: '2026-02-02',
      loggedDates: '[]',
      createdAt: 0,
    } as const;
    await server.context.transaction(async ({ db }) => {
      await db
        .insertInto('users')
        .values(ids.map((id) => ({ id, createdAt: 0 })))
        .execute();
      await db
        .insertInto('challengeRuns')
        .values(ids.map((id) => ({ ...run, id, userId: id })))
        .execute();
    });
    server.clock.setTime('2027-01-01T00:00Z');
    await server.runJobs();
    const statuses = await server.context.db
      .selectFrom('challengeRuns')
      .select('status')
      .distinct()
      .where('id', 'in', ids)
      .execute();
    expect(statuses).toEqual([{ status: 'failed' }]);
  });
});

describe('the award sweep', () => {
  test('concurrent sweeps grant missed awards once, even for an expired run', async () => {
    const reader = await createParticipant(server, { currentDay: 50 });
    await writeUnpaidLog(reader.id, { isEligible: true });
    await Promise.all([server.runJobs(), server.runJobs()]);
    expect(await listRunStatuses(reader)).toEqual(['completed']);
    expect(await getRewards(reader)).toMatchObject({
      points: 30 * 5 + 300,
      badgeCodes: ['challenge30', 'streak7'],
    });
  });

  test('a reader is swept again after their log changes', async () => {
    const reader = await createParticipant(server, { currentDay: 30 });
    await server.runJobs();
    await writeUnpaidLog(reader.id, { isEligible: true });
    await server.runJobs();
    expect(await listRunStatuses(reader)).toEqual(['completed']);
  });

  test('imported history earns nothing', async () => {
    const reader = await createParticipant(server, { currentDay: 30 });
    await writeUnpaidLog(reader.id, { isEligible: false });
    await server.runJobs();
    expect(await getRewards(reader)).toMatchObject({ points: 0, badgeCodes: [] });
  });
});
