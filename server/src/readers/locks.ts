import type { UserRow } from '../accounts/tables';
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

/** Serialises the follows and blocks between two readers. The fixed order prevents a deadlock. */
export async function lockReaderPair(
  tx: Transaction,
  userId: string,
  otherUserId: string,
): Promise<void> {
  for (const id of [userId, otherUserId].sort()) await lockReader(tx, id);
}
