import type { BookSummary } from '@reading-habit/core/books/contract';
import { hasErrorCode } from '@reading-habit/core/errors';
import type { FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useIsOnline } from '../../services/hooks';
import { useApiList } from '../../services/useApiList';
import { List } from '../../ui/List';
import { messages } from './messages';

interface SearchResultsProps {
  query: string;
  renderBook: (book: BookSummary) => ReactElement;
  /** Reads and writes this query's results in the device's storage. */
  persist?: boolean;
  footer?: ReactNode;
}

export function SearchResults({
  query,
  renderBook,
  persist,
  footer,
}: SearchResultsProps): ReactElement {
  // Offline, no response would ever replace the previous query's results.
  const results = useApiList('searchBooks', { q: query }, { keepPrevious: useIsOnline(), persist });
  const listRef = useRef<FlashListRef<BookSummary>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <List
      {...results}
      ref={listRef}
      renderItem={renderBook}
      getKey={(book) => book.id}
      empty={{ icon: SearchX, title: messages.noResults, message: messages.noResultsHint }}
      errorMessage={hasErrorCode(results.error, 'rate_limited') ? messages.busy : undefined}
      offlineMessage={messages.offline}
      footer={footer}
    />
  );
}
