import type { ImportStatus } from '@reading-habit/core/imports/rules';
import type { Generated, Selectable } from 'kysely';

/** A row of the log that an import wrote. Undo and later imports read it. */
export interface ImportWrite {
  bookId: string;
  /** The id of an entry, a note or a private book. */
  rowId: string;
  /** Identifies the file's read or note, however the reader edits the row afterwards. */
  sourceKey: string | null;
  /** The row's `updatedAt` as written. Any other value means that the row has changed since. */
  updatedAt: number;
  /** JSON of the entry before the import completed it. Null for a row that the import added. */
  previousEntry: string | null;
}

export interface ImportTables {
  /** Every write to these tables first locks the user's row. */
  imports: {
    id: string;
    userId: string;
    fileName: string | null;
    status: ImportStatus;
    /** JSON `ImportError`. With status `undoing`, it marks the rollback of a failed import. */
    error: string | null;
    rows: number;
    imported: Generated<number>;
    privateRows: Generated<number>;
    unchangedRows: Generated<number>;
    keptBooks: Generated<number>;
    createdAt: number;
    problemCount: number;
    /** JSON array of `ImportProblem`. */
    problems: string;
  };
  /** What an import has yet to write. Stored before its row in `imports`. */
  importBatches: {
    userId: string;
    importId: string;
    position: number;
    createdAt: number;
    /** JSON array of `ImportedWork`. */
    works: string;
  };
  /** The book that each imported row became, by `computeRowKey`. */
  importMatches: { userId: string; rowKey: string; bookId: string };
  importWrites: ImportWrite & { importId: string; userId: string };
}

export type ImportRow = Selectable<ImportTables['imports']>;
