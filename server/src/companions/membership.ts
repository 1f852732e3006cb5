import { MAX_JOINED_ROADMAPS } from '@reading-habit/core/companions/rules';
import { ApiError } from '@reading-habit/core/errors';
import { lockUser } from '../accounts/queries';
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
  await lockUser(tx, userId);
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
  await lockRoadmap(tx, roadmapId);
  const deletedRow = await tx.db
    .deleteFrom('companions')
    .where('roadmapId', '=', roadmapId)
    .where('userId', '=', userId)
    .returning('userId')
    .executeTakeFirst();
  if (deletedRow) await incrementCompanionCount(tx, roadmapId, -1);
}

/** Leaves every joined roadmap, which corrects its count. Call it before deleting the user's row. */
export async function eraseCompanionships(tx: Transaction, userId: string): Promise<void> {
  // A fixed lock order prevents a deadlock between two erasures.
  const rows = await tx.db
    .selectFrom('companions')
    .select('roadmapId')
    .where('userId', '=', userId)
    .orderBy('roadmapId')
    .execute();
  for (const { roadmapId } of rows) await leaveRoadmap(tx, userId, roadmapId);
}
