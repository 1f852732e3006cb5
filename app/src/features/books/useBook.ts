import type { BookDetail } from '@reading-habit/core/bookDetail/contract';
import type { BookSummary } from '@reading-habit/core/books/contract';
import type { Page } from '@reading-habit/core/paging';
import { useQueryClient, type InfiniteData, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useReader } from '../../services/hooks';
import { createQueryFilter } from '../../services/queryKeys';
import { useApiQuery } from '../../services/useApiQuery';

export const BOOK_LIST_NAMES = [
  'searchBooks',
  'listAuthorBooks',
  'listSeriesBooks',
  'listSubjectBooks',
] as const;

interface BookState {
  /** The detail if there is one, or else the copy in the reader's log or in a cached list. */
  book: BookSummary | undefined;
  detail: BookDetail | undefined;
  error: Error | null;
  refetchBook(): void;
}

function findListedBook(queryClient: QueryClient, bookId: string): BookSummary | undefined {
  return BOOK_LIST_NAMES.flatMap((name) =>
    queryClient.getQueriesData<InfiniteData<Page<BookSummary>>>(createQueryFilter(name)),
  )
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items)
    .find((book) => book.id === bookId);
}

/** Reads the log store, so the calling component must be a MobX observer. */
export function useBook(bookId: string): BookState {
  const queryClient = useQueryClient();
  const logStore = useReader()?.logStore;
  // The device's copy of a private book is the newest, and the server may not have it yet.
  const privateBook = logStore?.getPrivateBook(bookId);
  const isFetched = !privateBook;
  // An expired session changes the query's key. `keepPrevious` keeps a review's draft mounted.
  const { data, error, refetch } = useApiQuery(
    'getBook',
    { bookId },
    { enabled: isFetched, persist: true, keepPrevious: true },
  );

  // Sync resends a book only with its entry, so a correction reaches the log here. After a failed
  // write the log keeps its older copy.
  useEffect(() => {
    if (data) logStore?.refreshBook(data).catch(() => undefined);
  }, [data, logStore]);

  return {
    book: privateBook ?? data ?? logStore?.getBook(bookId) ?? findListedBook(queryClient, bookId),
    detail: isFetched ? data : undefined,
    error,
    refetchBook: () => void refetch(),
  };
}
