import type { BookFields } from '@reading-habit/core/books/fields';
import * as limits from '@reading-habit/core/books/rules';
import { messages } from '../messages';
import { parseInteger, parseIsbnCell } from './numbers';
import type { RowReader } from './RowReader';
import { collapseWhitespace, splitList } from './text';

/** "Title (Series, #4)", where further series may follow a semicolon. "#1-3" does not match. */
const SERIES_SUFFIX_PATTERN = /^(.+) \(([^()#]{1,200}?),? #(\d{1,4}(?:\.\d+)?)(?:[;,] [^()]*)?\)$/;
const NAME_SEPARATOR_PATTERN = /[;|]|,(?! ?(?:jr|sr|ii|iii|ph\.?d|m\.?d)\b)/i;

export function splitSeriesSuffix(fullTitle: string): Pick<BookFields, 'title' | 'series'> {
  const [, title, name, position] = SERIES_SUFFIX_PATTERN.exec(fullTitle) ?? [];
  return title && name?.trim()
    ? { title, series: { name: name.trim(), position: Number(position) } }
    : { title: fullTitle, series: null };
}

/** Turns "King, Martin Luther, Jr." into "Martin Luther King Jr.". */
export function uninvertName(name: string): string {
  const [surname, givenNames, ...suffixes] = splitList(name, /,/);
  return [givenNames, surname, ...suffixes].filter(Boolean).join(' ');
}

function readAuthors(reader: RowReader): string[] {
  const { author, invertedAuthor, authorList } = reader.cells;
  const names = new Set([
    collapseWhitespace(author) || uninvertName(invertedAuthor),
    ...splitList(authorList, NAME_SEPARATOR_PATTERN),
  ]);
  return reader
    .limitList([...names].filter(Boolean), limits.MAX_AUTHORS, 'authors')
    .map((name) => reader.readText(name, limits.MAX_NAME_LENGTH));
}

function parseYear(text: string): number | null {
  return parseInteger(text, limits.MIN_PUBLISHED_YEAR, limits.MAX_PUBLISHED_YEAR);
}

function parsePageCount(text: string): number | null {
  return parseInteger(text, 0, limits.MAX_PAGE_COUNT);
}

/** The title is empty if the row has none. */
export function readBook(reader: RowReader): BookFields {
  const { cells } = reader;
  const isbnCells = [cells.isbn13, cells.isbn, ...splitList(cells.isbnList)].filter(Boolean);
  const fullTitle = reader.readText(collapseWhitespace(cells.title), limits.MAX_TITLE_LENGTH);
  const { title, series } = splitSeriesSuffix(fullTitle);
  return {
    title,
    series,
    authors: readAuthors(reader),
    isbn13: isbnCells.map(parseIsbnCell).find(Boolean) ?? null,
    publishedYear: parseYear(cells.originalYear) ?? parseYear(cells.editionYear),
    pageCount: reader.readValue(cells.pageCount, parsePageCount, messages.invalidPageCount) || null,
    subjects: [],
  };
}
