import { addDays, type LocalDate } from '../dates';
import type { ReadingSession } from '../log/rows';

export const MIN_COUNTING_MINUTES = 10;

type SessionFields = Pick<ReadingSession, 'date' | 'minutes' | 'isEligible' | 'deleted'>;

/** Whether `session` makes its date count for streaks and challenges. Minutes are never summed. */
export function isCountingSession(session: SessionFields): boolean {
  return session.isEligible && !session.deleted && session.minutes >= MIN_COUNTING_MINUTES;
}

export function getCountedDates(sessions: readonly SessionFields[]): Set<LocalDate> {
  return new Set(sessions.filter(isCountingSession).map(({ date }) => date));
}

function countConsecutiveDates(
  countedDates: ReadonlySet<LocalDate>,
  firstDate: LocalDate,
  stepDays: 1 | -1,
): number {
  let dateCount = 0;
  while (countedDates.has(addDays(firstDate, dateCount * stepDays))) dateCount++;
  return dateCount;
}

/**
 * A streak that reaches yesterday lasts until `today` ends. It can extend past `today`, for a
 * reader who logged a date and then moved to a zone where that date has not begun.
 */
export function calculateCurrentStreak(
  countedDates: ReadonlySet<LocalDate>,
  today: LocalDate,
): number {
  const pastCount = countConsecutiveDates(countedDates, addDays(today, -1), -1);
  const futureCount = countConsecutiveDates(countedDates, addDays(today, 1), 1);
  return countedDates.has(today) ? pastCount + 1 + futureCount : Math.max(pastCount, futureCount);
}

export function calculateLongestStreak(countedDates: ReadonlySet<LocalDate>): number {
  return [...countedDates]
    .filter((date) => !countedDates.has(addDays(date, -1)))
    .reduce((longest, date) => Math.max(longest, countConsecutiveDates(countedDates, date, 1)), 0);
}
