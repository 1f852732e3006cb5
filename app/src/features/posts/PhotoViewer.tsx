import type { Photo } from '@reading-habit/core/photos/contract';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../ui/IconButton';
import { SCROLL_REGION_PROPS } from '../../ui/keyboardAccess';
import { Overlay } from '../../ui/Overlay';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { ThemeProvider } from '../../ui/theme';
import { darkColors, spacing } from '../../ui/tokens';
import { messages } from './messages';
import { PostPhoto } from './PostPhoto';

/** ScrollView zooms on iOS only. */
const MAX_ZOOM_SCALE = 3;

interface PhotoViewerProps {
  photos: Photo[];
  initialIndex: number;
  onClose: () => void;
}

/** Full-screen and dark in both themes. Open while mounted. */
export function PhotoViewer({ onClose, ...pagerProps }: PhotoViewerProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={messages.viewer.label} onRequestClose={onClose}>
      <ThemeProvider preference="dark">
        <StatusBar style="light" />
        <View style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
          <Row justify="flex-end" style={styles.toolbar}>
            <IconButton icon={X} label={messages.viewer.close} onPress={onClose} />
          </Row>
          <PhotoPager {...pagerProps} />
        </View>
      </ThemeProvider>
    </Overlay>
  );
}

function PhotoPager({ photos, initialIndex }: Omit<PhotoViewerProps, 'onClose'>): ReactElement {
  const pagerRef = useRef<ScrollView>(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [{ width, height }, setPageSize] = useState({ width: 0, height: 0 });

  function scrollToPhoto(index: number): void {
    pagerRef.current?.scrollTo({ x: index * width, animated: false });
  }

  return (
    <>
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => setPageSize(nativeEvent.layout)}
        onContentSizeChange={() => scrollToPhoto(currentIndex)}
        onScroll={({ nativeEvent }) => {
          if (width > 0) setCurrentIndex(Math.round(nativeEvent.contentOffset.x / width));
        }}
        {...SCROLL_REGION_PROPS}
      >
        {photos.map((photo, index) => (
          <ScrollView key={photo.id} maximumZoomScale={MAX_ZOOM_SCALE} style={{ width, height }}>
            <PostPhoto
              url={photo.url}
              accessibilityLabel={messages.viewer.position(index + 1, photos.length)}
              contentFit="contain"
              style={{ width, height }}
            />
          </ScrollView>
        ))}
      </ScrollView>
      {photos.length > 1 && (
        <Row justify="space-between" style={styles.toolbar}>
          <IconButton
            icon={ChevronLeft}
            label={messages.viewer.previous}
            disabled={currentIndex === 0}
            onPress={() => scrollToPhoto(currentIndex - 1)}
          />
          <Text aria-live="polite">
            {messages.viewer.position(currentIndex + 1, photos.length)}
          </Text>
          <IconButton
            icon={ChevronRight}
            label={messages.viewer.next}
            disabled={currentIndex === photos.length - 1}
            onPress={() => scrollToPhoto(currentIndex + 1)}
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: darkColors.background },
  toolbar: { padding: spacing.sm },
});
