import type { Kysely } from 'kysely';
import type { Schema } from './schema';

export type DatabaseEngine = 'sqlite' | 'postgres';

/** The query builder that queries take: `context.db` to read, `tx.db` inside a transaction. */
export type Db = Kysely<Schema> & { readonly engine: DatabaseEngine };

/** An open database at the latest migration. */
export interface Database {
  /** For reads only. On SQLite its connection rejects writes. */
  db: Db;
  /** Resolves once the work is durably committed. Rolls it back if it throws. */
  runTransaction<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}
