import { UnlockStore } from './UnlockStore';

const counts = [
  { percent: 10, count: 1 },
  { percent: 20, count: 2 },
  { percent: 30, count: 1 },
  { percent: 31, count: 5 },
];

function recordProgress(...reachedPercents: number[]) {
  const store = new UnlockStore();
  for (const reachedPercent of reachedPercents)
    store.recordSummary('emma', { reachedPercent, counts });
  return store.getUnlock('emma');
}

test('progress unlocks the thoughts after the old percent, up to the new one', () => {
  expect(recordProgress(10, 30)).toEqual({ fromPercent: 11, count: 3 });
});

test('the first summary of a book unlocks nothing', () => {
  expect(recordProgress(30)).toBeUndefined();
});

test('a refetch with the same progress keeps the unlock', () => {
  expect(recordProgress(10, 30, 30)).toMatchObject({ count: 3 });
});

test('going back clears the unlock', () => {
  expect(recordProgress(10, 30, 15)).toBeUndefined();
});
