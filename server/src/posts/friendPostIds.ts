import { sql, type Expression, type SelectQueryBuilder } from 'kysely';
import type { Db } from '../db/database';
import { isOlderThanCursor, type PageParams } from '../db/paging';
import type { Schema } from '../db/schema';
import { isVisibleTo } from '../visibility/filter';

export type FeedParams = PageParams & { viewerId: string };

/** The visible posts after the cursor, newest first, of the enclosing query's `friend`. */
function selectPostsOfFriend(
  db: Db,
  params: FeedParams,
): SelectQueryBuilder<Schema, 'posts', { createdAt: number }> {
  return db
    .selectFrom('posts')
    .select('posts.createdAt')
    .where(isCandidatePost(params))
    .orderBy('posts.createdAt', 'desc');
}

function isCandidatePost(params: FeedParams): Expression<boolean> {
  return sql<boolean>`${sql.ref('posts.userId')} = ${sql.ref('friend.id')}
    and ${isOlderThanCursor('posts.createdAt', 'posts.id', params)}
    and ${isVisibleTo('posts', params)}`;
}

/**
 * Selects the ids of one page of the Friends feed.
 *
 * A plain join either scans all posts by time, which is slow for a reader with few friends, or sorts
 * all the friends' posts, which is slow for one with many. This costs one seek in `postsByUser` per
 * friend, and then reads about `rowLimit` squared entries of it, however many posts exist:
 *
 * 1. Find the time of each friend's newest post after the cursor.
 * 2. Keep the `rowLimit` most recent friends, and ties. No other friend can have a post on the page.
 * 3. Merge the newest `rowLimit` posts of each. The time range stands in for LATERAL, which SQLite
 *    lacks, and CROSS JOIN fixes SQLite's join order. Unless `candidates` is materialized,
 *    PostgreSQL answers the final ORDER BY by scanning all posts by time.
 */
export function selectFriendPostIds(db: Db, params: FeedParams): Expression<string> {
  const newestPostTime = selectPostsOfFriend(db, params).limit(1);
  const pageEndPostTime = newestPostTime.offset(params.rowLimit);
  return db
    .with(
      (cte) => cte('friends').materialized(),
      (query) =>
        query
          .selectFrom(
            query
              .selectFrom('follows')
              .select('followeeId as id')
              .where('userId', '=', params.viewerId)
              .where('isMutual', '=', 1)
              .as('friend'),
          )
          .select(['friend.id', newestPostTime.as('newestAt')]),
    )
    .with('rankedFriends', (query) =>
      query
        .selectFrom('friends')
        .select(['id', sql<number>`rank() over (order by "newestAt" desc)`.as('recencyRank')])
        .where('newestAt', 'is not', null),
    )
    .with(
      (cte) => cte('recentFriends').materialized(),
      (query) =>
        query
          .selectFrom('rankedFriends as friend')
          .select(['friend.id', sql<number>`coalesce(${pageEndPostTime}, 0)`.as('oldestAt')])
          .where('recencyRank', '<=', params.rowLimit),
    )
    .with(
      (cte) => cte('candidates').materialized(),
      (query) =>
        query
          .selectFrom('recentFriends as friend')
          .crossJoin('posts')
          .select(['posts.id', 'posts.createdAt'])
          .where(isCandidatePost(params))
          .whereRef('posts.createdAt', '>=', 'friend.oldestAt'),
    )
    .selectFrom('candidates')
    .select('id')
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(params.rowLimit)
    .$asScalar();
}
