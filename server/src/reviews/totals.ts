import type { ReviewStats } from '@reading-habit/core/reviews/contract';
import { calculateAverageRating } from '@reading-habit/core/reviews/rules';
import type { Db } from '../db/database';
import { prepareQuery } from '../db/preparedQuery';
import type { Transaction } from '../transaction';
import { isPublic } from '../visibility/filter';
import { selectBlockedUserIds, selectBlockFilterIds } from '../visibility/readers';
import type { BookViewerParams } from './queries';
import type { ReviewRow, ReviewTables, ReviewTotals } from './tables';

const ZERO_TOTALS: ReviewTotals = { reviewCount: 0, ratingCount: 0, ratingSum: 0 };

const selectTotals = prepareQuery((db, params: BookViewerParams) =>
  db
    .selectFrom('reviewTotals')
    .selectAll()
    .select((eb) => eb.exists(selectBlockFilterIds(params)).as('hasBlocks'))
    .where('bookId', '=', params.bookId),
);

const selectBlockedReviews = prepareQuery((db, params: BookViewerParams) =>
  db
    .selectFrom('reviews')
    .selectAll()
    .where('userId', 'in', selectBlockedUserIds(params.viewerId))
    .where('bookId', '=', params.bookId),
);

const incrementTotals = prepareQuery((db, delta: ReviewTables['reviewTotals']) =>
  db
    .insertInto('reviewTotals')
    .values({
      bookId: delta.bookId,
      reviewCount: delta.reviewCount,
      ratingCount: delta.ratingCount,
      ratingSum: delta.ratingSum,
    })
    .onConflict((conflict) =>
      conflict.column('bookId').doUpdateSet((eb) => ({
        reviewCount: eb('reviewTotals.reviewCount', '+', delta.reviewCount),
        ratingCount: eb('reviewTotals.ratingCount', '+', delta.ratingCount),
        ratingSum: eb('reviewTotals.ratingSum', '+', delta.ratingSum),
      })),
    )
    .returningAll(),
);

export function isPublicReview(review: ReviewRow): boolean {
  return review.deletedAt === null && isPublic(review);
}

function getContribution(review: ReviewRow | undefined): ReviewTotals {
  if (!review || !isPublicReview(review)) return ZERO_TOTALS;
  if (review.rating === null) return { ...ZERO_TOTALS, reviewCount: 1 };
  return { reviewCount: 1, ratingCount: 1, ratingSum: review.rating };
}

function toReviewStats({ reviewCount, ratingCount, ratingSum }: ReviewTotals): ReviewStats {
  return { reviewCount, averageRating: calculateAverageRating(ratingSum, ratingCount) };
}

function subtractTotals(left: ReviewTotals, right: ReviewTotals): ReviewTotals {
  return {
    reviewCount: left.reviewCount - right.reviewCount,
    ratingCount: left.ratingCount - right.ratingCount,
    ratingSum: left.ratingSum - right.ratingSum,
  };
}

/** Omits the reviews that a block keeps from `viewerId`. */
export async function getReviewStats(
  db: Db,
  params: BookViewerParams,
): Promise<ReviewStats & { publicReviewCount: number }> {
  const [row] = await selectTotals(db, params);
  const totals: ReviewTotals = row ?? ZERO_TOTALS;
  const blockedReviews = row?.hasBlocks ? await selectBlockedReviews(db, params) : [];
  const visibleTotals = blockedReviews.map(getContribution).reduce(subtractTotals, totals);
  return { publicReviewCount: totals.reviewCount, ...toReviewStats(visibleTotals) };
}

/** Applies the difference between two versions of a review, and returns the book's new stats. */
export async function updateReviewTotals(
  tx: Transaction,
  previous: ReviewRow | undefined,
  current: ReviewRow,
): Promise<ReviewStats> {
  const delta = subtractTotals(getContribution(current), getContribution(previous));
  const [totals = ZERO_TOTALS] = await incrementTotals(tx.db, {
    bookId: current.bookId,
    ...delta,
  });
  return toReviewStats(totals);
}
