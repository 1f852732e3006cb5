import path from 'node:path';
import * as v from 'valibot';
import { parseCoverService, type CoverService } from './covers/settings';
import {
  createIntegerSetting,
  createUrlSetting,
  isLoopbackUrl,
  OperatorError,
  parseSettings,
  type Environment,
} from './settings';

const MIN_SECRET_LENGTH = 32;
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;
const BUNDLED_CATALOGUE_FILE = path.join(__dirname, '../data/catalogue.jsonl');
/** Captures the address of both `Name <address>` and a bare address. */
const SENDER_ADDRESS_PATTERN = /([^\s<]+@[^\s>]+)>?\s*$/;

const settingsSchema = v.object({
  PORT: v.optional(createIntegerSetting(0, 65_535), '3000'),
  HOST: v.optional(v.string(), '127.0.0.1'),
  PUBLIC_URL: v.optional(
    v.pipe(
      createUrlSetting(['https', 'http']),
      v.check(
        (url) => url.startsWith('https:') || isLoopbackUrl(url),
        'must use https unless its host is loopback',
      ),
    ),
  ),
  SESSION_SECRET: v.pipe(
    v.string(),
    v.minLength(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`),
  ),
  DATA_DIR: v.optional(v.string(), 'data'),
  DATABASE_URL: v.optional(createUrlSetting(['postgres', 'postgresql'])),
  DATABASE_TIMEOUT_MS: v.optional(createIntegerSetting(100, 3_600_000), '30000'),
  CATALOGUE_FILE: v.optional(v.string(), BUNDLED_CATALOGUE_FILE),
  TRUST_PROXY: v.optional(createIntegerSetting(0, 10)),
  RATE_LIMIT_FACTOR: v.optional(
    v.pipe(
      v.string(),
      v.transform(Number),
      v.check((factor) => Number.isFinite(factor) && factor > 0, 'must be a positive number'),
    ),
    '1',
  ),
  CONTACT_EMAIL: v.optional(v.pipe(v.string(), v.rfcEmail('must be an email address'))),
  MAIL_FROM: v.optional(v.string()),
  SHUTDOWN_TIMEOUT_MS: v.optional(createIntegerSetting(0, 3_600_000), '22000'),
  LOG_LEVEL: v.optional(v.picklist(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`), 'info'),
});

export interface Config {
  port: number;
  host: string;
  /** Null when readers use the listening address. */
  publicUrl: string | null;
  sessionSecret: string;
  dataDirectory: string;
  /** Null selects SQLite. */
  databaseUrl: string | null;
  /** How long PostgreSQL may stay silent before its connection counts as lost. */
  databaseTimeoutMs: number;
  catalogueFile: string;
  /** Null when books have only their drawn covers. */
  coverService: CoverService | null;
  trustedProxyCount: number;
  rateLimitFactor: number;
  /** The operator's address, shown to readers. Null only where no mail is sent. */
  contactEmail: string | null;
  /** How long shutdown waits for the requests in progress. */
  shutdownTimeoutMs: number;
  logLevel: (typeof LOG_LEVELS)[number];
}

export function parseConfig(environment: Environment): Config {
  const settings = parseSettings(settingsSchema, environment);
  // Behind an untrusted proxy, all guests would share the proxy's address and its rate limit.
  if (settings.PUBLIC_URL?.startsWith('https:') && settings.TRUST_PROXY === undefined) {
    throw new OperatorError(
      'TRUST_PROXY is required when PUBLIC_URL uses https: set it to the number of proxies in front',
    );
  }
  return {
    port: settings.PORT,
    host: settings.HOST,
    publicUrl: settings.PUBLIC_URL ? new URL(settings.PUBLIC_URL).origin : null,
    sessionSecret: settings.SESSION_SECRET,
    dataDirectory: path.resolve(settings.DATA_DIR),
    databaseUrl: settings.DATABASE_URL ?? null,
    databaseTimeoutMs: settings.DATABASE_TIMEOUT_MS,
    catalogueFile: path.resolve(settings.CATALOGUE_FILE),
    coverService: parseCoverService(environment),
    trustedProxyCount: settings.TRUST_PROXY ?? 0,
    rateLimitFactor: settings.RATE_LIMIT_FACTOR,
    contactEmail:
      settings.CONTACT_EMAIL ?? settings.MAIL_FROM?.match(SENDER_ADDRESS_PATTERN)?.[1] ?? null,
    shutdownTimeoutMs: settings.SHUTDOWN_TIMEOUT_MS,
    logLevel: settings.LOG_LEVEL,
  };
}
