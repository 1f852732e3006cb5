import type { Book, BookSummary } from '@reading-habit/core/books/contract';
import { createNotFoundError } from '@reading-habit/core/errors';
import type { SelectQueryBuilder } from 'kysely';
import { COVER_URL_COLUMN, toCoverUrl } from '../covers/coverUrl';
import type { Db } from '../db/database';
import { isInList, prepareQuery } from '../db/preparedQuery';
import type { Schema } from '../db/schema';
import type { ViewerParams } from '../visibility/readers';
import type { BookRow } from './tables';

export const BOOK_SUMMARY_COLUMNS = [
  'books.id',
  'books.title',
  'books.authors',
  'books.publishedYear',
  'books.isbn13',
  'books.pageCount',
  COVER_URL_COLUMN,
  'books.subjects',
  'books.seriesName',
  'books.seriesPosition',
] as const;

type ColumnName<Reference> = Reference extends `books.${infer Name}` ? Name : never;

export type BookSummaryRow = Pick<
  BookRow,
  ColumnName<(typeof BOOK_SUMMARY_COLUMNS)[number]> | 'coverUrl'
>;

export function toBookSummary(row: BookSummaryRow): BookSummary {
  return {
    id: row.id,
    title: row.title,
    authors: JSON.parse(row.authors) as string[],
    publishedYear: row.publishedYear,
    isbn13: row.isbn13,
    pageCount: row.pageCount,
    coverUrl: toCoverUrl(row),
    subjects: JSON.parse(row.subjects) as string[],
    series: row.seriesName ? { name: row.seriesName, position: row.seriesPosition } : null,
  };
}

export function toBook(row: BookSummaryRow & Pick<BookRow, 'description'>): Book {
  return { ...toBookSummary(row), description: row.description };
}

/** The catalogue's books, and the private ones that the viewer owns. */
function selectVisibleBooks(
  db: Db,
  { viewerId }: ViewerParams,
): SelectQueryBuilder<Schema, 'books', BookSummaryRow> {
  return db
    .selectFrom('books')
    .select(BOOK_SUMMARY_COLUMNS)
    .where((eb) => eb('ownerId', 'is', null).or('ownerId', '=', viewerId));
}

const selectBooksById = prepareQuery((db, params: ViewerParams & { bookIds: string[] }) =>
  selectVisibleBooks(db, params).where(isInList(db, 'books.id', params.bookIds)),
);

// PostgreSQL plans a list of one id again on every run.
const selectBookById = prepareQuery((db, params: ViewerParams & { bookId: string }) =>
  selectVisibleBooks(db, params).where('books.id', '=', params.bookId),
);

/** Returns, by id, the catalogue books among `bookIds` and the private ones that `viewerId` owns. */
export async function findVisibleBooks(
  db: Db,
  bookIds: string[],
  viewerId: string | null,
): Promise<Map<string, BookSummary>> {
  if (bookIds.length === 0) return new Map();
  const rows = await selectBooksById(db, { bookIds, viewerId });
  return new Map(rows.map((row) => [row.id, toBookSummary(row)]));
}

export async function findVisibleBook(
  db: Db,
  bookId: string,
  viewerId: string | null,
): Promise<BookSummary | undefined> {
  const [row] = await selectBookById(db, { bookId, viewerId });
  return row && toBookSummary(row);
}

/** Throws `not_found` unless the book is in the catalogue or `viewerId` owns it. */
export async function getVisibleBook(
  db: Db,
  bookId: string,
  viewerId: string | null,
): Promise<BookSummary> {
  const book = await findVisibleBook(db, bookId, viewerId);
  if (!book) throw createNotFoundError('book', bookId);
  return book;
}
