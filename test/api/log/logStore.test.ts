import type { BookSummary } from '@reading-habit/core/books/contract';
import { DAY_MS, toUtcDate } from '@reading-habit/core/dates';
import { getVisibleBook } from '@reading-habit/server/books/queries';
import { LOG_BOOK_ID } from '../../support/logRows';
import { setUpTestDevices } from '../../support/setUpTestDevices';
import { setUpTestServer } from '../../support/setUpTestServer';
import type { TestDevice } from '../../support/testDevice';
import type { TestReader } from '../../support/testServer';
import { waitUntil } from '../../support/waitUntil';

const ENTRY_ID = `${LOG_BOOK_ID}:1`;

const server = setUpTestServer();
const startDevice = setUpTestDevices(server);
let book: BookSummary;
let reader: TestReader;
let phone: TestDevice;
let tablet: TestDevice;

beforeEach(async () => {
  book = await getVisibleBook(server.context.db, LOG_BOOK_ID, null);
  reader = await server.createReader();
  [phone, tablet] = await Promise.all([startDevice(reader), startDevice(reader)]);
  phone.connectivity.setOnline(false);
  tablet.connectivity.setOnline(false);
});

const getLog = (device: TestDevice) => device.reader.logStore;

/** Connects each device in turn, for one complete sync. */
async function syncDevices(...devices: TestDevice[]) {
  for (const device of devices) {
    device.connectivity.setOnline(true);
    await getLog(device).syncNow();
    device.connectivity.setOnline(false);
  }
}

function addSession(device: TestDevice, note: string) {
  const date = getLog(device).getToday();
  return getLog(device).addSession(ENTRY_ID, { date, minutes: 15, pagesRead: 0, note });
}

/** Returns each read's status followed by its notes, latest read first. */
function summarizeReads(device: TestDevice) {
  const log = getLog(device);
  return log.listReads(book.id).map(({ id, status }) => [
    status,
    ...log
      .listSessions(id)
      .map(({ note }) => note)
      .sort(),
  ]);
}

test('a percent entered on a device with an outdated page count is kept', async () => {
  await getLog(phone).startReading({ ...book, pageCount: 200 });
  await getLog(phone).setProgress(ENTRY_ID, { percent: 40 });
  await syncDevices(phone);
  expect(getLog(phone).currentEntry).toMatchObject({ percent: 40 });
});

describe('with a book in progress on both devices', () => {
  beforeEach(async () => {
    await getLog(phone).startReading(book);
    await getLog(phone).setProgress(ENTRY_ID, { percent: 2 });
    await syncDevices(phone, tablet);
  });

  test('an offline edit from 2% to 40% survives a restart and a reconnect', async () => {
    await getLog(phone).setProgress(ENTRY_ID, { percent: 40 });
    await phone.startApp();
    await syncDevices(phone, tablet);
    expect([phone, tablet].map((device) => getLog(device).currentEntry?.percent)).toEqual([40, 40]);
  });

  test('an edit reaches another connected device without being asked for', async () => {
    phone.connectivity.setOnline(true);
    tablet.connectivity.setOnline(true);
    for (const page of [100, 150]) {
      await getLog(phone).setProgress(ENTRY_ID, { page });
      await waitUntil(() => getLog(tablet).currentEntry?.currentPage === page);
    }
    expect(getLog(tablet).currentEntry?.percent).toBe(50);
  });

  test('an edit wins although the clock went back', async () => {
    tablet.clockSkewMs = -30 * DAY_MS;
    await getLog(tablet).setProgress(ENTRY_ID, { page: 150 });
    await syncDevices(tablet, phone);
    expect(getLog(phone).currentEntry?.percent).toBe(50);
  });

  test('a deleted entry stays deleted when a stale device connects', async () => {
    await getLog(tablet).setProgress(ENTRY_ID, { page: 20 });
    server.clock.advanceBy(DAY_MS);
    await getLog(phone).removeEntry(ENTRY_ID);
    await syncDevices(phone, tablet, phone);
    expect([...getLog(phone).entries, ...getLog(tablet).entries]).toEqual([]);
  });

  test('a session makes its book the current one', async () => {
    await getLog(phone).startReading(
      await getVisibleBook(server.context.db, 'h-is-for-hawk', null),
    );
    server.clock.advanceBy(1000);
    await addSession(phone, 'Back to the first book');
    expect(getLog(phone).currentEntry?.id).toBe(ENTRY_ID);
  });

  test('an edit writes one record', async () => {
    const writeRecords = jest.spyOn(phone.openStorage(reader.id), 'writeRecords');
    await getLog(phone).setProgress(ENTRY_ID, { page: 150 });
    expect(writeRecords.mock.calls.flat(2)).toHaveLength(1);
  });

  test('an edit that cannot be stored rejects and changes nothing', async () => {
    jest
      .spyOn(phone.openStorage(reader.id), 'writeRecords')
      .mockRejectedValueOnce(new Error('Disk full'));
    await expect(getLog(phone).setProgress(ENTRY_ID, { page: 150 })).rejects.toThrow('Disk full');
    expect(getLog(phone).currentEntry?.percent).toBe(2);
  });

  test('a rejected session is rolled back, and kept across a restart to be corrected', async () => {
    phone.clockSkewMs = 30 * DAY_MS;
    await addSession(phone, 'Typed with a wrong clock');
    await syncDevices(phone);
    await phone.startApp();
    expect(summarizeReads(phone)).toEqual([['reading']]);

    for (const { row } of getLog(phone).listRejectedRows('sessions')) {
      await getLog(phone).correctRejectedSession(row, { date: getLog(phone).getToday() });
    }
    await syncDevices(phone, tablet);
    expect(getLog(phone).rejectedCount).toBe(0);
    expect(summarizeReads(tablet)).toEqual([['reading', 'Typed with a wrong clock']]);
  });

  test('a revoked token keeps the queue for the next sign-in', async () => {
    await addSession(phone, 'Unsent');
    await reader.api.signOut();
    await syncDevices(phone);
    const { token, api } = await server.signIn(reader.email);
    await phone.storeSession(token);
    await phone.startApp();
    await syncDevices(phone);
    expect((await api.syncLog({ cursor: 0 })).sessions).toMatchObject([{ note: 'Unsent' }]);
  });

  test.each([
    { limit: 'row', sessionCount: 1100, note: '' },
    { limit: 'byte', sessionCount: 50, note: '👨‍👩‍👧‍👦'.repeat(1000) },
  ])('pages a queue that exceeds the $limit limit', async ({ sessionCount, note }) => {
    for (let index = 0; index < sessionCount; index++) await addSession(phone, note);
    await syncDevices(phone, tablet);
    expect(getLog(tablet).sessions).toHaveLength(sessionCount);
  });

  test('a tab that syncs its own edit keeps the later edit of a closed tab', async () => {
    const otherTab = tablet;
    otherTab.openStorage = (namespace) => phone.openStorage(namespace);
    await otherTab.startApp();
    await getLog(phone).setProgress(ENTRY_ID, { page: 30 });
    server.clock.advanceBy(1000);
    await getLog(otherTab).setProgress(ENTRY_ID, { page: 60 });
    otherTab.stopApp();

    // A background tab sends its own edit before it has seen the other one.
    phone.connectivity.setForeground(false);
    await syncDevices(phone);
    await phone.startApp();
    await syncDevices(phone);
    expect((await reader.api.syncLog({ cursor: 0 })).entries).toMatchObject([{ currentPage: 60 }]);
  });
});

describe.each(['phone', 'tablet'])(
  'a book started on both devices, with the %s syncing first',
  (first) => {
    const syncBothDevices = () =>
      first === 'phone' ? syncDevices(phone, tablet, phone) : syncDevices(tablet, phone);

    async function startOnDevice(device: TestDevice, note: string) {
      server.clock.advanceBy(DAY_MS);
      await getLog(device).startReading(book);
      await addSession(device, note);
    }

    test('is one read while neither has finished it', async () => {
      await startOnDevice(phone, 'Phone');
      await startOnDevice(tablet, 'Tablet');
      await syncBothDevices();
      expect(summarizeReads(phone)).toEqual([['reading', 'Phone', 'Tablet']]);
    });

    test('is two reads, each with its sessions, if one had finished it', async () => {
      await startOnDevice(phone, 'Phone');
      await syncDevices(phone);
      await getLog(phone).setStatus(ENTRY_ID, 'finished');
      await startOnDevice(tablet, 'Tablet');
      await syncBothDevices();
      expect(summarizeReads(phone)).toEqual([
        ['reading', 'Tablet'],
        ['finished', 'Phone'],
      ]);
    });

    test('keeps the read that the deleting device never saw', async () => {
      await startOnDevice(tablet, 'Tablet');
      await startOnDevice(phone, 'Phone');
      await getLog(phone).removeEntry(ENTRY_ID);
      await syncBothDevices();
      expect(summarizeReads(phone)).toEqual([['reading', 'Tablet']]);
    });
  },
);

test("a corrected book replaces the log's copy", async () => {
  await getLog(phone).startReading(book);

  await getLog(phone).refreshBook({ ...book, pageCount: 320 });

  expect(getLog(phone).getBook(book.id)).toMatchObject({ pageCount: 320 });
});

test('a response that a suspended app reads a day late does not set its date back', async () => {
  const sendRequest = fetch;
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, init) => {
    const response = await sendRequest(url, init);
    if (String(url).endsWith('/log/sync')) server.clock.advanceBy(DAY_MS);
    return response;
  });

  await syncDevices(phone);
  fetchSpy.mockRestore();

  expect(getLog(phone).getToday()).toBe(toUtcDate(server.clock.now()));
});
