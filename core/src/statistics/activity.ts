import type { LocalDate } from '../dates';
import type { ReadingSession } from '../log/rows';
import { getPageCount } from '../log/rules';
import { getAudioLength } from '../records/audio';
import type { Read } from '../records/rules';

export interface LoggedRead extends Read {
  /** Latest first. */
  sessions: readonly Pick<ReadingSession, 'date' | 'minutes' | 'pagesRead'>[];
}

export interface Totals {
  bookCount: number;
  pageCount: number;
  minutes: number;
}

/** An amount of reading. With no date, it counts only in all time. */
export interface Activity extends Totals {
  date: LocalDate | null;
}

/**
 * Each session counts on its date, and whatever the sessions leave of the read counts on the finish
 * date. The pages therefore never add up to more than the book has.
 */
export function listActivities({ entry, book, sessions }: LoggedRead): Activity[] {
  const bookPageCount = getPageCount(entry, book);
  const maxPageCount = bookPageCount ?? Infinity;
  let countedPages = 0;
  const activities: Activity[] = [...sessions].reverse().map(({ date, minutes, pagesRead }) => {
    const pageCount = Math.min(pagesRead, maxPageCount - countedPages);
    countedPages += pageCount;
    return { date, minutes, pageCount, bookCount: 0 };
  });

  const isFinished = entry.status === 'finished';
  const lastPage =
    isFinished && bookPageCount ? bookPageCount : Math.min(entry.currentPage, maxPageCount);
  activities.push({
    date: isFinished ? entry.finishedAt : null,
    bookCount: Number(isFinished),
    pageCount: entry.format === 'audiobook' ? 0 : Math.max(0, lastPage - countedPages),
    // Sessions are not topped up to the length, because listeners often play faster.
    minutes: isFinished && sessions.length === 0 ? (getAudioLength(entry) ?? 0) : 0,
  });
  return activities;
}

export function sumTotals(items: readonly Totals[]): Totals {
  const totals = { bookCount: 0, pageCount: 0, minutes: 0 };
  for (const { bookCount, pageCount, minutes } of items) {
    totals.bookCount += bookCount;
    totals.pageCount += pageCount;
    totals.minutes += minutes;
  }
  return totals;
}
