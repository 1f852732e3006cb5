import { sql, type Insertable } from 'kysely';
import { toIndexKey, toMatchKey, toSeriesIndexKey } from '../books/keys';
import { toBook } from '../books/queries';
import type { BookRow, BookTables } from '../books/tables';
import { queryInChunks } from '../db/chunks';
import type { Db } from '../db/database';
import { computeSearchRank, toSearchDocument } from '../search/documents';
import { getSearchIndex } from '../search/engines';
import type { Transaction } from '../transaction';
import type { CatalogueBook, RecordField } from './mergeRules';
import { listIsbns } from './record';

type NewBookRow = Insertable<BookTables['books']>;

export interface BookWrite {
  book: CatalogueBook;
  /** Absent for a new book. */
  previousRow?: BookRow;
}

/** Returns a number that changes whenever a catalogue book is added or changed. */
export async function getCatalogueRevision(db: Db): Promise<number> {
  const state = await db.selectFrom('catalogueState').select('revision').executeTakeFirstOrThrow();
  return state.revision;
}

async function advanceRevision(tx: Transaction, count: number): Promise<number> {
  const state = await tx.db
    .updateTable('catalogueState')
    .set((eb) => ({ revision: eb('revision', '+', count) }))
    .returning('revision')
    .executeTakeFirstOrThrow();
  return state.revision;
}

/** Call before reading the books that a transaction goes on to write. */
export async function lockCatalogue(tx: Transaction): Promise<void> {
  await advanceRevision(tx, 0);
}

export async function findBookRows(db: Db, bookIds: string[]): Promise<Map<string, BookRow>> {
  const rows = await queryInChunks(bookIds, (chunk) =>
    db.selectFrom('books').selectAll().where('id', 'in', chunk).execute(),
  );
  return new Map(rows.map((row) => [row.id, row]));
}

export function toCatalogueBook(row: BookRow): CatalogueBook {
  return {
    ...toBook(row),
    coverUrl: row.coverUrl,
    remoteCoverUrl: row.remoteCoverUrl,
    otherTitles: JSON.parse(row.otherTitles) as string[],
    otherIsbns: JSON.parse(row.otherIsbns) as string[],
    popularity: row.popularity,
    isMerged: row.isMerged === 1,
    correctedFields: JSON.parse(row.correctedFields) as RecordField[],
  };
}

function toBookRow(book: CatalogueBook, searchRank: number, sourceKey: string | null): NewBookRow {
  return {
    id: book.id,
    title: book.title,
    authors: JSON.stringify(book.authors),
    publishedYear: book.publishedYear,
    isbn13: book.isbn13,
    pageCount: book.pageCount,
    coverUrl: book.coverUrl,
    subjects: JSON.stringify(book.subjects),
    seriesName: book.series?.name ?? null,
    seriesPosition: book.series?.position ?? null,
    popularity: book.popularity,
    description: book.description,
    titleKey: toIndexKey(book.title),
    firstAuthorKey: toIndexKey(book.authors[0] ?? ''),
    seriesKey: book.series && toSeriesIndexKey(book.series.name),
    searchRank,
    sourceKey,
    isMerged: Number(book.isMerged),
    correctedFields: JSON.stringify(book.correctedFields),
    remoteCoverUrl: book.remoteCoverUrl,
    otherTitles: JSON.stringify(book.otherTitles),
    otherIsbns: JSON.stringify(book.otherIsbns),
  };
}

async function upsertBookRows(db: Db, rows: NewBookRow[]): Promise<void> {
  // Assigning the id would take a lock that blocks foreign key checks on PostgreSQL.
  const columns = Object.keys(rows[0] ?? {}).filter((name) => name !== 'id') as (keyof BookRow)[];
  await queryInChunks(rows, (chunk) =>
    db
      .insertInto('books')
      .values(chunk)
      .onConflict((conflict) =>
        conflict
          .column('id')
          .doUpdateSet((eb) =>
            Object.fromEntries(columns.map((name) => [name, eb.ref(`excluded.${name}`)])),
          )
          .where('books.ownerId', 'is', null),
      )
      .execute(),
  );
}

function listOtherTitleKeys({ otherTitles, authors }: CatalogueBook): string[] {
  return [...new Set(otherTitles.map((title) => toMatchKey(title, authors)))];
}

async function removeFromIndexes(db: Db, rows: BookRow[]): Promise<void> {
  if (rows.length === 0) return;
  const books = rows.map(toCatalogueBook);
  // As a bare column it would join the index search, which then probes every pair of the lists.
  const isRemovedBook = sql<boolean>`"bookId" || '' in (${sql.join(books.map(({ id }) => id))})`;
  await queryInChunks(books.flatMap(listIsbns), (isbns) =>
    db.deleteFrom('bookIsbns').where('isbn13', 'in', isbns).where(isRemovedBook).execute(),
  );
  await queryInChunks(books.flatMap(listOtherTitleKeys), (keys) =>
    db.deleteFrom('bookOtherTitles').where('matchKey', 'in', keys).where(isRemovedBook).execute(),
  );
  await getSearchIndex(db).removeDocuments(
    db,
    rows.flatMap((row) => row.searchRank ?? []),
  );
}

/** Stores catalogue books, and keeps the ISBN and search indexes in step with them. */
export async function writeBooks(
  tx: Transaction,
  writes: BookWrite[],
  sourceKey: string | null,
): Promise<void> {
  if (writes.length === 0) return;
  const { db } = tx;
  const firstRevision = (await advanceRevision(tx, writes.length)) - writes.length;
  const rankedBooks = writes.map(({ book }, index) => ({
    book,
    rank: computeSearchRank(book.popularity, firstRevision + index),
  }));
  const bookRows = rankedBooks.map(({ book, rank }) => toBookRow(book, rank, sourceKey));
  const documents = rankedBooks.map(({ book, rank }) => toSearchDocument(book, rank));
  const isbnRows = writes.flatMap(({ book }) =>
    listIsbns(book).map((isbn13) => ({ isbn13, bookId: book.id })),
  );
  const titleRows = writes.flatMap(({ book }) =>
    listOtherTitleKeys(book).map((matchKey) => ({ matchKey, bookId: book.id })),
  );

  await removeFromIndexes(
    db,
    writes.flatMap((write) => write.previousRow ?? []),
  );
  await upsertBookRows(db, bookRows);
  await queryInChunks(isbnRows, (chunk) => db.insertInto('bookIsbns').values(chunk).execute());
  await queryInChunks(titleRows, (chunk) =>
    db.insertInto('bookOtherTitles').values(chunk).execute(),
  );
  await getSearchIndex(db).addDocuments(db, documents);
}
