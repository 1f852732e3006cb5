import type { EntryStatus, LogEntry, ReadingSession } from '@reading-habit/core/log/rows';
import { getPageCount } from '@reading-habit/core/log/rules';
import type { Read } from '@reading-habit/core/records/rules';
import { formatDuration, formatLocalDate, preventLineBreaks } from '../../ui/format';
import { joinDetails } from '../books/bookText';
import { messages } from './messages';

/** An imported dropped read can have the date on which it ended. */
export function formatEndDate(status: EntryStatus, finishedAt: string): string {
  const date = formatLocalDate(finishedAt);
  return status === 'dropped' ? messages.droppedOn(date) : messages.finishedOn(date);
}

/** Formats "2 Jan 2027 – 8 Jan 2027" or "Started 2 Jan 2027". Empty when neither date is known. */
export function formatEntryDates({ status, startedAt, finishedAt }: LogEntry): string {
  if (startedAt && finishedAt)
    return messages.dateRange(formatLocalDate(startedAt), formatLocalDate(finishedAt));
  if (finishedAt) return formatEndDate(status, finishedAt);
  return startedAt ? messages.startedOn(formatLocalDate(startedAt)) : '';
}

/**
 * Formats "Page 151 of 280" or "1 h 35 min of 12 h". Null when the length is unknown. A position past
 * the end reads as the end; the entry keeps it, so that a corrected length restores it.
 */
export function formatPosition({ entry, book }: Read): string | null {
  if (entry.format === 'audiobook') {
    const length = entry.audioLengthMinutes;
    if (!length) return null;
    const position = Math.min(entry.audioPositionMinutes, length);
    return messages.timeOf(formatDuration(position), preventLineBreaks(formatDuration(length)));
  }
  const pageCount = getPageCount(entry, book);
  return pageCount ? messages.pageOf(Math.min(entry.currentPage, pageCount), pageCount) : null;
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
