import * as v from 'valibot';
import { bookSummarySchema } from '../books/contract';
import type { Endpoints } from '../endpoint';
import { createIntegerSchema, timestampSchema } from '../schemas';
import {
  CHANGE_SCHEMAS,
  entrySchema,
  goalSchema,
  noteSchema,
  privateBookSchema,
  ROW_KINDS,
  sessionSchema,
  type RowKind,
} from './rows';

export const SYNC_LIMITS = {
  /** Of each kind. */
  maxRequestRows: 500,
  maxRequestBytes: 1024 * 1024,
  /** Of all kinds together. */
  maxResponseRows: 1000,
  /** Lower, because a note can be long. */
  maxResponseNotes: 200,
} as const;

/**
 * Admits any row, so that the handler can reject a malformed one alone and apply the others. The
 * second option only documents a row's shape: in first position, it would validate each row twice.
 */
function createChangeListSchema(kind: RowKind): v.OptionalSchema<v.GenericSchema<unknown[]>, []> {
  const rowSchema = v.union([v.unknown(), CHANGE_SCHEMAS[kind]]);
  return v.optional(v.pipe(v.array(rowSchema), v.maxLength(SYNC_LIMITS.maxRequestRows)), []);
}

const rejectionSchema = v.object({
  kind: v.picklist(ROW_KINDS),
  /** The row's index in the request's list of that kind. */
  index: v.number(),
  /** Null when the row has no valid id. */
  id: v.nullable(v.string()),
  /** `invalid_input`, `future_date`, `not_found` or `limit_exceeded`. */
  code: v.string(),
  message: v.string(),
});
export type Rejection = v.InferOutput<typeof rejectionSchema>;

const syncRequestSchema = v.object({
  cursor: createIntegerSchema(0, Number.MAX_SAFE_INTEGER),
  privateBooks: createChangeListSchema('privateBooks'),
  entries: createChangeListSchema('entries'),
  sessions: createChangeListSchema('sessions'),
  notes: createChangeListSchema('notes'),
  goals: createChangeListSchema('goals'),
});
export type SyncRequest = v.InferOutput<typeof syncRequestSchema>;

const syncResponseSchema = v.object({
  cursor: v.number(),
  hasMore: v.boolean(),
  serverTime: timestampSchema,
  privateBooks: v.array(privateBookSchema),
  entries: v.array(entrySchema),
  sessions: v.array(sessionSchema),
  notes: v.array(noteSchema),
  goals: v.array(goalSchema),
  /** The books of `entries`. */
  books: v.array(bookSummarySchema),
  rejected: v.array(rejectionSchema),
});
export type SyncResponse = v.InferOutput<typeof syncResponseSchema>;

/** Published on the reader's user topic. A device whose cursor is below `version` should sync. */
export interface LogEvent {
  type: 'log.changed';
  version: number;
}

export const logEndpoints = {
  syncLog: {
    summary: 'Send changed log rows, and receive those changed since the cursor',
    method: 'POST',
    path: '/log/sync',
    access: 'reader',
    input: syncRequestSchema,
    output: syncResponseSchema,
    maxBodyBytes: SYNC_LIMITS.maxRequestBytes,
  },
} as const satisfies Endpoints;
