import fc from 'fast-check';
import { addDays } from '../dates';
import type { ChallengeRun } from './contract';
import { evaluateRun, getEndDate, getRunProgress, getStartDate } from './rules';

const RUN: ChallengeRun = {
  id: 'run',
  length: 30,
  status: 'active',
  startDate: '2027-01-01',
  endDate: '2027-02-02',
  loggedDates: [],
  createdAt: 0,
  completedAt: null,
};

const toDate = (dayNumber: number) => addDays(RUN.startDate, dayNumber - 1);
const listDays = (first: number, last: number) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);
const evaluateDays = (countedDays: number[], currentDay: number, run = RUN) =>
  evaluateRun(run, new Set(countedDays.map(toDate)), toDate(currentDay));

test.each([
  [30, '2027-02-02'],
  [90, '2027-04-03'],
] as const)('a %i-day run from 1 January ends on %s', (length, expectedDate) => {
  expect(getEndDate('2027-01-01', length)).toBe(expectedDate);
});

describe('evaluateRun', () => {
  test.each([
    ['29 dates on the last day', listDays(1, 29), 33, 'active'],
    ['29 dates on the day after', listDays(1, 29), 34, 'failed'],
    ['the first 30 dates', listDays(1, 30), 30, 'completed'],
    ['the last 30 dates', listDays(4, 33), 40, 'completed'],
    ['a 30th date after the window', listDays(5, 34), 34, 'failed'],
    ['a 30th date before the window', listDays(0, 29), 29, 'active'],
  ])('%s', (_name, countedDays, currentDay, expectedStatus) => {
    expect(evaluateDays(countedDays, currentDay).status).toBe(expectedStatus);
  });

  test('late dates complete a failed run', () => {
    expect(evaluateDays(listDays(1, 30), 40, evaluateDays([], 40)).status).toBe('completed');
  });

  test.each(['completed', 'abandoned'] as const)('a run that is %s never changes', (status) => {
    expect(evaluateDays(listDays(1, 30), 40, { ...RUN, status })).toEqual({ ...RUN, status });
  });
});

describe('getStartDate', () => {
  test('skips the date that completed the previous run', () => {
    expect(getStartDate([evaluateDays(listDays(1, 30), 30)], toDate(30))).toBe(toDate(31));
  });

  test("skips a failed run's last date, which recurs after a move west", () => {
    expect(getStartDate([evaluateDays([], 34)], toDate(33))).toBe(toDate(34));
  });

  test("reuses an abandoned run's date", () => {
    expect(getStartDate([{ ...evaluateDays([1], 1), status: 'abandoned' }], toDate(1))).toBe(
      toDate(1),
    );
  });
});

describe('getRunProgress', () => {
  test.each([
    ['before the start', [], 0, 3, 'reachable'],
    ['with today not yet logged', [1, 2], 3, 3, 'reachable'],
    ['with three dates missed', [1], 5, 0, 'reachable'],
    ['with yesterday the fourth missed', [1], 6, 0, 'needsYesterday'],
    ['with four missed before yesterday', [5], 6, 0, 'unreachable'],
  ])('%s', (_name, countedDays, dayNumber, spareDayCount, outlook) => {
    const run = evaluateDays(countedDays, dayNumber);
    expect(getRunProgress(run, toDate(dayNumber))).toEqual({ dayNumber, spareDayCount, outlook });
  });

  test('a run is unreachable exactly when logging every remaining date cannot complete it', () => {
    const missedDayLists = fc.subarray(listDays(1, 33), { maxLength: 8 });
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 33 }), missedDayLists, (currentDay, missedDays) => {
        const countedDays = listDays(1, currentDay).filter((day) => !missedDays.includes(day));
        const { outlook } = getRunProgress(
          evaluateDays(countedDays, currentDay),
          toDate(currentDay),
        );
        const bestRun = evaluateDays([...countedDays, ...listDays(currentDay - 1, 33)], 33);
        expect(outlook === 'unreachable').toBe(bestRun.status !== 'completed');
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
