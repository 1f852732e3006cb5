import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_TTL_MINUTES } from '@reading-habit/core/auth/contract';
import { MINUTE_MS } from '@reading-habit/core/dates';
import type { Transaction } from '../transaction';
import { computeKeyedHash } from './keyedHash';

const MAX_ATTEMPTS_PER_CODE = 5;

/** Stores a new code for `email` in place of any earlier one, and returns it. */
export async function issueSignInCode(
  tx: Transaction,
  secret: string,
  email: string,
): Promise<string> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const columns = {
    codeHash: computeKeyedHash(secret, email, code),
    attemptCount: 0,
    expiresAt: tx.now + SIGN_IN_CODE_TTL_MINUTES * MINUTE_MS,
  };
  await tx.db
    .insertInto('signInCodes')
    .values({ emailHash: computeKeyedHash(secret, email), ...columns })
    .onConflict((conflict) => conflict.column('emailHash').doUpdateSet(columns))
    .execute();
  return code;
}

/** Locks the code of `email` and uses one of its attempts. Returns false without a usable code. */
export async function consumeCodeAttempt(
  tx: Transaction,
  secret: string,
  email: string,
): Promise<boolean> {
  const { numUpdatedRows } = await tx.db
    .updateTable('signInCodes')
    .set((eb) => ({ attemptCount: eb('attemptCount', '+', 1) }))
    .where('emailHash', '=', computeKeyedHash(secret, email))
    .where('attemptCount', '<', MAX_ATTEMPTS_PER_CODE)
    .where('expiresAt', '>', tx.now)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

/** Deletes the stored code and returns true if `code` matches. `consumeCodeAttempt` must pass first. */
export async function redeemSignInCode(
  tx: Transaction,
  secret: string,
  { email, code }: { email: string; code: string },
): Promise<boolean> {
  const { numDeletedRows } = await tx.db
    .deleteFrom('signInCodes')
    .where('emailHash', '=', computeKeyedHash(secret, email))
    .where('codeHash', '=', computeKeyedHash(secret, email, code))
    .executeTakeFirst();
  return numDeletedRows > 0;
}
