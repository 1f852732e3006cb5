import { ApiError, createNotFoundError } from '@reading-habit/core/errors';
import type { ReportTarget, Snapshot } from '@reading-habit/core/moderation/contract';
import { STATUS_TRANSITIONS, type ItemAction } from '@reading-habit/core/moderation/rules';
import type { Transaction } from '../transaction';
import { recordDecision } from './decisionLog';
import { lockItem, setItemHidden, type LockedItem } from './items';

async function lockReportedItem(tx: Transaction, target: ReportTarget): Promise<LockedItem> {
  const item = await tx.db
    .selectFrom('reportedItems')
    .select('userId')
    .where((eb) => eb.and(target))
    .executeTakeFirst();
  if (!item) throw createNotFoundError(`reported ${target.targetType}`, target.targetId);
  return lockItem(tx, target, item.userId);
}

/** Returns an empty string once the accounts of all the reporters are erased. */
async function getLatestReportedText(tx: Transaction, itemId: string): Promise<string> {
  const report = await tx.db
    .selectFrom('reports')
    .select('snapshot')
    .where('itemId', '=', itemId)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return report ? (JSON.parse(report.snapshot) as Snapshot).text : '';
}

/** Throws `decision_conflict` if another moderator decided first. */
export async function decideItem(
  tx: Transaction,
  moderatorId: string,
  { action, ...target }: ReportTarget & { action: ItemAction },
): Promise<void> {
  const item = await lockReportedItem(tx, target);
  const { from: requiredStatus, to: status } = STATUS_TRANSITIONS[action];
  if (item.status !== requiredStatus) {
    const message = `Action "${action}" requires status "${requiredStatus}", not "${item.status}"`;
    throw new ApiError('decision_conflict', message);
  }

  await tx.db.updateTable('reportedItems').set({ status }).where('id', '=', item.id).execute();
  await tx.db
    .updateTable('reports')
    .set({ status })
    .where('itemId', '=', item.id)
    .where('status', '=', requiredStatus)
    .execute();
  await tx.db.deleteFrom('reportedPhotos').where('itemId', '=', item.id).execute();
  await setItemHidden(tx, item, status === 'hidden');

  const detail = await getLatestReportedText(tx, item.id);
  await recordDecision(tx, { action, moderatorId, userId: item.userId, itemId: item.id, detail });
}
