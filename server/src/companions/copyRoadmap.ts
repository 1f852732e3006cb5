import type { Step } from '@reading-habit/core/roadmaps/contract';
import { lockUser } from '../accounts/queries';
import { findVisibleBooks } from '../books/queries';
import { LogWriter } from '../log/LogWriter';
import type { RoadmapKey } from '../roadmaps/queries';
import { createRoadmap } from '../roadmaps/writes';
import type { Transaction } from '../transaction';
import { getSharedRoadmap } from './sharedRoadmaps';

/** Gives the user their own copy of each private book in `steps`, unless they have one. */
async function copyPrivateBooks(tx: Transaction, userId: string, steps: Step[]): Promise<void> {
  const bookIds = steps.map(({ bookId }) => bookId);
  const existingBooks = await findVisibleBooks(tx.db, bookIds, userId);
  const newBooks = steps
    .filter(({ bookId }) => !existingBooks.has(bookId))
    .map(({ book: { coverUrl, ...fields } }) => ({ ...fields, updatedAt: tx.now, deleted: false }));
  if (newBooks.length === 0) return;

  const writer = await LogWriter.open(tx, userId, newBooks.length);
  await writer.addPrivateBooks(newBooks);
  await writer.close();
}

export async function copyRoadmap(
  tx: Transaction,
  userId: string,
  { roadmapId, idempotencyKey }: { roadmapId: string; idempotencyKey?: string },
): Promise<RoadmapKey> {
  await lockUser(tx, userId);
  const { title, steps } = await getSharedRoadmap(tx.db, { roadmapId, viewerId: userId });
  await copyPrivateBooks(tx, userId, steps);
  return createRoadmap(tx, userId, { idempotencyKey, title, steps });
}
