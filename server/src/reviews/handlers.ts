import { createNotFoundError } from '@reading-habit/core/errors';
import type { reviewEndpoints } from '@reading-habit/core/reviews/contract';
import { getVisibleBook } from '../books/queries';
import { prepareQuery } from '../db/preparedQuery';
import type { Handlers } from '../http/handler';
import { findOwnReview, listBookReviews } from './queries';
import { deleteReview, saveReview } from './writes';

const selectCatalogueBookId = prepareQuery((db, params: { bookId: string }) =>
  db.selectFrom('books').select('id').where('id', '=', params.bookId).where('ownerId', 'is', null),
);

export const reviewHandlers: Handlers<typeof reviewEndpoints> = {
  async listReviews(context, { input: { bookId, ...pageInput }, viewer }) {
    const viewerId = viewer?.id ?? null;
    const page = await listBookReviews(context.db, { bookId, viewerId }, pageInput);
    // Only catalogue books have reviews, so only an empty page can be that of an unknown book.
    if (page.items.length === 0) await getVisibleBook(context.db, bookId, viewerId);
    return page;
  },

  async getOwnReview(context, { input: { bookId }, viewer }) {
    return { review: await findOwnReview(context.db, { userId: viewer.id, bookId }) };
  },

  saveReview: (context, { input: { bookId, ...draft }, viewer }) =>
    context.transaction(async (tx) => {
      const [book] = await selectCatalogueBookId(tx.db, { bookId });
      if (!book) throw createNotFoundError('catalogue book', bookId);
      return saveReview(tx, { userId: viewer.id, bookId }, draft);
    }),

  deleteReview: (context, { input: { bookId }, viewer }) =>
    context.transaction((tx) => deleteReview(tx, { userId: viewer.id, bookId })),
};
