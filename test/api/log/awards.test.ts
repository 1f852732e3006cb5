import { DAY_MS } from '@reading-habit/core/dates';
import { ENTRY_DEFAULTS } from '@reading-habit/core/log/rows';
import { getVisibleBook } from '@reading-habit/server/books/queries';
import { LogWriter } from '@reading-habit/server/log/LogWriter';
import { createEntryChange, createSessionChange, LOG_BOOK_ID } from '../../support/logRows';
import { setUpTestDevices } from '../../support/setUpTestDevices';
import { setUpTestServer } from '../../support/setUpTestServer';

const server = setUpTestServer();
const startDevice = setUpTestDevices(server);

/** Returns a reader who signed up ten days before `time`, and starts a book at `time`. */
async function startReadingAt(time: string, timeZone = 'UTC') {
  server.clock.setTime(Date.parse(time) - 10 * DAY_MS);
  const reader = await server.createReader({ timeZone });
  server.clock.setTime(time);
  const device = await startDevice(reader, timeZone);
  const { logStore } = device.reader;
  const book = await getVisibleBook(server.context.db, LOG_BOOK_ID, null);
  const entryId = await logStore.startReading(book);
  await logStore.syncNow();
  return {
    reader,
    device,
    logStore,
    book,
    entryId,
    addSession: (date = logStore.getToday()) =>
      logStore.addSession(entryId, { date, minutes: 1, pagesRead: 0 }),
    async syncAndGetPoints() {
      await logStore.syncNow();
      return (await reader.api.getAccount()).points;
    },
  };
}

describe('sessions', () => {
  test.each([
    ['2027-03-10', 5],
    ['2027-03-09', 5],
    ['2027-03-08', 0],
  ])('on 10 March, a session dated %s earns %i points', async (date, expectedPoints) => {
    const { addSession, syncAndGetPoints } = await startReadingAt('2027-03-10T12:00Z');
    await addSession(date);
    expect(await syncAndGetPoints()).toBe(expectedPoints);
  });

  test('a date before sign-up earns nothing', async () => {
    const { api } = await server.createReader();
    const session = createSessionChange(server.clock.now() - DAY_MS);
    const { sessions } = await api.syncLog({
      cursor: 0,
      entries: [createEntryChange()],
      sessions: [session],
    });
    expect(sessions).toMatchObject([{ isEligible: false }]);
    expect((await api.getAccount()).points).toBe(0);
  });

  test('a session that syncs a week late still earns', async () => {
    const { device, addSession, syncAndGetPoints } = await startReadingAt('2027-03-10T12:00Z');
    device.connectivity.setOnline(false);
    await addSession();
    server.clock.advanceBy(7 * DAY_MS);
    device.connectivity.setOnline(true);
    expect(await syncAndGetPoints()).toBe(5);
  });

  test('10 March, logged in Tokyo and again in Los Angeles, keeps its date and earns one award', async () => {
    const { device, logStore, addSession, syncAndGetPoints } = await startReadingAt(
      '2027-03-10T08:00+09:00',
      'Asia/Tokyo',
    );
    device.connectivity.setOnline(false);
    await addSession();
    device.timeZone = 'America/Los_Angeles';
    await device.reader.accountStore.updateAccount({ timeZone: device.timeZone });
    device.connectivity.setOnline(true);
    expect(await syncAndGetPoints()).toBe(5);

    server.clock.advanceBy(DAY_MS);
    await addSession();
    expect(await syncAndGetPoints()).toBe(5);
    expect(logStore.sessions.map(({ date }) => date)).toEqual(['2027-03-10', '2027-03-10']);
  });

  test('both 01:30s in New York on 2026-11-01 are one date', async () => {
    const { logStore, addSession, syncAndGetPoints } = await startReadingAt(
      '2026-11-01T01:30-04:00',
      'America/New_York',
    );
    await addSession();
    server.clock.setTime('2026-11-01T01:30-05:00');
    await addSession();
    expect(await syncAndGetPoints()).toBe(5);
    expect(logStore.sessions.map(({ date }) => date)).toEqual(['2026-11-01', '2026-11-01']);
  });

  test.each([true, false])(
    'moving a session to a date long past earns nothing (online: %p)',
    async (isOnline) => {
      const { device, logStore, addSession, syncAndGetPoints } =
        await startReadingAt('2027-03-10T12:00Z');
      device.connectivity.setOnline(isOnline);
      const sessionId = await addSession('2027-03-02');
      await logStore.syncNow();
      server.clock.advanceBy(5 * DAY_MS);
      await logStore.updateSession(sessionId, { date: '2027-03-10' });
      device.connectivity.setOnline(true);
      expect(await syncAndGetPoints()).toBe(0);
    },
  );

  test('a changed date is judged by the time of the edit, whatever createdAt says', async () => {
    const { reader, syncAndGetPoints } = await startReadingAt('2027-03-10T12:00Z');
    const session = createSessionChange(server.clock.now());
    await reader.api.syncLog({ cursor: 0, sessions: [session] });
    server.clock.advanceBy(5 * DAY_MS);
    await reader.api.syncLog({
      cursor: 0,
      sessions: [{ ...session, date: '2027-03-09', updatedAt: server.clock.now() }],
    });
    expect(await syncAndGetPoints()).toBe(5);
  });

  test('editing the minutes of an old session keeps it eligible', async () => {
    const { logStore, addSession } = await startReadingAt('2027-03-10T12:00Z');
    const sessionId = await addSession();
    await logStore.syncNow();
    server.clock.advanceBy(5 * DAY_MS);
    await logStore.updateSession(sessionId, { minutes: 20 });
    await logStore.syncNow();
    expect(logStore.sessions).toMatchObject([{ minutes: 20, isEligible: true }]);
  });
});

describe('finished books', () => {
  test('finishing at 21:00 on 31 December in Chicago is in the old year', async () => {
    const { logStore, entryId } = await startReadingAt('2026-12-31T21:00-06:00', 'America/Chicago');
    await logStore.setStatus(entryId, 'finished');
    await logStore.syncNow();
    expect(logStore.getEntry(entryId)?.finishedAt).toBe('2026-12-31');
  });

  test('finishing, restarting and finishing gives two reads and one award', async () => {
    const { logStore, book, entryId, syncAndGetPoints } = await startReadingAt('2027-03-10T12:00Z');
    await logStore.setStatus(entryId, 'finished');
    await logStore.setStatus(await logStore.startReading(book), 'finished');
    expect(await syncAndGetPoints()).toBe(30);
    expect(logStore.entriesByStatus.finished).toHaveLength(2);
  });

  test('removing the entry takes nothing back', async () => {
    const { logStore, entryId, addSession, syncAndGetPoints } =
      await startReadingAt('2027-03-10T12:00Z');
    await addSession();
    await logStore.setStatus(entryId, 'finished');
    await logStore.syncNow();
    await logStore.removeEntry(entryId);
    expect(await syncAndGetPoints()).toBe(35);
  });

  test('a finished read that the server wrote earns nothing, even after an edit', async () => {
    const { reader, logStore, syncAndGetPoints } = await startReadingAt('2027-03-10T12:00Z');
    const entry = {
      ...ENTRY_DEFAULTS,
      ...createEntryChange({ bookId: 'h-is-for-hawk', status: 'finished' }),
    };
    await server.context.transaction(async (tx) => {
      const writer = await LogWriter.open(tx, reader.id, 1);
      await writer.writeEntry(entry);
      await writer.close();
    });
    await logStore.syncNow();
    await logStore.setPageCount(entry.id, 320);
    expect(await syncAndGetPoints()).toBe(0);
  });
});

test('racing requests award a date and a book once', async () => {
  const { api } = await server.createReader();
  const now = server.clock.now();
  await Promise.all(
    Array.from({ length: 10 }, (_, index) =>
      api.syncLog({
        cursor: 0,
        entries: [createEntryChange({ status: 'finished', updatedAt: index })],
        sessions: [createSessionChange(now)],
      }),
    ),
  );
  expect((await api.getAccount()).points).toBe(35);
});
