import type { Db } from '../db/database';
import type { SearchDocument } from './documents';

export interface Term {
  /** Letters, digits, marks and `_` only, so that it needs no escaping inside quotes. */
  text: string;
  isPrefix: boolean;
}

/** Matches the documents that hold at least one term of every clause. Neither level is empty. */
export type IndexQuery = Term[][];

/** An inverted index in rank order: the only part of search that differs by database engine. */
export interface SearchIndex {
  addDocuments(db: Db, documents: SearchDocument[]): Promise<void>;
  removeDocuments(db: Db, ranks: number[]): Promise<void>;
  /** Returns the `limit` lowest ranks that match, in ascending order. */
  findRanks(db: Db, query: IndexQuery, limit: number): Promise<number[]>;
  /** Returns those of `words` that have occurred in a document. */
  filterKnownWords(db: Db, words: string[]): Promise<string[]>;
  /** Runs one short step of the maintenance due after a load. Returns true if more remain. */
  runMaintenanceStep(db: Db): Promise<boolean>;
}
