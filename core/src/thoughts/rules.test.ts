import fc from 'fast-check';
import { calculatePercent } from '../log/rules';
import { calculateUnlockPage, countThoughts, listMarkerPercents } from './rules';

test('71% of 280 pages unlocks on page 199', () => {
  expect(calculateUnlockPage(71, 280)).toBe(199);
});

test('the unlock page is the first page that reaches the percent, in any edition', () => {
  const percents = fc.integer({ min: 1, max: 100 });
  const pageCounts = fc.integer({ min: 1, max: 5000 });
  const property = fc.property(percents, pageCounts, (percent, pageCount) => {
    const page = calculateUnlockPage(percent, pageCount);

    expect(calculatePercent(page, pageCount)).toBeGreaterThanOrEqual(percent);
    expect(calculatePercent(page - 1, pageCount)).toBeLessThan(percent);
  });

  fc.assert(property, { seed: 1 });
});

test('a count includes both ends of its range', () => {
  const counts = [9, 10, 20, 21].map((percent) => ({ percent, count: 2 }));

  expect(countThoughts(counts, { fromPercent: 10, toPercent: 20 })).toBe(4);
});

test('markers stay at least three percent apart', () => {
  const counts = [0, 1, 2, 3, 50].map((percent) => ({ percent, count: 1 }));

  expect(listMarkerPercents(counts)).toEqual([0, 3, 50]);
});
