import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Card } from './Card';
import { Column } from './Column';
import { messages } from './messages';
import { Row } from './Row';
import { useTheme } from './theme';
import { radius, spacing } from './tokens';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

/** A block that stands for content that is loading. Put blocks inside a SkeletonGroup. */
export function Skeleton({
  width = '100%',
  height = 14,
  borderRadius = radius.sm,
}: SkeletonProps): ReactElement {
  return <View style={{ width, height, borderRadius, backgroundColor: useTheme().colors.line }} />;
}

/** Pulses its blocks, unless the system asks for reduced motion, and is announced as "Loading". */
export function SkeletonGroup({ children }: { children: ReactNode }): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={messages.loading}
      style={[{ gap: spacing.md }, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

/** The default loading state: cards with a cover and three lines. */
export function SkeletonRows({ count = 4 }: { count?: number }): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <Skeleton width={48} height={72} borderRadius={4} />
            <Column grow gap="sm">
              <Skeleton width="75%" height={18} />
              <Skeleton width="50%" />
              <Skeleton width="30%" />
            </Column>
          </Row>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
