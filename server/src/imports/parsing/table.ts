import { pipeline } from 'node:stream/promises';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { getBOMEncoding, legacyHookDecode, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { ApiError } from '@reading-habit/core/errors';
import { MAX_IMPORT_ROWS } from '@reading-habit/core/imports/rules';
import { CsvError, parse, type Options } from 'csv-parse';
import { messages } from '../messages';
import { pickCells, type RowCells } from './cells';
import { findColumns, type Column } from './columns';
import { isTotalsRow } from './totals';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LINES = 30;
const CHUNK_BYTES = 32 * 1024;
const MAX_ROW_LENGTH = 1024 * 1024;
const MAX_COLUMN_COUNT = 1000;
const RULE_PATTERN = /^[\s\-=_*~`]*$/;
const UNCLOSED_QUOTE_PATTERN = /^"[^"]*[\r\n]/;

export interface TableRow extends RowCells {
  /** 1 is the first row under the header. Blank and separator rows are not counted. */
  rowNumber: number;
  isTotals: boolean;
  hasExtraCells: boolean;
  /** A cell's opening quotation mark was never closed, so it may hold the rows that followed. */
  hasUnclosedQuote: boolean;
}

interface Header {
  /** In UTF-16 code units of the decoded file, within its first chunk. */
  offset: number;
  delimiter: string;
  knownColumnCount: number;
}

/** Returns the line and delimiter that name the most known columns, the title among them. */
function findHeader(file: Uint8Array): Header {
  const lines = [...legacyHookDecode(file.subarray(0, CHUNK_BYTES)).matchAll(/[^\r\n]+/g)];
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

async function* decodeInChunks(file: Uint8Array, headerOffset: number): AsyncGenerator<string> {
  const decoder = new TextDecoder(getBOMEncoding(file) ?? 'utf-8');
  for (let start = 0; start < file.length; start += CHUNK_BYTES) {
    const end = start + CHUNK_BYTES;
    const text = decoder.decode(file.subarray(start, end), { stream: end < file.length });
    yield start === 0 ? text.slice(headerOffset) : text;
    await yieldToEventLoop();
  }
}

/** Recognizes a line such as "-----", and the second header of two files that were joined. */
function isSeparatorRow(record: string[], headerRecord: string[]): boolean {
  const isHeaderCopy = headerRecord.every((name, index) => name.trim() === record[index]?.trim());
  // In a file of one column, a book's title can equal the header.
  return (isHeaderCopy && record.length > 1) || record.every((cell) => RULE_PATTERN.test(cell));
}

async function collectRows(
  records: AsyncIterable<string[]>,
  dialect: Options,
): Promise<TableRow[]> {
  const rows: TableRow[] = [];
  let header: { columns: Map<Column, number>; record: string[] } | undefined;
  for await (const record of records) {
    if (!header) {
      header = { columns: findColumns(record), record };
      continue;
    }
    if (isSeparatorRow(record, header.record)) continue;
    rows.push({
      rowNumber: rows.length + 1,
      ...pickCells(record, header.columns),
      isTotals: isTotalsRow(record),
      hasExtraCells: record.slice(header.record.length).some((cell) => cell.trim()),
      hasUnclosedQuote:
        Boolean(dialect.relax_quotes) && record.some((cell) => UNCLOSED_QUOTE_PATTERN.test(cell)),
    });
  }
  return rows;
}

async function parseRows(chunks: AsyncIterable<string>, dialect: Options): Promise<TableRow[]> {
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
  return pipeline(chunks, parser, (records) => collectRows(records, dialect));
}

/** Spreadsheets follow CSV's quoting rules. LibraryThing and hand-written files do not. */
async function parseRowsWithAnyQuoting(file: Uint8Array): Promise<TableRow[]> {
  const { offset, delimiter } = findHeader(file);
  const isTabSeparated = delimiter === '\t';
  const dialect: Options = { delimiter, ltrim: !isTabSeparated };
  try {
    return await parseRows(decodeInChunks(file, offset), dialect);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const quoting: Options = isTabSeparated ? { quote: false } : { relax_quotes: true };
    return parseRows(decodeInChunks(file, offset), { ...dialect, ...quoting });
  }
}

/** Throws an `ApiError` that names the cause unless `file` is a table of books within the limits. */
export async function readTable(file: Uint8Array): Promise<TableRow[]> {
  try {
    const rows = await parseRowsWithAnyQuoting(file);
    if (rows.length === 0) throw new ApiError('invalid_input', messages.noRows);
    return rows;
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new ApiError('invalid_input', messages.malformedRow(Number(error.records)));
  }
}
