import type { CurationSummary } from '@reading-habit/core/curations/contract';
import { Image, type ImageSource } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BookCover } from '../../ui/BookCover';
import { Column } from '../../ui/Column';
import { COVER_TEXT_COLOR, getCoverColor } from '../../ui/coverColors';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { messages } from './messages';

const BASE_HEIGHT = 136;
const BOOK_COVER_WIDTH = 52;
/** A longer title is set in a smaller size. */
const MAX_SHORT_TITLE_LENGTH = 28;

/** Grows with the system's text size. The carousel needs it as a number. */
export function useCoverHeight(): number {
  return BASE_HEIGHT * Math.max(1, useWindowDimensions().fontScale);
}

interface CurationCoverProps {
  curation: Pick<CurationSummary, 'id' | 'title' | 'bookCount' | 'previewBooks'>;
  photoSource: ImageSource | null;
}

/** The title on a colour from the id, beside the photo or, without one, the first books. */
export function CurationCover({ curation, photoSource }: CurationCoverProps): ReactElement {
  const { id, title, bookCount, previewBooks } = curation;
  const styles = useStyles();
  const height = useCoverHeight();
  const { fontScale } = useWindowDimensions();
  const isTitleShort = title.length * fontScale <= MAX_SHORT_TITLE_LENGTH;
  return (
    <View style={[styles.cover, { height, backgroundColor: getCoverColor(id) }]}>
      <View style={[StyleSheet.absoluteFill, styles.shade]} />
      <Row style={styles.content}>
        <Column grow>
          <Text
            variant={isTitleShort ? 'title' : 'heading'}
            numberOfLines={isTitleShort ? 3 : 4}
            style={styles.title}
          >
            {title}
          </Text>
          <Text variant="caption" style={styles.bookCount}>
            {messages.bookCount(bookCount)}
          </Text>
        </Column>
        {!photoSource &&
          previewBooks.map((book) => (
            <BookCover key={book.id} book={book} width={BOOK_COVER_WIDTH} />
          ))}
      </Row>
      {photoSource && (
        <Image
          source={photoSource}
          recyclingKey={photoSource.uri}
          accessibilityLabel=""
          style={styles.photo}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ scheme, spacing, radius }) => ({
  cover: { flexDirection: 'row', overflow: 'hidden', borderRadius: radius.lg },
  // Sets the background apart from a book cover of the same colour.
  shade: { backgroundColor: 'black', opacity: scheme === 'dark' ? 0.25 : 0.42 },
  content: { flex: 1, paddingHorizontal: spacing.lg },
  photo: { width: '44%' },
  title: { color: COVER_TEXT_COLOR, userSelect: 'none' },
  bookCount: { color: COVER_TEXT_COLOR, opacity: 0.88, userSelect: 'none' },
}));
