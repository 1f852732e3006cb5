import { EventEmitter } from 'node:events';
import type { LiveEvent, Topic } from '@reading-habit/core/live/contract';

export interface EventMessage {
  kind: 'event';
  topic: Topic;
  event: LiveEvent;
  excludedUserIds: string[];
}

export interface RevocationMessage {
  kind: 'revocation';
  userId: string;
  /** Absent when every session of the user is revoked. */
  authSessionId?: string;
}

export type BusMessage = EventMessage | RevocationMessage;

/** Carries committed changes from the code that made them to the code that holds the sockets. */
export interface LiveBus {
  send(message: BusMessage): void | Promise<void>;
  addListener(listener: (message: BusMessage) => void): void;
}

export function createLocalBus(): LiveBus {
  const emitter = new EventEmitter();
  return {
    send: (message) => void emitter.emit('message', message),
    addListener: (listener) => emitter.on('message', listener),
  };
}
