import { hash } from 'node:crypto';
import type { BookFields } from '@reading-habit/core/books/fields';
import { foldLetters, toTextKey } from '@reading-habit/core/books/text';
import type { LogEntry, Note } from '@reading-habit/core/log/rows';
import { isOpenRead } from '@reading-habit/core/log/rules';
import {
  MAX_NOTE_LENGTH,
  MAX_TAG_LENGTH,
  MAX_TAGS,
  type BookFormat,
  type NoteType,
} from '@reading-habit/core/records/fields';
import { messages } from '../messages';
import { readBook } from './book';
import { parseRating } from './numbers';
import { readReads, type DatedRead } from './reads';
import type { RowReader } from './RowReader';
import { getShelfStatus } from './shelves';
import { splitList, toPlainText } from './text';

/** Markup counts towards this, so it is larger than the limit of the resulting text. */
const MAX_HTML_LENGTH = 4 * MAX_NOTE_LENGTH;

/** 96 bits in base64. */
const ROW_KEY_LENGTH = 16;

const FORMAT_PATTERNS: [BookFormat, RegExp][] = [
  ['audiobook', /^(digital )?(audi|mp3)/i],
  ['ebook', /\be-?book|kindle|nook|kobo|digital|epub|pdf/i],
  ['paper', /paper|hard|soft|print|physical|bound|board/i],
];

export type ImportedNote = Pick<Note, 'type' | 'text'>;

export interface ImportedRead
  extends DatedRead, Pick<LogEntry, 'rating' | 'tags' | 'format' | 'pageCount' | 'updatedAt'> {
  notes: ImportedNote[];
}

/** One row of a file. */
export interface ImportRecord {
  rowNumber: number;
  /** The book's id in the app that wrote the file. */
  sourceBookId: string;
  /** Equal for rows that describe their book alike, in this file or another. */
  rowKey: string;
  book: BookFields;
  reads: ImportedRead[];
}

function readTags(reader: RowReader): string[] {
  const { status, collections, tags } = reader.cells;
  const names = splitList([status, collections, tags].join())
    // LibraryThing puts every book in "Your library".
    .filter((name) => !getShelfStatus(name) && toTextKey(name) !== 'yourlibrary')
    .map((name) => reader.readText(name.toLowerCase(), MAX_TAG_LENGTH));
  return reader.limitList([...new Set(names)], MAX_TAGS, 'shelves and tags');
}

function readNotes(reader: RowReader): ImportedNote[] {
  const { review, note, comment } = reader.cells;
  const readNote = (type: NoteType, cell: string): ImportedNote => ({
    type,
    text: reader.readText(toPlainText(reader.readText(cell, MAX_HTML_LENGTH)), MAX_NOTE_LENGTH),
  });
  const notes = [readNote('review', review), readNote('note', note), readNote('note', comment)];
  return notes.filter(({ text }) => text);
}

/** Covers every field that decides which book a row matches. */
function computeRowKey(sourceBookId: string, book: BookFields): string {
  const { title, authors, series, isbn13, publishedYear } = book;
  const fields = [sourceBookId, title, authors[0], series, isbn13, publishedYear];
  return hash('sha256', JSON.stringify(fields), 'base64url').slice(0, ROW_KEY_LENGTH);
}

export function readRecord(reader: RowReader, rowNumber: number): ImportRecord {
  const { cells, now } = reader;
  const book = readBook(reader);
  const rating = reader.readValue(cells.rating, parseRating, messages.invalidRating) || null;
  const formatText = foldLetters(cells.format);
  const format = FORMAT_PATTERNS.find(([, pattern]) => pattern.test(formatText))?.[0] ?? null;
  // Goodreads gives an audiobook's hours or discs as its pages.
  const pageCount = format === 'audiobook' ? null : book.pageCount;
  // Stamped with the day it was shelved, a read keeps its order and loses to any edit made here.
  const addedAt = reader.resolveDate(cells.addedAt);
  const updatedAt = addedAt ? Math.min(Math.max(0, Date.parse(addedAt)), now) : now;

  const datedReads = readReads(reader);
  const ratedRead = datedReads.find((read) => !isOpenRead(read)) ?? datedReads[0];
  const reads = datedReads.map((read, index) => ({
    status: read.status,
    startedAt: read.startedAt,
    finishedAt: read.finishedAt,
    format,
    pageCount,
    updatedAt,
    rating: read === ratedRead ? rating : null,
    tags: index === 0 ? readTags(reader) : [],
    notes: index === 0 ? readNotes(reader) : [],
  }));
  return {
    rowNumber,
    sourceBookId: cells.bookId,
    rowKey: computeRowKey(cells.bookId, book),
    book: { ...book, pageCount },
    reads,
  };
}
