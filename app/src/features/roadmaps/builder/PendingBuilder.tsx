import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useIsOnline } from '../../../services/hooks';
import { Button } from '../../../ui/Button';
import { ErrorState } from '../../../ui/ErrorState';
import { Screen } from '../../../ui/Screen';
import { messages } from '../messages';
import { RoadmapSkeleton } from '../RoadmapSkeleton';

interface PendingBuilderProps {
  query: UseQueryResult;
  loadingMessage?: string;
  onBuildByHand?: () => void;
}

/** The builder's screen while the query for its first steps is loading, offline or failed. */
export function PendingBuilder({
  query,
  loadingMessage,
  onBuildByHand,
}: PendingBuilderProps): ReactElement {
  const { failed, failedHint, offline, offlineHint } = messages.generation;
  const isOnline = useIsOnline();

  function renderState(): ReactElement {
    if (!isOnline) return <ErrorState offline title={offline} message={offlineHint} />;
    if (query.fetchStatus !== 'idle') return <RoadmapSkeleton message={loadingMessage} />;
    const message = onBuildByHand && failedHint;
    return <ErrorState title={failed} message={message} onRetry={() => void query.refetch()} />;
  }

  return (
    <Screen
      title={messages.newRoadmap}
      footer={
        onBuildByHand && (
          <Button variant="quiet" label={messages.buildByHand} onPress={onBuildByHand} />
        )
      }
    >
      {renderState()}
    </Screen>
  );
}
