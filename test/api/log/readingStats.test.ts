import type { EntryChange } from '@reading-habit/core/log/rows';
import { eraseLog } from '@reading-habit/server/log/eraseLog';
import { getReadingStats } from '@reading-habit/server/log/queries';
import { createEntryChange, LOG_BOOK_ID } from '../../support/logRows';
import { setUpTestServer } from '../../support/setUpTestServer';
import type { TestReader } from '../../support/testServer';

const server = setUpTestServer();
const readers: TestReader[] = [];

const getStats = () => getReadingStats(server.context.db, LOG_BOOK_ID);
const eraseReaderLog = ({ id }: TestReader) => server.context.transaction((tx) => eraseLog(tx, id));
const pushEntries = ({ api }: TestReader, ...entries: Partial<EntryChange>[]) =>
  api.syncLog({ cursor: 0, entries: entries.map(createEntryChange) });

async function createReaderWith(...entries: Partial<EntryChange>[]) {
  const reader = await server.createReader();
  readers.push(reader);
  await pushEntries(reader, ...entries);
  return reader;
}

afterEach(() => Promise.all(readers.splice(0).map(eraseReaderLog)));

test('a book without readers has no average', async () => {
  expect(await getStats()).toEqual({ readerCount: 0, averageProgress: null });
});

test('averages reading and finished entries only', async () => {
  for (const status of ['reading', 'finished', 'want', 'dropped'] as const) {
    await createReaderWith({ status, percent: 50 });
  }
  expect(await getStats()).toEqual({ readerCount: 2, averageProgress: 75 });
});

test('counts a re-reader once, by the latest read', async () => {
  await createReaderWith({ status: 'finished' }, { id: `${LOG_BOOK_ID}:2`, percent: 10 });
  expect(await getStats()).toEqual({ readerCount: 1, averageProgress: 10 });
});

test('returns to the earlier read when the latest is deleted', async () => {
  const reader = await createReaderWith({ status: 'finished' }, { id: `${LOG_BOOK_ID}:2` });
  await pushEntries(reader, { id: `${LOG_BOOK_ID}:2`, deleted: true, updatedAt: 2 });
  expect(await getStats()).toEqual({ readerCount: 1, averageProgress: 100 });
});

test('subtracts an erased log once', async () => {
  await createReaderWith({ percent: 20 });
  const reader = await createReaderWith({ percent: 80 });
  await eraseReaderLog(reader);
  await eraseReaderLog(reader);
  expect(await getStats()).toEqual({ readerCount: 1, averageProgress: 20 });
});

test('stays exact when readers race to update two books in opposite orders', async () => {
  await Promise.all(Array.from({ length: 6 }, () => createReaderWith()));
  const requests = readers.flatMap((reader, index) =>
    [10, 40, 20, 30].map((percent) => {
      const entries = [LOG_BOOK_ID, 'h-is-for-hawk'].map((bookId) => ({
        bookId,
        percent,
        updatedAt: percent,
      }));
      return pushEntries(reader, ...(index % 2 === 0 ? entries : entries.reverse()));
    }),
  );
  await Promise.all(requests);
  expect(await getStats()).toEqual({ readerCount: 6, averageProgress: 40 });
});
