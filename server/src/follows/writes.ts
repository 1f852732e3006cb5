import { ApiError, createNotFoundError } from '@reading-habit/core/errors';
import { MAX_FOLLOWED_READERS } from '@reading-habit/core/follows/contract';
import { notifyFollowee } from '../notifications/writes';
import { lockReaderPair } from '../readers/locks';
import type { Transaction } from '../transaction';
import { canSeeReader } from '../visibility/readers';
import { listFollowedIds, type FollowKey } from './queries';

/** Sets `isMutual` on the follow in the opposite direction. Returns false if there is none. */
async function updateReverseFollow(
  tx: Transaction,
  key: FollowKey,
  isMutual: 0 | 1,
): Promise<boolean> {
  const { numUpdatedRows } = await tx.db
    .updateTable('follows')
    .set({ isMutual })
    .where('userId', '=', key.followeeId)
    .where('followeeId', '=', key.userId)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

/** Idempotent. */
export async function createFollow(tx: Transaction, key: FollowKey): Promise<void> {
  const { userId, followeeId } = key;
  if (userId === followeeId) {
    throw new ApiError('invalid_input', 'userId: an account cannot follow itself');
  }
  await lockReaderPair(tx, userId, followeeId);
  if (!(await canSeeReader(tx.db, { userId: followeeId, viewerId: userId }))) {
    throw createNotFoundError('reader', followeeId);
  }
  const followedIds = await listFollowedIds(tx.db, userId);
  if (followedIds.includes(followeeId)) return;
  if (followedIds.length >= MAX_FOLLOWED_READERS) {
    const message = `An account follows at most ${MAX_FOLLOWED_READERS} readers`;
    throw new ApiError('limit_exceeded', message);
  }

  const isMutual = (await updateReverseFollow(tx, key, 1)) ? 1 : 0;
  await tx.db
    .insertInto('follows')
    .values({ ...key, isMutual, createdAt: tx.now })
    .execute();
  await notifyFollowee(tx, { followeeId, actorId: userId });
}

/** Idempotent. */
export async function deleteFollow(tx: Transaction, key: FollowKey): Promise<void> {
  await lockReaderPair(tx, key.userId, key.followeeId);
  await tx.db
    .deleteFrom('follows')
    .where((eb) => eb.and(key))
    .execute();
  await updateReverseFollow(tx, key, 0);
}
