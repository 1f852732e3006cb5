import type { BookSummary } from '@reading-habit/core/books/contract';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useReader } from '../../services/hooks';
import type { ApiList } from '../../services/useApiList';
import { Column } from '../../ui/Column';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { openSearch } from '../search/navigation';
import { BookRow } from './BookRow';
import { FinishedProgress } from './FinishedProgress';
import { messages } from './messages';
import { ReadingStatusTag } from './ReadingStatusTag';

interface BookListScreenProps {
  overline: string;
  title: string;
  subtitle: string;
  books: ApiList<BookSummary>;
  /** Selects the reader's private books that join the catalogue's `books`. */
  isListed: (privateBook: BookSummary) => boolean;
  /** Without it, private books come last. */
  sortBooks?: (books: BookSummary[]) => BookSummary[];
  getBookOverline: (book: BookSummary) => string | undefined;
}

/** The layout of the author, series and subject pages. */
export const BookListScreen = observer(function BookListScreen({
  overline,
  title,
  subtitle,
  books,
  isListed,
  sortBooks = (unsortedBooks) => unsortedBooks,
  getBookOverline,
}: BookListScreenProps): ReactElement {
  const privateBooks = useReader()?.logStore.privateBooks ?? [];
  const items = sortBooks([...books.items, ...privateBooks.filter(isListed)]);
  return (
    <Screen hideTitle title={title} scroll={false}>
      <List
        {...books}
        items={items}
        header={
          <>
            <Column gap="xs">
              <Text variant="overline" color="muted">
                {overline}
              </Text>
              <Text variant="display" headingLevel={1}>
                {title}
              </Text>
              <Text color="muted">{subtitle}</Text>
            </Column>
            {!books.hasMore && <FinishedProgress books={items} />}
          </>
        }
        renderItem={(book) => (
          <BookRow
            book={book}
            overline={getBookOverline(book)}
            trailing={<ReadingStatusTag bookId={book.id} />}
          />
        )}
        getKey={(book) => book.id}
        empty={{
          title: messages.noBooks,
          message: messages.noBooksHint,
          action: { label: messages.searchBooks, onPress: openSearch },
        }}
      />
    </Screen>
  );
});
