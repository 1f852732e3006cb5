import { MAX_PAGE_SIZE } from '@reading-habit/core/limits';
import type { ReactElement } from 'react';
import { useApiList } from '../../services/useApiList';
import { BookListScreen } from './BookListScreen';
import { formatSeriesPosition } from './bookText';
import { messages } from './messages';

export function SeriesScreen({ name, author }: { name: string; author?: string }): ReactElement {
  const input = { name, author, limit: MAX_PAGE_SIZE };
  const books = useApiList('listSeriesBooks', input, { persist: true });
  return (
    <BookListScreen
      overline={messages.series}
      title={name}
      subtitle={messages.seriesOrder}
      books={books}
      getBookOverline={formatSeriesPosition}
    />
  );
}
