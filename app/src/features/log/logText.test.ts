import { createRead } from '@reading-habit/core/records/testReads';
import { formatEntryDates, formatPosition } from './logText';

test('a page past the end reads as the last page', () => {
  expect(formatPosition(createRead({ currentPage: 350 }))).toBe('Page 300 of 300');
});

test('an audio position past the end reads as the length', () => {
  const read = createRead({
    format: 'audiobook',
    audioPositionMinutes: 700,
    audioLengthMinutes: 600,
  });
  expect(formatPosition(read)).toBe('10 h of 10\u00A0h');
});

test.each([
  ['2027-01-02', '2027-01-08', '2 Jan 2027 – 8 Jan 2027'],
  ['2027-01-02', null, 'Started 2 Jan 2027'],
  [null, '2027-01-08', 'Finished 8 Jan 2027'],
  [null, null, ''],
])('the dates from %s to %s read %j', (startedAt, finishedAt, expected) => {
  const { entry } = createRead({ status: 'finished', startedAt, finishedAt });
  expect(formatEntryDates(entry)).toBe(expected);
});
