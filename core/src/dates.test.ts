import fc from 'fast-check';
import { addDays, countDaysBetween, getWeekday, isLocalDate, toLocalDate } from './dates';

test.each([
  ['2026-03-10T01:00:00Z', 'Asia/Tokyo', '2026-03-10'],
  ['2026-03-10T01:00:00Z', 'America/Los_Angeles', '2026-03-09'],
  ['2027-01-01T03:00:00Z', 'America/Chicago', '2026-12-31'],
  ['2026-06-01T10:00:00Z', 'Pacific/Kiritimati', '2026-06-02'],
])('%s in %s is on %s', (instant, timeZone, expectedDate) => {
  expect(toLocalDate(Date.parse(instant), timeZone)).toBe(expectedDate);
});

test.each(['2026-02-29', '2026-13-01', '2026-1-1', '2026-01-01T00:00', ''])(
  '%j is not a local date',
  (text) => {
    expect(isLocalDate(text)).toBe(false);
  },
);

test('a leap day is a local date', () => {
  expect(isLocalDate('2028-02-29')).toBe(true);
});

test('weekday 0 is Sunday', () => {
  expect(getWeekday('2026-11-01')).toBe(0);
});

test('countDaysBetween inverts addDays', () => {
  const property = fc.property(fc.integer({ min: -20_000, max: 20_000 }), (dayCount) => {
    expect(countDaysBetween('2026-03-08', addDays('2026-03-08', dayCount))).toBe(dayCount);
  });
  fc.assert(property, { seed: 1 });
});
