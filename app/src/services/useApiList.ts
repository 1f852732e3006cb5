import { callEndpoint, type ApiInput, type ApiOutput } from '@reading-habit/core/client';
import type { EndpointName } from '@reading-habit/core/contract';
import type { Page } from '@reading-habit/core/paging';
import {
  keepPreviousData,
  useInfiniteQuery,
  type QueryKey,
  type QueryPersister,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useBackend, useIsOnline } from './hooks';
import { keepGuestData } from './placeholderData';
import type { ApiQueryKey } from './queryKeys';
import type { ApiQueryOptions } from './useApiQuery';

export type PagedEndpointName = {
  [Name in EndpointName]: ApiOutput<Name> extends Page<unknown> ? Name : never;
}[EndpointName];

export type PageItem<Name extends PagedEndpointName> =
  ApiOutput<Name> extends Page<infer Item> ? Item : never;

/** Spread it into `List`. */
export interface ApiList<Item> {
  items: Item[];
  error: Error | null;
  isLoading: boolean;
  isError: boolean;
  isOffline: boolean;
  hasMore: boolean;
  isLoadingMore: boolean;
  onLoadMore(): void;
  onRefresh(): Promise<unknown>;
  onRetry(): void;
}

export function useApiList<Name extends PagedEndpointName>(
  name: Name,
  input: ApiInput<Name>,
  { enabled, persist, keepPrevious }: ApiQueryOptions = {},
): ApiList<PageItem<Name>> {
  const { api, namespace, queryPersister } = useBackend();
  const isOnline = useIsOnline();
  // The library supports infinite queries, but types `persisterFn` for plain ones only.
  const persister = queryPersister.persisterFn as QueryPersister<
    Page<PageItem<Name>>,
    QueryKey,
    unknown
  >;
  const queryKey: ApiQueryKey = [name, input, { namespace, isPaged: true }];
  const query = useInfiniteQuery<Page<PageItem<Name>>>({
    queryKey,
    queryFn: async ({ pageParam }) => {
      const pageInput = Object.assign({ cursor: pageParam ?? undefined }, input);
      return (await callEndpoint(api, name, pageInput)) as Page<PageItem<Name>>;
    },
    initialPageParam: null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    enabled,
    persister: persist ? persister : undefined,
    placeholderData: keepPrevious ? keepPreviousData : keepGuestData(queryKey),
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);

  return {
    items,
    error: query.error,
    isLoading: query.isLoading,
    isError: query.isError,
    isOffline: !isOnline,
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    onLoadMore: () => void query.fetchNextPage(),
    // Offline, a refetch pauses instead of settling, and the refresh spinner would never stop.
    onRefresh: async () => isOnline && query.refetch(),
    onRetry: () => void query.refetch(),
  };
}
