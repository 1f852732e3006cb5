import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NewRoadmapScreen } from '../../features/roadmaps/builder/NewRoadmapScreen';
import { RoadmapReaderGate } from '../../features/roadmaps/RoadmapReaderGate';
import type { NewRoadmapParams } from '../../features/roadmaps/navigation';

export default function NewRoadmapRoute(): ReactElement {
  const { sourceBookId, firstBookId } = useLocalSearchParams<NewRoadmapParams>();
  return (
    <RoadmapReaderGate>
      <NewRoadmapScreen sourceBookId={sourceBookId} firstBookId={firstBookId} />
    </RoadmapReaderGate>
  );
}
