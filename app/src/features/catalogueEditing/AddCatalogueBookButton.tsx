import LibraryBig from 'lucide-react-native/icons/library-big';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../services/hooks';
import { Button } from '../../ui/Button';
import { inferBookFromQuery } from '../books/form/bookForm';
import { openBook } from '../books/navigation';
import { CatalogueBookSheet } from './CatalogueBookSheet';
import { messages } from './messages';
import { useCatalogueMutation } from './useCatalogueMutation';

/** Renders nothing unless the account is an editor's. */
export function AddCatalogueBookButton({ query }: { query: string }): ReactElement | null {
  const isEditor = useAccount()?.role === 'editor';
  const [isOpen, setIsOpen] = useState(false);
  const mutation = useCatalogueMutation('addCatalogueBook', (book) => {
    setIsOpen(false);
    openBook(book.id);
  });
  if (!isEditor) return null;
  return (
    <>
      <Button
        variant="quiet"
        icon={LibraryBig}
        label={messages.addBook}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CatalogueBookSheet
          title={messages.addBook}
          initialBook={inferBookFromQuery(query)}
          isSaving={mutation.isPending}
          onSave={(fields) => mutation.mutate(fields)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
