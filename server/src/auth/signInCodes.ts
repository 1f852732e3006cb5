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

/** Counts the attempt, and deletes the code if it matches. Commit even when this returns false. */
export async function redeemSignInCode(
  tx: Transaction,
  secret: string,
  { email, code }: { email: string; code: string },
): Promise<boolean> {
  const emailHash = computeKeyedHash(secret, email);
  // The update locks the row, so concurrent attempts are counted one after another.
  const storedCode = await tx.db
    .updateTable('signInCodes')
    .set((eb) => ({ attemptCount: eb('attemptCount', '+', 1) }))
    .where('emailHash', '=', emailHash)
    .where('attemptCount', '<', MAX_ATTEMPTS_PER_CODE)
    .where('expiresAt', '>', tx.now)
    .returning('codeHash')
    .executeTakeFirst();
  if (storedCode?.codeHash !== computeKeyedHash(secret, email, code)) return false;

  await tx.db.deleteFrom('signInCodes').where('emailHash', '=', emailHash).execute();
  return true;
}
