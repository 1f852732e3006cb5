import type { BookSummary } from '@reading-habit/core/books/contract';
import { isPrivateBookId } from '@reading-habit/core/privateBooks/rules';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BookCover } from '../../ui/BookCover';
import { Column } from '../../ui/Column';
import { isolateDirection } from '../../ui/format';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { radius, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useGrowStyle } from '../../ui/useGrowStyle';
import { messages as privateBookMessages } from '../privateBooks/messages';
import { formatYear, joinDetails } from './bookText';
import { openBook } from './navigation';

const COVER_WIDTH = 52;
const CONTENT_MIN_WIDTH = 125;

interface BookRowProps {
  book: Pick<BookSummary, 'id' | 'title' | 'authors'> & Partial<BookSummary>;
  /** Defaults to opening the book's page. */
  onPress?: () => void;
  disabled?: boolean;
  /** A short line above the title, such as the position in a series. */
  overline?: string;
  /** Rendered outside the pressable area, so it can be a control of its own. */
  trailing?: ReactNode;
}

export function BookRow({
  book,
  onPress = () => openBook(book.id),
  disabled,
  overline,
  trailing,
}: BookRowProps): ReactElement {
  const overlineText = joinDetails([
    isPrivateBookId(book.id) ? privateBookMessages.addedByYou : null,
    overline,
  ]);
  const growStyle = useGrowStyle(CONTENT_MIN_WIDTH);
  return (
    <Row wrap justify="flex-end">
      <Touchable disabled={disabled} onPress={() => onPress()} style={[styles.content, growStyle]}>
        <BookCover book={book} width={COVER_WIDTH} />
        <Column grow gap="xs">
          {overlineText ? (
            <Text variant="overline" color="muted" numberOfLines={1}>
              {overlineText}
            </Text>
          ) : null}
          <Text variant="heading" numberOfLines={3}>
            {book.title}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {joinDetails([
              isolateDirection(book.authors.join(', ')),
              formatYear(book.publishedYear),
            ])}
          </Text>
        </Column>
      </Touchable>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radius.sm,
  },
});
