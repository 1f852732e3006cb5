import { getGoalProgress } from './goal';

test.each([
  ['2026-01-01', 0, 'onTrack', 0],
  ['2026-01-30', 0, 'onTrack', 0],
  ['2026-01-31', 0, 'behind', 1],
  ['2026-07-02', 9, 'ahead', 3],
  ['2026-12-31', 11, 'behind', 1],
  ['2027-01-01', 10, 'ended', 2],
  ['2027-01-01', 12, 'reached', 0],
])('on %s, %i of 12 books is %s by %i', (today, finishedCount, status, bookDifference) => {
  expect(getGoalProgress({ year: 2026, goalCount: 12, finishedCount }, today)).toMatchObject({
    status,
    bookDifference,
  });
});
