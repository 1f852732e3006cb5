import { ApiError, createNotFoundError } from '@reading-habit/core/errors';
import type { StepInput } from '@reading-habit/core/roadmaps/contract';
import { MAX_ROADMAP_STEPS } from '@reading-habit/core/roadmaps/rules';
import { findVisibleBooks } from '../books/queries';
import type { Db } from '../db/database';
import type { Transaction } from '../transaction';
import { selectSteps } from './queries';
import type { RoadmapRow, RoadmapStepRow } from './tables';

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

/** Throws `confirmation_required` unless every book is in the catalogue. */
export async function assertNoPrivateBooks(db: Db, bookIds: string[]): Promise<void> {
  const catalogueBooks = await findVisibleBooks(db, bookIds, null);
  const privateId = bookIds.find((bookId) => !catalogueBooks.has(bookId));
  if (!privateId) return;
  const message = `Book "${privateId}" is private: set sharePrivateBooks to share its title and authors`;
  throw new ApiError('confirmation_required', message);
}

/** The transaction must already hold the roadmap's lock. */
export async function replaceSteps(
  tx: Transaction,
  { id: roadmapId, userId, publishedAt }: RoadmapRow,
  { steps, sharePrivateBooks }: { steps: StepInput[]; sharePrivateBooks?: boolean },
): Promise<void> {
  await assertValidSteps(tx, userId, steps);
  const previousSteps = await selectSteps(tx.db, { roadmapId });
  const addedAtByBookId = new Map(previousSteps.map(({ id, addedAt }) => [id, addedAt]));
  if (publishedAt !== null && !sharePrivateBooks) {
    const newBookIds = steps.map(({ bookId }) => bookId).filter((id) => !addedAtByBookId.has(id));
    await assertNoPrivateBooks(tx.db, newBookIds);
  }

  const rows = steps.map(({ bookId, reason, isRelated }, position): RoadmapStepRow => ({
    roadmapId,
    bookId,
    position,
    reason: reason || null,
    isRelated: isRelated ? 1 : 0,
    addedAt: addedAtByBookId.get(bookId) ?? tx.now,
    publishedAt,
  }));
  await tx.db.deleteFrom('roadmapSteps').where('roadmapId', '=', roadmapId).execute();
  await tx.db.insertInto('roadmapSteps').values(rows).execute();
}
