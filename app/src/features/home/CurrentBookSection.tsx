import Search from 'lucide-react-native/icons/search';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useReader } from '../../services/hooks';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { SkeletonRows } from '../../ui/Skeleton';
import { openSignIn } from '../auth/openSignIn';
import { messages as logMessages } from '../log/messages';
import { SyncStatus } from '../log/SyncStatus';
import { openSearch } from '../search/navigation';
import { messages } from './messages';
import { ReadingCard } from './ReadingCard';
import { useFeaturedEntry } from './useFeaturedEntry';

const SEARCH_ACTION = { label: logMessages.searchBooks, icon: Search, onPress: openSearch };

/** The current book, or else the way to one. */
export const CurrentBookSection = observer(function CurrentBookSection(): ReactElement {
  const logStore = useReader()?.logStore;
  const entry = useFeaturedEntry();
  if (!logStore) {
    return (
      <Card>
        <EmptyState
          title={messages.guestTitle}
          message={messages.guestMessage}
          action={SEARCH_ACTION}
        >
          <Button variant="text" label={messages.guestSignIn} onPress={openSignIn} />
        </EmptyState>
      </Card>
    );
  }

  const book = entry && logStore.getBook(entry.bookId);
  if (entry && book)
    return <ReadingCard key={entry.id} logStore={logStore} entry={entry} book={book} />;
  if (logStore.isLoading) return <SkeletonRows count={1} />;

  const isLogEmpty = !logStore.hasEntries;
  return (
    <Card>
      <EmptyState
        title={isLogEmpty ? messages.firstBookTitle : messages.nextBookTitle}
        message={isLogEmpty ? messages.firstBookMessage : messages.nextBookMessage}
        action={SEARCH_ACTION}
      >
        {logStore.isSyncFailing && <SyncStatus logStore={logStore} />}
      </EmptyState>
    </Card>
  );
});
