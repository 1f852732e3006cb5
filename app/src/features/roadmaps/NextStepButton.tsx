import type { BookSummary } from '@reading-habit/core/books/contract';
import type { TrackedStep } from '@reading-habit/core/roadmaps/contract';
import { findCurrentStep } from '@reading-habit/core/roadmaps/rules';
import type { ReactElement } from 'react';
import { useReader } from '../../services/hooks';
import { showSaveError } from '../../services/useApiMutation';
import { Button } from '../../ui/Button';
import { getCoverTitle } from '../../ui/coverText';
import { showToast } from '../../ui/toast';
import { openBook } from '../books/navigation';
import { messages } from './messages';
import { openNewRoadmap } from './navigation';

/** Starts or continues the current step. After the last one, it builds on from that book. */
export function NextStepButton({ steps }: { steps: TrackedStep[] }): ReactElement {
  const logStore = useReader()?.logStore;
  const step = findCurrentStep(steps);

  function startBook(book: BookSummary): void {
    logStore?.startReading(book).then(() => showToast(messages.detail.started), showSaveError);
  }

  if (!step) {
    const sourceBookId = steps.at(-1)?.bookId;
    return (
      <Button label={messages.detail.buildNext} onPress={() => openNewRoadmap({ sourceBookId })} />
    );
  }
  const title = getCoverTitle(step.book.title);
  if (step.status === 'reading') {
    return <Button label={messages.detail.continue(title)} onPress={() => openBook(step.bookId)} />;
  }
  return <Button label={messages.detail.start(title)} onPress={() => startBook(step.book)} />;
}
