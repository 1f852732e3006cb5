import type { ThoughtCount } from './contract';

/** Both ends are inclusive. */
export interface PercentRange {
  fromPercent: number;
  toPercent: number;
}

/** Returns the first page on which `calculatePercent` gives at least `percent`. */
export function calculateUnlockPage(percent: number, pageCount: number): number {
  return Math.ceil((percent * pageCount) / 100);
}

export function countThoughts(
  counts: readonly ThoughtCount[],
  { fromPercent = 0, toPercent = 100 }: Partial<PercentRange> = {},
): number {
  return counts
    .filter(({ percent }) => percent >= fromPercent && percent <= toPercent)
    .reduce((total, { count }) => total + count, 0);
}
