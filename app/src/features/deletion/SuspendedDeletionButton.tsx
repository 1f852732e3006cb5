import type { ApiInput } from '@reading-habit/core/client';
import type { ReactElement } from 'react';
import { goBack } from '../../navigation/goBack';
import { useApiMutation } from '../../services/useApiMutation';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/confirm';
import { showToast } from '../../ui/toast';
import { messages } from './messages';

interface SuspendedDeletionButtonProps {
  /** Those of the refused sign-in, which leaves its code unspent. */
  credentials: ApiInput<'requestSuspendedDeletion'>;
  onError: (error: Error) => void;
}

/** Lets a suspended reader, who cannot open Settings, delete their data from the sign-in screen. */
export function SuspendedDeletionButton({
  credentials,
  onError,
}: SuspendedDeletionButtonProps): ReactElement {
  const confirm = useConfirm();
  const request = useApiMutation('requestSuspendedDeletion', {
    onSuccess() {
      showToast(messages.confirmedTitle);
      goBack();
    },
    onError,
  });

  async function confirmDeletion(): Promise<void> {
    if (await confirm(messages.confirmation({ erasePosts: true }))) request.mutate(credentials);
  }

  return (
    <Button
      variant="quiet"
      label={messages.title}
      loading={request.isPending}
      onPress={confirmDeletion}
    />
  );
}
