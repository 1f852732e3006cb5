import type { Step } from '@reading-habit/core/roadmaps/contract';
import { setUpTestServer } from '../../support/setUpTestServer';

const SAMPLE_INTERVAL = 10;

const server = setUpTestServer();
const paths: { sourceId: string; steps: Step[] }[] = [];

beforeAll(async () => {
  const { api } = await server.createReader();
  const books = await server.context.db.selectFrom('books').select('id').orderBy('id').execute();
  for (const { id } of books.filter((_book, index) => index % SAMPLE_INTERVAL === 0)) {
    paths.push({ sourceId: id, ...(await api.generateRoadmap({ bookId: id })) });
  }
});

function findFailingSourceIds(isValid: (steps: Step[], source: Step['book']) => boolean) {
  return paths
    .filter(({ sourceId, steps }) => {
      const source = steps.find((step) => step.bookId === sourceId)?.book;
      return !source || !isValid(steps, source);
    })
    .map(({ sourceId }) => sourceId);
}

test('every path has books by at least three other authors', () => {
  const failingIds = findFailingSourceIds((steps, source) => {
    const authors = steps.map(({ book }) => book.authors[0]);
    return new Set(authors.filter((author) => !source.authors.includes(author))).size >= 3;
  });
  expect(failingIds).toEqual([]);
});

test('every step has a one-sentence reason of its own', () => {
  const failingIds = findFailingSourceIds((steps) => {
    const reasons = steps.map((step) => step.reason ?? '');
    const isWellFormed = (reason: string) =>
      /^\p{Lu}.*\.$/u.test(reason) && !/undefined|null|NaN/.test(reason);
    return new Set(reasons).size === steps.length && reasons.every(isWellFormed);
  });
  expect(failingIds).toEqual([]);
});

test("a page count in a reason is the book's own", () => {
  const failingIds = findFailingSourceIds((steps) =>
    steps.every(
      ({ book, reason }) =>
        !reason?.includes(' pages') || reason.includes(` ${book.pageCount} pages`),
    ),
  );
  expect(failingIds).toEqual([]);
});

test('a book that is said to be like the source shares a subject with it', () => {
  const failingIds = findFailingSourceIds((steps, source) =>
    steps
      .filter(({ reason }) => reason?.startsWith('Like '))
      .every(({ book }) => book.subjects.some((subject) => source.subjects.includes(subject))),
  );
  expect(failingIds).toEqual([]);
});
