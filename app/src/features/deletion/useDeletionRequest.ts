import type { ApiInput } from '@reading-habit/core/client';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useAppServices, useBackend } from '../../services/hooks';

export type DeletionRequest = UseMutationResult<void, Error, ApiInput<'requestDeletion'>>;

/** Closes the account, and then erases its data on this device. */
export function useDeletionRequest(): DeletionRequest {
  const { sessionStore } = useAppServices();
  const { api } = useBackend();
  return useMutation({
    mutationFn: (input) => sessionStore.signOutWith(() => api.requestDeletion(input)),
    onSuccess: () => void Image.clearDiskCache(),
  });
}
