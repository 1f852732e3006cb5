import { createNotFoundError } from '@reading-habit/core/errors';
import type { rerouteEndpoints } from '@reading-habit/core/reroute/contract';
import { canLeadUpTo, rerouteSteps, type DropReason } from '@reading-habit/core/reroute/rules';
import type { Step } from '@reading-habit/core/roadmaps/contract';
import type { Db } from '../db/database';
import type { Handlers } from '../http/handler';
import type { AlternativeKind } from '../recommender';
import { generateAlternatives } from '../roadmaps/generation';
import { getRoadmap, type RoadmapKey } from '../roadmaps/queries';
import { replaceSteps } from '../roadmaps/steps';
import { updateRoadmapRow } from '../roadmaps/writes';

const ALTERNATIVE_KINDS: Record<DropReason, AlternativeKind> = {
  tooHeavy: 'leadUp',
  notForMe: 'replacement',
};

/** It does not check the log, because the drop may not have synced yet. */
async function getStepsToReroute(
  db: Db,
  key: RoadmapKey,
  droppedBookId: string,
): Promise<{ steps: Step[]; droppedStep: Step }> {
  const { steps } = await getRoadmap(db, key);
  const droppedStep = steps.find(({ bookId }) => bookId === droppedBookId);
  if (!droppedStep) throw createNotFoundError('book of this roadmap', droppedBookId);
  return { steps, droppedStep };
}

export const rerouteHandlers: Handlers<typeof rerouteEndpoints> = {
  async suggestReroutes(context, { input: { roadmapId, droppedBookId, reason }, viewer }) {
    const key = { roadmapId, userId: viewer.id };
    const { steps, droppedStep } = await getStepsToReroute(context.db, key, droppedBookId);
    const alternatives = await generateAlternatives(context, viewer.id, {
      bookId: droppedBookId,
      kind: ALTERNATIVE_KINDS[reason],
      excludedBookIds: steps.map(({ bookId }) => bookId),
    });
    if (reason === 'notForMe') return { steps: alternatives };
    return { steps: alternatives.filter(({ book }) => canLeadUpTo(book, droppedStep.book)) };
  },

  rerouteRoadmap: (context, { input: { roadmapId, ...reroute }, viewer }) =>
    context.transaction(async (tx) => {
      const key = { roadmapId, userId: viewer.id };
      const roadmap = await updateRoadmapRow(tx, key);
      const { steps } = await getStepsToReroute(tx.db, key, reroute.droppedBookId);
      await replaceSteps(tx, roadmap, { steps: rerouteSteps(steps, reroute) });
      return getRoadmap(tx.db, key);
    }),
};
