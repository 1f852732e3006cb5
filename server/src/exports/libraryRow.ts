import type { BookSummary } from '@reading-habit/core/books/contract';
import { toIsbn10 } from '@reading-habit/core/books/isbn';
import { MAX_TITLE_LENGTH } from '@reading-habit/core/books/rules';
import type { LocalDate } from '@reading-habit/core/dates';
import type { LogEntry, Note } from '@reading-habit/core/log/rows';
import { getPageCount, isOpenRead, sortReads } from '@reading-habit/core/log/rules';
import { isPrivateBookId } from '@reading-habit/core/privateBooks/rules';
import type { BookFormat } from '@reading-habit/core/records/fields';
import { splitSeriesSuffix } from '../imports/parsing/book';
import { SHELF_NAMES } from '../imports/parsing/shelves';
import { hasMarkup } from '../imports/parsing/text';
import type { BookLog } from '../log/bookLogs';

export const LIBRARY_COLUMNS = [
  'Book Id',
  'Title',
  'Author',
  'Author l-f',
  'Additional Authors',
  'ISBN',
  'ISBN13',
  'My Rating',
  'Average Rating',
  'Publisher',
  'Binding',
  'Number of Pages',
  'Year Published',
  'Original Publication Year',
  'Date Read',
  'Date Added',
  'Bookshelves',
  'Bookshelves with positions',
  'Exclusive Shelf',
  'My Review',
  'Spoiler',
  'Private Notes',
  'Read Count',
  'Owned Copies',
  // Goodreads has no columns for these two.
  'Date Started',
  'Other Reads',
] as const;

type LibraryRow = Partial<Record<(typeof LIBRARY_COLUMNS)[number], string | number | null>>;

const BINDING_NAMES: Record<BookFormat, string> = {
  paper: 'Paper',
  ebook: 'ebook',
  audiobook: 'Audiobook',
};

function formatDate(date: LocalDate | null): string {
  return date?.replaceAll('-', '/') ?? '';
}

function formatTitle({ title, series }: BookSummary): string {
  const fullTitle = `${title} (${series?.name}, #${series?.position})`;
  // A suffix that an import cannot take off again would become part of the title.
  const isReversible =
    fullTitle.length <= MAX_TITLE_LENGTH && splitSeriesSuffix(fullTitle).title === title;
  return isReversible ? fullTitle : title;
}

function formatRead({ status, startedAt, finishedAt }: LogEntry): string {
  const [shelf] = SHELF_NAMES[status];
  return startedAt || finishedAt
    ? `${shelf} ${formatDate(startedAt)}-${formatDate(finishedAt)}`
    : shelf;
}

/** These columns hold HTML, so text that would be taken for markup is escaped. */
function formatNotes(notes: Note[]): string {
  const text = notes.map((note) => note.text).join('\n\n');
  return hasMarkup(text) ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

/** Describes the book by its latest read. Returns null if all its entries are deleted. */
export function toLibraryRow(book: BookSummary, log: BookLog): LibraryRow | null {
  const reads = sortReads(log.entries);
  const [latest, ...otherReads] = reads;
  if (!latest) return null;

  const [author, ...otherAuthors] = book.authors;
  const notes = log.notes.filter(({ deleted }) => !deleted);
  return {
    'Book Id': isPrivateBookId(book.id) ? null : book.id,
    Title: formatTitle(book),
    Author: author,
    'Additional Authors': otherAuthors.join(', '),
    ISBN: book.isbn13 && toIsbn10(book.isbn13),
    ISBN13: book.isbn13,
    'My Rating': reads.find(({ rating }) => rating)?.rating ?? 0,
    Binding: latest.format && BINDING_NAMES[latest.format],
    'Number of Pages': getPageCount(latest, book),
    'Original Publication Year': book.publishedYear,
    'Date Read': isOpenRead(latest) ? null : formatDate(latest.finishedAt),
    Bookshelves: [...new Set(reads.flatMap(({ tags }) => tags))].join(', '),
    'Exclusive Shelf': SHELF_NAMES[latest.status][0],
    'My Review': formatNotes(notes.filter(({ type }) => type === 'review')),
    'Private Notes': formatNotes(notes.filter(({ type }) => type !== 'review')),
    'Read Count': reads.filter(({ status }) => status !== 'want').length,
    'Date Started': formatDate(latest.startedAt),
    'Other Reads': otherReads.map(formatRead).join('; '),
  };
}
