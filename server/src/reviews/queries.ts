import type { Page, PageInput } from '@reading-habit/core/paging';
import type { Review } from '@reading-habit/core/reviews/contract';
import type { SelectQueryBuilder } from 'kysely';
import { AUTHOR_COLUMNS, toAuthor, type AuthorRow } from '../accounts/authors';
import type { Db } from '../db/database';
import { limitToPage, toPage, toPageParams, type PageParams } from '../db/paging';
import { prepareQuery } from '../db/preparedQuery';
import type { Schema } from '../db/schema';
import { isVisibleTo, type ViewerParams } from '../visibility/filter';
import type { ReviewRow } from './tables';

/** A reader has at most one review of a book. */
export interface ReviewKey {
  userId: string;
  bookId: string;
}

export type BookViewerParams = ViewerParams & { bookId: string };

type VisibleReviewRow = Omit<ReviewRow, 'userId' | 'deletedAt'> & AuthorRow;

const REVIEW_COLUMNS = [
  'reviews.id',
  'reviews.bookId',
  'reviews.text',
  'reviews.rating',
  'reviews.isSpoiler',
  'reviews.hidden',
  'reviews.createdAt',
] as const;

/** The base of every query that returns reviews to a client. */
export function selectVisibleReviews(
  db: Db,
  params: ViewerParams,
): SelectQueryBuilder<Schema, 'reviews', VisibleReviewRow> {
  return db
    .selectFrom('reviews')
    .leftJoin('users', 'users.id', 'reviews.userId')
    .select(REVIEW_COLUMNS)
    .select(AUTHOR_COLUMNS)
    .where('reviews.deletedAt', 'is', null)
    .where(isVisibleTo('reviews', params, 'users.id'));
}

export function toReview(row: VisibleReviewRow): Review {
  return {
    id: row.id,
    bookId: row.bookId,
    text: row.text,
    rating: row.rating,
    isSpoiler: row.isSpoiler === 1,
    hidden: row.hidden === 1,
    createdAt: row.createdAt,
    author: toAuthor(row),
  };
}

const selectReviewPage = prepareQuery((db, params: BookViewerParams & PageParams) =>
  selectVisibleReviews(db, params)
    .where('reviews.bookId', '=', params.bookId)
    .$call(limitToPage('reviews.createdAt', 'reviews.id', params)),
);

const selectOwnReview = prepareQuery((db, key: ReviewKey) =>
  selectVisibleReviews(db, { viewerId: key.userId })
    .where('reviews.userId', '=', key.userId)
    .where('reviews.bookId', '=', key.bookId),
);

export async function listBookReviews(
  db: Db,
  params: BookViewerParams,
  pageInput: PageInput,
): Promise<Page<Review>> {
  const rows = await selectReviewPage(db, { ...params, ...toPageParams(pageInput) });
  return toPage(rows, pageInput, toReview);
}

/** Returns the review as its author sees it. */
export async function findOwnReview(db: Db, key: ReviewKey): Promise<Review | null> {
  const [row] = await selectOwnReview(db, key);
  return row ? toReview(row) : null;
}
