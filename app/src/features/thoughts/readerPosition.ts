import type { BookSummary } from '@reading-habit/core/books/contract';
import { calculatePercent, getPageCount, getProgressPercent } from '@reading-habit/core/log/rules';
import { calculateUnlockPage } from '@reading-habit/core/thoughts/rules';
import type { LogView } from '../log/LogView';

export interface ReaderPosition {
  /** That of the reader's own edition. Null for an audiobook, and when it is unknown. */
  pageCount: number | null;
  /** A page, or a percent when `pageCount` is null. */
  position: number;
}

export function getReaderPosition(log: LogView | undefined, book: BookSummary): ReaderPosition {
  const entry = log?.getLatestEntry(book.id);
  if (!entry) return { pageCount: book.pageCount || null, position: 0 };
  const pageCount = entry.format === 'audiobook' ? null : getPageCount(entry, book);
  const percent = getProgressPercent(entry);
  if (pageCount === null) return { pageCount, position: percent };
  // A book can be marked finished on any page, and a typed page can exceed the page count.
  const isPageCurrent = percent < 100 && calculatePercent(entry.currentPage, pageCount) === percent;
  const position = isPageCurrent ? entry.currentPage : calculateUnlockPage(percent, pageCount);
  return { pageCount, position };
}

/** Returns the page of the reader's edition that reaches `percent`, or null without a page count. */
export function findUnlockPage(
  log: LogView | undefined,
  book: BookSummary | null,
  percent: number,
): number | null {
  const pageCount = book && getReaderPosition(log, book).pageCount;
  return pageCount && calculateUnlockPage(percent, pageCount);
}
