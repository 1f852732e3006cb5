import type { LocalDate } from '../dates';
import { calculatePercent } from '../log/rules';
import { countDaysInYear, countElapsedDays, getYear } from './periods';

export type GoalStatus = 'reached' | 'ahead' | 'onTrack' | 'behind' | 'ended';

interface GoalProgress {
  percent: number;
  status: GoalStatus;
  /** The absolute difference between the books finished and those due by now. */
  bookDifference: number;
}

interface GoalState {
  year: number;
  goalCount: number;
  finishedCount: number;
}

/** The goal is spread evenly over the year, and a book is due once its whole share has passed. */
export function getGoalProgress(
  { year, goalCount, finishedCount }: GoalState,
  today: LocalDate,
): GoalProgress {
  const dueCount = Math.floor((goalCount * countElapsedDays(year, today)) / countDaysInYear(year));

  function getStatus(): GoalStatus {
    if (finishedCount >= goalCount) return 'reached';
    if (year < getYear(today)) return 'ended';
    if (finishedCount === dueCount) return 'onTrack';
    return finishedCount > dueCount ? 'ahead' : 'behind';
  }

  return {
    percent: calculatePercent(finishedCount, goalCount),
    status: getStatus(),
    bookDifference: Math.abs(finishedCount - dueCount),
  };
}
