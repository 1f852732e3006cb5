import type { Roadmap } from '@reading-habit/core/roadmaps/contract';
import { MAX_ROADMAP_STEPS } from '@reading-habit/core/roadmaps/rules';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { Tag } from '../../ui/Tag';
import { showToast } from '../../ui/toast';
import { useSharingMutation } from '../companions/useSharingMutation';
import { CoverStack } from './CoverStack';
import { showAddStepError } from './errorToasts';
import { messages } from './messages';
import { useCacheRoadmap, useRoadmapList } from './queries';

interface RoadmapPickerProps {
  bookId: string;
  onAdded: () => void;
}

/** Lists the reader's roadmaps, and appends the book to the one that is pressed. */
export function RoadmapPicker({ bookId, onAdded }: RoadmapPickerProps): ReactElement {
  const list = useRoadmapList();
  const cacheRoadmap = useCacheRoadmap();
  const mutation = useSharingMutation('appendRoadmapStep', onSuccess, showAddStepError);

  function onSuccess(roadmap: Roadmap): void {
    cacheRoadmap(roadmap);
    showToast(messages.picker.added(roadmap.title));
    onAdded();
  }

  function appendBook(roadmapId: string): void {
    if (!mutation.isPending) mutation.mutate({ roadmapId, bookId });
  }

  function renderRoadmap(roadmap: Roadmap): ReactElement {
    const unavailableLabel = getUnavailableLabel(roadmap, bookId);
    return (
      <ListRow
        title={roadmap.title}
        subtitle={messages.bookCount(roadmap.steps.length)}
        leading={<CoverStack steps={roadmap.steps} coverWidth={36} />}
        trailing={unavailableLabel && <Tag tone="neutral" label={unavailableLabel} />}
        onPress={unavailableLabel ? undefined : () => appendBook(roadmap.id)}
      />
    );
  }

  return (
    <List
      {...list}
      gap="none"
      getKey={({ id }) => id}
      renderItem={renderRoadmap}
      empty={{ ...messages.list.empty, message: messages.picker.emptyMessage, icon: Route }}
    />
  );
}

function getUnavailableLabel({ steps }: Roadmap, bookId: string): string | null {
  if (steps.some((step) => step.bookId === bookId)) return messages.picker.alreadyAdded;
  return steps.length >= MAX_ROADMAP_STEPS ? messages.picker.full : null;
}
