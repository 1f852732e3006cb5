import { calculateLongestStreak, isCountingSession } from '@reading-habit/core/challenges/streaks';
import { addDays, type LocalDate } from '@reading-habit/core/dates';
import type { ReadingSession } from '@reading-habit/core/log/rows';
import { BADGE_TARGETS } from '@reading-habit/core/rewards/rules';
import type { AppliedRows } from '../log/push';
import { awardBadge } from '../rewards/ledger';
import type { Transaction } from '../transaction';
import { listCountedDates, listRunsEndingFrom, type DateRange } from './queries';
import { reconcileRun, type RunOwner } from './writes';

/** How far from one of its dates a streak that earns the badge can extend. */
const STREAK_MARGIN_DAYS = BADGE_TARGETS.streak7 - 1;

function getCountedDate(session: ReadingSession | undefined): LocalDate | null {
  return session && isCountingSession(session) ? session.date : null;
}

/** The dates that `sessions` may have started or stopped counting. */
export function listAffectedDates(sessions: AppliedRows['sessions']): LocalDate[] {
  return sessions.flatMap(({ previous, current }) => {
    const previousDate = getCountedDate(previous);
    const currentDate = getCountedDate(current);
    if (previousDate === currentDate) return [];
    return [previousDate, currentDate].filter((date) => date !== null);
  });
}

/** `dates` must not be empty. */
function getEnclosingRange(dates: LocalDate[]): DateRange {
  return {
    startDate: dates.reduce((min, date) => (date < min ? date : min)),
    endDate: dates.reduce((max, date) => (date > max ? date : max)),
  };
}

/**
 * Updates the runs and the streak badge that `affectedDates` can change. `owner` must be locked.
 * It makes two reads, both of index ranges around those dates, whatever the length of the log.
 */
export async function reconcileDates(
  tx: Transaction,
  owner: RunOwner,
  affectedDates: LocalDate[],
): Promise<void> {
  if (affectedDates.length === 0) return;
  const { startDate, endDate } = getEnclosingRange(affectedDates);
  const range = {
    startDate: addDays(startDate, -STREAK_MARGIN_DAYS),
    endDate: addDays(endDate, STREAK_MARGIN_DAYS),
  };
  const [runs, nearbyDates] = await Promise.all([
    listRunsEndingFrom(tx.db, owner.id, startDate),
    listCountedDates(tx.db, owner.id, range),
  ]);

  for (const run of runs) {
    if (run.status === 'completed' || run.startDate > endDate) continue;
    const unaffectedDates = run.loggedDates.filter(
      (date) => date < range.startDate || date > range.endDate,
    );
    await reconcileRun(tx, owner, run, [...unaffectedDates, ...nearbyDates]);
  }

  if (calculateLongestStreak(new Set(nearbyDates)) >= BADGE_TARGETS.streak7) {
    await awardBadge(tx, owner.id, 'streak7');
  }
}
