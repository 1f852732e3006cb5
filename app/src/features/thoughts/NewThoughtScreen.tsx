import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useReader } from '../../services/hooks';
import { Screen } from '../../ui/Screen';
import { SignInPrompt } from '../auth/SignInPrompt';
import { BookUnavailable } from '../books/BookUnavailable';
import { useBook } from '../books/useBook';
import { GUEST_PROMPT } from './guestPrompt';
import { messages } from './messages';
import { getReaderPosition } from './readerPosition';
import { ThoughtForm } from './ThoughtForm';

export const NewThoughtScreen = observer(function NewThoughtScreen({
  bookId,
}: {
  bookId: string;
}): ReactElement {
  const reader = useReader();
  const { book, error, refetchBook } = useBook(bookId);
  if (reader && book)
    return <ThoughtForm book={book} {...getReaderPosition(reader.logStore, book)} />;
  return (
    <Screen title={messages.compose.title}>
      {reader ? (
        <BookUnavailable error={error} onRetry={refetchBook} />
      ) : (
        <SignInPrompt {...GUEST_PROMPT} />
      )}
    </Screen>
  );
});
