import * as v from 'valibot';
import { bookSummarySchema } from '../books/contract';
import type { Endpoints } from '../endpoint';
import { createPageSchema, pageInputEntries } from '../paging';
import { createTextSchema, idSchema, timestampSchema } from '../schemas';
import {
  MAX_REASON_LENGTH,
  MAX_ROADMAP_STEPS,
  MAX_ROADMAP_TITLE_LENGTH,
  STEP_STATUSES,
} from './rules';

/** Fits `MAX_ROADMAP_STEPS` reasons at their byte cap. */
const MAX_ROADMAP_BODY_BYTES = 512 * 1024;

export const roadmapTitleSchema = createTextSchema(1, MAX_ROADMAP_TITLE_LENGTH);

/** Must be true for a request that would show other readers a private book's title and authors. */
export const sharePrivateBooksSchema = v.optional(v.boolean());

const stepInputSchema = v.object({
  bookId: idSchema,
  reason: v.nullish(createTextSchema(0, MAX_REASON_LENGTH)),
  isRelated: v.optional(v.boolean()),
});
export type StepInput = v.InferOutput<typeof stepInputSchema>;

const stepInputsSchema = v.pipe(
  v.array(stepInputSchema),
  v.minLength(1, 'Add at least one book'),
  v.maxLength(MAX_ROADMAP_STEPS, `A roadmap holds at most ${MAX_ROADMAP_STEPS} books`),
);

/** A step as it is generated and edited. Its order is its index in the list. */
export const stepSchema = v.object({
  bookId: v.string(),
  reason: v.nullable(v.string()),
  isRelated: v.boolean(),
  book: bookSummarySchema,
});
export type Step = v.InferOutput<typeof stepSchema>;

/** A step with the status that the reader's log gives it. */
const trackedStepSchema = v.object({
  ...stepSchema.entries,
  status: v.picklist(STEP_STATUSES),
});
export type TrackedStep = v.InferOutput<typeof trackedStepSchema>;

export const roadmapSchema = v.object({
  id: v.string(),
  title: v.string(),
  /** Null for a roadmap made by hand. */
  sourceBookId: v.nullable(v.string()),
  steps: v.array(trackedStepSchema),
  completionPercent: v.number(),
  isPublished: v.boolean(),
  /** Moderation hid it from other readers. */
  hidden: v.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Roadmap = v.InferOutput<typeof roadmapSchema>;

export const roadmapEndpoints = {
  generateRoadmap: {
    summary: 'Generate a reading order around a book, without saving it',
    method: 'POST',
    path: '/roadmap',
    access: 'reader',
    input: v.object({ bookId: idSchema }),
    output: v.object({ steps: v.array(stepSchema) }),
    rateLimit: 'expensive',
    errors: ['not_found', 'recommender_unavailable'],
  },
  suggestAlternatives: {
    summary: 'Suggest books to read in place of one step, best first',
    method: 'POST',
    path: '/books/:bookId/alternatives',
    access: 'reader',
    input: v.object({
      bookId: idSchema,
      excludedBookIds: v.optional(v.pipe(v.array(idSchema), v.maxLength(MAX_ROADMAP_STEPS)), []),
    }),
    output: v.object({ steps: v.array(stepSchema) }),
    rateLimit: 'expensive',
    errors: ['not_found', 'recommender_unavailable'],
  },
  getRelatedBooks: {
    summary: 'Get books by the same author and on the same subject, without the recommender',
    method: 'GET',
    path: '/books/:bookId/related',
    access: 'reader',
    input: v.object({ bookId: idSchema }),
    output: v.object({
      sameAuthor: v.array(bookSummarySchema),
      sameSubject: v.array(bookSummarySchema),
    }),
    rateLimit: 'search',
    errors: ['not_found'],
  },
  createRoadmap: {
    summary: 'Save a roadmap. Requests with the same idempotencyKey write to the same roadmap',
    method: 'POST',
    path: '/roadmaps',
    access: 'reader',
    input: v.object({
      idempotencyKey: v.optional(idSchema),
      title: roadmapTitleSchema,
      sourceBookId: v.nullish(idSchema),
      steps: stepInputsSchema,
    }),
    output: roadmapSchema,
    maxBodyBytes: MAX_ROADMAP_BODY_BYTES,
    status: 201,
    errors: ['not_found', 'duplicate_book', 'limit_exceeded', 'confirmation_required'],
  },
  listRoadmaps: {
    summary: "List the reader's roadmaps, newest first",
    method: 'GET',
    path: '/roadmaps',
    access: 'reader',
    input: v.object(pageInputEntries),
    output: createPageSchema(roadmapSchema),
  },
  getRoadmap: {
    summary: "Get one of the reader's roadmaps",
    method: 'GET',
    path: '/roadmaps/:roadmapId',
    access: 'reader',
    input: v.object({ roadmapId: idSchema }),
    output: roadmapSchema,
    errors: ['not_found'],
  },
  updateRoadmap: {
    summary: 'Rename a roadmap or replace its steps. An absent field is unchanged',
    method: 'PATCH',
    path: '/roadmaps/:roadmapId',
    access: 'reader',
    input: v.object({
      roadmapId: idSchema,
      title: v.optional(roadmapTitleSchema),
      steps: v.optional(stepInputsSchema),
      sharePrivateBooks: sharePrivateBooksSchema,
    }),
    output: roadmapSchema,
    maxBodyBytes: MAX_ROADMAP_BODY_BYTES,
    errors: ['not_found', 'duplicate_book', 'confirmation_required'],
  },
  appendRoadmapStep: {
    summary: 'Add a book to the end of a roadmap',
    method: 'POST',
    path: '/roadmaps/:roadmapId/steps',
    access: 'reader',
    input: v.object({
      roadmapId: idSchema,
      bookId: idSchema,
      sharePrivateBooks: sharePrivateBooksSchema,
    }),
    output: roadmapSchema,
    errors: ['not_found', 'duplicate_book', 'limit_exceeded', 'confirmation_required'],
  },
  deleteRoadmap: {
    summary: 'Delete a roadmap. The reading log is unchanged',
    method: 'DELETE',
    path: '/roadmaps/:roadmapId',
    access: 'reader',
    input: v.object({ roadmapId: idSchema }),
    errors: ['not_found'],
  },
} satisfies Endpoints;
