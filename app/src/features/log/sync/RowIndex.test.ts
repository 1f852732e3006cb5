import { autorun, runInAction } from 'mobx';
import { RowIndex } from './RowIndex';

test('moving a row notifies the observers of its old and new parents, and no others', () => {
  const index = new RowIndex<{ id: string; parentId: string }>({
    getParentId: (row) => row.parentId,
  });
  index.setRows([{ id: 'row', parentId: 'old' }]);
  const rowCounts: Record<string, number[]> = { old: [], new: [], other: [] };
  for (const [parentId, counts] of Object.entries(rowCounts)) {
    autorun(() => counts.push(index.listByParent(parentId).length));
  }

  runInAction(() => index.setRows([{ id: 'row', parentId: 'new' }]));

  expect(rowCounts).toEqual({ old: [1, 0], new: [0, 1], other: [0] });
});
