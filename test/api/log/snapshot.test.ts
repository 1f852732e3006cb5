import { readSnapshot } from '@reading-habit/app/src/features/log/sync/snapshot';
import type { ReaderServices } from '@reading-habit/app/src/services/readerServices';
import { DAY_MS } from '@reading-habit/core/dates';
import { getVisibleBook } from '@reading-habit/server/books/queries';
import { createEntryChange, createSessionChange, LOG_BOOK_ID } from '../../support/logRows';
import { setUpTestDevices } from '../../support/setUpTestDevices';
import { setUpTestServer } from '../../support/setUpTestServer';
import type { TestDevice } from '../../support/testDevice';
import type { TestReader } from '../../support/testServer';
import { waitUntil } from '../../support/waitUntil';
import { SimulatedDevice } from './simulatedDevice';

const ENTRY_ID = `${LOG_BOOK_ID}:1`;
/** Finished, and without a recent session, so that it is not in the snapshot. */
const OLD_BOOK_ID = 'h-is-for-hawk';
/** Finished, and has every session. */
const STREAK_BOOK_ID = 'dracula';
/** Longer than the window of the pace. */
const STREAK_DAYS = 35;

const server = setUpTestServer();
const startDevice = setUpTestDevices(server);
let reader: TestReader;
let device: TestDevice;

const getLog = () => device.reader.logStore;
const getStorage = () => device.openStorage(reader.id);

function createPastSession(dayCount: number) {
  return createSessionChange(server.clock.now() - dayCount * DAY_MS, {
    entryId: `${STREAK_BOOK_ID}:1`,
  });
}

/** Waits for the next write, which holds every change so far. */
async function waitForSnapshot() {
  const previous = await readSnapshot(getStorage());
  await waitUntil(async () => {
    return (await readSnapshot(getStorage()))?.fingerprint !== previous?.fingerprint;
  });
}

/** Restarts the app, and returns the function that reports its first paint. */
async function launchApp() {
  let reportFirstPaint: () => void;
  await device.startApp(new Promise((resolve) => (reportFirstPaint = resolve)));
  return reportFirstPaint;
}

/** Stops the app, and opens the same storage as another browser tab would. */
async function switchToOtherTab() {
  device.stopApp();
  const tab = new SimulatedDevice(reader, getStorage(), server.clock);
  await tab.restartApp();
  return tab;
}

function readHomeState({ logStore, challengeStore, pace }: ReaderServices) {
  const { streak, todayStatus, activeRun } = challengeStore;
  const reads = logStore.attachBooks(logStore.readingEntries);
  return { reads, streak, todayStatus, activeRun, pace: pace.get() };
}

beforeEach(async () => {
  reader = await server.createReader();
  server.clock.advanceBy((STREAK_DAYS + 5) * DAY_MS);
  Object.assign(reader, await server.signIn(reader.email));
  await reader.api.syncLog({
    cursor: 0,
    entries: [
      createEntryChange(),
      createEntryChange({ bookId: STREAK_BOOK_ID, status: 'finished' }),
      createEntryChange({ bookId: OLD_BOOK_ID, status: 'finished' }),
    ],
    sessions: [
      ...Array.from({ length: STREAK_DAYS }, (_, index) => createPastSession(index + 1)),
      createPastSession(STREAK_DAYS + 2),
    ],
  });
  device = await startDevice(reader);
  device.connectivity.setOnline(false);
  await waitForSnapshot();
});

test('a launch loads only the rows that Home shows', async () => {
  await launchApp();

  expect(getLog().entries).toHaveLength(2);
  expect(getLog().sessions).toHaveLength(STREAK_DAYS);
});

test('Home derives the same from the snapshot as from the whole log', async () => {
  const expected = readHomeState(device.reader);

  await launchApp();

  expect(readHomeState(device.reader)).toEqual({ ...expected, streak: STREAK_DAYS });
});

test('the other rows load after the first paint', async () => {
  const reportFirstPaint = await launchApp();

  reportFirstPaint();
  await waitUntil(() => getLog().isComplete);

  expect(getLog().attachBooks(getLog().entries)).toHaveLength(3);
  expect(getLog().sessions).toHaveLength(STREAK_DAYS + 1);
});

test('an unsent edit is visible before and after the other rows load', async () => {
  await getLog().setProgress(ENTRY_ID, { page: 120 });
  await waitForSnapshot();

  const reportFirstPaint = await launchApp();
  expect(getLog()).toMatchObject({ isComplete: false, currentEntry: { currentPage: 120 } });
  reportFirstPaint();
  await waitUntil(() => getLog().isComplete);

  expect(getLog().currentEntry.currentPage).toBe(120);
});

test('an edit made before the other rows load is based on them', async () => {
  const reportFirstPaint = await launchApp();

  const start = getLog().startReading(await getVisibleBook(server.context.db, OLD_BOOK_ID, null));
  reportFirstPaint();

  expect(await start).toBe(`${OLD_BOOK_ID}:2`);
});

test('a sync requested before the other rows load runs after them', async () => {
  await getLog().setProgress(ENTRY_ID, { page: 120 });
  await waitForSnapshot();
  const reportFirstPaint = await launchApp();
  device.connectivity.setOnline(true);

  const sync = getLog().syncNow();
  reportFirstPaint();
  await sync;

  expect(getLog()).toMatchObject({ isComplete: true, pendingCount: 0 });
});

test('a snapshot is ignored once another tab has queued an edit', async () => {
  const tab = await switchToOtherTab();
  await tab.store.setStatus(`${OLD_BOOK_ID}:1`, 'reading');

  await launchApp();

  expect(readHomeState(device.reader).reads).toHaveLength(2);
});

test('a snapshot is ignored once another tab has pulled a change', async () => {
  await reader.api.syncLog({ cursor: 0, sessions: [createPastSession(STREAK_DAYS + 1)] });
  const tab = await switchToOtherTab();
  await tab.syncUntilIdle();

  await launchApp();

  expect(device.reader.challengeStore.streak).toBe(STREAK_DAYS + 2);
});

describe('when the other rows cannot be read', () => {
  const readError = new Error('The disk failed');

  beforeEach(async () => {
    const reportFirstPaint = await launchApp();
    jest.spyOn(getStorage(), 'readCollection').mockRejectedValue(readError);
    reportFirstPaint();
  });

  test('the log reports the error', async () => {
    expect(await waitUntil(() => getLog().loadError)).toBe(readError);
  });

  test('an edit rejects', async () => {
    await expect(getLog().setProgress(ENTRY_ID, { page: 120 })).rejects.toThrow('closed');
  });
});
