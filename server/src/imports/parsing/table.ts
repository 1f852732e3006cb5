import { pipeline } from 'node:stream/promises';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { ApiError } from '@reading-habit/core/errors';
import { MAX_IMPORT_ROWS } from '@reading-habit/core/imports/rules';
import { CsvError, parse, type Options } from 'csv-parse';
import { messages } from '../messages';
import { COLUMNS, findColumns, type Column } from './columns';
import { cleanCell } from './text';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 32 * 1024;
const HEADER_SEARCH_LINES = 30;
const CHUNK_BYTES = 32 * 1024;
const MAX_ROW_LENGTH = 1024 * 1024;
const MAX_COLUMN_COUNT = 1000;
const UNCLOSED_QUOTE_PATTERN = /^"[^"]*[\r\n]/;

export interface TableRow {
  /** 1 is the first row under the header. Blank rows are not counted. */
  rowNumber: number;
  /** Empty for a column that the file lacks. */
  cells: Record<Column, string>;
  hasExtraCells: boolean;
  /** A cell's opening quotation mark was never closed, so it may hold the rows that followed. */
  hasUnclosedQuote: boolean;
}

interface Header {
  offset: number;
  delimiter: string;
  knownColumnCount: number;
}

/** Returns the line and delimiter that name the most known columns, the title among them. */
function findHeader(text: string): Header {
  const lines = [...text.slice(0, HEADER_SEARCH_LENGTH).matchAll(/[^\r\n]+/g)];
  let header: Header | undefined;
  for (const line of lines.slice(0, HEADER_SEARCH_LINES)) {
    for (const delimiter of DELIMITERS) {
      const columns = findColumns(line[0].split(delimiter));
      if (columns.has('title') && columns.size > (header?.knownColumnCount ?? 0)) {
        header = { offset: line.index, delimiter, knownColumnCount: columns.size };
      }
    }
  }
  if (!header) throw new ApiError('invalid_input', messages.noHeader);
  return header;
}

async function* splitIntoChunks(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    yield bytes.subarray(start, start + CHUNK_BYTES);
    await yieldToEventLoop();
  }
}

function pickCells(record: string[], columns: Map<Column, number>): TableRow['cells'] {
  const cells = COLUMNS.map((column) => {
    const cell = record[columns.get(column) ?? record.length];
    return [column, cell ? cleanCell(cell) : ''];
  });
  return Object.fromEntries(cells) as TableRow['cells'];
}

async function collectRows(
  records: AsyncIterable<string[]>,
  dialect: Options,
): Promise<TableRow[]> {
  const rows: TableRow[] = [];
  let header: { columns: Map<Column, number>; cellCount: number } | undefined;
  for await (const record of records) {
    if (!header) {
      header = { columns: findColumns(record), cellCount: record.length };
      continue;
    }
    rows.push({
      rowNumber: rows.length + 1,
      cells: pickCells(record, header.columns),
      hasExtraCells: record.slice(header.cellCount).some((cell) => cell.trim()),
      hasUnclosedQuote:
        Boolean(dialect.relax_quotes) && record.some((cell) => UNCLOSED_QUOTE_PATTERN.test(cell)),
    });
  }
  return rows;
}

async function parseRows(bytes: Buffer, dialect: Options): Promise<TableRow[]> {
  const parser = parse({
    ...dialect,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    max_record_size: MAX_ROW_LENGTH,
    ignore_last_delimiters: MAX_COLUMN_COUNT,
    on_record(record, { records: recordCount }) {
      if (recordCount - 1 <= MAX_IMPORT_ROWS) return record;
      throw new ApiError('payload_too_large', messages.tooManyRows);
    },
  });
  return pipeline(splitIntoChunks(bytes), parser, (records) => collectRows(records, dialect));
}

/** Spreadsheets follow CSV's quoting rules. LibraryThing and hand-written files do not. */
async function parseRowsWithAnyQuoting(bytes: Buffer, delimiter: string): Promise<TableRow[]> {
  const isTabSeparated = delimiter === '\t';
  const dialect: Options = { delimiter, ltrim: !isTabSeparated };
  try {
    return await parseRows(bytes, dialect);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const quoting: Options = isTabSeparated ? { quote: false } : { relax_quotes: true };
    return parseRows(bytes, { ...dialect, ...quoting });
  }
}

/** Throws an `ApiError` that names the cause unless `file` is a table of books within the limits. */
export async function readTable(file: Uint8Array): Promise<TableRow[]> {
  const text = legacyHookDecode(file);
  const { offset, delimiter } = findHeader(text);
  const bytes = Buffer.from(text.slice(offset));
  try {
    const rows = await parseRowsWithAnyQuoting(bytes, delimiter);
    if (rows.length === 0) throw new ApiError('invalid_input', messages.noRows);
    return rows;
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new ApiError('invalid_input', messages.malformedRow(Number(error.records)));
  }
}
