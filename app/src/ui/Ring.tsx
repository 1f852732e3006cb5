import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from './theme';

const STROKE_WIDTH = 9;

interface RingProps {
  size: number;
  /** The filled part of the ring. From 1 on, it is full. */
  fraction: number;
  color: 'action' | 'accent';
  /** Centred in the ring. It must state the value, because the ring is decorative. */
  children: ReactNode;
}

export function Ring({ size, fraction, color, children }: RingProps): ReactElement {
  const { colors } = useTheme();
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: center,
    cy: center,
    r: radius,
    strokeWidth: STROKE_WIDTH,
    fill: 'none',
  };
  return (
    <View>
      <View aria-hidden style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors.line} />
          <Circle
            {...circleProps}
            stroke={colors[color]}
            strokeDasharray={[circumference * fraction, circumference]}
          />
        </Svg>
      </View>
      <View style={[StyleSheet.absoluteFill, styles.label]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  // An SVG circle's stroke starts at its right edge.
  ring: { transform: [{ rotate: '-90deg' }] },
  label: { alignItems: 'center', justifyContent: 'center' },
});
