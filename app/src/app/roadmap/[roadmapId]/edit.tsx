import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RoadmapBuilder } from '../../../features/roadmaps/builder/RoadmapBuilder';
import { RoadmapLoader } from '../../../features/roadmaps/RoadmapLoader';
import { RoadmapReaderGate } from '../../../features/roadmaps/RoadmapReaderGate';

export default function EditRoadmapRoute(): ReactElement {
  const { roadmapId } = useLocalSearchParams<{ roadmapId: string }>();
  return (
    <RoadmapReaderGate>
      <RoadmapLoader roadmapId={roadmapId}>
        {(roadmap) => <RoadmapBuilder roadmapId={roadmapId} initialContent={roadmap} />}
      </RoadmapLoader>
    </RoadmapReaderGate>
  );
}
