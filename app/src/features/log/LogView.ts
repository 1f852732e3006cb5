import type { BookSummary } from '@reading-habit/core/books/contract';
import { compareDatesDescending } from '@reading-habit/core/dates';
import {
  ROW_KINDS,
  type EntryStatus,
  type LogEntry,
  type Note,
  type PrivateBook,
  type ReadingSession,
  type RowByKind,
  type RowKind,
} from '@reading-habit/core/log/rows';
import { parseEntryId, sortReads } from '@reading-habit/core/log/rules';
import { isPrivateBookId } from '@reading-habit/core/privateBooks/rules';
import type { Read } from '@reading-habit/core/records/rules';
import { compareShallow, computed, makeObservable, type IComputedValue } from 'mobx';
import type { LogReplica } from './sync/LogReplica';
import type { RejectedRow } from './sync/SyncedTable';

// One summary for each row, because memoized components and the search cache compare by identity.
const summariesByRow = new WeakMap<PrivateBook, BookSummary>();

function toBookSummary(row: PrivateBook): BookSummary {
  let summary = summariesByRow.get(row);
  if (!summary) {
    const { updatedAt, deleted, ...fields } = row;
    summary = { ...fields, coverUrl: null };
    summariesByRow.set(row, summary);
  }
  return summary;
}

/** The read side of `LogStore`. Everything here is observable and omits deleted rows. */
export class LogView {
  private readonly wantList = this.createStatusList('want');
  private readonly finishedList = this.createStatusList('finished');
  private readonly droppedList = this.createStatusList('dropped');
  /** Unchanged by an edit of an entry, which therefore recomputes nothing that reads `sessions`. */
  private readonly entryIds = computed(() => this.entries.map(({ id }) => id), {
    equals: compareShallow,
  });

  constructor(protected readonly replica: LogReplica) {
    makeObservable(this, {
      privateBooks: computed,
      entries: computed,
      hasEntries: computed,
      recordedSessions: computed,
      sessions: computed,
      entriesByStatus: computed,
      readingEntries: computed,
    });
  }

  /** False while only the snapshot's rows are loaded. Edits and syncs wait until it is true. */
  get isComplete(): boolean {
    return this.replica.isComplete;
  }

  /** Why the rows outside the snapshot could not be loaded. Every edit then rejects. */
  get loadError(): unknown {
    return this.replica.loadError;
  }

  /** The number of rows that the server has not acknowledged. */
  get pendingCount(): number {
    return this.replica.pendingCount;
  }

  /** The number of rejected rows that the reader has not corrected or discarded. */
  get rejectedCount(): number {
    return ROW_KINDS.reduce((count, kind) => count + this.replica.tables[kind].rejected.size, 0);
  }

  /** Changes whenever the server's copy of the log is known to have changed. */
  get syncedVersion(): number {
    return this.replica.checkpoint.cursor;
  }

  get privateBooks(): BookSummary[] {
    const books = this.replica.tables.privateBooks.listAll();
    return books.filter((book) => !book.deleted).map(toBookSummary);
  }

  get entries(): LogEntry[] {
    return this.replica.tables.entries.listAll().filter((entry) => !entry.deleted);
  }

  get hasEntries(): boolean {
    return this.entries.length > 0;
  }

  /** Includes a session that was recorded offline while another device removed its entry. */
  get recordedSessions(): ReadingSession[] {
    return this.replica.tables.sessions.listAll().filter((session) => !session.deleted);
  }

  /** Every session of the entries in the log, in no particular order. */
  get sessions(): ReadingSession[] {
    const entryIds = new Set(this.entryIds.get());
    return this.recordedSessions.filter((session) => entryIds.has(session.entryId));
  }

  get notes(): Note[] {
    return this.replica.tables.notes.listAll().filter((note) => !note.deleted);
  }

  /** Most recently active first. */
  get readingEntries(): LogEntry[] {
    return this.entries
      .filter((entry) => entry.status === 'reading')
      .map((entry) => ({ entry, activeAt: this.getLastActivityTime(entry) }))
      .sort((a, b) => b.activeAt - a.activeAt)
      .map(({ entry }) => entry);
  }

  /** Latest first. */
  get wantEntries(): LogEntry[] {
    return this.wantList.get();
  }

  /** The entry of the current book. */
  get currentEntry(): LogEntry | undefined {
    return this.readingEntries[0];
  }

  /** Each list is latest first. */
  get entriesByStatus(): Record<EntryStatus, LogEntry[]> {
    return {
      reading: this.readingEntries,
      want: this.wantEntries,
      finished: this.finishedList.get(),
      dropped: this.droppedList.get(),
    };
  }

  getBook(bookId: string): BookSummary | undefined {
    const privateBook = isPrivateBookId(bookId) ? this.getPrivateBook(bookId) : undefined;
    return privateBook ?? this.replica.books.getBook(bookId);
  }

  /** Omits an entry whose book has not reached this device yet. */
  attachBooks(entries: readonly LogEntry[]): Read[] {
    return entries.flatMap((entry) => {
      const book = this.getBook(entry.bookId);
      return book ? { entry, book } : [];
    });
  }

  /** Finds a deleted book too, since a roadmap or another device's entry may refer to it. */
  getPrivateBook(bookId: string): BookSummary | undefined {
    const [book] = this.replica.tables.privateBooks.listByParent(bookId);
    return book && toBookSummary(book);
  }

  /** The book's entries, latest first. */
  listReads(bookId: string): LogEntry[] {
    return sortReads(this.replica.tables.entries.listByParent(bookId));
  }

  getLatestEntry(bookId: string): LogEntry | undefined {
    return this.listReads(bookId)[0];
  }

  getEntry(entryId: string): LogEntry | undefined {
    const bookId = parseEntryId(entryId)?.bookId;
    return bookId ? this.listReads(bookId).find(({ id }) => id === entryId) : undefined;
  }

  /** Latest first. */
  listSessions(entryId: string): ReadingSession[] {
    return this.replica.tables.sessions
      .listByParent(entryId)
      .filter((session) => !session.deleted)
      .sort((a, b) => compareDatesDescending(a.date, b.date) || b.createdAt - a.createdAt);
  }

  /** Newest first. */
  listNotes(bookId: string): Note[] {
    return this.replica.tables.notes
      .listByParent(bookId)
      .filter((note) => !note.deleted)
      .sort((a, b) => b.createdAt - a.createdAt);
  }

  /** The number of books to finish in `year`, or null without a goal. */
  getGoal(year: number): number | null {
    const [goal] = this.replica.tables.goals.listByParent(String(year));
    return goal && !goal.deleted ? goal.bookCount : null;
  }

  listRejectedRows<Kind extends RowKind>(kind: Kind): RejectedRow<RowByKind[Kind]>[] {
    return this.replica.tables[kind].rejected.listValues();
  }

  /** Two computeds, so that the list is sorted again only when one of its own entries changes. */
  private createStatusList(status: EntryStatus): IComputedValue<LogEntry[]> {
    const unsorted = computed(() => this.entries.filter((entry) => entry.status === status), {
      equals: compareShallow,
    });
    return computed(() =>
      [...unsorted.get()].sort(
        (a, b) => compareDatesDescending(a.finishedAt, b.finishedAt) || b.updatedAt - a.updatedAt,
      ),
    );
  }

  private getLastActivityTime(entry: LogEntry): number {
    return this.replica.tables.sessions
      .listByParent(entry.id)
      .filter((session) => !session.deleted)
      .reduce((time, session) => Math.max(time, session.createdAt), entry.updatedAt);
  }
}
