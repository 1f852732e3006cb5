import {
  createParticipant,
  createDailySessions,
  getDayTime,
  getLatestRun,
  getRewards,
  listRunStatuses,
  syncSessions,
} from '../../support/challenges';
import { LOG_BOOK_ID } from '../../support/logRows';
import { setUpTestDevices } from '../../support/setUpTestDevices';
import { setUpTestServer } from '../../support/setUpTestServer';
import type { TestDevice } from '../../support/testDevice';
import type { TestReader } from '../../support/testServer';
import { waitUntil } from '../../support/waitUntil';

const server = setUpTestServer();
const startDevice = setUpTestDevices(server);

async function startLoadedDevice(reader: TestReader, timeZone?: string) {
  const device = await startDevice(reader, timeZone);
  const { challengeStore, rewardStore } = device.reader;
  await waitUntil(() => challengeStore.storedRuns.value && rewardStore.celebratedSummary);
  return device;
}

async function logSessionToday({ reader: { logStore } }: TestDevice, minutes = 15) {
  await logStore.addSession(`${LOG_BOOK_ID}:1`, {
    date: logStore.getToday(),
    minutes,
    pagesRead: 0,
  });
  await logStore.syncNow();
}

describe('ChallengeStore', () => {
  test('previews an unsynced day after an offline restart', async () => {
    const device = await startLoadedDevice(
      await createParticipant(server, { currentDay: 2, lastLoggedDay: 1 }),
    );
    device.connectivity.setOnline(false);
    await logSessionToday(device);
    await device.startApp();

    const { activeRun, streak } = device.reader.challengeStore;
    expect(activeRun?.loggedDates).toEqual(['2027-03-01', '2027-03-02']);
    expect(streak).toBe(2);
  });

  test('previews a completion offline without awarding its points', async () => {
    const device = await startLoadedDevice(
      await createParticipant(server, { currentDay: 30, lastLoggedDay: 29 }),
    );
    device.connectivity.setOnline(false);
    await logSessionToday(device);

    expect(device.reader.challengeStore.runs[0].status).toBe('completed');
    expect(device.reader.accountStore.account.points).toBe(29 * 5);
  });

  test('agrees with the server on a day whose entry another device removed', async () => {
    const reader = await createParticipant(server);
    const [phone, tablet] = [await startLoadedDevice(reader), await startLoadedDevice(reader)];
    phone.connectivity.setOnline(false);
    await logSessionToday(phone);
    await tablet.reader.logStore.removeEntry(`${LOG_BOOK_ID}:1`);
    await tablet.reader.logStore.syncNow();
    phone.connectivity.setOnline(true);
    await phone.reader.challengeStore.refresh();

    expect((await getLatestRun(reader)).loggedDates).toEqual(['2027-03-01']);
    expect(phone.reader.challengeStore.activeRun?.loggedDates).toEqual(['2027-03-01']);
  });

  test('learns that another device abandoned the run', async () => {
    const reader = await createParticipant(server);
    const { challengeStore } = (await startLoadedDevice(reader)).reader;
    await reader.api.abandonChallengeRun({ runId: reader.runId });
    await waitUntil(() => !challengeStore.activeRun);
    expect(challengeStore.runs[0].status).toBe('abandoned');
  });

  test('a fresh start replaces an unreachable run', async () => {
    const reader = await createParticipant(server, { currentDay: 10 });
    const { challengeStore } = (await startLoadedDevice(reader)).reader;
    await challengeStore.joinChallenge(30);
    expect(await listRunStatuses(reader)).toEqual(['active', 'abandoned']);
  });

  test("a fresh start keeps a run that another device's sessions made reachable", async () => {
    const reader = await createParticipant(server, { currentDay: 10 });
    const { challengeStore } = (await startLoadedDevice(reader)).reader;
    await syncSessions(reader, createDailySessions(1, 9));
    await expect(challengeStore.joinChallenge(30)).rejects.toMatchObject({
      code: 'challenge_active',
    });
  });

  test('moving from Tokyo to Los Angeles keeps the streak and awards no date twice', async () => {
    const reader = await createParticipant(server, {
      timeZone: 'Asia/Tokyo',
      currentDay: 9,
      lastLoggedDay: 9,
    });
    server.clock.setTime('2027-03-10T09:00+09:00');
    const device = await startLoadedDevice(reader, 'Asia/Tokyo');
    await logSessionToday(device);

    device.timeZone = 'America/Los_Angeles';
    await logSessionToday(device);
    const { today, streak } = device.reader.challengeStore;
    expect({ today, streak }).toEqual({ today: '2027-03-09', streak: 10 });
    expect((await getRewards(reader)).points).toBe(10 * 5);
  });

  test('both 01:30s of 1 November in New York are one logged date', async () => {
    server.clock.setTime('2026-11-01T01:30-04:00');
    const reader = await server.createReader({ timeZone: 'America/New_York' });
    await reader.api.startChallengeRun({ length: 30 });
    await syncSessions(reader, []);
    const device = await startLoadedDevice(reader, 'America/New_York');
    await logSessionToday(device);
    server.clock.setTime('2026-11-01T01:30-05:00');
    await logSessionToday(device);

    expect((await getLatestRun(reader)).loggedDates).toEqual(['2026-11-01']);
    expect((await getRewards(reader)).points).toBe(5);
  });

  test('a device clock that is weeks ahead does not fail the run', async () => {
    const device = await startLoadedDevice(await createParticipant(server));
    device.clockSkewMs = getDayTime(50) - getDayTime(1);
    await device.reader.logStore.syncNow();
    expect(device.reader.challengeStore.runs[0].status).toBe('active');
  });
});

describe('RewardStore', () => {
  test('a new device celebrates no earlier award', async () => {
    const device = await startLoadedDevice(await createParticipant(server, { lastLoggedDay: 1 }));
    expect(device.reader.rewardStore.celebration).toBeNull();
  });

  test('the awards of one sync make one celebration', async () => {
    const device = await startLoadedDevice(
      await createParticipant(server, { currentDay: 30, lastLoggedDay: 29 }),
    );
    await logSessionToday(device);
    expect(await waitUntil(() => device.reader.rewardStore.celebration)).toEqual({
      points: 305,
      mainReason: 'challenge30',
      newLevel: 4,
      badgeCodes: ['challenge30'],
    });
  });

  test('a sync made while the socket is down is celebrated', async () => {
    const device = await startLoadedDevice(await createParticipant(server));
    const { sessionStore } = await device.startApp();
    sessionStore.backend.live.dispose();
    await device.reader.accountStore.refreshAccount();
    await logSessionToday(device);
    expect(await waitUntil(() => device.reader.rewardStore.celebration)).toMatchObject({
      points: 5,
    });
  });

  test('an award is not celebrated again after a restart', async () => {
    const reader = await createParticipant(server);
    const device = await startLoadedDevice(reader);
    await logSessionToday(device);
    await waitUntil(() => device.reader.rewardStore.celebration);
    await device.startApp();

    await reader.api.saveReview({ bookId: LOG_BOOK_ID, text: 'A second London.' });
    expect(await waitUntil(() => device.reader.rewardStore.celebration)).toMatchObject({
      points: 10,
    });
  });
});
