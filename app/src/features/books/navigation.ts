import { router } from 'expo-router';

export function openBook(bookId: string): void {
  router.push({ pathname: '/book/[bookId]', params: { bookId } });
}

export function openAuthor(name: string): void {
  router.push({ pathname: '/author/[name]', params: { name } });
}

/** `author` distinguishes unrelated series that share a name. */
export function openSeries(name: string, author: string | undefined): void {
  router.push({ pathname: '/book-series/[name]', params: { name, author } });
}

export function openSubject(name: string): void {
  router.push({ pathname: '/subject/[name]', params: { name } });
}
