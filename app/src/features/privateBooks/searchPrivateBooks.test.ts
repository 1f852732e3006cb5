import { BOOK_FIELD_DEFAULTS } from '@reading-habit/core/books/fields';
import { searchPrivateBooks } from './searchPrivateBooks';

const BOOKS = [
  { id: 'letters', title: 'Letters from Zennor', authors: ['A.J. Nesbø'], isbn13: '9780000000019' },
  { id: 'zennor', title: 'Zennor' },
  { id: 'novelist', title: '傭兵と小説家' },
].map((fields) => ({ ...BOOK_FIELD_DEFAULTS, coverUrl: null, ...fields }));

test.each([
  ['zennor', ['zennor', 'letters']],
  ['nesbo lett', ['letters']],
  ['aj nesbo', ['letters']],
  ['978-0-00-000001-9', ['letters']],
  ['小説', ['novelist']],
  ['ennor', []],
  ['?', []],
])('"%s" finds %j', (query, expectedIds) => {
  expect(searchPrivateBooks(BOOKS, query).map((book) => book.id)).toEqual(expectedIds);
});
