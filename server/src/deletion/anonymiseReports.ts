import type { Snapshot } from '@reading-habit/core/moderation/contract';
import type { Transaction } from '../transaction';

async function removeSnapshotPhotos(tx: Transaction, itemId: string): Promise<void> {
  await tx.db.deleteFrom('reportedPhotos').where('itemId', '=', itemId).execute();
  const reports = await tx.db
    .selectFrom('reports')
    .select(['id', 'snapshot'])
    .where('itemId', '=', itemId)
    .execute();
  for (const report of reports) {
    const snapshot: Snapshot = { ...(JSON.parse(report.snapshot) as Snapshot), photos: [] };
    await tx.db
      .updateTable('reports')
      .set({ snapshot: JSON.stringify(snapshot) })
      .where('id', '=', report.id)
      .execute();
  }
}

/**
 * Unlinks the author from the reports and decisions on posts and comments that still exist.
 * Otherwise they would cascade with the account, and reported content would escape moderation.
 */
export async function anonymiseReports(tx: Transaction, authorId: string): Promise<void> {
  const items = await tx.db
    .updateTable('reportedItems')
    .set({ userId: null })
    .where('userId', '=', authorId)
    .where(({ or, exists, selectFrom }) =>
      or([
        exists(selectFrom('posts').select('posts.id').whereRef('posts.id', '=', 'targetId')),
        exists(
          selectFrom('comments').select('comments.id').whereRef('comments.id', '=', 'targetId'),
        ),
      ]),
    )
    .returning('id')
    .execute();
  for (const { id } of items) {
    await tx.db.updateTable('decisions').set({ userId: null }).where('itemId', '=', id).execute();
    await removeSnapshotPhotos(tx, id);
  }
}
