import { randomUUID } from 'node:crypto';
import { addDays } from '@reading-habit/core/dates';
import { ENTRY_STATUSES } from '@reading-habit/core/log/rows';
import { createPrivateBookId } from '@reading-habit/core/privateBooks/rules';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { setUpServerWithBooks } from '../../support/catalogue';
import { createCsv, IMPORT_BOOKS, importFile, pullLog } from '../../support/imports';
import { createEntryChange } from '../../support/logRows';
import type { TestReader } from '../../support/testServer';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 15 };
const TEXT_UNITS = ['=', '+', '-', '@', "'", '"', ',', ';', '<b>', '&amp;', 'a b', 'ø', '小', '📚'];

const server = setUpServerWithBooks(IMPORT_BOOKS);

const textArbitrary = fc.string({
  unit: fc.constantFrom(...TEXT_UNITS),
  minLength: 1,
  maxLength: 4,
});
const createDateArbitrary = (firstDate: string) =>
  fc.option(fc.nat(360).map((dayCount) => addDays(firstDate, dayCount)));
const readArbitrary = fc
  .record({
    status: fc.constantFrom(...ENTRY_STATUSES),
    startedAt: createDateArbitrary('2020-01-01'),
    finishedAt: createDateArbitrary('2021-01-01'),
  })
  .map(({ status, startedAt, finishedAt }) => ({
    status,
    startedAt: status === 'want' ? null : startedAt,
    finishedAt: status === 'finished' ? finishedAt : null,
  }));
const libraryArbitrary = fc.array(
  fc.record({
    title: textArbitrary,
    author: textArbitrary,
    note: textArbitrary,
    reads: fc.array(readArbitrary, { minLength: 1, maxLength: 4 }),
  }),
  { minLength: 8, maxLength: 16 },
);

/** The first books are the catalogue's, and the rest are private. */
async function createReaderWithLibrary(library) {
  const reader = await server.createReader();
  const request = { cursor: 0, privateBooks: [], entries: [], notes: [] };
  for (const [index, { title, author, note, reads }] of library.entries()) {
    const bookId = IMPORT_BOOKS[index]?.id ?? createPrivateBookId(reader.id, randomUUID());
    if (!IMPORT_BOOKS[index]) {
      request.privateBooks.push({
        id: bookId,
        title: `${title} ${index}`,
        authors: [author],
        updatedAt: 1,
      });
    }
    for (const [readIndex, read] of reads.entries()) {
      request.entries.push(
        createEntryChange({ ...read, bookId, id: `${bookId}:${readIndex + 1}` }),
      );
    }
    request.notes.push({
      id: randomUUID(),
      bookId,
      type: 'note',
      text: note,
      createdAt: 1,
      updatedAt: 1,
    });
  }
  expect((await reader.api.syncLog(request)).rejected).toEqual([]);
  return reader;
}

async function describeLibrary(reader: TestReader) {
  const { entries, notes, privateBooks } = await pullLog(reader);
  return {
    reads: entries
      .map((entry) => [entry.title, entry.status, entry.startedAt, entry.finishedAt])
      .sort(),
    privateBooks: privateBooks.map(({ title, authors }) => [title, ...authors]).sort(),
    notes: notes.map(({ text }) => text).sort(),
  };
}

function assertForAllLibraries(check: (reader: TestReader, file: Buffer) => Promise<void>) {
  return fc.assert(
    fc.asyncProperty(libraryArbitrary, async (library) => {
      const reader = await createReaderWithLibrary(library);
      await check(reader, Buffer.from(await reader.api.exportLibrary()));
    }),
    PROPERTY_OPTIONS,
  );
}

test('an export imports into a new account as the same books, reads and notes', () =>
  assertForAllLibraries(async (reader, file) => {
    const newReader = await server.createReader();

    const report = await importFile(server, newReader, file);

    expect(report.problems).toEqual([]);
    expect(await describeLibrary(newReader)).toEqual(await describeLibrary(reader));
  }));

test('an export imports into its own account without a change', () =>
  assertForAllLibraries(async (reader, file) => {
    const report = await importFile(server, reader, file);

    expect(report.unchangedRows).toBe(report.rows);
  }));

test('no cell of an export is a formula', () =>
  assertForAllLibraries(async (_reader, file) => {
    expect(
      parse(file)
        .flat()
        .filter((cell) => /^[-=+@\t\r]/.test(cell)),
    ).toEqual([]);
  }));

test("a book is one row in Goodreads' columns", async () => {
  const reader = await server.createReader();
  const row = {
    Title: 'The Salt Road (Tides, #1)',
    Author: 'Ines Brandt',
    'My Rating': '4.5',
    Binding: 'ebook',
    'Date Read': '2020/10/25',
    Bookshelves: 'sea, book-club',
    'Exclusive Shelf': 'read',
    'My Review': 'Slow.\nWorth it.',
    'Read Count': '2',
  };
  await importFile(server, reader, createCsv([row]));

  const file = Buffer.from(await reader.api.exportLibrary());

  expect(parse(file, { columns: true })).toMatchObject([row]);
});
