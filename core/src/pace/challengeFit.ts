import { accumulateRemainingPages, estimateDayCount, type BookPosition, type Pace } from './rules';

export interface ChallengeFit<Book> {
  finishedBookCount: number;
  /** The book that the reader is on when the days end. Null if every book is finished by then. */
  reachedBook: Book | null;
  /** The share of the remaining pages that the days cover, rounded down. */
  percent: number;
  /** The daily reading time that finishes every book within the days, rounded up. */
  minutesPerDay: number;
}

/** Estimates `dayCount` days of reading `books` in order. Returns null if none has a page count. */
export function estimateChallengeFit<Book extends BookPosition>(
  books: readonly Book[],
  pace: Pace,
  dayCount: number,
): ChallengeFit<Book> | null {
  const totals = accumulateRemainingPages(books);
  const totalPageCount = totals.at(-1)?.pageCount;
  if (totalPageCount === undefined) return null;

  const finishedBookCount = totals.filter(
    ({ pageCount }) => estimateDayCount(pageCount, pace) <= dayCount,
  ).length;
  const reachedBook = books[finishedBookCount] ?? null;
  return {
    finishedBookCount,
    reachedBook,
    percent: reachedBook ? Math.floor((pace.pagesPerDay * dayCount * 100) / totalPageCount) : 100,
    minutesPerDay: Math.ceil((totalPageCount * pace.minutesPerPage) / dayCount),
  };
}
