import { router } from 'expo-router';

export function openEntry(entryId: string): void {
  router.push({ pathname: '/entry/[entryId]', params: { entryId } });
}

export function openLog(): void {
  router.navigate({ pathname: '/log', params: { section: 'books' } });
}

export function openSearch(): void {
  router.navigate('/search');
}
