import type { Page, PageInput } from '@reading-habit/core/paging';
import type { FeedName, Post } from '@reading-habit/core/posts/contract';
import type { SelectQueryBuilder } from 'kysely';
import type { Db } from '../db/database';
import { isOlderThanCursor, toPage, toPageParams } from '../db/paging';
import { prepareQuery } from '../db/preparedQuery';
import type { Schema } from '../db/schema';
import { selectFriendPostIds, type FeedParams } from './friendPostIds';
import { findLinkedBooks, selectVisiblePosts, toPost, type VisiblePostRow } from './queries';

type PostQuery = SelectQueryBuilder<Schema, 'posts', VisiblePostRow>;

function selectNewestPosts(db: Db, params: FeedParams): PostQuery {
  return selectVisiblePosts(db, params)
    .orderBy('posts.createdAt', 'desc')
    .orderBy('posts.id', 'desc');
}

/** Omits thoughts. Among the feeds, only Friends shows them. */
function selectPostPage(db: Db, params: FeedParams): PostQuery {
  return selectNewestPosts(db, params)
    .where('posts.percent', 'is', null)
    .where(isOlderThanCursor('posts.createdAt', 'posts.id', params))
    .limit(params.rowLimit);
}

const FEED_QUERIES = {
  all: prepareQuery(selectPostPage),
  friends: prepareQuery((db, params: FeedParams) =>
    selectNewestPosts(db, params).where('posts.id', 'in', selectFriendPostIds(params)),
  ),
};

const selectBookPostPage = prepareQuery((db, params: FeedParams & { bookId: string }) =>
  selectPostPage(db, params).where('posts.bookId', '=', params.bookId),
);

async function toPostPage(
  db: Db,
  rows: VisiblePostRow[],
  pageInput: PageInput,
): Promise<Page<Post>> {
  const booksById = await findLinkedBooks(db, rows);
  return toPage(rows, pageInput, (row) => toPost(row, booksById));
}

export async function listFeedPosts(
  db: Db,
  { feed, viewerId }: { feed: FeedName; viewerId: string },
  pageInput: PageInput,
): Promise<Page<Post>> {
  const rows = await FEED_QUERIES[feed](db, { viewerId, ...toPageParams(pageInput) });
  return toPostPage(db, rows, pageInput);
}

export async function listBookPosts(
  db: Db,
  params: { bookId: string; viewerId: string },
  pageInput: PageInput,
): Promise<Page<Post>> {
  const rows = await selectBookPostPage(db, { ...params, ...toPageParams(pageInput) });
  return toPostPage(db, rows, pageInput);
}
