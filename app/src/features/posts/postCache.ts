import type { Post } from '@reading-habit/core/posts/contract';
import type { QueryClient } from '@tanstack/react-query';
import { getListCache } from '../../services/listCache';
import { createQueryFilter } from '../../services/queryKeys';

const POST_LIST_NAMES = ['listPosts', 'listBookPosts', 'listThoughts'] as const;

/** Matches every query that holds posts. */
export const POST_QUERY_FILTERS = [...POST_LIST_NAMES, 'getPost' as const].map((name) =>
  createQueryFilter(name),
);

export function cacheNewPost(queryClient: QueryClient, post: Post): void {
  getListCache(queryClient, 'listPosts', { feed: 'all' }).upsertItem(post);
  if (post.book) {
    getListCache(queryClient, 'listBookPosts', { bookId: post.book.id }).upsertItem(post);
  }
}

/** Updates every cached copy, so that a list shows the change after going back to it. */
export function updateCachedPost(
  queryClient: QueryClient,
  postId: string,
  update: (post: Post) => Post,
): void {
  updateListedPost(queryClient, postId, update);
  queryClient.setQueriesData<Post>(
    createQueryFilter('getPost', { postId }),
    (post) => post && update(post),
  );
}

export function updateListedPost(
  queryClient: QueryClient,
  postId: string,
  update: (post: Post) => Post,
): void {
  for (const name of POST_LIST_NAMES) getListCache(queryClient, name).updateItem(postId, update);
}

export function removeListedPost(queryClient: QueryClient, postId: string): void {
  for (const name of POST_LIST_NAMES) getListCache(queryClient, name).removeItem(postId);
}
