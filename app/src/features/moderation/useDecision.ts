import type { ApiInput } from '@reading-habit/core/client';
import type { EndpointName } from '@reading-habit/core/contract';
import { hasErrorCode } from '@reading-habit/core/errors';
import { useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { createQueryFilter } from '../../services/queryKeys';
import { showSaveError, useApiMutation } from '../../services/useApiMutation';
import { showErrorToast, showToast } from '../../ui/toast';
import { messages } from './messages';

const MODERATION_LISTS: EndpointName[] = [
  'listReportedItems',
  'listDecisions',
  'listSuspendedReaders',
];

export function useRefreshModerationLists(): () => void {
  const queryClient = useQueryClient();
  return useCallback(() => {
    for (const name of MODERATION_LISTS)
      void queryClient.invalidateQueries(createQueryFilter(name));
  }, [queryClient]);
}

export function useDecision(): UseMutationResult<undefined, Error, ApiInput<'decideReportedItem'>> {
  const refreshLists = useRefreshModerationLists();
  return useApiMutation('decideReportedItem', {
    invalidates: [...MODERATION_LISTS, 'listPosts'],
    onSuccess: (_output, { action }) => showToast(messages.outcomes[action]),
    onError(error) {
      if (!hasErrorCode(error, 'decision_conflict')) return showSaveError();
      showErrorToast(messages.alreadyDecided);
      refreshLists();
    },
  });
}
