import type { BookSummary } from '@reading-habit/core/books/contract';
import LibraryBig from 'lucide-react-native/icons/library-big';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BookCover } from '../../ui/BookCover';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Column } from '../../ui/Column';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { formatYearAndLength } from './bookText';
import { messages } from './messages';
import { openAuthor, openSeries } from './navigation';

export const HERO_COVER_WIDTH = 116;
/** A longer title is set in a smaller size. */
const MAX_SHORT_TITLE_LENGTH = 44;

export function BookHero({ book }: { book: BookSummary }): ReactElement {
  const { series } = book;
  const details = formatYearAndLength(book);
  const titleVariant = book.title.length > MAX_SHORT_TITLE_LENGTH ? 'title' : 'display';
  return (
    <Column align="center">
      <BookCover book={book} width={HERO_COVER_WIDTH} />
      <Text variant={titleVariant} headingLevel={1} align="center" style={styles.title}>
        {book.title}
      </Text>
      <Row wrap gap="xs" justify="center" style={styles.authors}>
        {book.authors.map((name) => (
          <Button key={name} variant="text" label={name} onPress={() => openAuthor(name)} />
        ))}
        {details ? (
          <Text variant="caption" color="muted">
            {details}
          </Text>
        ) : null}
      </Row>
      {series && (
        <Chip
          icon={LibraryBig}
          label={messages.seriesLink(series.name, series.position)}
          onPress={() => openSeries(series.name, book.authors[0])}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.lg },
  authors: { alignSelf: 'stretch' },
});
