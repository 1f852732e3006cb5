import type { ApiInput, ApiOutput } from '@reading-habit/core/client';
import type { EndpointName } from '@reading-habit/core/contract';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { showErrorToast } from '../ui/toast';
import { messages } from './messages';
import { createQueryFilter } from './queryKeys';
import { useCallEndpoint } from './useCallEndpoint';

interface ApiMutationOptions<Name extends EndpointName> {
  /** Endpoints whose cached responses this write makes stale. */
  invalidates?: EndpointName[];
  onSuccess?(output: ApiOutput<Name>, input: ApiInput<Name>): void;
  /** Replaces the default, `showSaveError`. */
  onError?(error: Error, input: ApiInput<Name>): void;
}

export function showSaveError(): void {
  showErrorToast(messages.saveFailed);
}

export function useApiMutation<Name extends EndpointName>(
  name: Name,
  { invalidates = [], onSuccess, onError = showSaveError }: ApiMutationOptions<Name> = {},
): UseMutationResult<ApiOutput<Name>, Error, ApiInput<Name>> {
  const callEndpoint = useCallEndpoint(name);
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: ApiInput<Name>) => callEndpoint(input),
    onSuccess(output, input) {
      for (const staleName of invalidates) {
        void queryClient.invalidateQueries(createQueryFilter(staleName));
      }
      onSuccess?.(output, input);
    },
    onError,
  });
}
