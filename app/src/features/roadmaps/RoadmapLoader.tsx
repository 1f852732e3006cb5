import type { Roadmap } from '@reading-habit/core/roadmaps/contract';
import { router } from 'expo-router';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useIsOnline } from '../../services/hooks';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { Screen } from '../../ui/Screen';
import { messages } from './messages';
import { useRoadmap } from './queries';
import { RoadmapSkeleton } from './RoadmapSkeleton';

interface RoadmapLoaderProps {
  roadmapId: string;
  children: (roadmap: Roadmap) => ReactElement;
}

/** Renders `children` with the roadmap, or a screen for the state that prevents it. */
export function RoadmapLoader({ roadmapId, children }: RoadmapLoaderProps): ReactElement {
  const { roadmap, isNotFound, isError, refetch } = useRoadmap(roadmapId);
  const isOffline = !useIsOnline();

  if (isNotFound) {
    const action = { label: messages.detail.openLog, onPress: () => router.dismissTo('/log') };
    return (
      <Screen title={messages.roadmap}>
        <EmptyState icon={Route} {...messages.detail.notFound} action={action} />
      </Screen>
    );
  }
  if (roadmap) return children(roadmap);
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
