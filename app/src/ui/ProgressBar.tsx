import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, useTheme } from './theme';

interface ProgressBarProps {
  /** From 0 to 100; other values are clamped. */
  percent: number;
  /** The accessible name. */
  label: string;
  color?: 'action' | 'accent';
}

export function ProgressBar({ percent, label, color = 'action' }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const value = Math.min(100, Math.max(0, Math.floor(percent)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={value}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${value}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  track: { height: 8, overflow: 'hidden', borderRadius: radius.full, backgroundColor: colors.line },
  fill: { height: '100%', borderRadius: radius.full },
}));
