import type { SharedRoadmap } from '@reading-habit/core/companions/contract';
import { hasErrorCode } from '@reading-habit/core/errors';
import type { ReactElement } from 'react';
import { showSaveError, useApiMutation } from '../../services/useApiMutation';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/confirm';
import { showErrorToast, showToast } from '../../ui/toast';
import { useRequireReader } from '../auth/useRequireReader';
import { messages } from './messages';
import { COMPANION_ENDPOINTS, SHARED_ROADMAP_ENDPOINTS } from './queries';

export function JoinButton({ roadmap }: { roadmap: SharedRoadmap }): ReactElement {
  const requireReader = useRequireReader();
  const confirm = useConfirm();
  const mutation = useApiMutation('joinRoadmap', {
    invalidates: [...SHARED_ROADMAP_ENDPOINTS, ...COMPANION_ENDPOINTS],
    onSuccess: () => showToast(messages.join.done),
    onError(error) {
      if (hasErrorCode(error, 'limit_exceeded')) showErrorToast(messages.join.limitReached);
      else showSaveError();
    },
  });

  async function confirmJoining(): Promise<void> {
    const isConfirmed = await confirm(messages.join.confirmation(roadmap.title));
    if (isConfirmed) mutation.mutate({ roadmapId: roadmap.id });
  }

  return (
    <Button
      label={messages.join.action}
      loading={mutation.isPending}
      onPress={() => requireReader(confirmJoining)}
    />
  );
}
