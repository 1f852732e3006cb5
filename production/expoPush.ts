import type { PushMessage } from '@reading-habit/core/notifications/contract';
import { ACTIVITY_CHANNEL_ID } from '@reading-habit/core/notifications/rules';
import type { Push, PushFailure, PushReceipt, PushTicket } from '@reading-habit/server/ports';
import { parseSettings, type Environment } from '@reading-habit/server/settings';
import { Expo, type ExpoPushErrorReceipt, type ExpoPushTicket } from 'expo-server-sdk';
import { Agent, type Dispatcher } from 'undici';
import * as v from 'valibot';

// Shutdown waits for a request in progress, and undici's default is five minutes.
const REQUEST_TIMEOUT_MS = 15_000;

const settingsSchema = v.object({
  PUSH_SERVICE: v.optional(v.literal('expo', 'must be "expo", or unset to send no push messages')),
  EXPO_ACCESS_TOKEN: v.optional(
    v.pipe(v.string(), v.regex(/^[!-~]+$/, 'must be printable ASCII without spaces')),
  ),
});

/** Omits Expo's `message`, which can hold the device token. */
function toFailure({ details }: ExpoPushErrorReceipt): PushFailure {
  if (details?.error === 'DeviceNotRegistered') return { status: 'unregistered' };
  return { status: 'failed', errorCode: details?.error ?? 'Unknown' };
}

function toTicket(token: string, ticket: ExpoPushTicket): PushTicket {
  if (ticket.status === 'error') return { token, ...toFailure(ticket) };
  return { token, status: 'accepted', receiptId: ticket.id };
}

class ExpoPush implements Push {
  constructor(private readonly client: Expo) {}

  async sendMessages(messages: PushMessage[]): Promise<PushTicket[]> {
    // A malformed token is never sent, so that it cannot fail the request for the others.
    const tickets = messages
      .filter(({ to }) => !Expo.isExpoPushToken(to))
      .map(({ to }): PushTicket => ({ token: to, status: 'unregistered' }));
    const expoMessages = messages
      .filter(({ to }) => Expo.isExpoPushToken(to))
      .map((message) => ({ ...message, sound: 'default', channelId: ACTIVITY_CHANNEL_ID }));

    for (const chunk of this.client.chunkPushNotifications(expoMessages)) {
      // The SDK throws unless there is one ticket for each message, at the same index.
      const expoTickets = await this.client.sendPushNotificationsAsync(chunk);
      tickets.push(
        ...expoTickets.map((ticket, index) => toTicket(String(chunk[index]?.to), ticket)),
      );
    }
    return tickets;
  }

  async getReceipts(receiptIds: string[]): Promise<Map<string, PushReceipt>> {
    const receipts = new Map<string, PushReceipt>();
    for (const chunk of this.client.chunkPushNotificationReceiptIds(receiptIds)) {
      const expoReceipts = await this.client.getPushNotificationReceiptsAsync(chunk);
      for (const [id, receipt] of Object.entries(expoReceipts)) {
        receipts.set(id, receipt.status === 'ok' ? { status: 'delivered' } : toFailure(receipt));
      }
    }
    return receipts;
  }
}

/** Returns null unless `PUSH_SERVICE` is set. Every request goes through `httpAgent`. */
export function createExpoPush(
  environment: Environment,
  httpAgent: Dispatcher = new Agent({
    headersTimeout: REQUEST_TIMEOUT_MS,
    bodyTimeout: REQUEST_TIMEOUT_MS,
  }),
): Push | null {
  const { PUSH_SERVICE, EXPO_ACCESS_TOKEN } = parseSettings(settingsSchema, environment);
  if (!PUSH_SERVICE) return null;
  return new ExpoPush(new Expo({ accessToken: EXPO_ACCESS_TOKEN, httpAgent }));
}
