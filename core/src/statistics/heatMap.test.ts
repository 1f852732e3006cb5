import { listHeatMapDays } from './heatMap';

test('a leap year that starts on a Saturday ends alone in its 54th week', () => {
  const days = listHeatMapDays(new Map(), 2028, '2029-01-01');

  expect(days.at(-1)).toMatchObject({ date: '2028-12-31', weekIndex: 53, weekday: 0 });
});

test('all time shows the 365 days that end today', () => {
  const days = listHeatMapDays(new Map(), 'all', '2027-03-10');

  expect([days[0]?.date, days.at(-1)?.date]).toEqual(['2026-03-11', '2027-03-10']);
});

test.each([
  [0, 0],
  [1, 1],
  [15, 2],
  [59, 3],
  [600, 4],
])('%i minutes is level %i', (minutes, level) => {
  const [day] = listHeatMapDays(new Map([['2026-01-01', minutes]]), 2026, '2027-01-01');

  expect(day?.level).toBe(level);
});
