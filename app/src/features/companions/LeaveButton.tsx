import type { ReactElement } from 'react';
import { useApiMutation } from '../../services/useApiMutation';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/confirm';
import { showToast } from '../../ui/toast';
import { messages } from './messages';
import { SHARED_ROADMAP_ENDPOINTS } from './queries';

export function LeaveButton({ roadmapId }: { roadmapId: string }): ReactElement {
  const confirm = useConfirm();
  const mutation = useApiMutation('leaveRoadmap', {
    invalidates: SHARED_ROADMAP_ENDPOINTS,
    onSuccess: () => showToast(messages.leave.done),
  });

  async function confirmLeaving(): Promise<void> {
    if (await confirm(messages.leave.confirmation)) mutation.mutate({ roadmapId });
  }

  return (
    <Button
      variant="text"
      label={messages.leave.action}
      loading={mutation.isPending}
      onPress={confirmLeaving}
    />
  );
}
