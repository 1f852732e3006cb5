import type { ApiInput, ApiOutput } from '@reading-habit/core/client';
import type { EndpointName } from '@reading-habit/core/contract';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useBackend } from './hooks';
import { keepGuestData } from './placeholderData';
import type { ApiQueryKey } from './queryKeys';
import { useCallEndpoint } from './useCallEndpoint';

export interface ApiQueryOptions {
  enabled?: boolean;
  /** Stores the response on the device, so that it shows offline and after a restart. */
  persist?: boolean;
  /** Keeps showing the previous input's response while the new one loads. */
  keepPrevious?: boolean;
}

export function useApiQuery<Name extends EndpointName>(
  name: Name,
  input: ApiInput<Name>,
  {
    enabled,
    persist,
    keepPrevious,
    refetchIntervalMs,
  }: ApiQueryOptions & { refetchIntervalMs?: number } = {},
): UseQueryResult<ApiOutput<Name>> {
  const callEndpoint = useCallEndpoint(name);
  const { namespace, queryPersister } = useBackend();
  const queryKey: ApiQueryKey = [name, input, { namespace, isPaged: false }];
  return useQuery<ApiOutput<Name>>({
    queryKey,
    queryFn: () => callEndpoint(input),
    enabled,
    refetchInterval: refetchIntervalMs,
    persister: persist ? queryPersister.persisterFn : undefined,
    placeholderData: keepPrevious ? keepPreviousData : keepGuestData(queryKey),
  });
}
