import type { BookSummary } from '@reading-habit/core/books/contract';
import type { Step } from '@reading-habit/core/roadmaps/contract';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { List } from '../../../ui/List';
import { Sheet } from '../../../ui/Sheet';
import { messages } from '../messages';
import { useTrackedSteps } from '../progress';
import { StepCard } from '../StepCard';
import { useRecommenderQuery } from '../useRecommenderQuery';

interface SwapSheetProps {
  book: BookSummary;
  excludedBookIds: string[];
  onPick: (replacement: Step) => void;
  onClose: () => void;
}

/** Offers the recommender's replacements for `book`. It closes when one is picked. */
export const SwapSheet = observer(function SwapSheet({
  book,
  excludedBookIds,
  onPick,
  onClose,
}: SwapSheetProps): ReactElement {
  const query = useRecommenderQuery('suggestAlternatives', { bookId: book.id, excludedBookIds });
  const steps = useTrackedSteps(query.data?.steps ?? []);
  return (
    <Sheet visible scroll={false} title={messages.swap.title(book.title)} onClose={onClose}>
      <List
        items={steps}
        getKey={({ bookId }) => bookId}
        renderItem={(step) => (
          <StepCard
            step={step}
            detail={step.book.authors[0]}
            status={step.status === 'planned' ? undefined : step.status}
            onPress={() => {
              onClose();
              onPick(step);
            }}
          />
        )}
        isLoading={query.isFetching}
        isError={query.isError}
        errorMessage={messages.swap.failed}
        onRetry={() => void query.refetch()}
        isOffline={query.isPaused}
        offlineMessage={messages.swap.offline}
        empty={messages.swap.empty}
      />
    </Sheet>
  );
});
