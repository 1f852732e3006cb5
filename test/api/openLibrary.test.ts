import { gzipSync } from 'node:zlib';
import { catalogueCommand } from '@reading-habit/production/commands/catalogue';
import {
  loadOpenLibraryDumps,
  type DumpOptions,
} from '@reading-habit/server/openLibrary/loadDumps';
import { searchBookIds, setUpServerWithBooks, writeCatalogueFile } from '../support/catalogue';
import type { TestServer } from '../support/testServer';

const formatLine = (type: string, key: string, document: unknown) =>
  [`/type/${type}`, key, 1, '2020-01-01T00:00:00', JSON.stringify(document)].join('\t');

const createWork = (id: number, title: string, fields = {}) =>
  formatLine('work', `/works/OL${id}W`, {
    title,
    authors: [{ author: { key: '/authors/OL1A' } }],
    ...fields,
  });

const createEdition = (id: number, workId: number, language: string, fields = {}) =>
  formatLine('edition', `/books/OL${id}M`, {
    works: [{ key: `/works/OL${workId}W` }],
    languages: [{ key: `/languages/${language}` }],
    ...fields,
  });

const AUTHORS = [formatLine('author', '/authors/OL1A', { name: 'Mara Holt' })];
const WORKS = [
  createWork(1, 'Rivières calmes', {
    description: { type: '/type/text', value: 'A slow journey.' },
    subjects: ['Rivers -- Fiction', 'Accessible book'],
    covers: [-1, 7],
  }),
  createWork(2, 'Hafenlichter'),
  createWork(3, 'Unread Pages'),
  createWork(4, 'Unsigned', { authors: [] }),
];
const EDITIONS = [
  createEdition(1, 1, 'fre', {
    title: 'Rivières calmes',
    isbn_10: ['2253002690'],
    publish_date: 'c1985',
  }),
  createEdition(2, 1, 'eng', {
    title: 'Quiet Rivers',
    isbn_13: ['9780000000019', 'unknown'],
    publish_date: 'March 3, 2001',
    number_of_pages: 312,
  }),
  createEdition(3, 2, 'ger', { title: 'Hafenlichter' }),
  formatLine('edition', '/books/OL4M', {
    title: 'Loose Leaves',
    authors: [{ key: '/authors/OL1A' }],
  }),
];
const READING_LOG = [2, 2, 1, 4, 4, 4].map(
  (id) => `/works/OL${id}W\t\\N\tAlready Read\t2020-01-01`,
);
const DUMPS = [READING_LOG, EDITIONS, AUTHORS, WORKS];

const writeDumps = (server: TestServer, dumps: string[][]) =>
  Promise.all(dumps.map((lines) => writeCatalogueFile(server, gzipSync(lines.join('\n')))));

async function loadDumps(server: TestServer, options: DumpOptions = {}, dumps = DUMPS) {
  const problems: string[] = [];
  const counts = await loadOpenLibraryDumps(
    server.context,
    await writeDumps(server, dumps),
    options,
    {
      onProblem: (message) => problems.push(message),
    },
  );
  return { ...counts, problems };
}

describe('whole dumps', () => {
  const server = setUpServerWithBooks([
    { id: 'known', title: 'Unread Pages', authors: ['Mara Holt'] },
  ]);
  beforeAll(() => loadDumps(server));

  test('a work and its editions become one book', async () => {
    expect(await server.guest.getBook({ bookId: 'OL1W' })).toMatchObject({
      title: 'Quiet Rivers',
      otherTitles: ['Rivières calmes'],
      authors: ['Mara Holt'],
      publishedYear: 1985,
      pageCount: 312,
      isbn13: '9780000000019',
      description: 'A slow journey.',
      subjects: ['rivers', 'fiction'],
      coverUrl: null,
    });
  });

  test("another edition's ISBN finds the work", async () => {
    expect(await searchBookIds(server, '2253002690')).toEqual(['OL1W']);
  });

  test("another edition's title finds the work", async () => {
    expect(await searchBookIds(server, 'rivieres calmes')).toEqual(['OL1W']);
  });

  test('an edition with no work is a book of its own', async () => {
    expect(await searchBookIds(server, 'loose leaves')).toEqual(['OL4M']);
  });

  test('a book from another source keeps its id', async () => {
    expect(await searchBookIds(server, 'unread pages')).toEqual(['known']);
  });

  test('a rerun with the files in another order changes nothing', async () => {
    expect(await loadDumps(server, {}, [...DUMPS].reverse())).toMatchObject({
      added: 0,
      updated: 0,
      merged: 0,
      unchanged: 4,
      incomplete: 1,
    });
  });

  test('bad lines are reported by number, and later lines are loaded', async () => {
    const badLines = [
      'no columns',
      createWork(5, 'Cut').slice(0, -3),
      formatLine('work', '/works/OL6W', null),
    ];
    const redirect = formatLine('redirect', '/works/OL7W', { location: '/works/OL1W' });

    const result = await loadDumps(server, {}, [[...badLines, redirect, ...DUMPS.flat()]]);

    expect(result).toMatchObject({ rejected: 3, unchanged: 4 });
    expect(result.problems).toEqual(
      [1, 2, 3].map((lineNumber) => expect.stringContaining(`line ${lineNumber}:`)),
    );
  });

  test('a missing authors dump is refused', async () => {
    await expect(loadDumps(server, {}, [WORKS, EDITIONS])).rejects.toThrow('/type/author');
  });

  test('a truncated file is refused', async () => {
    const filePath = await writeCatalogueFile(
      server,
      gzipSync(DUMPS.flat().join('\n')).subarray(0, -20),
    );

    await expect(
      loadOpenLibraryDumps(server.context, [filePath], {}, { onProblem: jest.fn() }),
    ).rejects.toThrow(`Cannot read ${filePath}`);
  });
});

describe('numbered editions', () => {
  const server = setUpServerWithBooks([]);
  const getSeries = async (bookId: string) => (await server.guest.getBook({ bookId })).series;
  const lines = [
    ...AUTHORS,
    formatLine('author', '/authors/OL2A', { name: 'Ines Brandt' }),
    createWork(1, 'Ebb'),
    createWork(2, 'Flood'),
    createWork(3, 'The Salt Road', { authors: [{ key: '/authors/OL2A' }] }),
    createEdition(1, 1, 'eng', { series: ['The Tides trilogy ; bk. 1'] }),
    createEdition(2, 2, 'eng', { series: ['Harbour Classics -- 7'] }),
    createEdition(3, 2, 'eng', { series: ['Tides, #2'] }),
    createEdition(4, 3, 'eng', { series: ['Harbour Classics -- 8'] }),
  ];
  beforeAll(() => loadDumps(server, {}, [lines]));

  test('by one author are a series', async () => {
    expect(await getSeries('OL2W')).toEqual({ name: 'Tides', position: 2 });
  });

  test('by unrelated authors are no series', async () => {
    expect(await getSeries('OL3W')).toBeNull();
  });
});

describe.each([
  [
    ['--top', '2'],
    ['OL2W', 'OL1W'],
  ],
  [['--languages', 'ger,spa'], ['OL2W']],
  [['--top', '1', '--languages', 'fre'], ['OL1W']],
])('the command with %j', (options, expectedIds) => {
  const server = setUpServerWithBooks([]);

  test(`keeps ${expectedIds.join(', ')}`, async () => {
    jest.spyOn(console, 'log').mockImplementation();

    await catalogueCommand.run([...options, ...(await writeDumps(server, DUMPS))], server.settings);

    expect(await searchBookIds(server, 'mara holt')).toEqual(expectedIds);
  });
});

test.each([
  ['--top', '0'],
  ['--languages', 'en'],
  ['--unknown', '1'],
])('the command refuses %s %s', async (name, value) => {
  await expect(catalogueCommand.run([name, value, 'works.txt.gz'], {})).rejects.toThrow(
    new RegExp(`: .*${name}`),
  );
});

describe('an interrupted load', () => {
  const server = setUpServerWithBooks([]);

  test('is completed by a rerun', async () => {
    const dumps = [
      AUTHORS,
      Array.from({ length: 1200 }, (_, index) => createWork(index, `Volume ${index}`)),
    ];
    const onProgress = () => {
      throw new Error('Interrupted');
    };
    await expect(
      loadOpenLibraryDumps(
        server.context,
        await writeDumps(server, dumps),
        {},
        { onProblem: jest.fn(), onProgress },
      ),
    ).rejects.toThrow('Interrupted');

    const { added, unchanged } = await loadDumps(server, {}, dumps);

    expect(Math.min(added, unchanged)).toBeGreaterThan(0);
    expect(added + unchanged).toBe(1200);
  });
});
