import fc from 'fast-check';
import { countDaysBetween, HOUR_MS, toLocalDate } from '../dates';
import { calculateCurrentStreak, calculateLongestStreak, getCountedDates } from './streaks';

const SESSION = { date: '2027-03-10', minutes: 10, isEligible: true, deleted: false };

const toMarchDates = (days: number[]) => new Set(days.map((day) => `2027-03-${day}`));

test.each([
  ['one session of 10 minutes', [SESSION], 1],
  ['one session of 9 minutes', [{ ...SESSION, minutes: 9 }], 0],
  ['two sessions of 5 minutes', Array(2).fill({ ...SESSION, minutes: 5 }), 0],
  ['a deleted session', [{ ...SESSION, deleted: true }], 0],
  ['an ineligible session', [{ ...SESSION, isEligible: false }], 0],
])('the counted dates of %s', (_name, sessions, expectedCount) => {
  expect(getCountedDates(sessions).size).toBe(expectedCount);
});

test.each([
  ['includes today', [18, 19, 20], 3],
  ['lasts until today ends', [18, 19], 2],
  ['is 0 once a whole day is missed', [17, 18], 0],
  ['starts after the last gap', [16, 17, 19, 20], 2],
  ['includes a date logged in a zone further east', [19, 20, 21], 3],
])('on 20 March, the current streak %s', (_name, days, expectedStreak) => {
  expect(calculateCurrentStreak(toMarchDates(days), '2027-03-20')).toBe(expectedStreak);
});

test('the longest streak need not be the latest', () => {
  expect(calculateLongestStreak(toMarchDates([20, 12, 10, 11, 19]))).toBe(3);
});

test('daily reading keeps a streak through every daylight saving change', () => {
  const timeZones = fc.constantFrom(
    'America/New_York',
    'America/Santiago',
    'Europe/London',
    'Australia/Lord_Howe',
    'Pacific/Chatham',
    'Pacific/Kiritimati',
  );
  const startTimes = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2028, 0) });
  fc.assert(
    fc.property(timeZones, startTimes, (timeZone, startTime) => {
      // 23 hours is the shortest day, and 300 of them include at least one change.
      const dates = Array.from({ length: 300 }, (_, index) =>
        toLocalDate(startTime + index * 23 * HOUR_MS, timeZone),
      );
      const today = dates[dates.length - 1];
      expect(calculateCurrentStreak(new Set(dates), today)).toBe(
        countDaysBetween(dates[0], today) + 1,
      );
    }),
    { seed: 1, numRuns: 30 },
  );
});
