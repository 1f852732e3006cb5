import type { Kysely } from 'kysely';
import type { Schema } from './schema';

export type DatabaseEngine = 'sqlite' | 'postgres';

/** A compiled query that each connection parses once. */
export interface Statement {
  /** Unique within the process. */
  name: string;
  sql: string;
  /** False for a write without RETURNING. */
  returnsRows: boolean;
}

export type StatementRunner = (statement: Statement, parameters: unknown[]) => Promise<unknown[]>;

/** The query builder that queries take: `context.db` to read, `tx.db` inside a transaction. */
export type Db = Kysely<Schema> & {
  readonly engine: DatabaseEngine;
  /** For `prepareQuery` only. */
  readonly runStatement: StatementRunner;
};

/** An open database at the latest migration. */
export interface Database {
  /** Its connections reject writes. */
  db: Db;
  /** Resolves once the work is durably committed. Rolls it back if it throws. */
  runTransaction<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}
