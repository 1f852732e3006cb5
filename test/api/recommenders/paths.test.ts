import { loadCatalogue } from '../../support/catalogue';
import { insertBook } from '../../support/insertBook';
import { createRecord, setUpLocalRecommender } from '../../support/setUpLocalRecommender';
import { waitUntil } from '../../support/waitUntil';

function createSeries(name: string, positions: number[], fields: object = {}) {
  return positions.map((position) =>
    createRecord(`${name}-${position}`, { authors: [name], series: { name, position }, ...fields }),
  );
}

describe('series', () => {
  const { getSteps, getPathIds } = setUpLocalRecommender([
    createRecord('single'),
    ...createSeries('short', [3, 1, 1.5, 2]),
    ...createSeries('long', [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13]),
    ...createSeries('incomplete', [2, 3]),
    createRecord('namesake', { series: { name: 'short', position: 4 }, subjects: ['cooking'] }),
    createRecord('another'),
  ]);
  const getSeriesSteps = async (bookId: string) =>
    (await getSteps(bookId)).filter((step) => !step.isRelated);

  test("includes a short series' main volumes in order, without another author's namesake", async () => {
    const steps = await getSeriesSteps('short-2');
    expect(steps.map((step) => step.bookId)).toEqual(['short-1', 'short-2', 'short-3']);
  });

  test('keeps the first book and the neighbours of a late volume, and names the gap', async () => {
    const steps = await getSeriesSteps('long-10');
    expect(steps.map((step) => step.book.series?.position)).toEqual([1, 9, 10, 11, 12]);
    expect(steps[1].reason).toContain('books 2 to 8 come first');
  });

  test('leaves room for three other authors beside a long series', async () => {
    const steps = await getSteps('long-7');
    expect(steps.filter((step) => step.isRelated)).toHaveLength(3);
  });

  test('enters other series only at their first book', async () => {
    expect((await getPathIds('single')).sort()).toEqual(['another', 'long-1', 'short-1', 'single']);
  });
});

describe('editions', () => {
  const { getPathIds } = setUpLocalRecommender([
    createRecord('source', { title: 'Salt Roads', authors: ['Holt'] }),
    createRecord('reissue', { title: 'Salt Roads: Anniversary Edition', authors: ['Holt'] }),
    createRecord('box-set', { title: 'Harbour Tales Boxed Set' }),
    createRecord('omnibus', { title: 'The Tides', authors: ['tides'] }),
    ...createSeries('tides', [1]),
  ]);

  test('skips box sets, an omnibus and another edition of the source', async () => {
    expect(await getPathIds('source')).toEqual(['source', 'tides-1']);
  });
});

describe('difficulty', () => {
  const { getPathIds, getAlternativeIds } = setUpLocalRecommender([
    createRecord('source', { pageCount: 400 }),
    createRecord('longer', { pageCount: 800 }),
    createRecord('shortest', { pageCount: 100 }),
    createRecord('shorter', { pageCount: 250 }),
    createRecord('archaic', { pageCount: 350, publishedYear: 1800, authors: ['Author source'] }),
  ]);

  test('orders a path from approachable to demanding', async () => {
    const pathIds = (await getPathIds('source')).filter((bookId) => bookId !== 'archaic');
    expect(pathIds).toEqual(['shortest', 'shorter', 'source', 'longer']);
  });

  test('offers as lead-ups only books that are both shorter and easier', async () => {
    expect(await getAlternativeIds('source', 'leadUp')).toEqual(['shorter', 'shortest']);
  });

  test('offers as replacements only books by other authors that are not excluded', async () => {
    expect(await getAlternativeIds('source', 'replacement', ['shorter'])).toEqual([
      'longer',
      'shortest',
    ]);
  });
});

describe('the books before the source', () => {
  const { getPathIds } = setUpLocalRecommender([
    createRecord('source', { pageCount: 400 }),
    createRecord('play', { pageCount: 90, subjects: ['adventure', 'the sea', 'plays'] }),
    createRecord('short', { pageCount: 220 }),
    createRecord('medium', { pageCount: 250 }),
  ]);

  test('are in its form, and together no longer than it', async () => {
    expect(await getPathIds('source')).toEqual(['short', 'source', 'play', 'medium']);
  });
});

describe('a literary novel', () => {
  const { getAlternativeIds } = setUpLocalRecommender([
    createRecord('source', { subjects: ['duty', 'memory', 'love', 'literary fiction'] }),
    createRecord('romance', { subjects: ['romance', 'memory', 'love'], popularity: 100 }),
    createRecord('literary', { subjects: ['war', 'memory', 'grief', 'literary fiction'] }),
  ]);

  test('is closer to another than to a genre romance with more of its themes', async () => {
    expect(await getAlternativeIds('source', 'replacement')).toEqual(['literary', 'romance']);
  });
});

describe("a children's book", () => {
  const { getPathIds, getSteps } = setUpLocalRecommender([
    ...['source', 'dragons', 'mice', 'trains'].map((id) =>
      createRecord(id, { subjects: ['fantasy', id, "children's books"] }),
    ),
    createRecord('adult', { subjects: ['fantasy'] }),
  ]);

  test('does not end on a book for adults that is chosen only for its difficulty', async () => {
    expect(await getPathIds('source')).not.toContain('adult');
  });

  test("gets reasons that add each book's own topic to a shared genre", async () => {
    const steps = await getSteps('source');
    expect(steps.find((step) => step.isRelated)?.reason).toMatch(/about (dragons|mice|trains)/);
  });
});

describe('learning from the catalogue', () => {
  const { server, getPathIds, getAlternativeIds } = setUpLocalRecommender([
    ...['a', 'b', 'c', 'd', 'e'].map((id) => createRecord(id, { popularity: 100 })),
    createRecord('described', { description: 'A lighthouse keeper and a walrus.' }),
    createRecord('same-words', { description: 'The walrus returns to the lighthouse.' }),
    createRecord('old', { publishedYear: 1850 }),
    createRecord('near-in-time', { publishedYear: 1860 }),
    createRecord('bare', { authors: ['Cook'], subjects: [] }),
    createRecord('recipes', { authors: ['Cook'], subjects: ['cooking'] }),
    createRecord('kitchen', { subjects: ['cooking'] }),
    createRecord('bees', { subjects: ['beekeeping'] }),
  ]);

  test.each([
    ['subjects', 'recipes', 'kitchen'],
    ['description', 'described', 'same-words'],
    ['era', 'old', 'near-in-time'],
    ["author's other books if it has no subjects", 'bare', 'kitchen'],
  ])('matches a book by its %s', async (_evidence, sourceId, expectedId) => {
    const [bestId] = await getAlternativeIds(sourceId, 'replacement');
    expect(bestId).toBe(expectedId);
  });

  test('builds a path around a private book that has only a title and an author', async () => {
    const owner = await server.createReader();
    const bookId = await insertBook(server, { ownerId: owner.id });
    const { steps } = await owner.api.generateRoadmap({ bookId });
    expect(steps.map((step) => step.bookId)).toContain(bookId);
    expect(steps.length).toBeGreaterThanOrEqual(4);
  });

  test('suggests a book that was loaded while the server runs', async () => {
    await loadCatalogue(server, [createRecord('hives', { subjects: ['beekeeping'] })]);
    await expect(waitUntil(async () => (await getPathIds('bees')).includes('hives'))).resolves.toBe(
      true,
    );
  });
});
