import type { ReaderSuggestion } from '@reading-habit/core/readerSuggestions/contract';
import {
  compareRatings,
  type SuggestionReasonType,
} from '@reading-habit/core/readerSuggestions/rules';
import { selectJoinedRoadmaps } from '../companions/sharedRoadmaps';
import type { Db } from '../db/database';
import {
  selectBookPublishers,
  selectBookReviewers,
  selectLatestPublishers,
  selectLatestReviewers,
  selectOwnPublishedBooks,
  selectOwnReviews,
} from './queries';

/** One reason to suggest a reader. A reader can have several. */
export interface Match {
  userId: string;
  reason: ReaderSuggestion['reason'];
}

interface SourceBook {
  bookId: string;
  title: string;
}

function toMatches(type: SuggestionReasonType, rows: { userId: string; title: string }[]): Match[] {
  return rows.map(({ userId, title }) => ({ userId, reason: { type, title } }));
}

async function matchReviewers(
  db: Db,
  viewerId: string,
  { bookId, title, rating }: SourceBook & { rating: number | null },
): Promise<Match[]> {
  const reviews = await selectBookReviewers(db, { viewerId, bookId });
  return reviews.flatMap((review) => {
    const type = compareRatings(rating, review.rating);
    return type ? [{ userId: review.userId, reason: { type, title } }] : [];
  });
}

async function matchPublishers(
  db: Db,
  viewerId: string,
  { bookId, title }: SourceBook,
): Promise<Match[]> {
  const roadmaps = await selectBookPublishers(db, { viewerId, bookId });
  const reason = { type: 'publishedRoadmapWithBook', title } as const;
  return roadmaps.map(({ userId }) => ({ userId, reason }));
}

/** Includes the latest publishers and reviewers, so that a new reader gets suggestions too. */
export async function findMatches(db: Db, viewerId: string): Promise<Match[]> {
  const params = { viewerId };
  const reviews = await selectOwnReviews(db, params);
  const publishedBooks = await selectOwnPublishedBooks(db, params);
  const booksById = new Map([...reviews, ...publishedBooks].map((book) => [book.bookId, book]));
  const bookMatches = await Promise.all([
    ...reviews.map((review) => matchReviewers(db, viewerId, review)),
    ...[...booksById.values()].map((book) => matchPublishers(db, viewerId, book)),
  ]);
  return [
    ...bookMatches.flat(),
    ...toMatches('publishedJoinedRoadmap', await selectJoinedRoadmaps(db, params)),
    ...toMatches('publishedRoadmap', await selectLatestPublishers(db, params)),
    ...toMatches('reviewedBook', await selectLatestReviewers(db, params)),
  ];
}
