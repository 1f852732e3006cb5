import type { Config } from '../config';
import type { Transaction } from '../transaction';
import { consumeCodeAttempt, redeemSignInCode } from './signInCodes';
import { enforceSignInLimits, type Requester } from './signInLimits';

/**
 * Counts the attempt against every limit, and spends the code if it matches. Commit even when this
 * returns false, because a rollback would undo the attempt counters.
 */
export async function verifySignInCode(
  tx: Transaction,
  config: Config,
  attempt: Requester & { code: string },
): Promise<boolean> {
  await enforceSignInLimits(tx, config, 'submitCode', attempt);
  if (!(await consumeCodeAttempt(tx, config.sessionSecret, attempt.email))) return false;
  await enforceSignInLimits(tx, config, 'compareCode', attempt);
  return redeemSignInCode(tx, config.sessionSecret, attempt);
}
