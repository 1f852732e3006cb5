import { getProgressPercent } from '@reading-habit/core/log/rules';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BookCover } from '../../ui/BookCover';
import { getCoverLabel } from '../../ui/coverText';
import { ProgressBar } from '../../ui/ProgressBar';
import { StarRating } from '../../ui/StarRating';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import type { EntryViewProps } from '../log/entryProps';
import { messages } from '../log/messages';
import { openEntry } from '../log/navigation';

/** One book in the wall of covers, over its progress or its rating. */
export const CoverTile = memo(function CoverTile({
  entry,
  book,
  width,
}: EntryViewProps & { width: number }): ReactElement {
  return (
    <Touchable
      aria-label={getCoverLabel(book)}
      onPress={() => openEntry(entry.id)}
      style={{ width }}
    >
      <BookCover book={book} width={width} />
      <View style={styles.caption}>
        {entry.status === 'reading' ? (
          <ProgressBar
            percent={getProgressPercent(entry)}
            label={messages.progressOf(book.title)}
          />
        ) : (
          entry.rating !== null && <StarRating value={entry.rating} />
        )}
      </View>
    </Touchable>
  );
});

// A fixed height keeps every row of the grid equal.
const styles = StyleSheet.create({ caption: { height: spacing.xl, justifyContent: 'center' } });
