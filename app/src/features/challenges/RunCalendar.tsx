import type { ChallengeRun } from '@reading-habit/core/challenges/contract';
import { addDays, countDaysBetween, getWeekday, type LocalDate } from '@reading-habit/core/dates';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatLocalDate } from '../../ui/format';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { DayMarker, getDayState } from './DayMarker';
import { messages } from './messages';

/** Just under a seventh, so that rounding never wraps a week's last cell. */
const CELL_WIDTH_PERCENT = 14.28;

/** The day of the month. The first day shows the month's abbreviation instead. */
function formatCellLabel(date: LocalDate): string {
  const dayOfMonth = Number(date.slice(-2));
  return dayOfMonth === 1 ? formatLocalDate(date, 'month').slice(0, 3) : String(dayOfMonth);
}

/** Every date of the run's window, in weeks that start on Sunday. */
export function RunCalendar({ run, today }: { run: ChallengeRun; today: LocalDate }): ReactElement {
  const loggedDates = new Set(run.loggedDates);
  const dateCount = countDaysBetween(run.startDate, run.endDate) + 1;
  const dates = Array.from({ length: dateCount }, (_, index) => addDays(run.startDate, index));
  return (
    <View style={styles.grid}>
      {messages.calendar.weekdayInitials.map((initial, weekday) => (
        <Text
          key={weekday}
          aria-hidden
          variant="caption"
          color="muted"
          align="center"
          style={styles.cell}
        >
          {initial}
        </Text>
      ))}
      <View style={{ width: `${getWeekday(run.startDate) * CELL_WIDTH_PERCENT}%` }} />
      {dates.map((date) => {
        const state = getDayState(date, loggedDates, today);
        const label = `${formatLocalDate(date, 'dayMonth')}, ${messages.calendar.states[state]}`;
        return (
          <View key={date} accessible role="img" aria-label={label} style={styles.cell}>
            <DayMarker state={state} label={formatCellLabel(date)} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  cell: { width: `${CELL_WIDTH_PERCENT}%`, alignItems: 'center' },
});
