import { hasErrorCode } from '@reading-habit/core/errors';
import type { Roadmap } from '@reading-habit/core/roadmaps/contract';
import { useQueryClient } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { goBack } from '../../navigation/goBack';
import { getListCache } from '../../services/listCache';
import { showSaveError, useApiMutation } from '../../services/useApiMutation';
import { useConfirm } from '../../ui/confirm';
import { IconButton } from '../../ui/IconButton';
import { showToast } from '../../ui/toast';
import { SHARED_ROADMAP_ENDPOINTS } from '../companions/queries';
import { messages } from './messages';

export function DeleteRoadmapButton({ roadmap }: { roadmap: Roadmap }): ReactElement {
  const { id: roadmapId, isPublished } = roadmap;
  const confirm = useConfirm();
  const queryClient = useQueryClient();
  const mutation = useApiMutation('deleteRoadmap', {
    invalidates: ['listRoadmaps', ...SHARED_ROADMAP_ENDPOINTS],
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
      message: isPublished ? messages.detail.deletePublishedMessage : messages.detail.deleteMessage,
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
