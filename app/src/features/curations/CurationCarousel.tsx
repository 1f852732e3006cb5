import type { CurationSummary } from '@reading-habit/core/curations/contract';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Carousel, type CarouselPanGesture } from 'react-native-reanimated-carousel';
import { spacing } from '../../ui/tokens';
import { CurationCard } from './CurationCard';
import { useCoverHeight } from './CurationCover';
import { openCuration } from './navigation';

const MAX_ITEM_WIDTH = 320;
/** The side margin, and enough of the next card to show that there is one. */
const RESERVED_WIDTH = 2 * spacing.lg;
const SWIPE_THRESHOLD = 10;

/** Leaves vertical drags to the screen's scroll view. */
function configurePanGesture(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]);
  gesture.config.touchAction = 'pan-y';
}

export function CurationCarousel({ curations }: { curations: CurationSummary[] }): ReactElement {
  const height = useCoverHeight();
  const itemWidth = Math.min(MAX_ITEM_WIDTH, useWindowDimensions().width - RESERVED_WIDTH);
  const [currentIndex, setCurrentIndex] = useState(0);
  // In the browser, releasing a mouse swipe also presses the card.
  const isSwiping = useRef(false);

  return (
    <View style={styles.container}>
      <Carousel
        data={curations}
        keyExtractor={({ id }) => id}
        loop={false}
        itemSize={itemWidth}
        snapMode="nearest"
        snapMomentum={0.1}
        style={[styles.carousel, { height }]}
        contentContainerStyle={styles.content}
        onConfigurePanGesture={configurePanGesture}
        onScrollStart={() => {
          isSwiping.current = true;
        }}
        onSnapToItem={(index) => {
          isSwiping.current = false;
          setCurrentIndex(index);
        }}
        renderItem={({ item, index }) => (
          <View style={styles.item}>
            <CurationCard
              curation={item}
              // The carousel hides the other cards from assistive technology.
              tabIndex={index === currentIndex ? 0 : -1}
              onPress={() => {
                if (!isSwiping.current) openCuration(item.id);
              }}
            />
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Extends under the Screen's margins, so that cards slide to the display's edges.
  container: { marginHorizontal: -spacing.lg },
  carousel: { width: '100%', paddingLeft: spacing.lg },
  content: { overflow: 'visible' },
  item: { paddingRight: spacing.md },
});
