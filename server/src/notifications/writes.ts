import type { Selectable } from 'kysely';
import { createId } from '../db/ids';
import { prepareQuery } from '../db/preparedQuery';
import type { Schema } from '../db/schema';
import type { Transaction } from '../transaction';
import { pushNotification } from './push';

type NotificationValues = Omit<Selectable<Schema['notifications']>, 'isRead'>;

const insertNotification = prepareQuery((db, params: NotificationValues) => {
  const { id, userId, actorId, type, commentId, deduplicationKey, createdAt } = params;
  return db
    .insertInto('notifications')
    .values({ id, userId, actorId, type, commentId, deduplicationKey, createdAt })
    .onConflict((conflict) => conflict.columns(['userId', 'deduplicationKey']).doNothing())
    .returning('id');
});

/** Makes the user's devices reload their notifications. A null `userId` is an erased author. */
export function publishNotificationsChanged(tx: Transaction, userId: string | null): void {
  if (userId) tx.publish(`user:${userId}`, { type: 'notifications.changed' });
}

/** Call it when the actor's visibility changes, to reload each list that has a row about them. */
export async function publishActorChanged(tx: Transaction, actorId: string): Promise<void> {
  const recipients = await tx.db
    .selectFrom('notifications')
    .select('userId')
    .distinct()
    .where('actorId', '=', actorId)
    .execute();
  for (const { userId } of recipients) publishNotificationsChanged(tx, userId);
}

async function createNotification(
  tx: Transaction,
  values: Omit<NotificationValues, 'id' | 'createdAt'>,
): Promise<void> {
  const { userId, actorId } = values;
  if (userId === actorId) return;
  const [row] = await insertNotification(tx.db, { ...values, id: createId(), createdAt: tx.now });
  if (!row) return;
  publishNotificationsChanged(tx, userId);
  tx.afterCommit((context) =>
    pushNotification(context, { viewerId: userId, notificationId: row.id }),
  );
}

interface CommentNotification {
  type: 'comment' | 'reply';
  authorId: string | null;
  actorId: string;
  commentId: string;
}

export async function notifyPostAuthor(
  tx: Transaction,
  { type, authorId, actorId, commentId }: CommentNotification,
): Promise<void> {
  if (!authorId) return;
  await createNotification(tx, {
    type,
    userId: authorId,
    actorId,
    commentId,
    deduplicationKey: null,
  });
}

/** Notifies once per follower until that notification is pruned, however often they follow again. */
export async function notifyFollowee(
  tx: Transaction,
  { followeeId, actorId }: { followeeId: string; actorId: string },
): Promise<void> {
  await createNotification(tx, {
    type: 'follow',
    userId: followeeId,
    actorId,
    commentId: null,
    deduplicationKey: `follow:${actorId}`,
  });
}

export async function markNotificationsRead(
  tx: Transaction,
  userId: string,
  maxCreatedAt: number,
): Promise<void> {
  const { numUpdatedRows } = await tx.db
    .updateTable('notifications')
    .set({ isRead: 1 })
    .where('userId', '=', userId)
    .where('isRead', '=', 0)
    .where('createdAt', '<=', maxCreatedAt)
    .executeTakeFirst();
  if (numUpdatedRows > 0) publishNotificationsChanged(tx, userId);
}
