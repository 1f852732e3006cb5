import { MAX_SEARCH_QUERY_LENGTH, MAX_SEARCH_RESULTS } from '@reading-habit/core/books/rules';
import fc from 'fast-check';
import { loadCatalogue, searchBookIds, setUpServerWithBooks } from '../support/catalogue';

function createBook(id: string, title: string, author: string, popularity = 1, fields = {}) {
  return { id, title, authors: [author], popularity, ...fields };
}

// Better-known books that hold the words of the short titles below, to fill every candidate list.
const decoys = Array.from({ length: 250 }, (_, index) =>
  createBook(
    `decoy-${index}`,
    `Don't Catch It: There Be 22 Evil Decoys ${index}`,
    'Ann Other',
    9000 - index * 20,
  ),
);

const server = setUpServerWithBooks([
  ...decoys,
  createBook('it', 'It', 'Stephen King', 800),
  createBook('shining', 'The Shining', 'Stephen King', 900),
  createBook('making-it', 'Making It Up', 'Stephen King', 850),
  createBook('there', 'There There', 'Tommy Orange'),
  createBook('catch', 'Catch-22', 'Joseph Heller'),
  createBook('evil', "Don't Be Evil", 'Rana Foroohar'),
  createBook('snowman', 'The Snowman', 'Jo Nesbø'),
  createBook('solaris', 'Solaris', 'Stanisław Lem'),
  createBook('mercenary', '傭兵と小説家', '南海遊'),
  createBook('vegetarian', '채식주의자', '한강', 1, { otherTitles: ['The Vegetarian'] }),
  createBook('decoys', 'Lockvögel', 'Ute Berg', 8990, { otherTitles: ['Decoys'] }),
  createBook('master', 'Мастер и Маргарита', 'Михаил Булгаков'),
  createBook('alley', 'زُقاق المدق', 'نجيب محفوظ'),
  createBook('godan', 'गोदान', 'प्रेमचंद'),
  createBook('odyssey', 'Οδύσσεια', 'Όμηρος'),
  createBook('reigns', 'สี่แผ่นดิน', 'คึกฤทธิ์ ปราโมช'),
  createBook('stranger', 'L’Étranger', 'Albert Camus'),
  createBook('pride', 'Pride & Prejudice', 'Jane Austen'),
  createBook('question', '?', 'Walter Flower'),
  createBook('hobbit', 'The Hobbit', 'J. R. R. Tolkien', 950, {
    description: 'A burglar sets out.',
  }),
  createBook('mort', 'Mort', 'Terry Pratchett', 500, {
    series: { name: 'Discworld', position: 4 },
  }),
  createBook('hours', 'The Hours', 'Michael Cunningham', 10),
  ...[1, 2, 3, 4, 5].map((n) =>
    createBook(`house-${n}`, `The Tall House ${n}`, 'Ann Other', 100 - n),
  ),
  createBook('isbn-978', 'Cataloguing', 'Ann Other', 1, { isbn13: '9781783303502' }),
  createBook('isbn-979', 'Archipel', 'Ann Other', 1, { isbn13: '9791038704022' }),
  createBook('isbn-10', 'Poche', 'Ann Other', 1, { isbn13: '9782253002697' }),
  createBook('isbn-x', 'Cedars', 'Ann Other', 1, { otherIsbns: ['9789953372563'] }),
]);

test.each([
  ['978-1-78330-350-2', 'isbn-978'],
  ['9791038704022', 'isbn-979'],
  ['2253002690', 'isbn-10'],
  ['995337256x', 'isbn-x'],
])('ISBN %s finds exactly its book, with or without a prefix', async (isbn, bookId) => {
  expect(await searchBookIds(server, isbn)).toEqual([bookId]);
  expect(await searchBookIds(server, `isbn:${isbn}`)).toEqual([bookId]);
});

describe.each(
  Object.entries({
    'missing accents': { nesbo: 'snowman', stanislaw: 'solaris', etranger: 'stranger' },
    'any script': {
      小説: 'mercenary',
      家: 'mercenary',
      채식: 'vegetarian',
      МАРГАРИТА: 'master',
      زقاق: 'alley',
      गोदान: 'godan',
      ΟΜΗΡΟΣ: 'odyssey',
      แผ่นดิน: 'reigns',
    },
    'unfinished words': { hobb: 'hobbit', 'the snow': 'snowman', 'pri prej': 'pride' },
    'one typo': {
      hobit: 'hobbit',
      hobbbit: 'hobbit',
      gobbit: 'hobbit',
      tolkein: 'hobbit',
      'teh snowman': 'snowman',
      маргорита: 'master',
      채식주이자: 'vegetarian',
      채주식의자: 'vegetarian',
      傭兵小説家: 'mercenary',
      傭兵とと小説家: 'mercenary',
    },
    "a translation's title": { 'the vegetarian': 'vegetarian', vegitarian: 'vegetarian' },
    'other punctuation': {
      'catch22 heller': 'catch',
      'heller catch 22': 'catch',
      'foroohar dont': 'evil',
      'don t foroohar': 'evil',
      'jrr tolkien': 'hobbit',
      'J.R.R. Tolkien': 'hobbit',
      'pride and prejudice': 'pride',
      'the snow man': 'snowman',
      '?': 'question',
    },
    'title and author': {
      'solaris lem': 'solaris',
      'lem solaris': 'solaris',
      'the solaris by lem': 'solaris',
    },
    'a series name': { discworld: 'mort' },
  }),
)('a query with %s', (_kind, bookIdsByQuery) => {
  test.each(Object.entries(bookIdsByQuery))('%s finds only %s', async (query, bookId) => {
    expect(await searchBookIds(server, query)).toEqual([bookId]);
  });
});

test('a Korean query that shares only half of a title finds nothing', async () => {
  expect(await searchBookIds(server, '채식요리책')).toEqual([]);
});

test('a typo that spells a word of another book is corrected', async () => {
  await loadCatalogue(server, [createBook('polaris', 'Polaris', 'Jack McDevitt')]);

  expect(await searchBookIds(server, 'polaris lem')).toEqual(['solaris']);
});

test.each([
  ['It', 'it'],
  ['There There', 'there'],
  ['Catch-22', 'catch'],
  ["Don't Be Evil", 'evil'],
  ['don’t be evil', 'evil'],
  ['it stephen king', 'it'],
  ['king it', 'it'],
  ['decoys', 'decoys'],
])('%s lists the exact title before better-known books', async (query, bookId) => {
  const bookIds = await searchBookIds(server, query);

  expect(bookIds[0]).toBe(bookId);
  expect(bookIds.length).toBeGreaterThan(1);
});

test('without an exact title, the better-known book is first', async () => {
  expect(await searchBookIds(server, 'stephen king')).toEqual(['shining', 'making-it', 'it']);
});

test('an unfinished whole title follows the two best-known matches', async () => {
  const bookIds = await searchBookIds(server, 'the hou');

  expect(bookIds.slice(0, 4)).toEqual(['house-1', 'house-2', 'hours', 'house-3']);
});

test('a result holds the description', async () => {
  const { items } = await server.guest.searchBooks({ q: 'hobbit' });

  expect(items).toMatchObject([{ title: 'The Hobbit', description: 'A burglar sets out.' }]);
});

test.each([
  'zzzzqqq',
  'the zzzzqqq',
  '9780000000019',
  'isbn:123',
  '"*(',
  'hobbit NOT solaris',
  '_facet_author_stephenking',
])('%s finds nothing', async (query) => {
  expect(await searchBookIds(server, query)).toEqual([]);
});

test('a private book is not found, even by its owner', async () => {
  const owner = await server.createReader();
  const row = { id: 'diary', ownerId: owner.id, title: 'Diary', authors: '["Me"]', subjects: '[]' };
  await server.context.transaction(({ db }) => db.insertInto('books').values(row).execute());

  expect((await owner.api.searchBooks({ q: 'Diary' })).items).toEqual([]);
});

test('pages list each match once, in order, up to the result limit', async () => {
  const bookIds: string[] = [];
  let cursor: string | undefined;
  do {
    const page = await server.guest.searchBooks({ q: 'it', limit: 23, cursor });
    bookIds.push(...page.items.map((book) => book.id));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);

  expect(bookIds).toEqual(['it', ...decoys.map((book) => book.id)].slice(0, MAX_SEARCH_RESULTS));
});

test.each([
  ['a blank query', { q: '  ' }],
  ['an overlong query', { q: 'a'.repeat(MAX_SEARCH_QUERY_LENGTH + 1) }],
  ['a NUL character', { q: 'a\0' }],
  ['a malformed cursor', { q: 'it', cursor: '-1' }],
])('%s is invalid input', async (_name, input) => {
  await expect(server.guest.searchBooks(input)).rejects.toMatchObject({ code: 'invalid_input' });
});

test('a title of arbitrary characters finds its book', async () => {
  const unit = fc.oneof(
    fc.constantFrom(...`"'*:&|!()\\^-_ a1ー説`),
    fc.string({ unit: 'grapheme', maxLength: 1 }),
  );
  const titles = fc.sample(
    fc.string({ unit, minLength: 4 }).filter((title) => title.trim() !== ''),
    { seed: 1, numRuns: 100 },
  );
  await loadCatalogue(
    server,
    titles.map((title, index) => createBook(`random-${index}`, title, title)),
  );

  for (const [index, title] of titles.entries()) {
    expect(await searchBookIds(server, title)).toContain(`random-${index}`);
  }
});
