import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RoadmapLoader } from '../../../features/roadmaps/RoadmapLoader';
import { RoadmapReaderGate } from '../../../features/roadmaps/RoadmapReaderGate';
import { RoadmapScreen } from '../../../features/roadmaps/RoadmapScreen';

export default function RoadmapRoute(): ReactElement {
  const { roadmapId } = useLocalSearchParams<{ roadmapId: string }>();
  return (
    <RoadmapReaderGate>
      <RoadmapLoader roadmapId={roadmapId}>
        {(roadmap) => <RoadmapScreen roadmap={roadmap} />}
      </RoadmapLoader>
    </RoadmapReaderGate>
  );
}
