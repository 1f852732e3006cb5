import type { BookSummary } from '@reading-habit/core/books/contract';
import type { BookFields } from '@reading-habit/core/books/fields';
import { toSeriesKey, toTextKey } from '@reading-habit/core/books/text';
import { matchBooks, type BookReference } from '../books/matching';
import { findVisibleBooks } from '../books/queries';
import type { Db } from '../db/database';
import { uninvertName } from './parsing/book';
import type { ImportRecord } from './parsing/record';

// Only what cannot name another work is dropped. Any other subtitle can: "Mistborn: Secret History".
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

/** Returns each record's catalogue book, or null: by this app's own id, by ISBN, or by title. */
export async function matchCatalogue(
  db: Db,
  records: ImportRecord[],
): Promise<(BookSummary | null)[]> {
  const books = records.map(({ book }) => book);
  const sourceBookIds = records.map(({ sourceBookId }) => sourceBookId).filter(Boolean);
  const booksById = await findVisibleBooks(db, sourceBookIds, null);
  const matches = await matchReferences(db, books);

  const unmatchedVolumes = books.filter((book, index) => book.series && !matches[index]);
  const titleMatches = await matchReferences(
    db,
    unmatchedVolumes.map((book) => ({ ...book, series: null, isbn13: null })),
  );

  return records.map(({ sourceBookId, book }, index) => {
    // Another app's id can equal a catalogue id by chance, so the title must agree.
    const sameId = booksById.get(sourceBookId);
    if (sameId && toTextKey(sameId.title) === toTextKey(book.title)) return sameId;
    const sameTitle = titleMatches[unmatchedVolumes.indexOf(book)];
    return matches[index] ?? (sameTitle && isSeriesRenamed(book, sameTitle) ? sameTitle : null);
  });
}
