import type { BookSummary } from '@reading-habit/core/books/contract';
import { sortBySeriesPosition } from '@reading-habit/core/books/readingOrder';
import { includesName, toSeriesKey } from '@reading-habit/core/books/text';
import { MAX_PAGE_SIZE } from '@reading-habit/core/limits';
import type { ReactElement } from 'react';
import { useApiList } from '../../services/useApiList';
import { BookListScreen } from './BookListScreen';
import { formatSeriesPosition } from './bookText';
import { messages } from './messages';

export function SeriesScreen({ name, author }: { name: string; author?: string }): ReactElement {
  const input = { name, author, limit: MAX_PAGE_SIZE };
  const books = useApiList('listSeriesBooks', input, { persist: true });
  const isInSeries = ({ series, authors }: BookSummary): boolean =>
    series !== null &&
    toSeriesKey(series.name) === toSeriesKey(name) &&
    (!author || includesName(authors, author));
  return (
    <BookListScreen
      overline={messages.series}
      title={name}
      subtitle={messages.seriesOrder}
      books={books}
      isListed={isInSeries}
      sortBooks={sortBySeriesPosition}
      getBookOverline={formatSeriesPosition}
    />
  );
}
