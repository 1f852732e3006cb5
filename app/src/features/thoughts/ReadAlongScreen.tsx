import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { BookUnavailable } from '../books/BookUnavailable';
import { useBook } from '../books/useBook';
import { BookHeading } from '../log/BookHeading';
import { messages } from './messages';
import { useThoughtListProps } from './useThoughtListProps';

interface ReadAlongScreenProps {
  bookId: string;
  initialPercent: number;
}

export const ReadAlongScreen = observer(function ReadAlongScreen({
  bookId,
  initialPercent,
}: ReadAlongScreenProps): ReactElement {
  const { book, error, refetchBook } = useBook(bookId);
  const { header, ...listProps } = useThoughtListProps(bookId, { enabled: true, initialPercent });
  return (
    <Screen title={messages.title} scroll={!book}>
      {book ? (
        <List
          {...listProps}
          header={
            <>
              <BookHeading book={book} variant="title" />
              {header}
            </>
          }
        />
      ) : (
        <BookUnavailable error={error} onRetry={refetchBook} />
      )}
    </Screen>
  );
});
