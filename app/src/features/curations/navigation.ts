import { router } from 'expo-router';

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
