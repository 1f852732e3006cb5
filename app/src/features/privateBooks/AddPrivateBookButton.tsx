import type { BookSummary } from '@reading-habit/core/books/contract';
import BookPlus from 'lucide-react-native/icons/book-plus';
import { useState, type ReactElement } from 'react';
import { useReader } from '../../services/hooks';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { useRequireReader } from '../auth/useRequireReader';
import { inferBookFromQuery } from '../books/form/bookForm';
import { openBook } from '../books/navigation';
import { messages } from './messages';
import { PrivateBookSheet } from './PrivateBookSheet';

interface AddPrivateBookButtonProps {
  /** The search that did not find the book. It prefills the title or the ISBN. */
  query?: string;
  iconOnly?: boolean;
  /** Defaults to opening the book's page. */
  onAdded?: (book: BookSummary) => void;
}

export function AddPrivateBookButton({
  query = '',
  iconOnly,
  onAdded = (book) => openBook(book.id),
}: AddPrivateBookButtonProps): ReactElement {
  const logStore = useReader()?.logStore;
  const requireReader = useRequireReader();
  const [isOpen, setIsOpen] = useState(false);
  const action = {
    icon: BookPlus,
    label: messages.addBook,
    onPress: () => requireReader(() => setIsOpen(true)),
  };
  return (
    <>
      {iconOnly ? <IconButton {...action} /> : <Button variant="quiet" {...action} />}
      {isOpen && logStore && (
        <PrivateBookSheet
          logStore={logStore}
          book={inferBookFromQuery(query)}
          onSaved={onAdded}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
