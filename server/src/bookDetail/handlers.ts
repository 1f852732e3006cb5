import type { bookDetailEndpoints } from '@reading-habit/core/bookDetail/contract';
import { createNotFoundError } from '@reading-habit/core/errors';
import { BOOK_SUMMARY_COLUMNS, toBook } from '../books/queries';
import { prepareQuery } from '../db/preparedQuery';
import type { Handlers } from '../http/handler';
import { getReadingStats } from '../log/queries';
import { getReviewStats } from '../reviews/totals';

const selectBook = prepareQuery((db, params: { bookId: string }) =>
  db
    .selectFrom('books')
    .select([...BOOK_SUMMARY_COLUMNS, 'description', 'otherTitles', 'ownerId'])
    .where('id', '=', params.bookId),
);

export const bookDetailHandlers: Handlers<typeof bookDetailEndpoints> = {
  async getBook({ db }, { input: { bookId }, viewer }) {
    const [[row], readingStats, reviewStats] = await Promise.all([
      selectBook(db, { bookId }),
      getReadingStats(db, bookId),
      getReviewStats(db, { bookId, viewerId: viewer?.id ?? null }),
    ]);
    const isPrivate = Boolean(row?.ownerId);
    if (!row || (isPrivate && row.ownerId !== viewer?.id))
      throw createNotFoundError('book', bookId);
    const otherTitles = JSON.parse(row.otherTitles) as string[];
    return { ...toBook(row), ...readingStats, ...reviewStats, otherTitles, isPrivate };
  },
};
