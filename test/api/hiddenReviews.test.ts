import { setReviewHidden } from '@reading-habit/server/reviews/writes';
import { insertBook } from '../support/insertBook';
import { setUpTestServer } from '../support/setUpTestServer';
import type { TestReader } from '../support/testServer';
import { openTestSocket } from '../support/testSocket';

const NO_STATS = { reviewCount: 0, averageRating: null };

const server = setUpTestServer();
let bookId: string;
let author: TestReader;

const setHidden = (isHidden: boolean) =>
  server.context.transaction((tx) => setReviewHidden(tx, { userId: author.id, bookId }, isHidden));

const openBookSocket = () => openTestSocket(server.url, { topics: [`book:${bookId}`] });

beforeEach(async () => {
  bookId = await insertBook(server);
  author = await server.createReader();
  await author.api.saveReview({ bookId, text: 'Reported', rating: 1 });
});

test('hiding a review publishes its removal', async () => {
  const socket = await openBookSocket();

  await setHidden(true);

  expect(await socket.waitForMessage('review.removed')).toMatchObject({ stats: NO_STATS });
});

describe('a hidden review', () => {
  beforeEach(() => setHidden(true));

  test('is not listed for a guest or another reader', async () => {
    const otherReader = await server.createReader();

    expect(await server.guest.listReviews({ bookId })).toMatchObject({ items: [] });
    expect(await otherReader.api.listReviews({ bookId })).toMatchObject({ items: [] });
  });

  test('is marked as hidden for its author', async () => {
    const review = { text: 'Reported', hidden: true };

    expect(await author.api.listReviews({ bookId })).toMatchObject({ items: [review] });
    expect(await author.api.getOwnReview({ bookId })).toMatchObject({ review });
  });

  test("is excluded from the book's stats", async () => {
    expect(await server.guest.getBook({ bookId })).toMatchObject(NO_STATS);
  });

  test('stays hidden after an edit', async () => {
    expect(await author.api.saveReview({ bookId, text: 'Edited' })).toMatchObject({ hidden: true });
  });

  test('stays hidden after deletion and a rewrite', async () => {
    await author.api.deleteReview({ bookId });

    const review = await author.api.saveReview({ bookId, text: 'Rewritten', rating: 5 });

    expect(review.hidden).toBe(true);
    expect(await server.guest.getBook({ bookId })).toMatchObject(NO_STATS);
  });

  test('publishes no event when edited, deleted or rewritten', async () => {
    const socket = await openBookSocket();

    await author.api.saveReview({ bookId, text: 'Edited' });
    await author.api.deleteReview({ bookId });
    await author.api.saveReview({ bookId, text: 'Rewritten' });

    await socket.flush();
    expect(socket.messages.filter(({ type }) => type.startsWith('review.'))).toEqual([]);
  });

  test('is published and counted again once restored', async () => {
    const socket = await openBookSocket();

    await setHidden(false);

    expect(await socket.waitForMessage('review.saved')).toMatchObject({
      review: { text: 'Reported', hidden: false },
      stats: { reviewCount: 1, averageRating: 1 },
    });
  });
});
