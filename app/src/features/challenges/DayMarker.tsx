import type { LocalDate } from '@reading-habit/core/dates';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';

const MARKER_SIZE = 36;
const TEXT_COLORS = {
  counted: 'onAccent',
  missed: 'muted',
  today: 'text',
  upcoming: 'text',
} as const;

type DayState = keyof typeof TEXT_COLORS;

export function getDayState(
  date: LocalDate,
  countedDates: ReadonlySet<LocalDate>,
  today: LocalDate,
): DayState {
  if (countedDates.has(date)) return 'counted';
  if (date === today) return 'today';
  return date < today ? 'missed' : 'upcoming';
}

interface DayMarkerProps {
  state: DayState;
  /** Without it, a counted day shows a check mark. */
  label?: string;
}

export function DayMarker({ state, label }: DayMarkerProps): ReactElement {
  const styles = useStyles();
  const isCounted = state === 'counted';
  return (
    <View style={[styles.marker, state !== 'upcoming' && styles[state]]}>
      {label ? (
        <Text
          variant={isCounted ? 'captionStrong' : 'caption'}
          color={TEXT_COLORS[state]}
          maxFontSizeMultiplier={1.25}
        >
          {label}
        </Text>
      ) : (
        isCounted && <Icon icon={Check} size={18} color="onAccent" />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MARKER_SIZE / 2,
  },
  counted: { backgroundColor: colors.accent },
  missed: { backgroundColor: colors.line },
  today: { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.accent },
}));
