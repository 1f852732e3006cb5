import { sortInReadingOrder } from '@reading-habit/core/books/readingOrder';
import { includesName } from '@reading-habit/core/books/text';
import { MAX_PAGE_SIZE } from '@reading-habit/core/limits';
import type { ReactElement } from 'react';
import { useApiList } from '../../services/useApiList';
import { BookListScreen } from './BookListScreen';
import { formatSeries } from './bookText';
import { messages } from './messages';

export function AuthorScreen({ name }: { name: string }): ReactElement {
  const books = useApiList('listAuthorBooks', { name, limit: MAX_PAGE_SIZE }, { persist: true });
  return (
    <BookListScreen
      overline={messages.author}
      title={name}
      subtitle={messages.authorOrder}
      books={books}
      isListed={(book) => includesName(book.authors, name)}
      sortBooks={sortInReadingOrder}
      getBookOverline={formatSeries}
    />
  );
}
