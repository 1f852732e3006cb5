import {
  formatCount,
  formatDuration,
  formatLocalDate,
  formatRelativeTime,
  toDeviceDateTime,
  isolateDirection,
} from './format';

test.each([
  [0, '0 min'],
  [45, '45 min'],
  [59.6, '1 h'],
  [90, '1 h 30 min'],
  [72_000, '1,200 h'],
])('formatDuration formats %d minutes as "%s"', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

test.each([
  [1, '1 page'],
  [1050, '1,050 pages'],
])('formatCount formats %d as "%s"', (count, expected) => {
  expect(formatCount(count, 'page')).toBe(expected);
});

test('formatLocalDate keeps the calendar date', () => {
  expect(formatLocalDate('2026-12-31', 'long')).toBe('31 December 2026');
});

test.each([
  ['2027-03-20T12:00:30', 'now'],
  ['2027-03-20T11:55:00', '5 min'],
  ['2027-03-20T09:30:00', '2 h'],
  ['2027-03-17T09:00:00', '3 d'],
  ['2027-02-28T23:30:00', '28 Feb'],
  ['2026-12-31T21:00:00', '31 Dec 2026'],
])('formatRelativeTime formats %s as "%s" at noon on 20 March 2027', (localTime, expected) => {
  const now = Date.parse('2027-03-20T12:00:00');
  expect(formatRelativeTime(Date.parse(localTime), now)).toBe(expected);
});

test('toDeviceDateTime returns the wall-clock date and time', () => {
  expect(toDeviceDateTime(new Date(2026, 11, 31, 23, 5))).toEqual({
    date: '2026-12-31',
    time: '23:05',
  });
});

test.each([
  ['ليلى', '\u200Eليلى\u200E'],
  ['נועה', '\u200Eנועה\u200E'],
  ['Mara', 'Mara'],
  ['책벌레', '책벌레'],
])('isolateDirection marks %s only if it is right-to-left', (name, expected) => {
  expect(isolateDirection(name)).toBe(expected);
});
