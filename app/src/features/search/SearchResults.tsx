import type { BookSummary } from '@reading-habit/core/books/contract';
import { parseIsbn } from '@reading-habit/core/books/isbn';
import { hasErrorCode } from '@reading-habit/core/errors';
import type { FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { observer } from 'mobx-react-lite';
import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { useIsOnline, useReader } from '../../services/hooks';
import { useApiList } from '../../services/useApiList';
import { List } from '../../ui/List';
import { searchPrivateBooks } from '../privateBooks/searchPrivateBooks';
import { messages } from './messages';

/** Further private books follow the catalogue's results, so that those stay near the top. */
const LEADING_PRIVATE_BOOK_COUNT = 3;

interface SearchResultsProps {
  query: string;
  renderBook: (book: BookSummary) => ReactElement;
  /** Reads and writes this query's results in the device's storage. */
  persist?: boolean;
  /** Leaves out the reader's private books. */
  catalogueOnly?: boolean;
  footer?: ReactNode;
}

export const SearchResults = observer(function SearchResults({
  query,
  renderBook,
  persist,
  catalogueOnly,
  footer,
}: SearchResultsProps): ReactElement {
  // Offline, no response would ever replace the previous query's results.
  const results = useApiList('searchBooks', { q: query }, { keepPrevious: useIsOnline(), persist });
  const logStore = useReader()?.logStore;
  const privateBooks = catalogueOnly ? undefined : logStore?.privateBooks;
  const privateMatches = useMemo(
    () => searchPrivateBooks(privateBooks ?? [], query),
    [privateBooks, query],
  );
  const items = [
    ...privateMatches.slice(0, LEADING_PRIVATE_BOOK_COUNT),
    ...results.items,
    ...(results.hasMore && !results.isOffline
      ? []
      : privateMatches.slice(LEADING_PRIVATE_BOOK_COUNT)),
  ];
  const emptyHint = parseIsbn(query) ? messages.noIsbnResultsHint : messages.noResultsHint;

  const listRef = useRef<FlashListRef<BookSummary>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <List
      {...results}
      items={items}
      ref={listRef}
      renderItem={renderBook}
      getKey={(book) => book.id}
      empty={{ icon: SearchX, title: messages.noResults, message: emptyHint }}
      errorMessage={hasErrorCode(results.error, 'rate_limited') ? messages.busy : undefined}
      offlineMessage={messages.offline}
      footer={results.isLoading && !results.isOffline ? undefined : footer}
    />
  );
});
