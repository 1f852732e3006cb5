import type { ActivityNotification, PushMessage } from '@reading-habit/core/notifications/contract';
import { getNotificationRoute } from '@reading-habit/core/notifications/rules';
import type { Context } from '../context';
import type { PushFailure } from '../ports';
import type { Transaction } from '../transaction';
import { deleteUnregisteredToken, selectDeviceTokens } from './deviceTokens';
import { pushTexts } from './messages';
import { findVisibleNotification, type NotificationParams } from './queries';
import type { PushTicketRow } from './tables';

function toPushMessage(notification: ActivityNotification, token: string): PushMessage {
  const { type, actor, excerpt, postId } = notification;
  return {
    to: token,
    title: pushTexts[type].title(actor.nickname),
    body: excerpt ?? pushTexts[type].defaultBody,
    data: { postId, route: getNotificationRoute(notification) },
  };
}

/** Does nothing if the device signed out while its message was being sent. */
async function insertTicket(tx: Transaction, ticket: PushTicketRow): Promise<void> {
  // A no-op update, which locks the token against deletion.
  const { numUpdatedRows } = await tx.db
    .updateTable('deviceTokens')
    .set((eb) => ({ platform: eb.ref('platform') }))
    .where('token', '=', ticket.token)
    .executeTakeFirst();
  if (numUpdatedRows > 0) await tx.db.insertInto('pushTickets').values(ticket).execute();
}

/** Handles a failed ticket or receipt. */
export async function handlePushFailure(
  context: Context,
  failure: PushFailure,
  attempt: Pick<PushTicketRow, 'token' | 'sentAt'>,
): Promise<void> {
  if (failure.status === 'unregistered') {
    await context.transaction((tx) => deleteUnregisteredToken(tx, attempt));
  } else {
    context.logger.warn({ errorCode: failure.errorCode }, 'Push message failed');
  }
}

/** Sends the notification to the recipient's devices, if it is still visible to them. */
export async function pushNotification(
  context: Context,
  params: NotificationParams,
): Promise<void> {
  if (!context.push) return;
  const sentAt = context.clock.now();
  const devices = await selectDeviceTokens(context.db, { userId: params.viewerId, now: sentAt });
  if (devices.length === 0) return;
  const notification = await findVisibleNotification(context.db, params);
  if (!notification) return;

  const messages = devices.map(({ token }) => toPushMessage(notification, token));
  for (const ticket of await context.push.sendMessages(messages)) {
    const attempt = { token: ticket.token, sentAt };
    if (ticket.status === 'accepted') {
      const { receiptId } = ticket;
      await context.transaction((tx) => insertTicket(tx, { ...attempt, receiptId }));
    } else {
      await handlePushFailure(context, ticket, attempt);
    }
  }
}
