import type { ImportProblem } from '@reading-habit/core/imports/contract';
import { createPrivateBookId } from '@reading-habit/core/privateBooks/rules';
import type { Db } from '../db/database';
import { createId } from '../db/ids';
import { iterateInBatches } from '../iterateInBatches';
import { findPrivateBooks } from '../privateBooks/queries';
import { matchCatalogue } from './matchCatalogue';
import { messages } from './messages';
import type { ImportRecord } from './parsing/record';
import { findPreviousMatches } from './previousMatches';
import { PrivateBookIndex } from './PrivateBookIndex';
import { addRecord, type ImportedWork } from './works';

async function indexPrivateBooks(
  db: Db,
  userId: string,
): Promise<{ current: PrivateBookIndex; deleted: PrivateBookIndex }> {
  const indexes = { current: new PrivateBookIndex(), deleted: new PrivateBookIndex() };
  const rows = await db
    .selectFrom('privateBooks')
    .select('bookId')
    .where('userId', '=', userId)
    .execute();
  for await (const bookIds of iterateInBatches(rows.map(({ bookId }) => bookId))) {
    for (const book of await findPrivateBooks(db, bookIds)) {
      indexes[book.deleted ? 'deleted' : 'current'].add(book.id, book);
    }
  }
  return indexes;
}

/** Finds each record's book, and merges the records that share one. */
export async function groupIntoWorks(
  db: Db,
  userId: string,
  records: ImportRecord[],
): Promise<{ works: ImportedWork[]; problems: ImportProblem[] }> {
  // A deleted book's id is reused, so that importing after an undo adds no rows to the account.
  const { current: ownBooks, deleted: newBooks } = await indexPrivateBooks(db, userId);
  const works = new Map<string, ImportedWork>();
  const problems: ImportProblem[] = [];

  function assignPrivateBookId({ book }: ImportRecord): string {
    let bookId = newBooks.findId(book);
    if (!bookId) {
      bookId = createPrivateBookId(userId, createId());
      newBooks.add(bookId, book);
    }
    return bookId;
  }

  for await (const batch of iterateInBatches(records)) {
    const previousMatches = await findPreviousMatches(db, userId, batch);
    const catalogueMatches = await matchCatalogue(db, batch);
    for (const [index, record] of batch.entries()) {
      // The reader's own book precedes one that the catalogue has gained since.
      const ownBookId = ownBooks.findId(record.book);
      const match = previousMatches[index] ?? (ownBookId ? null : catalogueMatches[index]);
      const knownBookId = match?.id ?? ownBookId;
      if (!knownBookId && !record.book.title) {
        problems.push({ row: record.rowNumber, title: '', message: messages.noTitle });
        continue;
      }
      const bookId = knownBookId ?? assignPrivateBookId(record);
      const work = works.get(bookId) ?? {
        bookId,
        book: match ?? record.book,
        rowCount: 0,
        reads: [],
      };
      works.set(bookId, work);
      const problem = addRecord(work, record);
      if (problem) problems.push(problem);
    }
  }
  return { works: [...works.values()], problems };
}
