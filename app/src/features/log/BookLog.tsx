import { ENTRY_STATUSES, type EntryStatus } from '@reading-habit/core/log/rows';
import Search from 'lucide-react-native/icons/search';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useIsOnline } from '../../services/hooks';
import { List } from '../../ui/List';
import { EntryCard } from './EntryCard';
import type { LogStore } from './LogStore';
import { messages } from './messages';
import { openSearch } from './navigation';
import { RejectedRows } from './RejectedRows';
import { StatusTabs } from './StatusTabs';
import { SyncStatus } from './SyncStatus';

/** The reader's books, by status. */
export const BookLog = observer(function BookLog({
  logStore,
}: {
  logStore: LogStore;
}): ReactElement {
  const [selectedStatus, setSelectedStatus] = useState<EntryStatus>();
  const isOnline = useIsOnline();
  const { entriesByStatus } = logStore;
  const firstNonEmptyStatus = ENTRY_STATUSES.find((status) => entriesByStatus[status].length > 0);
  const status = selectedStatus ?? firstNonEmptyStatus ?? 'reading';

  return (
    <>
      <StatusTabs value={status} onChange={setSelectedStatus} entriesByStatus={entriesByStatus} />
      {(!isOnline || logStore.isSyncFailing) && <SyncStatus logStore={logStore} />}
      <List
        key={status}
        items={entriesByStatus[status]}
        getKey={(entry) => entry.id}
        renderItem={(entry) => {
          const book = logStore.getBook(entry.bookId);
          return book ? <EntryCard entry={entry} book={book} /> : null;
        }}
        header={logStore.rejectedCount > 0 && <RejectedRows logStore={logStore} />}
        isLoading={logStore.isLoading}
        onRefresh={() => logStore.syncNow()}
        empty={{
          ...messages.emptyByStatus[status],
          action: { label: messages.searchBooks, icon: Search, onPress: openSearch },
        }}
      />
    </>
  );
});
