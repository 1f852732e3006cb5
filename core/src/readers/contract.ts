import * as v from 'valibot';
import { authorSchema } from '../accounts/contract';
import { bookSummarySchema } from '../books/contract';
import type { Endpoints } from '../endpoint';
import { createPageSchema } from '../paging';
import { reviewSchema } from '../reviews/contract';
import { earnedBadgeSchema } from '../rewards/contract';
import { createTextSchema, idSchema } from '../schemas';
import { MAX_READER_QUERY_LENGTH, MAX_READER_SEARCH_RESULTS } from './rules';

export const readerInputSchema = v.object({ userId: idSchema });

/** A row in a list of readers. */
export const readerSummarySchema = v.object({
  ...authorSchema.entries,
  id: v.string(),
  level: v.number(),
});
export type ReaderSummary = v.InferOutput<typeof readerSummarySchema>;

/** All that one reader may know of another. The counts omit readers whom the viewer cannot see. */
const profileSchema = v.object({
  ...readerSummarySchema.entries,
  bio: v.nullable(v.string()),
  /** Without their dates, which would reveal part of the private log. */
  badges: v.array(v.pick(earnedBadgeSchema, ['code'])),
  counts: v.object({ followers: v.number(), following: v.number(), friends: v.number() }),
  followsViewer: v.boolean(),
  /** True only in a response to the profile's owner. */
  hidden: v.boolean(),
  recentReviews: v.array(v.object({ ...reviewSchema.entries, book: bookSummarySchema })),
});
export type Profile = v.InferOutput<typeof profileSchema>;
export type ProfileReview = Profile['recentReviews'][number];

export const readerEndpoints = {
  searchReaders: {
    summary: `Find up to ${MAX_READER_SEARCH_RESULTS} readers by the start of any word of their nickname`,
    method: 'GET',
    path: '/readers',
    access: 'reader',
    input: v.object({ q: createTextSchema(1, MAX_READER_QUERY_LENGTH) }),
    output: createPageSchema(readerSummarySchema),
    rateLimit: 'search',
  },
  getProfile: {
    summary: "Get a reader's profile",
    method: 'GET',
    path: '/readers/:userId',
    access: 'reader',
    input: readerInputSchema,
    output: profileSchema,
    errors: ['not_found'],
  },
} satisfies Endpoints;
