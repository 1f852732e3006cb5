import { prepareQuery } from '../db/preparedQuery';
import { isVisibleTo, type ViewerParams } from '../visibility/filter';

// These queries read reviews and published roadmaps, and never a log. Those over other readers
// apply the limit before the visibility filter, so each reads at most SAMPLE_SIZE rows.

const SAMPLE_SIZE = 30;
/** How many books of the viewer's reviews, and of their published roadmaps, are looked up. */
const MAX_SOURCE_BOOKS = 8;

type BookParams = ViewerParams & { bookId: string };

export const selectOwnReviews = prepareQuery((db, params: ViewerParams) =>
  db
    .selectFrom('reviews')
    .innerJoin('books', 'books.id', 'reviews.bookId')
    .select(['bookId', 'title', 'rating'])
    .where('userId', '=', params.viewerId)
    .where('deletedAt', 'is', null)
    .where('hidden', '=', 0)
    .orderBy('reviews.createdAt', 'desc')
    .limit(MAX_SOURCE_BOOKS),
);

// A cross join fixes the join order on SQLite, so the query starts from the viewer's roadmaps.
export const selectOwnPublishedBooks = prepareQuery((db, params: ViewerParams) =>
  db
    .selectFrom('roadmaps')
    .crossJoin('roadmapSteps')
    .crossJoin('books')
    .select(['bookId', 'books.title'])
    .where('userId', '=', params.viewerId)
    .whereRef('roadmapId', '=', 'roadmaps.id')
    .whereRef('books.id', '=', 'bookId')
    .where('roadmaps.publishedAt', 'is not', null)
    .where('ownerId', 'is', null)
    .orderBy('roadmaps.createdAt', 'desc')
    .orderBy('position')
    .limit(MAX_SOURCE_BOOKS),
);

export const selectBookReviewers = prepareQuery((db, params: BookParams) => {
  const sample = db
    .selectFrom('reviews')
    .select(['userId', 'hidden', 'rating'])
    .where('bookId', '=', params.bookId)
    .where('deletedAt', 'is', null)
    .orderBy('createdAt', 'desc')
    .limit(SAMPLE_SIZE);
  return db
    .selectFrom(sample.as('reviews'))
    .select(['userId', 'rating'])
    .where(isVisibleTo('reviews', params));
});

export const selectBookPublishers = prepareQuery((db, params: BookParams) => {
  const sample = db
    .selectFrom('roadmapSteps')
    .select('roadmapId')
    .where('bookId', '=', params.bookId)
    .where('publishedAt', 'is not', null)
    .orderBy('publishedAt', 'desc')
    .limit(SAMPLE_SIZE);
  return db
    .selectFrom('roadmaps')
    .select('userId')
    .where('id', 'in', sample)
    .where(isVisibleTo('roadmaps', params));
});

export const selectLatestPublishers = prepareQuery((db, params: ViewerParams) => {
  const sample = db
    .selectFrom('roadmaps')
    .select(['userId', 'hidden', 'title'])
    .where('publishedAt', 'is not', null)
    .orderBy('publishedAt', 'desc')
    .limit(SAMPLE_SIZE);
  return db
    .selectFrom(sample.as('roadmaps'))
    .select(['userId', 'title'])
    .where(isVisibleTo('roadmaps', params));
});

export const selectLatestReviewers = prepareQuery((db, params: ViewerParams) => {
  // Ids are time-ordered, so the primary key serves this order.
  const sample = db
    .selectFrom('reviews')
    .select(['userId', 'hidden', 'bookId', 'deletedAt'])
    .orderBy('id', 'desc')
    .limit(SAMPLE_SIZE);
  return db
    .selectFrom(sample.as('reviews'))
    .crossJoin('books')
    .select(['userId', 'title'])
    .whereRef('books.id', '=', 'bookId')
    .where('deletedAt', 'is', null)
    .where(isVisibleTo('reviews', params));
});
