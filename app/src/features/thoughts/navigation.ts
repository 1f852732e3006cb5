import { router } from 'expo-router';

export function openReadAlong(bookId: string, fromPercent = 0): void {
  router.push({ pathname: '/read-along/[bookId]', params: { bookId, fromPercent } });
}

export function openNewThought(bookId: string): void {
  router.push({ pathname: '/read-along/[bookId]/new', params: { bookId } });
}
