import { addDays, countDaysBetween, type LocalDate } from '../dates';
import type { ReadingSession } from '../log/rows';

export const PACE_WINDOW_DAYS = 28;
/** With pages logged on fewer dates than this, there is no pace. */
export const MIN_PACE_DATE_COUNT = 3;
/** A faster session includes pages read earlier, as when a book is first logged halfway through. */
const MAX_PAGES_PER_MINUTE = 5;

export interface Pace {
  /** Per calendar day, including the days without reading. */
  pagesPerDay: number;
  minutesPerPage: number;
}

/** How far the reader is through one book. `pageCount` is null when unknown. */
export interface BookPosition {
  pageCount: number | null;
  currentPage: number;
}

type PaceSession = Pick<ReadingSession, 'date' | 'minutes' | 'pagesRead'>;

export function sumNumbers(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function isPaceSample({ minutes, pagesRead }: PaceSession): boolean {
  return pagesRead > 0 && pagesRead <= minutes * MAX_PAGES_PER_MINUTE;
}

/** Returns null when the recent `sessions` are too few for an estimate. */
export function calculatePace(sessions: readonly PaceSession[], today: LocalDate): Pace | null {
  const minDate = addDays(today, 1 - PACE_WINDOW_DAYS);
  const samples = sessions.filter((session) => session.date >= minDate && isPaceSample(session));
  const dates = [...new Set(samples.map(({ date }) => date))];
  if (dates.length < MIN_PACE_DATE_COUNT) return null;

  const dayOffsets = dates.map((date) => countDaysBetween(today, date));
  // The period ends yesterday until today has a session, so the pace does not dip each morning.
  const dayCount = Math.max(-1, ...dayOffsets) - Math.min(...dayOffsets) + 1;
  const pageCount = sumNumbers(samples.map(({ pagesRead }) => pagesRead));
  return {
    pagesPerDay: pageCount / dayCount,
    minutesPerPage: sumNumbers(samples.map(({ minutes }) => minutes)) / pageCount,
  };
}

/** Returns the whole days that `pageCount` pages take. */
export function estimateDayCount(pageCount: number, { pagesPerDay }: Pace): number {
  // Rounding first keeps a floating-point error from adding a day to an exact quotient.
  return Math.ceil(Number((pageCount / pagesPerDay).toFixed(6)));
}

/** Returns null when the page count is unknown or no page is left. */
export function estimateDaysLeft(
  { pageCount, currentPage }: BookPosition,
  pace: Pace,
): number | null {
  if (pageCount === null || currentPage >= pageCount) return null;
  return estimateDayCount(pageCount - currentPage, pace);
}

/**
 * Returns the pages left to the end of each of `books`, if they are read in order. A book with no
 * page count is taken to be as long as the others' mean. Empty if none has one.
 */
export function accumulateRemainingPages<Book extends BookPosition>(
  books: readonly Book[],
): { book: Book; pageCount: number }[] {
  const knownPageCounts = books.flatMap(({ pageCount }) => pageCount ?? []);
  if (knownPageCounts.length === 0) return [];
  const meanPageCount = sumNumbers(knownPageCounts) / knownPageCounts.length;

  let remainingPageCount = 0;
  return books.map((book) => {
    remainingPageCount += Math.max(0, (book.pageCount ?? meanPageCount) - book.currentPage);
    return { book, pageCount: remainingPageCount };
  });
}

/** Returns the date on which each of `books` ends if they are read in order from `today`. */
export function estimateArrivals<Book extends BookPosition>(
  books: readonly Book[],
  pace: Pace,
  today: LocalDate,
): { book: Book; date: LocalDate }[] {
  return accumulateRemainingPages(books).map(({ book, pageCount }) => ({
    book,
    date: addDays(today, estimateDayCount(pageCount, pace)),
  }));
}
