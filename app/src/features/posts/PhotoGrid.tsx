import type { Photo } from '@reading-habit/core/photos/contract';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View, type ViewStyle } from 'react-native';
import { createStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { messages } from './messages';
import { PhotoViewer } from './PhotoViewer';
import { PostPhoto } from './PostPhoto';

const MIN_ASPECT_RATIO = 4 / 5;
const MAX_ASPECT_RATIO = 2;
/** Keeps an upright photo shorter than a desktop window. */
const MAX_GRID_WIDTH = 440;

/** Two tiles to a row. With an odd count, the first photo has a row to itself. */
function isFullWidthTile(index: number, photoCount: number): boolean {
  return index === 0 && photoCount % 2 === 1;
}

/** A single photo keeps its own shape, within limits. */
function getFullWidthStyle({ width, height }: Photo, photoCount: number): ViewStyle {
  const ownRatio = Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, width / height));
  return { width: '100%', aspectRatio: photoCount === 1 ? ownRatio : MAX_ASPECT_RATIO };
}

export function PhotoGrid({ photos }: { photos: Photo[] }): ReactElement | null {
  const styles = useStyles();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  if (photos.length === 0) return null;

  function renderTile(photo: Photo, index: number): ReactElement {
    const isFullWidth = isFullWidthTile(index, photos.length);
    return (
      <Touchable
        key={photo.id}
        aria-label={messages.viewer.position(index + 1, photos.length)}
        onPress={() => {
          Keyboard.dismiss();
          setOpenIndex(index);
        }}
        style={[styles.tile, isFullWidth && getFullWidthStyle(photo, photos.length)]}
      >
        <PostPhoto
          url={isFullWidth ? photo.url : photo.smallUrl}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      </Touchable>
    );
  }

  return (
    <View style={styles.grid}>
      {photos.map(renderTile)}
      {openIndex !== null && (
        <PhotoViewer photos={photos} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: MAX_GRID_WIDTH,
    overflow: 'hidden',
    borderRadius: radius.md,
  },
  tile: {
    width: '50%',
    aspectRatio: 4 / 3,
    borderWidth: 1,
    borderColor: colors.card,
    backgroundColor: colors.line,
    outlineOffset: -2,
  },
}));
