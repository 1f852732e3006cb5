import type { BookSummary } from '@reading-habit/core/books/contract';
import type { LogEntry, ReadingSession } from '@reading-habit/core/log/rows';
import { findVisibleBook } from '../books/queries';
import type { Db } from '../db/database';
import { selectBookEntries, selectSession, toEntry, toSession } from './queries';

/** What a transaction expects to read. Ids that match nothing are harmless. */
export interface LogKeys {
  bookIds: string[];
  /** The books whose entries it reads. */
  entryBookIds: string[];
  sessionIds: string[];
}

/** The rows of one reader's log that a transaction has read or written, so that each is read once. */
export class LogCache {
  /** By book id, as they were before the transaction. */
  readonly initialEntries = new Map<string, LogEntry[]>();
  readonly currentEntries = new Map<string, LogEntry[]>();
  private readonly sessions = new Map<string, ReadingSession | undefined>();
  private readonly books = new Map<string, BookSummary | undefined>();

  constructor(
    private readonly db: Db,
    private readonly userId: string,
  ) {}

  /** On PostgreSQL this is one round trip, whatever the number of keys. */
  async preloadRows({ bookIds, entryBookIds, sessionIds }: LogKeys): Promise<void> {
    await Promise.all([
      ...[...new Set(bookIds)].map((id) => this.findBook(id)),
      ...[...new Set(entryBookIds)].map((id) => this.listBookEntries(id)),
      ...sessionIds.map((id) => this.findSession(id)),
    ]);
  }

  /** Finds a book of the catalogue or a private book of this reader. */
  async findBook(bookId: string): Promise<BookSummary | undefined> {
    if (!this.books.has(bookId)) {
      this.books.set(bookId, await findVisibleBook(this.db, bookId, this.userId));
    }
    return this.books.get(bookId);
  }

  evictBook(bookId: string): void {
    this.books.delete(bookId);
  }

  /** Includes deleted entries. */
  async listBookEntries(bookId: string): Promise<LogEntry[]> {
    let entries = this.currentEntries.get(bookId);
    if (!entries) {
      entries = (await selectBookEntries(this.db, { userId: this.userId, bookId })).map(toEntry);
      this.setInitialEntries(bookId, entries);
    }
    return entries;
  }

  /**
   * Saves a query for a caller that has read all of a book's entries, deleted ones too, under the
   * reader's lock. It must precede any write to that book.
   */
  setInitialEntries(bookId: string, entries: LogEntry[]): void {
    this.initialEntries.set(bookId, entries);
    this.currentEntries.set(bookId, entries);
  }

  /** It must precede the write of `entry`, because it may read the book's initial entries. */
  async setEntry(entry: LogEntry): Promise<void> {
    const bookEntries = await this.listBookEntries(entry.bookId);
    const otherEntries = bookEntries.filter(({ id }) => id !== entry.id);
    this.currentEntries.set(entry.bookId, [...otherEntries, entry]);
  }

  async findSession(id: string): Promise<ReadingSession | undefined> {
    if (!this.sessions.has(id)) {
      const [row] = await selectSession(this.db, { userId: this.userId, id });
      this.sessions.set(id, row && toSession(row));
    }
    return this.sessions.get(id);
  }

  setSession(session: ReadingSession): void {
    this.sessions.set(session.id, session);
  }
}
