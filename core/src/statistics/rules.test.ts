import fc from 'fast-check';
import { toLocalDate } from '../dates';
import { getStatusFields } from '../log/transitions';
import { createRead } from '../records/testReads';
import { sumTotals, type LoggedRead } from './activity';
import { MAX_YEAR_BUCKETS, type Period } from './periods';
import { calculateStatistics } from './rules';

const calculatePeriodStatistics = (period: Period, ...reads: LoggedRead[]) =>
  calculateStatistics(reads, period);

const createSession = (date: string, minutes: number, pagesRead = 0) => ({
  date,
  minutes,
  pagesRead,
});

const FINISHED = { status: 'finished', finishedAt: '2027-02-01' } as const;

test('a book finished at 21:00 on 31 December in Chicago counts in the old year', () => {
  const today = toLocalDate(Date.parse('2026-12-31T21:00-06:00'), 'America/Chicago');
  const read = createRead(getStatusFields(createRead().entry, 'finished', today));

  expect(calculatePeriodStatistics(2026, read).buckets[11]?.bookCount).toBe(1);
  expect(calculatePeriodStatistics(2027, read).totals.bookCount).toBe(0);
});

test('a finished book with no date counts only in all time', () => {
  const read = createRead({ status: 'finished', startedAt: '2027-01-01' });

  expect(calculatePeriodStatistics(2027, read).totals).toMatchObject({
    bookCount: 0,
    pageCount: 0,
  });
  expect(calculatePeriodStatistics('all', read)).toMatchObject({
    totals: { bookCount: 1, pageCount: 300 },
    undatedBookCount: 1,
  });
});

test('pages count in the year of their session, and the rest in the year of the finish', () => {
  const read = { ...createRead(FINISHED), sessions: [createSession('2026-12-30', 60, 100)] };

  expect(calculatePeriodStatistics('all', read).buckets).toMatchObject([
    { pageCount: 100 },
    { pageCount: 200 },
  ]);
});

test("whatever its sessions say, a finished read's years add up to its page count", () => {
  const sessionArbitrary = fc.record({
    date: fc.constantFrom('2025-06-01', '2026-12-31', '2027-01-01'),
    minutes: fc.constant(30),
    pagesRead: fc.nat(400),
  });
  const property = fc.property(fc.array(sessionArbitrary), (sessions) => {
    const read = { ...createRead(FINISHED), sessions };
    const months = [2025, 2026, 2027].flatMap(
      (year) => calculatePeriodStatistics(year, read).buckets,
    );
    expect(sumTotals(months).pageCount).toBe(300);
  });
  fc.assert(property, { seed: 1 });
});

test('a dropped book adds the pages reached, and no book', () => {
  const read = createRead({ status: 'dropped', currentPage: 80 });

  expect(calculatePeriodStatistics('all', read).totals).toMatchObject({
    bookCount: 0,
    pageCount: 80,
  });
});

test.each([
  [[], 600],
  [[createSession('2027-01-05', 400)], 400],
])(
  'a finished audiobook with the sessions %j adds %i minutes and no pages',
  (sessions, minutes) => {
    const read = createRead({ ...FINISHED, format: 'audiobook', audioLengthMinutes: 600 });

    expect(calculatePeriodStatistics(2027, { ...read, sessions }).totals).toEqual({
      bookCount: 1,
      pageCount: 0,
      minutes,
    });
  },
);

test('speed ignores sessions with no pages or with implausibly many', () => {
  const sessions = [20, 0, 200].map((pagesRead) => createSession('2027-01-05', 30, pagesRead));

  expect(calculatePeriodStatistics(2027, { ...createRead(), sessions }).pace.pagesPerHour).toBe(40);
});

test('days per book ignores reads whose dates are unknown or reversed', () => {
  const reads = ['2027-01-30', null, '2027-03-01'].map((startedAt) =>
    createRead({ ...FINISHED, startedAt }),
  );

  expect(calculatePeriodStatistics(2027, ...reads).pace.daysPerBook).toBe(3);
});

test("two spellings of an author's name count together", () => {
  const reads = ['Jo Nesbø', 'N. K. Jemisin', 'N.K. Jemisin'].map((name) =>
    createRead(FINISHED, { authors: [name] }),
  );

  expect(calculatePeriodStatistics(2027, ...reads).authors[0]).toEqual({
    name: 'N. K. Jemisin',
    count: 2,
  });
});

test('the mean rating ignores unrated books', () => {
  const reads = [3.5, null, 4.5].map((rating) => createRead({ ...FINISHED, rating }));

  expect(calculatePeriodStatistics(2027, ...reads).meanRating).toBe(4);
});

test('the first bucket of a long history holds the earlier years', () => {
  const { buckets } = calculatePeriodStatistics(
    'all',
    createRead({ ...FINISHED, finishedAt: '1999-05-01' }),
    createRead(FINISHED),
  );

  expect(buckets).toHaveLength(MAX_YEAR_BUCKETS);
  expect(buckets[0]).toMatchObject({ includesEarlier: true, bookCount: 1 });
});

test('the buckets of all time end with the last year that has reading', () => {
  const { buckets } = calculatePeriodStatistics(
    'all',
    createRead({ ...FINISHED, finishedAt: '2015-05-01' }),
  );

  expect(buckets).toMatchObject([{ startDate: '2015-01-01', includesEarlier: false }]);
});
