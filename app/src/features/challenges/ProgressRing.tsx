import type { ChallengeRun } from '@reading-habit/core/challenges/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { messages } from './messages';

const SIZE = 96;
const STROKE_WIDTH = 9;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };
const MAX_FONT_SCALE = 1.25;

/** The run's logged days out of its length. */
export function ProgressRing({ run }: { run: ChallengeRun }): ReactElement {
  const { colors } = useTheme();
  const loggedCount = run.loggedDates.length;
  const arcLength = (CIRCUMFERENCE * loggedCount) / run.length;
  return (
    <View accessible role="img" aria-label={messages.loggedDays(loggedCount, run.length)}>
      <View style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={colors.line} />
          <Circle
            {...CIRCLE_PROPS}
            stroke={colors.accent}
            strokeDasharray={[arcLength, CIRCUMFERENCE]}
          />
        </Svg>
      </View>
      <View style={[StyleSheet.absoluteFill, styles.label]}>
        <Text variant="display" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.count}>
          {loggedCount}
        </Text>
        <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {messages.ofLength(run.length)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // An SVG circle's stroke starts at its right edge.
  ring: { transform: [{ rotate: '-90deg' }] },
  label: { alignItems: 'center', justifyContent: 'center' },
  count: { marginVertical: -4 },
});
