import type { BookSummary } from '@reading-habit/core/books/contract';
import { MAX_LISTED_BOOKS } from '@reading-habit/core/books/rules';
import { includesName } from '@reading-habit/core/books/text';
import type { Db } from '../db/database';
import { isInList, prepareQuery } from '../db/preparedQuery';
import { toAuthorFacet, toSubjectFacet } from '../search/documents';
import { getSearchIndex } from '../search/engines';
import { toSeriesIndexKey } from './keys';
import { BOOK_SUMMARY_COLUMNS, toBookSummary, type BookSummaryRow } from './queries';

export interface ListedBook extends BookSummary {
  popularity: number;
}

const LISTED_BOOK_COLUMNS = [...BOOK_SUMMARY_COLUMNS, 'books.popularity'] as const;

const selectBooksByRank = prepareQuery((db, params: { ranks: number[] }) =>
  db
    .selectFrom('books')
    .select(LISTED_BOOK_COLUMNS)
    .where(isInList(db, 'searchRank', params.ranks))
    .orderBy('searchRank'),
);

const selectSeriesBooks = prepareQuery((db, params: { seriesKey: string }) =>
  db
    .selectFrom('books')
    .select(LISTED_BOOK_COLUMNS)
    .where('seriesKey', '=', params.seriesKey)
    .orderBy('seriesPosition', (order) => order.asc().nullsLast())
    .orderBy('publishedYear', (order) => order.asc().nullsLast())
    .orderBy('searchRank')
    .limit(MAX_LISTED_BOOKS),
);

function toListedBook(row: BookSummaryRow & { popularity: number }): ListedBook {
  return { ...toBookSummary(row), popularity: row.popularity };
}

async function findBooksByFacets(db: Db, facets: string[], limit: number): Promise<ListedBook[]> {
  const query = facets.map((text) => [{ text, isPrefix: false }]);
  const ranks = await getSearchIndex(db).findRanks(db, query, limit);
  if (ranks.length === 0) return [];
  const rows = await selectBooksByRank(db, { ranks });
  return rows.map(toListedBook);
}

/** Returns the catalogue books that `author` wrote or co-wrote, best known first. */
export function findBooksByAuthor(db: Db, author: string, limit: number): Promise<ListedBook[]> {
  return findBooksByFacets(db, [toAuthorFacet(author)], limit);
}

/** Returns the catalogue books on `subject`, best known first. */
export function findBooksBySubject(db: Db, subject: string, limit: number): Promise<ListedBook[]> {
  return findBooksByFacets(db, [toSubjectFacet(subject)], limit);
}

/**
 * Returns a series by position, with unnumbered books last. Unrelated series can share a name,
 * so `author` keeps only the books that this author wrote or co-wrote.
 */
export async function findSeriesBooks(
  db: Db,
  seriesName: string,
  author?: string,
): Promise<ListedBook[]> {
  const rows = await selectSeriesBooks(db, { seriesKey: toSeriesIndexKey(seriesName) });
  const books = rows.map(toListedBook);
  if (author === undefined) return books;
  return books.filter((book) => includesName(book.authors, author));
}
