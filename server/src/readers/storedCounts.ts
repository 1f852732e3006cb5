import { incrementJoinedRoadmapCounts } from '../companions/membership';
import { incrementLikedPostCounts } from '../posts/likes';
import type { Transaction } from '../transaction';

/** Adds the locked reader to the stored like and companion counts, or with -1 subtracts them. */
export async function incrementStoredCounts(
  tx: Transaction,
  userId: string,
  delta: 1 | -1,
): Promise<void> {
  await incrementLikedPostCounts(tx, userId, delta);
  await incrementJoinedRoadmapCounts(tx, userId, delta);
}
