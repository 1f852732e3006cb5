import type { BookSummary } from '@reading-habit/core/books/contract';
import { toSeriesKey } from '@reading-habit/core/books/text';
import { sql, type RawBuilder } from 'kysely';
import { queryInChunks } from '../db/chunks';
import type { Db } from '../db/database';
import { toMatchKey } from './keys';
import { BOOK_SUMMARY_COLUMNS, toBookSummary, type BookSummaryRow } from './queries';

/** What another source knows about a book. */
export interface BookReference {
  title: string;
  authors: string[];
  series?: BookSummary['series'];
  /** ISBN-13s from `parseIsbn`, most reliable first. */
  isbns?: string[];
}

interface MatchOptions {
  /** Books last supplied by this source do not match. */
  excludedSourceKey?: string;
}

function isEligible({ excludedSourceKey }: MatchOptions = {}): RawBuilder<boolean> {
  return excludedSourceKey === undefined
    ? sql`true`
    : sql`"sourceKey" is distinct from ${excludedSourceKey}`;
}

/**
 * Returns, by ISBN-13, the catalogue book that each ISBN leads to. If several books list one,
 * that is the book whose own `isbn13` it is, and then the best known.
 */
export async function matchBooksByIsbn(
  db: Db,
  isbns: string[],
  options?: MatchOptions,
): Promise<Map<string, BookSummary>> {
  const rows = await queryInChunks(isbns, (chunk) =>
    db
      .selectFrom('bookIsbns')
      .innerJoin('books', 'books.id', 'bookIsbns.bookId')
      .select([...BOOK_SUMMARY_COLUMNS, 'bookIsbns.isbn13 as matchedIsbn'])
      .where('bookIsbns.isbn13', 'in', chunk)
      .where(isEligible(options))
      .orderBy(sql`case when books.isbn13 = "bookIsbns".isbn13 then 0 else 1 end`)
      .orderBy('searchRank')
      .execute(),
  );
  const books = new Map<string, BookSummary>();
  for (const row of rows) {
    if (!books.has(row.matchedIsbn)) books.set(row.matchedIsbn, toBookSummary(row));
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
export function getTitleSymbols(title: string): string {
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

function groupBooks<Row extends BookSummaryRow>(
  rows: Row[],
  getKey: (row: Row) => string,
): Map<string, BookSummary[]> {
  const booksByKey = new Map<string, BookSummary[]>();
  for (const row of rows) {
    const books = booksByKey.get(getKey(row)) ?? [];
    books.push(toBookSummary(row));
    booksByKey.set(getKey(row), books);
  }
  return booksByKey;
}

/** Returns the books of each match key, best known first. */
async function findBooksByTitle(
  db: Db,
  matchKeys: string[],
  options?: MatchOptions,
): Promise<Map<string, BookSummary[]>> {
  const keyRows = [...new Set(matchKeys)].map((key) => sql`(${sql.join(key.split(' '))})`);
  const rows = await queryInChunks(keyRows, (chunk) =>
    db
      .with(
        'keys(titleKey, firstAuthorKey)',
        () => sql<{ titleKey: string; firstAuthorKey: string }>`(values ${sql.join(chunk)})`,
      )
      .selectFrom('keys')
      // SQLite never reorders a cross join, so each key is looked up in the index.
      .crossJoin('books')
      .select([...BOOK_SUMMARY_COLUMNS, 'keys.titleKey', 'keys.firstAuthorKey'])
      .whereRef('books.titleKey', '=', 'keys.titleKey')
      .whereRef('books.firstAuthorKey', '=', 'keys.firstAuthorKey')
      .where(isEligible(options))
      .orderBy('searchRank')
      .execute(),
  );
  return groupBooks(rows, (row) => `${row.titleKey} ${row.firstAuthorKey}`);
}

/** Returns the books that have each match key among their `otherTitles`. */
async function findBooksByOtherTitle(
  db: Db,
  matchKeys: string[],
  options?: MatchOptions,
): Promise<Map<string, BookSummary[]>> {
  const rows = await queryInChunks([...new Set(matchKeys)], (chunk) =>
    db
      .selectFrom('bookOtherTitles')
      .innerJoin('books', 'books.id', 'bookOtherTitles.bookId')
      .select([...BOOK_SUMMARY_COLUMNS, 'matchKey'])
      .where('matchKey', 'in', chunk)
      .where(isEligible(options))
      .execute(),
  );
  return groupBooks(rows, (row) => row.matchKey);
}

/**
 * Returns, for each reference, the catalogue book with the same whole title and first author, or
 * null. A wrong match is worse than none, so a different series or position does not match, and
 * neither does a title that several volumes share. One of a book's `otherTitles` matches only if
 * no other book by that author has the title.
 */
export async function matchBooksByTitle(
  db: Db,
  references: BookReference[],
  options?: MatchOptions,
): Promise<(BookSummary | null)[]> {
  const matchKeys = references.map(({ title, authors }) => toMatchKey(title, authors));
  const booksByTitle = await findBooksByTitle(db, matchKeys, options);
  const booksByOtherTitle = await findBooksByOtherTitle(db, matchKeys, options);
  return references.map((reference, index) => {
    const matchKey = matchKeys[index] ?? '';
    const otherTitleBooks = booksByOtherTitle.get(matchKey);
    const fallbackBooks = otherTitleBooks?.length === 1 ? otherTitleBooks : [];
    return chooseCandidate(reference, booksByTitle.get(matchKey) ?? fallbackBooks);
  });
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
