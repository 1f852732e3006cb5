import { ApiError } from '@reading-habit/core/errors';
import type {
  Goal,
  LogEntry,
  Note,
  PrivateBook,
  ReadingSession,
  RowKind,
} from '@reading-habit/core/log/rows';
import { getCountedPercent } from '@reading-habit/core/log/rules';
import { MAX_PRIVATE_BOOKS_PER_READER } from '@reading-habit/core/privateBooks/rules';
import type { UserRow } from '../accounts/tables';
import { createInvalidTokenError } from '../auth/sessions';
import { prepareQuery } from '../db/preparedQuery';
import { countPrivateBooks, upsertPrivateBooks } from '../privateBooks/queries';
import { upsertGoal, upsertNote } from '../records/queries';
import type { Transaction } from '../transaction';
import {
  incrementReadingStats,
  selectBookEntries,
  toEntry,
  upsertEntry,
  upsertSession,
  type ReadingStatsDelta,
} from './queries';

export type LogOwner = Pick<UserRow, 'id' | 'timeZone' | 'createdAt' | 'logVersion'>;

const incrementLogVersion = prepareQuery((db, params: { userId: string; count: number }) =>
  db
    .updateTable('users')
    .set((eb) => ({ logVersion: eb('logVersion', '+', params.count) }))
    .where('id', '=', params.userId)
    .where('deletionRequestedAt', 'is', null)
    .returning(['id', 'timeZone', 'createdAt', 'logVersion']),
);

/** Also locks the user's row, so one reader's versions commit in increasing order. */
async function reserveVersions(tx: Transaction, userId: string, count: number): Promise<LogOwner> {
  const [owner] = await incrementLogVersion(tx.db, { userId, count });
  if (!owner) throw createInvalidTokenError();
  return owner;
}

/** Applies the difference between two states of one reader's entries, each keyed by book id. */
export async function updateReadingStats(
  tx: Transaction,
  previousEntries: Map<string, LogEntry[]>,
  currentEntries: Map<string, LogEntry[]>,
): Promise<void> {
  const deltas: ReadingStatsDelta[] = [];
  // A fixed lock order prevents a deadlock between two readers of the same books.
  for (const bookId of [...previousEntries.keys()].sort()) {
    const previous = getCountedPercent(previousEntries.get(bookId) ?? []);
    const current = getCountedPercent(currentEntries.get(bookId) ?? []);
    if (current === previous) continue;
    deltas.push({
      bookId,
      readerCount: Number(current !== null) - Number(previous !== null),
      percentSum: (current ?? 0) - (previous ?? 0),
    });
  }
  await incrementReadingStats(tx.db, deltas);
}

/**
 * The only way to write a reader's log: `open`, write rows, then `close` in the same transaction.
 * It versions each row, maintains the books' statistics and notifies devices. It awards nothing.
 */
export class LogWriter {
  private readonly initialEntries = new Map<string, LogEntry[]>();
  private readonly currentEntries = new Map<string, LogEntry[]>();
  private privateBookCount?: number;
  private usedVersion: number;
  /** The owner's `logVersion` once the transaction commits. */
  reservedVersion: number;
  readonly writtenKinds = new Set<RowKind>();

  private constructor(
    readonly tx: Transaction,
    readonly owner: LogOwner,
    /** The owner's `logVersion` before the transaction. */
    readonly initialVersion: number,
  ) {
    this.usedVersion = initialVersion;
    this.reservedVersion = owner.logVersion;
  }

  /** Each row past `expectedRowCount` costs one more statement. */
  static async open(tx: Transaction, userId: string, expectedRowCount: number): Promise<LogWriter> {
    const owner = await reserveVersions(tx, userId, expectedRowCount);
    return new LogWriter(tx, owner, owner.logVersion - expectedRowCount);
  }

  /** Includes deleted entries, and those written so far. */
  async listBookEntries(bookId: string): Promise<LogEntry[]> {
    let entries = this.currentEntries.get(bookId);
    if (!entries) {
      const rows = await selectBookEntries(this.tx.db, { userId: this.owner.id, bookId });
      entries = rows.map(toEntry);
      this.cacheBookEntries(bookId, entries);
    }
    return entries;
  }

  /**
   * Saves a query for a caller that has read all of a book's entries, deleted ones too, under the
   * owner's lock. It must precede any write to that book.
   */
  cacheBookEntries(bookId: string, entries: LogEntry[]): void {
    this.initialEntries.set(bookId, entries);
    this.currentEntries.set(bookId, entries);
  }

  /** Throws `limit_exceeded` before any write. */
  async addPrivateBooks(books: PrivateBook[]): Promise<void> {
    this.privateBookCount ??= await countPrivateBooks(this.tx.db, this.owner.id);
    if (this.privateBookCount + books.length > MAX_PRIVATE_BOOKS_PER_READER) {
      const message = `An account can have at most ${MAX_PRIVATE_BOOKS_PER_READER} private books`;
      throw new ApiError('limit_exceeded', message);
    }
    this.privateBookCount += books.length;
    await this.writePrivateBooks(books);
  }

  updatePrivateBook(book: PrivateBook): Promise<void> {
    return this.writePrivateBooks([book]);
  }

  async writeEntry(entry: LogEntry): Promise<void> {
    const bookEntries = await this.listBookEntries(entry.bookId);
    const otherEntries = bookEntries.filter(({ id }) => id !== entry.id);
    this.currentEntries.set(entry.bookId, [...otherEntries, entry]);
    await upsertEntry(this.tx.db, {
      ...entry,
      tags: JSON.stringify(entry.deleted ? [] : entry.tags),
      deleted: Number(entry.deleted),
      userId: this.owner.id,
      version: await this.allocateVersion('entries'),
    });
  }

  async writeSession(session: ReadingSession): Promise<void> {
    await upsertSession(this.tx.db, {
      ...session,
      note: session.deleted ? null : session.note || null,
      isEligible: Number(session.isEligible),
      deleted: Number(session.deleted),
      userId: this.owner.id,
      version: await this.allocateVersion('sessions'),
    });
  }

  async writeNote(note: Note): Promise<void> {
    await upsertNote(this.tx.db, {
      ...note,
      text: note.deleted ? '' : note.text,
      deleted: Number(note.deleted),
      userId: this.owner.id,
      version: await this.allocateVersion('notes'),
    });
  }

  async writeGoal(goal: Goal): Promise<void> {
    await upsertGoal(this.tx.db, {
      ...goal,
      deleted: Number(goal.deleted),
      userId: this.owner.id,
      version: await this.allocateVersion('goals'),
    });
  }

  /** Call it last: it locks statistics rows that other readers' transactions wait for. */
  async close(): Promise<void> {
    if (this.usedVersion === this.initialVersion) return;
    await updateReadingStats(this.tx, this.initialEntries, this.currentEntries);
    this.tx.publish(`user:${this.owner.id}`, { type: 'log.changed', version: this.usedVersion });
  }

  private async writePrivateBooks(books: PrivateBook[]): Promise<void> {
    const versionedBooks = [];
    for (const book of books)
      versionedBooks.push({ ...book, version: await this.allocateVersion('privateBooks') });
    await upsertPrivateBooks(this.tx.db, this.owner.id, versionedBooks);
  }

  private async allocateVersion(kind: RowKind): Promise<number> {
    this.writtenKinds.add(kind);
    if (this.usedVersion === this.reservedVersion) {
      this.reservedVersion = (await reserveVersions(this.tx, this.owner.id, 1)).logVersion;
    }
    return ++this.usedVersion;
  }
}
