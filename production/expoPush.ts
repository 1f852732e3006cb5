import type { PushMessage } from '@reading-habit/core/notifications/contract';
import { ACTIVITY_CHANNEL_ID } from '@reading-habit/core/notifications/rules';
import type { Push, PushFailure, PushReceipt, PushTicket } from '@reading-habit/server/ports';
import { parseSettings, type Environment } from '@reading-habit/server/settings';
import type { Expo, ExpoPushErrorReceipt, ExpoPushTicket } from 'expo-server-sdk';
import type { Dispatcher } from 'undici';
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

/** Imports the SDK here, because it adds 17 MB to a process and most servers never use it. */
async function createClient(accessToken?: string, httpAgent?: Dispatcher): Promise<Expo> {
  const { Expo } = await import('expo-server-sdk');
  const { Agent } = await import('undici');
  const timeouts = { headersTimeout: REQUEST_TIMEOUT_MS, bodyTimeout: REQUEST_TIMEOUT_MS };
  return new Expo({ accessToken, httpAgent: httpAgent ?? new Agent(timeouts) });
}

class ExpoPush implements Push {
  constructor(private readonly clientPromise: Promise<Expo>) {}

  async sendMessages(messages: PushMessage[]): Promise<PushTicket[]> {
    const { Expo } = await import('expo-server-sdk');
    const client = await this.clientPromise;
    // A malformed token is never sent, so that it cannot fail the request for the others.
    const tickets = messages
      .filter(({ to }) => !Expo.isExpoPushToken(to))
      .map(({ to }): PushTicket => ({ token: to, status: 'unregistered' }));
    const expoMessages = messages
      .filter(({ to }) => Expo.isExpoPushToken(to))
      .map((message) => ({ ...message, sound: 'default', channelId: ACTIVITY_CHANNEL_ID }));

    for (const chunk of client.chunkPushNotifications(expoMessages)) {
      // The SDK throws unless there is one ticket for each message, at the same index.
      const expoTickets = await client.sendPushNotificationsAsync(chunk);
      tickets.push(
        ...expoTickets.map((ticket, index) => toTicket(String(chunk[index]?.to), ticket)),
      );
    }
    return tickets;
  }

  async getReceipts(receiptIds: string[]): Promise<Map<string, PushReceipt>> {
    const client = await this.clientPromise;
    const receipts = new Map<string, PushReceipt>();
    for (const chunk of client.chunkPushNotificationReceiptIds(receiptIds)) {
      const expoReceipts = await client.getPushNotificationReceiptsAsync(chunk);
      for (const [id, receipt] of Object.entries(expoReceipts)) {
        receipts.set(id, receipt.status === 'ok' ? { status: 'delivered' } : toFailure(receipt));
      }
    }
    return receipts;
  }
}

/** Returns null unless `PUSH_SERVICE` is set. With `httpAgent`, every request goes through it. */
export function createExpoPush(environment: Environment, httpAgent?: Dispatcher): Push | null {
  const { PUSH_SERVICE, EXPO_ACCESS_TOKEN } = parseSettings(settingsSchema, environment);
  if (!PUSH_SERVICE) return null;
  return new ExpoPush(createClient(EXPO_ACCESS_TOKEN, httpAgent));
}
