import type { AmbiguousDate } from '@reading-habit/core/imports/contract';
import type { DateOrder } from '@reading-habit/core/imports/rules';
import { forEachInTimeSlices } from '../forEachInTimeSlices';
import { parseDate, splitDateRanges } from './dates';
import type { TableRow } from './table';

interface DateOrderEvidence {
  /** Null unless some date is valid in only this order, and none in only the other. */
  provenOrder: DateOrder | null;
  /** The first start or finish date whose meaning depends on the order. */
  ambiguity: { row: TableRow; date: AmbiguousDate } | null;
}

function listReadDates({ cells }: TableRow): string[] {
  const rangeEnds = splitDateRanges(cells.dateRanges).flatMap(({ start, end }) => [start, end]);
  return [cells.finishedAt, cells.startedAt, ...rangeEnds];
}

/** The order of day and month belongs to the file, so one 30/01/2020 settles every row. */
export async function detectDateOrder(rows: TableRow[]): Promise<DateOrderEvidence> {
  const provenOrders = new Set<DateOrder>();
  let ambiguity: DateOrderEvidence['ambiguity'] = null;
  await forEachInTimeSlices(rows, (row) => {
    const readDates = listReadDates(row);
    for (const text of [...readDates, row.cells.addedAt]) {
      const { dmy, mdy } = parseDate(text);
      if (dmy === mdy) continue;
      if (!dmy || !mdy) provenOrders.add(dmy ? 'dmy' : 'mdy');
      else if (!ambiguity && readDates.includes(text))
        ambiguity = { row, date: { text, dmy, mdy } };
    }
  });
  const [provenOrder = null, conflictingOrder] = provenOrders;
  return { provenOrder: conflictingOrder ? null : provenOrder, ambiguity };
}
