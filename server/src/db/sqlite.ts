import { mkdirSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Database, Db } from './database';
import { GroupCommitQueue } from './groupCommit';
import { migrateToLatest } from './migrate';
import type { Schema } from './schema';
import { createStatementRunner } from './sqliteStatements';

export const SQLITE_FILE_NAME = 'database.sqlite';

const MAX_CACHED_STATEMENTS = 500;
/** In total. A bulk statement can have thousands of parameters, and its memory grows with them. */
const MAX_CACHED_SQL_LENGTH = 400_000;
/** Per connection. The default, 16 MB, mostly duplicates the operating system's file cache. */
const PAGE_CACHE_KIB = 4000;
/** The default is 1,000. A larger checkpoint costs less per page, but blocks requests for longer. */
const CHECKPOINT_PAGE_COUNT = 4000;

function createDb(connection: Sqlite.Database): Db {
  connection.pragma(`cache_size = -${PAGE_CACHE_KIB}`);
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: MAX_CACHED_STATEMENTS,
    maxSize: MAX_CACHED_SQL_LENGTH,
    sizeCalculation: (_statement, sql) => sql.length,
    memoMethod: (sql) => connection.prepare(sql),
  });
  const dialect = new SqliteDialect({
    database: {
      prepare: (sql) => statements.memo(sql),
      close: () => connection.close(),
    },
  });
  const kysely = new Kysely<Schema>({ dialect });
  const runStatement = createStatementRunner(connection);
  return Object.assign(kysely, { engine: 'sqlite', runStatement } as const);
}

export async function openSqliteDatabase(dataDirectory: string): Promise<Database> {
  mkdirSync(dataDirectory, { recursive: true, mode: 0o700 });
  const filePath = path.join(dataDirectory, SQLITE_FILE_NAME);

  const writeConnection = new Sqlite(filePath);
  writeConnection.pragma('journal_mode = WAL');
  // The WAL default, NORMAL, can lose acknowledged commits on power loss.
  writeConnection.pragma('synchronous = FULL');
  writeConnection.pragma(`wal_autocheckpoint = ${CHECKPOINT_PAGE_COUNT}`);
  writeConnection.pragma('foreign_keys = ON');
  const commitQueue = new GroupCommitQueue(writeConnection, createDb(writeConnection));
  await commitQueue.enqueue(migrateToLatest);

  // A second connection keeps uncommitted rows out of other requests' reads.
  const readConnection = new Sqlite(filePath, { readonly: true });

  return {
    db: createDb(readConnection),
    runTransaction: (work) => commitQueue.enqueue(work),
    async close() {
      await commitQueue.waitUntilIdle();
      readConnection.close();
      writeConnection.close();
    },
  };
}
