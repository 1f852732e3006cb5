import { pino, type Logger } from 'pino';
import { createTokenCodec, type TokenCodec } from './auth/tokens';
import { BackgroundTasks } from './backgroundTasks';
import type { Config } from './config';
import type { Db } from './db/database';
import { openPostgresDatabase } from './db/postgres';
import { openSqliteDatabase } from './db/sqlite';
import { createRateLimiters, type RateLimiters } from './http/rateLimit';
import { createLocalBus, type LiveBus } from './live/bus';
import { PostgresBus } from './live/PostgresBus';
import type { Ports } from './ports';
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
  close(): Promise<void>;
}

export async function openContext(config: Config, ports: Ports): Promise<Context> {
  const logger = pino({ level: config.logLevel, base: null });
  const database = config.databaseUrl
    ? await openPostgresDatabase(config.databaseUrl, logger)
    : await openSqliteDatabase(config.dataDirectory);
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
    async close() {
      await backgroundTasks.close();
      await liveBus.close();
      await database.close();
    },
  };
  return context;
}
