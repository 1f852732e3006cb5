import type { ChallengeRun } from '@reading-habit/core/challenges/contract';
import { getRunProgress } from '@reading-habit/core/challenges/rules';
import type { LocalDate } from '@reading-habit/core/dates';
import { formatLocalDate } from '../../ui/format';
import type { ChallengeStore } from './ChallengeStore';
import { messages } from './messages';

export function formatRunDay(run: ChallengeRun, today: LocalDate): string {
  const { dayNumber } = getRunProgress(run, today);
  if (dayNumber < 1) return messages.name(run.length);
  if (dayNumber > run.length) return messages.extraDay(dayNumber - run.length);
  return messages.dayOfLength(dayNumber, run.length);
}

/** What today still needs, for the active run if there is one, and otherwise for the streak. */
export function formatTodayNeed({ activeRun, today, todayStatus }: ChallengeStore): string {
  if (!activeRun) return messages.today[todayStatus];
  const { dayNumber, outlook } = getRunProgress(activeRun, today);
  if (dayNumber < 1) return messages.startsOn(formatLocalDate(activeRun.startDate, 'dayMonth'));
  return outlook === 'reachable' ? messages.today[todayStatus] : messages.freshStart[outlook];
}
