import * as v from 'valibot';
import type { Endpoints } from '../endpoint';
import { createPageSchema, pageInputEntries } from '../paging';
import { readerInputSchema, readerSummarySchema } from '../readers/contract';
import { emptyInputSchema, idSchema } from '../schemas';

export const MAX_FOLLOWED_READERS = 5000;

/** Friends are readers who follow each other. */
export const RELATIONS = ['followers', 'following', 'friends'] as const;
export const relationSchema = v.picklist(RELATIONS);
export type Relation = v.InferOutput<typeof relationSchema>;

export const followEndpoints = {
  getFollowedIds: {
    summary: 'Get the ids of all the readers whom the reader follows',
    method: 'GET',
    path: '/me/following',
    access: 'reader',
    input: emptyInputSchema,
    output: v.object({ userIds: v.array(v.string()) }),
  },
  listRelatedReaders: {
    summary: "List a reader's followers, followed readers or friends, newest first",
    method: 'GET',
    path: '/readers/:userId/relations/:relation',
    access: 'reader',
    input: v.object({ userId: idSchema, relation: relationSchema, ...pageInputEntries }),
    output: createPageSchema(readerSummarySchema),
    errors: ['not_found'],
  },
  followReader: {
    summary: 'Follow a reader. Repeating it changes nothing',
    method: 'PUT',
    path: '/readers/:userId/follow',
    access: 'reader',
    input: readerInputSchema,
    errors: ['not_found', 'limit_exceeded'],
  },
  unfollowReader: {
    summary: 'Stop following a reader. Repeating it changes nothing',
    method: 'DELETE',
    path: '/readers/:userId/follow',
    access: 'reader',
    input: readerInputSchema,
  },
} satisfies Endpoints;
