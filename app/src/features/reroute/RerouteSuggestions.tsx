import type { ApiInput } from '@reading-habit/core/client';
import type { Step } from '@reading-habit/core/roadmaps/contract';
import Signpost from 'lucide-react-native/icons/signpost';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useReader } from '../../services/hooks';
import { useApiMutation } from '../../services/useApiMutation';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { SkeletonRows } from '../../ui/Skeleton';
import { showToast } from '../../ui/toast';
import { showAddStepError } from '../roadmaps/errorToasts';
import { useCacheRoadmap } from '../roadmaps/queries';
import { StepCard } from '../roadmaps/StepCard';
import { useRecommenderQuery } from '../roadmaps/useRecommenderQuery';
import { messages } from './messages';

interface RerouteSuggestionsProps {
  drop: ApiInput<'suggestReroutes'>;
  onRerouted: (roadmapId: string) => void;
}

/** Lists suggested books, and reroutes the roadmap through the one that is pressed. */
export const RerouteSuggestions = observer(function RerouteSuggestions({
  drop,
  onRerouted,
}: RerouteSuggestionsProps): ReactElement {
  const logStore = useReader()?.logStore;
  const cacheRoadmap = useCacheRoadmap();
  const query = useRecommenderQuery('suggestReroutes', drop);
  const mutation = useApiMutation('rerouteRoadmap', {
    onSuccess(roadmap) {
      cacheRoadmap(roadmap);
      showToast(messages.done);
      onRerouted(roadmap.id);
    },
    onError: showAddStepError,
  });

  function isUnread({ bookId }: Step): boolean {
    const reads = logStore?.listReads(bookId) ?? [];
    return !reads.some(({ status }) => status === 'finished' || status === 'dropped');
  }

  function rerouteWithBook(newBookId: string): void {
    if (!mutation.isPending) mutation.mutate({ ...drop, newBookId });
  }

  if (query.isError) {
    return <ErrorState message={messages.failed} onRetry={() => void query.refetch()} />;
  }
  if (!query.data) return <SkeletonRows count={3} />;

  const steps = query.data.steps.filter(isUnread);
  if (steps.length === 0) {
    return <EmptyState icon={Signpost} {...messages.reasons[drop.reason].empty} />;
  }
  return (
    <>
      {steps.map((step) => (
        <StepCard
          key={step.bookId}
          step={step}
          detail={step.book.authors[0]}
          onPress={() => rerouteWithBook(step.bookId)}
        />
      ))}
    </>
  );
});
