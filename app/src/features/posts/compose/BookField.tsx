import type { BookSummary } from '@reading-habit/core/books/contract';
import BookOpen from 'lucide-react-native/icons/book-open';
import BookPlus from 'lucide-react-native/icons/book-plus';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useReader } from '../../../services/hooks';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Chip } from '../../../ui/Chip';
import { Field } from '../../../ui/Field';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/Row';
import { BookRow } from '../../books/BookRow';
import { BookPickerSheet } from '../../search/BookPickerSheet';
import { messages } from '../messages';

const MAX_SUGGESTED_BOOKS = 3;

interface BookFieldProps {
  book: BookSummary | null;
  onChange: (book: BookSummary | null) => void;
}

/** Links any catalogue book, or in one tap a book that is being read. */
export const BookField = observer(function BookField({
  book,
  onChange,
}: BookFieldProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const logStore = useReader()?.logStore;
  const suggestedBooks = logStore?.readingEntries
    .slice(0, MAX_SUGGESTED_BOOKS)
    .flatMap(({ bookId }) => logStore.getBook(bookId) ?? []);
  const openPicker = (): void => setIsPickerOpen(true);

  return (
    <Field label={messages.compose.bookLabel}>
      {book ? (
        <Card>
          <BookRow
            book={book}
            onPress={openPicker}
            trailing={
              <IconButton
                icon={X}
                label={messages.compose.removeBook}
                onPress={() => onChange(null)}
              />
            }
          />
        </Card>
      ) : (
        <>
          <Button
            variant="quiet"
            icon={BookPlus}
            label={messages.compose.linkBook}
            onPress={openPicker}
          />
          <Row wrap style={{ rowGap: 0 }}>
            {suggestedBooks?.map((suggestedBook) => (
              <Chip
                key={suggestedBook.id}
                icon={BookOpen}
                label={suggestedBook.title}
                onPress={() => onChange(suggestedBook)}
              />
            ))}
          </Row>
        </>
      )}
      <BookPickerSheet
        visible={isPickerOpen}
        title={messages.compose.linkBook}
        onPick={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </Field>
  );
});
