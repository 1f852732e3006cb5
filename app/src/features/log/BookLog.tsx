import { ENTRY_STATUSES, type EntryStatus } from '@reading-habit/core/log/rows';
import Search from 'lucide-react-native/icons/search';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useValueWhileFocused } from '../../navigation/useValueWhileFocused';
import type { EmptyStateProps } from '../../ui/EmptyState';
import { ImportButton } from '../imports/ImportButton';
import { EntryList } from '../records/EntryList';
import type { LogPreferenceStore } from '../records/LogPreferenceStore';
import { LogToolbar } from '../records/LogToolbar';
import { messages as recordMessages } from '../records/messages';
import { useLogQuery } from '../records/useLogQuery';
import { openSearch } from '../search/navigation';
import type { LogStore } from './LogStore';
import { messages } from './messages';
import { RejectedRows } from './RejectedRows';
import { StatusTabs } from './StatusTabs';
import { SyncProblem } from './SyncProblem';

interface BookLogProps {
  logStore: LogStore;
  preferenceStore: LogPreferenceStore;
}

/** The reader's books, by status. Each status counts the books that match the search and filter. */
export const BookLog = observer(function BookLog({
  logStore,
  preferenceStore,
}: BookLogProps): ReactElement {
  const [selection, setSelection] = useState<{ status: EntryStatus; queryKey: string }>();
  const entriesByStatus = useValueWhileFocused(() => logStore.entriesByStatus);
  const query = useLogQuery(logStore, entriesByStatus);
  const { matches } = query;
  const { hasEntries } = logStore;
  const hasMatches = (status: EntryStatus): boolean => matches[status].length > 0;
  // A new query leaves a status without matches, so that its results are always visible.
  const isSelectionKept =
    selection && (selection.queryKey === query.key || hasMatches(selection.status));
  const status = isSelectionKept
    ? selection.status
    : (ENTRY_STATUSES.find(hasMatches) ?? 'reading');
  const isEmptiedByQuery =
    entriesByStatus[status].length > 0 || (hasEntries && query.matchCount === 0);

  const noMatchesState: EmptyStateProps = {
    ...recordMessages.noMatches,
    icon: Search,
    action: { label: recordMessages.showAllBooks, onPress: query.clearQuery },
  };
  const noEntriesState: EmptyStateProps = {
    ...messages.emptyByStatus[status],
    action: { label: messages.searchBooks, icon: Search, onPress: openSearch },
    children: !hasEntries && <ImportButton />,
  };

  return (
    <>
      {hasEntries && (
        <LogToolbar logStore={logStore} preferenceStore={preferenceStore} query={query} />
      )}
      <StatusTabs
        value={status}
        onChange={(value) => setSelection({ status: value, queryKey: query.key })}
        entriesByStatus={matches}
      />
      <SyncProblem logStore={logStore} />
      <EntryList
        {...preferenceStore.preferences}
        logStore={logStore}
        entries={matches[status]}
        scrollKey={status + query.key}
        header={logStore.rejectedCount > 0 && <RejectedRows logStore={logStore} />}
        empty={isEmptiedByQuery ? noMatchesState : noEntriesState}
      />
    </>
  );
});
