import { createNotFoundError } from '@reading-habit/core/errors';
import type { Profile, ProfileReview } from '@reading-habit/core/readers/contract';
import { RECENT_REVIEW_COUNT } from '@reading-habit/core/readers/rules';
import { findVisibleBooks } from '../books/queries';
import type { Db } from '../db/database';
import { prepareQuery } from '../db/preparedQuery';
import { selectRelatedReaderCount } from '../follows/queries';
import { selectVisibleReviews, toReview } from '../reviews/queries';
import { selectEarnedBadges } from '../rewards/queries';
import { isProfileVisibleTo, type ViewerParams } from '../visibility/readers';
import { READER_SUMMARY_COLUMNS, toReaderSummary } from './summaries';

type ProfileParams = ViewerParams & { userId: string };

const selectVisibleProfile = prepareQuery((db, params: ProfileParams) =>
  db
    .selectFrom('users')
    .select(['users.id', 'users.bio', ...READER_SUMMARY_COLUMNS])
    .select((eb) => [
      selectRelatedReaderCount(db, 'followers', params).as('followerCount'),
      selectRelatedReaderCount(db, 'following', params).as('followingCount'),
      selectRelatedReaderCount(db, 'friends', params).as('friendCount'),
      eb
        .selectFrom('follows')
        .select('follows.createdAt')
        .where('follows.userId', '=', params.userId)
        .where('follows.followeeId', '=', params.viewerId)
        .as('followedViewerAt'),
    ])
    .where('users.id', '=', params.userId)
    .where(isProfileVisibleTo('users.id', params)),
);

const selectVisibleProfileId = prepareQuery((db, params: ProfileParams) =>
  db
    .selectFrom('users')
    .select('users.id')
    .where('users.id', '=', params.userId)
    .where(isProfileVisibleTo('users.id', params)),
);

const selectRecentReviews = prepareQuery((db, params: ProfileParams) =>
  selectVisibleReviews(db, params)
    .where('reviews.userId', '=', params.userId)
    .orderBy('reviews.createdAt', 'desc')
    .orderBy('reviews.id', 'desc')
    .limit(RECENT_REVIEW_COUNT),
);

async function listRecentReviews(db: Db, params: ProfileParams): Promise<ProfileReview[]> {
  const rows = await selectRecentReviews(db, params);
  const bookIds = rows.map(({ bookId }) => bookId);
  const booksById = await findVisibleBooks(db, bookIds, null);
  return rows.flatMap((row) => {
    const book = booksById.get(row.bookId);
    return book ? { book, ...toReview(row) } : [];
  });
}

export async function isProfileVisible(db: Db, params: ProfileParams): Promise<boolean> {
  const rows = await selectVisibleProfileId(db, params);
  return rows.length > 0;
}

export async function getProfile(db: Db, userId: string, viewerId: string): Promise<Profile> {
  const params = { userId, viewerId };
  const [row] = await selectVisibleProfile(db, params);
  if (!row) throw createNotFoundError('reader', userId);

  const badges = await selectEarnedBadges(db, { userId });
  return {
    ...toReaderSummary(row),
    bio: row.bio,
    badges: badges.map(({ code }) => ({ code })),
    counts: {
      followers: row.followerCount,
      following: row.followingCount,
      friends: row.friendCount,
    },
    followsViewer: row.followedViewerAt !== null,
    hidden: row.authorProfileHidden === 1,
    recentReviews: await listRecentReviews(db, params),
  };
}
