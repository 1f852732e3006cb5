import * as v from 'valibot';
import { authorSchema } from '../accounts/contract';
import type { Endpoints } from '../endpoint';
import { createPageSchema, pageInputEntries } from '../paging';
import { roadmapSchema, sharePrivateBooksSchema, stepSchema } from '../roadmaps/contract';
import { idSchema, timestampSchema } from '../schemas';
import { MAX_FEATURED_COMPANIONS } from './rules';

const roadmapInputSchema = v.object({ roadmapId: idSchema });

/** A published roadmap. It holds nothing from any reader's log. */
const sharedRoadmapSchema = v.object({
  id: v.string(),
  title: v.string(),
  author: authorSchema,
  /** A private book has its title and authors alone, under the id of the viewer's own copy. */
  steps: v.array(stepSchema),
  companionCount: v.number(),
  isJoined: v.boolean(),
  /** True only in a response to the publisher. */
  hidden: v.boolean(),
  publishedAt: timestampSchema,
});
export type SharedRoadmap = v.InferOutput<typeof sharedRoadmapSchema>;

const companionSchema = v.object({
  ...authorSchema.entries,
  id: v.string(),
  /** An index into the roadmap's steps. Null once every step is done. */
  stepIndex: v.nullable(v.number()),
});
export type Companion = v.InferOutput<typeof companionSchema>;

export const companionEndpoints = {
  publishRoadmap: {
    summary: "Publish one of the reader's roadmaps",
    method: 'PUT',
    path: '/roadmaps/:roadmapId/publication',
    access: 'reader',
    input: v.object({ roadmapId: idSchema, sharePrivateBooks: sharePrivateBooksSchema }),
    output: roadmapSchema,
    errors: ['not_found', 'confirmation_required'],
  },
  unpublishRoadmap: {
    summary: 'Make a roadmap private again, which removes its companions',
    method: 'DELETE',
    path: '/roadmaps/:roadmapId/publication',
    access: 'reader',
    input: roadmapInputSchema,
    output: roadmapSchema,
    errors: ['not_found'],
  },
  getSharedRoadmap: {
    summary: 'Get a published roadmap',
    method: 'GET',
    path: '/shared-roadmaps/:roadmapId',
    access: 'guest',
    input: roadmapInputSchema,
    output: sharedRoadmapSchema,
    errors: ['not_found'],
  },
  listBookRoadmaps: {
    summary: 'List the published roadmaps that hold a catalogue book, newest first',
    method: 'GET',
    path: '/books/:bookId/roadmaps',
    access: 'guest',
    input: v.object({ bookId: idSchema, ...pageInputEntries }),
    output: createPageSchema(sharedRoadmapSchema),
    errors: ['not_found'],
  },
  copyRoadmap: {
    summary: "Save a private copy of a published roadmap among the reader's own",
    method: 'POST',
    path: '/shared-roadmaps/:roadmapId/copies',
    access: 'reader',
    input: v.object({ roadmapId: idSchema, idempotencyKey: v.optional(idSchema) }),
    output: roadmapSchema,
    status: 201,
    errors: ['not_found', 'limit_exceeded', 'confirmation_required'],
  },
  joinRoadmap: {
    summary: "Join a published roadmap, which shows the reader's step to its other companions",
    method: 'PUT',
    path: '/shared-roadmaps/:roadmapId/companions/me',
    access: 'reader',
    input: roadmapInputSchema,
    output: sharedRoadmapSchema,
    errors: ['not_found', 'limit_exceeded'],
  },
  leaveRoadmap: {
    summary: 'Leave a roadmap. Succeeds even if the reader is not a companion',
    method: 'DELETE',
    path: '/shared-roadmaps/:roadmapId/companions/me',
    access: 'reader',
    input: roadmapInputSchema,
  },
  getJoinedRoadmaps: {
    summary: 'Get the roadmaps that the reader has joined, latest first',
    method: 'GET',
    path: '/joined-roadmaps',
    access: 'reader',
    input: v.object({}),
    output: v.object({ roadmaps: v.array(sharedRoadmapSchema) }),
  },
  listCompanions: {
    summary: "List a joined roadmap's companions with their steps, latest to join first",
    method: 'GET',
    path: '/shared-roadmaps/:roadmapId/companions',
    access: 'reader',
    input: v.object({ roadmapId: idSchema, ...pageInputEntries }),
    output: createPageSchema(companionSchema),
    errors: ['not_found', 'forbidden'],
  },
  getFeaturedCompanions: {
    summary: `Get up to ${MAX_FEATURED_COMPANIONS} other companions of a joined roadmap, friends first`,
    method: 'GET',
    path: '/shared-roadmaps/:roadmapId/companions/featured',
    access: 'reader',
    input: roadmapInputSchema,
    output: v.object({ companions: v.array(companionSchema) }),
    errors: ['not_found', 'forbidden'],
  },
} satisfies Endpoints;
