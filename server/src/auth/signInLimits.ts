import { DAY_MS, HOUR_MS } from '@reading-habit/core/dates';
import type { Config } from '../config';
import { RateLimitError } from '../http/rateLimit';
import type { Transaction } from '../transaction';
import { isDeviceKeyValid } from './deviceKeys';
import { computeKeyedHash } from './keyedHash';
import type { AuthTables } from './tables';
import { authMessages } from './messages';

export interface Requester {
  email: string;
  clientAddress: string;
  deviceKey?: string;
}

interface SignInLimit {
  scopes: ('clientAddress' | 'email')[];
  maxCount: number;
  /** The last requests of `maxCount`, which need a valid device key. */
  reservedCount?: number;
  windowMs: number;
}

type SignInAction = 'requestCode' | 'submitCode' | 'compareCode';

/**
 * One client's share of an email's limit is below the whole, so it cannot lock the owner out.
 * Several clients together cannot use up the share of a device that has signed in before.
 */
const SIGN_IN_LIMITS: Record<SignInAction, SignInLimit[]> = {
  requestCode: [
    { scopes: ['clientAddress'], maxCount: 60, windowMs: HOUR_MS },
    { scopes: ['clientAddress', 'email'], maxCount: 8, windowMs: HOUR_MS },
    { scopes: ['email'], maxCount: 12, reservedCount: 2, windowMs: HOUR_MS },
  ],
  submitCode: [{ scopes: ['clientAddress'], maxCount: 120, windowMs: HOUR_MS }],
  /** A submission while the email has a usable code. No other submission can succeed. */
  compareCode: [
    { scopes: ['clientAddress', 'email'], maxCount: 20, windowMs: DAY_MS },
    { scopes: ['email'], maxCount: 30, reservedCount: 5, windowMs: DAY_MS },
  ],
};

async function incrementCounter(
  tx: Transaction,
  keyHash: string,
  windowMs: number,
): Promise<AuthTables['signInCounters']> {
  await tx.db
    .deleteFrom('signInCounters')
    .where('keyHash', '=', keyHash)
    .where('expiresAt', '<=', tx.now)
    .execute();
  return tx.db
    .insertInto('signInCounters')
    .values({ keyHash, requestCount: 1, expiresAt: tx.now + windowMs })
    .onConflict((conflict) =>
      conflict
        .column('keyHash')
        .doUpdateSet((eb) => ({ requestCount: eb('signInCounters.requestCount', '+', 1) })),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

/**
 * Counts in the database, so that neither a restart nor a second server allows more guesses.
 * The error rolls `tx` back, so a refused request uses up neither a limit nor a code's attempts.
 */
export async function enforceSignInLimits(
  tx: Transaction,
  config: Config,
  action: SignInAction,
  requester: Requester,
): Promise<void> {
  const isKnownDevice = isDeviceKeyValid(
    config.sessionSecret,
    requester.email,
    requester.deviceKey,
  );
  for (const { scopes, maxCount, reservedCount = 0, windowMs } of SIGN_IN_LIMITS[action]) {
    const keyParts = scopes.flatMap((scope) => [scope, requester[scope]]);
    const keyHash = computeKeyedHash(config.sessionSecret, action, ...keyParts);
    const counter = await incrementCounter(tx, keyHash, windowMs);
    const allowedCount = isKnownDevice ? maxCount : maxCount - reservedCount;
    if (counter.requestCount > Math.ceil(allowedCount * config.rateLimitFactor)) {
      const retryAfterMs = counter.expiresAt - tx.now;
      throw new RateLimitError(authMessages.formatTooManyAttempts(retryAfterMs), retryAfterMs);
    }
  }
}
