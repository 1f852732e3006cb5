import { DAY_MS } from '@reading-habit/core/dates';
import { SYNC_LIMITS } from '@reading-habit/core/log/contract';
import {
  createEntryChange,
  createNoteChange,
  createPrivateBookChange,
  createSessionChange,
  LOG_BOOK_ID,
} from '../../support/logRows';
import { setUpTestServer } from '../../support/setUpTestServer';
import type { TestReader } from '../../support/testServer';

const server = setUpTestServer();
let reader: TestReader;
beforeEach(async () => {
  reader = await server.createReader();
});

const pushRows = (entries: unknown[], sessions: unknown[] = [], cursor = 0) =>
  reader.api.syncLog({ cursor, entries, sessions });
const createSession = (fields = {}) => createSessionChange(server.clock.now(), fields);

describe('merging', () => {
  test('returns the stored rows with their books', async () => {
    const [entry, session] = [createEntryChange(), createSession({ note: 'A <b>door</b> 🚪' })];
    expect(await pushRows([entry], [session])).toMatchObject({
      entries: [entry],
      sessions: [session],
      books: [{ id: LOG_BOOK_ID, pageCount: 300 }],
      rejected: [],
      hasMore: false,
    });
  });

  test.each([
    [9, 10],
    [10, 10],
    [11, 20],
  ])('a row stamped %i against a stored 10 leaves page %i', async (updatedAt, expectedPage) => {
    await pushRows([createEntryChange({ currentPage: 10, updatedAt: 10 })]);
    const { entries } = await pushRows([createEntryChange({ currentPage: 20, updatedAt })]);
    expect(entries).toMatchObject([{ currentPage: expectedPage }]);
  });

  test('stores the largest timestamps unclamped', async () => {
    const times = { createdAt: Number.MAX_SAFE_INTEGER, updatedAt: Number.MAX_SAFE_INTEGER };
    const { sessions } = await pushRows([createEntryChange()], [createSession(times)]);
    expect(sessions).toMatchObject([{ ...times, isEligible: false }]);
  });

  test('an absent field is unchanged, and null clears one', async () => {
    await pushRows([createEntryChange({ pageCount: 412, startedAt: '2020-01-01' })]);
    const { entries } = await pushRows([createEntryChange({ startedAt: null, updatedAt: 2 })]);
    expect(entries).toMatchObject([{ pageCount: 412, startedAt: null }]);
  });

  test('an absent field of a session is unchanged', async () => {
    const session = createSession({ updatedAt: 1 });
    const fields = { note: 'Kept', timeZone: 'Asia/Tokyo' };
    const { cursor } = await pushRows([createEntryChange()], [{ ...session, ...fields }]);
    const { sessions } = await pushRows([], [{ ...session, minutes: 40, updatedAt: 2 }], cursor);
    expect(sessions).toMatchObject([{ ...fields, minutes: 40 }]);
  });

  test('versions of one session in one request merge as they do in separate requests', async () => {
    const session = createSession();
    const versions = [
      { ...session, note: 'Kept', updatedAt: 1 },
      { ...session, minutes: 30, updatedAt: 3 },
      { ...session, minutes: 20, updatedAt: 2 },
    ];
    const { sessions } = await pushRows([createEntryChange()], versions);
    expect(sessions).toMatchObject([{ note: 'Kept', minutes: 30 }]);
  });

  test('the newest of many concurrent edits of one session is stored', async () => {
    await pushRows([createEntryChange()]);
    const session = createSession();
    const stamps = Array.from({ length: 20 }, (_, index) => 20 - index);
    await Promise.all(stamps.map((updatedAt) => pushRows([], [{ ...session, updatedAt }])));
    expect((await pushRows([])).sessions).toMatchObject([{ updatedAt: 20 }]);
  });

  test('deleting a session empties its note', async () => {
    const session = createSession({ note: 'Private', updatedAt: 1 });
    await pushRows([createEntryChange()], [session]);
    const { sessions } = await pushRows([], [{ ...session, deleted: true, updatedAt: 2 }]);
    expect(sessions).toMatchObject([{ deleted: true, note: null }]);
  });
});

test.each([
  { currentPage: 100, percent: 40 },
  { currentPage: 100, percent: 33.34 },
  { currentPage: 0, percent: 60 },
])('%j of a 300-page book is stored as sent', async (fields) => {
  await pushRows([createEntryChange(fields)]);
  expect((await pushRows([])).entries).toMatchObject([fields]);
});

describe('the response to an up-to-date device', () => {
  function createRowOfEachKind() {
    const series = { name: 'Letters', position: 1.5 };
    const book = createPrivateBookChange(reader.id, { isbn13: '2253002690', series });
    const entry = createEntryChange({ bookId: book.id, percent: 12.5, tags: ['Cornwall'] });
    return {
      privateBooks: [book],
      entries: [entry],
      sessions: [createSession({ entryId: entry.id, note: '', updatedAt: 1 })],
      notes: [createNoteChange({ bookId: book.id })],
      goals: [{ id: '2026', bookCount: 12, updatedAt: 1 }],
    };
  }

  test('equals a pull from its cursor, for new rows', async () => {
    const { serverTime, ...page } = await reader.api.syncLog({
      cursor: 0,
      ...createRowOfEachKind(),
    });

    const pulledPage = await reader.api.syncLog({ cursor: 0 });
    expect(pulledPage).toEqual({ ...page, serverTime: expect.any(Number) });
  });

  test.each([{ title: 'Renamed' }, { deleted: true }])(
    'equals a pull from its cursor, for rows changed by %j',
    async (fields) => {
      const rows = createRowOfEachKind();
      const { cursor } = await reader.api.syncLog({ cursor: 0, ...rows });
      const changedRows = Object.fromEntries(
        Object.entries(rows).map(([kind, [row]]) => [kind, [{ ...row, ...fields, updatedAt: 2 }]]),
      );

      const { serverTime, ...page } = await reader.api.syncLog({ cursor, ...changedRows });

      const pulledPage = await reader.api.syncLog({ cursor });
      expect(pulledPage).toEqual({ ...page, serverTime: expect.any(Number) });
    },
  );

  test('is paged when the written rows exceed a page', async () => {
    const notes = Array.from({ length: SYNC_LIMITS.maxResponseNotes + 1 }, () =>
      createNoteChange(),
    );
    const response = await reader.api.syncLog({ cursor: 0, entries: [createEntryChange()], notes });
    expect([response.notes.length, response.hasMore]).toEqual([SYNC_LIMITS.maxResponseNotes, true]);
  });
});

describe('a client that sends no startId', () => {
  const finished = createEntryChange({ status: 'finished', startedAt: '2020-01-01' });
  const restarted = createEntryChange({ startedAt: '2021-01-01', updatedAt: 2 });

  test('gets one second read by starting a book that was finished after its cursor', async () => {
    await pushRows([finished], [createSession({ note: 'First' })]);
    const session = createSession({ note: 'Second' });
    await pushRows([restarted], [session]);

    expect(await pushRows([restarted], [session])).toMatchObject({
      entries: [finished, { ...restarted, id: `${LOG_BOOK_ID}:2` }],
      sessions: [
        { note: 'First', entryId: `${LOG_BOOK_ID}:1` },
        { note: 'Second', entryId: `${LOG_BOOK_ID}:2` },
      ],
    });
  });

  test('can reopen a finished read that it has seen', async () => {
    const { cursor } = await pushRows([finished]);
    expect((await pushRows([restarted], [], cursor)).entries).toMatchObject([restarted]);
  });
});

describe('rejection', () => {
  test.each([
    [{ currentPage: 1.5 }, 'invalid_input', 'currentPage'],
    [{ percent: 101 }, 'invalid_input', 'percent'],
    [{ status: 'paused' }, 'invalid_input', 'status'],
    [{ id: 'another-book:1' }, 'invalid_input', 'id'],
    [{ finishedAt: '2999-01-01' }, 'future_date', 'finishedAt'],
    [{ id: 'unknown:1', bookId: 'unknown' }, 'not_found', 'unknown'],
  ])('rejects only the entry with %j', async (fields, code, cause) => {
    const invalidEntry = { ...createEntryChange({ id: `${LOG_BOOK_ID}:2` }), ...fields };
    expect(await pushRows([invalidEntry, createEntryChange()])).toMatchObject({
      entries: [createEntryChange()],
      rejected: [
        { kind: 'entries', id: invalidEntry.id, code, message: expect.stringContaining(cause) },
      ],
    });
  });

  test.each([
    ['minutes', 0, 'invalid_input'],
    ['minutes', 601, 'invalid_input'],
    ['id', 'not-a-uuid', 'invalid_input'],
    ['date', '2021-02-30', 'invalid_input'],
    ['note', 'NUL \0', 'invalid_input'],
    ['note', 'x'.repeat(2001), 'invalid_input'],
    ['entryId', `${LOG_BOOK_ID}:7`, 'not_found'],
  ])('rejects only the session with an invalid %s (case %#)', async (field, value, code) => {
    const validSession = createSession();
    const response = await pushRows(
      [createEntryChange()],
      [validSession, createSession({ [field]: value })],
    );
    expect(response).toMatchObject({
      sessions: [validSession],
      rejected: [{ kind: 'sessions', index: 1, code }],
    });
  });

  test('rejects a session whose date is in the future everywhere', async () => {
    const session = createSessionChange(server.clock.now() + 2 * DAY_MS);
    const response = await pushRows([createEntryChange()], [session]);
    expect(response).toMatchObject({ sessions: [], rejected: [{ code: 'future_date' }] });
  });

  test('identifies a row that is not an object by its index', async () => {
    const { rejected } = await pushRows([createEntryChange(), null]);
    expect(rejected).toMatchObject([{ index: 1, id: null, code: 'invalid_input' }]);
  });

  test('rejects a whole request with too many rows', async () => {
    const entries = Array(SYNC_LIMITS.maxRequestRows + 1).fill(createEntryChange());
    await expect(pushRows(entries)).rejects.toMatchObject({ code: 'invalid_input' });
  });
});

describe('the cursor', () => {
  test('selects only the rows changed since it', async () => {
    const { cursor } = await pushRows([createEntryChange()], [createSession()]);
    const session = createSession();
    await pushRows([], [session]);
    expect(await reader.api.syncLog({ cursor })).toMatchObject({
      entries: [],
      sessions: [session],
      books: [],
    });
  });

  test('restarts when it is ahead of the server, as after a restored backup', async () => {
    const { cursor } = await pushRows([createEntryChange()]);
    expect(await reader.api.syncLog({ cursor: cursor + 50 })).toMatchObject({
      cursor,
      entries: [createEntryChange()],
    });
  });

  test('never passes a row that a racing request is still writing', async () => {
    await pushRows([createEntryChange()]);
    const responses = await Promise.all(
      Array.from({ length: 20 }, () => pushRows([], [createSession()])),
    );
    for (const { cursor, sessions } of responses) {
      const remainder = await reader.api.syncLog({ cursor });
      expect(sessions.length + remainder.sessions.length).toBe(20);
    }
  });
});

describe('another reader', () => {
  test('receives none of the rows', async () => {
    await pushRows([createEntryChange()], [createSession()]);
    const { api } = await server.createReader();
    expect(await api.syncLog({ cursor: 0 })).toMatchObject({ entries: [], sessions: [] });
  });

  test('changes nothing by sending rows with the same ids', async () => {
    const [entry, session] = [createEntryChange(), createSession({ updatedAt: 1 })];
    await pushRows([entry], [session]);
    const { api } = await server.createReader();
    const deletion = { deleted: true, updatedAt: 2 };
    await api.syncLog({
      cursor: 0,
      entries: [{ ...entry, ...deletion }],
      sessions: [{ ...session, ...deletion }],
    });

    expect(await pushRows([])).toMatchObject({
      entries: [{ deleted: false }],
      sessions: [{ deleted: false }],
    });
  });

  test('cannot log a private book', async () => {
    const book = {
      id: 'private',
      ownerId: reader.id,
      title: 'Diary',
      authors: '[]',
      subjects: '[]',
    };
    await server.context.transaction((tx) => tx.db.insertInto('books').values(book).execute());
    const { api } = await server.createReader();

    const response = await api.syncLog({
      cursor: 0,
      entries: [createEntryChange({ bookId: book.id })],
    });
    expect(response).toMatchObject({ books: [], rejected: [{ code: 'not_found' }] });
  });
});
