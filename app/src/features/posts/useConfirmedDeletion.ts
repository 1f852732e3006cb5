import type { ApiInput } from '@reading-habit/core/client';
import { hasErrorCode } from '@reading-habit/core/errors';
import { showSaveError, useApiMutation } from '../../services/useApiMutation';
import { useConfirm, type ConfirmOptions } from '../../ui/confirm';

/** Returns a function that asks `confirmation`, and then calls the endpoint `name`. */
export function useConfirmedDeletion<Name extends 'deletePost' | 'deleteComment'>(
  name: Name,
  input: ApiInput<Name>,
  { confirmation, onDeleted }: { confirmation: ConfirmOptions; onDeleted: () => void },
): () => Promise<void> {
  const confirm = useConfirm();
  const { mutate } = useApiMutation(name, {
    onSuccess: onDeleted,
    // `not_found` is a success: another device, or a request whose response was lost, came first.
    onError: (error) => (hasErrorCode(error, 'not_found') ? onDeleted() : showSaveError()),
  });

  return async () => {
    if (await confirm({ ...confirmation, destructive: true })) mutate(input);
  };
}
