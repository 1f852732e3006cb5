import {
  getTopicKind,
  LIVE_PATH,
  UNAUTHORIZED_CLOSE_CODE,
  type ClientMessage,
  type LiveEvent,
  type ServerMessage,
  type Topic,
} from '@reading-habit/core/live/contract';
import { reaction } from 'mobx';
import { getRetryDelayMs } from './backoff';
import type { ConnectivityStore } from './ConnectivityStore';
import type { Device } from './device';

const HEARTBEAT_INTERVAL_MS = 25_000;

export interface TopicListener {
  onEvent(event: LiveEvent): void;
  /** Called each time the subscription starts. Earlier events were missed, so refetch here. */
  onSubscribed?(): void;
  /** Called when the socket closes. No event arrives until the next `onSubscribed`. */
  onDisconnected?(): void;
}

interface Credentials {
  token: string;
  onTokenRejected(): void;
}

/** One socket for all topics. It is open while the app is active and a topic has a listener. */
export class LiveConnection {
  private readonly listenersByTopic = new Map<Topic, Set<TopicListener>>();
  private readonly stopTrackingConnectivity: () => void;
  private socket: WebSocket | null = null;
  private failureCount = 0;
  private isAwaitingPong = false;
  private reconnectTimeout?: ReturnType<typeof setTimeout>;
  private heartbeatInterval?: ReturnType<typeof setInterval>;

  constructor(
    private readonly device: Device,
    private readonly connectivity: ConnectivityStore,
    private readonly credentials: Credentials | null,
  ) {
    this.stopTrackingConnectivity = reaction(
      () => connectivity.isActive,
      (isActive) => (isActive ? this.connect() : this.disconnect()),
    );
  }

  /** Returns the function that unsubscribes. */
  subscribe(topic: Topic, listener: TopicListener): () => void {
    const listeners = this.listenersByTopic.get(topic) ?? new Set();
    this.listenersByTopic.set(topic, listeners.add(listener));
    this.sendMessage({ type: 'subscribe', topic });
    this.connect();

    return () => {
      if (!listeners.delete(listener) || listeners.size > 0) return;
      this.listenersByTopic.delete(topic);
      this.sendMessage({ type: 'unsubscribe', topic });
    };
  }

  dispose(): void {
    this.stopTrackingConnectivity();
    this.listenersByTopic.clear();
    this.disconnect();
  }

  private connect(): void {
    if (this.socket || !this.connectivity.isActive || this.listenersByTopic.size === 0) return;

    const url = this.device.serverUrl.replace(/^http/, 'ws') + LIVE_PATH;
    this.socket = this.device.openWebSocket(url);
    this.socket.onopen = () => this.handleOpen();
    this.socket.onmessage = ({ data }) => this.handleMessage(JSON.parse(data) as ServerMessage);
    this.socket.onclose = ({ code }) => this.handleClose(code);
    // Every error is followed by a close event.
    this.socket.onerror = () => undefined;
    this.heartbeatInterval = setInterval(() => this.checkHeartbeat(), HEARTBEAT_INTERVAL_MS);
  }

  private disconnect(): void {
    clearTimeout(this.reconnectTimeout);
    clearInterval(this.heartbeatInterval);
    this.isAwaitingPong = false;
    if (!this.socket) return;
    this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
    for (const listeners of this.listenersByTopic.values()) {
      for (const listener of listeners) listener.onDisconnected?.();
    }
  }

  private scheduleReconnect(): void {
    this.disconnect();
    this.reconnectTimeout = setTimeout(() => this.connect(), getRetryDelayMs(this.failureCount++));
  }

  /** A socket that outlives its network stays open without ever receiving anything. */
  private checkHeartbeat(): void {
    if (this.isAwaitingPong) return this.scheduleReconnect();
    this.isAwaitingPong = true;
    this.sendMessage({ type: 'ping' });
  }

  private handleOpen(): void {
    if (this.credentials) this.sendMessage({ type: 'authenticate', token: this.credentials.token });
    for (const topic of this.listenersByTopic.keys()) {
      // Authentication subscribes to the user topic. Doing it twice would refetch twice.
      if (getTopicKind(topic) !== 'user') this.sendMessage({ type: 'subscribe', topic });
    }
  }

  private handleMessage(message: ServerMessage): void {
    this.isAwaitingPong = false;
    if (message.type === 'pong' || message.type === 'error') return;

    this.failureCount = 0;
    for (const listener of this.listenersByTopic.get(message.topic) ?? []) {
      if (message.type === 'subscribed') listener.onSubscribed?.();
      else listener.onEvent(message);
    }
  }

  private handleClose(closeCode: number | undefined): void {
    if (closeCode !== UNAUTHORIZED_CLOSE_CODE) return this.scheduleReconnect();
    this.disconnect();
    this.credentials?.onTokenRejected();
  }

  private sendMessage(message: ClientMessage): void {
    const { socket } = this;
    if (socket && socket.readyState === socket.OPEN) socket.send(JSON.stringify(message));
  }
}
