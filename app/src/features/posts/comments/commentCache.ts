import type { Page } from '@reading-habit/core/paging';
import type { PostComment } from '@reading-habit/core/posts/contract';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { getListCache } from '../../../services/listCache';
import { upsertOrderedItem } from '../../../services/orderedPages';
import { createQueryFilter } from '../../../services/queryKeys';
import { updateCachedPost } from '../postCache';

type CommentPages = InfiniteData<Page<PostComment>>;

export function listCachedComments(queryClient: QueryClient, postId: string): PostComment[] {
  return queryClient
    .getQueriesData<CommentPages>(createQueryFilter('listComments', { postId }))
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items);
}

/**
 * Runs `editCache` and moves the post's count by the change in cached comments. So a comment that
 * arrives both as a response and as a live event is counted once.
 */
function editComments(queryClient: QueryClient, postId: string, editCache: () => void): void {
  const previousCount = listCachedComments(queryClient, postId).length;
  editCache();
  const delta = listCachedComments(queryClient, postId).length - previousCount;
  updateCachedPost(queryClient, postId, (post) => ({
    ...post,
    commentCount: post.commentCount + delta,
  }));
}

export function cacheComment(queryClient: QueryClient, comment: PostComment): void {
  const { postId } = comment;
  editComments(queryClient, postId, () =>
    queryClient.setQueriesData<CommentPages>(
      createQueryFilter('listComments', { postId }),
      (data) => data && { ...data, pages: upsertOrderedItem(data.pages, comment) },
    ),
  );
}

export function removeCachedComment(
  queryClient: QueryClient,
  { id, postId }: Pick<PostComment, 'id' | 'postId'>,
): void {
  editComments(queryClient, postId, () =>
    getListCache(queryClient, 'listComments', { postId }).removeItem(id),
  );
}
