import * as v from 'valibot';
import type { Endpoints } from '../endpoint';
import { createPageSchema, pageInputEntries } from '../paging';
import { readerInputSchema, readerSummarySchema } from '../readers/contract';

export const MAX_BLOCKED_READERS = 1000;

/** Only what is needed to choose whom to unblock. */
const blockedReaderSchema = v.pick(readerSummarySchema, ['id', 'nickname']);
export type BlockedReader = v.InferOutput<typeof blockedReaderSchema>;

export const blockEndpoints = {
  listBlockedReaders: {
    summary: 'List the readers whom the reader blocked, newest first',
    method: 'GET',
    path: '/me/blocks',
    access: 'reader',
    input: v.object(pageInputEntries),
    output: createPageSchema(blockedReaderSchema),
  },
  blockReader: {
    summary: 'Block a reader: neither sees the other, and follows end both ways',
    method: 'PUT',
    path: '/readers/:userId/block',
    access: 'reader',
    input: readerInputSchema,
    errors: ['not_found', 'limit_exceeded'],
  },
  unblockReader: {
    summary: "Remove the reader's own block of a reader, if there is one",
    method: 'DELETE',
    path: '/readers/:userId/block',
    access: 'reader',
    input: readerInputSchema,
  },
} satisfies Endpoints;
