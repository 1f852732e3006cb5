import { router } from 'expo-router';
import { resolveServerUrl } from '../../device/serverUrl';
import { shareLink } from '../../device/shareLink';

export function openSharedRoadmap(roadmapId: string): void {
  router.push({ pathname: '/shared-roadmap/[roadmapId]', params: { roadmapId } });
}

export function openCompanions(roadmapId: string): void {
  router.push({ pathname: '/shared-roadmap/[roadmapId]/companions', params: { roadmapId } });
}

export function openComposeWithRoadmap(roadmapId: string): void {
  router.push({ pathname: '/compose', params: { roadmapId } });
}

export function shareRoadmapLink(roadmapId: string, title: string): Promise<void> {
  return shareLink(resolveServerUrl(`/shared-roadmap/${encodeURIComponent(roadmapId)}`), title);
}
