import { MAX_READER_SUGGESTIONS } from '@reading-habit/core/readerSuggestions/rules';
import { insertBook } from '../support/insertBook';
import { createEntryChange } from '../support/logRows';
import { createReaders, reportTarget } from '../support/moderation';
import { createRoadmap, publishRoadmap } from '../support/roadmaps';
import { setUpTestServer } from '../support/setUpTestServer';
import type { TestReader } from '../support/testServer';

const BOOK_TITLE = 'Quiet Rivers';

const server = setUpTestServer();
let viewer: TestReader;
let other: TestReader;
let bookId: string;

beforeEach(async () => {
  [viewer, other] = await createReaders(server, 2);
  bookId = await insertBook(server, { title: BOOK_TITLE });
});

const reviewBook = ({ api }: TestReader, rating = 5) =>
  api.saveReview({ bookId, text: 'A review', rating });

async function findReason(userId = other.id) {
  const { suggestions } = await viewer.api.suggestReaders();
  return suggestions.find(({ reader }) => reader.id === userId)?.reason;
}

test.each([
  [5, 4, 'likedSameBook'],
  [4, 3, 'reviewedSameBook'],
  [5, null, 'reviewedSameBook'],
  [5, 1, 'reviewedBook'],
])('ratings %s and %s give reason %s', async (rating, otherRating, type) => {
  await reviewBook(viewer, rating);
  await reviewBook(other, otherRating);

  expect(await findReason()).toEqual({ type, title: BOOK_TITLE });
});

test('a new reader is offered a recent publisher', async () => {
  await publishRoadmap(other, [bookId]);

  expect(await findReason()).toEqual({ type: 'publishedRoadmap', title: 'Gothic' });
});

test('a roadmap through a reviewed book suggests its publisher', async () => {
  await reviewBook(viewer);
  await publishRoadmap(other, [bookId]);

  expect(await findReason()).toEqual({ type: 'publishedRoadmapWithBook', title: BOOK_TITLE });
});

test('a joined roadmap suggests its publisher', async () => {
  await viewer.api.joinRoadmap(await publishRoadmap(other, [bookId]));

  expect(await findReason()).toEqual({ type: 'publishedJoinedRoadmap', title: 'Gothic' });
});

test('a log and a private roadmap suggest nobody', async () => {
  await reviewBook(viewer);
  for (const reader of [viewer, other]) {
    await createRoadmap(reader, [bookId]);
    await reader.api.syncLog({ cursor: 0, entries: [createEntryChange({ bookId })] });
  }

  expect(await findReason()).toBeUndefined();
});

describe('with matching reviews', () => {
  let reviewId: string;

  beforeEach(async () => {
    await reviewBook(viewer);
    reviewId = (await reviewBook(other)).id;
  });

  const hideTarget = (targetType, targetId) => reportTarget(server, { targetType, targetId }, 3);

  test('the viewer is not suggested', async () => {
    expect(await findReason(viewer.id)).toBeUndefined();
  });

  test.each([
    ['a follow', () => viewer.api.followReader({ userId: other.id })],
    ['a block by the viewer', () => viewer.api.blockReader({ userId: other.id })],
    ['a block of the viewer', () => other.api.blockReader({ userId: viewer.id })],
    ['a deleted review', () => other.api.deleteReview({ bookId })],
    ['a hidden review', () => hideTarget('review', reviewId)],
    ['a hidden profile', () => hideTarget('profile', other.id)],
  ])('%s removes the suggestion', async (_description, applyChange) => {
    await applyChange();

    expect(await findReason()).toBeUndefined();
  });

  test('there are at most MAX_READER_SUGGESTIONS', async () => {
    const readers = await createReaders(server, MAX_READER_SUGGESTIONS);
    await Promise.all(readers.map((reader) => reviewBook(reader)));

    expect((await viewer.api.suggestReaders()).suggestions).toHaveLength(MAX_READER_SUGGESTIONS);
  });
});
