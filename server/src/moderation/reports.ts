import { ApiError, createNotFoundError } from '@reading-habit/core/errors';
import type { ReportTarget, Snapshot } from '@reading-habit/core/moderation/contract';
import { AUTO_HIDE_REPORTER_COUNT } from '@reading-habit/core/moderation/rules';
import { createId } from '../db/ids';
import type { Transaction } from '../transaction';
import { lockItem, setItemHidden, type LockedItem } from './items';
import { REPORT_TARGETS } from './targets';

interface NewReport {
  userId: string;
  reason: string;
  snapshot: Snapshot;
}

/**
 * Finds the reporter's open report, or their resolved report of this same version. Without the latter,
 * the same three readers could overrule every dismissal.
 */
function findEarlierReport(
  tx: Transaction,
  itemId: string,
  { userId, snapshot }: NewReport,
): Promise<{ id: string } | undefined> {
  return tx.db
    .selectFrom('reports')
    .select('id')
    .where('userId', '=', userId)
    .where('itemId', '=', itemId)
    .where((eb) => eb.or({ status: 'open', snapshot: JSON.stringify(snapshot) }))
    .executeTakeFirst();
}

async function insertReport(
  tx: Transaction,
  itemId: string,
  { snapshot, ...report }: NewReport,
): Promise<{ id: string }> {
  for (const photo of snapshot.photos) {
    await tx.db
      .insertInto('reportedPhotos')
      .values({ itemId, photoId: photo.id })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  return tx.db
    .insertInto('reports')
    .values({
      ...report,
      id: createId(),
      itemId,
      status: 'open',
      snapshot: JSON.stringify(snapshot),
      createdAt: tx.now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
}

/** Returns a dismissed item to the queue, and hides an item that has enough open reports. */
async function escalateItem(tx: Transaction, item: LockedItem): Promise<void> {
  if (item.status !== 'open') {
    await tx.db
      .updateTable('reportedItems')
      .set({ status: 'open', createdAt: tx.now })
      .where('id', '=', item.id)
      .execute();
  }
  const { reporterCount } = await tx.db
    .selectFrom('reports')
    .select((eb) => eb.fn.countAll<number>().as('reporterCount'))
    .where('itemId', '=', item.id)
    .where('status', '=', 'open')
    .executeTakeFirstOrThrow();
  if (reporterCount >= AUTO_HIDE_REPORTER_COUNT) await setItemHidden(tx, item, true);
}

export async function createReport(
  tx: Transaction,
  userId: string,
  { reason, ...target }: ReportTarget & { reason: string },
): Promise<{ id: string }> {
  const { targetType, targetId } = target;
  const adapter = REPORT_TARGETS[targetType];
  const content = await adapter.findContent(tx.db, targetId);
  if (!content) throw createNotFoundError(targetType, targetId);
  if (content.authorId === userId) {
    throw new ApiError('invalid_input', `targetId: an account cannot report its own ${targetType}`);
  }

  const item = await lockItem(tx, target, content.authorId);
  const newReport = { userId, reason, snapshot: content.snapshot };
  // Before the visibility check, so that a retry of the report that hid the item succeeds.
  const earlierReport = await findEarlierReport(tx, item.id, newReport);
  if (earlierReport) return earlierReport;
  if (!(await adapter.isVisible(tx.db, targetId, userId))) {
    throw createNotFoundError(targetType, targetId);
  }

  const report = await insertReport(tx, item.id, newReport);
  await escalateItem(tx, item);
  return report;
}
