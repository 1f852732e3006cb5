import type { LocalDate } from '../dates';
import { MAX_PAGE_COUNT, type EntryStatus, type LogEntry } from './rows';
import { calculatePercent } from './rules';

export type EntryFields = Partial<Omit<LogEntry, 'id' | 'bookId' | 'updatedAt'>>;

export type Progress = { page: number } | { percent: number };

/** Keeps page and percent in step. With `pageCount` unknown, only the given one changes. */
export function getProgressFields(progress: Progress, pageCount: number | null): EntryFields {
  if ('page' in progress) {
    const currentPage = Math.min(progress.page, MAX_PAGE_COUNT);
    if (!pageCount) return { currentPage };
    return { currentPage, percent: calculatePercent(currentPage, pageCount) };
  }
  const { percent } = progress;
  if (!pageCount) return { percent };
  return { percent, currentPage: Math.ceil((percent * pageCount) / 100) };
}

/** A changed page count keeps the page if one was entered, and otherwise the percent. */
export function getRescaledProgressFields(entry: LogEntry, pageCount: number | null): EntryFields {
  const progress = entry.currentPage > 0 ? { page: entry.currentPage } : { percent: entry.percent };
  return getProgressFields(progress, pageCount);
}

/** Progress is left as it is, so that undoing a mistaken status change loses nothing. */
export function getStatusFields(
  entry: Pick<LogEntry, 'status' | 'startedAt' | 'finishedAt'>,
  status: EntryStatus,
  today: LocalDate,
): EntryFields {
  switch (status) {
    case 'want':
      return { status, startedAt: null, finishedAt: null };
    case 'reading':
      return { status, startedAt: entry.startedAt ?? today, finishedAt: null };
    case 'finished':
      return { status, finishedAt: entry.status === 'finished' ? entry.finishedAt : today };
    case 'dropped':
      return { status, finishedAt: null };
  }
}

export function getClampedDateFields(entry: LogEntry, maxDate: LocalDate): EntryFields {
  const clampDate = (date: LocalDate | null): LocalDate | null =>
    date && date > maxDate ? maxDate : date;
  return { startedAt: clampDate(entry.startedAt), finishedAt: clampDate(entry.finishedAt) };
}
