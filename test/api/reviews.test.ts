import { insertBook } from '../support/insertBook';
import { setUpTestServer } from '../support/setUpTestServer';
import type { TestReader } from '../support/testServer';
import { openTestSocket } from '../support/testSocket';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

const server = setUpTestServer();
let bookId: string;
let reader: TestReader;

beforeEach(async () => {
  bookId = await insertBook(server);
  reader = await server.createReader();
});

async function listReviewTexts() {
  const { items } = await server.guest.listReviews({ bookId });
  return items.map((review) => review.text);
}

async function saveReviewAsNewReader(text: string, rating?: number) {
  const { api } = await server.createReader();
  return api.saveReview({ bookId, text, rating });
}

describe('saving', () => {
  test('a guest reads a saved review', async () => {
    const review = await reader.api.saveReview({ bookId, text: ' Quietly great ', rating: 4 });

    expect(review).toMatchObject({
      text: 'Quietly great',
      rating: 4,
      author: { nickname: reader.nickname },
    });
    expect(await server.guest.listReviews({ bookId })).toEqual({
      items: [review],
      nextCursor: null,
    });
  });

  test('a second review replaces the first, keeping id and createdAt', async () => {
    const first = await reader.api.saveReview({ bookId, text: 'First', rating: 2 });
    server.clock.advanceBy(60_000);

    await reader.api.saveReview({ bookId, text: 'Second' });

    const { items } = await server.guest.listReviews({ bookId });
    expect(items).toEqual([{ ...first, text: 'Second', rating: null }]);
  });

  test("getOwnReview never returns another reader's review", async () => {
    await saveReviewAsNewReader('Not yours');

    expect(await reader.api.getOwnReview({ bookId })).toEqual({ review: null });
  });

  test.each([
    ['100 emoji sequences', FAMILY_EMOJI.repeat(100)],
    ['markup', '<b>"bold"</b> & \'quoted\''],
  ])('stores %s unchanged', async (_name, text) => {
    await reader.api.saveReview({ bookId, text });

    expect(await listReviewTexts()).toEqual([text]);
  });

  test.each([
    ['101 characters', 'text', 'x'.repeat(101)],
    ['blank text', 'text', '   '],
    ['invisible text', 'text', '\u200B\u3164'],
    ['a line feed', 'text', 'one\ntwo'],
    ['a line separator', 'text', 'one\u2028two'],
    ['NUL', 'text', 'one\0two'],
    ['rating 0', 'rating', 0],
    ['rating 6', 'rating', 6],
    ['rating 3.5', 'rating', 3.5],
  ])('rejects %s and names the field', async (_name, field, value) => {
    const request = reader.api.saveReview({ bookId, text: 'Fine', [field]: value });

    await expect(request).rejects.toMatchObject({
      code: 'invalid_input',
      message: expect.stringContaining(field),
    });
    expect(await listReviewTexts()).toEqual([]);
  });

  test('rejects an unknown book', async () => {
    const request = reader.api.saveReview({ bookId: 'unknown', text: 'Fine' });

    await expect(request).rejects.toMatchObject({ code: 'not_found' });
  });

  test("rejects the reader's own private book", async () => {
    const privateBookId = await insertBook(server, { ownerId: reader.id });

    const request = reader.api.saveReview({ bookId: privateBookId, text: 'Fine' });

    await expect(request).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('deleting', () => {
  test("removes the reader's own review only", async () => {
    await saveReviewAsNewReader('Theirs');
    await reader.api.saveReview({ bookId, text: 'Mine' });

    await reader.api.deleteReview({ bookId });

    expect(await listReviewTexts()).toEqual(['Theirs']);
    expect(await reader.api.getOwnReview({ bookId })).toEqual({ review: null });
  });

  test('erases the text and rating from the database', async () => {
    const { id } = await reader.api.saveReview({ bookId, text: 'Mine', rating: 1 });

    await reader.api.deleteReview({ bookId });

    const query = server.context.db.selectFrom('reviews').select(['text', 'rating']);
    expect(await query.where('id', '=', id).execute()).toEqual([{ text: '', rating: null }]);
  });

  test('a rewritten review is the newest', async () => {
    await reader.api.saveReview({ bookId, text: 'Mine' });
    await saveReviewAsNewReader('Theirs');
    await reader.api.deleteReview({ bookId });
    server.clock.advanceBy(60_000);

    await reader.api.saveReview({ bookId, text: 'Rewritten' });

    expect(await listReviewTexts()).toEqual(['Rewritten', 'Theirs']);
  });
});

describe('points', () => {
  test('each book awards 10', async () => {
    await reader.api.saveReview({ bookId, text: 'One' });
    await reader.api.saveReview({ bookId: await insertBook(server), text: 'Two' });

    expect(await reader.api.getAccount()).toMatchObject({ points: 20 });
  });

  test('editing, deleting and rewriting award nothing more', async () => {
    await reader.api.saveReview({ bookId, text: 'First' });
    await reader.api.saveReview({ bookId, text: 'Edited' });
    await reader.api.deleteReview({ bookId });
    await reader.api.saveReview({ bookId, text: 'Rewritten' });

    expect(await reader.api.getAccount()).toMatchObject({ points: 10 });
  });

  test('concurrent first reviews create one review and one award', async () => {
    const reviews = await Promise.all(
      Array.from({ length: 10 }, (_, index) => reader.api.saveReview({ bookId, text: `${index}` })),
    );

    expect(new Set(reviews.map((review) => review.id)).size).toBe(1);
    expect(await reader.api.getAccount()).toMatchObject({ points: 10 });
  });
});

describe('listing', () => {
  test('a review saved between two pages neither repeats nor skips an item', async () => {
    for (const text of ['1', '2', '3']) await saveReviewAsNewReader(text);
    const firstPage = await server.guest.listReviews({ bookId, limit: 2 });
    await saveReviewAsNewReader('4');

    const cursor = firstPage.nextCursor ?? undefined;
    const secondPage = await server.guest.listReviews({ bookId, limit: 2, cursor });

    expect(firstPage.items).toMatchObject([{ text: '3' }, { text: '2' }]);
    expect(secondPage).toMatchObject({ items: [{ text: '1' }], nextCursor: null });
  });

  test('an unknown book is not found', async () => {
    const request = server.guest.listReviews({ bookId: 'unknown' });

    await expect(request).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('live events', () => {
  test('review.saved carries the review and the stats to a guest', async () => {
    const socket = await openTestSocket(server.url, { topics: [`book:${bookId}`] });

    const review = await reader.api.saveReview({ bookId, text: 'Live', rating: 5 });

    expect(await socket.waitForMessage('review.saved')).toEqual({
      type: 'review.saved',
      topic: `book:${bookId}`,
      review,
      stats: { reviewCount: 1, averageRating: 5 },
      countDelta: 1,
    });
  });

  test('review.removed is sent once for a repeated deletion', async () => {
    const { id } = await reader.api.saveReview({ bookId, text: 'Live', rating: 5 });
    const socket = await openTestSocket(server.url, { topics: [`book:${bookId}`] });

    await reader.api.deleteReview({ bookId });
    await reader.api.deleteReview({ bookId });

    await socket.flush();
    expect(socket.listMessages('review.removed')).toMatchObject([
      { reviewId: id, stats: { reviewCount: 0, averageRating: null } },
    ]);
  });
});
