import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useBackend } from '../../services/hooks';
import { createQueryFilter } from '../../services/queryKeys';
import { addToHistory } from './searchHistory';

const COLLECTION = 'search';
const HISTORY_KEY = 'history';

export interface SearchHistory {
  /** Newest first. */
  queries: string[];
  addQuery(query: string): void;
  removeQuery(query: string): void;
  clearQueries(): void;
}

/** The account's recent searches. The device stores the results of these queries and no others. */
export function useSearchHistory(): SearchHistory {
  const { storage, queryPersister } = useBackend();
  const queryCache = useQueryClient().getQueryCache();
  const [queries, setQueries] = useState<string[]>([]);

  useEffect(() => {
    let isCurrent = true;
    void storage.readRecord<string[]>(COLLECTION, HISTORY_KEY).then((storedQueries = []) => {
      if (isCurrent) setQueries(storedQueries);
    });
    return () => {
      isCurrent = false;
    };
  }, [storage]);

  function saveQueries(newQueries: string[]): void {
    setQueries(newQueries);
    void storage.writeRecords([{ collection: COLLECTION, key: HISTORY_KEY, value: newQueries }]);
    for (const removedQuery of queries.filter((query) => !newQueries.includes(query))) {
      void queryPersister.removeQueries(createQueryFilter('searchBooks', { q: removedQuery }));
    }
  }

  return {
    queries,
    addQuery(query) {
      saveQueries(addToHistory(queries, query));
      // These results were fetched before the query joined the history, so they are not stored yet.
      const filter = createQueryFilter('searchBooks', { q: query });
      for (const results of queryCache.findAll(filter)) {
        if (results.state.data) void queryPersister.persistQuery(results);
      }
    },
    removeQuery: (removedQuery) => saveQueries(queries.filter((query) => query !== removedQuery)),
    clearQueries: () => saveQueries([]),
  };
}
