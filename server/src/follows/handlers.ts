import { createNotFoundError } from '@reading-habit/core/errors';
import type { followEndpoints } from '@reading-habit/core/follows/contract';
import type { Handlers } from '../http/handler';
import { isProfileVisible } from '../readers/profiles';
import { listFollowedIds, listRelatedReaders } from './queries';
import { createFollow, deleteFollow } from './writes';

export const followHandlers: Handlers<typeof followEndpoints> = {
  async getFollowedIds(context, { viewer }) {
    return { userIds: await listFollowedIds(context.db, viewer.id) };
  },

  async listRelatedReaders({ db }, { input: { userId, relation, ...pageInput }, viewer }) {
    const params = { userId, relation, viewerId: viewer.id };
    if (!(await isProfileVisible(db, params))) throw createNotFoundError('reader', userId);
    return listRelatedReaders(db, params, pageInput);
  },

  followReader: (context, { input, viewer }) =>
    context.transaction((tx) => createFollow(tx, { userId: viewer.id, followeeId: input.userId })),

  unfollowReader: (context, { input, viewer }) =>
    context.transaction((tx) => deleteFollow(tx, { userId: viewer.id, followeeId: input.userId })),
};
