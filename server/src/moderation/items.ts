import type { ReportTarget } from '@reading-habit/core/moderation/contract';
import { createId } from '../db/ids';
import { lockReader } from '../readers/locks';
import type { Transaction } from '../transaction';
import type { ReportedItemRow } from './tables';
import { REPORT_TARGETS } from './targets';

export type LockedItem = ReportedItemRow & { isAuthorSuspended: boolean };

/**
 * Serialises the reports and decisions on a target, and creates its row if it has none.
 * The author is locked first, as a suspension and the author's own edits do.
 */
export async function lockItem(
  tx: Transaction,
  { targetType, targetId }: ReportTarget,
  authorId: string | null,
): Promise<LockedItem> {
  const author = authorId ? await lockReader(tx, authorId) : undefined;
  const item = await tx.db
    .insertInto('reportedItems')
    .values({
      id: createId(),
      targetType,
      targetId,
      userId: authorId,
      status: 'open',
      createdAt: tx.now,
    })
    .onConflict((conflict) =>
      conflict.columns(['targetId', 'targetType']).doUpdateSet({ userId: authorId }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  return { ...item, isAuthorSuspended: Boolean(author?.suspendedAt) };
}

/** A suspended author's target stays hidden until the suspension is lifted. */
export async function setItemHidden(
  tx: Transaction,
  item: LockedItem,
  isHidden: boolean,
): Promise<void> {
  await tx.db
    .updateTable('reportedItems')
    .set({ isHidden: isHidden ? 1 : 0 })
    .where('id', '=', item.id)
    .execute();
  const adapter = REPORT_TARGETS[item.targetType];
  await adapter.setHidden(tx, item.targetId, isHidden || item.isAuthorSuspended);
}
