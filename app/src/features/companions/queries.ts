import type { ApiOutput } from '@reading-habit/core/client';
import type { SharedRoadmap } from '@reading-habit/core/companions/contract';
import type { EndpointName } from '@reading-habit/core/contract';
import { hasErrorCode } from '@reading-habit/core/errors';
import type { QueryClient, UseQueryResult } from '@tanstack/react-query';
import { useReader } from '../../services/hooks';
import { createQueryFilter } from '../../services/queryKeys';
import { useApiQuery } from '../../services/useApiQuery';
import type { RoadmapQueryState } from '../roadmaps/RoadmapUnavailable';

/** The responses that become stale when a published roadmap or its companions change. */
export const SHARED_ROADMAP_ENDPOINTS: EndpointName[] = [
  'getSharedRoadmap',
  'getJoinedRoadmaps',
  'listBookRoadmaps',
];
export const COMPANION_ENDPOINTS: EndpointName[] = ['listCompanions', 'getFeaturedCompanions'];

export function invalidateSharedRoadmaps(queryClient: QueryClient): Promise<unknown> {
  const names = [...SHARED_ROADMAP_ENDPOINTS, ...COMPANION_ENDPOINTS];
  return Promise.all(names.map((name) => queryClient.invalidateQueries(createQueryFilter(name))));
}

export function useJoinedRoadmaps(): UseQueryResult<ApiOutput<'getJoinedRoadmaps'>> {
  return useApiQuery('getJoinedRoadmaps', {}, { persist: true, enabled: useReader() !== null });
}

/** Falls back to the device's copy of a joined roadmap, so that it opens offline. */
export function useSharedRoadmap(
  roadmapId: string,
): RoadmapQueryState & { roadmap: SharedRoadmap | undefined } {
  const query = useApiQuery('getSharedRoadmap', { roadmapId });
  const joinedRoadmap = useJoinedRoadmaps().data?.roadmaps.find(({ id }) => id === roadmapId);
  const isNotFound = hasErrorCode(query.error, 'not_found');
  return {
    roadmap: isNotFound ? undefined : (query.data ?? joinedRoadmap),
    isNotFound,
    isError: query.isError,
    refetch: () => void query.refetch(),
  };
}
