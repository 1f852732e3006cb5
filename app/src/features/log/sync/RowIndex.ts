import { createAtom, type IAtom } from 'mobx';

/**
 * Rows by id and by parent. A change does not notify the observers of other parents. The maps are
 * plain, because building observable ones for a long log would delay start-up.
 */
export class RowIndex<Row extends { id: string }> {
  private readonly rowsById = new Map<string, Row>();
  private readonly rowsByParentId = new Map<string, Row[]>();
  private readonly allRowsAtom = createAtom('allRows');
  /** Holds only the parents that have been read. */
  private readonly atomsByParentId = new Map<string, IAtom>();

  constructor(private readonly options: { getParentId(row: Row): string }) {}

  /** Not observable. */
  peekRow(id: string): Row | undefined {
    return this.rowsById.get(id);
  }

  listAll(): Row[] {
    this.allRowsAtom.reportObserved();
    return [...this.rowsById.values()];
  }

  listByParent(parentId: string): Row[] {
    const atom = this.atomsByParentId.get(parentId) ?? createAtom(parentId);
    this.atomsByParentId.set(parentId, atom);
    atom.reportObserved();
    return [...(this.rowsByParentId.get(parentId) ?? [])];
  }

  setRows(rows: Row[]): void {
    for (const row of rows) {
      this.deleteRow(row.id);
      const parentId = this.options.getParentId(row);
      const siblings = this.rowsByParentId.get(parentId);
      if (siblings) siblings.push(row);
      else this.rowsByParentId.set(parentId, [row]);
      this.rowsById.set(row.id, row);
      this.atomsByParentId.get(parentId)?.reportChanged();
    }
    this.allRowsAtom.reportChanged();
  }

  deleteRow(id: string): void {
    const row = this.rowsById.get(id);
    if (!row) return;
    const parentId = this.options.getParentId(row);
    const siblings = this.rowsByParentId.get(parentId) ?? [];
    siblings.splice(siblings.indexOf(row), 1);
    this.rowsById.delete(id);
    this.atomsByParentId.get(parentId)?.reportChanged();
    this.allRowsAtom.reportChanged();
  }
}
