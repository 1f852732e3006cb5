import { addDays, getWeekday, type LocalDate } from '../dates';
import { countDaysInYear, getMonthStart, type Period } from './periods';

/** The minutes at which levels 1 to 4 begin. Level 0 is a day without a session. */
const LEVEL_THRESHOLDS = [1, 15, 30, 60];
const ALL_TIME_DAY_COUNT = 365;

export interface HeatMapDay {
  date: LocalDate;
  minutes: number;
  level: number;
  weekIndex: number;
  /** 0 is Sunday. */
  weekday: number;
}

/** Returns every day of the year or, for all time, the 365 days that end today. */
export function listHeatMapDays(
  minutesByDate: ReadonlyMap<LocalDate, number>,
  period: Period,
  today: LocalDate,
): HeatMapDay[] {
  const dayCount = period === 'all' ? ALL_TIME_DAY_COUNT : countDaysInYear(period);
  const startDate = period === 'all' ? addDays(today, 1 - dayCount) : getMonthStart(period, 1);
  const startWeekday = getWeekday(startDate);
  return Array.from({ length: dayCount }, (_, index) => {
    const date = addDays(startDate, index);
    const minutes = minutesByDate.get(date) ?? 0;
    return {
      date,
      minutes,
      level: LEVEL_THRESHOLDS.filter((threshold) => minutes >= threshold).length,
      weekIndex: Math.floor((startWeekday + index) / 7),
      weekday: (startWeekday + index) % 7,
    };
  });
}
