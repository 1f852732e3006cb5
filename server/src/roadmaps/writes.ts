import { ApiError, createNotFoundError } from '@reading-habit/core/errors';
import type { StepInput } from '@reading-habit/core/roadmaps/contract';
import { MAX_ROADMAP_STEPS, MAX_ROADMAPS_PER_READER } from '@reading-habit/core/roadmaps/rules';
import { lockUser } from '../accounts/queries';
import { findVisibleBooks, getVisibleBook } from '../books/queries';
import { createId } from '../db/ids';
import { awardBadge } from '../rewards/ledger';
import type { Transaction } from '../transaction';
import type { RoadmapKey } from './queries';
import type { RoadmapStepRow } from './tables';

interface NewRoadmap {
  idempotencyKey?: string;
  title: string;
  sourceBookId?: string | null;
  steps: StepInput[];
}

async function assertValidSteps(
  tx: Transaction,
  userId: string,
  steps: StepInput[],
): Promise<void> {
  const bookIds = steps.map(({ bookId }) => bookId);
  const duplicateId = bookIds.find((bookId, index) => bookIds.indexOf(bookId) !== index);
  if (duplicateId) {
    throw new ApiError('duplicate_book', `Book "${duplicateId}" is already in the roadmap`);
  }
  if (steps.length > MAX_ROADMAP_STEPS) {
    throw new ApiError('limit_exceeded', `A roadmap holds at most ${MAX_ROADMAP_STEPS} books`);
  }
  const visibleBooks = await findVisibleBooks(tx.db, bookIds, userId);
  const unknownId = bookIds.find((bookId) => !visibleBooks.has(bookId));
  if (unknownId) throw createNotFoundError('book', unknownId);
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
export async function updateRoadmapRow(
  tx: Transaction,
  { roadmapId, userId }: RoadmapKey,
  changes: { title?: string } = {},
): Promise<void> {
  await tx.db
    .updateTable('roadmaps')
    .set({ ...changes, updatedAt: tx.now })
    .where('id', '=', roadmapId)
    .where('userId', '=', userId)
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError('roadmap', roadmapId));
}

/** The transaction must already hold the roadmap's lock. */
export async function replaceSteps(
  tx: Transaction,
  { roadmapId, userId }: RoadmapKey,
  steps: StepInput[],
): Promise<void> {
  await assertValidSteps(tx, userId, steps);
  const rows = steps.map(({ bookId, reason, isRelated }, position): RoadmapStepRow => ({
    roadmapId,
    bookId,
    position,
    reason: reason || null,
    isRelated: isRelated ? 1 : 0,
  }));
  await tx.db.deleteFrom('roadmapSteps').where('roadmapId', '=', roadmapId).execute();
  await tx.db.insertInto('roadmapSteps').values(rows).execute();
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
  const { id } = await tx.db
    .insertInto('roadmaps')
    .values({ ...content, id: createId(), userId, idempotencyKey, createdAt: tx.now })
    .onConflict((conflict) => conflict.columns(['userId', 'idempotencyKey']).doUpdateSet(content))
    .returning('id')
    .executeTakeFirstOrThrow();
  await assertRoadmapCountWithinLimit(tx, userId);

  const key = { roadmapId: id, userId };
  await replaceSteps(tx, key, steps);
  await awardBadge(tx, userId, 'firstRoadmap');
  return key;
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
