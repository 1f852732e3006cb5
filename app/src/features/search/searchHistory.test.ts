import { addToHistory, MAX_HISTORY_LENGTH } from './searchHistory';

test('a repeated query moves to the front, whatever its case', () => {
  expect(addToHistory(['emma', 'dune'], 'Dune')).toEqual(['Dune', 'emma']);
});

test('a full history drops its oldest query', () => {
  const history = Array.from({ length: MAX_HISTORY_LENGTH }, (_, index) => `query ${index}`);

  expect(addToHistory(history, 'dune')).toEqual(['dune', ...history.slice(0, -1)]);
});
