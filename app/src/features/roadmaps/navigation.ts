import { router, type Href } from 'expo-router';

// A type alias, because route parameters need an implicit index signature.
export type NewRoadmapParams = {
  /** Generates a reading order around this book. */
  sourceBookId?: string;
  /** Starts a roadmap by hand with this book. */
  firstBookId?: string;
};

function getRoadmapHref(roadmapId: string): Href {
  return { pathname: '/roadmap/[roadmapId]', params: { roadmapId } };
}

export function openNewRoadmap(params: NewRoadmapParams = {}): void {
  router.push({ pathname: '/roadmap/new', params });
}

export function openRoadmap(roadmapId: string): void {
  router.push(getRoadmapHref(roadmapId));
}

export function replaceWithRoadmap(roadmapId: string): void {
  router.replace(getRoadmapHref(roadmapId));
}

export function openRoadmapEditor(roadmapId: string): void {
  router.push({ pathname: '/roadmap/[roadmapId]/edit', params: { roadmapId } });
}
