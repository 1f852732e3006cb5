import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useIsOnline } from '../../services/hooks';
import { Banner } from '../../ui/Banner';
import { SkeletonRows } from '../../ui/Skeleton';
import { messages } from './messages';
import { useSharedRoadmap } from './queries';
import { SharedRoadmapCard } from './SharedRoadmapCard';

/** A post's roadmap, as it is now and if the viewer may still see it. */
export function AttachedRoadmap({ roadmapId }: { roadmapId: string }): ReactElement {
  const { roadmap, isNotFound, isError, refetch } = useSharedRoadmap(roadmapId);
  const isOnline = useIsOnline();
  if (roadmap) return <SharedRoadmapCard roadmap={roadmap} />;
  if (isNotFound) return <Banner icon={Route} message={messages.attachment.unavailable} />;
  if (isOnline && !isError) return <SkeletonRows count={1} />;

  const action = { label: messages.retry, onPress: refetch };
  return <Banner icon={Route} message={messages.attachment.failed} action={action} />;
}
