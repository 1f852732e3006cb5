import type { BookSummary } from '@reading-habit/core/books/contract';
import { toSeriesKey } from '@reading-habit/core/books/text';
import { sql } from 'kysely';
import { queryInChunks } from '../db/chunks';
import type { Db } from '../db/database';
import { toIndexKey } from './keys';
import { BOOK_SUMMARY_COLUMNS, toBookSummary } from './queries';

/** What another source knows about a book. */
export interface BookReference {
  title: string;
  authors: string[];
  series?: BookSummary['series'];
  /** ISBN-13s from `parseIsbn`, most reliable first. */
  isbns?: string[];
}

export interface MatchOptions {
  /** Books last supplied by this source do not match. */
  excludedSourceKey?: string;
}

/**
 * Returns, by ISBN-13, the catalogue book that each ISBN leads to. If several books list one,
 * that is the book whose own `isbn13` it is, and then the best known.
 */
export async function matchBooksByIsbn(
  db: Db,
  isbns: string[],
  { excludedSourceKey }: MatchOptions = {},
): Promise<Map<string, BookSummary>> {
  const rows = await queryInChunks(isbns, (chunk) =>
    db
      .selectFrom('bookIsbns')
      .innerJoin('books', 'books.id', 'bookIsbns.bookId')
      .select([...BOOK_SUMMARY_COLUMNS, 'sourceKey', 'bookIsbns.isbn13 as matchedIsbn'])
      .where('bookIsbns.isbn13', 'in', chunk)
      .orderBy(sql`case when books.isbn13 = "bookIsbns".isbn13 then 0 else 1 end`)
      .orderBy('searchRank')
      .execute(),
  );
  const books = new Map<string, BookSummary>();
  for (const row of rows) {
    if (row.sourceKey === excludedSourceKey || books.has(row.matchedIsbn)) continue;
    books.set(row.matchedIsbn, toBookSummary(row));
  }
  return books;
}

function hasSeriesConflict(
  { series: first }: BookReference,
  { series: second }: BookReference,
): boolean {
  if (!first || !second) return false;
  if (toSeriesKey(first.name) !== toSeriesKey(second.name)) return true;
  return first.position !== null && second.position !== null && first.position !== second.position;
}

/** Returns what a title key drops but identity depends on: "C++" is not "C#", nor "1-2" "12". */
function getTitleSymbols(title: string): string {
  return (title.match(/(?<=\p{L})[+#]+|(?<=\d)[^\p{L}\d,]+(?=\d)/gu) ?? [])
    .map((symbols) => (/^[+#]+$/.test(symbols) ? symbols : '-'))
    .join('');
}

function chooseCandidate(reference: BookReference, candidates: BookSummary[]): BookSummary | null {
  const [bestKnown, ...others] = candidates.filter(
    (book) =>
      !hasSeriesConflict(reference, book) &&
      getTitleSymbols(reference.title) === getTitleSymbols(book.title),
  );
  if (!bestKnown) return null;
  const firstVolume = [bestKnown, ...others].find((book) => book.series) ?? bestKnown;
  return others.some((book) => hasSeriesConflict(firstVolume, book)) ? null : bestKnown;
}

/**
 * Returns, for each reference, the catalogue book with the same whole title and first author, or
 * null. A wrong match is worse than none, so a different series or position does not match, and
 * neither does a title that several volumes share.
 */
export async function matchBooksByTitle(
  db: Db,
  references: BookReference[],
  { excludedSourceKey }: MatchOptions = {},
): Promise<(BookSummary | null)[]> {
  const keyRows = references.map(
    ({ title, authors: [firstAuthor = ''] }, index) =>
      sql`(${sql.lit(index)}, ${toIndexKey(title)}, ${toIndexKey(firstAuthor)})`,
  );
  const rows = await queryInChunks(keyRows, (chunk) =>
    db
      .with(
        'keys(referenceIndex, titleKey, firstAuthorKey)',
        () =>
          sql<{
            referenceIndex: number;
            titleKey: string;
            firstAuthorKey: string;
          }>`(values ${sql.join(chunk)})`,
      )
      .selectFrom('keys')
      .crossJoin('books')
      .select([...BOOK_SUMMARY_COLUMNS, 'sourceKey', 'referenceIndex'])
      .whereRef('books.titleKey', '=', 'keys.titleKey')
      .whereRef('books.firstAuthorKey', '=', 'keys.firstAuthorKey')
      .orderBy('referenceIndex')
      .orderBy('searchRank')
      .execute(),
  );
  const candidates = references.map((): BookSummary[] => []);
  for (const row of rows) {
    if (row.sourceKey !== excludedSourceKey)
      candidates[row.referenceIndex]?.push(toBookSummary(row));
  }
  return references.map((reference, index) => chooseCandidate(reference, candidates[index] ?? []));
}

/** Returns, for each reference, its catalogue book by ISBN or else by title, or null. */
export async function matchBooks(
  db: Db,
  references: BookReference[],
  options?: MatchOptions,
): Promise<(BookSummary | null)[]> {
  const allIsbns = references.flatMap((reference) => reference.isbns ?? []);
  const booksByIsbn = await matchBooksByIsbn(db, allIsbns, options);
  const titleMatches = await matchBooksByTitle(db, references, options);
  return references.map(
    ({ isbns = [] }, index) =>
      isbns.map((isbn) => booksByIsbn.get(isbn)).find(Boolean) ?? titleMatches[index] ?? null,
  );
}
