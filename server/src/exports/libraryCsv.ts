import { stringify, type Options } from 'csv-stringify/sync';
import { findVisibleBooks } from '../books/queries';
import type { Db } from '../db/database';
import { FORMULA_ESCAPE_PATTERN } from '../imports/parsing/text';
import { iterateInBatches } from '../iterateInBatches';
import { loadBookLogs } from '../log/bookLogs';
import { LIBRARY_COLUMNS, toLibraryRow } from './libraryRow';

const ROW_OPTIONS: Options = {
  columns: LIBRARY_COLUMNS,
  escape_formulas: true,
  // A spreadsheet that splits at these characters would otherwise find a formula after them.
  quoted_match: /[;\t\r]/,
  // An import removes one apostrophe, so text that only looks escaped gets another.
  cast: { string: (text) => (FORMULA_ESCAPE_PATTERN.test(text) ? `'${text}` : text) },
};

/** Generates the reader's library as CSV, with one row for each book. */
export async function* generateLibraryCsv(db: Db, userId: string): AsyncGenerator<string> {
  yield stringify([[...LIBRARY_COLUMNS]]);

  const entries = await db
    .selectFrom('logEntries')
    .select('bookId')
    .where('userId', '=', userId)
    .where('deleted', '=', 0)
    .orderBy('updatedAt', 'desc')
    .execute();
  for await (const bookIds of iterateInBatches([...new Set(entries.map(({ bookId }) => bookId))])) {
    const books = await findVisibleBooks(db, bookIds, userId);
    const getBookLog = await loadBookLogs(db, userId, bookIds);
    const rows = bookIds.flatMap((bookId) => {
      const book = books.get(bookId);
      return (book && toLibraryRow(book, getBookLog(bookId))) ?? [];
    });
    yield stringify(rows, ROW_OPTIONS);
  }
}
