import type { Roadmap } from '@reading-habit/core/roadmaps/contract';
import type { ReactElement } from 'react';
import { useRoadmap } from './queries';
import { RoadmapUnavailable } from './RoadmapUnavailable';

interface RoadmapLoaderProps {
  roadmapId: string;
  children: (roadmap: Roadmap) => ReactElement;
}

/** Renders `children` with the roadmap, or a screen for the state that prevents it. */
export function RoadmapLoader({ roadmapId, children }: RoadmapLoaderProps): ReactElement {
  const { roadmap, ...state } = useRoadmap(roadmapId);
  return roadmap && !state.isNotFound ? children(roadmap) : <RoadmapUnavailable {...state} />;
}
