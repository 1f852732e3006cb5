import type { Config } from '../config';
import type { Transaction } from '../transaction';
import { consumeCodeAttempt, redeemSignInCode } from './signInCodes';
import { enforceSignInLimits } from './signInLimits';

/**
 * Counts the attempt against every limit, and spends the code if it matches. Commit even when this
 * returns false, because a rollback would undo the attempt counters.
 */
export async function verifySignInCode(
  tx: Transaction,
  config: Config,
  { email, code, clientAddress }: { email: string; code: string; clientAddress: string },
): Promise<boolean> {
  await enforceSignInLimits(tx, config, 'submitCode', { email, clientAddress });
  if (!(await consumeCodeAttempt(tx, config.sessionSecret, email))) return false;
  await enforceSignInLimits(tx, config, 'compareCode', { email, clientAddress });
  return redeemSignInCode(tx, config.sessionSecret, { email, code });
}
