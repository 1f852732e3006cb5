import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BookCover } from '../../ui/BookCover';
import { spacing } from '../../ui/tokens';
import { messages } from './messages';

const SIDE_COVER_WIDTH = 68;
const MIDDLE_COVER_WIDTH = 80;

/** The sign-in screen's picture. */
export function CoverFan(): ReactElement {
  const { left, middle, right } = messages.pictureBooks;
  return (
    <View style={styles.fan}>
      <View style={styles.left}>
        <BookCover book={left} width={SIDE_COVER_WIDTH} />
      </View>
      <View style={styles.middle}>
        <BookCover book={middle} width={MIDDLE_COVER_WIDTH} />
      </View>
      <View style={styles.right}>
        <BookCover book={right} width={SIDE_COVER_WIDTH} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { flexDirection: 'row', alignItems: 'flex-end', marginBottom: spacing.lg },
  left: { transform: [{ rotate: '-9deg' }] },
  middle: { zIndex: 1 },
  right: { transform: [{ rotate: '9deg' }] },
});
