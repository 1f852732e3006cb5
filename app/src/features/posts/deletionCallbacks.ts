import { hasErrorCode } from '@reading-habit/core/errors';
import { showSaveError } from '../../services/useApiMutation';

interface DeletionCallbacks {
  onSuccess(): void;
  onError(error: Error): void;
}

/** Treats `not_found` as success: another device, or a request whose response was lost, came first. */
export function createDeletionCallbacks(onDeleted: () => void): DeletionCallbacks {
  return {
    onSuccess: onDeleted,
    onError: (error) => (hasErrorCode(error, 'not_found') ? onDeleted() : showSaveError()),
  };
}
