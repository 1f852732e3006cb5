import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { showSaveError } from '../../services/useApiMutation';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/confirm';
import type { ChallengeStore } from './ChallengeStore';
import { messages } from './messages';

interface AbandonButtonProps {
  challengeStore: ChallengeStore;
  runId: string;
}

export function AbandonButton({ challengeStore, runId }: AbandonButtonProps): ReactElement {
  const confirm = useConfirm();
  const mutation = useMutation({
    mutationFn: () => challengeStore.abandonRun(runId),
    onError: showSaveError,
  });

  async function confirmAbandonment(): Promise<void> {
    const isConfirmed = await confirm({
      title: messages.abandon.title,
      message: messages.abandon.message,
      confirmLabel: messages.abandon.confirm,
      cancelLabel: messages.abandon.cancel,
      destructive: true,
    });
    if (isConfirmed) mutation.mutate();
  }

  return (
    <Button
      variant="muted"
      label={messages.abandon.action}
      loading={mutation.isPending}
      onPress={confirmAbandonment}
    />
  );
}
