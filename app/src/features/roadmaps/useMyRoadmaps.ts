import type { SharedRoadmap } from '@reading-habit/core/companions/contract';
import type { Roadmap } from '@reading-habit/core/roadmaps/contract';
import { useEffect } from 'react';
import { useAccount } from '../../services/hooks';
import type { ApiList } from '../../services/useApiList';
import { useJoinedRoadmaps } from '../companions/queries';
import { useRoadmapList } from './queries';

/** A roadmap of the reader's own, or another reader's that they joined. */
export type MyRoadmap = Roadmap | SharedRoadmap;

export function isJoinedRoadmap(roadmap: MyRoadmap): roadmap is SharedRoadmap {
  return 'author' in roadmap;
}

/** Loads every page of the reader's own roadmaps, and lists the joined ones after them. */
export function useMyRoadmaps(): ApiList<MyRoadmap> {
  const accountId = useAccount()?.id;
  const ownList = useRoadmapList();
  const joinedQuery = useJoinedRoadmaps();
  const { hasMore, isLoadingMore, isError, isOffline, onLoadMore } = ownList;

  const canLoadMore = hasMore && !isError && !isOffline;
  useEffect(() => {
    if (canLoadMore && !isLoadingMore) onLoadMore();
  }, [canLoadMore, isLoadingMore, onLoadMore]);

  const joinedRoadmaps = joinedQuery.data?.roadmaps ?? [];
  return {
    ...ownList,
    items: [...ownList.items, ...joinedRoadmaps.filter(({ author }) => author.id !== accountId)],
    isLoading: ownList.isLoading || canLoadMore || joinedQuery.isLoading,
    isError: isError || joinedQuery.isError,
    onRefresh: async () => !isOffline && Promise.all([ownList.onRefresh(), joinedQuery.refetch()]),
    onRetry() {
      ownList.onRetry();
      void joinedQuery.refetch();
    },
  };
}
