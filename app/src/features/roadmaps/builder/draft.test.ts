import type { BookSummary } from '@reading-habit/core/books/contract';
import { createStep, reduceDraft, type Draft, type DraftAction } from './draft';

const createBook = (id: string) => ({ id }) as BookSummary;
const INITIAL_DRAFT: Draft = { steps: ['a', 'b', 'c'].map(createBook).map(createStep) };
const REMOVE_B: DraftAction = { type: 'remove', book: createBook('b') };

function getOrderAfter(...actions: DraftAction[]) {
  return actions.reduce(reduceDraft, INITIAL_DRAFT).steps.map(({ bookId }) => bookId);
}

test('a move shifts the steps in between', () => {
  expect(getOrderAfter({ type: 'move', fromIndex: 0, toIndex: 2 })).toEqual(['b', 'c', 'a']);
});

test('a swap keeps the index', () => {
  const replacement = createStep(createBook('d'));

  const order = getOrderAfter({ type: 'swap', book: createBook('b'), replacement });

  expect(order).toEqual(['a', 'd', 'c']);
});

test('undo restores a removed step at its index', () => {
  expect(getOrderAfter(REMOVE_B, { type: 'undo' })).toEqual(['a', 'b', 'c']);
});

test('undo never reverts an edit made after the removal', () => {
  const append: DraftAction = { type: 'append', book: createBook('d') };

  expect(getOrderAfter(REMOVE_B, append, { type: 'undo' })).toEqual(['a', 'c', 'd']);
});
