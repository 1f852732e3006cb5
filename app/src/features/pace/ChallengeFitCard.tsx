import { estimateChallengeFit, type ChallengeFit } from '@reading-habit/core/pace/challengeFit';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useReader } from '../../services/hooks';
import { Card } from '../../ui/Card';
import { getCoverTitle } from '../../ui/coverText';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { RoadmapChips } from '../roadmaps/RoadmapChips';
import { useMyRoadmaps } from '../roadmaps/useMyRoadmaps';
import { messages } from './messages';
import { listRemainingBooks, type RemainingBook } from './remainingBooks';
import { usePace } from './usePace';

/** Shows how far along an unfinished roadmap `dayCount` days take the reader, if they have one. */
export const ChallengeFitCard = observer(function ChallengeFitCard({
  dayCount,
}: {
  dayCount: number;
}): ReactElement | null {
  const logStore = useReader()?.logStore;
  const pace = usePace()?.pace;
  const { items } = useMyRoadmaps();
  const [roadmapId, setRoadmapId] = useState<string>();
  if (!logStore) return null;

  const roadmaps = items
    .map(({ id, title, steps }) => ({ id, title, books: listRemainingBooks(steps, logStore) }))
    .filter(({ books }) => books.length > 0);
  const roadmap = roadmaps.find(({ id }) => id === roadmapId) ?? roadmaps[0];
  if (!roadmap) return null;

  const fit = pace && estimateChallengeFit(roadmap.books, pace, dayCount);
  return (
    <>
      <RoadmapChips
        label={messages.fit.roadmapLabel}
        roadmaps={roadmaps}
        selectedId={roadmap.id}
        onSelect={setRoadmapId}
      />
      <Card>
        <Text variant="heading">{messages.fit.title(dayCount, roadmap.title)}</Text>
        {fit ? (
          <FitEstimate fit={fit} dayCount={dayCount} />
        ) : (
          <Text color="muted">{pace ? messages.fit.noPageCounts : messages.fit.noPace}</Text>
        )}
      </Card>
    </>
  );
});

interface FitEstimateProps {
  fit: ChallengeFit<RemainingBook>;
  dayCount: number;
}

function FitEstimate({ fit, dayCount }: FitEstimateProps): ReactElement {
  const { finishedBookCount, reachedBook, percent, minutesPerDay } = fit;
  return (
    <>
      <ProgressBar percent={percent} label={messages.fit.progressLabel} />
      <Text>
        {reachedBook
          ? messages.fit.partway(finishedBookCount, getCoverTitle(reachedBook.title))
          : messages.fit.finished}
      </Text>
      <Text variant="caption" color="muted">
        {messages.fit.minutesNeeded(minutesPerDay, dayCount)}
      </Text>
    </>
  );
}
