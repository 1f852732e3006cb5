import { computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useReader } from '../../services/hooks';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { SkeletonRows } from '../../ui/Skeleton';
import { SignInPrompt } from '../auth/SignInPrompt';
import { EntryDetails } from './EntryDetails';
import { EntryMenu } from './EntryMenu';
import { messages } from './messages';
import { openLog } from './navigation';
import { ObservedEntry } from './ObservedEntry';

export const EntryScreen = observer(function EntryScreen({
  entryId,
}: {
  entryId: string;
}): ReactElement {
  const logStore = useReader()?.logStore;
  if (!logStore) {
    return (
      <Screen title={messages.entryTitle}>
        <SignInPrompt title={messages.guestTitle} message={messages.guestMessage} />
      </Screen>
    );
  }

  // A computed, so that an edit of the entry does not render the whole screen.
  const book = computed(() => {
    const entry = logStore.getEntry(entryId);
    return entry && logStore.getBook(entry.bookId);
  }).get();
  if (!book) {
    return (
      <Screen title={messages.entryTitle}>
        {logStore.isLoading ? (
          <SkeletonRows count={2} />
        ) : (
          <EmptyState
            title={messages.entryMissingTitle}
            message={messages.entryMissingMessage}
            action={{ label: messages.openLog, onPress: openLog }}
          />
        )}
      </Screen>
    );
  }

  const menu = (
    <ObservedEntry logStore={logStore} entryId={entryId}>
      {(entry) => <EntryMenu logStore={logStore} entry={entry} book={book} />}
    </ObservedEntry>
  );
  return (
    <Screen title={book.title} hideTitle scroll={false} actions={menu}>
      <EntryDetails key={entryId} logStore={logStore} entryId={entryId} book={book} />
    </Screen>
  );
});
