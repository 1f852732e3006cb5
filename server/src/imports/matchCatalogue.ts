import type { BookSummary } from '@reading-habit/core/books/contract';
import type { BookFields } from '@reading-habit/core/books/fields';
import { toSeriesKey, toTextKey } from '@reading-habit/core/books/text';
import { matchBooks, type BookReference } from '../books/matching';
import { findVisibleBooks } from '../books/queries';
import type { Db } from '../db/database';
import { uninvertName } from './parsing/book';
import type { ImportRecord } from './parsing/record';
import { isSubtitledEdition, removeDescriptiveSubtitle } from './subtitles';

// These two suffixes cannot name another work, so a match needs no further evidence.
const IMPRINT_SUFFIX_PATTERN = / \([^()]*\b(classics?|library|paperbook|kindle edition)\)$/i;
const GENRE_SUBTITLE_PATTERN = /: a (novel|memoir|thriller)$/i;
const COAUTHOR_PATTERN = /(,|;| &| and) .*$/i;

/** Returns the spellings under which the catalogue may know `book`, most literal first. */
function listReferences({ title, authors, series, isbn13 }: BookFields): BookReference[] {
  const [author = ''] = authors;
  const plainTitle = title.replace(IMPRINT_SUFFIX_PATTERN, '').replace(GENRE_SUBTITLE_PATTERN, '');
  const names = new Set([author, uninvertName(author), author.replace(COAUTHOR_PATTERN, '')]);
  const isbns = isbn13 ? [isbn13] : [];
  return [...new Set([title, plainTitle])].flatMap((titleVariant) =>
    [...names].map((name) => ({ title: titleVariant, authors: [name], series, isbns })),
  );
}

async function matchReferences(db: Db, books: BookFields[]): Promise<(BookSummary | null)[]> {
  const referenceLists = books.map(listReferences);
  const matches = await matchBooks(db, referenceLists.flat());
  return referenceLists.map(({ length }) => matches.splice(0, length).find(Boolean) ?? null);
}

/** Sources rename series. That is no conflict, unless the series' name is all the title says. */
function isSeriesRenamed({ title, series }: BookFields, match: BookSummary): boolean {
  if (!series || !match.series) return false;
  const seriesKey = toSeriesKey(series.name);
  return seriesKey !== toSeriesKey(match.series.name) && !seriesKey.includes(toSeriesKey(title));
}

function omitSeries(book: BookFields): BookFields | null {
  return book.series && { ...book, series: null };
}

function omitSubtitle(book: BookFields): BookFields | null {
  const title = removeDescriptiveSubtitle(book.title.replace(IMPRINT_SUFFIX_PATTERN, ''));
  return title ? { ...book, title } : null;
}

/** A second lookup for an unmatched book, with less of it, and the check that its result must pass. */
interface Fallback {
  simplifyBook(book: BookFields): BookFields | null;
  isSameWork(book: BookFields, match: BookSummary): boolean;
}

const FALLBACKS: Fallback[] = [
  { simplifyBook: omitSeries, isSameWork: isSeriesRenamed },
  { simplifyBook: omitSubtitle, isSameWork: isSubtitledEdition },
];

/** Returns each record's catalogue book, or null: by this app's own id, by ISBN, or by title. */
export async function matchCatalogue(
  db: Db,
  records: ImportRecord[],
): Promise<(BookSummary | null)[]> {
  const books = records.map(({ book }) => book);
  const matches = await matchReferences(db, books);

  for (const { simplifyBook, isSameWork } of FALLBACKS) {
    const retries = books.flatMap((book, index) => {
      const simplifiedBook = matches[index] ? null : simplifyBook(book);
      return simplifiedBook ? { book, index, simplifiedBook } : [];
    });
    const candidates = await matchReferences(
      db,
      retries.map((retry) => retry.simplifiedBook),
    );
    for (const [retryIndex, { book, index }] of retries.entries()) {
      const candidate = candidates[retryIndex];
      if (candidate && isSameWork(book, candidate)) matches[index] = candidate;
    }
  }

  const sourceBookIds = records.map(({ sourceBookId }) => sourceBookId).filter(Boolean);
  const booksById = await findVisibleBooks(db, sourceBookIds, null);
  return records.map(({ sourceBookId, book }, index) => {
    // Another app's id can equal a catalogue id by chance, so the title must agree.
    const sameId = booksById.get(sourceBookId);
    if (sameId && toTextKey(sameId.title) === toTextKey(book.title)) return sameId;
    return matches[index] ?? null;
  });
}
