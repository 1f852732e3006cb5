import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useSharedRoadmap } from '../../../features/companions/queries';
import { SharedRoadmapScreen } from '../../../features/companions/SharedRoadmapScreen';
import { RoadmapUnavailable } from '../../../features/roadmaps/RoadmapUnavailable';

export default function SharedRoadmapRoute(): ReactElement {
  const { roadmapId } = useLocalSearchParams<{ roadmapId: string }>();
  const { roadmap, ...state } = useSharedRoadmap(roadmapId);
  return roadmap ? <SharedRoadmapScreen roadmap={roadmap} /> : <RoadmapUnavailable {...state} />;
}
