import type { PrivateBook } from '@reading-habit/core/log/rows';
import type { Insertable } from 'kysely';
import { BOOK_SUMMARY_COLUMNS, toBookSummary, type BookSummaryRow } from '../books/queries';
import type { BookTables } from '../books/tables';
import { queryInChunks } from '../db/chunks';
import type { Db } from '../db/database';

/** For a join of `privateBooks` and `books`. */
export const PRIVATE_BOOK_COLUMNS = [
  ...BOOK_SUMMARY_COLUMNS,
  'privateBooks.updatedAt',
  'privateBooks.deleted',
] as const;

const EDITABLE_COLUMNS = [
  'title',
  'authors',
  'publishedYear',
  'pageCount',
  'isbn13',
  'subjects',
  'seriesName',
  'seriesPosition',
] as const;

export function toPrivateBook(
  row: BookSummaryRow & { updatedAt: number; deleted: number },
): PrivateBook {
  const { coverUrl, ...fields } = toBookSummary(row);
  return { ...fields, updatedAt: row.updatedAt, deleted: row.deleted === 1 };
}

function toBookRow(ownerId: string, book: PrivateBook): Insertable<BookTables['books']> {
  return {
    id: book.id,
    ownerId,
    title: book.title,
    authors: JSON.stringify(book.authors),
    publishedYear: book.publishedYear,
    pageCount: book.pageCount,
    isbn13: book.isbn13,
    subjects: JSON.stringify(book.subjects),
    seriesName: book.series?.name ?? null,
    seriesPosition: book.series?.position ?? null,
  };
}

/** Finds deleted books too. */
export async function findPrivateBooks(db: Db, bookIds: string[]): Promise<PrivateBook[]> {
  const rows = await queryInChunks(bookIds, (chunk) =>
    db
      .selectFrom('privateBooks')
      .innerJoin('books', 'books.id', 'privateBooks.bookId')
      .select(PRIVATE_BOOK_COLUMNS)
      .where('privateBooks.bookId', 'in', chunk)
      .execute(),
  );
  return rows.map(toPrivateBook);
}

/** Includes deleted books. */
export async function countPrivateBooks(db: Db, userId: string): Promise<number> {
  const { bookCount } = await db
    .selectFrom('privateBooks')
    .select((eb) => eb.fn.countAll<number>().as('bookCount'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return bookCount;
}

/** Only `LogWriter` calls this. Each book's id must name `userId` as its owner. */
export async function upsertPrivateBooks(
  db: Db,
  userId: string,
  books: (PrivateBook & { version: number })[],
): Promise<void> {
  await queryInChunks(books, (chunk) =>
    db
      .insertInto('books')
      .values(chunk.map((book) => toBookRow(userId, book)))
      .onConflict((conflict) =>
        conflict
          .column('id')
          .doUpdateSet((eb) =>
            Object.fromEntries(EDITABLE_COLUMNS.map((name) => [name, eb.ref(`excluded.${name}`)])),
          )
          .where('books.ownerId', '=', userId),
      )
      .execute(),
  );
  const syncRows = books.map(({ id, updatedAt, deleted, version }) => ({
    bookId: id,
    userId,
    updatedAt,
    deleted: Number(deleted),
    version,
  }));
  await queryInChunks(syncRows, (chunk) =>
    db
      .insertInto('privateBooks')
      .values(chunk)
      .onConflict((conflict) =>
        conflict.column('bookId').doUpdateSet((eb) => ({
          updatedAt: eb.ref('excluded.updatedAt'),
          deleted: eb.ref('excluded.deleted'),
          version: eb.ref('excluded.version'),
        })),
      )
      .execute(),
  );
}
