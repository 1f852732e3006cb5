import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import type { PushMessage } from '@reading-habit/core/notifications/contract';
import { createExpoPush } from '@reading-habit/production/expoPush';
import { Pool } from 'undici';

const ACCESS_TOKEN = 'test-access-token';
const MAX_MESSAGES_PER_REQUEST = 100;
const MAX_RECEIPTS_PER_REQUEST = 1000;
const MAX_MESSAGE_BYTES = 4096;

export type ExpoPushServer = Awaited<ReturnType<typeof startExpoPushServer>>;

export const createExpoToken = () => `ExponentPushToken[${randomUUID()}]`;

const createInitialState = () => ({
  acceptedMessages: [] as PushMessage[],
  /** `details.error` by device token. */
  ticketErrors: new Map<string, string>(),
  receiptErrors: new Map<string, string>(),
  /** Each one fails a whole request, in order. */
  requestErrors: [] as { status: number; code: string }[],
  areReceiptsReady: true,
});

const createRequestError = (status: number, code: string) => ({
  status,
  body: { errors: [{ code, message: code }] },
});
const createMessageError = (error: string) => ({
  status: 'error',
  message: error,
  details: { error },
});

/** A stand-in for Expo's push API on loopback. `push` is the production sender, connected to it. */
export async function startExpoPushServer() {
  const state = createInitialState();
  const receipts = new Map<string, object>();

  function createTicket(message: PushMessage) {
    const isTooBig = Buffer.byteLength(JSON.stringify(message)) > MAX_MESSAGE_BYTES;
    const ticketError = isTooBig ? 'MessageTooBig' : state.ticketErrors.get(message.to);
    if (ticketError) return createMessageError(ticketError);

    const id = randomUUID();
    const receiptError = state.receiptErrors.get(message.to);
    receipts.set(id, receiptError ? createMessageError(receiptError) : { status: 'ok' });
    state.acceptedMessages.push(message);
    return { status: 'ok', id };
  }

  function sendMessages(messages: PushMessage[]) {
    if (messages.length > MAX_MESSAGES_PER_REQUEST) {
      return createRequestError(400, 'PUSH_TOO_MANY_NOTIFICATIONS');
    }
    return { status: 200, body: { data: messages.map(createTicket) } };
  }

  function getReceipts({ ids }: { ids: string[] }) {
    if (ids.length > MAX_RECEIPTS_PER_REQUEST) {
      return createRequestError(400, 'PUSH_TOO_MANY_RECEIPTS');
    }
    const entries = state.areReceiptsReady ? ids.map((id) => [id, receipts.get(id)]) : [];
    return { status: 200, body: { data: Object.fromEntries(entries) } };
  }

  async function handleRequest(request: IncomingMessage) {
    const { url, headers } = request;
    const isCompressed = headers['content-encoding'] === 'gzip';
    const body = await json(isCompressed ? request.pipe(createGunzip()) : request);
    const requestError = state.requestErrors.shift();
    if (requestError) return createRequestError(requestError.status, requestError.code);
    if (headers.authorization !== `Bearer ${ACCESS_TOKEN}`) {
      return createRequestError(401, 'UNAUTHORIZED');
    }
    if (url === '/--/api/v2/push/send') return sendMessages(body as PushMessage[]);
    if (url === '/--/api/v2/push/getReceipts') return getReceipts(body as { ids: string[] });
    return createRequestError(404, 'NOT_FOUND');
  }

  const httpServer = createServer(async (request, response) => {
    const { status, body } = await handleRequest(request);
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  // A Pool connects to its own origin whatever the request's URL, so nothing can reach Expo.
  const pool = new Pool(`http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`);

  return Object.assign(state, {
    push: createExpoPush({ PUSH_SERVICE: 'expo', EXPO_ACCESS_TOKEN: ACCESS_TOKEN }, pool),
    resetState: () => void Object.assign(state, createInitialState()),
    async close() {
      await pool.close();
      await once(httpServer.close(), 'close');
    },
  });
}
