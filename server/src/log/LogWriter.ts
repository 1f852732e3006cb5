import { ApiError } from '@reading-habit/core/errors';
import type {
  Goal,
  LogEntry,
  Note,
  PrivateBook,
  ReadingSession,
  RowByKind,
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
import { LogCache, type LogKeys } from './LogCache';
import {
  incrementReadingStats,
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
  private privateBookCount?: number;
  private usedVersion: number;
  /** The owner's `logVersion` once the transaction commits. */
  reservedVersion: number;
  /** By id and in version order, as a pull would return them. */
  readonly writtenRows: { [Kind in RowKind]: Map<string, RowByKind[Kind]> } = {
    privateBooks: new Map(),
    entries: new Map(),
    sessions: new Map(),
    notes: new Map(),
    goals: new Map(),
  };

  private constructor(
    readonly tx: Transaction,
    readonly owner: LogOwner,
    /** Its reads include the rows written so far. */
    readonly cache: LogCache,
    /** The owner's `logVersion` before the transaction. */
    readonly initialVersion: number,
  ) {
    this.usedVersion = initialVersion;
    this.reservedVersion = owner.logVersion;
  }

  /** Each row past `expectedRowCount` costs one more statement. */
  static async open(
    tx: Transaction,
    userId: string,
    expectedRowCount: number,
    preloadKeys?: LogKeys,
  ): Promise<LogWriter> {
    const cache = new LogCache(tx.db, userId);
    // Statements run in the order of their calls, so the rows are read under the lock.
    const [owner] = await Promise.all([
      reserveVersions(tx, userId, expectedRowCount),
      preloadKeys && cache.preloadRows(preloadKeys),
    ]);
    return new LogWriter(tx, owner, cache, owner.logVersion - expectedRowCount);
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
    const row = entry.deleted ? { ...entry, tags: [] } : entry;
    await this.cache.setEntry(row);
    await upsertEntry(this.tx.db, {
      userId: this.owner.id,
      version: await this.allocateVersion('entries', row),
      ...row,
      tags: JSON.stringify(row.tags),
      deleted: Number(row.deleted),
    });
  }

  async writeSession(session: ReadingSession): Promise<void> {
    const row = { ...session, note: session.deleted ? null : session.note || null };
    this.cache.setSession(row);
    await upsertSession(this.tx.db, {
      userId: this.owner.id,
      version: await this.allocateVersion('sessions', row),
      ...row,
      isEligible: Number(row.isEligible),
      deleted: Number(row.deleted),
    });
  }

  async writeNote(note: Note): Promise<void> {
    const row = note.deleted ? { ...note, text: '' } : note;
    await upsertNote(this.tx.db, {
      userId: this.owner.id,
      version: await this.allocateVersion('notes', row),
      ...row,
      deleted: Number(row.deleted),
    });
  }

  async writeGoal(goal: Goal): Promise<void> {
    await upsertGoal(this.tx.db, {
      userId: this.owner.id,
      version: await this.allocateVersion('goals', goal),
      ...goal,
      deleted: Number(goal.deleted),
    });
  }

  /** Call it last: it locks statistics rows that other readers' transactions wait for. */
  async close(): Promise<void> {
    if (this.usedVersion === this.initialVersion) return;
    await updateReadingStats(this.tx, this.cache.initialEntries, this.cache.currentEntries);
    this.tx.publish(`user:${this.owner.id}`, { type: 'log.changed', version: this.usedVersion });
  }

  private async writePrivateBooks(books: PrivateBook[]): Promise<void> {
    const versionedBooks = [];
    for (const book of books) {
      this.cache.evictBook(book.id);
      versionedBooks.push({ ...book, version: await this.allocateVersion('privateBooks', book) });
    }
    await upsertPrivateBooks(this.tx.db, this.owner.id, versionedBooks);
  }

  /** Also records `row` as the last of `writtenRows`. */
  private async allocateVersion<Kind extends RowKind>(
    kind: Kind,
    row: RowByKind[Kind],
  ): Promise<number> {
    this.writtenRows[kind].delete(row.id);
    this.writtenRows[kind].set(row.id, row);
    if (this.usedVersion === this.reservedVersion) {
      this.reservedVersion = (await reserveVersions(this.tx, this.owner.id, 1)).logVersion;
    }
    return ++this.usedVersion;
  }
}
