import { selectSharedRoadmap } from '../../companions/sharedRoadmaps';
import { selectSteps, toStep, type StepRow } from '../../roadmaps/queries';
import type { TargetAdapter } from './adapter';

/** Holds the text that other readers see of the step. */
function describeStep(row: StepRow): string {
  const { book, reason } = toStep(row);
  const details = [book.title, book.authors.join(', '), row.ownerId === null ? reason : null];
  return details.filter(Boolean).join(' · ');
}

export const roadmapTarget: TargetAdapter = {
  /** An unpublished roadmap is private again, so moderators see it as deleted. */
  async findContent(db, roadmapId) {
    const roadmap = await db
      .selectFrom('roadmaps')
      .select(['userId', 'title'])
      .where('id', '=', roadmapId)
      .where('publishedAt', 'is not', null)
      .executeTakeFirst();
    if (!roadmap) return undefined;

    const steps = await selectSteps(db, { roadmapId });
    const text = [roadmap.title, ...steps.map(describeStep)].join('\n');
    return {
      authorId: roadmap.userId,
      context: null,
      snapshot: { text, rating: null, photos: [] },
    };
  },

  async isVisible(db, roadmapId, viewerId) {
    return (await selectSharedRoadmap(db, { roadmapId, viewerId })).length > 0;
  },

  listByAuthor: (db, userId) =>
    db.selectFrom('roadmaps').select('id').where('userId', '=', userId).execute(),

  async setHidden(tx, roadmapId, isHidden) {
    await tx.db
      .updateTable('roadmaps')
      .set({ hidden: isHidden ? 1 : 0 })
      .where('id', '=', roadmapId)
      .execute();
  },
};
