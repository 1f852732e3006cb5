import { ApiError } from '@reading-habit/core/errors';
import type { ImportError, ImportProblem } from '@reading-habit/core/imports/contract';
import { MAX_IMPORT_READS, type DateOrder } from '@reading-habit/core/imports/rules';
import { iterateInBatches } from '../../iterateInBatches';
import { messages } from '../messages';
import { detectDateOrder } from './dateOrder';
import { readRecord, type ImportRecord } from './record';
import { RowReader } from './RowReader';
import { readTable, type TableRow } from './table';
import { truncateText } from './text';

const MAX_PROBLEM_TITLE_LENGTH = 80;

interface ParsedFile {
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
  const rows = await readTable(file);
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
  const problems: ImportProblem[] = [];
  let readCount = 0;
  for await (const batch of iterateInBatches(rows)) {
    for (const row of batch) {
      const reader = new RowReader(row.cells, dateOrder, now);
      if (row.hasExtraCells) reader.problems.add(messages.extraCells);
      if (row.hasUnclosedQuote) reader.problems.add(messages.unclosedQuote);
      const record = readRecord(reader, row.rowNumber);
      records.push(record);
      problems.push(...[...reader.problems].map((message) => createProblem(row, message)));
      readCount += record.reads.length;
    }
    if (readCount > MAX_IMPORT_READS)
      throw new ApiError('payload_too_large', messages.tooManyReads);
  }
  return { rowCount: rows.length, records, problems, error: null };
}
