import type { Book } from '@reading-habit/core/books/contract';
import type { CatalogueBookFields } from '@reading-habit/core/catalogueEditing/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../services/hooks';
import { IconButton } from '../../ui/IconButton';
import { CatalogueBookSheet } from './CatalogueBookSheet';
import { messages } from './messages';
import { useCatalogueMutation } from './useCatalogueMutation';

/** Sending an untouched field would undo a correction that another editor made meanwhile. */
function pickChangedFields(book: Book, fields: CatalogueBookFields): Partial<CatalogueBookFields> {
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(book[name as keyof Book]),
    ),
  );
}

/** Renders nothing unless the account is an editor's. */
export function CorrectBookButton({ book }: { book: Book }): ReactElement | null {
  const isEditor = useAccount()?.role === 'editor';
  const [editedBook, setEditedBook] = useState<Book | null>(null);
  const closeSheet = (): void => setEditedBook(null);
  const mutation = useCatalogueMutation('correctCatalogueBook', closeSheet);
  if (!isEditor) return null;
  return (
    <>
      <IconButton icon={Pencil} label={messages.correctBook} onPress={() => setEditedBook(book)} />
      {editedBook && (
        <CatalogueBookSheet
          title={messages.correctBook}
          initialBook={editedBook}
          isSaving={mutation.isPending}
          onSave={(fields) =>
            mutation.mutate({ bookId: editedBook.id, ...pickChangedFields(editedBook, fields) })
          }
          onClose={closeSheet}
        />
      )}
    </>
  );
}
