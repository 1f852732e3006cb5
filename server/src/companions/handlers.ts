import type { companionEndpoints } from '@reading-habit/core/companions/contract';
import type { Handlers } from '../http/handler';
import { getRoadmap } from '../roadmaps/queries';
import { copyRoadmap } from './copyRoadmap';
import { joinRoadmap, leaveRoadmap } from './membership';
import { publishRoadmap, unpublishRoadmap } from './publication';
import { listCompanions, listFeaturedCompanions } from './queries';
import { getSharedRoadmap, listBookRoadmaps, listJoinedRoadmaps } from './sharedRoadmaps';

export const companionHandlers: Handlers<typeof companionEndpoints> = {
  publishRoadmap: (context, { input, viewer }) =>
    context.transaction(async (tx) => {
      const key = { roadmapId: input.roadmapId, userId: viewer.id };
      await publishRoadmap(tx, key, input);
      return getRoadmap(tx.db, key);
    }),

  unpublishRoadmap: (context, { input, viewer }) =>
    context.transaction(async (tx) => {
      const key = { roadmapId: input.roadmapId, userId: viewer.id };
      await unpublishRoadmap(tx, key);
      return getRoadmap(tx.db, key);
    }),

  getSharedRoadmap: (context, { input: { roadmapId }, viewer }) =>
    getSharedRoadmap(context.db, { roadmapId, viewerId: viewer?.id ?? null }),

  listBookRoadmaps: (context, { input: { bookId, ...pageInput }, viewer }) =>
    listBookRoadmaps(context.db, { bookId, viewerId: viewer?.id ?? null }, pageInput),

  copyRoadmap: (context, { input, viewer }) =>
    context.transaction(async (tx) => getRoadmap(tx.db, await copyRoadmap(tx, viewer.id, input))),

  joinRoadmap: (context, { input: { roadmapId }, viewer }) =>
    context.transaction(async (tx) => {
      await joinRoadmap(tx, viewer.id, roadmapId);
      return getSharedRoadmap(tx.db, { roadmapId, viewerId: viewer.id });
    }),

  leaveRoadmap: (context, { input, viewer }) =>
    context.transaction((tx) => leaveRoadmap(tx, viewer.id, input.roadmapId)),

  getJoinedRoadmaps: async (context, { viewer }) => ({
    roadmaps: await listJoinedRoadmaps(context.db, viewer.id),
  }),

  listCompanions: (context, { input: { roadmapId, ...pageInput }, viewer }) =>
    listCompanions(context.db, { roadmapId, viewerId: viewer.id }, pageInput),

  getFeaturedCompanions: async (context, { input: { roadmapId }, viewer }) => ({
    companions: await listFeaturedCompanions(context.db, { roadmapId, viewerId: viewer.id }),
  }),
};
