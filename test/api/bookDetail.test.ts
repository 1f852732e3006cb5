import { insertBook } from '../support/insertBook';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

test('a book with no readers or reviews has no averages', async () => {
  const bookId = await insertBook(server, { description: 'A river town.' });

  expect(await server.guest.getBook({ bookId })).toMatchObject({
    id: bookId,
    title: 'Quiet Rivers',
    authors: ['M. Holt'],
    description: 'A river town.',
    isPrivate: false,
    readerCount: 0,
    averageProgress: null,
    reviewCount: 0,
    averageRating: null,
  });
});

test('an unknown book is not found', async () => {
  await expect(server.guest.getBook({ bookId: 'unknown' })).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('a private book is found by its owner alone', async () => {
  const [owner, otherReader] = [await server.createReader(), await server.createReader()];
  const bookId = await insertBook(server, { ownerId: owner.id });

  expect(await owner.api.getBook({ bookId })).toMatchObject({ isPrivate: true });
  await expect(otherReader.api.getBook({ bookId })).rejects.toMatchObject({ code: 'not_found' });
  await expect(server.guest.getBook({ bookId })).rejects.toMatchObject({ code: 'not_found' });
});

test('averageProgress includes a synced entry', async () => {
  const bookId = await insertBook(server, { pageCount: 300 });
  const { api } = await server.createReader();
  const progress = { status: 'reading', currentPage: 150, percent: 50 } as const;
  const entry = { id: `${bookId}:1`, bookId, ...progress, updatedAt: server.clock.now() };

  await api.syncLog({ cursor: 0, entries: [entry], sessions: [] });

  expect(await server.guest.getBook({ bookId })).toMatchObject({
    readerCount: 1,
    averageProgress: 50,
  });
});

test('averageRating ignores reviews without a rating', async () => {
  const bookId = await insertBook(server);
  for (const rating of [5, 4, 4, null]) {
    const { api } = await server.createReader();
    await api.saveReview({ bookId, text: 'Fine', rating });
  }

  expect(await server.guest.getBook({ bookId })).toMatchObject({
    reviewCount: 4,
    averageRating: 4.33,
  });
});

test('review stats stay exact after concurrent saves and deletions', async () => {
  const bookId = await insertBook(server);

  await Promise.all(
    [1, 2, 3, 4, 5].map(async (finalRating) => {
      const { api } = await server.createReader();
      await Promise.all(
        [5, 1, 3].flatMap((rating) => [
          api.saveReview({ bookId, text: 'Draft', rating }),
          api.deleteReview({ bookId }),
        ]),
      );
      await api.saveReview({ bookId, text: 'Final', rating: finalRating });
    }),
  );

  expect(await server.guest.getBook({ bookId })).toMatchObject({
    reviewCount: 5,
    averageRating: 3,
  });
});
