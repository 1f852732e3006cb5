import { hasErrorCode } from '@reading-habit/core/errors';
import { useQueryClient } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { goBack } from '../../navigation/goBack';
import { getListCache } from '../../services/listCache';
import { showSaveError, useApiMutation } from '../../services/useApiMutation';
import { useConfirm } from '../../ui/confirm';
import { IconButton } from '../../ui/IconButton';
import { showToast } from '../../ui/toast';
import { messages } from './messages';

export function DeleteRoadmapButton({ roadmapId }: { roadmapId: string }): ReactElement {
  const confirm = useConfirm();
  const queryClient = useQueryClient();
  const mutation = useApiMutation('deleteRoadmap', {
    invalidates: ['listRoadmaps'],
    onSuccess: leaveDeletedRoadmap,
    // not_found means that another device, or a request whose response was lost, deleted it.
    onError: (error) =>
      hasErrorCode(error, 'not_found') ? leaveDeletedRoadmap() : showSaveError(),
  });

  function leaveDeletedRoadmap(): void {
    getListCache(queryClient, 'listRoadmaps').removeItem(roadmapId);
    showToast(messages.detail.deleted);
    goBack();
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: messages.detail.deleteTitle,
      message: messages.detail.deleteMessage,
      confirmLabel: messages.detail.delete,
      destructive: true,
    });
    if (isConfirmed) mutation.mutate({ roadmapId });
  }

  return (
    <IconButton
      icon={Trash}
      label={messages.detail.delete}
      disabled={mutation.isPending}
      onPress={confirmDeletion}
    />
  );
}
