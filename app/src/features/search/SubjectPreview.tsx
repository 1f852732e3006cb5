import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useApiList } from '../../services/useApiList';
import { BookCover } from '../../ui/BookCover';
import { Column } from '../../ui/Column';
import { SectionHeader } from '../../ui/SectionHeader';
import { Skeleton, SkeletonGroup } from '../../ui/Skeleton';
import { spacing } from '../../ui/tokens';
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
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.covers}
      >
        {items.map((book) => (
          <Touchable key={book.id} aria-label={book.title} onPress={() => openBook(book.id)}>
            <BookCover book={book} width={COVER_WIDTH} />
          </Touchable>
        ))}
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.lg },
  covers: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
