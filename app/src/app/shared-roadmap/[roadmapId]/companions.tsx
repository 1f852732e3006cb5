import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CompanionsScreen } from '../../../features/companions/CompanionsScreen';
import { useSharedRoadmap } from '../../../features/companions/queries';
import { RoadmapUnavailable } from '../../../features/roadmaps/RoadmapUnavailable';

export default function CompanionsRoute(): ReactElement {
  const { roadmapId } = useLocalSearchParams<{ roadmapId: string }>();
  const { roadmap, ...state } = useSharedRoadmap(roadmapId);
  return roadmap ? <CompanionsScreen roadmap={roadmap} /> : <RoadmapUnavailable {...state} />;
}
