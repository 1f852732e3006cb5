import * as v from 'valibot';
import { authorSchema } from '../accounts/contract';
import type { Endpoints } from '../endpoint';
import { createPageSchema, pageInputEntries } from '../paging';
import { createIntegerSchema, createTextSchema, idSchema, timestampSchema } from '../schemas';
import { hasVisibleCharacter, isSingleLine } from './rules';

export const MAX_REVIEW_LENGTH = 100;
const MIN_RATING = 1;
const MAX_RATING = 5;

/** What a reader writes. The form and the endpoint share it. */
export const reviewDraftSchema = v.object({
  text: v.pipe(
    createTextSchema(1, MAX_REVIEW_LENGTH),
    v.check(isSingleLine, 'Keep it to one line'),
    v.check(hasVisibleCharacter, "This can't be empty"),
  ),
  rating: v.nullish(createIntegerSchema(MIN_RATING, MAX_RATING), null),
  isSpoiler: v.optional(v.boolean()),
});
export type ReviewDraft = v.InferOutput<typeof reviewDraftSchema>;

export const reviewSchema = v.object({
  id: v.string(),
  bookId: v.string(),
  text: v.string(),
  rating: v.nullable(v.number()),
  /** Clients cover the text until the reader asks to see it. */
  isSpoiler: v.boolean(),
  /** True only in a response to the review's author. */
  hidden: v.boolean(),
  createdAt: timestampSchema,
  author: authorSchema,
});
export type Review = v.InferOutput<typeof reviewSchema>;

/** Covers a book's public reviews. A response omits blocked readers' reviews; an event does not. */
export const reviewStatsSchema = v.object({
  reviewCount: v.number(),
  /** Null when no review has a rating. */
  averageRating: v.nullable(v.number()),
});
export type ReviewStats = v.InferOutput<typeof reviewStatsSchema>;

/** Published on the book's topic. It carries all that changed, so subscribers need no refetch. */
export type ReviewEvent =
  | { type: 'review.saved'; review: Review; stats: ReviewStats; countDelta: number }
  | { type: 'review.removed'; reviewId: string; stats: ReviewStats; countDelta: number };

export const reviewEndpoints = {
  listReviews: {
    summary: "List a book's reviews, newest first",
    method: 'GET',
    path: '/books/:bookId/reviews',
    access: 'guest',
    input: v.object({ bookId: idSchema, ...pageInputEntries }),
    output: createPageSchema(reviewSchema),
    errors: ['not_found'],
  },
  getOwnReview: {
    summary: "Get the reader's own review of a book, or null",
    method: 'GET',
    path: '/books/:bookId/review',
    access: 'reader',
    input: v.object({ bookId: idSchema }),
    output: v.object({ review: v.nullable(reviewSchema) }),
  },
  saveReview: {
    summary: "Create or replace the reader's own review of a catalogue book",
    method: 'PUT',
    path: '/books/:bookId/review',
    access: 'reader',
    input: v.object({ bookId: idSchema, ...reviewDraftSchema.entries }),
    output: reviewSchema,
    errors: ['not_found'],
  },
  deleteReview: {
    summary: "Delete the reader's own review of a book, if there is one",
    method: 'DELETE',
    path: '/books/:bookId/review',
    access: 'reader',
    input: v.object({ bookId: idSchema }),
  },
} satisfies Endpoints;
