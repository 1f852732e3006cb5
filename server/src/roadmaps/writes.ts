import { ApiError, createNotFoundError } from '@reading-habit/core/errors';
import type { StepInput } from '@reading-habit/core/roadmaps/contract';
import { MAX_ROADMAPS_PER_READER } from '@reading-habit/core/roadmaps/rules';
import { lockUser } from '../accounts/queries';
import { getVisibleBook } from '../books/queries';
import { createId } from '../db/ids';
import { awardBadge } from '../rewards/ledger';
import type { Transaction } from '../transaction';
import type { RoadmapKey } from './queries';
import { replaceSteps } from './steps';
import type { RoadmapRow } from './tables';

interface NewRoadmap {
  idempotencyKey?: string;
  title: string;
  sourceBookId?: string | null;
  steps: StepInput[];
}

async function assertRoadmapCountWithinLimit(tx: Transaction, userId: string): Promise<void> {
  const { roadmapCount } = await tx.db
    .selectFrom('roadmaps')
    .select((eb) => eb.fn.countAll<number>().as('roadmapCount'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  if (roadmapCount > MAX_ROADMAPS_PER_READER) {
    const message = `A reader can keep at most ${MAX_ROADMAPS_PER_READER} roadmaps`;
    throw new ApiError('limit_exceeded', message);
  }
}

/**
 * Sets `updatedAt` and `changes`, which locks the roadmap against other writers.
 * Throws `not_found` unless the user owns it.
 */
export function updateRoadmapRow(
  tx: Transaction,
  { roadmapId, userId }: RoadmapKey,
  changes: Partial<Pick<RoadmapRow, 'title' | 'companionCount'>> = {},
): Promise<RoadmapRow> {
  return tx.db
    .updateTable('roadmaps')
    .set({ ...changes, updatedAt: tx.now })
    .where('id', '=', roadmapId)
    .where('userId', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow(() => createNotFoundError('roadmap', roadmapId));
}

/**
 * A known `idempotencyKey` overwrites the roadmap that it created, because a reader whose response
 * was lost may edit the draft before saving again.
 */
export async function createRoadmap(
  tx: Transaction,
  userId: string,
  { idempotencyKey, title, sourceBookId, steps }: NewRoadmap,
): Promise<RoadmapKey> {
  await lockUser(tx, userId);
  if (sourceBookId) await getVisibleBook(tx.db, sourceBookId, userId);

  const content = { title, sourceBookId, updatedAt: tx.now };
  const roadmap = await tx.db
    .insertInto('roadmaps')
    .values({ ...content, id: createId(), userId, idempotencyKey, createdAt: tx.now })
    .onConflict((conflict) => conflict.columns(['userId', 'idempotencyKey']).doUpdateSet(content))
    .returningAll()
    .executeTakeFirstOrThrow();
  await assertRoadmapCountWithinLimit(tx, userId);

  await replaceSteps(tx, roadmap, { steps });
  await awardBadge(tx, userId, 'firstRoadmap');
  return { roadmapId: roadmap.id, userId };
}

export async function deleteRoadmap(
  tx: Transaction,
  { roadmapId, userId }: RoadmapKey,
): Promise<void> {
  await tx.db
    .deleteFrom('roadmaps')
    .where('id', '=', roadmapId)
    .where('userId', '=', userId)
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError('roadmap', roadmapId));
}
