import {
  Kysely,
  PostgresDialect,
  PostgresQueryCompiler,
  type PostgresPoolClient,
  type QueryCompiler,
} from 'kysely';
import type { Pool, QueryConfig, QueryResult } from 'pg';
import type { Logger } from 'pino';
import type { Database, Db, StatementRunner } from './database';
import { migrateToLatest } from './migrate';
import { PipelinedTransaction } from './PipelinedTransaction';
import { enableSocketTimeout } from './postgresSocket';
import type { Schema } from './schema';

const CONNECTION_TIMEOUT_MS = 10_000;

interface PoolOptions {
  databaseUrl: string;
  timeoutMs: number;
  logger: Logger;
  isReadOnlyByDefault: boolean;
}

/** The pool or a transaction. */
interface QueryTarget {
  runQuery(query: QueryConfig): Promise<QueryResult>;
  sendQuery?(query: QueryConfig): void;
}

const queryCompiler = new PostgresQueryCompiler();

/** Each transaction has a Kysely instance, and the compiler is most of the cost of creating one. */
class SharedCompilerDialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return queryCompiler;
  }
}

function createDb(target: QueryTarget): Db {
  const runStatement: StatementRunner = async ({ name, sql, returnsRows }, values) => {
    const query = { name, text: sql, values };
    if (returnsRows || !target.sendQuery) return (await target.runQuery(query)).rows;
    target.sendQuery(query);
    return [];
  };
  // `target` manages its connections, so Kysely has none to release or close.
  const client = {
    query: (text: string, values: unknown[]): unknown => target.runQuery({ text, values }),
    release: (): void => undefined,
  } as PostgresPoolClient;
  const dialect = new SharedCompilerDialect({
    pool: { connect: async () => client, end: async () => undefined },
  });
  const kysely = new Kysely<Schema>({ dialect });
  return Object.assign(kysely, { engine: 'postgres', runStatement } as const);
}

async function createPool(options: PoolOptions): Promise<Pool> {
  const { databaseUrl, timeoutMs, logger, isReadOnlyByDefault } = options;
  // Loaded on demand, so that a server on SQLite does not hold it in memory.
  const { Pool, TypeOverrides, types } = await import('pg');
  // By default pg returns bigint and numeric values, counts and sums among them, as strings.
  const typeOverrides = new TypeOverrides();
  typeOverrides.setTypeParser(types.builtins.INT8, Number);
  typeOverrides.setTypeParser(types.builtins.NUMERIC, Number);

  const setupStatements = [
    // JIT starts on a plan's estimated cost, and compiling a feed query takes longer than its run.
    'set jit = off',
    // Releases the locks of a transaction whose client can no longer be reached.
    `set idle_in_transaction_session_timeout = ${timeoutMs}`,
    `set default_transaction_read_only = ${isReadOnlyByDefault}`,
  ];
  const setupQuery = { text: setupStatements.join('; '), query_timeout: timeoutMs };
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: Math.min(CONNECTION_TIMEOUT_MS, timeoutMs),
    pipeline: true,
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
  const options = { databaseUrl, timeoutMs, logger };
  // It has no socket timeout, because a migration can take any time.
  const migrationPool = await createPool({ ...options, isReadOnlyByDefault: false });
  const migrationDb = new Kysely<Schema>({ dialect: new PostgresDialect({ pool: migrationPool }) });
  await migrateToLatest(migrationDb).finally(() => migrationDb.destroy());

  const pool = await createPool({ ...options, isReadOnlyByDefault: true });
  enableSocketTimeout(pool, timeoutMs);
  return {
    db: createDb({ runQuery: (query) => pool.query(query) }),
    runTransaction: (work) =>
      PipelinedTransaction.run(pool, (transaction) => work(createDb(transaction))),
    async close() {
      if (!pool.ending) await pool.end();
    },
  };
}
