import { MAX_JOINED_ROADMAPS } from '@reading-habit/core/companions/rules';
import { ApiError } from '@reading-habit/core/errors';
import { lockUnsuspendedUser } from '../readers/locks';
import type { Transaction } from '../transaction';
import { getSharedRoadmapRow, selectJoinedRoadmaps } from './sharedRoadmaps';

async function incrementCompanionCount(
  tx: Transaction,
  roadmapId: string,
  increment: number,
): Promise<void> {
  await tx.db
    .updateTable('roadmaps')
    .set((eb) => ({ companionCount: eb('companionCount', '+', increment) }))
    .where('id', '=', roadmapId)
    .execute();
}

function lockRoadmap(tx: Transaction, roadmapId: string): Promise<void> {
  return incrementCompanionCount(tx, roadmapId, 0);
}

/** Idempotent. */
export async function joinRoadmap(
  tx: Transaction,
  userId: string,
  roadmapId: string,
): Promise<void> {
  await lockUnsuspendedUser(tx, userId);
  await lockRoadmap(tx, roadmapId);
  const { joinedAt } = await getSharedRoadmapRow(tx.db, { roadmapId, viewerId: userId });
  if (joinedAt !== null) return;

  const joinedRoadmaps = await selectJoinedRoadmaps(tx.db, { viewerId: userId });
  if (joinedRoadmaps.length >= MAX_JOINED_ROADMAPS) {
    const message = `A reader can join at most ${MAX_JOINED_ROADMAPS} roadmaps`;
    throw new ApiError('limit_exceeded', message);
  }
  await tx.db.insertInto('companions').values({ roadmapId, userId, createdAt: tx.now }).execute();
  await incrementCompanionCount(tx, roadmapId, 1);
}

/** Idempotent. It ignores visibility, so a companion can leave a hidden roadmap. */
export async function leaveRoadmap(
  tx: Transaction,
  userId: string,
  roadmapId: string,
): Promise<void> {
  await lockUnsuspendedUser(tx, userId);
  await lockRoadmap(tx, roadmapId);
  const deletedRow = await tx.db
    .deleteFrom('companions')
    .where('roadmapId', '=', roadmapId)
    .where('userId', '=', userId)
    .returning('userId')
    .executeTakeFirst();
  if (deletedRow) await incrementCompanionCount(tx, roadmapId, -1);
}

/** Adds `delta` to the count of each roadmap that the locked user has joined. */
export async function incrementJoinedRoadmapCounts(
  tx: Transaction,
  userId: string,
  delta: number,
): Promise<void> {
  const joinedIds = tx.db.selectFrom('companions').select('roadmapId').where('userId', '=', userId);
  // Locked first, so that the update skips a roadmap that was unpublished meanwhile. The fixed order
  // prevents a deadlock.
  for (const { roadmapId } of await joinedIds.orderBy('roadmapId').execute()) {
    await lockRoadmap(tx, roadmapId);
  }
  await tx.db
    .updateTable('roadmaps')
    .set((eb) => ({ companionCount: eb('companionCount', '+', delta) }))
    .where('id', 'in', joinedIds)
    .execute();
}
