import type { BookSummary } from '@reading-habit/core/books/contract';
import { isBoxSetOrTieIn, isFirstVolume, isSameWorkOrSeries } from './editions';
import { createProfile } from './profile';

function createBook(title: string, fields: Partial<BookSummary> = {}) {
  const unknownFields = { publishedYear: null, isbn13: null, pageCount: null, coverUrl: null };
  return createProfile({
    id: title,
    title,
    authors: ['A'],
    subjects: [],
    series: null,
    ...unknownFields,
    ...fields,
  });
}

test.each([
  'Harry Potter Boxset',
  'The Foundation Trilogy',
  'The Little House Collection',
  'Animal Farm / 1984',
  'Diary of a Wimpy Kid: #1-4',
  'Twilight: The Complete Illustrated Movie Companion',
])('%s is a box set or tie-in', (title) => {
  expect(isBoxSetOrTieIn(createBook(title))).toBe(true);
});

test.each([
  'Bird Box',
  'Go Set a Watchman',
  '11/22/63',
  'The Gulag Archipelago 1918-1956',
  '1001 Books to Read',
])('%s is a single book', (title) => {
  expect(isBoxSetOrTieIn(createBook(title))).toBe(false);
});

test('a volume number in the title counts when the series is unknown', () => {
  expect(isFirstVolume(createBook('Saga, Vol. 1'))).toBe(true);
  expect(isFirstVolume(createBook('Saga, Vol. 03'))).toBe(false);
});

test.each([
  ['The Metamorphosis', 'Metamorphosis and Other Stories', true],
  ['Frankenstein', 'Frankenstein; or, The Modern Prometheus', true],
  ['The Hobbit', 'The Annotated Hobbit', true],
  ['It', 'On Writing', false],
])('%s and %s by one author are the same work: %s', (first, second, expected) => {
  expect(isSameWorkOrSeries(createBook(first), createBook(second))).toBe(expected);
});

test('an omnibus that is named after a series duplicates its volumes', () => {
  const series = { name: 'The Lord of the Rings', position: 2 };
  expect(
    isSameWorkOrSeries(createBook(series.name), createBook('The Two Towers', { series })),
  ).toBe(true);
});
