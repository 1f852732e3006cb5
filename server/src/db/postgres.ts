import { Kysely, PostgresDialect } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';
import type { Logger } from 'pino';
import type { Database, Db } from './database';
import { migrateToLatest } from './migrate';
import { withNamedStatements } from './namedStatements';
import type { Schema } from './schema';
import { enableSocketTimeout } from './socketTimeout';

const CONNECTION_TIMEOUT_MS = 10_000;

function toDb(kysely: Kysely<Schema>): Db {
  return Object.assign(kysely, { engine: 'postgres' } as const);
}

function createPool(databaseUrl: string, timeoutMs: number, logger: Logger): Pool {
  // By default pg returns bigint and numeric values, counts and sums among them, as strings.
  const typeOverrides = new TypeOverrides();
  typeOverrides.setTypeParser(types.builtins.INT8, Number);
  typeOverrides.setTypeParser(types.builtins.NUMERIC, Number);

  // JIT starts on a plan's estimated cost, and compiling a feed query takes longer than running it.
  // The idle timeout releases the locks of a transaction whose client can no longer be reached.
  const setupQuery = {
    text: `set jit = off; set idle_in_transaction_session_timeout = ${timeoutMs}`,
    query_timeout: timeoutMs,
  };
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: Math.min(CONNECTION_TIMEOUT_MS, timeoutMs),
    types: typeOverrides,
    onConnect: (client) => client.query(setupQuery),
  });
  // An 'error' event with no listener would end the process when a connection drops.
  const logConnectionError = (error: Error): void =>
    logger.warn({ reason: error.message }, 'PostgreSQL connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export async function openPostgresDatabase(
  databaseUrl: string,
  timeoutMs: number,
  logger: Logger,
): Promise<Database> {
  const pool = createPool(databaseUrl, timeoutMs, logger);
  const dialect = new PostgresDialect({ pool: withNamedStatements(pool) });
  const db = toDb(new Kysely<Schema>({ dialect }));
  await migrateToLatest(db);
  // Only now, because a migration can take any time.
  enableSocketTimeout(pool, timeoutMs);
  return {
    db,
    runTransaction: (work) => db.transaction().execute((transaction) => work(toDb(transaction))),
    close: () => db.destroy(),
  };
}
