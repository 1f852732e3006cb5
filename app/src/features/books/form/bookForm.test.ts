import * as v from 'valibot';
import { bookFormSchema, inferBookFromQuery, toBookFormValues } from './bookForm';

const BOOK = {
  title: 'Why We Can’t Wait',
  authors: ['Martin Luther King, Jr.', 'Jesse Jackson'],
  pageCount: 166,
  publishedYear: 1964,
  isbn13: '9780000000019',
  series: { name: 'Legacy', position: 0 },
  subjects: ['history', 'civil rights'],
  description: null,
};

test('an unedited form returns the book unchanged', () => {
  expect(v.parse(bookFormSchema, toBookFormValues(BOOK))).toEqual(BOOK);
});

test.each([
  [{ authors: ' ; ' }, 'authors'],
  [{ pageCount: 'many' }, 'pageCount'],
  [{ isbn13: '123' }, 'isbn13'],
  [{ seriesName: '' }, 'seriesName'],
])('%j is an error of %s', (values, expectedField) => {
  const { issues } = v.safeParse(bookFormSchema, { ...toBookFormValues(BOOK), ...values });

  expect(issues?.map((issue) => v.getDotPath(issue))).toEqual([expectedField]);
});

test('an ISBN query fills the ISBN, not the title', () => {
  expect(inferBookFromQuery('isbn:978-0-00-000001-9')).toEqual({ isbn13: '9780000000019' });
});
