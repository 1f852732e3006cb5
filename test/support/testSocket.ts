import { once } from 'node:events';
import { LIVE_PATH, type ServerMessage, type Topic } from '@reading-habit/core/live/contract';
import { WebSocket } from 'ws';
import { waitUntil } from './waitUntil';

type MessageType = ServerMessage['type'];

/** Opens a socket to `/live`, and resolves once the server has handled `token` and `topics`. */
export async function openTestSocket(
  serverUrl: string,
  { token, topics = [] }: { token?: string; topics?: Topic[] } = {},
) {
  const socket = new WebSocket(serverUrl.replace('http', 'ws') + LIVE_PATH);
  const messages: ServerMessage[] = [];
  let closeCode: number | undefined;
  socket.on('message', (data) => messages.push(JSON.parse(data.toString())));
  socket.on('close', (code) => (closeCode = code));
  await once(socket, 'open');

  const sendJson = (message: unknown) => socket.send(JSON.stringify(message));

  const listMessages = <Type extends MessageType>(type: Type) =>
    messages.filter((message): message is ServerMessage & { type: Type } => message.type === type);

  /** Resolves once everything that the server sent earlier has arrived, or the socket has closed. */
  async function flush() {
    const pongCount = listMessages('pong').length;
    sendJson({ type: 'ping' });
    await waitUntil(() => closeCode ?? listMessages('pong').length > pongCount);
  }

  if (token) sendJson({ type: 'authenticate', token });
  for (const topic of topics) sendJson({ type: 'subscribe', topic });
  await flush();

  return {
    socket,
    messages,
    sendJson,
    listMessages,
    flush,
    waitForMessage: <Type extends MessageType>(type: Type) =>
      waitUntil(() => listMessages(type)[0]),
    waitForCloseCode: () => waitUntil(() => closeCode),
  };
}
