import { findCurrentStep } from '@reading-habit/core/roadmaps/rules';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { SectionHeader } from '../../ui/SectionHeader';
import { SkeletonRows } from '../../ui/Skeleton';
import { ImportButton } from '../imports/ImportButton';
import type { LogStore } from '../log/LogStore';
import { NextStepCard } from '../roadmaps/NextStepCard';
import { trackSteps } from '../roadmaps/progress';
import { useMyRoadmaps } from '../roadmaps/useMyRoadmaps';
import { BookSearchPrompt } from './BookSearchPrompt';
import { messages } from './messages';

/** For a reader with no book in progress: the next step of their newest unfinished roadmap, or search. */
export const NextBookSection = observer(function NextBookSection({
  logStore,
}: {
  logStore: LogStore;
}): ReactElement {
  const { items, isLoading, isOffline } = useMyRoadmaps();
  const [offer] = items.flatMap(({ title, steps }) => {
    const keptSteps = steps.filter(
      ({ bookId }) => logStore.getLatestEntry(bookId)?.status !== 'dropped',
    );
    const step = findCurrentStep(trackSteps(keptSteps, logStore));
    return step ? [{ roadmapTitle: title, step }] : [];
  });

  if (offer) {
    return (
      <>
        <SectionHeader title={messages.nextBookTitle} />
        <NextStepCard {...offer} logStore={logStore} />
      </>
    );
  }
  if (!logStore.hasEntries) {
    return (
      <BookSearchPrompt title={messages.firstBookTitle} message={messages.firstBookMessage}>
        <ImportButton />
      </BookSearchPrompt>
    );
  }
  if (isLoading && !isOffline) return <SkeletonRows count={1} />;
  return <BookSearchPrompt title={messages.nextBookTitle} message={messages.nextBookMessage} />;
});
