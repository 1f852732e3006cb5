import { HOUR_MS, MINUTE_MS } from '@reading-habit/core/dates';
import { ConnectivityStore } from '../../services/ConnectivityStore';
import type { RecordStorage } from '../../services/device';
import { TimerStore, type TimerDependencies } from './TimerStore';

let dependencies: TimerDependencies;
let store: TimerStore;

function createSingleRecordStorage() {
  let record: unknown;
  return {
    readRecord: async () => record,
    writeRecords: async ([change]) => void (record = change?.value),
  } as RecordStorage;
}

/** Moves the wall clock alone, as a changed system time or a sleeping phone does. */
function shiftWallClock(durationMs: number) {
  jest.setSystemTime(Date.now() + durationMs);
}

function advanceMinutes(minutes: number) {
  jest.advanceTimersByTime(minutes * MINUTE_MS);
}

async function restartAfterDelay(durationMs: number) {
  dependencies.connectivity.setForeground(false);
  store.dispose();
  shiftWallClock(durationMs);
  dependencies.connectivity.setForeground(true);
  store = await TimerStore.open(dependencies);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse('2027-03-10T23:50:00Z') });
  dependencies = {
    storage: createSingleRecordStorage(),
    clock: { now: () => Date.now(), getTimeZone: () => 'UTC' },
    connectivity: new ConnectivityStore(),
  };
  store = await TimerStore.open(dependencies);
  await store.startTimer('dune:1', '2027-03-10');
});

afterEach(() => {
  store.dispose();
  jest.useRealTimers();
});

test('a timer that passes midnight keeps the date of its start', () => {
  advanceMinutes(20);
  expect([store.timer?.date, store.elapsedMinutes]).toEqual(['2027-03-10', 20]);
});

test('minutes are rounded down', () => {
  advanceMinutes(9.75);
  expect(store.elapsedMinutes).toBe(9);
});

test('paused time is not counted', async () => {
  advanceMinutes(4);
  await store.setRunning(false);
  advanceMinutes(30);
  await store.setRunning(true);
  advanceMinutes(3);
  expect(store.elapsedMinutes).toBe(7);
});

test('time counts while the phone sleeps', async () => {
  dependencies.connectivity.setForeground(false);
  shiftWallClock(25 * MINUTE_MS);
  dependencies.connectivity.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(store.elapsedMinutes).toBe(25);
});

test('a running timer counts while the app is closed', async () => {
  advanceMinutes(4);
  await restartAfterDelay(8 * MINUTE_MS);
  expect(store.elapsedMinutes).toBe(12);
});

test('a paused timer is unchanged after a restart', async () => {
  advanceMinutes(4);
  await store.setRunning(false);
  await restartAfterDelay(9 * HOUR_MS);
  expect([store.timer?.isRunning, store.elapsedMinutes]).toEqual([false, 4]);
});

test('a cleared timer is absent after a restart', async () => {
  await store.clearTimer();
  await restartAfterDelay(0);
  expect(store.timer).toBeNull();
});

test.each([HOUR_MS, -HOUR_MS])(
  'a clock change of %d ms is ignored, even after a crash',
  async (shiftMs) => {
    advanceMinutes(4);
    shiftWallClock(shiftMs);
    advanceMinutes(3);
    store.dispose();
    store = await TimerStore.open(dependencies);
    expect(store.elapsedMinutes).toBe(7);
  },
);

test('a clock set back while the app is closed subtracts nothing', async () => {
  advanceMinutes(4);
  await restartAfterDelay(-HOUR_MS);
  advanceMinutes(3);
  expect(store.elapsedMinutes).toBe(7);
});

test.each([
  [179, false],
  [180, true],
  [601, true],
])('after %d minutes, isUnattended is %s', async (minutes, expected) => {
  await restartAfterDelay(minutes * MINUTE_MS);
  expect(store.isUnattended).toBe(expected);
});
