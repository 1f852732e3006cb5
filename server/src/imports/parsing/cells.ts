import { COLUMNS, type Column } from './columns';
import { cleanCell, truncateText } from './text';

/** Bounds the time that one row's lists of names, tags and dates take to parse. */
export const MAX_CELL_LENGTH = 5000;
/** These have a larger limit of their own. */
const NOTE_COLUMNS: Column[] = ['review', 'note', 'comment'];

export interface RowCells {
  /** Empty for a column that the file lacks. */
  cells: Record<Column, string>;
  hasTruncatedCell: boolean;
}

const EMPTY_CELLS = Object.fromEntries(COLUMNS.map((column) => [column, ''])) as RowCells['cells'];

export function pickCells(record: string[], columns: Map<Column, number>): RowCells {
  const cells = { ...EMPTY_CELLS };
  let hasTruncatedCell = false;
  for (const [column, index] of columns) {
    const cell = record[index];
    if (!cell) continue;
    const isTooLong = cell.length > MAX_CELL_LENGTH && !NOTE_COLUMNS.includes(column);
    cells[column] = cleanCell(isTooLong ? truncateText(cell, MAX_CELL_LENGTH) : cell);
    hasTruncatedCell ||= isTooLong;
  }
  return { cells, hasTruncatedCell };
}
