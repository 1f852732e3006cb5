import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, useTheme } from './theme';

interface ProgressBarProps {
  /** From 0 to 100; other values are clamped. */
  percent: number;
  /** The accessible name. */
  label: string;
  color?: 'action' | 'accent';
  /** Percents at which a dot is drawn. */
  markers?: readonly number[];
}

const MARKER_SIZE = 4;

export function ProgressBar({
  percent,
  label,
  color = 'action',
  markers = [],
}: ProgressBarProps): ReactElement {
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
      <View style={styles.markerTrack}>
        {markers.map((marker) => {
          const backgroundColor = marker < value ? colors.onAction : colors.accent;
          return (
            <View key={marker} style={[styles.marker, { left: `${marker}%`, backgroundColor }]} />
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  track: { height: 8, overflow: 'hidden', borderRadius: radius.full, backgroundColor: colors.line },
  markerTrack: { position: 'absolute', top: 2, left: 1, right: MARKER_SIZE + 1 },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radius.full,
  },
  fill: { height: '100%', borderRadius: radius.full },
}));
