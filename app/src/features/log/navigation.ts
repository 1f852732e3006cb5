import { router } from 'expo-router';

export function openEntry(entryId: string): void {
  router.push({ pathname: '/entry/[entryId]', params: { entryId } });
}
