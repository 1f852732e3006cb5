import * as v from 'valibot';
import { bookSchema } from '../books/contract';
import type { Endpoints } from '../endpoint';
import { reviewStatsSchema } from '../reviews/contract';
import { idSchema } from '../schemas';

const bookDetailSchema = v.object({
  ...bookSchema.entries,
  ...reviewStatsSchema.entries,
  /** A guest's `reviewCount`, which is the one that live events carry. */
  publicReviewCount: v.number(),
  /** The titles of translations and other editions. */
  otherTitles: v.array(v.string()),
  /** The viewer added the book by hand, and nobody else can see it. */
  isPrivate: v.boolean(),
  /** Readers who are reading the book or have finished it. */
  readerCount: v.number(),
  /** The mean percent of those readers. Null when there are none. */
  averageProgress: v.nullable(v.number()),
});
export type BookDetail = v.InferOutput<typeof bookDetailSchema>;

export const bookDetailEndpoints = {
  getBook: {
    summary: 'Get a book with its reading and review statistics',
    method: 'GET',
    path: '/books/:bookId',
    access: 'guest',
    input: v.object({ bookId: idSchema }),
    output: bookDetailSchema,
    errors: ['not_found'],
  },
} satisfies Endpoints;
