import type { BookSummary } from '@reading-habit/core/books/contract';
import { isPrivateBookId } from '@reading-habit/core/privateBooks/rules';
import { openBook } from '../books/navigation';
import type { LogStore } from '../log/LogStore';
import { saveEdit } from '../log/saveEdit';

/** A joined roadmap names the publisher's private book by the id of a copy, created on first use. */
async function createMissingCopy(logStore: LogStore, book: BookSummary): Promise<void> {
  if (isPrivateBookId(book.id) && !logStore.getPrivateBook(book.id)) {
    await logStore.privateBookEditor.saveBook(book, book.id);
  }
}

/** Returns the entry's id. */
export async function startStepBook(logStore: LogStore, book: BookSummary): Promise<string> {
  await createMissingCopy(logStore, book);
  return logStore.startReading(book);
}

export async function openStepBook(logStore: LogStore, book: BookSummary): Promise<void> {
  if (await saveEdit(() => createMissingCopy(logStore, book))) openBook(book.id);
}
