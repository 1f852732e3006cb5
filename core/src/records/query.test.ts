import type { Note, ReadingSession } from '../log/rows';
import {
  buildSearchIndex,
  matchesFilter,
  matchesSearch,
  parseSearchTerms,
  sortReadsBy,
  type LogFilter,
} from './query';
import { createRead } from './testReads';

const read = createRead(
  { tags: ['Book club'], rating: 3.5, format: 'ebook', finishedAt: '2026-12-31' },
  { title: 'The Snowman', authors: ['Jo Nesbø'] },
);
const note = { bookId: read.book.id, text: 'Reminds me of 傭兵と小説家' } as Note;
const session = { entryId: read.entry.id, note: 'Couldn’t stop mid-flight' } as ReadingSession;

test.each([
  ['SNOW', true],
  ['nesbo', true],
  ['club', true],
  ['小説', true],
  ["couldn't", true],
  ['mid-flight', true],
  ['nesbo, snowman', true],
  ['nesbo leopard', false],
])('searching for %j matches: %s', (text, isMatch) => {
  const indexedText = buildSearchIndex([read], [note], [session]).get(read.entry.id);

  expect(matchesSearch(indexedText, parseSearchTerms(text))).toBe(isMatch);
});

test.each<[LogFilter, boolean]>([
  [{ tag: 'book CLUB', format: 'ebook', minRating: 3, finishYear: 2026 }, true],
  [{ tag: 'club' }, false],
  [{ format: 'paper' }, false],
  [{ minRating: 4 }, false],
  [{ finishYear: 2027 }, false],
])('the filter %j matches: %s', (filter, isMatch) => {
  expect(matchesFilter(read.entry, filter)).toBe(isMatch);
});

test.each([
  ['title', ['The Colour Purple', 'Émile', 'Gilgamesh']],
  ['author', ['Émile', 'The Colour Purple', 'Gilgamesh']],
  ['rating', ['The Colour Purple', 'Gilgamesh', 'Émile']],
  ['shortest', ['The Colour Purple', 'Émile', 'Gilgamesh']],
  ['longest', ['Émile', 'The Colour Purple', 'Gilgamesh']],
] as const)('sorting by %s gives %j', (sort, expectedTitles) => {
  const reads = [
    createRead({ rating: 4 }, { title: 'Gilgamesh', pageCount: null }),
    createRead({ pageCount: 500 }, { title: 'Émile', authors: ['Jean-Jacques Rousseau'] }),
    createRead({ rating: 4.5 }, { title: 'The Colour Purple', authors: ['Alice Walker'] }),
  ];

  expect(sortReadsBy(reads, sort).map(({ book }) => book.title)).toEqual(expectedTitles);
});
