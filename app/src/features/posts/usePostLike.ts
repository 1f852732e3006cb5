import type { LikeState, Post } from '@reading-habit/core/posts/contract';
import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { useBackend } from '../../services/hooks';
import { showSaveError } from '../../services/useApiMutation';
import { waitForPendingFetches } from '../../services/waitForPendingFetches';
import { POST_QUERY_FILTERS, updateCachedPost } from './postCache';

const MUTATION_KEY = ['setPostLike'];

interface LikeRequest {
  postId: string;
  isLiked: boolean;
}

/**
 * Shows the latest pending request over the cached post. The cache holds only what the server has
 * confirmed, so a failed request rolls back by no longer being pending.
 */
export function usePostLike(post: Post): LikeState & { toggleLike(): void } {
  const { api } = useBackend();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationKey: MUTATION_KEY,
    // Requests of one scope run in order, so the last of several quick taps wins.
    scope: { id: `like:${post.id}` },
    mutationFn: (request: LikeRequest) => api.setPostLike(request),
    async onSuccess(likeState, { postId }) {
      await waitForPendingFetches(queryClient, POST_QUERY_FILTERS);
      updateCachedPost(queryClient, postId, (cachedPost) => ({ ...cachedPost, ...likeState }));
    },
    onError: showSaveError,
  });
  const pendingRequests = useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: 'pending' },
    select: ({ state }) => state.variables as LikeRequest,
  });

  const { isLiked } = pendingRequests.findLast(({ postId }) => postId === post.id) ?? post;
  return {
    isLiked,
    likeCount: post.likeCount + Number(isLiked) - Number(post.isLiked),
    toggleLike: () => mutate({ postId: post.id, isLiked: !isLiked }),
  };
}
