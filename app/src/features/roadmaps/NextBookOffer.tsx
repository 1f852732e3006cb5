import { isPrivateBookId } from '@reading-habit/core/privateBooks/rules';
import { findNextStep } from '@reading-habit/core/roadmaps/rules';
import Route from 'lucide-react-native/icons/route';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { SkeletonRows } from '../../ui/Skeleton';
import type { LogStore } from '../log/LogStore';
import { openSearch } from '../search/navigation';
import { messages } from './messages';
import { openNewRoadmap } from './navigation';
import { NextStepCard } from './NextStepCard';
import { trackSteps } from './progress';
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
    return step ? [{ roadmapTitle: title, step }] : [];
  });

  function findNextBook(): void {
    onAccept();
    if (isPrivateBookId(finishedBookId)) openSearch();
    else openNewRoadmap({ sourceBookId: finishedBookId });
  }

  if (offer) return <NextStepCard {...offer} logStore={logStore} onAccept={onAccept} />;
  if (isLoading) return <SkeletonRows count={1} />;
  return <Button icon={Route} label={messages.nextBook.build} onPress={findNextBook} />;
});
