import { ApiError } from '@reading-habit/core/errors';
import {
  clientMessageSchema,
  getTopicKind,
  LIVE_LIMITS,
  TOPIC_ACCESS,
  type ClientMessage,
  type Topic,
  type TopicAccess,
} from '@reading-habit/core/live/contract';
import { authenticateToken, type Viewer } from '../auth/sessions';
import type { Context } from '../context';
import { parseInput } from '../http/input';
import { sendMessage, type Connection, type LiveHub } from './hub';

function parseClientMessage(text: string): ClientMessage {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    throw new ApiError('invalid_input', 'The socket message is not valid JSON');
  }
  return parseInput(clientMessageSchema, json);
}

function canSubscribe(viewer: Viewer | null, topic: Topic): boolean {
  const isAllowedByAccess: Record<TopicAccess, boolean> = {
    guest: true,
    reader: viewer !== null,
    owner: viewer !== null && topic === `user:${viewer.id}`,
  };
  return isAllowedByAccess[TOPIC_ACCESS[getTopicKind(topic)]];
}

function subscribeToTopic(hub: LiveHub, connection: Connection, topic: Topic): void {
  if (!canSubscribe(connection.viewer, topic)) {
    throw new ApiError('forbidden', `This socket may not subscribe to topic "${topic}"`);
  }
  const { maxTopicsPerSocket } = LIVE_LIMITS;
  if (!connection.topics.has(topic) && connection.topics.size >= maxTopicsPerSocket) {
    throw new ApiError('limit_exceeded', `A socket holds at most ${maxTopicsPerSocket} topics`);
  }
  hub.subscribe(connection, topic);
  sendMessage(connection, { type: 'subscribed', topic });
}

async function authenticateConnection(
  context: Context,
  hub: LiveHub,
  connection: Connection,
  token: string,
): Promise<void> {
  if (connection.viewer) throw new ApiError('invalid_input', 'The socket is already authenticated');
  connection.viewer = await authenticateToken(context, token);
  const topic: Topic = `user:${connection.viewer.id}`;
  hub.subscribe(connection, topic);
  // A revocation between the first check and the subscription would have missed this socket.
  await authenticateToken(context, token);
  sendMessage(connection, { type: 'subscribed', topic });
}

export async function handleClientMessage(
  context: Context,
  hub: LiveHub,
  connection: Connection,
  text: string,
): Promise<void> {
  const message = parseClientMessage(text);
  switch (message.type) {
    case 'authenticate':
      return authenticateConnection(context, hub, connection, message.token);
    case 'subscribe':
      return subscribeToTopic(hub, connection, message.topic);
    case 'unsubscribe':
      // Revocation finds sockets through their user topic, so they never leave it.
      if (getTopicKind(message.topic) !== 'user') hub.unsubscribe(connection, message.topic);
      return;
    case 'ping':
      return sendMessage(connection, { type: 'pong' });
  }
}
