import type { RowKind, SyncedRow } from '@reading-habit/core/log/rows';
import { createAtom, observable } from 'mobx';
import type { RecordStorage } from '../../../services/device';
import { RevisionedRecords, type Mutation } from './RevisionedRecords';

/** A row that the server rejected, kept for the reader to correct or discard. */
export interface RejectedRow<Row> {
  row: Row;
  code: string;
}

export function createShallowMap<Value>(): Map<string, Value> {
  return observable.map<string, Value>(undefined, { deep: false });
}

/**
 * One kind of synced row on the device. Of a pending and a confirmed row, the newer is visible.
 * Visible rows are indexed by parent, so an edit does not notify the observers of other parents.
 */
export class SyncedTable<Row extends SyncedRow> {
  readonly pending: RevisionedRecords<Row>;
  readonly rejected: RevisionedRecords<RejectedRow<Row>>;
  private readonly confirmed: RevisionedRecords<Row>;
  private readonly visibleRows = new Map<string, Row>();
  /** Iterating an observable map would make `listAll` subscribe to each of its values. */
  private readonly visibleRowsAtom = createAtom('visibleRows');
  private readonly rowsByParentId = createShallowMap<readonly Row[]>();

  constructor(kind: RowKind, getParentId: (row: Row) => string) {
    const onChange = (id: string): void => this.reindexRow(id, getParentId);
    this.confirmed = new RevisionedRecords<Row>(`log.${kind}.confirmed`, new Map(), onChange);
    this.pending = new RevisionedRecords<Row>(`log.${kind}.pending`, createShallowMap(), onChange);
    this.rejected = new RevisionedRecords(`log.${kind}.rejected`, createShallowMap());
  }

  /** Not observable. Like the lists below, it includes deleted rows. */
  peekRow(id: string): Row | undefined {
    return this.visibleRows.get(id);
  }

  listByParent(parentId: string): readonly Row[] {
    return this.rowsByParentId.get(parentId) ?? [];
  }

  listAll(): Row[] {
    this.visibleRowsAtom.reportObserved();
    return [...this.visibleRows.values()];
  }

  prepareLoad(storage: RecordStorage): Promise<Mutation[]> {
    return Promise.all([
      this.confirmed.prepareLoad(storage),
      this.preparePendingLoad(storage),
      this.rejected.prepareLoad(storage),
    ]);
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

  prepareConfirm(row: Row, cursor: number): Mutation {
    return this.confirmed.preparePut(row.id, cursor, row);
  }

  /** Dequeues `sentRow`, unless it was edited again while the request was in flight. */
  prepareAcknowledge(sentRow: Row, rejectionCode: string | undefined): Mutation[] {
    const { id, updatedAt } = sentRow;
    if (this.pending.getValue(id)?.updatedAt !== updatedAt) return [];
    const dequeue = this.pending.prepareDelete(id);
    // Deleting a row that the server never stored leaves nothing to correct.
    const isDiscarded = sentRow.deleted && !this.confirmed.getValue(id);
    if (!rejectionCode || isDiscarded) return [dequeue];
    return [
      dequeue,
      this.rejected.preparePut(id, updatedAt, { row: sentRow, code: rejectionCode }),
    ];
  }

  private selectNewerRow(id: string): Row | undefined {
    const pending = this.pending.getValue(id);
    const confirmed = this.confirmed.getValue(id);
    if (!pending || !confirmed) return pending ?? confirmed;
    return pending.updatedAt > confirmed.updatedAt ? pending : confirmed;
  }

  private reindexRow(id: string, getParentId: (row: Row) => string): void {
    const previous = this.visibleRows.get(id);
    if (previous) {
      const siblings = this.listByParent(getParentId(previous)).filter((row) => row.id !== id);
      this.rowsByParentId.set(getParentId(previous), siblings);
    }
    const current = this.selectNewerRow(id);
    if (current) {
      const siblings = this.listByParent(getParentId(current));
      this.rowsByParentId.set(getParentId(current), [...siblings, current]);
      this.visibleRows.set(id, current);
    } else {
      this.visibleRows.delete(id);
    }
    this.visibleRowsAtom.reportChanged();
  }
}
