import type { LiveEvent } from '@reading-habit/core/live/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useAccount } from '../../services/hooks';
import { createQueryFilter } from '../../services/queryKeys';
import { useLiveTopic } from '../../services/useLiveTopic';
import {
  invalidateAfterPendingFetches,
  waitForPendingFetches,
} from '../../services/waitForPendingFetches';
import { cacheComment, listCachedComments, removeCachedComment } from './comments/commentCache';

/** Keeps a cached post and its comments current. Returns true while events are arriving. */
export function useLivePost(postId: string): boolean {
  const queryClient = useQueryClient();
  const accountId = useAccount()?.id;
  const filters = [
    createQueryFilter('getPost', { postId }),
    createQueryFilter('listComments', { postId }),
  ];

  const refetchPost = (): Promise<void> => invalidateAfterPendingFetches(queryClient, filters);

  async function removeComment(commentId: string): Promise<void> {
    const comment = listCachedComments(queryClient, postId).find(({ id }) => id === commentId);
    // Only the server knows whether an unloaded comment was counted, or an own one is just hidden.
    if (!comment || comment.author.id === accountId) await refetchPost();
    else removeCachedComment(queryClient, comment);
  }

  async function applyEvent(event: LiveEvent): Promise<void> {
    await waitForPendingFetches(queryClient, filters);
    if (event.type === 'comment.saved') {
      cacheComment(queryClient, event.comment);
    } else if (event.type === 'comment.removed') {
      await removeComment(event.commentId);
    } else if (event.type.startsWith('post.')) {
      // The server decides what remains: a hidden post is still returned to its author.
      await refetchPost();
    }
  }

  return useLiveTopic(`post:${postId}`, {
    onEvent: (event) => void applyEvent(event),
    onSubscribed: () => void refetchPost(),
  });
}
