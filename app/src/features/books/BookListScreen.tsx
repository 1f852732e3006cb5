import type { BookSummary } from '@reading-habit/core/books/contract';
import type { ReactElement } from 'react';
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
  getBookOverline: (book: BookSummary) => string | undefined;
}

/** The layout of the author, series and subject pages. */
export function BookListScreen({
  overline,
  title,
  subtitle,
  books,
  getBookOverline,
}: BookListScreenProps): ReactElement {
  return (
    <Screen hideTitle title={title} scroll={false}>
      <List
        {...books}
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
            {!books.hasMore && <FinishedProgress books={books.items} />}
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
}
