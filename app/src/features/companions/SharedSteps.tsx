import type { BookSummary } from '@reading-habit/core/books/contract';
import type { SharedRoadmap } from '@reading-habit/core/companions/contract';
import { isPrivateBookId } from '@reading-habit/core/privateBooks/rules';
import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useReader } from '../../services/hooks';
import { useApiQuery } from '../../services/useApiQuery';
import { Banner } from '../../ui/Banner';
import { showErrorToast } from '../../ui/toast';
import { openBook } from '../books/navigation';
import { RoadmapSteps } from '../roadmaps/RoadmapSteps';
import { openStepBook } from '../roadmaps/stepBooks';
import { CompanionFaces } from './CompanionFaces';
import { messages } from './messages';

// Polled, because the time of a live event would tell subscribers when a companion edits their log.
const STEP_REFETCH_INTERVAL_MS = 20_000;

/** The steps of a published roadmap. A companion also sees the others along it. */
export function SharedSteps({ roadmap }: { roadmap: SharedRoadmap }): ReactElement {
  const { id: roadmapId, isJoined } = roadmap;
  const logStore = useReader()?.logStore;
  const showsCompanions = isJoined && !roadmap.hidden;
  const options = {
    enabled: useIsFocused() && showsCompanions,
    refetchIntervalMs: STEP_REFETCH_INTERVAL_MS,
  };
  const query = useApiQuery('getFeaturedCompanions', { roadmapId }, options);
  const companions = showsCompanions ? (query.data?.companions ?? []) : [];

  function openSharedBook(book: BookSummary): void {
    if (isJoined && logStore) void openStepBook(logStore, book);
    else if (isPrivateBookId(book.id)) showErrorToast(messages.privateBook);
    else openBook(book.id);
  }

  return (
    <>
      {showsCompanions && query.isError && (
        <Banner
          message={messages.companions.failed}
          action={{ label: messages.retry, onPress: () => void query.refetch() }}
        />
      )}
      <RoadmapSteps
        roadmap={roadmap}
        isPreview={!isJoined}
        onPressBook={openSharedBook}
        renderStepFooter={(index) => <CompanionFaces companions={companions} stepIndex={index} />}
      />
      <CompanionFaces companions={companions} stepIndex={null} />
    </>
  );
}
