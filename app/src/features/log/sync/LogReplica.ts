import type { BookSummary } from '@reading-habit/core/books/contract';
import { toLocalDate, type LocalDate } from '@reading-habit/core/dates';
import type { SyncResponse } from '@reading-habit/core/log/contract';
import {
  ROW_KINDS,
  type RowByKind,
  type RowKind,
  type SyncedRow,
} from '@reading-habit/core/log/rows';
import { action, makeObservable, observable, observableRef, runInAction } from 'mobx';
import type { DeviceClock, RecordStorage } from '../../../services/device';
import { listRowsOfKind, type QueuedRow } from './batch';
import { BookTable } from './BookTable';
import type { Mutation } from './RevisionedRecords';
import type { SnapshotRows } from './snapshot';
import { SyncedTable } from './SyncedTable';

const CHECKPOINT_RECORD = { collection: 'log.checkpoint', key: 'current' };

interface Checkpoint {
  cursor: number;
  /** The server's clock minus the device's, at the last response. */
  clockOffsetMs: number;
  /** False once a response has been the last page. */
  hasMore: boolean;
}

/** The device's copy of one account's log. Memory never holds a change that is not on disk. */
export class LogReplica {
  readonly tables: { [Kind in RowKind]: SyncedTable<RowByKind[Kind]> } = {
    privateBooks: new SyncedTable('privateBooks', (book) => book.id),
    entries: new SyncedTable('entries', (entry) => entry.bookId),
    sessions: new SyncedTable('sessions', (session) => session.entryId),
    notes: new SyncedTable('notes', (note) => note.bookId),
    goals: new SyncedTable('goals', (goal) => goal.id),
  };
  readonly books = new BookTable();
  checkpoint: Checkpoint = { cursor: 0, clockOffsetMs: 0, hasMore: true };
  /** Every stored row is in memory. */
  isComplete = false;
  /** The failure of the load that `openSnapshot` started. */
  loadError: unknown = undefined;
  private lastCommit: Promise<unknown> = Promise.resolve();
  private isClosed = false;

  constructor(
    private readonly storage: RecordStorage,
    private readonly clock: DeviceClock,
  ) {
    makeObservable(this, {
      checkpoint: observableRef,
      isComplete: observable,
      loadError: observableRef,
    });
  }

  get pendingCount(): number {
    return ROW_KINDS.reduce((count, kind) => count + this.tables[kind].pending.size, 0);
  }

  /** Equal for two replicas, in any tab or launch, only if they show the same rows. */
  get fingerprint(): string {
    const edits = this.listQueuedRows().map(({ row }) => `${row.id}@${row.updatedAt}`);
    return [this.checkpoint.cursor, ...edits.sort()].join(' ');
  }

  /** The device's time, corrected by its last known offset from the server's. */
  getTime(): number {
    return this.clock.now() + this.checkpoint.clockOffsetMs;
  }

  getToday(): LocalDate {
    return toLocalDate(this.getTime(), this.clock.getTimeZone());
  }

  listQueuedRows(): QueuedRow[] {
    return ROW_KINDS.flatMap((kind) =>
      this.tables[kind].pending.listValues().map((row) => ({ kind, row })),
    );
  }

  /** Runs `prepare` after every earlier commit, then stores its mutations atomically. */
  commit(prepare: () => Mutation[] | Promise<Mutation[]>): Promise<void> {
    const commit = this.lastCommit.then(async () => {
      const mutations = await prepare();
      if (this.isClosed) throw new Error('Cannot commit to a closed LogReplica');
      const records = mutations.flatMap((mutation) => mutation.records);
      if (records.length > 0) await this.storage.writeRecords(records);
      runInAction(() => mutations.forEach((mutation) => mutation.apply?.()));
    });
    this.lastCommit = commit.catch(() => undefined);
    return commit;
  }

  /** Resolves once every commit so far has ended. Never rejects. */
  async waitForCommits(): Promise<void> {
    await this.lastCommit;
  }

  /**
   * Loads the checkpoint and the pending and rejected rows. Call it before `loadConfirmed`: if
   * another tab writes meanwhile, the cursor is then behind the rows, never ahead.
   */
  loadQueue(): Promise<void> {
    const { storage, tables } = this;
    return this.commit(async () => {
      const [checkpoint, loads] = await Promise.all([
        storage.readRecord<Checkpoint>(CHECKPOINT_RECORD.collection, CHECKPOINT_RECORD.key),
        Promise.all(ROW_KINDS.map((kind) => tables[kind].prepareQueueLoad(storage))),
      ]);
      const apply = (): void => {
        if (checkpoint) this.checkpoint = checkpoint;
      };
      return [...loads.flat(), { records: [], apply }];
    });
  }

  /** Loads the confirmed rows and the books once `start` resolves. Later commits wait for it. */
  loadConfirmed(start?: Promise<void>): Promise<void> {
    const { storage, tables } = this;
    return this.commit(async () => {
      await start;
      try {
        const loads = await Promise.all([
          ...ROW_KINDS.map((kind) => tables[kind].prepareConfirmedLoad(storage)),
          this.books.prepareLoad(storage),
        ]);
        return [...loads.flat(), { records: [], apply: () => (this.isComplete = true) }];
      } catch (error) {
        // An edit that is based on part of the log could overwrite a row of the rest.
        this.close();
        throw error;
      }
    });
  }

  /** Shows the snapshot's rows at once, and loads the others once `loadStart` resolves. */
  openSnapshot({ entries, sessions, books }: SnapshotRows, loadStart: Promise<void>): void {
    this.tables.entries.showSnapshotRows(entries);
    this.tables.sessions.showSnapshotRows(sessions);
    this.books.showSnapshotBooks(books);
    this.loadConfirmed(loadStart).catch(action((error: unknown) => (this.loadError = error)));
  }

  /** Adopts the edits that another browser tab has queued. */
  async loadPending(): Promise<void> {
    const { storage, tables } = this;
    await this.commit(() =>
      Promise.all(ROW_KINDS.map((kind) => tables[kind].preparePendingLoad(storage))),
    );
    const pendingEntries = tables.entries.pending.listValues();
    if (pendingEntries.some(({ bookId }) => !this.books.getBook(bookId))) {
      await this.commit(() => this.books.prepareLoad(storage));
    }
  }

  prepareBooks(books: BookSummary[]): Mutation[] {
    return this.books.preparePut(books, this.getTime());
  }

  /** `sentAt` is the device's uncorrected time when the request was sent. */
  applyResponse(batch: QueuedRow[], response: SyncResponse, sentAt: number): Promise<void> {
    const checkpoint = {
      cursor: response.cursor,
      clockOffsetMs: this.estimateClockOffset(response.serverTime, sentAt),
      hasMore: response.hasMore,
    };
    return this.commit(() => [
      ...this.prepareBooks(response.books),
      ...ROW_KINDS.flatMap((kind) => this.prepareRows(kind, listRowsOfKind(batch, kind), response)),
      {
        records: [{ ...CHECKPOINT_RECORD, value: checkpoint }],
        apply: () => (this.checkpoint = checkpoint),
      },
    ]);
  }

  /** Later commits reject, so a late response cannot write to a signed-out account's storage. */
  close(): void {
    this.isClosed = true;
  }

  /**
   * The server read its clock between `sentAt` and now, which are hours apart if the app was
   * suspended. So the known offset changes only as far as that interval contradicts it.
   */
  private estimateClockOffset(serverTime: number, sentAt: number): number {
    const minOffsetMs = serverTime - this.clock.now();
    const maxOffsetMs = serverTime - sentAt;
    return Math.max(minOffsetMs, Math.min(this.checkpoint.clockOffsetMs, maxOffsetMs));
  }

  private prepareRows(kind: RowKind, sentRows: SyncedRow[], response: SyncResponse): Mutation[] {
    const table: SyncedTable<SyncedRow> = this.tables[kind];
    const confirmations = table.prepareConfirm(response[kind], response.cursor);
    // The sent rows come back on the last page. Dequeued any earlier, they would be absent until then.
    if (response.hasMore) return confirmations;

    const rejections = response.rejected.filter((rejection) => rejection.kind === kind);
    const codesByIndex = new Map(rejections.map(({ index, code }) => [index, code]));
    return [
      ...confirmations,
      ...sentRows.flatMap((row, index) => table.prepareAcknowledge(row, codesByIndex.get(index))),
    ];
  }
}
