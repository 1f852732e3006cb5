import type { Logger } from 'pino';
import { createTokenCodec, type TokenCodec } from './auth/tokens';
import { BackgroundTasks } from './backgroundTasks';
import type { Config } from './config';
import type { Database, Db } from './db/database';
import { openPostgresDatabase } from './db/postgres';
import { openSqliteDatabase } from './db/sqlite';
import { createRateLimiters, type RateLimiters } from './http/rateLimit';
import { createLocalBus, type LiveBus } from './live/bus';
import { PostgresBus } from './live/PostgresBus';
import { createLogger } from './logger';
import type { Ports } from './ports';
import { OperatorError } from './settings';
import { runTransaction, type Transaction } from './transaction';

/** Everything that handlers, jobs and operator commands depend on. */
export interface Context extends Ports {
  config: Config;
  logger: Logger;
  /** For reads outside a transaction. Every write goes through `transaction`. */
  db: Db;
  transaction<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>;
  tokenCodec: TokenCodec;
  rateLimiters: RateLimiters;
  liveBus: LiveBus;
  backgroundTasks: BackgroundTasks;
  /** The covers that this process is loading, by source. */
  pendingCovers: Map<string, Promise<Buffer | null>>;
  /** A transaction met a disk error, and no health check has been able to write since. */
  hasDiskFailed: boolean;
  close(): Promise<void>;
}

async function openDatabase(config: Config, logger: Logger): Promise<Database> {
  const { databaseUrl, databaseTimeoutMs, dataDirectory } = config;
  try {
    return databaseUrl
      ? await openPostgresDatabase(databaseUrl, databaseTimeoutMs, logger)
      : await openSqliteDatabase(dataDirectory);
  } catch (cause) {
    // The value of DATABASE_URL can hold a password.
    const setting = databaseUrl ? 'DATABASE_URL' : `DATA_DIR=${dataDirectory}`;
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new OperatorError(`Cannot open the database at ${setting}: ${message || code}`, {
      cause,
    });
  }
}

export async function openContext(config: Config, ports: Ports): Promise<Context> {
  const logger = createLogger(config.logLevel, process.stdout);
  const database = await openDatabase(config, logger);
  const liveBus = config.databaseUrl
    ? await PostgresBus.open(config.databaseUrl, config.databaseTimeoutMs, logger)
    : createLocalBus();
  const backgroundTasks = new BackgroundTasks(logger);

  const context: Context = {
    ...ports,
    config,
    logger,
    db: database.db,
    transaction: (work) => runTransaction(context, database, work),
    tokenCodec: createTokenCodec(config.sessionSecret),
    rateLimiters: createRateLimiters(config.rateLimitFactor),
    liveBus,
    backgroundTasks,
    pendingCovers: new Map(),
    hasDiskFailed: false,
    async close() {
      await backgroundTasks.close();
      await liveBus.close();
      await database.close();
    },
  };
  return context;
}
