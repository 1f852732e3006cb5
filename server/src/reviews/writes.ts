import type { Review, ReviewDraft } from '@reading-habit/core/reviews/contract';
import { lockUser } from '../accounts/queries';
import { createId } from '../db/ids';
import { prepareQuery } from '../db/preparedQuery';
import { awardPoints } from '../rewards/ledger';
import type { Transaction } from '../transaction';
import { publishContentEvent } from '../visibility/filter';
import { findOwnReview, type ReviewKey } from './queries';
import type { ReviewRow } from './tables';
import { isPublicReview, updateReviewTotals } from './totals';

// A no-op update, because SQLite has no SELECT FOR UPDATE.
const lockReviewRow = prepareQuery((db, key: ReviewKey) =>
  db
    .updateTable('reviews')
    .set((eb) => ({ hidden: eb.ref('hidden') }))
    .where('userId', '=', key.userId)
    .where('bookId', '=', key.bookId)
    .returningAll(),
);

const upsertReviewRow = prepareQuery((db, row: ReviewRow) => {
  const mutableColumns = {
    text: row.text,
    rating: row.rating,
    isSpoiler: row.isSpoiler,
    hidden: row.hidden,
    createdAt: row.createdAt,
    deletedAt: row.deletedAt,
  };
  return db
    .insertInto('reviews')
    .values({ id: row.id, userId: row.userId, bookId: row.bookId, ...mutableColumns })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(mutableColumns));
});

/**
 * Replaces the locked row `previous` with `current`, updates the book's totals and publishes the
 * change. Returns the review as its author now sees it.
 */
async function writeReview(
  tx: Transaction,
  previous: ReviewRow | undefined,
  current: ReviewRow,
): Promise<Review | null> {
  await upsertReviewRow(tx.db, current);
  const review = await findOwnReview(tx.db, current);
  const stats = await updateReviewTotals(tx, previous, current);

  const countDelta =
    Number(isPublicReview(current)) - Number(previous !== undefined && isPublicReview(previous));
  const topic = `book:${current.bookId}` as const;
  if (review)
    await publishContentEvent(tx, current, topic, {
      type: 'review.saved',
      review,
      stats,
      countDelta,
    });
  if (previous && !isPublicReview(current)) {
    await publishContentEvent(tx, previous, topic, {
      type: 'review.removed',
      reviewId: current.id,
      stats,
      countDelta,
    });
  }
  return review;
}

/** An edit keeps `id`, `hidden` and `createdAt`. A rewrite after deletion gets a new `createdAt`. */
export async function saveReview(
  tx: Transaction,
  key: ReviewKey,
  { text, rating, isSpoiler }: ReviewDraft,
): Promise<Review> {
  // A first review has no row to lock yet.
  await lockUser(tx, key.userId);
  await awardPoints(tx, { userId: key.userId, reason: 'review', source: key.bookId });
  const [previous] = await lockReviewRow(tx.db, key);
  const review = await writeReview(tx, previous, {
    ...key,
    id: previous?.id ?? createId(),
    text,
    rating,
    isSpoiler: isSpoiler ? 1 : 0,
    hidden: previous?.hidden ?? 0,
    createdAt: previous?.deletedAt === null ? previous.createdAt : tx.now,
    deletedAt: null,
  });
  if (!review) throw new Error(`User ${key.userId} cannot read their review of book ${key.bookId}`);
  return review;
}

/** Idempotent. The points that the review earned stay. */
export async function deleteReview(tx: Transaction, key: ReviewKey): Promise<void> {
  const [previous] = await lockReviewRow(tx.db, key);
  if (!previous || previous.deletedAt !== null) return;
  await writeReview(tx, previous, { ...previous, text: '', rating: null, deletedAt: tx.now });
}

/** Idempotent. On a deleted review, it decides whether a later rewrite is hidden. */
export async function setReviewHidden(
  tx: Transaction,
  key: ReviewKey,
  isHidden: boolean,
): Promise<void> {
  const hidden = isHidden ? 1 : 0;
  const [previous] = await lockReviewRow(tx.db, key);
  if (!previous || previous.hidden === hidden) return;
  await writeReview(tx, previous, { ...previous, hidden });
}
