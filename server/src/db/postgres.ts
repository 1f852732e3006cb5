import { Kysely, PostgresDialect } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';
import type { Logger } from 'pino';
import type { Database, Db } from './database';
import { migrateToLatest } from './migrate';
import type { Schema } from './schema';

const CONNECTION_TIMEOUT_MS = 10_000;

function toDb(kysely: Kysely<Schema>): Db {
  return Object.assign(kysely, { engine: 'postgres' } as const);
}

function createPool(databaseUrl: string, logger: Logger): Pool {
  // By default pg returns bigint and numeric values, counts and sums among them, as strings.
  const typeOverrides = new TypeOverrides();
  typeOverrides.setTypeParser(types.builtins.INT8, Number);
  typeOverrides.setTypeParser(types.builtins.NUMERIC, Number);

  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types: typeOverrides,
    // JIT starts on a plan's estimated cost, and compiling a feed query takes longer than running it.
    onConnect: (client) => client.query('set jit = off'),
  });
  // An 'error' event with no listener would end the process when a connection drops.
  const logConnectionError = (error: Error): void =>
    logger.warn({ reason: error.message }, 'PostgreSQL connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export async function openPostgresDatabase(databaseUrl: string, logger: Logger): Promise<Database> {
  const dialect = new PostgresDialect({ pool: createPool(databaseUrl, logger) });
  const db = toDb(new Kysely<Schema>({ dialect }));
  await migrateToLatest(db);
  return {
    db,
    runTransaction: (work) => db.transaction().execute((transaction) => work(toDb(transaction))),
    close: () => db.destroy(),
  };
}
