import { MAX_BLOCKED_READERS, type blockEndpoints } from '@reading-habit/core/blocks/contract';
import { ApiError, createNotFoundError } from '@reading-habit/core/errors';
import { AUTHOR_COLUMNS, toAuthor } from '../accounts/authors';
import { limitToPage, toPage, toPageParams } from '../db/paging';
import { deleteFollow } from '../follows/writes';
import type { Handlers } from '../http/handler';
import { publishNotificationsChanged } from '../notifications/writes';
import { lockReaderPair } from '../readers/locks';
import type { Transaction } from '../transaction';
import { canSeeReader } from '../visibility/readers';

async function createBlock(tx: Transaction, userId: string, blockedUserId: string): Promise<void> {
  if (userId === blockedUserId) {
    throw new ApiError('invalid_input', 'userId: an account cannot block itself');
  }
  await lockReaderPair(tx, userId, blockedUserId);
  // Checked with no viewer, so that a reader who is blocked can block in return.
  if (!(await canSeeReader(tx.db, { userId: blockedUserId, viewerId: null }))) {
    throw createNotFoundError('reader', blockedUserId);
  }
  await tx.db
    .insertInto('blocks')
    .values({ userId, blockedUserId, createdAt: tx.now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

  const { blockCount } = await tx.db
    .selectFrom('blocks')
    .select((eb) => eb.fn.countAll<number>().as('blockCount'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  if (blockCount > MAX_BLOCKED_READERS) {
    const message = `An account blocks at most ${MAX_BLOCKED_READERS} readers`;
    throw new ApiError('limit_exceeded', message);
  }
  await deleteFollow(tx, { userId, followeeId: blockedUserId });
  await deleteFollow(tx, { userId: blockedUserId, followeeId: userId });
  for (const id of [userId, blockedUserId]) publishNotificationsChanged(tx, id);
}

async function deleteBlock(tx: Transaction, userId: string, blockedUserId: string): Promise<void> {
  const { numDeletedRows } = await tx.db
    .deleteFrom('blocks')
    .where((eb) => eb.and({ userId, blockedUserId }))
    .executeTakeFirst();
  if (numDeletedRows === 0n) return;
  for (const id of [userId, blockedUserId]) publishNotificationsChanged(tx, id);
}

export const blockHandlers: Handlers<typeof blockEndpoints> = {
  async listBlockedReaders(context, { input, viewer }) {
    const pageParams = toPageParams(input);
    const rows = await context.db
      .selectFrom('blocks')
      .leftJoin('users', 'users.id', 'blocks.blockedUserId')
      .select(['blocks.blockedUserId as id', 'blocks.createdAt', ...AUTHOR_COLUMNS])
      .where('blocks.userId', '=', viewer.id)
      .$call(limitToPage('blocks.createdAt', 'blocks.blockedUserId', pageParams))
      .execute();
    return toPage(rows, input, (row) => ({ id: row.id, nickname: toAuthor(row).nickname }));
  },

  blockReader: (context, { input, viewer }) =>
    context.transaction((tx) => createBlock(tx, viewer.id, input.userId)),

  unblockReader: (context, { input, viewer }) =>
    context.transaction((tx) => deleteBlock(tx, viewer.id, input.userId)),
};
