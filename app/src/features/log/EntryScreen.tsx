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

  const entry = logStore.getEntry(entryId);
  const book = entry && logStore.getBook(entry.bookId);
  if (!entry || !book) {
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

  const editorProps = { logStore, entry, book };
  return (
    <Screen title={book.title} hideTitle scroll={false} actions={<EntryMenu {...editorProps} />}>
      <EntryDetails key={entry.id} {...editorProps} />
    </Screen>
  );
});
