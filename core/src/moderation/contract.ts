import * as v from 'valibot';
import { authorSchema } from '../accounts/contract';
import type { Endpoints } from '../endpoint';
import { createPageSchema, pageInputEntries } from '../paging';
import { photoSchema } from '../photos/contract';
import { readerInputSchema } from '../readers/contract';
import { createTextSchema, idSchema, timestampSchema } from '../schemas';
import {
  CONTENT_KINDS,
  DECISION_ACTIONS,
  ITEM_ACTIONS,
  MAX_REASON_LENGTH,
  REPORT_TARGET_TYPES,
} from './rules';

const reasonSchema = createTextSchema(1, MAX_REASON_LENGTH);

/** A profile's `targetId` is its reader's id. */
const reportTargetSchema = v.object({
  targetType: v.picklist(REPORT_TARGET_TYPES),
  targetId: idSchema,
});
export type ReportTarget = v.InferOutput<typeof reportTargetSchema>;

/** Equal to `targetType` once the item is deleted. */
const contentKindSchema = v.picklist(CONTENT_KINDS);

/** A copy of an item, in one shape for every target type. */
const snapshotSchema = v.object({
  text: v.string(),
  rating: v.nullable(v.number()),
  photos: v.array(v.pick(photoSchema, ['id', 'width', 'height'])),
});
export type Snapshot = v.InferOutput<typeof snapshotSchema>;

const reportSchema = v.object({
  id: v.string(),
  reporter: authorSchema,
  reason: v.string(),
  createdAt: timestampSchema,
});

const itemVersionSchema = v.object({
  snapshot: snapshotSchema,
  /** False once the author has edited or deleted this version. */
  isCurrent: v.boolean(),
  reports: v.array(reportSchema),
});
export type ItemVersion = v.InferOutput<typeof itemVersionSchema>;

const queueItemSchema = v.object({
  id: v.string(),
  ...reportTargetSchema.entries,
  kind: contentKindSchema,
  author: authorSchema,
  isAuthorSuspended: v.boolean(),
  isAutoHidden: v.boolean(),
  /** What the item is about or replies to: a book's title, or a comment's post. */
  context: v.nullable(v.string()),
  /** Each version that was reported, oldest first, and the current one. */
  versions: v.array(itemVersionSchema),
});
export type QueueItem = v.InferOutput<typeof queueItemSchema>;

const decisionSchema = v.object({
  id: v.string(),
  action: v.picklist(DECISION_ACTIONS),
  moderator: authorSchema,
  /** The item's author, or the suspended reader. */
  reader: authorSchema,
  /** Null for a decision on a reader's account. */
  target: v.nullable(reportTargetSchema),
  kind: v.nullable(contentKindSchema),
  /** The reported text, or the reason for a suspension. */
  detail: v.string(),
  canRestore: v.boolean(),
  createdAt: timestampSchema,
});
export type Decision = v.InferOutput<typeof decisionSchema>;

const suspendedReaderSchema = v.object({
  id: v.string(),
  nickname: v.string(),
  suspendedAt: timestampSchema,
});
export type SuspendedReader = v.InferOutput<typeof suspendedReaderSchema>;

const pageInputSchema = v.object(pageInputEntries);

export const moderationEndpoints = {
  createReport: {
    summary: "Report another reader's item. Repeating it returns the earlier report",
    method: 'POST',
    path: '/reports',
    access: 'reader',
    input: v.object({ ...reportTargetSchema.entries, reason: reasonSchema }),
    output: v.object({ id: v.string() }),
    status: 201,
    rateLimit: 'expensive',
    errors: ['not_found'],
  },
  listReportedItems: {
    summary: 'List the items with open reports, newest first',
    method: 'GET',
    path: '/reports',
    access: 'moderator',
    input: pageInputSchema,
    output: createPageSchema(queueItemSchema),
  },
  getReportedPhoto: {
    summary: 'Get a photo of an item with open reports, even if it is hidden or deleted',
    method: 'GET',
    path: '/reports/photos/:photoId',
    access: 'moderator',
    input: v.object({ photoId: idSchema }),
    download: 'image/jpeg',
    errors: ['not_found'],
  },
  decideReportedItem: {
    summary: 'Hide a reported item, dismiss its reports, or restore an item that was hidden',
    method: 'POST',
    path: '/decisions',
    access: 'moderator',
    input: v.object({ ...reportTargetSchema.entries, action: v.picklist(ITEM_ACTIONS) }),
    errors: ['not_found', 'decision_conflict'],
  },
  listDecisions: {
    summary: "List all moderators' decisions, newest first",
    method: 'GET',
    path: '/decisions',
    access: 'moderator',
    input: pageInputSchema,
    output: createPageSchema(decisionSchema),
  },
  listSuspendedReaders: {
    summary: 'List the suspended readers, newest first',
    method: 'GET',
    path: '/suspensions',
    access: 'moderator',
    input: pageInputSchema,
    output: createPageSchema(suspendedReaderSchema),
  },
  suspendReader: {
    summary: 'Suspend a reader: sign them out everywhere, and hide all that they wrote',
    method: 'PUT',
    path: '/suspensions/:userId',
    access: 'moderator',
    input: v.object({ userId: idSchema, reason: reasonSchema }),
    errors: ['not_found'],
  },
  liftSuspension: {
    summary: "Lift a reader's suspension, if there is one",
    method: 'DELETE',
    path: '/suspensions/:userId',
    access: 'moderator',
    input: readerInputSchema,
    errors: ['not_found'],
  },
} satisfies Endpoints;
