import type { Roadmap } from '@reading-habit/core/roadmaps/contract';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { useApiMutation } from '../../../services/useApiMutation';
import { showToast } from '../../../ui/toast';
import { useSharingMutation } from '../../companions/useSharingMutation';
import { showCreateError } from '../errorToasts';
import { messages } from '../messages';
import { useCacheRoadmap } from '../queries';
import type { RoadmapContent } from './draft';

export interface SaveTarget {
  /** The roadmap to update. Without it, saving creates one. */
  roadmapId?: string;
  sourceBookId?: string;
}

export function useSaveRoadmap(
  { roadmapId, sourceBookId }: SaveTarget,
  onSaved: (roadmap: Roadmap) => void,
): { saveRoadmap: (content: RoadmapContent) => void; isSaving: boolean } {
  const [idempotencyKey, setIdempotencyKey] = useState(() => createUuid());
  const cacheRoadmap = useCacheRoadmap();
  const creation = useApiMutation('createRoadmap', { onSuccess, onError: showCreateError });
  const update = useSharingMutation('updateRoadmap', onSuccess);

  function onSuccess(roadmap: Roadmap): void {
    // With the same key, another save would overwrite this roadmap instead of creating one.
    setIdempotencyKey(createUuid());
    cacheRoadmap(roadmap);
    showToast(messages.builder.saved);
    onSaved(roadmap);
  }

  function saveRoadmap(content: RoadmapContent): void {
    const { title } = content;
    const steps = content.steps.map(({ bookId, reason, isRelated }) => ({
      bookId,
      reason,
      isRelated,
    }));
    if (roadmapId) update.mutate({ roadmapId, title, steps });
    else creation.mutate({ idempotencyKey, sourceBookId, title, steps });
  }

  return { saveRoadmap, isSaving: creation.isPending || update.isPending };
}
