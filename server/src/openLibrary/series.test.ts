import { parseSeriesStatement } from './series';

test.each([
  'Tides -- 2',
  'Tides, #2',
  'Tides (2)',
  'Tides ; bk. 2.',
  'Tides, Book 2',
  'Tides -- v.2',
])('%s is volume 2 of Tides', (statement) => {
  expect(parseSeriesStatement(statement)).toEqual({ name: 'Tides', position: 2 });
});

test.each(['Harbour Classics', 'Harbour Library -- 292', 'The works of Mara Holt ; v. 2', '2'])(
  '%s is no volume of a series',
  (statement) => {
    expect(parseSeriesStatement(statement)).toBeNull();
  },
);
