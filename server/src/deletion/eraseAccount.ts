import { eraseLog } from '../log/eraseLog';
import { erasePosts } from '../posts/erasePosts';
import { lockReader } from '../readers/locks';
import { incrementStoredCounts } from '../readers/storedCounts';
import { deleteReview } from '../reviews/writes';
import type { Transaction } from '../transaction';
import { anonymiseReports } from './anonymiseReports';

async function deleteReviews(tx: Transaction, userId: string): Promise<void> {
  const reviewKeys = await tx.db
    .selectFrom('reviews')
    .select(['userId', 'bookId'])
    .where('userId', '=', userId)
    .orderBy('bookId')
    .execute();
  for (const key of reviewKeys) await deleteReview(tx, key);
}

/** The rows outlive the account until `deleteExpiredPhotosJob` has deleted their files. */
async function expirePhotos(tx: Transaction, ownerId: string): Promise<void> {
  await tx.db
    .updateTable('photos')
    .set({ targetType: null, targetId: null, expiresAt: tx.now })
    .where('ownerId', '=', ownerId)
    .execute();
}

/**
 * Idempotent. Most tables cascade from `users`. The steps before that deletion cover the rest:
 * stored counts, rows that stay without an author, and files.
 */
export async function eraseAccount(tx: Transaction, userId: string): Promise<void> {
  const user = await lockReader(tx, userId);
  if (!user) return;

  await eraseLog(tx, userId);
  await deleteReviews(tx, userId);
  await erasePosts(tx, userId, user.postErasureMode);
  // A suspension has subtracted the reader already.
  if (user.suspendedAt === null) await incrementStoredCounts(tx, userId, -1);
  await anonymiseReports(tx, userId);
  await expirePhotos(tx, userId);
  await tx.db.deleteFrom('users').where('id', '=', userId).execute();
}
