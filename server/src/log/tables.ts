import type { Goal, LogEntry, Note, ReadingSession } from '@reading-habit/core/log/rows';

/** A synced row as a table stores it: with its owner and version, and booleans as 0 or 1. */
type StoredRow<Row> = { [Field in keyof Row]: Row[Field] extends boolean ? number : Row[Field] } & {
  userId: string;
  /** The owner's `logVersion` at the row's last write. Unique among all of the owner's rows. */
  version: number;
};

export interface LogTables {
  /** The sync state of a private book. Its fields are in `books`, which other tables refer to. */
  privateBooks: StoredRow<{ bookId: string; updatedAt: number; deleted: boolean }>;
  /** `tags` is a JSON array. */
  logEntries: StoredRow<Omit<LogEntry, 'tags'> & { tags: string }>;
  readingSessions: StoredRow<ReadingSession>;
  logNotes: StoredRow<Note>;
  readingGoals: StoredRow<Goal>;
  /** Running totals of `getCountedPercent` over a book's readers. */
  bookReadingStats: { bookId: string; readerCount: number; percentSum: number };
}
