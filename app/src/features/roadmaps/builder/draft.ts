import type { BookSummary } from '@reading-habit/core/books/contract';
import type { Step } from '@reading-habit/core/roadmaps/contract';
import { moveItem } from '../../../ui/moveItem';

export interface RoadmapContent {
  title: string;
  steps: Step[];
}

export interface Draft {
  steps: Step[];
  /** Set while the latest edit is one that took a book out. */
  undo?: { removedBook: BookSummary; previousSteps: Step[] };
}

export type DraftAction =
  | { type: 'append'; book: BookSummary }
  | { type: 'move'; fromIndex: number; toIndex: number }
  | { type: 'remove'; book: BookSummary }
  | { type: 'swap'; book: BookSummary; replacement: Step }
  | { type: 'undo' };

export function createStep(book: BookSummary): Step {
  return { bookId: book.id, reason: null, isRelated: false, book };
}

function replaceBook(steps: Step[], book: BookSummary, replacements: Step[]): Draft {
  return {
    steps: steps.flatMap((step) => (step.bookId === book.id ? replacements : [step])),
    undo: { removedBook: book, previousSteps: steps },
  };
}

export function reduceDraft({ steps, undo }: Draft, action: DraftAction): Draft {
  switch (action.type) {
    case 'append':
      return { steps: [...steps, createStep(action.book)] };
    case 'move':
      return { steps: moveItem(steps, action.fromIndex, action.toIndex) };
    case 'remove':
      return replaceBook(steps, action.book, []);
    case 'swap':
      return replaceBook(steps, action.book, [action.replacement]);
    case 'undo':
      return { steps: undo?.previousSteps ?? steps };
  }
}

export function hasSameBooksInOrder(steps: Step[], otherSteps: Step[]): boolean {
  return (
    steps.length === otherSteps.length &&
    steps.every(({ bookId }, index) => bookId === otherSteps[index]?.bookId)
  );
}
