import type { BookSummary } from '@reading-habit/core/books/contract';
import type { BookFields } from '@reading-habit/core/books/fields';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/Banner';
import { BookFormSheet } from '../books/form/BookFormSheet';
import type { LogStore } from '../log/LogStore';
import { saveEdit } from '../log/saveEdit';
import { messages } from './messages';

interface PrivateBookSheetProps {
  logStore: LogStore;
  /** Without an `id`, saving adds a book. */
  book: Partial<BookSummary>;
  onSaved?: (book: BookSummary) => void;
  /** Also called before `onSaved`. */
  onClose: () => void;
}

export function PrivateBookSheet({
  logStore,
  book,
  onSaved,
  onClose,
}: PrivateBookSheetProps): ReactElement {
  async function saveBook(fields: BookFields): Promise<void> {
    const savedBook = logStore.getBook(await logStore.privateBookEditor.saveBook(fields, book.id));
    onClose();
    if (savedBook) onSaved?.(savedBook);
  }
  return (
    <BookFormSheet
      title={book.id ? messages.editBook : messages.addBook}
      initialBook={book}
      notice={<Banner icon={Lock} message={messages.notice} />}
      onSave={(fields) => saveEdit(() => saveBook(fields))}
      onClose={onClose}
    />
  );
}
