import { ApiError } from '@reading-habit/core/errors';
import type { ImportError, ImportProblem } from '@reading-habit/core/imports/contract';
import { MAX_IMPORT_READS, type DateOrder } from '@reading-habit/core/imports/rules';
import { forEachInTimeSlices } from '../forEachInTimeSlices';
import { messages } from '../messages';
import { MAX_CELL_LENGTH } from './cells';
import { detectDateOrder } from './dateOrder';
import { readRecord, type ImportRecord } from './record';
import { RowReader } from './RowReader';
import { readTable, type TableRow } from './table';
import { truncateText } from './text';

const MAX_PROBLEM_TITLE_LENGTH = 80;

interface ParsedFile {
  /** Rows of totals are not counted. */
  rowCount: number;
  /** One for each row, or none if there is an `error`. */
  records: ImportRecord[];
  problems: ImportProblem[];
  error: ImportError | null;
}

function createProblem({ rowNumber, cells }: TableRow, message: string): ImportProblem {
  const title = truncateText(cells.title, MAX_PROBLEM_TITLE_LENGTH);
  return { row: rowNumber, title: title === cells.title ? title : `${title}…`, message };
}

/** `statedOrder` applies only if the file's own dates do not settle the order. */
export async function parseFile(
  file: Uint8Array,
  now: number,
  statedOrder?: DateOrder,
): Promise<ParsedFile> {
  const tableRows = await readTable(file);
  const rows = tableRows.filter(({ isTotals }) => !isTotals);
  const { provenOrder, ambiguity } = await detectDateOrder(rows);
  const dateOrder = provenOrder ?? statedOrder ?? null;
  if (ambiguity && !dateOrder) {
    const message = messages.ambiguousDate(ambiguity.date.text);
    return {
      rowCount: rows.length,
      records: [],
      problems: [createProblem(ambiguity.row, message)],
      error: { code: 'ambiguous_dates', message, example: ambiguity.date },
    };
  }

  const records: ImportRecord[] = [];
  const problems = tableRows
    .filter(({ isTotals }) => isTotals)
    .map((row) => createProblem(row, messages.totalsRow));
  let readCount = 0;
  await forEachInTimeSlices(rows, (row) => {
    const reader = new RowReader(row.cells, dateOrder, now);
    if (row.hasExtraCells) reader.problems.add(messages.extraCells);
    if (row.hasUnclosedQuote) reader.problems.add(messages.unclosedQuote);
    if (row.hasTruncatedCell) reader.problems.add(messages.truncatedText(MAX_CELL_LENGTH));
    const record = readRecord(reader, row.rowNumber);
    records.push(record);
    for (const message of reader.problems) problems.push(createProblem(row, message));
    readCount += record.reads.length;
    if (readCount > MAX_IMPORT_READS) {
      throw new ApiError('payload_too_large', messages.tooManyReads);
    }
  });
  return { rowCount: rows.length, records, problems, error: null };
}
