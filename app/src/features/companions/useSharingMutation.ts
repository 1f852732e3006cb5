import type { ApiInput, ApiOutput } from '@reading-habit/core/client';
import { hasErrorCode } from '@reading-habit/core/errors';
import type { UseMutationResult } from '@tanstack/react-query';
import { showSaveError, useApiMutation } from '../../services/useApiMutation';
import { useConfirm } from '../../ui/confirm';
import { messages } from './messages';

type SharingEndpointName = 'publishRoadmap' | 'updateRoadmap' | 'appendRoadmapStep';

/** A write that can show private books to other readers. If it would, it asks and sends again. */
export function useSharingMutation<Name extends SharingEndpointName>(
  name: Name,
  onSuccess: (roadmap: ApiOutput<Name>) => void,
  onError: (error: Error) => void = showSaveError,
): UseMutationResult<ApiOutput<Name>, Error, ApiInput<Name>> {
  const confirm = useConfirm();
  const mutation = useApiMutation(name, {
    onSuccess,
    async onError(error, input): Promise<void> {
      if (!hasErrorCode(error, 'confirmation_required')) return onError(error);
      const isConfirmed = await confirm(messages.sharing.privateBooksConfirmation);
      if (isConfirmed) mutation.mutate(Object.assign({}, input, { sharePrivateBooks: true }));
    },
  });
  return mutation;
}
