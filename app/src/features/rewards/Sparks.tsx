import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../ui/theme';
import { medalColors } from '../../ui/tokens';

const SIZE = 120;
const SPARK_COUNT = 18;
const TIMING = { duration: 1100, easing: Easing.out(Easing.cubic) };

const SPARK_CENTERS = Array.from({ length: SPARK_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / SPARK_COUNT;
  const distance = SIZE * (index % 2 === 0 ? 0.46 : 0.34);
  return { cx: SIZE / 2 + distance * Math.cos(angle), cy: SIZE / 2 + distance * Math.sin(angle) };
});

/**
 * Dots that spread once from the centre of a parent that centres its children. Under reduced
 * motion `withTiming` jumps to its end, where they are transparent.
 */
export function Sparks(): ReactElement {
  const { colors } = useTheme();
  const palette = [medalColors.ring, colors.accent, colors.action];
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, TIMING)), [progress]);
  const spreadStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.8, 1], [1, 1, 0]),
    transform: [{ scale: progress.get() }],
  }));
  return (
    <Animated.View aria-hidden style={[styles.sparks, spreadStyle]}>
      <Svg width={SIZE} height={SIZE}>
        {SPARK_CENTERS.map((center, index) => (
          <Circle key={index} {...center} r={3.5} fill={palette[index % palette.length]} />
        ))}
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ sparks: { position: 'absolute' } });
