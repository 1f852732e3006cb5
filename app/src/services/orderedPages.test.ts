import { upsertOrderedItem } from './orderedPages';

const createReview = (createdAt: number, text = '') => ({ id: `id${createdAt}`, createdAt, text });

const createPage = (timestamps: number[], nextCursor: string | null) => ({
  items: timestamps.map((createdAt) => createReview(createdAt)),
  nextCursor,
});

const loadedPages = [createPage([50, 40], 'second'), createPage([30, 20], 'third')];

test.each([
  ['the newest review goes first', 60, [60, 50, 40, 30, 20]],
  ['a restored review goes to its sorted position', 35, [50, 40, 35, 30, 20]],
  ['a review after the loaded pages is left out', 10, [50, 40, 30, 20]],
])('%s', (_name, createdAt, expected) => {
  const pages = upsertOrderedItem(loadedPages, createReview(createdAt));

  expect(pages.flatMap((page) => page.items.map((item) => item.createdAt))).toEqual(expected);
});

test("an edit replaces a page's last review in place", () => {
  const edited = createReview(20, 'Edited');

  expect(upsertOrderedItem(loadedPages, edited)[1]?.items).toEqual([createReview(30), edited]);
});

test('the first review goes into the empty page', () => {
  expect(upsertOrderedItem([createPage([], null)], createReview(1))).toEqual([
    createPage([1], null),
  ]);
});
