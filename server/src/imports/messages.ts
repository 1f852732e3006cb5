import {
  MAX_IMPORT_READS,
  MAX_IMPORT_ROWS,
  MAX_READS_PER_BOOK,
} from '@reading-habit/core/imports/rules';
import { truncateText } from './parsing/text';

const MAX_QUOTED_LENGTH = 40;

const quoteCell = (text: string): string => `"${truncateText(text, MAX_QUOTED_LENGTH)}"`;
const formatNumber = (value: number): string => value.toLocaleString('en');

/** The app shows these to the reader unchanged. */
export const messages = {
  noHeader:
    'No "Title" column was found. Use a Goodreads, StoryGraph or LibraryThing export, or save your sheet as CSV UTF-8 with Title and Author columns.',
  noRows: 'The file has column names but no books under them.',
  tooManyRows: `The file has more than ${formatNumber(MAX_IMPORT_ROWS)} rows. Split it and import each part.`,
  tooManyReads: `The file has more than ${formatNumber(MAX_IMPORT_READS)} reads. Split it and import each part.`,
  malformedRow: (row: number) =>
    `Row ${row} is too long or has a quotation mark that is never closed. The file may be cut short.`,
  importActive: 'Another import is still in progress. Try again when it has finished.',
  ambiguousDate: (text: string) => `The date ${quoteCell(text)} could be day first or month first.`,
  internalError: 'Something went wrong on our side, so nothing was imported. Try again.',

  noTitle: 'This row has no title, so it was left out.',
  totalsRow:
    'This row looks like a total, so it was left out. If it is a book, add its author and import the file again.',
  tooManyRowsForBook: `This book already has ${MAX_READS_PER_BOOK} reads and notes in the file, so this row added none.`,
  extraCells: 'This row has more cells than there are columns, so some may be misplaced.',
  unclosedQuote:
    'A quotation mark in this row is never closed, so the rows after it may have become part of it.',
  invalidEncoding:
    'Some characters are not valid UTF-8 and show as \uFFFD. To fix them, undo this import, save the file with the encoding CSV UTF-8 and import it again.',
  invalidDate: (text: string) => `${quoteCell(text)} is not a full date, so it was left blank.`,
  futureDate: (text: string) =>
    `The date ${quoteCell(text)} is in the future, so it was left blank.`,
  startAfterFinish: 'The start date is after the finish date, so it was left blank.',
  invalidRating: (text: string) =>
    `${quoteCell(text)} is not a rating from 0 to 5, so it was left blank.`,
  invalidPageCount: (text: string) =>
    `${quoteCell(text)} is not a page count, so it was left blank.`,
  invalidReadCount: (text: string) =>
    `${quoteCell(text)} is not a read count from 0 to ${MAX_READS_PER_BOOK}, so it was ignored.`,
  unknownShelf: (text: string) =>
    `The shelf ${quoteCell(text)} is not a reading status, so it became a tag.`,
  truncatedText: (maxLength: number) =>
    `A text was shortened to ${formatNumber(maxLength)} characters.`,
  truncatedList: (maxCount: number, itemName: string) =>
    `Only the first ${maxCount} ${itemName} were kept.`,
};
