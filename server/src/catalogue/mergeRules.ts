import { listIsbns, type CatalogueRecord } from './record';

export type RecordField = Exclude<keyof CatalogueRecord, 'id'>;

/** A stored book: the result of its records and of editors' corrections. */
export interface CatalogueBook extends CatalogueRecord {
  isMerged: boolean;
  correctedFields: RecordField[];
}

function isEmpty(value: unknown): boolean {
  return value === null || (Array.isArray(value) && value.length === 0);
}

function fillEmptyFields(primary: CatalogueRecord, secondary: CatalogueRecord): CatalogueRecord {
  const primaryEntries = Object.entries(primary).filter(([, value]) => !isEmpty(value));
  const filled: CatalogueRecord = { ...secondary, ...Object.fromEntries(primaryEntries) };
  const isbns = new Set([...listIsbns(primary), ...listIsbns(secondary)]);
  return {
    ...filled,
    otherIsbns: [...isbns].filter((isbn) => isbn !== filled.isbn13).sort(),
    // Sources use different scales. The lower figure would rank a famous book below obscure ones.
    popularity: Math.max(primary.popularity, secondary.popularity),
  };
}

function keepCorrections(book: CatalogueBook, record: CatalogueRecord): CatalogueBook {
  const corrections = Object.fromEntries(book.correctedFields.map((field) => [field, book[field]]));
  return { ...book, ...record, ...corrections };
}

export function createBook(record: CatalogueRecord): CatalogueBook {
  return { isMerged: false, correctedFields: [], ...record };
}

/** Applies the book's own record. A merged book keeps the fields that the record leaves empty. */
export function updateBook(book: CatalogueBook, record: CatalogueRecord): CatalogueBook {
  return keepCorrections(book, book.isMerged ? fillEmptyFields(record, book) : record);
}

/** Applies another source's record of the same work. */
export function mergeIntoBook(book: CatalogueBook, record: CatalogueRecord): CatalogueBook {
  return { ...keepCorrections(book, fillEmptyFields(book, record)), isMerged: true };
}
