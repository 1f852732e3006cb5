import type { Step } from '@reading-habit/core/roadmaps/contract';
import { messages } from './messages';

/** Formats "5 books · 1,050 pages". The pages are a lower bound if a page count is unknown. */
export function formatTotals(steps: readonly Step[]): string {
  const bookCountText = messages.bookCount(steps.length);
  const pageCount = steps.reduce((sum, { book }) => sum + (book.pageCount ?? 0), 0);
  if (pageCount === 0) return bookCountText;

  const isExact = steps.every(({ book }) => book.pageCount !== null);
  const formatPageCount = isExact ? messages.pageCount : messages.partialPageCount;
  return `${bookCountText} · ${formatPageCount(pageCount)}`;
}
