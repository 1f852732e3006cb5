import { hasErrorCode } from '@reading-habit/core/errors';
import type { Roadmap } from '@reading-habit/core/roadmaps/contract';
import { useQueryClient } from '@tanstack/react-query';
import { getListCache } from '../../services/listCache';
import { createQueryFilter } from '../../services/queryKeys';
import { useApiList, type ApiList } from '../../services/useApiList';
import { useApiQuery } from '../../services/useApiQuery';
import { invalidateSharedRoadmaps } from '../companions/queries';
import type { RoadmapQueryState } from './RoadmapUnavailable';

export function useRoadmapList(): ApiList<Roadmap> {
  return useApiList('listRoadmaps', {}, { persist: true });
}

type RoadmapQuery = RoadmapQueryState & { roadmap: Roadmap | undefined };

/** Prefers the list's copy while it is newer, so a roadmap that was never opened shows offline. */
export function useRoadmap(roadmapId: string): RoadmapQuery {
  const query = useApiQuery('getRoadmap', { roadmapId }, { persist: true });
  const listedRoadmap = useRoadmapList().items.find(({ id }) => id === roadmapId);
  const isListNewer = (listedRoadmap?.updatedAt ?? 0) > (query.data?.updatedAt ?? 0);
  return {
    roadmap: isListNewer ? listedRoadmap : query.data,
    isNotFound: hasErrorCode(query.error, 'not_found'),
    isError: query.isError,
    refetch: () => void query.refetch(),
  };
}

/** Returns a function that shows a saved roadmap on every screen at once. */
export function useCacheRoadmap(): (roadmap: Roadmap) => void {
  const queryClient = useQueryClient();
  return (roadmap) => {
    getListCache(queryClient, 'listRoadmaps').upsertItem(roadmap);
    void invalidateSharedRoadmaps(queryClient);
    // Only a fetch updates the copy on the device, so inactive queries are refetched too.
    for (const filter of [
      createQueryFilter('listRoadmaps'),
      createQueryFilter('getRoadmap', { roadmapId: roadmap.id }),
    ]) {
      void queryClient.invalidateQueries({ ...filter, refetchType: 'all' });
    }
  };
}
