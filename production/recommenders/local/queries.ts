import type { Book } from '@reading-habit/core/books/contract';
import { BOOK_SUMMARY_COLUMNS, toBook } from '@reading-habit/server/books/queries';
import type { Db } from '@reading-habit/server/db/database';

/** Returns the books with their descriptions, which the model does not keep. */
export async function findBooks(db: Db, bookIds: string[]): Promise<Book[]> {
  if (bookIds.length === 0) return [];
  const rows = await db
    .selectFrom('books')
    .select([...BOOK_SUMMARY_COLUMNS, 'description'])
    .where('id', 'in', bookIds)
    .orderBy('id')
    .execute();
  return rows.map(toBook);
}
