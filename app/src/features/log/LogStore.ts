import type { Account } from '@reading-habit/core/accounts/contract';
import type { BookSummary } from '@reading-habit/core/books/contract';
import type { LocalDate } from '@reading-habit/core/dates';
import type { EntryStatus, LogEntry, ReadingSession, RowKind } from '@reading-habit/core/log/rows';
import type { EntryFields } from '@reading-habit/core/log/transitions';
import type { Position } from '@reading-habit/core/records/audio';
import { v4 as createUuid } from 'uuid';
import type { StoreDependencies } from '../../services/readerServices';
import { PrivateBookEditor } from '../privateBooks/PrivateBookEditor';
import { RecordEditor } from '../records/RecordEditor';
import { EntryEdits } from './edits/EntryEdits';
import { SessionEdits, type SessionFields } from './edits/SessionEdits';
import { LogView } from './LogView';
import { LogReplica } from './sync/LogReplica';
import type { Mutation } from './sync/RevisionedRecords';
import { readSnapshot, writeSnapshot, type SnapshotRows } from './sync/snapshot';
import { SyncScheduler, type SyncDependencies } from './sync/SyncScheduler';

export type LogDependencies = SyncDependencies & Pick<StoreDependencies, 'storage' | 'clock'>;

type LogAccount = Pick<Account, 'id' | 'createdAt'>;

/**
 * The reader's log. Every edit works offline, resolves once it is on disk and visible, and rejects,
 * changing nothing, if the device cannot store it.
 */
export class LogStore extends LogView {
  readonly privateBookEditor: PrivateBookEditor;
  readonly recordEditor: RecordEditor;
  private readonly entryEdits: EntryEdits;
  private readonly sessionEdits: SessionEdits;
  private readonly scheduler: SyncScheduler;
  private readonly dropListeners = new Set<(bookId: string) => void>();

  private constructor(
    replica: LogReplica,
    private readonly dependencies: LogDependencies,
    account: LogAccount,
  ) {
    super(replica);
    this.entryEdits = new EntryEdits(replica, this);
    this.sessionEdits = new SessionEdits(replica, dependencies.clock, account.createdAt);
    this.scheduler = new SyncScheduler(replica, dependencies);
    this.privateBookEditor = new PrivateBookEditor(replica, this.scheduler, account.id);
    this.recordEditor = new RecordEditor(replica, (prepare) => this.commitEdit(prepare));
    void this.syncNow();
  }

  /**
   * Waits for the device's storage, never for the network. Given `firstPaint`, it opens with the
   * snapshot alone if that is current, and loads the other rows once `firstPaint` resolves.
   */
  static async open(
    dependencies: LogDependencies,
    account: LogAccount,
    firstPaint?: Promise<void>,
  ): Promise<LogStore> {
    const { storage, clock } = dependencies;
    const replica = new LogReplica(storage, clock);
    const [snapshot] = await Promise.all([readSnapshot(storage), replica.loadQueue()]);
    if (firstPaint && snapshot?.fingerprint === replica.fingerprint) {
      replica.openSnapshot(snapshot, firstPaint);
    } else {
      await replica.loadConfirmed();
    }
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
    return this.replica.getToday();
  }

  /** Whether a session on `date`, recorded now, would earn points and challenge days. */
  isDateEligible(date: LocalDate): boolean {
    return this.sessionEdits.getRecordingFields(date).isEligible;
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
      const { entryEdits } = this;
      const entry = entryEdits.findOrCreateEntry(book.id);
      entryId = entry.id;
      return [...entryEdits.prepareBook(book), ...entryEdits.prepareStatus(entry, status)];
    });
    return entryId;
  }

  /** Updates the device's copy of a book, if it has one. */
  refreshBook(book: BookSummary): Promise<void> {
    return this.replica.commit(() =>
      this.replica.books.getBook(book.id) ? this.entryEdits.prepareBook(book) : [],
    );
  }

  async setStatus(entryId: string, status: EntryStatus): Promise<void> {
    await this.commitEdit(() => this.entryEdits.prepareStatus(this.requireEntry(entryId), status));
    const entry = this.getEntry(entryId);
    if (entry?.status === 'dropped') this.dropListeners.forEach((notify) => notify(entry.bookId));
  }

  /** Reports each drop made on this device, once it is stored. Returns the unsubscribe function. */
  subscribeToDrops(listener: (bookId: string) => void): () => void {
    this.dropListeners.add(listener);
    return () => void this.dropListeners.delete(listener);
  }

  setProgress(entryId: string, progress: Position): Promise<void> {
    return this.commitEdit(() =>
      this.entryEdits.prepareProgress(this.requireEntry(entryId), progress),
    );
  }

  /** Null returns to the catalogue's page count, and 0 means unknown. */
  setPageCount(entryId: string, pageCount: number | null): Promise<void> {
    return this.commitEdit(() =>
      this.entryEdits.preparePageCount(this.requireEntry(entryId), pageCount),
    );
  }

  /** `getFields` receives the entry as it is after every earlier edit. */
  updateEntry(entryId: string, getFields: (entry: LogEntry) => EntryFields): Promise<void> {
    return this.commitEdit(() => {
      const entry = this.requireEntry(entryId);
      return this.entryEdits.prepareUpdate(entry, getFields(entry));
    });
  }

  /** Deletes the entry with its sessions and, if it is the book's only read, the book's notes. */
  removeEntry(entryId: string): Promise<void> {
    return this.commitEdit(() => {
      const entry = this.requireEntry(entryId);
      const notes = this.listReads(entry.bookId).length === 1 ? this.listNotes(entry.bookId) : [];
      return [
        ...this.entryEdits.prepareDeletion(entry),
        ...this.listSessions(entryId).flatMap((session) =>
          this.sessionEdits.prepareDeletion(session),
        ),
        ...notes.flatMap((note) => this.recordEditor.prepareNoteDeletion(note)),
      ];
    });
  }

  /** Saves the session and, if given, the entry's new `progress` atomically. Returns its id. */
  async addSession(entryId: string, fields: SessionFields, progress?: Position): Promise<string> {
    const id = createUuid();
    await this.commitEdit(() => {
      const entry = this.requireEntry(entryId);
      return [
        ...this.sessionEdits.prepareCreation(id, entry, fields),
        ...(progress ? this.entryEdits.prepareProgress(entry, progress) : []),
      ];
    });
    return id;
  }

  updateSession(sessionId: string, fields: Partial<SessionFields>): Promise<void> {
    return this.commitEdit(() =>
      this.sessionEdits.prepareUpdate(this.requireSession(sessionId), fields),
    );
  }

  deleteSession(sessionId: string): Promise<void> {
    return this.commitEdit(() => this.sessionEdits.prepareDeletion(this.requireSession(sessionId)));
  }

  /** Queues a rejected entry again, with any date that a wrong clock put in the future set to today. */
  retryRejectedEntry(entry: LogEntry): Promise<void> {
    return this.commitEdit(() => this.entryEdits.prepareClampedDates(entry));
  }

  correctRejectedSession(session: ReadingSession, fields: Partial<SessionFields>): Promise<void> {
    return this.commitEdit(() => this.sessionEdits.prepareUpdate(session, fields));
  }

  discardRejectedRow(kind: RowKind, id: string): Promise<void> {
    return this.replica.commit(() => [this.replica.tables[kind].rejected.prepareDelete(id)]);
  }

  /** Never rejects: without a current snapshot, the next launch loads the whole log first. */
  async saveSnapshot(rows: SnapshotRows): Promise<void> {
    if (!this.isComplete) return;
    const snapshot = { ...rows, fingerprint: this.replica.fingerprint };
    await writeSnapshot(this.dependencies.storage, snapshot).catch(() => undefined);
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
}
