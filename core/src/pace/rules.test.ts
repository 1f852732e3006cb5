import { addDays } from '../dates';
import { calculatePace, estimateArrivals, estimateDaysLeft } from './rules';

const TODAY = '2027-01-08';
const PACE = { pagesPerDay: 20, minutesPerPage: 1.5 };

function createSessions(daysAgo: number[], fields = {}) {
  return daysAgo.map((dayCount) => ({
    date: addDays(TODAY, -dayCount),
    minutes: 30,
    pagesRead: 20,
    ...fields,
  }));
}

function estimateDates(...books: [pageCount: number | null, currentPage?: number][]) {
  const positions = books.map(([pageCount, currentPage = 0]) => ({ pageCount, currentPage }));
  return estimateArrivals(positions, PACE, TODAY).map(({ date }) => date);
}

describe('calculatePace', () => {
  test('gives pages a day and minutes a page', () => {
    expect(calculatePace(createSessions([0, 1, 2]), TODAY)).toEqual(PACE);
  });

  test('needs three dates, however many sessions they hold', () => {
    expect(calculatePace(createSessions([0, 0, 1, 1]), TODAY)).toBeNull();
  });

  test('counts the days without reading', () => {
    expect(calculatePace(createSessions([3, 4, 6]), TODAY)?.pagesPerDay).toBe(10);
  });

  test('does not count today before it has a session', () => {
    expect(calculatePace(createSessions([1, 2, 3]), TODAY)).toEqual(PACE);
  });

  test('counts a date that is ahead of today after travelling west', () => {
    expect(calculatePace(createSessions([-1, 0, 1]), TODAY)).toEqual(PACE);
  });

  test.each([
    ['28 days old', createSessions([28])],
    ['without pages', createSessions([5], { pagesRead: 0 })],
    ['of 200 pages in 30 minutes', createSessions([5], { pagesRead: 200 })],
  ])('ignores a session %s', (_, ignoredSessions) => {
    expect(calculatePace([...createSessions([0, 1, 2]), ...ignoredSessions], TODAY)).toEqual(PACE);
  });
});

describe('estimateDaysLeft', () => {
  test.each([
    [280, 160, 6],
    [280, 279, 1],
    [280, 280, null],
    [280, 350, null],
    [null, 0, null],
  ])('with %s pages, page %s gives %s', (pageCount, currentPage, expected) => {
    expect(estimateDaysLeft({ pageCount, currentPage }, PACE)).toBe(expected);
  });
});

describe('estimateArrivals', () => {
  test('accumulates the remaining pages before rounding', () => {
    expect(estimateDates([280, 190], [110])).toEqual(['2027-01-13', '2027-01-18']);
  });

  test('gives a book with no page count the mean length of the others', () => {
    expect(estimateDates([100], [null], [300])).toEqual(['2027-01-13', '2027-01-23', '2027-02-07']);
  });

  test('is empty when no page count is known', () => {
    expect(estimateDates([null], [null])).toEqual([]);
  });
});
