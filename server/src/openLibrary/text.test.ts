import { cleanAuthorName, cleanDescription, cleanSubjects } from './text';

test.each([
  [['Dostoyevsky, Fyodor, -- 1821-1881 -- Philosophy'], ['fyodor dostoyevsky']],
  [['France, history, 1789-1799'], ['france', 'history']],
  [['France -- History -- 1789-1799.'], ['france', 'history']],
  [
    ['Fiction, fantasy, general', 'FICTION / Fantasy / Epic'],
    ['fantasy', 'epic', 'fiction'],
  ],
  [
    ['Wales', 'Science fiction', 'Science-Fiction.'],
    ['science fiction', 'wales'],
  ],
  [
    ['Middle Earth (Imaginary place)', '小説'],
    ['middle earth', '小説'],
  ],
  [['Accessible book', 'Protected DAISY', 'nyt:paperback=2012-05-06', 'c 1990 to c 2000'], []],
])('the headings %j give the subjects %j', (headings, expected) => {
  expect(cleanSubjects(headings)).toEqual(expected);
});

test.each([
  ['Akbal, Oktay.', 'Oktay Akbal'],
  ['Tolkien, J. R. R.', 'J. R. R. Tolkien'],
  ['Martin Luther King, Jr.', 'Martin Luther King, Jr.'],
  ['Scholastic, Inc.', 'Scholastic, Inc.'],
])('the author "%s" becomes "%s"', (name, expected) => {
  expect(cleanAuthorName(name)).toBe(expected);
});

test('a description loses its links and source notes', () => {
  const markdown =
    'A sequel to [Dune](/works/OL1W). ([source][1])\r\n\r\n[1]: https://example.test';

  expect(cleanDescription(markdown)).toBe('A sequel to Dune.');
});
