import type { BookSummary } from '@reading-habit/core/books/contract';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { useIsOnline } from '../../services/hooks';
import { Banner } from '../../ui/Banner';
import { Screen } from '../../ui/Screen';
import { useScreenSideMargin } from '../../ui/sideMargin';
import { spacing } from '../../ui/tokens';
import { ScanButton } from '../barcode/ScanButton';
import { BookRow } from '../books/BookRow';
import { formatSeries } from '../books/bookText';
import { openBook } from '../books/navigation';
import { ReadingStatusTag } from '../books/ReadingStatusTag';
import { AddCatalogueBookButton } from '../catalogueEditing/AddCatalogueBookButton';
import { AddPrivateBookButton } from '../privateBooks/AddPrivateBookButton';
import { BookSearchField } from './BookSearchField';
import { BrowseSubjects } from './BrowseSubjects';
import { messages } from './messages';
import { RecentSearches } from './RecentSearches';
import { SearchResults } from './SearchResults';
import { useRouteSearch } from './useRouteSearch';
import { useSearchHistory } from './useSearchHistory';
import { normalizeQuery } from './useSearchQuery';

export function SearchScreen(): ReactElement {
  const isOnline = useIsOnline();
  const { text, setText, query } = useRouteSearch();
  const sideMargin = useScreenSideMargin();
  const history = useSearchHistory();
  const recentSearches = <RecentSearches history={history} onSelect={setText} />;

  function submitSearch(): void {
    const submittedQuery = normalizeQuery(text);
    if (submittedQuery) history.addQuery(submittedQuery);
  }

  function openResult(book: BookSummary): void {
    history.addQuery(query);
    Keyboard.dismiss();
    openBook(book.id);
  }

  return (
    <Screen header="tab" title={messages.title} scroll={false} actions={<ScanButton />}>
      <BookSearchField value={text} onChangeText={setText} onSubmitEditing={submitSearch} />
      {query ? (
        <SearchResults
          query={query}
          persist={history.queries.includes(query)}
          renderBook={(book) => (
            <BookRow
              book={book}
              overline={formatSeries(book)}
              trailing={<ReadingStatusTag bookId={book.id} />}
              onPress={() => openResult(book)}
            />
          )}
          footer={
            <>
              <AddPrivateBookButton query={query} />
              <AddCatalogueBookButton query={query} />
              {!isOnline && recentSearches}
            </>
          }
        />
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={{ marginHorizontal: -sideMargin }}
          contentContainerStyle={[styles.scrollContent, { paddingHorizontal: sideMargin }]}
        >
          {!isOnline && <Banner icon={WifiOff} message={messages.offline} />}
          {recentSearches}
          {isOnline && <BrowseSubjects />}
          <AddPrivateBookButton />
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollContent: { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.lg },
});
