import type { ReactElement } from 'react';
import { useApiList } from '../../services/useApiList';
import { BookCover } from '../../ui/BookCover';
import { Column } from '../../ui/Column';
import { getCoverLabel } from '../../ui/coverText';
import { ScrollingRow } from '../../ui/ScrollingRow';
import { SectionHeader } from '../../ui/SectionHeader';
import { Skeleton, SkeletonGroup } from '../../ui/Skeleton';
import { Touchable } from '../../ui/Touchable';
import { formatSubject } from '../books/bookText';
import { openBook, openSubject } from '../books/navigation';
import { messages } from './messages';

const BOOK_COUNT = 8;
const COVER_WIDTH = 96;

/** The covers of a subject's best-known books. It is a suggestion, so a failed load renders nothing. */
export function SubjectPreview({ subject }: { subject: string }): ReactElement | null {
  const { items, isLoading } = useApiList('listSubjectBooks', { name: subject, limit: BOOK_COUNT });
  if (isLoading) {
    return (
      <SkeletonGroup>
        <Skeleton width="35%" height={28} />
        <Skeleton height={COVER_WIDTH * 1.5} />
      </SkeletonGroup>
    );
  }
  if (items.length === 0) return null;

  return (
    <Column>
      <SectionHeader
        title={formatSubject(subject)}
        action={{ label: messages.seeAll, onPress: () => openSubject(subject) }}
      />
      <ScrollingRow gap="md">
        {items.map((book) => (
          <Touchable
            key={book.id}
            aria-label={getCoverLabel(book)}
            onPress={() => openBook(book.id)}
          >
            <BookCover book={book} width={COVER_WIDTH} />
          </Touchable>
        ))}
      </ScrollingRow>
    </Column>
  );
}
