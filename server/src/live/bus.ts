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

/** Messages may have been lost, so every socket must authenticate and subscribe again. */
export interface ResetMessage {
  kind: 'reset';
}

export type BusMessage = EventMessage | RevocationMessage | ResetMessage;

/** Carries committed changes from the code that made them to the code that holds the sockets. */
export interface LiveBus {
  /** False while the messages of other processes cannot arrive. */
  readonly isConnected: boolean;
  send(message: BusMessage): void;
  addListener(listener: (message: BusMessage) => void): void;
  /** Resolves once the queued messages are sent. */
  close(): Promise<void>;
}

export function createLocalBus(): LiveBus {
  const emitter = new EventEmitter();
  return {
    isConnected: true,
    send: (message) => void emitter.emit('message', message),
    addListener: (listener) => emitter.on('message', listener),
    close: async () => void emitter.removeAllListeners(),
  };
}
