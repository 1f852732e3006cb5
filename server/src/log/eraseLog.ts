import type { LogEntry } from '@reading-habit/core/log/rows';
import type { Transaction } from '../transaction';
import { updateReadingStats } from './LogWriter';
import { ENTRY_COLUMNS, toEntry } from './queries';

/** Deletes an account's log and subtracts it from the books' statistics. Idempotent. */
export async function eraseLog(tx: Transaction, userId: string): Promise<void> {
  for (const table of ['readingSessions', 'logNotes', 'readingGoals'] as const) {
    await tx.db.deleteFrom(table).where('userId', '=', userId).execute();
  }
  const rows = await tx.db
    .deleteFrom('logEntries')
    .where('userId', '=', userId)
    .returning(ENTRY_COLUMNS)
    .execute();

  const entriesByBook = new Map<string, LogEntry[]>();
  for (const row of rows) {
    entriesByBook.set(row.bookId, [...(entriesByBook.get(row.bookId) ?? []), toEntry(row)]);
  }
  await updateReadingStats(tx, entriesByBook, new Map());
}
