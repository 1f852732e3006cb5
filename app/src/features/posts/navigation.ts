import { router } from 'expo-router';

export function openPost(postId: string): void {
  router.push({ pathname: '/post/[postId]', params: { postId } });
}

export function openCompose(bookId?: string): void {
  router.push({ pathname: '/compose', params: bookId ? { bookId } : {} });
}

export function openCommunity(): void {
  router.dismissTo('/community');
}
