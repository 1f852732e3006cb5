import { useQueryClient } from '@tanstack/react-query';
import { reaction } from 'mobx';
import { useEffect } from 'react';
import { useReader } from '../../services/hooks';
import { messages } from '../../services/messages';
import { createQueryFilter } from '../../services/queryKeys';
import { showErrorToast } from '../../ui/toast';

/** Reacts to sync results, which can arrive on any screen. The root of the app calls it once. */
export function useLogEffects(): void {
  const logStore = useReader()?.logStore;
  const queryClient = useQueryClient();

  useEffect(
    () =>
      reaction(
        () => logStore?.rejectedCount ?? 0,
        (count, previousCount) => count > previousCount && showErrorToast(messages.saveFailed),
      ),
    [logStore],
  );

  // A book's average progress includes the reader's own.
  useEffect(
    () =>
      reaction(
        () => logStore?.syncedVersion,
        () => void queryClient.invalidateQueries(createQueryFilter('getBook')),
      ),
    [logStore, queryClient],
  );
}
