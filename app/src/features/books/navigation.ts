import { router } from 'expo-router';

export function openBook(bookId: string): void {
  router.push({ pathname: '/book/[bookId]', params: { bookId } });
}

export function openAuthor(name: string): void {
  router.push({ pathname: '/author/[name]', params: { name } });
}

export function openSeries(name: string): void {
  router.push({ pathname: '/book-series/[name]', params: { name } });
}
