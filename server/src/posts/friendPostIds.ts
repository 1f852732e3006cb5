// A plain join either scans all posts by time, which is slow for a reader with few friends, or sorts
// all the friends' posts, which is slow for one with many. Both strategies here have a cost that
// follows the number of friends, however many posts exist.
import { sql, type Expression, type RawBuilder } from 'kysely';
import { isOlderThanCursor, type PageParams } from '../db/paging';
import { isVisibleTo } from '../visibility/filter';
import { isAuthorVisibleTo } from '../visibility/readers';

/** Scanning this many index entries costs less than one seek of a friend's newest post. */
const SCANNED_POSTS_PER_FRIEND = 10;

export type FeedParams = PageParams & { viewerId: string };

function selectFriendIds({ viewerId }: FeedParams): RawBuilder<string> {
  return sql`(select "followeeId" as id from follows where "userId" = ${viewerId} and "isMutual" = 1)`;
}

/**
 * Finds the start of the page among everybody's newest posts. With many friends, that is all of it.
 * IS TRUE stops both planners from turning the filter into a join, which would lose the order.
 */
function scanNewestPosts(params: FeedParams): RawBuilder<string> {
  return sql`
    select id from (
      select id, "createdAt", hidden, "userId" from posts
      where ${isOlderThanCursor('createdAt', 'id', params)}
      order by "createdAt" desc, id desc
      limit (select count(*) * ${SCANNED_POSTS_PER_FRIEND} from ${selectFriendIds(params)} as friend)
    ) as posts
    where ("userId" in ${selectFriendIds(params)}) is true and ${isVisibleTo('posts', params)}
    order by "createdAt" desc, id desc
    limit ${params.rowLimit}`;
}

/**
 * Finds the whole page, with one seek in `postsByUser` per friend and about `rowLimit` squared more
 * entries of it:
 *
 * 1. Find the time of each friend's newest post after the cursor.
 * 2. Keep the `rowLimit` most recent friends, and ties. No other friend can have a post on the page.
 * 3. Merge the newest `rowLimit` posts of each. The time range stands in for LATERAL, which SQLite
 *    lacks, and CROSS JOIN fixes SQLite's join order. Unless `candidates` is materialized,
 *    PostgreSQL answers the final ORDER BY by scanning all posts by time.
 *
 * `isRequired` is a table of its own, because SQLite would test it in a WHERE once per friend.
 */
function mergeFriendPosts(params: FeedParams, isRequired: Expression<boolean>): RawBuilder<string> {
  const isPostOfFriend = sql`posts."userId" = friend.id and posts.hidden = 0
    and ${isOlderThanCursor('posts.createdAt', 'posts.id', params)}`;
  const newestPostTime = sql`select "createdAt" from posts where ${isPostOfFriend}
    order by "createdAt" desc limit 1`;
  return sql`
    with friends as materialized (
      select id, (${newestPostTime}) as "newestAt"
      from (select 1 where ${isRequired}) as guard cross join ${selectFriendIds(params)} as friend
      where ${isAuthorVisibleTo('friend.id', params)}
    ),
    candidates as materialized (
      select posts.id, posts."createdAt" from friends as friend cross join posts
      where friend."newestAt" >= coalesce((
          select "newestAt" from friends where "newestAt" is not null
          order by "newestAt" desc limit 1 offset ${params.rowLimit}
        ), 0)
        and ${isPostOfFriend}
        and posts."createdAt" >= coalesce((${newestPostTime} offset ${params.rowLimit}), 0)
    )
    select id from candidates order by "createdAt" desc, id desc limit ${params.rowLimit}`;
}

/** Selects the ids of one page of the Friends feed. An id can appear twice. */
export function selectFriendPostIds(params: FeedParams): RawBuilder<string> {
  const isScanIncomplete = sql<boolean>`(select count(*) from scanned) < ${params.rowLimit}`;
  return sql`(
    with scanned as materialized (${scanNewestPosts(params)})
    select id from scanned
    union all select id from (${mergeFriendPosts(params, isScanIncomplete)}) as merged
  )`;
}
