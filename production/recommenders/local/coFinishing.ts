import { setImmediate } from 'node:timers/promises';
import type { Db } from '@reading-habit/server/db/database';

/** Two books are linked only once this many different readers have finished both. */
export const MIN_SHARED_READERS = 5;

const MAX_SCANNED_ENTRIES = 300_000;
const ENTRIES_PER_TURN = 1000;
/** Added to the reader count, so that a new server's first links are not dismissed as chance. */
const READER_COUNT_SMOOTHING = 20;

/** Which books were finished together. It holds ranks of the catalogue model, and no reader's id. */
export interface CoFinishingModel {
  readerCount: number;
  /** For each book, the list of finished books of every reader who finished it. */
  finishedListsByRank: Map<number, number[][]>;
}

interface EntryKey {
  userId: string;
  id: string;
}

/** Yields the ids of the books that each reader has finished. A re-read counts once. */
async function* readFinishedBookIds(db: Db): AsyncGenerator<Set<string>> {
  let lastKey: EntryKey = { userId: '', id: '' };
  let bookIds = new Set<string>();
  for (let entryCount = 0; entryCount < MAX_SCANNED_ENTRIES; entryCount += ENTRIES_PER_TURN) {
    // Filtering by status in SQL would let one query scan an unbounded number of rows.
    const entries = await db
      .selectFrom('logEntries')
      .select(['userId', 'id', 'bookId', 'status', 'deleted'])
      .where((eb) => eb(eb.refTuple('userId', 'id'), '>', eb.tuple(lastKey.userId, lastKey.id)))
      .orderBy('userId')
      .orderBy('id')
      .limit(ENTRIES_PER_TURN)
      .execute();
    for (const entry of entries) {
      if (entry.userId !== lastKey.userId) {
        yield bookIds;
        bookIds = new Set();
      }
      if (entry.status === 'finished' && !entry.deleted) bookIds.add(entry.bookId);
      lastKey = entry;
    }
    if (entries.length < ENTRIES_PER_TURN) break;
    await setImmediate();
  }
  yield bookIds;
}

export async function trainCoFinishingModel(
  db: Db,
  ranksById: Map<string, number>,
): Promise<CoFinishingModel> {
  const model: CoFinishingModel = { readerCount: 0, finishedListsByRank: new Map() };
  for await (const bookIds of readFinishedBookIds(db)) {
    const finishedRanks = [...bookIds].flatMap((bookId) => ranksById.get(bookId) ?? []);
    if (finishedRanks.length > 0) model.readerCount++;
    for (const rank of finishedRanks) {
      const finishedLists = model.finishedListsByRank.get(rank) ?? [];
      finishedLists.push(finishedRanks);
      model.finishedListsByRank.set(rank, finishedLists);
    }
  }
  return model;
}

/**
 * Returns, by rank, the strength from 0 to 1 of each book's link to the book at `sourceRank`. The
 * overlap expected by chance is subtracted, so that a bestseller is not linked to everything.
 */
export function scoreCoFinishedBooks(
  { readerCount, finishedListsByRank }: CoFinishingModel,
  sourceRank: number | undefined,
): Map<number, number> {
  if (sourceRank === undefined) return new Map();
  const sourceLists = finishedListsByRank.get(sourceRank) ?? [];
  const sharedReaderCounts = new Map<number, number>();
  for (const finishedRanks of sourceLists) {
    for (const rank of finishedRanks) {
      sharedReaderCounts.set(rank, (sharedReaderCounts.get(rank) ?? 0) + 1);
    }
  }

  const scores = new Map<number, number>();
  for (const [rank, sharedCount] of sharedReaderCounts) {
    if (sharedCount < MIN_SHARED_READERS) continue;
    const pairCount = sourceLists.length * (finishedListsByRank.get(rank)?.length ?? 0);
    const excessCount = sharedCount - pairCount / (readerCount + READER_COUNT_SMOOTHING);
    if (excessCount > 0) scores.set(rank, excessCount / Math.sqrt(pairCount));
  }
  return scores;
}
