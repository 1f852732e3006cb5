import type { BookSummary } from '@reading-habit/core/books/contract';
import { MAX_CURATION_BOOKS } from '@reading-habit/core/curations/rules';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ActionSheet, type MenuAction } from '../../../ui/ActionMenu';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Column } from '../../../ui/Column';
import { moveItem } from '../../../ui/moveItem';
import {
  listMoveActions,
  ReorderableList,
  ReorderControls,
  type ScrollableRef,
} from '../../../ui/ReorderableList';
import { SectionHeader } from '../../../ui/SectionHeader';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { BookRow } from '../../books/BookRow';
import { BookPickerSheet } from '../../search/BookPickerSheet';
import { messages } from '../messages';
import type { CurationForm } from './useCurationForm';

interface BooksFieldProps {
  control: CurationForm['control'];
  scrollableRef: ScrollableRef;
}

export function BooksField({ control, scrollableRef }: BooksFieldProps): ReactElement {
  const { value: books, onChange: setBooks } = useController({ control, name: 'books' }).field;
  const [menuBook, setMenuBook] = useState<BookSummary | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const bookIds = books.map(({ id }) => id);

  function moveBook(fromIndex: number, toIndex: number): void {
    setBooks(moveItem(books, fromIndex, toIndex));
  }

  function listBookActions(bookId: string): MenuAction[] {
    const removeBook = (): void => setBooks(books.filter(({ id }) => id !== bookId));
    return [
      ...listMoveActions(bookIds.indexOf(bookId), books.length, moveBook),
      { label: messages.editor.removeBook, icon: Trash, destructive: true, onPress: removeBook },
    ];
  }

  function renderBook(book: BookSummary, index: number): ReactElement {
    const menuLabel = messages.editor.bookOptions(book.title);
    return (
      <Card
        role="listitem"
        aria-label={messages.editor.bookLabel(index + 1, book.title)}
        style={styles.book}
      >
        <BookRow
          book={book}
          trailing={<ReorderControls menuLabel={menuLabel} onOpenMenu={() => setMenuBook(book)} />}
        />
      </Card>
    );
  }

  return (
    <>
      <Column>
        <SectionHeader title={messages.editor.books} />
        <Text variant="caption" color="muted">
          {messages.editor.booksHint}
        </Text>
      </Column>
      {books.length > 0 && (
        <View role="list">
          <ReorderableList
            items={books}
            getKey={({ id }) => id}
            renderItem={renderBook}
            scrollableRef={scrollableRef}
            onMove={moveBook}
          />
        </View>
      )}
      <Button
        variant="quiet"
        icon={Plus}
        label={messages.editor.addBook}
        disabled={books.length >= MAX_CURATION_BOOKS}
        onPress={() => setIsPickerOpen(true)}
      />
      {menuBook && (
        <ActionSheet
          visible
          title={menuBook.title}
          actions={listBookActions(menuBook.id)}
          onClose={() => setMenuBook(null)}
        />
      )}
      <BookPickerSheet
        catalogueOnly
        visible={isPickerOpen}
        title={messages.editor.addBook}
        excludedBookIds={bookIds}
        onPick={(book) => setBooks([...books, book])}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  book: { paddingVertical: spacing.sm, paddingLeft: spacing.md, paddingRight: 0 },
});
