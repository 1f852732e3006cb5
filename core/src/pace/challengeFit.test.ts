import { estimateChallengeFit } from './challengeFit';

const PACE = { pagesPerDay: 20, minutesPerPage: 1.5 };
const BOOKS = [
  { pageCount: 300, currentPage: 100 },
  { pageCount: 400, currentPage: 0 },
  { pageCount: 410, currentPage: 0 },
];

test('30 days finish the books that end by the last day, and reach the next', () => {
  expect(estimateChallengeFit(BOOKS, PACE, 30)).toEqual({
    finishedBookCount: 2,
    reachedBook: BOOKS[2],
    percent: 59,
    minutesPerDay: 51,
  });
});

test('90 days finish every book', () => {
  expect(estimateChallengeFit(BOOKS, PACE, 90)).toEqual({
    finishedBookCount: 3,
    reachedBook: null,
    percent: 100,
    minutesPerDay: 17,
  });
});

test('there is no estimate without any page count', () => {
  expect(estimateChallengeFit([{ pageCount: null, currentPage: 0 }], PACE, 30)).toBeNull();
});
