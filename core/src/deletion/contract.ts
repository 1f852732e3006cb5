import * as v from 'valibot';
import type { Endpoints } from '../endpoint';

export const deletionEndpoints = {
  requestDeletion: {
    summary: 'Close the account now, and erase its data with the next job run',
    method: 'DELETE',
    path: '/me',
    access: 'reader',
    input: v.object({
      /** Deletes the posts, thoughts and comments, which otherwise stay without an author. */
      erasePosts: v.optional(v.boolean(), false),
    }),
    status: 202,
  },
} satisfies Endpoints;
