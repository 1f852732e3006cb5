import type { curationEndpoints } from '@reading-habit/core/curations/contract';
import type { Handlers } from '../http/handler';
import { getVisibleCuration, listEditableCurations, listPublishedCurations } from './queries';
import { createCuration, deleteCuration, updateCuration } from './writes';

export const curationHandlers: Handlers<typeof curationEndpoints> = {
  listCurations: (context, { input }) => listPublishedCurations(context.db, input),

  listEditableCurations: (context, { input }) => listEditableCurations(context.db, input),

  getCuration: (context, { input: { curationId }, viewer }) =>
    getVisibleCuration(context.db, { curationId, viewerId: viewer?.id ?? null }),

  createCuration: (context, { input, viewer }) =>
    context.transaction(async (tx) => {
      const curationId = await createCuration(tx, viewer.id, input);
      return getVisibleCuration(tx.db, { curationId, viewerId: viewer.id });
    }),

  updateCuration: (context, { input, viewer }) =>
    context.transaction(async (tx) => {
      await updateCuration(tx, viewer.id, input);
      return getVisibleCuration(tx.db, { curationId: input.curationId, viewerId: viewer.id });
    }),

  deleteCuration: (context, { input }) =>
    context.transaction((tx) => deleteCuration(tx, input.curationId)),
};
