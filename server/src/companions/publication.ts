import { selectSteps, type RoadmapKey } from '../roadmaps/queries';
import { assertNoPrivateBooks } from '../roadmaps/steps';
import { updateRoadmapRow } from '../roadmaps/writes';
import type { Transaction } from '../transaction';

async function setPublishedAt(
  tx: Transaction,
  roadmapId: string,
  publishedAt: number | null,
): Promise<void> {
  await tx.db.updateTable('roadmaps').set({ publishedAt }).where('id', '=', roadmapId).execute();
  await tx.db
    .updateTable('roadmapSteps')
    .set({ publishedAt })
    .where('roadmapId', '=', roadmapId)
    .execute();
}

/** Idempotent. A roadmap that moderation hid stays hidden. */
export async function publishRoadmap(
  tx: Transaction,
  key: RoadmapKey,
  { sharePrivateBooks }: { sharePrivateBooks?: boolean },
): Promise<void> {
  const { publishedAt } = await updateRoadmapRow(tx, key);
  if (publishedAt !== null) return;
  if (!sharePrivateBooks) {
    const bookIds = (await selectSteps(tx.db, key)).map(({ id }) => id);
    await assertNoPrivateBooks(tx.db, bookIds);
  }
  await setPublishedAt(tx, key.roadmapId, tx.now);
}

/** Removes the companions, so that publishing again shares nobody's step without their consent. */
export async function unpublishRoadmap(tx: Transaction, key: RoadmapKey): Promise<void> {
  await updateRoadmapRow(tx, key, { companionCount: 0 });
  await tx.db.deleteFrom('companions').where('roadmapId', '=', key.roadmapId).execute();
  await setPublishedAt(tx, key.roadmapId, null);
}
