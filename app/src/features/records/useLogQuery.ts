import { ENTRY_STATUSES, type EntryStatus, type LogEntry } from '@reading-habit/core/log/rows';
import {
  matchesFilter,
  matchesSearch,
  parseSearchTerms,
  type LogFilter,
} from '@reading-habit/core/records/query';
import { computed } from 'mobx';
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

function findMatches(logStore: LogStore, searchText: string, filter: LogFilter): EntriesByStatus {
  const terms = parseSearchTerms(searchText);
  const { entriesByStatus } = logStore;
  if (terms.length === 0 && !Object.values(filter).some(Boolean)) return entriesByStatus;

  function isMatch(entry: LogEntry): boolean {
    if (!matchesFilter(entry, filter)) return false;
    if (terms.length === 0) return true;
    const book = logStore.getBook(entry.bookId);
    const notes = logStore.listNotes(entry.bookId);
    const sessions = logStore.listSessions(entry.id);
    return book !== undefined && matchesSearch({ entry, book, notes, sessions }, terms);
  }

  const lists = ENTRY_STATUSES.map((status) => [status, entriesByStatus[status].filter(isMatch)]);
  return Object.fromEntries(lists) as EntriesByStatus;
}

/** The log's search text and filter, and what they match. The caller must be a MobX observer. */
export function useLogQuery(logStore: LogStore): LogQuery {
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<LogFilter>({});
  // Deferred, so that a typed character appears before a long log is searched.
  const deferredText = useDeferredValue(searchText);
  const matches = useMemo(
    () => computed(() => findMatches(logStore, deferredText, filter)),
    [logStore, deferredText, filter],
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
