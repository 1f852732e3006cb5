import type { LogEntry, ReadingSession } from '@reading-habit/core/log/rows';
import { formatDuration, formatLocalDate } from '../../ui/format';
import { joinDetails } from '../books/bookText';
import { messages } from './messages';

/** Formats "Started 2 Jan 2027 · Finished 8 Jan 2027". Empty when neither date is known. */
export function formatEntryDates({ startedAt, finishedAt }: LogEntry): string {
  return joinDetails([
    startedAt && messages.startedOn(formatLocalDate(startedAt)),
    finishedAt && messages.finishedOn(formatLocalDate(finishedAt)),
  ]);
}

/** Formats "25 min · 18 pages". */
export function formatSessionAmount({ minutes, pagesRead }: ReadingSession): string {
  return joinDetails([formatDuration(minutes), pagesRead > 0 ? messages.pages(pagesRead) : null]);
}

/** Formats "3 sessions · 1 h 10 min". */
export function formatSessionTotals(sessions: readonly ReadingSession[]): string {
  const totalMinutes = sessions.reduce((total, session) => total + session.minutes, 0);
  return messages.sessionTotals(sessions.length, formatDuration(totalMinutes));
}
