import { ApiError, createNotFoundError } from '@reading-habit/core/errors';
import type { SuspendedReader } from '@reading-habit/core/moderation/contract';
import { REPORT_TARGET_TYPES } from '@reading-habit/core/moderation/rules';
import type { Page, PageInput } from '@reading-habit/core/paging';
import type { NotNull } from 'kysely';
import { AUTHOR_COLUMNS, toAuthor } from '../accounts/authors';
import { revokeAuthSessions } from '../auth/sessions';
import type { Db } from '../db/database';
import { limitToPage, toPage, toPageParams, type PageParams } from '../db/paging';
import { prepareQuery } from '../db/preparedQuery';
import { publishActorChanged } from '../notifications/writes';
import { lockReader } from '../readers/locks';
import { incrementStoredCounts } from '../readers/storedCounts';
import type { Transaction } from '../transaction';
import { recordDecision } from './decisionLog';
import { REPORT_TARGETS } from './targets';

const selectSuspendedPage = prepareQuery((db, params: PageParams) =>
  db
    .selectFrom('users')
    .select(['users.id', 'users.suspendedAt as createdAt', ...AUTHOR_COLUMNS])
    .where('users.suspendedAt', 'is not', null)
    .$call(limitToPage('users.suspendedAt', 'users.id', params))
    .$narrowType<{ createdAt: NotNull }>(),
);

/**
 * Also hides or restores each of the reader's items, so that stored counts and open screens follow.
 * An item that reports or a decision hid stays hidden.
 */
async function setSuspended(tx: Transaction, userId: string, isSuspended: boolean): Promise<void> {
  const suspendedAt = isSuspended ? tx.now : null;
  await tx.db.updateTable('users').set({ suspendedAt }).where('id', '=', userId).execute();

  for (const targetType of REPORT_TARGET_TYPES) {
    const hiddenItems = await tx.db
      .selectFrom('reportedItems')
      .select('targetId')
      .where((eb) => eb.and({ userId, targetType, isHidden: 1 }))
      .execute();
    const hiddenIds = new Set(hiddenItems.map(({ targetId }) => targetId));
    const adapter = REPORT_TARGETS[targetType];
    for (const { id } of await adapter.listByAuthor(tx.db, userId)) {
      if (!hiddenIds.has(id)) await adapter.setHidden(tx, id, isSuspended);
    }
  }
  await incrementStoredCounts(tx, userId, isSuspended ? -1 : 1);
  await publishActorChanged(tx, userId);
}

/** Idempotent. */
export async function suspendReader(
  tx: Transaction,
  moderatorId: string,
  { userId, reason }: { userId: string; reason: string },
): Promise<void> {
  const user = await lockReader(tx, userId);
  if (!user) throw createNotFoundError('reader', userId);
  if (user.role === 'moderator') {
    throw new ApiError('forbidden', 'An account with role moderator cannot be suspended');
  }
  if (user.suspendedAt !== null) return;

  await revokeAuthSessions(tx, userId);
  await setSuspended(tx, userId, true);
  await recordDecision(tx, {
    action: 'suspend',
    moderatorId,
    userId,
    itemId: null,
    detail: reason,
  });
}

/** Idempotent. The reader's earlier sessions stay revoked. */
export async function liftSuspension(
  tx: Transaction,
  moderatorId: string,
  userId: string,
): Promise<void> {
  const user = await lockReader(tx, userId);
  if (!user) throw createNotFoundError('reader', userId);
  if (user.suspendedAt === null) return;

  await setSuspended(tx, userId, false);
  const action = 'liftSuspension';
  await recordDecision(tx, { action, moderatorId, userId, itemId: null, detail: '' });
}

export async function listSuspendedReaders(
  db: Db,
  pageInput: PageInput,
): Promise<Page<SuspendedReader>> {
  const rows = await selectSuspendedPage(db, toPageParams(pageInput));
  return toPage(rows, pageInput, (row) => ({
    id: row.id,
    nickname: toAuthor(row).nickname,
    suspendedAt: row.createdAt,
  }));
}
