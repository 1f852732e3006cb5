import type { RowKind, SyncedRow } from '@reading-habit/core/log/rows';
import { observable } from 'mobx';
import type { RecordStorage } from '../../../services/device';
import { ChunkedRows } from './ChunkedRows';
import { RevisionedRecords, type Mutation } from './RevisionedRecords';
import { RowIndex } from './RowIndex';

/** A row that the server rejected, kept for the reader to correct or discard. */
export interface RejectedRow<Row> {
  row: Row;
  code: string;
}

function createShallowMap<Value>(): Map<string, Value> {
  return observable.map<string, Value>(undefined, { deep: false });
}

/** One kind of synced row on the device. Of a pending and a confirmed row, the newer is visible. */
export class SyncedTable<Row extends SyncedRow> {
  readonly pending: RevisionedRecords<Row>;
  readonly rejected: RevisionedRecords<RejectedRow<Row>>;
  private readonly confirmed: ChunkedRows<Row>;
  private readonly visibleRows: RowIndex<Row>;

  constructor(kind: RowKind, getParentId: (row: Row) => string) {
    const onChange = (id: string): void => this.reindexRow(id);
    this.visibleRows = new RowIndex({ getParentId });
    this.confirmed = new ChunkedRows(`log.${kind}.chunks`);
    this.pending = new RevisionedRecords<Row>(`log.${kind}.pending`, createShallowMap(), onChange);
    this.rejected = new RevisionedRecords(`log.${kind}.rejected`, createShallowMap());
  }

  /** Not observable. Like the lists below, it includes deleted rows. */
  peekRow(id: string): Row | undefined {
    return this.visibleRows.peekRow(id);
  }

  listByParent(parentId: string): readonly Row[] {
    return this.visibleRows.listByParent(parentId);
  }

  listAll(): Row[] {
    return this.visibleRows.listAll();
  }

  prepareQueueLoad(storage: RecordStorage): Promise<Mutation[]> {
    return Promise.all([this.preparePendingLoad(storage), this.rejected.prepareLoad(storage)]);
  }

  async prepareConfirmedLoad(storage: RecordStorage): Promise<Mutation[]> {
    const indexRows = (): void => {
      this.visibleRows.setRows(this.confirmed.listRows());
      for (const { id } of this.pending.listValues()) this.reindexRow(id);
    };
    return [await this.confirmed.prepareLoad(storage), { records: [], apply: indexRows }];
  }

  /** Each of `rows` is visible until the confirmed rows are loaded and replace it. */
  showSnapshotRows(rows: Row[]): void {
    this.visibleRows.setRows(rows);
  }

  /**
   * Only the server can merge two tabs' edits of one row. So the older edit stays on disk, and is
   * loaded in its turn once the newer one has been acknowledged.
   */
  async preparePendingLoad(storage: RecordStorage): Promise<Mutation> {
    return { ...(await this.pending.prepareLoad(storage)), records: [] };
  }

  /** Stamps the edit later than the row that it replaces, even if the clock has gone back. */
  prepareEdit(fields: Omit<Row, 'updatedAt'> & { id: string }, now: number): Mutation[] {
    const updatedAt = Math.max(now, (this.peekRow(fields.id)?.updatedAt ?? 0) + 1);
    const row = { ...fields, updatedAt } as unknown as Row;
    // A pending row hidden by a newer confirmed one is not the base of this edit, so it is kept.
    const enqueue =
      this.pending.getValue(row.id) === this.peekRow(row.id)
        ? this.pending.preparePut(row.id, updatedAt, row)
        : this.pending.prepareAppend(row.id, updatedAt, row);
    return [enqueue, this.rejected.prepareDelete(row.id)];
  }

  prepareConfirm(rows: Row[], cursor: number): Mutation[] {
    const reindexRows = (): void => rows.forEach(({ id }) => this.reindexRow(id));
    return [this.confirmed.preparePut(rows, cursor), { records: [], apply: reindexRows }];
  }

  /** Dequeues `sentRow`, unless it was edited again while the request was in flight. */
  prepareAcknowledge(sentRow: Row, rejectionCode: string | undefined): Mutation[] {
    const { id, updatedAt } = sentRow;
    if (this.pending.getValue(id)?.updatedAt !== updatedAt) return [];
    const dequeue = this.pending.prepareDelete(id);
    // Deleting a row that the server never stored leaves nothing to correct.
    const isDiscarded = sentRow.deleted && !this.confirmed.getRow(id);
    if (!rejectionCode || isDiscarded) return [dequeue];
    return [
      dequeue,
      this.rejected.preparePut(id, updatedAt, { row: sentRow, code: rejectionCode }),
    ];
  }

  private selectNewerRow(id: string): Row | undefined {
    const pending = this.pending.getValue(id);
    const confirmed = this.confirmed.getRow(id);
    if (!pending || !confirmed) return pending ?? confirmed;
    return pending.updatedAt > confirmed.updatedAt ? pending : confirmed;
  }

  private reindexRow(id: string): void {
    const row = this.selectNewerRow(id);
    if (row) this.visibleRows.setRows([row]);
    else this.visibleRows.deleteRow(id);
  }
}
