import type { TrackedStep } from '@reading-habit/core/roadmaps/contract';
import { findCurrentStep } from '@reading-habit/core/roadmaps/rules';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useReader } from '../../services/hooks';
import { Button } from '../../ui/Button';
import { formatShortTitle } from '../books/bookText';
import { openEntry } from '../log/navigation';
import { saveEdit } from '../log/saveEdit';
import { messages } from './messages';
import { openNewRoadmap } from './navigation';
import { startStepBook } from './stepBooks';

/** Starts or continues the current step. After the last one, it builds on from that book. */
export const NextStepButton = observer(function NextStepButton({
  steps,
}: {
  steps: TrackedStep[];
}): ReactElement | null {
  const logStore = useReader()?.logStore;
  if (!logStore) return null;

  const book = findCurrentStep(steps)?.book;
  if (!book) {
    const sourceBookId = steps.at(-1)?.bookId;
    return (
      <Button label={messages.detail.buildNext} onPress={() => openNewRoadmap({ sourceBookId })} />
    );
  }

  const title = formatShortTitle(book.title);
  const entry = logStore.listReads(book.id).find(({ status }) => status === 'reading');
  if (entry) {
    return <Button label={messages.detail.continue(title)} onPress={() => openEntry(entry.id)} />;
  }
  return (
    <Button
      label={messages.detail.start(title)}
      onPress={() => saveEdit(() => startStepBook(logStore, book))}
    />
  );
});
