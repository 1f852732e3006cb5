import { useQueryClient } from '@tanstack/react-query';
import { reaction } from 'mobx';
import { useEffect } from 'react';
import { useReader } from '../../services/hooks';
import { createQueryFilter } from '../../services/queryKeys';
import { invalidateAfterPendingFetches } from '../../services/waitForPendingFetches';

/** Matches every query whose response depends on the reader's synced progress. */
const LOCK_QUERY_FILTERS = [
  createQueryFilter('getThoughtSummary'),
  createQueryFilter('listThoughts'),
  createQueryFilter('listPosts', { feed: 'friends' }),
  createQueryFilter('getPost'),
];

/** Unlocks cached thoughts when progress syncs from any device. The root of the app calls it once. */
export function useRefetchLocksOnSync(): void {
  const logStore = useReader()?.logStore;
  const queryClient = useQueryClient();
  useEffect(
    () =>
      reaction(
        () => logStore?.syncedVersion,
        () => void invalidateAfterPendingFetches(queryClient, LOCK_QUERY_FILTERS),
      ),
    [logStore, queryClient],
  );
}
