import fc from 'fast-check';
import {
  createParticipant,
  createDailySessions,
  getDayTime,
  getLatestRun,
  getRewards,
  listRunStatuses,
  syncSessions,
} from '../../support/challenges';
import { createSessionChange } from '../../support/logRows';
import { setUpTestServer } from '../../support/setUpTestServer';

const server = setUpTestServer();

describe('joining', () => {
  test("a run starts on the reader's local date", async () => {
    const reader = await createParticipant(server, { timeZone: 'Pacific/Auckland' });
    expect(await getLatestRun(reader)).toMatchObject({
      status: 'active',
      startDate: '2027-03-02',
      endDate: '2027-04-03',
    });
  });

  test('a session from earlier that day counts', async () => {
    server.clock.setTime(getDayTime(1));
    const reader = await server.createReader();
    await syncSessions(reader, createDailySessions(1, 1));
    const run = await reader.api.startChallengeRun({ length: 90 });
    expect(run.loggedDates).toEqual(['2027-03-01']);
  });

  test('a length other than 30 or 90 is rejected', async () => {
    const { api } = await server.createReader();
    await expect(api.startChallengeRun({ length: 7 as 30 })).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });

  test('racing requests start one run', async () => {
    const reader = await server.createReader();
    const results = await Promise.allSettled(
      Array.from({ length: 10 }, () => reader.api.startChallengeRun({ length: 30 })),
    );
    const errorCodes = results.flatMap((result) =>
      result.status === 'rejected' ? [result.reason.code] : [],
    );
    expect(errorCodes).toEqual(Array(9).fill('challenge_active'));
    expect(await listRunStatuses(reader)).toEqual(['active']);
  });

  test('an expired run does not block a new one before the job has run', async () => {
    const reader = await createParticipant(server, { currentDay: 34 });
    await reader.api.startChallengeRun({ length: 30 });
    expect(await listRunStatuses(reader)).toEqual(['active', 'failed']);
  });

  test('the date that completed a run does not serve the next', async () => {
    const { api } = await createParticipant(server, { currentDay: 30, lastLoggedDay: 30 });
    expect(await api.startChallengeRun({ length: 30 })).toMatchObject({
      startDate: '2027-03-31',
      loggedDates: [],
    });
  });
});

describe('logged dates', () => {
  test.each([
    ['one session of 10 minutes counts', [{ minutes: 10 }], ['2027-03-01']],
    ['two sessions of 5 minutes do not count', [{ minutes: 5 }, { minutes: 5 }], []],
    ['a session recorded the next day counts', [{ createdAt: getDayTime(2) }], ['2027-03-01']],
    ['a session recorded two days later does not count', [{ createdAt: getDayTime(3) }], []],
  ])('%s', async (_name, sessionFields, expectedDates) => {
    const reader = await createParticipant(server, { currentDay: 3 });
    await syncSessions(
      reader,
      sessionFields.map((fields) => createSessionChange(getDayTime(1), fields)),
    );
    expect((await getLatestRun(reader)).loggedDates).toEqual(expectedDates);
  });

  test.each([
    ['lengthening a session adds its date', 5, { minutes: 10 }, ['2027-03-01']],
    ['shortening a session removes its date', 15, { minutes: 9 }, []],
    ['deleting a session removes its date', 15, { deleted: true }, []],
    ['redating a session moves its date', 15, { date: '2027-03-02' }, ['2027-03-02']],
  ])('%s', async (_name, minutes, changes, expectedDates) => {
    const reader = await createParticipant(server, { currentDay: 2 });
    const session = createSessionChange(getDayTime(1), { minutes });
    await syncSessions(reader, [session]);
    await syncSessions(reader, [{ ...session, ...changes, updatedAt: getDayTime(2) }]);
    expect((await getLatestRun(reader)).loggedDates).toEqual(expectedDates);
  });
});

describe('completion', () => {
  test.each([
    [30, { points: 30 * 5 + 300, level: 4, badgeCodes: ['challenge30', 'streak7'] }],
    [90, { points: 90 * 5 + 1000, level: 6, badgeCodes: ['challenge90', 'streak7'] }],
  ] as const)(
    'the last date of a %i-day run pays its points and badge',
    async (length, expectedRewards) => {
      const reader = await createParticipant(server, {
        length,
        currentDay: length,
        lastLoggedDay: length - 1,
      });
      await syncSessions(reader, createDailySessions(length, length));
      expect(await listRunStatuses(reader)).toEqual(['completed']);
      expect(await getRewards(reader)).toEqual(expectedRewards);
    },
  );

  test('racing requests complete the run and award it once', async () => {
    const reader = await createParticipant(server, { currentDay: 33, lastLoggedDay: 23 });
    await Promise.all(
      createDailySessions(24, 33).map((session) => syncSessions(reader, [session])),
    );
    expect((await getRewards(reader)).points).toBe(33 * 5 + 300);
  });

  test('a late sync completes a failed run, beside a newer run', async () => {
    const reader = await createParticipant(server, { currentDay: 40, lastLoggedDay: 29 });
    await reader.api.startChallengeRun({ length: 30 });
    await syncSessions(reader, createDailySessions(33, 33));
    expect(await listRunStatuses(reader)).toEqual(['active', 'completed']);
    expect((await getRewards(reader)).points).toBe(30 * 5 + 300);
  });

  test('deleting a session takes nothing from a completed run', async () => {
    const reader = await createParticipant(server, { currentDay: 31, lastLoggedDay: 29 });
    const session = createSessionChange(getDayTime(30));
    await syncSessions(reader, [session]);
    const completedRun = await getLatestRun(reader);
    await syncSessions(reader, [{ ...session, deleted: true, updatedAt: getDayTime(31) }]);
    expect(await getLatestRun(reader)).toEqual(completedRun);
  });

  test('a repeated challenge earns points again, and its badge is earned once', async () => {
    const reader = await createParticipant(server, { currentDay: 30, lastLoggedDay: 30 });
    await reader.api.startChallengeRun({ length: 30 });
    server.clock.setTime(getDayTime(60));
    await syncSessions(reader, createDailySessions(31, 60));
    expect(await getRewards(reader)).toMatchObject({
      points: 60 * 5 + 2 * 300,
      badgeCodes: ['challenge30', 'streak7'],
    });
  });

  test('any order of syncs, jobs and zone changes gives the same rewards', async () => {
    const sessions = createDailySessions(1, 35).map((session) => ({ ...session, timeZone: 'UTC' }));
    const sessionOrders = fc.shuffledSubarray(sessions, { minLength: 30 });
    const timeZones = fc.constantFrom('Asia/Tokyo', 'America/Los_Angeles', 'Pacific/Kiritimati');
    const batchSizes = fc.integer({ min: 4, max: 12 });
    await fc.assert(
      fc.asyncProperty(sessionOrders, batchSizes, timeZones, async (order, batchSize, timeZone) => {
        const inOrderReader = await createParticipant(server);
        const shuffledReader = await createParticipant(server, { currentDay: 36 });
        await syncSessions(
          inOrderReader,
          sessions.filter((session) => order.includes(session)),
        );

        await shuffledReader.api.updateAccount({ timeZone });
        for (let start = 0; start < order.length; start += batchSize) {
          await syncSessions(shuffledReader, order.slice(start, start + batchSize));
          if (start === 0) await server.runJobs();
        }
        expect(await getRewards(shuffledReader)).toEqual(await getRewards(inOrderReader));
      }),
      { seed: 1, numRuns: 10 },
    );
  });
});

describe('abandoning', () => {
  test('a late sync never completes an abandoned run', async () => {
    const reader = await createParticipant(server, { currentDay: 30, lastLoggedDay: 29 });
    await reader.api.abandonChallengeRun({ runId: reader.runId });
    await syncSessions(reader, createDailySessions(30, 30));
    expect(await listRunStatuses(reader)).toEqual(['abandoned']);
  });

  test('a repeated request succeeds', async () => {
    const { api, runId } = await createParticipant(server);
    const abandonedRun = await api.abandonChallengeRun({ runId });
    expect(await api.abandonChallengeRun({ runId })).toEqual(abandonedRun);
  });

  test('a completed run cannot be abandoned', async () => {
    const { api, runId } = await createParticipant(server, {
      currentDay: 30,
      lastLoggedDay: 30,
    });
    await expect(api.abandonChallengeRun({ runId })).rejects.toMatchObject({
      code: 'challenge_ended',
    });
  });
});
