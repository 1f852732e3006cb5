import { addDays, getWeekday, type LocalDate } from '@reading-habit/core/dates';
import { memo, type ReactElement } from 'react';
import { Column } from '../../ui/Column';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { DayMarker, getDayState } from './DayMarker';
import { messages } from './messages';

const DAY_OFFSETS = [-6, -5, -4, -3, -2, -1, 0];

interface WeekStripProps {
  countedDates: ReadonlySet<LocalDate>;
  today: LocalDate;
}

/** The seven dates that end with `today`. */
export const WeekStrip = memo(function WeekStrip({
  countedDates,
  today,
}: WeekStripProps): ReactElement {
  const dates = DAY_OFFSETS.map((offset) => addDays(today, offset));
  const label = messages.home.week(dates.filter((date) => countedDates.has(date)).length);
  return (
    <Row accessible role="img" aria-label={label} justify="space-between" style={{ gap: 0 }}>
      {dates.map((date) => (
        <Column key={date} align="center">
          <DayMarker state={getDayState(date, countedDates, today)} />
          <Text variant="caption" color="muted">
            {messages.calendar.weekdayInitials[getWeekday(date)]}
          </Text>
        </Column>
      ))}
    </Row>
  );
});
