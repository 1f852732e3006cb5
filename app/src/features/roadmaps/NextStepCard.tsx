import type { TrackedStep } from '@reading-habit/core/roadmaps/contract';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { BookRow } from '../books/BookRow';
import { formatShortTitle } from '../books/bookText';
import type { LogStore } from '../log/LogStore';
import { openEntry } from '../log/navigation';
import { saveEdit } from '../log/saveEdit';
import { messages } from './messages';
import { openStepBook, startStepBook } from './stepBooks';

interface NextStepCardProps {
  logStore: LogStore;
  roadmapTitle: string;
  step: TrackedStep;
  /** Called before the card opens another screen. */
  onAccept?: () => void;
}

/** Offers to start or continue the book of a roadmap's next step. */
export function NextStepCard({
  logStore,
  roadmapTitle,
  step: { book, status },
  onAccept,
}: NextStepCardProps): ReactElement {
  const formatLabel = status === 'reading' ? messages.detail.continue : messages.detail.start;

  function openBookPage(): void {
    onAccept?.();
    void openStepBook(logStore, book);
  }

  function startBook(): void {
    onAccept?.();
    void saveEdit(() => startStepBook(logStore, book).then(openEntry));
  }

  return (
    <Card>
      <BookRow
        book={book}
        overline={messages.nextBook.nextIn(roadmapTitle)}
        onPress={openBookPage}
      />
      <Button label={formatLabel(formatShortTitle(book.title))} onPress={startBook} />
    </Card>
  );
}
