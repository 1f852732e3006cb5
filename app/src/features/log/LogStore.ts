import type { Account } from '@reading-habit/core/accounts/contract';
import { bookSummarySchema, type BookSummary } from '@reading-habit/core/books/contract';
import { toLocalDate, type LocalDate } from '@reading-habit/core/dates';
import {
  ENTRY_DEFAULTS,
  SESSION_DEFAULTS,
  type EntryStatus,
  type LogEntry,
  type ReadingSession,
  type RowKind,
} from '@reading-habit/core/log/rows';
import {
  getNextEntryId,
  getPageCount,
  isOpenRead,
  isSessionEligible,
} from '@reading-habit/core/log/rules';
import {
  getClampedDateFields,
  getRescaledProgressFields,
  getStatusFields,
  type EntryFields,
} from '@reading-habit/core/log/transitions';
import { getPositionFields, type Position } from '@reading-habit/core/records/audio';
import { v4 as createUuid } from 'uuid';
import * as v from 'valibot';
import type { StoreDependencies } from '../../services/readerServices';
import { PrivateBookEditor } from '../privateBooks/PrivateBookEditor';
import { RecordEditor } from '../records/RecordEditor';
import { LogView } from './LogView';
import { LogReplica } from './sync/LogReplica';
import type { Mutation } from './sync/RevisionedRecords';
import { SyncScheduler, type SyncDependencies } from './sync/SyncScheduler';

export type LogDependencies = SyncDependencies & Pick<StoreDependencies, 'storage' | 'clock'>;

export interface SessionFields extends Pick<ReadingSession, 'date' | 'minutes' | 'pagesRead'> {
  note?: string | null;
}

type LogAccount = Pick<Account, 'id' | 'createdAt'>;
type UnstampedEntry = Omit<LogEntry, 'updatedAt'>;

/**
 * The reader's log. Every edit works offline, resolves once it is on disk and visible, and rejects,
 * changing nothing, if the device cannot store it.
 */
export class LogStore extends LogView {
  readonly privateBookEditor: PrivateBookEditor;
  readonly recordEditor: RecordEditor;
  private readonly scheduler: SyncScheduler;
  private readonly dropListeners = new Set<(bookId: string) => void>();

  private constructor(
    replica: LogReplica,
    private readonly dependencies: LogDependencies,
    private readonly account: LogAccount,
  ) {
    super(replica);
    this.scheduler = new SyncScheduler(replica, dependencies);
    this.privateBookEditor = new PrivateBookEditor(replica, this.scheduler, account.id);
    this.recordEditor = new RecordEditor(replica, (prepare) => this.commitEdit(prepare));
    void this.syncNow();
  }

  /** Waits for the device's storage, never for the network. */
  static async open(dependencies: LogDependencies, account: LogAccount): Promise<LogStore> {
    const replica = new LogReplica(dependencies.storage, dependencies.clock);
    await replica.loadAll();
    return new LogStore(replica, dependencies, account);
  }

  /** The last request failed, and a retry is scheduled. */
  get isSyncFailing(): boolean {
    return this.scheduler.failureCount > 0;
  }

  /** Pages of the log are still arriving, so a missing row may yet exist. */
  get isLoading(): boolean {
    const canSync = this.dependencies.connectivity.isOnline && !this.isSyncFailing;
    return this.replica.checkpoint.hasMore && canSync;
  }

  getToday(): LocalDate {
    return toLocalDate(this.replica.getTime(), this.dependencies.clock.getTimeZone());
  }

  /** Whether a session on `date`, recorded now, would earn points and challenge days. */
  isDateEligible(date: LocalDate): boolean {
    return this.getRecordingFields(date).isEligible;
  }

  /** Resolves once the log is up to date, or is offline, or a request fails. Never rejects. */
  syncNow(): Promise<void> {
    return this.scheduler.syncNow();
  }

  /** Starts the book's open entry, or else a new read. Returns the entry's id. */
  startReading(book: BookSummary): Promise<string> {
    return this.addBook(book, 'reading');
  }

  /** Gives `status` to the book's open entry, or else to a new one. Returns the entry's id. */
  async addBook(book: BookSummary, status: EntryStatus): Promise<string> {
    let entryId = '';
    await this.commitEdit(() => {
      const entry = this.listReads(book.id).find(isOpenRead) ?? this.createEntry(book.id);
      entryId = entry.id;
      // Parsing drops the other fields of a full book.
      const summary = v.parse(bookSummarySchema, book);
      return [...this.replica.prepareBooks([summary]), ...this.prepareStatus(entry, status)];
    });
    return entryId;
  }

  /** Updates the device's copy of a book, if it has one. */
  refreshBook(book: BookSummary): Promise<void> {
    const { replica } = this;
    return replica.commit(() =>
      replica.books.getBook(book.id)
        ? replica.prepareBooks([v.parse(bookSummarySchema, book)])
        : [],
    );
  }

  async setStatus(entryId: string, status: EntryStatus): Promise<void> {
    await this.commitEdit(() => this.prepareStatus(this.requireEntry(entryId), status));
    const entry = this.getEntry(entryId);
    if (entry?.status === 'dropped') this.dropListeners.forEach((notify) => notify(entry.bookId));
  }

  /** Reports each drop made on this device, once it is stored. Returns the unsubscribe function. */
  subscribeToDrops(listener: (bookId: string) => void): () => void {
    this.dropListeners.add(listener);
    return () => void this.dropListeners.delete(listener);
  }

  setProgress(entryId: string, progress: Position): Promise<void> {
    return this.updateEntry(entryId, (entry) =>
      getPositionFields(entry, progress, this.getPageCount(entry)),
    );
  }

  /** Null returns to the catalogue's page count, and 0 means unknown. */
  setPageCount(entryId: string, pageCount: number | null): Promise<void> {
    return this.updateEntry(entryId, (entry) => ({
      pageCount,
      ...getRescaledProgressFields(entry, this.getPageCount({ ...entry, pageCount })),
    }));
  }

  /** `getFields` receives the entry as it is after every earlier edit. */
  updateEntry(entryId: string, getFields: (entry: LogEntry) => EntryFields): Promise<void> {
    return this.commitEdit(() => {
      const entry = this.requireEntry(entryId);
      return this.prepareEntry({ ...entry, ...getFields(entry) });
    });
  }

  /** Deletes the entry with its sessions and, if it is the book's only read, the book's notes. */
  removeEntry(entryId: string): Promise<void> {
    return this.commitEdit(() => {
      const entry = this.requireEntry(entryId);
      const notes = this.listReads(entry.bookId).length === 1 ? this.listNotes(entry.bookId) : [];
      return [
        ...this.prepareEntry({ ...entry, tags: [], deleted: true }),
        ...this.listSessions(entryId).flatMap((session) => this.prepareSessionDeletion(session)),
        ...notes.flatMap((note) => this.recordEditor.prepareNoteDeletion(note)),
      ];
    });
  }

  /** Saves the session and, if given, the entry's new `progress` atomically. Returns its id. */
  async addSession(entryId: string, fields: SessionFields, progress?: Position): Promise<string> {
    const id = createUuid();
    await this.commitEdit(() => {
      const entry = this.requireEntry(entryId);
      const session = { ...SESSION_DEFAULTS, ...fields, id, entryId, startId: entry.startId };
      const mutations = this.prepareSession({
        ...session,
        ...this.getRecordingFields(fields.date),
      });
      if (!progress) return mutations;
      const progressFields = getPositionFields(entry, progress, this.getPageCount(entry));
      return [...mutations, ...this.prepareEntry({ ...entry, ...progressFields })];
    });
    return id;
  }

  updateSession(sessionId: string, fields: Partial<SessionFields>): Promise<void> {
    return this.commitEdit(() => this.prepareSessionUpdate(this.requireSession(sessionId), fields));
  }

  deleteSession(sessionId: string): Promise<void> {
    return this.commitEdit(() => this.prepareSessionDeletion(this.requireSession(sessionId)));
  }

  /** Queues a rejected entry again, with any date that a wrong clock put in the future set to today. */
  retryRejectedEntry(entry: LogEntry): Promise<void> {
    return this.commitEdit(() =>
      this.prepareEntry({ ...entry, ...getClampedDateFields(entry, this.getToday()) }),
    );
  }

  correctRejectedSession(session: ReadingSession, fields: Partial<SessionFields>): Promise<void> {
    return this.commitEdit(() => this.prepareSessionUpdate(session, fields));
  }

  discardRejectedRow(kind: RowKind, id: string): Promise<void> {
    return this.replica.commit(() => [this.replica.tables[kind].rejected.prepareDelete(id)]);
  }

  dispose(): void {
    this.scheduler.dispose();
    this.replica.close();
  }

  private async commitEdit(prepare: () => Mutation[]): Promise<void> {
    await this.replica.commit(prepare);
    void this.syncNow();
  }

  private requireEntry(entryId: string): LogEntry {
    const entry = this.getEntry(entryId);
    if (!entry) throw new Error(`No log entry has id "${entryId}"`);
    return entry;
  }

  private requireSession(sessionId: string): ReadingSession {
    const session = this.replica.tables.sessions.peekRow(sessionId);
    if (!session || session.deleted) throw new Error(`No reading session has id "${sessionId}"`);
    return session;
  }

  private getPageCount(entry: LogEntry): number | null {
    return getPageCount(entry, this.getBook(entry.bookId));
  }

  private getRecordingFields(
    date: LocalDate,
  ): Pick<ReadingSession, 'createdAt' | 'timeZone' | 'isEligible'> {
    const createdAt = this.replica.getTime();
    const timeZone = this.dependencies.clock.getTimeZone();
    const isEligible = isSessionEligible({ date, createdAt, timeZone }, this.account.createdAt);
    return { createdAt, timeZone, isEligible };
  }

  private createEntry(bookId: string): UnstampedEntry {
    // A re-read is most likely of the same copy.
    const { pageCount, format, audioLengthMinutes, tags } =
      this.getLatestEntry(bookId) ?? ENTRY_DEFAULTS;
    return {
      ...ENTRY_DEFAULTS,
      id: getNextEntryId(bookId, this.replica.tables.entries.listByParent(bookId)),
      bookId,
      startId: createUuid(),
      status: 'want',
      currentPage: 0,
      percent: 0,
      pageCount,
      format,
      audioLengthMinutes,
      tags,
    };
  }

  private prepareStatus(entry: UnstampedEntry, status: EntryStatus): Mutation[] {
    const isStart = entry.status === 'want' && status !== 'want';
    return this.prepareEntry({
      ...entry,
      ...getStatusFields(entry, status, this.getToday()),
      startId: isStart ? createUuid() : entry.startId,
    });
  }

  private prepareEntry(entry: UnstampedEntry): Mutation[] {
    return this.replica.tables.entries.prepareEdit(entry, this.replica.getTime());
  }

  private prepareSession(session: Omit<ReadingSession, 'updatedAt'>): Mutation[] {
    return this.replica.tables.sessions.prepareEdit(session, this.replica.getTime());
  }

  /** A changed date counts as recorded now, so it earns only what a new session would. */
  private prepareSessionUpdate(
    previous: ReadingSession,
    fields: Partial<SessionFields>,
  ): Mutation[] {
    const session = { ...previous, ...fields };
    if (session.date === previous.date) return this.prepareSession(session);
    return this.prepareSession({ ...session, ...this.getRecordingFields(session.date) });
  }

  private prepareSessionDeletion(session: ReadingSession): Mutation[] {
    return this.prepareSession({ ...session, note: null, deleted: true });
  }
}
