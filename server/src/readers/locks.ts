import { lockUser } from '../accounts/queries';
import type { UserRow } from '../accounts/tables';
import { createInvalidTokenError } from '../auth/sessions';
import type { Transaction } from '../transaction';

/** Like `lockUser`, for a reader other than the requester: a missing row is not an error. */
export function lockReader(tx: Transaction, userId: string): Promise<UserRow | undefined> {
  return tx.db
    .updateTable('users')
    .set((eb) => ({ points: eb.ref('points') }))
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirst();
}

/** Like `lockUser`, but also rejects a request that a suspension overtook. */
export async function lockUnsuspendedUser(tx: Transaction, userId: string): Promise<void> {
  const { suspendedAt } = await lockUser(tx, userId);
  if (suspendedAt !== null) throw createInvalidTokenError();
}

/** Serialises the follows and blocks between two readers. The fixed order prevents a deadlock. */
export async function lockReaderPair(
  tx: Transaction,
  userId: string,
  otherUserId: string,
): Promise<void> {
  for (const id of [userId, otherUserId].sort()) await lockReader(tx, id);
}
