import { isPrivateBookId } from '@reading-habit/core/privateBooks/rules';
import { findNextStep } from '@reading-habit/core/roadmaps/rules';
import Route from 'lucide-react-native/icons/route';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { getCoverTitle } from '../../ui/coverText';
import { SkeletonRows } from '../../ui/Skeleton';
import { BookRow } from '../books/BookRow';
import type { LogStore } from '../log/LogStore';
import { openEntry } from '../log/navigation';
import { saveEdit } from '../log/saveEdit';
import { openSearch } from '../search/navigation';
import { messages } from './messages';
import { openNewRoadmap } from './navigation';
import { trackSteps } from './progress';
import { openStepBook, startStepBook } from './stepBooks';
import { useMyRoadmaps } from './useMyRoadmaps';

interface NextBookOfferProps {
  logStore: LogStore;
  finishedBookId: string;
  /** Called before the offer opens another screen. */
  onAccept: () => void;
}

/** Offers the next step of the newest roadmap that holds the book, or else a new roadmap from it. */
export const NextBookOffer = observer(function NextBookOffer({
  logStore,
  finishedBookId,
  onAccept,
}: NextBookOfferProps): ReactElement {
  const { items, isLoading } = useMyRoadmaps();
  const [offer] = items.flatMap(({ title, steps }) => {
    const step = findNextStep(trackSteps(steps, logStore), finishedBookId);
    return step ? [{ roadmapTitle: title, ...step }] : [];
  });

  function acceptOffer(navigate: () => unknown): void {
    onAccept();
    navigate();
  }

  function findNextBook(): void {
    if (isPrivateBookId(finishedBookId)) openSearch();
    else openNewRoadmap({ sourceBookId: finishedBookId });
  }

  if (!offer && isLoading) return <SkeletonRows count={1} />;
  if (!offer) {
    return (
      <Button
        icon={Route}
        label={messages.nextBook.build}
        onPress={() => acceptOffer(findNextBook)}
      />
    );
  }

  const { roadmapTitle, book, status } = offer;
  const formatLabel = status === 'reading' ? messages.detail.continue : messages.detail.start;
  const startBook = (): unknown => saveEdit(() => startStepBook(logStore, book).then(openEntry));
  return (
    <Card>
      <BookRow
        book={book}
        overline={messages.nextBook.nextIn(roadmapTitle)}
        onPress={() => acceptOffer(() => openStepBook(logStore, book))}
      />
      <Button
        label={formatLabel(getCoverTitle(book.title))}
        onPress={() => acceptOffer(startBook)}
      />
    </Card>
  );
});
