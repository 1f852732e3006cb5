import {
  UNAUTHORIZED_CLOSE_CODE,
  type ServerMessage,
  type Topic,
} from '@reading-habit/core/live/contract';
import type { WebSocket } from 'ws';
import type { Viewer } from '../auth/sessions';
import type { EventMessage, RevocationMessage } from './bus';

const MAX_BUFFERED_BYTES = 1024 * 1024;

export interface Connection {
  socket: WebSocket;
  viewer: Viewer | null;
  topics: Set<Topic>;
}

function encodeMessage(message: ServerMessage): Buffer {
  return Buffer.from(JSON.stringify(message));
}

function sendPayload({ socket }: Connection, payload: Buffer): void {
  // A client that stops reading would otherwise grow the send buffer without bound.
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(payload, { binary: false });
}

export function sendMessage(connection: Connection, message: ServerMessage): void {
  sendPayload(connection, encodeMessage(message));
}

/** This process's subscriptions, by topic. */
export class LiveHub {
  private readonly connectionsByTopic = new Map<Topic, Set<Connection>>();

  subscribe(connection: Connection, topic: Topic): void {
    const connections = this.connectionsByTopic.get(topic) ?? new Set();
    this.connectionsByTopic.set(topic, connections.add(connection));
    connection.topics.add(topic);
  }

  unsubscribe(connection: Connection, topic: Topic): void {
    const connections = this.connectionsByTopic.get(topic);
    connections?.delete(connection);
    if (connections?.size === 0) this.connectionsByTopic.delete(topic);
    connection.topics.delete(topic);
  }

  removeConnection(connection: Connection): void {
    for (const topic of connection.topics) this.unsubscribe(connection, topic);
  }

  broadcastEvent({ topic, event, excludedUserIds }: EventMessage): void {
    const connections = this.connectionsByTopic.get(topic);
    if (!connections) return;

    const payload = encodeMessage({ ...event, topic });
    const excludedIds = new Set(excludedUserIds);
    for (const connection of connections) {
      const isExcluded = connection.viewer !== null && excludedIds.has(connection.viewer.id);
      if (!isExcluded) sendPayload(connection, payload);
    }
  }

  closeRevokedConnections({ userId, authSessionId }: RevocationMessage): void {
    for (const connection of this.connectionsByTopic.get(`user:${userId}`) ?? []) {
      if (!authSessionId || connection.viewer?.authSessionId === authSessionId) {
        connection.socket.close(UNAUTHORIZED_CLOSE_CODE, 'Token revoked');
      }
    }
  }
}
