import { findBooksBySubject } from '@reading-habit/server/books/lists';
import { matchBooks, type BookReference } from '@reading-habit/server/books/matching';
import { loadCatalogue, setUpServerWithBooks } from '../support/catalogue';

const authors = ['Zoë A. Marsh'];
const createTidesSeries = (position?: number) => ({ name: 'Tides', position });

const server = setUpServerWithBooks([
  { id: 'undated', title: 'Undated', authors, subjects: ['Sea stories'], popularity: 50 },
  { id: 'tides-2', title: 'Ebb', authors, publishedYear: 2010, series: createTidesSeries(2) },
  {
    id: 'tides-guide',
    title: 'Almanac',
    authors,
    publishedYear: 2002,
    series: createTidesSeries(),
  },
  { id: 'tides-1', title: 'Flood', authors, publishedYear: 2000, series: createTidesSeries(1) },
  { id: 'prequel', title: 'Slack', authors, publishedYear: 2015, series: createTidesSeries(0.5) },
  { id: 'joint', title: 'Joint', authors: ['Al Reed', ...authors], publishedYear: 2005 },
  {
    id: 'debut',
    title: 'Debut',
    authors,
    publishedYear: 1990,
    subjects: ['sea-stories'],
    popularity: 90,
    isbn13: '9780000000019',
  },
  {
    id: 'namesake',
    title: 'Neap',
    authors: ['Bo Lind'],
    series: createTidesSeries(7),
    subjects: ['sea stories'],
  },
  { id: 'volume-1', title: 'Saga', authors: ['AC/DC'], series: { name: 'Saga', position: 1 } },
  { id: 'volume-2', title: 'Saga', authors: ['AC/DC'], series: { name: 'Saga', position: 2 } },
  { id: 'sel', title: 'Le Sel', otherTitles: ['Salt', 'Poems', 'Sand'], authors: ['Luc Roy'] },
  { id: 'sand', title: 'Sand', otherTitles: ['Poems'], authors: ['Luc Roy'] },
  { id: 'cpp', title: 'Learning C++', authors: ['Bo Lind'] },
]);

const listIds = (books: { id: string }[]) => books.map((book) => book.id);

test("an author's books are listed by year, with each series together and in order", async () => {
  const { items } = await server.guest.listAuthorBooks({ name: 'zoe a marsh' });

  expect(listIds(items)).toEqual([
    'debut',
    'prequel',
    'tides-1',
    'tides-2',
    'tides-guide',
    'joint',
    'undated',
  ]);
});

test("an author's books are paged", async () => {
  const firstPage = await server.guest.listAuthorBooks({ name: 'AC/DC', limit: 1 });
  const cursor = firstPage.nextCursor ?? undefined;

  const secondPage = await server.guest.listAuthorBooks({ name: 'AC/DC', limit: 1, cursor });

  expect(secondPage).toMatchObject({ items: [{ id: 'volume-2' }], nextCursor: null });
});

test('an unknown author has no books', async () => {
  expect(await server.guest.listAuthorBooks({ name: '"?\'' })).toEqual({
    items: [],
    nextCursor: null,
  });
});

test('a series is listed by position, with unnumbered books last', async () => {
  const { items } = await server.guest.listSeriesBooks({ name: 'The Tides Trilogy' });

  expect(listIds(items)).toEqual(['prequel', 'tides-1', 'tides-2', 'namesake', 'tides-guide']);
});

test('an author separates series that share a name', async () => {
  const { items } = await server.guest.listSeriesBooks({ name: 'Tides', author: 'Bo Lind' });

  expect(listIds(items)).toEqual(['namesake']);
});

test('a subject lists its best-known books', async () => {
  expect(listIds(await findBooksBySubject(server.context.db, 'Sea Stories', 2))).toEqual([
    'debut',
    'undated',
  ]);
});

test.each<[string, BookReference, string | undefined]>([
  ['an ISBN before a title', { title: 'Ebb', authors, isbns: ['9780000000019'] }, 'debut'],
  ['a folded title and first author', { title: 'EBB!', authors: ['Zoe A Marsh'] }, 'tides-2'],
  [
    'a volume by its position',
    { title: 'Saga', authors: ['AC/DC'], series: { name: 'Saga', position: 2 } },
    'volume-2',
  ],
  ['no title that several volumes share', { title: 'Saga', authors: ['AC/DC'] }, undefined],
  ["a translation's title", { title: 'Salt', authors: ['Luc Roy'] }, 'sel'],
  ["a book's own title before a translation's", { title: 'Sand', authors: ['Luc Roy'] }, 'sand'],
  ['no title that two translations share', { title: 'Poems', authors: ['Luc Roy'] }, undefined],
  ['no book by another author', { title: 'Ebb', authors: ['Zoë Marsh'] }, undefined],
  ['no title with another subtitle', { title: 'Ebb: The Graphic Novel', authors }, undefined],
  ['no title with other symbols', { title: 'Learning C#', authors: ['Bo Lind'] }, undefined],
])('matching accepts %s', async (_name, reference, expectedId) => {
  const [book] = await matchBooks(server.context.db, [reference]);

  expect(book?.id).toBe(expectedId);
});

test('a title that an update removed no longer matches', async () => {
  const record = { id: 'mer', title: 'La Mer', authors: ['Luc Roy'] };
  await loadCatalogue(server, [{ ...record, otherTitles: ['The Sea', 'The Ocean'] }]);
  await loadCatalogue(server, [{ ...record, otherTitles: ['The Sea'] }]);

  expect(await matchBooks(server.context.db, [{ ...record, title: 'The Ocean' }])).toEqual([null]);
});

test('thousands of references are matched in order', async () => {
  const titles = Array.from({ length: 2500 }, (_, index) => (index % 3 === 0 ? 'Ebb' : 'Flood'));

  const books = await matchBooks(
    server.context.db,
    titles.map((title) => ({ title, authors })),
  );

  expect(books.map((book) => book?.title)).toEqual(titles);
});
