import type { LogEntry } from '@reading-habit/core/log/rows';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import type { LogStore } from './LogStore';

interface ObservedEntryProps {
  logStore: LogStore;
  entryId: string;
  children: (entry: LogEntry) => ReactElement;
}

/** Renders `children` with the entry's current row, so that an edit does not render the parent. */
export const ObservedEntry = observer(function ObservedEntry({
  logStore,
  entryId,
  children,
}: ObservedEntryProps): ReactElement | null {
  const entry = logStore.getEntry(entryId);
  return entry ? children(entry) : null;
});
