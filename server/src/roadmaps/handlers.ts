import type { roadmapEndpoints } from '@reading-habit/core/roadmaps/contract';
import type { Handlers } from '../http/handler';
import { generateAlternatives, generateSteps } from './generation';
import { getRoadmap, listRoadmaps } from './queries';
import { getRelatedBooks } from './relatedBooks';
import { replaceSteps } from './steps';
import { createRoadmap, deleteRoadmap, updateRoadmapRow } from './writes';

export const roadmapHandlers: Handlers<typeof roadmapEndpoints> = {
  generateRoadmap: async (context, { input, viewer }) => ({
    steps: await generateSteps(context, viewer.id, input.bookId),
  }),

  suggestAlternatives: async (context, { input, viewer }) => ({
    steps: await generateAlternatives(context, viewer.id, { ...input, kind: 'replacement' }),
  }),

  getRelatedBooks: (context, { input, viewer }) =>
    getRelatedBooks(context.db, viewer.id, input.bookId),

  createRoadmap: (context, { input, viewer }) =>
    context.transaction(async (tx) => getRoadmap(tx.db, await createRoadmap(tx, viewer.id, input))),

  listRoadmaps: (context, { input, viewer }) => listRoadmaps(context.db, viewer.id, input),

  getRoadmap: (context, { input, viewer }) =>
    getRoadmap(context.db, { roadmapId: input.roadmapId, userId: viewer.id }),

  updateRoadmap: (context, { input, viewer }) =>
    context.transaction(async (tx) => {
      const key = { roadmapId: input.roadmapId, userId: viewer.id };
      const { title, steps, sharePrivateBooks } = input;
      const roadmap = await updateRoadmapRow(tx, key, { title });
      if (steps) await replaceSteps(tx, roadmap, { steps, sharePrivateBooks });
      return getRoadmap(tx.db, key);
    }),

  appendRoadmapStep: (context, { input, viewer }) =>
    context.transaction(async (tx) => {
      const key = { roadmapId: input.roadmapId, userId: viewer.id };
      const { bookId, sharePrivateBooks } = input;
      const roadmap = await updateRoadmapRow(tx, key);
      const { steps } = await getRoadmap(tx.db, key);
      await replaceSteps(tx, roadmap, { steps: [...steps, { bookId }], sharePrivateBooks });
      return getRoadmap(tx.db, key);
    }),

  deleteRoadmap: (context, { input, viewer }) =>
    context.transaction((tx) =>
      deleteRoadmap(tx, { roadmapId: input.roadmapId, userId: viewer.id }),
    ),
};
