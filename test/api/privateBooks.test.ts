import { BOOK_FIELD_DEFAULTS } from '@reading-habit/core/books/fields';
import { SYNC_LIMITS } from '@reading-habit/core/log/contract';
import type { PrivateBookChange } from '@reading-habit/core/log/rows';
import { MAX_PRIVATE_BOOKS_PER_READER } from '@reading-habit/core/privateBooks/rules';
import { LogWriter } from '@reading-habit/server/log/LogWriter';
import {
  createEntryChange,
  createPrivateBookChange,
  createSessionChange,
} from '../support/logRows';
import { setUpTestServer } from '../support/setUpTestServer';
import type { TestReader } from '../support/testServer';

const ISBN = '9780000000019';

const server = setUpTestServer();
let owner: TestReader;
let book: PrivateBookChange;

beforeEach(async () => {
  owner = await server.createReader();
  book = createPrivateBookChange(owner.id, {
    pageCount: 200,
    isbn13: ISBN,
    subjects: ['zennor'],
    series: { name: 'Zennor', position: 1 },
  });
});

const pushBooks = (reader: TestReader, ...privateBooks: unknown[]) =>
  reader.api.syncLog({ cursor: 0, privateBooks });

function createBooksOnServer(count: number) {
  const books = Array.from({ length: count }, (_, index) => ({
    ...BOOK_FIELD_DEFAULTS,
    deleted: false,
    ...createPrivateBookChange(owner.id, { title: `Volume ${index}` }),
  }));
  return server.context.transaction(async (tx) => {
    const writer = await LogWriter.open(tx, owner.id, count);
    await writer.addPrivateBooks(books);
    await writer.close();
  });
}

test('a session sent together with its new book counts for a challenge', async () => {
  await owner.api.startChallengeRun({ length: 30 });
  const entry = createEntryChange({ bookId: book.id });
  const session = createSessionChange(server.clock.now(), { entryId: entry.id });

  await owner.api.syncLog({
    cursor: 0,
    privateBooks: [book],
    entries: [entry],
    sessions: [session],
  });

  const { items } = await owner.api.listChallengeRuns({});
  expect(items).toMatchObject([{ loggedDates: [session.date] }]);
});

test('the later edit wins', async () => {
  await pushBooks(owner, { ...book, title: 'Later', updatedAt: 3 });

  const { privateBooks } = await pushBooks(owner, { ...book, title: 'Earlier', updatedAt: 2 });

  expect(privateBooks).toMatchObject([{ title: 'Later' }]);
});

test('an absent field is unchanged, and null clears one', async () => {
  await pushBooks(owner, book);

  const change = { id: book.id, title: book.title, isbn13: null, updatedAt: 2 };
  const { privateBooks } = await pushBooks(owner, change);

  expect(privateBooks).toMatchObject([{ pageCount: 200, isbn13: null }]);
});

test('a roadmap shows the edited title', async () => {
  await pushBooks(owner, book);
  const { id } = await owner.api.createRoadmap({ title: 'Local', steps: [{ bookId: book.id }] });

  await pushBooks(owner, { ...book, title: 'Renamed', updatedAt: 2 });

  const { steps } = await owner.api.getRoadmap({ roadmapId: id });
  expect(steps).toMatchObject([{ book: { title: 'Renamed' } }]);
});

test.each([{ title: ' ' }, { title: 'a\0b' }, { isbn13: '9780000000018' }, { pageCount: 1.5 }])(
  'a book with %j is rejected alone',
  async (fields) => {
    const response = await pushBooks(owner, createPrivateBookChange(owner.id, fields), book);

    expect(response).toMatchObject({
      privateBooks: [{ id: book.id }],
      rejected: [{ kind: 'privateBooks', index: 0, code: 'invalid_input' }],
    });
  },
);

test("a catalogue id, another reader's id and an unused id are rejected identically", async () => {
  await pushBooks(owner, book);
  const ids = ['dune', book.id, createPrivateBookChange(owner.id).id];

  const { rejected } = await pushBooks(
    await server.createReader(),
    ...ids.map((id) => ({ id, title: 'Overwritten', updatedAt: 2 })),
  );

  const expected = { code: 'invalid_input', message: rejected[0].message };
  expect(rejected).toMatchObject([expected, expected, expected]);
});

test('no lookup shows the book to another account', async () => {
  await pushBooks(owner, book);
  const { api } = await server.createReader({ role: 'editor' });

  const pages = await Promise.all([
    api.searchBooks({ q: book.title }),
    api.searchBooks({ q: ISBN }),
    api.listAuthorBooks({ name: 'Ada Penhale' }),
    api.listSeriesBooks({ name: 'Zennor' }),
    api.listSubjectBooks({ name: 'zennor' }),
  ]);

  expect(JSON.stringify(pages)).not.toContain(book.id);
  await expect(api.getBook({ bookId: book.id })).rejects.toMatchObject({ code: 'not_found' });
});

test('books created on the server reach a device in pages', async () => {
  await createBooksOnServer(SYNC_LIMITS.maxResponseRows + 1);

  const firstPage = await owner.api.syncLog({ cursor: 0 });
  const lastPage = await owner.api.syncLog({ cursor: firstPage.cursor });

  expect(firstPage.privateBooks).toHaveLength(SYNC_LIMITS.maxResponseRows);
  expect(lastPage).toMatchObject({ hasMore: false, privateBooks: [{ title: 'Volume 1000' }] });
});

test('a batch past the limit creates nothing', async () => {
  await expect(createBooksOnServer(MAX_PRIVATE_BOOKS_PER_READER + 1)).rejects.toMatchObject({
    code: 'limit_exceeded',
  });
  expect((await owner.api.syncLog({ cursor: 0 })).privateBooks).toEqual([]);
});
