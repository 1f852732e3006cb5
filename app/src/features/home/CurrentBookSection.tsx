import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useReader } from '../../services/hooks';
import { Button } from '../../ui/Button';
import { SkeletonRows } from '../../ui/Skeleton';
import { openSignIn } from '../auth/openSignIn';
import { SyncProblem } from '../log/SyncProblem';
import { BookSearchPrompt } from './BookSearchPrompt';
import { messages } from './messages';
import { NextBookSection } from './NextBookSection';
import { ReadingCard } from './ReadingCard';
import { useFeaturedEntry } from './useFeaturedEntry';

/** The current book, or else the way to one. */
export const CurrentBookSection = observer(function CurrentBookSection(): ReactElement {
  const logStore = useReader()?.logStore;
  const entry = useFeaturedEntry();
  if (!logStore) {
    return (
      <BookSearchPrompt title={messages.guestTitle} message={messages.guestMessage}>
        <Button variant="text" label={messages.guestSignIn} onPress={openSignIn} />
      </BookSearchPrompt>
    );
  }

  const book = entry && logStore.getBook(entry.bookId);
  // The next step of a roadmap depends on entries that the launch's snapshot omits.
  if (!book && (logStore.isLoading || !logStore.isComplete)) return <SkeletonRows count={1} />;
  return (
    <>
      {entry && book ? (
        <ReadingCard key={entry.id} logStore={logStore} entry={entry} book={book} />
      ) : (
        <NextBookSection logStore={logStore} />
      )}
      <SyncProblem logStore={logStore} />
    </>
  );
});
