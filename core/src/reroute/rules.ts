import type { BookSummary } from '../books/contract';

export const DROP_REASONS = ['tooHeavy', 'notForMe'] as const;
export type DropReason = (typeof DROP_REASONS)[number];

interface Reroute {
  droppedBookId: string;
  reason: DropReason;
  newBookId: string;
}

/** False only when both page counts are known and `book` is not the shorter one. */
export function canLeadUpTo(book: BookSummary, droppedBook: BookSummary): boolean {
  return (book.pageCount ?? 0) < (droppedBook.pageCount ?? Infinity);
}

/**
 * Inserts the new book before one that was too heavy, or in place of one that was not for the reader.
 * The new step has no reason text, which in a published roadmap would reveal the drop.
 */
export function rerouteSteps<Step extends { bookId: string }>(
  steps: readonly Step[],
  { droppedBookId, reason, newBookId }: Reroute,
): (Step | { bookId: string })[] {
  const newStep = { bookId: newBookId };
  return steps.flatMap((step) => {
    if (step.bookId !== droppedBookId) return [step];
    return reason === 'tooHeavy' ? [newStep, step] : [newStep];
  });
}
