import { hasErrorCode } from '@reading-habit/core/errors';
import type { Roadmap } from '@reading-habit/core/roadmaps/contract';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { showSaveError, useApiMutation } from '../../../services/useApiMutation';
import { showErrorToast, showToast } from '../../../ui/toast';
import { messages } from '../messages';
import { useCacheRoadmap } from '../queries';
import type { RoadmapContent } from './draft';

export interface SaveTarget {
  /** The roadmap to update. Without it, saving creates one. */
  roadmapId?: string;
  sourceBookId?: string;
}

function showCreateError(error: Error): void {
  if (hasErrorCode(error, 'limit_exceeded')) showErrorToast(messages.errors.tooManyRoadmaps);
  else showSaveError();
}

export function useSaveRoadmap(
  { roadmapId, sourceBookId }: SaveTarget,
  onSaved: (roadmap: Roadmap) => void,
): { saveRoadmap: (content: RoadmapContent) => void; isSaving: boolean } {
  const [idempotencyKey] = useState(() => createUuid());
  const cacheRoadmap = useCacheRoadmap();
  const creation = useApiMutation('createRoadmap', { onSuccess, onError: showCreateError });
  const update = useApiMutation('updateRoadmap', { onSuccess });

  function onSuccess(roadmap: Roadmap): void {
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
