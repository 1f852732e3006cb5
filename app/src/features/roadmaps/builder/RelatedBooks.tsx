import type { BookSummary } from '@reading-habit/core/books/contract';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../../services/useApiQuery';
import { Banner } from '../../../ui/Banner';
import { Column } from '../../../ui/Column';
import { IconButton } from '../../../ui/IconButton';
import { SectionHeader } from '../../../ui/SectionHeader';
import { SkeletonRows } from '../../../ui/Skeleton';
import { BookRow } from '../../books/BookRow';
import { messages } from '../messages';

const SECTIONS = ['sameAuthor', 'sameSubject'] as const;

interface RelatedBooksProps {
  bookId: string;
  excludedBookIds: string[];
  onAdd: (book: BookSummary) => void;
}

/** Books by the same author and on the same subject, for when no full order was generated. */
export function RelatedBooks({ bookId, excludedBookIds, onAdd }: RelatedBooksProps): ReactElement {
  const query = useApiQuery('getRelatedBooks', { bookId });
  if (query.isLoading) return <SkeletonRows count={2} />;
  if (query.isLoadingError) {
    const action = { label: messages.relatedBooks.retry, onPress: () => void query.refetch() };
    return <Banner tone="danger" message={messages.relatedBooks.failed} action={action} />;
  }

  function renderBook(book: BookSummary): ReactElement {
    return (
      <BookRow
        key={book.id}
        book={book}
        trailing={
          <IconButton
            icon={Plus}
            color="action"
            label={messages.relatedBooks.add(book.title)}
            onPress={() => onAdd(book)}
          />
        }
      />
    );
  }

  function renderSection(section: (typeof SECTIONS)[number]): ReactElement | null {
    const books = query.data?.[section].filter(({ id }) => !excludedBookIds.includes(id)) ?? [];
    if (books.length === 0) return null;
    return (
      <Column key={section} gap="md">
        <SectionHeader title={messages.relatedBooks[section]} />
        {books.map(renderBook)}
      </Column>
    );
  }

  return <>{SECTIONS.map(renderSection)}</>;
}
