import { addDays, countDaysBetween, type LocalDate } from '../dates';
import type { ChallengeLength, ChallengeRun } from './contract';

/** The number of dates that a run can miss. */
export const SPARE_DAY_COUNT = 3;

export function getEndDate(startDate: LocalDate, length: ChallengeLength): LocalDate {
  return addDays(startDate, length + SPARE_DAY_COUNT - 1);
}

/** Names both the point reason and the badge of a completed run. */
export function getAwardCode(length: ChallengeLength): `challenge${ChallengeLength}` {
  return `challenge${length}`;
}

/** A failed run reserves its whole window, because a late sync can still complete it. */
function getLastReservedDate(run: ChallengeRun): LocalDate | undefined {
  if (run.status === 'completed') return run.loggedDates.at(-1);
  return run.status === 'failed' ? run.endDate : undefined;
}

/**
 * A new run starts `today`, or after the last date that `previousRuns` reserve. No date can
 * therefore serve two completed runs, in whatever order sessions arrive.
 */
export function getStartDate(previousRuns: readonly ChallengeRun[], today: LocalDate): LocalDate {
  return previousRuns.reduce((startDate, run) => {
    const reservedDate = getLastReservedDate(run);
    return reservedDate && reservedDate >= startDate ? addDays(reservedDate, 1) : startDate;
  }, today);
}

export function hasExpired(run: Pick<ChallengeRun, 'endDate'>, today: LocalDate): boolean {
  return today > run.endDate;
}

/**
 * Returns `run` with the `status` and `loggedDates` that the log gives it. `countedDates` must
 * cover the run's window. Completed and abandoned runs never change.
 */
export function evaluateRun(
  run: ChallengeRun,
  countedDates: ReadonlySet<LocalDate>,
  today: LocalDate,
): ChallengeRun {
  if (run.status === 'completed' || run.status === 'abandoned') return run;
  const loggedDates = [...countedDates]
    .filter((date) => date >= run.startDate && date <= run.endDate)
    .sort()
    .slice(0, run.length);
  if (loggedDates.length === run.length) return { ...run, loggedDates, status: 'completed' };
  return { ...run, loggedDates, status: hasExpired(run, today) ? 'failed' : run.status };
}

interface RunProgress {
  /** 1 on `startDate`. Less before it, and up to `length + SPARE_DAY_COUNT`. */
  dayNumber: number;
  /** The number of further dates that the run can miss. */
  spareDayCount: number;
  /** `needsYesterday`: only a session back-dated to yesterday keeps completion possible. */
  outlook: 'reachable' | 'needsYesterday' | 'unreachable';
}

/** `run` must be active. */
export function getRunProgress(run: ChallengeRun, today: LocalDate): RunProgress {
  const elapsedDayCount = countDaysBetween(run.startDate, today);
  const pastLoggedCount = run.loggedDates.filter((date) => date < today).length;
  const missedCount = Math.max(0, elapsedDayCount) - pastLoggedCount;
  const dayNumber = elapsedDayCount + 1;
  if (missedCount <= SPARE_DAY_COUNT) {
    return { dayNumber, spareDayCount: SPARE_DAY_COUNT - missedCount, outlook: 'reachable' };
  }
  const isRecoverable =
    missedCount === SPARE_DAY_COUNT + 1 && !run.loggedDates.includes(addDays(today, -1));
  return { dayNumber, spareDayCount: 0, outlook: isRecoverable ? 'needsYesterday' : 'unreachable' };
}

/** True for an active run that has missed too many days, which a fresh start abandons. */
export function isReplaceable(run: ChallengeRun, today: LocalDate): boolean {
  if (run.status !== 'active' || hasExpired(run, today)) return false;
  return getRunProgress(run, today).outlook !== 'reachable';
}
