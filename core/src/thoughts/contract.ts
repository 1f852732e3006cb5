import * as v from 'valibot';
import type { Endpoints } from '../endpoint';
import { createPageSchema, pageInputEntries } from '../paging';
import {
  createVisibleTextSchema,
  idempotencyKeySchema,
  postSchema,
  type Post,
} from '../posts/contract';
import { createIntegerSchema, createQueryIntegerSchema, idSchema } from '../schemas';

// A thought is a post at a percent of a book. The post endpoints get, like, comment on, report and
// delete it.

export const MAX_THOUGHT_LENGTH = 500;

export const thoughtTextSchema = createVisibleTextSchema(MAX_THOUGHT_LENGTH);

export const fromPercentSchema = v.optional(createQueryIntegerSchema(0, 100), 0);

const newThoughtSchema = v.object({
  bookId: idSchema,
  percent: createIntegerSchema(0, 100),
  text: thoughtTextSchema,
  idempotencyKey: v.optional(idempotencyKeySchema),
});
export type NewThought = v.InferOutput<typeof newThoughtSchema>;

const thoughtCountSchema = v.object({ percent: v.number(), count: v.number() });
export type ThoughtCount = v.InferOutput<typeof thoughtCountSchema>;

const thoughtSummarySchema = v.object({
  /** The reader's synced progress. Thoughts at or before it are unlocked. */
  reachedPercent: v.number(),
  /** One item for each percent that has thoughts, in ascending order. */
  counts: v.array(thoughtCountSchema),
});
export type ThoughtSummary = v.InferOutput<typeof thoughtSummarySchema>;

/** Published on `thoughts:<bookId>`. Subscribers differ in progress, so `thought.text` is null. */
export type ThoughtEvent =
  | { type: 'thought.added'; thought: Post & { text: null } }
  | { type: 'thought.removed'; thoughtId: string };

export const thoughtEndpoints = {
  listThoughts: {
    summary: "List a book's thoughts by percent. Those beyond the reader's progress have no text",
    method: 'GET',
    path: '/books/:bookId/thoughts',
    access: 'reader',
    input: v.object({
      bookId: idSchema,
      fromPercent: fromPercentSchema,
      ...pageInputEntries,
    }),
    output: createPageSchema(postSchema),
    errors: ['not_found'],
  },
  getThoughtSummary: {
    summary: "Count a book's thoughts at each percent, and get the percent that the reader reached",
    method: 'GET',
    path: '/books/:bookId/thoughts/summary',
    access: 'reader',
    input: v.object({ bookId: idSchema }),
    output: thoughtSummarySchema,
    errors: ['not_found'],
  },
  createThought: {
    summary: 'Leave a thought at a percent of a catalogue book. Its id is also a postId',
    method: 'POST',
    path: '/books/:bookId/thoughts',
    access: 'reader',
    input: newThoughtSchema,
    output: postSchema,
    status: 201,
    errors: ['not_found'],
  },
  revealThought: {
    summary: 'Unlock one thought and its replies for the reader, whatever their progress',
    method: 'PUT',
    path: '/thoughts/:thoughtId/reveal',
    access: 'reader',
    input: v.object({ thoughtId: idSchema }),
    output: postSchema,
    errors: ['not_found'],
  },
} satisfies Endpoints;
