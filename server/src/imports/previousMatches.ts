import type { BookSummary } from '@reading-habit/core/books/contract';
import { findVisibleBooks } from '../books/queries';
import { queryInChunks } from '../db/chunks';
import type { Db } from '../db/database';
import type { Transaction } from '../transaction';
import type { ImportRecord } from './parsing/record';
import type { ImportedWork } from './works';

export async function storeMatches(
  tx: Transaction,
  userId: string,
  works: ImportedWork[],
): Promise<void> {
  const rows = works.flatMap(({ bookId, rowKeys = [] }) =>
    rowKeys.map((rowKey) => ({ userId, rowKey, bookId })),
  );
  // Equal rows can belong to two works, and PostgreSQL rejects an upsert that repeats a key.
  const rowsByKey = new Map(rows.map((row) => [row.rowKey, row]));
  await queryInChunks([...rowsByKey.values()], (chunk) =>
    tx.db
      .insertInto('importMatches')
      .values(chunk)
      .onConflict((conflict) =>
        conflict
          .columns(['userId', 'rowKey'])
          .doUpdateSet((eb) => ({ bookId: eb.ref('excluded.bookId') })),
      )
      .execute(),
  );
}

/**
 * Returns, for each record, the book that an earlier import made of the same row, if it is still in
 * the log. Matching afresh could find another book, once that one or the catalogue has changed.
 */
export async function findPreviousMatches(
  db: Db,
  userId: string,
  records: ImportRecord[],
): Promise<(BookSummary | undefined)[]> {
  const rowKeys = records.map(({ rowKey }) => rowKey);
  const rows = await db
    .selectFrom('importMatches')
    .select(['rowKey', 'bookId'])
    .where('userId', '=', userId)
    .where('rowKey', 'in', rowKeys)
    .where((eb) =>
      eb.exists(
        eb
          .selectFrom('logEntries')
          .select('id')
          .whereRef('logEntries.bookId', '=', 'importMatches.bookId')
          .where('logEntries.userId', '=', userId)
          .where('deleted', '=', 0),
      ),
    )
    .execute();
  const bookIds = rows.map(({ bookId }) => bookId);
  const books = await findVisibleBooks(db, bookIds, userId);
  const booksByRowKey = new Map(rows.map(({ rowKey, bookId }) => [rowKey, books.get(bookId)]));
  return rowKeys.map((rowKey) => booksByRowKey.get(rowKey));
}
