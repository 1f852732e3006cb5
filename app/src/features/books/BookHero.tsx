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
import { spacing, type TextVariant } from '../../ui/tokens';
import { formatYearAndLength } from './bookText';
import { messages } from './messages';
import { openAuthor, openSeries } from './navigation';

export const HERO_COVER_WIDTH = 104;
const MAX_DISPLAY_TITLE_LENGTH = 20;
const MAX_LARGE_TITLE_LENGTH = 60;

/** A longer title is set smaller, so that it leaves room for the actions and the first review. */
function getTitleVariant(title: string): TextVariant {
  if (title.length <= MAX_DISPLAY_TITLE_LENGTH) return 'display';
  return title.length <= MAX_LARGE_TITLE_LENGTH ? 'title' : 'heading';
}

export function BookHero({ book }: { book: BookSummary }): ReactElement {
  const { series } = book;
  const details = formatYearAndLength(book);
  return (
    <Column align="center">
      <BookCover book={book} width={HERO_COVER_WIDTH} />
      <Text
        variant={getTitleVariant(book.title)}
        headingLevel={1}
        align="center"
        style={styles.title}
      >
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
  title: { marginTop: spacing.md },
  // The negative margins take back the empty part of the authors' touch targets.
  authors: { alignSelf: 'stretch', marginVertical: -spacing.sm },
});
