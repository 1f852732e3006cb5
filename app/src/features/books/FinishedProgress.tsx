import type { BookSummary } from '@reading-habit/core/books/contract';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useReader } from '../../services/hooks';
import { Card } from '../../ui/Card';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { messages } from './messages';
import { hasFinishedBook } from './ReadingStatusTag';

/** How many of `books` the reader has finished. Renders nothing until they have finished one. */
export const FinishedProgress = observer(function FinishedProgress({
  books,
}: {
  books: BookSummary[];
}): ReactElement | null {
  const logStore = useReader()?.logStore;
  const finishedCount = books.filter((book) => hasFinishedBook(logStore, book.id)).length;
  if (finishedCount === 0) return null;

  const summary = messages.finishedCount(finishedCount, books.length);
  return (
    <Card>
      <Text variant="label">{summary}</Text>
      <ProgressBar label={summary} percent={(finishedCount * 100) / books.length} />
    </Card>
  );
});
