import type { Account, Role } from '@reading-habit/core/accounts/contract';
import { getPhotoUrl } from '@reading-habit/core/photos/rules';
import { calculateLevel } from '@reading-habit/core/rewards/rules';
import { createInvalidTokenError } from '../auth/sessions';
import type { Db } from '../db/database';
import { createId } from '../db/ids';
import { prepareQuery } from '../db/preparedQuery';
import { selectEarnedBadges } from '../rewards/queries';
import type { Transaction } from '../transaction';
import type { UserRow } from './tables';

const selectUser = prepareQuery((db, params: { userId: string }) =>
  db.selectFrom('users').selectAll().where('id', '=', params.userId),
);

// A no-op update, because SQLite has no SELECT FOR UPDATE.
const lockUserRow = prepareQuery((db, params: { userId: string }) =>
  db
    .updateTable('users')
    .set((eb) => ({ points: eb.ref('points') }))
    .where('id', '=', params.userId)
    .where('deletionRequestedAt', 'is', null)
    .returningAll(),
);

/** Serialises the user's transactions. Call it before any read that decides a later write. */
export async function lockUser(tx: Transaction, userId: string): Promise<UserRow> {
  const [user] = await lockUserRow(tx.db, { userId });
  if (!user) throw createInvalidTokenError();
  return user;
}

export function findOrCreateUser(tx: Transaction, email: string): Promise<UserRow> {
  return tx.db
    .insertInto('users')
    .values({ id: createId(), email, createdAt: tx.now })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Returns false when no account has `email`. */
export async function setUserRole(tx: Transaction, email: string, role: Role): Promise<boolean> {
  const { numUpdatedRows } = await tx.db
    .updateTable('users')
    .set({ role })
    .where('email', '=', email)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export async function getAccount(db: Db, userId: string): Promise<Account> {
  const [user] = await selectUser(db, { userId });
  if (!user?.email) throw createInvalidTokenError();
  return {
    id: user.id,
    email: user.email,
    nickname: user.nickname,
    bio: user.bio,
    avatarUrl: user.avatarPhotoId && getPhotoUrl(user.avatarPhotoId, 'small'),
    role: user.role,
    timeZone: user.timeZone,
    points: user.points,
    level: calculateLevel(user.points),
    badges: await selectEarnedBadges(db, { userId }),
    createdAt: user.createdAt,
  };
}
