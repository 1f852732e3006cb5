import type { ThoughtCount } from './contract';

/** Both ends are inclusive. */
interface PercentRange {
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

const MIN_MARKER_GAP_PERCENT = 3;

/** Returns the percents to mark on a progress bar. Close neighbours share their first one's marker. */
export function listMarkerPercents(counts: readonly ThoughtCount[]): number[] {
  const markers: number[] = [];
  for (const { percent } of counts) {
    if (percent - (markers.at(-1) ?? -Infinity) >= MIN_MARKER_GAP_PERCENT) markers.push(percent);
  }
  return markers;
}
