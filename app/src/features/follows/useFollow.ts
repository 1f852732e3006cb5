import type { ApiOutput } from '@reading-habit/core/client';
import type { EndpointName } from '@reading-habit/core/contract';
import { hasErrorCode } from '@reading-habit/core/errors';
import { useQueryClient } from '@tanstack/react-query';
import { useReader } from '../../services/hooks';
import { createQueryFilter } from '../../services/queryKeys';
import { showSaveError, useApiMutation } from '../../services/useApiMutation';
import { useApiQuery } from '../../services/useApiQuery';
import { showErrorToast } from '../../ui/toast';
import { messages } from './messages';

const STALE_ENDPOINTS: EndpointName[] = [
  'getFollowedIds',
  'getProfile',
  'listRelatedReaders',
  'listPosts',
];

/** Every caller shares one query, so a list costs no request per row. */
export function useIsFollowing(userId: string): boolean {
  const { data } = useApiQuery('getFollowedIds', {}, { enabled: useReader() !== null });
  return data?.userIds.includes(userId) ?? false;
}

/** `isFollowing` changes as soon as `toggleFollow` is called, and reverts if the request fails. */
export function useFollow(userId: string): { isFollowing: boolean; toggleFollow: () => void } {
  const queryClient = useQueryClient();
  const isFollowSaved = useIsFollowing(userId);

  function updateFollowedIds(update: (userIds: string[]) => string[]): void {
    queryClient.setQueriesData<ApiOutput<'getFollowedIds'>>(
      createQueryFilter('getFollowedIds'),
      (data) => data && { userIds: update(data.userIds) },
    );
  }

  const follow = useApiMutation('followReader', {
    invalidates: STALE_ENDPOINTS,
    onSuccess: (_output, input) => updateFollowedIds((ids) => [...ids, input.userId]),
    onError: (error) =>
      hasErrorCode(error, 'limit_exceeded')
        ? showErrorToast(messages.limitReached)
        : showSaveError(),
  });
  const unfollow = useApiMutation('unfollowReader', {
    invalidates: STALE_ENDPOINTS,
    onSuccess: (_output, input) =>
      updateFollowedIds((ids) => ids.filter((id) => id !== input.userId)),
  });

  return {
    isFollowing: follow.isPending || (isFollowSaved && !unfollow.isPending),
    toggleFollow() {
      // Two requests in flight could be applied in either order.
      if (follow.isPending || unfollow.isPending) return;
      (isFollowSaved ? unfollow : follow).mutate({ userId });
    },
  };
}
