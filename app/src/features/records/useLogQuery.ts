import { ENTRY_STATUSES, type EntryStatus, type LogEntry } from '@reading-habit/core/log/rows';
import {
  buildSearchIndex,
  matchesFilter,
  matchesSearch,
  parseSearchTerms,
  type LogFilter,
} from '@reading-habit/core/records/query';
import { computed, type IComputedValue } from 'mobx';
import { useDeferredValue, useMemo, useState } from 'react';
import type { LogStore } from '../log/LogStore';

type EntriesByStatus = Record<EntryStatus, LogEntry[]>;

export interface LogQuery {
  searchText: string;
  filter: LogFilter;
  /** Changes whenever the query behind `matches` does. */
  key: string;
  matches: EntriesByStatus;
  matchCount: number;
  setSearchText: (text: string) => void;
  updateFilter: (changes: LogFilter) => void;
  clearQuery: () => void;
}

function findMatches(
  entriesByStatus: EntriesByStatus,
  searchIndex: IComputedValue<Map<string, string>>,
  searchText: string,
  filter: LogFilter,
): EntriesByStatus {
  const terms = parseSearchTerms(searchText);
  // The index is built, and kept up to date, only while there is something to search for.
  const textByEntryId = terms.length > 0 ? searchIndex.get() : undefined;
  if (!textByEntryId && !Object.values(filter).some(Boolean)) return entriesByStatus;

  const isMatch = (entry: LogEntry): boolean =>
    matchesFilter(entry, filter) && matchesSearch(textByEntryId?.get(entry.id), terms);
  const lists = ENTRY_STATUSES.map((status) => [status, entriesByStatus[status].filter(isMatch)]);
  return Object.fromEntries(lists) as EntriesByStatus;
}

/** The log's search text and filter, and what they match. The caller must be a MobX observer. */
export function useLogQuery(logStore: LogStore, entriesByStatus: EntriesByStatus): LogQuery {
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<LogFilter>({});
  // Deferred, so that a typed character appears before a long log is searched.
  const deferredText = useDeferredValue(searchText);
  const searchIndex = useMemo(
    () =>
      computed(() =>
        buildSearchIndex(logStore.attachBooks(logStore.entries), logStore.notes, logStore.sessions),
      ),
    [logStore],
  );
  const matches = useMemo(
    () => computed(() => findMatches(entriesByStatus, searchIndex, deferredText, filter)),
    [entriesByStatus, searchIndex, deferredText, filter],
  ).get();

  return {
    searchText,
    filter,
    key: JSON.stringify([deferredText, filter]),
    matches,
    matchCount: ENTRY_STATUSES.reduce((count, status) => count + matches[status].length, 0),
    setSearchText,
    updateFilter: (changes) => setFilter({ ...filter, ...changes }),
    clearQuery() {
      setSearchText('');
      setFilter({});
    },
  };
}
