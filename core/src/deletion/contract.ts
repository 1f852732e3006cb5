import * as v from 'valibot';
import { authEndpoints } from '../auth/contract';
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
  requestSuspendedDeletion: {
    summary: 'Close a suspended account, which has no token, and erase its data with its posts',
    method: 'POST',
    path: '/deletion-requests',
    access: 'guest',
    input: authEndpoints.signIn.input,
    status: 202,
    errors: ['invalid_code', 'not_found'],
  },
} satisfies Endpoints;
