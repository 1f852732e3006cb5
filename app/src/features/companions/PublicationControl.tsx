import type { Roadmap } from '@reading-habit/core/roadmaps/contract';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useApiMutation } from '../../services/useApiMutation';
import { useConfirm } from '../../ui/confirm';
import { IconButton } from '../../ui/IconButton';
import { showToast } from '../../ui/toast';
import { useCacheRoadmap } from '../roadmaps/queries';
import { messages } from './messages';
import { ShareRoadmapMenu } from './ShareRoadmapMenu';
import { useSharingMutation } from './useSharingMutation';

/** The owner's header button: it publishes a private roadmap, and shares a published one. */
export function PublicationControl({ roadmap }: { roadmap: Roadmap }): ReactElement {
  const roadmapId = roadmap.id;
  const confirm = useConfirm();
  const cacheRoadmap = useCacheRoadmap();
  const unpublish = useApiMutation('unpublishRoadmap', { onSuccess });
  const publish = useSharingMutation('publishRoadmap', onSuccess);

  function onSuccess(savedRoadmap: Roadmap): void {
    cacheRoadmap(savedRoadmap);
    showToast(savedRoadmap.isPublished ? messages.sharing.published : messages.sharing.unpublished);
  }

  async function confirmPublishing(): Promise<void> {
    if (await confirm(messages.sharing.publishConfirmation)) publish.mutate({ roadmapId });
  }

  async function confirmUnpublishing(): Promise<void> {
    if (await confirm(messages.sharing.unpublishConfirmation)) unpublish.mutate({ roadmapId });
  }

  if (roadmap.isPublished) {
    const action = { label: messages.sharing.unpublish, icon: Lock, onPress: confirmUnpublishing };
    return <ShareRoadmapMenu roadmap={roadmap} extraActions={[action]} />;
  }
  return (
    <IconButton
      icon={Share}
      label={messages.sharing.publish}
      disabled={publish.isPending}
      onPress={confirmPublishing}
    />
  );
}
