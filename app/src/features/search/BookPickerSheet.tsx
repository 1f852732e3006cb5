import type { BookSummary } from '@reading-habit/core/books/contract';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { Sheet } from '../../ui/Sheet';
import { Tag } from '../../ui/Tag';
import { BookRow } from '../books/BookRow';
import { AddPrivateBookButton } from '../privateBooks/AddPrivateBookButton';
import { BookSearchField } from './BookSearchField';
import { LoggedBookList } from './LoggedBookList';
import { messages } from './messages';
import { SearchResults } from './SearchResults';
import { useSearchQuery } from './useSearchQuery';

interface BookPickerProps {
  /** Books that are marked as added and cannot be picked again. */
  excludedBookIds?: readonly string[];
  /** Offers no private book, for a list that other readers will see. */
  catalogueOnly?: boolean;
  onPick: (book: BookSummary) => void;
  /** Also called after `onPick`. */
  onClose: () => void;
}

interface BookPickerSheetProps extends BookPickerProps {
  visible: boolean;
  title?: string;
}

export function BookPickerSheet({
  visible,
  title = messages.pickerTitle,
  ...pickerProps
}: BookPickerSheetProps): ReactElement {
  return (
    <Sheet visible={visible} title={title} scroll={false} onClose={pickerProps.onClose}>
      <BookPicker {...pickerProps} />
    </Sheet>
  );
}

function BookPicker({
  excludedBookIds = [],
  catalogueOnly,
  onPick,
  onClose,
}: BookPickerProps): ReactElement {
  const [text, setText] = useState('');
  const query = useSearchQuery(text);

  function pickBook(book: BookSummary): void {
    onPick(book);
    onClose();
  }

  function renderBook(book: BookSummary): ReactElement {
    const isExcluded = excludedBookIds.includes(book.id);
    return (
      <BookRow
        book={book}
        disabled={isExcluded}
        trailing={isExcluded && <Tag icon={Check} label={messages.alreadyAdded} />}
        onPress={() => pickBook(book)}
      />
    );
  }

  return (
    <>
      <BookSearchField autoFocus value={text} onChangeText={setText} />
      {query ? (
        <SearchResults
          query={query}
          renderBook={renderBook}
          catalogueOnly={catalogueOnly}
          footer={!catalogueOnly && <AddPrivateBookButton query={query} onAdded={pickBook} />}
        />
      ) : (
        <LoggedBookList renderBook={renderBook} catalogueOnly={catalogueOnly} />
      )}
    </>
  );
}
