import { router } from 'expo-router';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useIsOnline } from '../../services/hooks';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { Screen } from '../../ui/Screen';
import { messages } from './messages';
import { RoadmapSkeleton } from './RoadmapSkeleton';

export interface RoadmapQueryState {
  isNotFound: boolean;
  isError: boolean;
  refetch: () => void;
}

/** The screen for a roadmap that is missing, still loading or failed to load. */
export function RoadmapUnavailable({
  isNotFound,
  isError,
  refetch,
}: RoadmapQueryState): ReactElement {
  const isOffline = !useIsOnline();
  if (isNotFound) {
    const action = { label: messages.detail.openLog, onPress: () => router.dismissTo('/log') };
    return (
      <Screen title={messages.roadmap}>
        <EmptyState icon={Route} {...messages.detail.notFound} action={action} />
      </Screen>
    );
  }
  return (
    <Screen title={messages.roadmap}>
      {isError || isOffline ? (
        <ErrorState offline={isOffline} onRetry={refetch} />
      ) : (
        <RoadmapSkeleton />
      )}
    </Screen>
  );
}
