import { countDaysBetween, type LocalDate } from '../dates';
import { sumTotals, type Activity, type Totals } from './activity';

export const MAX_YEAR_BUCKETS = 10;

/** A calendar year, or all time. */
export type Period = number | 'all';

export interface Bucket extends Totals {
  /** The first date of the month or year. */
  startDate: LocalDate;
  /** The bucket also holds every earlier year. */
  includesEarlier: boolean;
}

/** Reads the digits: a `Date` would move the date to another zone. */
export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

export function isInPeriod(date: LocalDate | null, period: Period): boolean {
  return period === 'all' || (date !== null && getYear(date) === period);
}

/** Returns the distinct years of `dates`, latest first. */
export function listYears(dates: readonly (LocalDate | null)[]): number[] {
  const years = new Set<number>();
  for (const date of dates) if (date) years.add(getYear(date));
  return [...years].sort((a, b) => b - a);
}

export function getMonthStart(year: number, month: number): LocalDate {
  return `${String(year).padStart(4, '0')}-${String(month).padStart(2, '0')}-01`;
}

export function countDaysInYear(year: number): number {
  return countDaysBetween(getMonthStart(year, 1), getMonthStart(year + 1, 1));
}

/** Includes `today`. */
export function countElapsedDays(year: number, today: LocalDate): number {
  const dayCount = countDaysBetween(getMonthStart(year, 1), today) + 1;
  return Math.max(0, Math.min(dayCount, countDaysInYear(year)));
}

export function bucketByMonth(activities: readonly Activity[], year: number): Bucket[] {
  return Array.from({ length: 12 }, (_, index) => {
    const startDate = getMonthStart(year, index + 1);
    const monthPrefix = startDate.slice(0, 7);
    const totals = sumTotals(activities.filter(({ date }) => date?.startsWith(monthPrefix)));
    return { startDate, includesEarlier: false, ...totals };
  });
}

/** Runs from the first year with activity to the last, without gaps. */
export function bucketByYear(activities: readonly Activity[]): Bucket[] {
  const years = listYears(activities.map(({ date }) => date));
  if (years.length === 0) return [];
  const [minYear, maxYear] = [Math.min(...years), Math.max(...years)];
  const firstYear = Math.max(minYear, maxYear - MAX_YEAR_BUCKETS + 1);
  const groups = Array.from({ length: maxYear - firstYear + 1 }, (): Activity[] => []);
  for (const activity of activities) {
    if (activity.date) groups[Math.max(0, getYear(activity.date) - firstYear)]?.push(activity);
  }
  return groups.map((group, index) => ({
    startDate: getMonthStart(firstYear + index, 1),
    includesEarlier: index === 0 && minYear < firstYear,
    ...sumTotals(group),
  }));
}
