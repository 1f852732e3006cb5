import { isPrivateBookId } from '@reading-habit/core/privateBooks/rules';
import { findNextStep } from '@reading-habit/core/roadmaps/rules';
import Route from 'lucide-react-native/icons/route';
import { observer } from 'mobx-react-lite';
import { useEffect, type ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { getCoverTitle } from '../../ui/coverText';
import { SkeletonRows } from '../../ui/Skeleton';
import { BookRow } from '../books/BookRow';
import { openBook } from '../books/navigation';
import type { LogStore } from '../log/LogStore';
import { openEntry, openSearch } from '../log/navigation';
import { saveEdit } from '../log/saveEdit';
import { messages } from './messages';
import { openNewRoadmap } from './navigation';
import { trackSteps } from './progress';
import { useRoadmapList } from './queries';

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
  const { items, isLoading, isError, hasMore, isLoadingMore, isOffline, onLoadMore } =
    useRoadmapList();
  const [offer] = items.flatMap(({ title, steps }) => {
    const step = findNextStep(trackSteps(steps, logStore), finishedBookId);
    return step ? [{ roadmapTitle: title, ...step }] : [];
  });

  const needsNextPage = !offer && hasMore && !isLoadingMore && !isError && !isOffline;
  useEffect(() => {
    if (needsNextPage) onLoadMore();
  }, [needsNextPage, onLoadMore]);

  function acceptOffer(navigate: () => unknown): void {
    onAccept();
    navigate();
  }

  function findNextBook(): void {
    if (isPrivateBookId(finishedBookId)) openSearch();
    else openNewRoadmap({ sourceBookId: finishedBookId });
  }

  if (!offer && (isLoading || isLoadingMore)) return <SkeletonRows count={1} />;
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
  const startBook = (): unknown => saveEdit(() => logStore.startReading(book).then(openEntry));
  return (
    <Card>
      <BookRow
        book={book}
        overline={messages.nextBook.nextIn(roadmapTitle)}
        onPress={() => acceptOffer(() => openBook(book.id))}
      />
      <Button
        label={formatLabel(getCoverTitle(book.title))}
        onPress={() => acceptOffer(startBook)}
      />
    </Card>
  );
});
