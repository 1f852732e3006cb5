import { router } from 'expo-router';
import { openTab } from '../../navigation/openTab';

export function openEntry(entryId: string): void {
  router.push({ pathname: '/entry/[entryId]', params: { entryId } });
}

export function openLog(): void {
  openTab({ pathname: '/log', params: { section: 'books' } });
}
