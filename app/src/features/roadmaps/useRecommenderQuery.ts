import type { ApiInput, ApiOutput } from '@reading-habit/core/client';
import { RECOMMENDER_TIMEOUT_MS } from '@reading-habit/core/roadmaps/rules';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useBackend } from '../../services/hooks';
import type { ApiQueryKey } from '../../services/queryKeys';
import { useCallEndpoint } from '../../services/useCallEndpoint';

/** Longer than the server's limit, so that its last-moment response still arrives. */
const REQUEST_TIMEOUT_MS = RECOMMENDER_TIMEOUT_MS + 5000;

type RecommenderEndpointName = 'generateRoadmap' | 'suggestAlternatives' | 'suggestReroutes';

/** Unlike `useApiQuery`, it never retries or refetches a result by itself: each request is slow. */
export function useRecommenderQuery<Name extends RecommenderEndpointName>(
  name: Name,
  input: ApiInput<Name>,
): UseQueryResult<ApiOutput<Name>> {
  const callEndpoint = useCallEndpoint(name);
  const { namespace } = useBackend();
  return useQuery<ApiOutput<Name>>({
    queryKey: [name, input, { namespace, isPaged: false }] satisfies ApiQueryKey,
    queryFn: () => callEndpoint(input, { timeoutMs: REQUEST_TIMEOUT_MS }),
    retry: false,
    staleTime: Infinity,
    gcTime: 0,
  });
}
