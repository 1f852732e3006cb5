import { router } from 'expo-router';
import { resolveServerUrl } from '../../device/serverUrl';
import { shareLink } from '../../device/shareLink';

export function openCurationList(): void {
  router.navigate('/curation');
}

export function openCuration(curationId: string): void {
  router.push({ pathname: '/curation/[curationId]', params: { curationId } });
}

export function openNewCuration(): void {
  router.push('/curation/new');
}

export function openCurationEditor(curationId: string): void {
  router.push({ pathname: '/curation/[curationId]/edit', params: { curationId } });
}

export function shareCurationLink(curationId: string, title: string): Promise<void> {
  return shareLink(resolveServerUrl(`/curation/${encodeURIComponent(curationId)}`), title);
}
