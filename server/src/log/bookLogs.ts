import type { LogEntry, Note, PrivateBook } from '@reading-habit/core/log/rows';
import { queryInChunks } from '../db/chunks';
import type { Db } from '../db/database';
import { findPrivateBooks } from '../privateBooks/queries';
import { NOTE_COLUMNS, toNote } from '../records/queries';
import { ENTRY_COLUMNS, toEntry } from './queries';

/** One reader's rows about one book, deleted ones included. */
export interface BookLog {
  privateBook: PrivateBook | undefined;
  entries: LogEntry[];
  notes: Note[];
}

/** Loads a batch of the reader's books, and returns a function that gives each one's rows. */
export async function loadBookLogs(
  db: Db,
  userId: string,
  bookIds: string[],
): Promise<(bookId: string) => BookLog> {
  const privateBooks = await findPrivateBooks(db, bookIds);
  const entryRows = await queryInChunks(bookIds, (chunk) =>
    db
      .selectFrom('logEntries')
      .select(ENTRY_COLUMNS)
      .where('bookId', 'in', chunk)
      .where('userId', '=', userId)
      .execute(),
  );
  const noteRows = await queryInChunks(bookIds, (chunk) =>
    db
      .selectFrom('logNotes')
      .select(NOTE_COLUMNS)
      .where('bookId', 'in', chunk)
      .where('userId', '=', userId)
      .orderBy('createdAt')
      .orderBy('id')
      .execute(),
  );

  return (bookId) => ({
    privateBook: privateBooks.find(({ id }) => id === bookId),
    entries: entryRows.filter((row) => row.bookId === bookId).map(toEntry),
    notes: noteRows.filter((row) => row.bookId === bookId).map(toNote),
  });
}
