import { randomUUID } from 'node:crypto';
import type { PushMessage } from '@reading-habit/core/notifications/contract';
import type { Context } from '@reading-habit/server/context';
import type { Push, PushTicket } from '@reading-habit/server/ports';

async function deliverMessage(context: Context, message: PushMessage): Promise<PushTicket> {
  const token = message.to;
  const device = await context.db
    .selectFrom('deviceTokens')
    .select('userId')
    .where('token', '=', token)
    .executeTakeFirst();
  if (!device) return { token, status: 'unregistered' };

  console.log(`Push ${JSON.stringify(message)}`);
  context.liveBus.send({
    kind: 'event',
    topic: `user:${device.userId}`,
    event: { type: 'push.delivered', message },
    excludedUserIds: [],
  });
  return { token, status: 'accepted', receiptId: randomUUID() };
}

/**
 * Stand-in for a push service: prints each message, and sends it over the socket to the dev app's
 * SocketPushClient. It takes `getContext`, because ports are created before the context.
 */
export function createSocketPush(getContext: () => Context): Push {
  return {
    sendMessages: (messages) =>
      Promise.all(messages.map((message) => deliverMessage(getContext(), message))),
    getReceipts: async (receiptIds) =>
      new Map(receiptIds.map((id) => [id, { status: 'delivered' }])),
  };
}
