import { isDeepStrictEqual } from 'node:util';
import type { Book } from '@reading-habit/core/books/contract';
import { ApiError, createNotFoundError } from '@reading-habit/core/errors';
import { createId } from '../db/ids';
import type { Transaction } from '../transaction';
import { createBook, type CatalogueBook, type RecordField } from './mergeRules';
import { parseRecord, type CatalogueRecord } from './record';
import { findBookRows, lockCatalogue, toCatalogueBook, writeBooks } from './store';

/** An absent field is unchanged, and null clears it. */
export type BookCorrection = Partial<Omit<Book, 'id'> & Pick<CatalogueRecord, 'otherIsbns'>>;

function validateRecord(input: object): CatalogueRecord {
  const { record, problems } = parseRecord(input);
  if (!record || problems.length > 0) throw new ApiError('invalid_input', problems.join('; '));
  return record;
}

/** Adds an editor's book to the catalogue, and returns its id. Loading only fills its empty fields. */
export async function addCatalogueBook(
  tx: Transaction,
  fields: BookCorrection & Pick<Book, 'title' | 'authors'>,
): Promise<string> {
  const book = createBook(validateRecord({ ...fields, id: createId() }));
  await writeBooks(tx, [{ book }], null);
  return book.id;
}

/** Stores an editor's correction. No later load alters the fields whose values it changes. */
export async function correctCatalogueBook(
  tx: Transaction,
  bookId: string,
  correction: BookCorrection,
): Promise<void> {
  await lockCatalogue(tx);
  const row = (await findBookRows(tx.db, [bookId])).get(bookId);
  if (!row || row.ownerId !== null) throw createNotFoundError('book', bookId);

  const storedBook = toCatalogueBook(row);
  const givenEntries = Object.entries(correction).filter(([, value]) => value !== undefined);
  const record = validateRecord({ ...storedBook, ...Object.fromEntries(givenEntries) });
  const changedFields = givenEntries
    .map(([field]) => field as RecordField)
    .filter((field) => !isDeepStrictEqual(record[field], storedBook[field]));
  // Otherwise a merge would bring the replaced ISBN back as one of the others.
  if (changedFields.includes('isbn13') && storedBook.isbn13) changedFields.push('otherIsbns');
  const book: CatalogueBook = {
    ...storedBook,
    ...Object.fromEntries(changedFields.map((field) => [field, record[field]])),
    id: bookId,
    correctedFields: [...new Set([...storedBook.correctedFields, ...changedFields])],
  };
  await writeBooks(tx, [{ book, previousRow: row }], row.sourceKey);
}
