import {
  UNAUTHORIZED_CLOSE_CODE,
  type ServerMessage,
  type Topic,
} from '@reading-habit/core/live/contract';
import type { WebSocket } from 'ws';
import type { Viewer } from '../auth/sessions';
import type { EventMessage, RevocationMessage } from './bus';

const MAX_BUFFERED_BYTES = 1024 * 1024;
/** Each send is a system call, so many subscribers would otherwise stall every request. */
export const CONNECTIONS_PER_TURN = 250;

export interface Connection {
  socket: WebSocket;
  viewer: Viewer | null;
  topics: Set<Topic>;
}

interface Broadcast {
  payload: Buffer;
  excludedUserIds: Set<string>;
}

function encodeMessage(message: ServerMessage): Buffer {
  return Buffer.from(JSON.stringify(message));
}

function sendPayload({ socket }: Connection, payload: Buffer): void {
  // A client that stops reading would otherwise grow the send buffer without bound.
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(payload, { binary: false });
}

function sendBroadcasts(connection: Connection, broadcasts: Broadcast[]): void {
  for (const { payload, excludedUserIds } of broadcasts) {
    const isExcluded = connection.viewer !== null && excludedUserIds.has(connection.viewer.id);
    if (!isExcluded) sendPayload(connection, payload);
  }
}

export function sendMessage(connection: Connection, message: ServerMessage): void {
  sendPayload(connection, encodeMessage(message));
}

/** This process's subscriptions, by topic. */
export class LiveHub {
  private readonly connectionsByTopic = new Map<Topic, Set<Connection>>();
  /** Holds a topic only while a broadcast to it is unfinished. Later ones wait here, in order. */
  private readonly queuedBroadcastsByTopic = new Map<Topic, Broadcast[]>();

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
    if (!this.connectionsByTopic.has(topic)) return;

    const payload = encodeMessage({ ...event, topic });
    const broadcast = { payload, excludedUserIds: new Set(excludedUserIds) };
    const queuedBroadcasts = this.queuedBroadcastsByTopic.get(topic);
    if (queuedBroadcasts) queuedBroadcasts.push(broadcast);
    else this.sendInChunks(topic, [broadcast]);
  }

  closeRevokedConnections({ userId, authSessionId }: RevocationMessage): void {
    for (const connection of this.connectionsByTopic.get(`user:${userId}`) ?? []) {
      if (!authSessionId || connection.viewer?.authSessionId === authSessionId) {
        connection.socket.close(UNAUTHORIZED_CLOSE_CODE, 'Token revoked');
      }
    }
  }

  /** Sends to one chunk of subscribers per event-loop turn, and then starts on what was queued. */
  private sendInChunks(
    topic: Topic,
    broadcasts: Broadcast[],
    connections = [...(this.connectionsByTopic.get(topic) ?? [])],
  ): void {
    for (const connection of connections.splice(0, CONNECTIONS_PER_TURN)) {
      if (connection.topics.has(topic)) sendBroadcasts(connection, broadcasts);
    }
    const queuedBroadcasts = this.queuedBroadcastsByTopic.get(topic) ?? [];
    if (connections.length > 0) {
      this.queuedBroadcastsByTopic.set(topic, queuedBroadcasts);
      setImmediate(() => this.sendInChunks(topic, broadcasts, connections));
    } else {
      this.queuedBroadcastsByTopic.delete(topic);
      if (queuedBroadcasts.length > 0) this.sendInChunks(topic, queuedBroadcasts);
    }
  }
}
