import {
  MIN_SHARED_READERS,
  scoreCoFinishedBooks,
  trainCoFinishingModel,
} from '@reading-habit/production/recommenders/local/coFinishing';
import type { EntryChange } from '@reading-habit/core/log/rows';
import { createEntryChange } from '../../support/logRows';
import { createRecord, setUpLocalRecommender } from '../../support/setUpLocalRecommender';
import { waitUntil } from '../../support/waitUntil';

const { server, getSteps, getPathIds } = setUpLocalRecommender([
  ...['source', 'a', 'b', 'c', 'd', 'e', 'f'].map((id) => createRecord(id)),
  createRecord('dissimilar', { subjects: ['adventure', 'deserts'] }),
]);

const createFinishedEntry = (bookId: string, fields: Partial<EntryChange> = {}) =>
  createEntryChange({ bookId, status: 'finished', percent: 100, ...fields });

async function createReadersWithLog(readerCount: number, entries: EntryChange[]) {
  for (let count = 0; count < readerCount; count++) {
    const { api } = await server.createReader();
    const { rejected } = await api.syncLog({ cursor: 0, entries, sessions: [] });
    expect(rejected).toEqual([]);
  }
}

async function areLinked(firstId: string, secondId: string) {
  const ranksById = new Map([firstId, secondId].map((bookId, rank) => [bookId, rank]));
  const model = await trainCoFinishingModel(server.context.db, ranksById);
  return scoreCoFinishedBooks(model, 0).has(1);
}

test('suggests a dissimilar book that readers finish together with the source', async () => {
  expect(await getPathIds('source')).not.toContain('dissimilar');
  await createReadersWithLog(MIN_SHARED_READERS, [
    createFinishedEntry('source'),
    createFinishedEntry('dissimilar'),
  ]);

  const step = await waitUntil(async () =>
    (await getSteps('source')).find(({ bookId }) => bookId === 'dissimilar'),
  );
  expect(step.reason).toMatch(/^A book that readers of Title source also finish/);
});

test('links two books only at the threshold of different readers, whatever their re-reads', async () => {
  const entries = ['a', 'b'].flatMap((bookId) => [
    createFinishedEntry(bookId),
    createFinishedEntry(bookId, { id: `${bookId}:2` }),
  ]);
  await createReadersWithLog(MIN_SHARED_READERS - 1, entries);
  expect(await areLinked('a', 'b')).toBe(false);

  await createReadersWithLog(1, entries);
  expect(await areLinked('a', 'b')).toBe(true);
});

test.each([
  ['dropped', 'c', 'd', { status: 'dropped' }],
  ['deleted', 'e', 'f', { deleted: true }],
] as const)('ignores %s entries', async (_kind, firstId, secondId, fields) => {
  await createReadersWithLog(MIN_SHARED_READERS, [
    createFinishedEntry(firstId),
    createFinishedEntry(secondId, fields),
  ]);
  expect(await areLinked(firstId, secondId)).toBe(false);
});
