import type { QueryClient, QueryFilters } from '@tanstack/react-query';

/** Call it before editing the cache: a response in flight may predate the edit and overwrite it. */
export async function waitForPendingFetches(
  queryClient: QueryClient,
  filters: QueryFilters[],
): Promise<void> {
  await Promise.all(
    filters.map((filter) =>
      queryClient.refetchQueries({ ...filter, fetchStatus: 'fetching' }, { cancelRefetch: false }),
    ),
  );
}

/** Refetches after a change on the server, which a response in flight may predate. */
export async function invalidateAfterPendingFetches(
  queryClient: QueryClient,
  filters: QueryFilters[],
): Promise<void> {
  await waitForPendingFetches(queryClient, filters);
  await Promise.all(filters.map((filter) => queryClient.invalidateQueries(filter)));
}
