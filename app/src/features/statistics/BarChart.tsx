import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { formatCompactNumber } from './statisticsText';

const MAX_BAR_HEIGHT = 92;
const MIN_BAR_HEIGHT = 2;
/** Twelve columns leave no room for larger labels. The summary under the chart scales freely. */
const MAX_LABEL_SCALE = 1.05;

export interface Bar {
  value: number;
  axisLabel: string;
  /** Read out by a screen reader, as in "July: 5 books". */
  description: string;
}

export function BarChart({ bars }: { bars: readonly Bar[] }): ReactElement {
  const styles = useStyles();
  const maxValue = Math.max(...bars.map(({ value }) => value)) || 1;
  const descriptions = bars.filter(({ value }) => value > 0).map(({ description }) => description);
  const labelProps = {
    variant: 'caption',
    color: 'muted',
    align: 'center',
    maxFontSizeMultiplier: MAX_LABEL_SCALE,
    style: styles.label,
  } as const;

  return (
    <View accessible role="img" aria-label={descriptions.join('. ')} style={styles.chart}>
      {bars.map(({ value, axisLabel, description }) => (
        <View key={description} style={styles.column}>
          {value > 0 && <Text {...labelProps}>{formatCompactNumber(value)}</Text>}
          <View
            style={[
              styles.bar,
              value === 0 && styles.emptyBar,
              { height: Math.max(MIN_BAR_HEIGHT, (value / maxValue) * MAX_BAR_HEIGHT) },
            ]}
          />
          <Text {...labelProps}>{axisLabel}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center' },
  column: { flex: 1, maxWidth: 62, gap: 2 },
  // The gap is the bar's margin, which leaves each label the column's full width.
  bar: {
    marginHorizontal: 3,
    borderTopLeftRadius: 5,
    borderTopRightRadius: 5,
    backgroundColor: colors.action,
  },
  emptyBar: { backgroundColor: colors.line },
  label: { fontSize: 11 },
}));
