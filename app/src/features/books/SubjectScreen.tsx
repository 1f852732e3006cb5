import { includesName } from '@reading-habit/core/books/text';
import type { ReactElement } from 'react';
import { useApiList } from '../../services/useApiList';
import { BookListScreen } from './BookListScreen';
import { formatSeries, formatSubject } from './bookText';
import { messages } from './messages';

export function SubjectScreen({ name }: { name: string }): ReactElement {
  const books = useApiList('listSubjectBooks', { name });
  return (
    <BookListScreen
      overline={messages.subject}
      title={formatSubject(name)}
      subtitle={messages.subjectOrder}
      books={books}
      isListed={(book) => includesName(book.subjects, name)}
      getBookOverline={formatSeries}
    />
  );
}
