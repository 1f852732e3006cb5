import type { BookSummary } from '@reading-habit/core/books/contract';
import { showToast } from '../../ui/toast';
import type { LogStore } from './LogStore';
import { messages } from './messages';
import { saveEdit } from './saveEdit';

export async function addToWantList(logStore: LogStore, book: BookSummary): Promise<void> {
  // A guest who signs in may have the book already.
  if (logStore.getLatestEntry(book.id)) return;
  const isSaved = await saveEdit(() => logStore.addBook(book, 'want'));
  if (isSaved) showToast(messages.addedToWantToRead);
}
