import type { DemoLog, DemoRead } from './content/logTypes';
import { getSeededFraction } from './random';

const SKIPPED_DAY_PROBABILITY = 0.25;

export type ReadWithPageCount = DemoRead & { pageCount: number };

export interface PlannedSession {
  read: ReadWithPageCount;
  daysAgo: number;
  startedDaysAgo: number;
  fromPage: number;
  toPage: number;
}

/** Returns values of `daysAgo`, oldest first. A reader skips no day during a challenge. */
function listReadingDays({ handle, dayCount, challenges = [] }: DemoLog): number[] {
  return Array.from({ length: dayCount }, (_, index) => dayCount - index).filter((daysAgo) => {
    const isInChallenge = challenges.some(
      (run) => daysAgo <= run.daysAgo && daysAgo > run.daysAgo - run.length,
    );
    return isInChallenge || getSeededFraction(handle, daysAgo) >= SKIPPED_DAY_PROBABILITY;
  });
}

/** Splits 0 to `total` into one range of integers per item, in proportion to its weight. */
function splitByWeight<Item>(
  total: number,
  items: Item[],
  getWeight: (item: Item) => number,
): { item: Item; start: number; end: number }[] {
  const unit = total / items.reduce((sum, item) => sum + getWeight(item), 0);
  let cumulativeWeight = 0;
  return items.map((item) => {
    const start = Math.round(cumulativeWeight * unit);
    cumulativeWeight += getWeight(item);
    return { item, start, end: Math.round(cumulativeWeight * unit) };
  });
}

function getLastPage({ pageCount, percent = 100 }: ReadWithPageCount): number {
  return Math.ceil((pageCount * percent) / 100);
}

function planRead(read: ReadWithPageCount, days: number[]): PlannedSession[] {
  const getDayWeight = (daysAgo: number): number => 0.4 + getSeededFraction(read.bookId, daysAgo);
  return splitByWeight(getLastPage(read), days, getDayWeight).map(({ item, start, end }) => ({
    read,
    daysAgo: item,
    startedDaysAgo: Math.max(...days),
    fromPage: start,
    toPage: end,
  }));
}

/** Spreads `reads`, one after another, over the days of `log` up to yesterday. */
export function planSessions(log: DemoLog, reads: ReadWithPageCount[]): PlannedSession[] {
  const days = listReadingDays(log);
  return splitByWeight(days.length, reads, getLastPage).flatMap(({ item, start, end }) =>
    planRead(item, days.slice(start, end)),
  );
}
