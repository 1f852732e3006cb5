import { selectVisibleReviews } from '../../reviews/queries';
import { setReviewHidden } from '../../reviews/writes';
import type { TargetAdapter } from './adapter';

export const reviewTarget: TargetAdapter = {
  async findContent(db, reviewId) {
    const review = await db
      .selectFrom('reviews')
      .leftJoin('books', 'books.id', 'reviews.bookId')
      .select(['reviews.userId', 'reviews.text', 'reviews.rating', 'books.title'])
      .where('reviews.id', '=', reviewId)
      .where('reviews.deletedAt', 'is', null)
      .executeTakeFirst();
    if (!review) return undefined;
    return {
      authorId: review.userId,
      context: review.title,
      snapshot: { text: review.text, rating: review.rating, photos: [] },
    };
  },

  async isVisible(db, reviewId, viewerId) {
    const review = await selectVisibleReviews(db, { viewerId })
      .where('reviews.id', '=', reviewId)
      .executeTakeFirst();
    return review !== undefined;
  },

  listByAuthor: (db, userId) =>
    db.selectFrom('reviews').select('id').where('userId', '=', userId).execute(),

  async setHidden(tx, reviewId, isHidden) {
    const key = await tx.db
      .selectFrom('reviews')
      .select(['userId', 'bookId'])
      .where('id', '=', reviewId)
      .executeTakeFirst();
    if (key) await setReviewHidden(tx, key, isHidden);
  },
};
