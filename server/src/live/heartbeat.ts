import type { WebSocket, WebSocketServer } from 'ws';

const PING_INTERVAL_MS = 30_000;

/** Terminates sockets that miss a ping. A phone that loses its network sends no close frame. */
export class Heartbeat {
  private readonly socketsAwaitingPong = new WeakSet<WebSocket>();
  private readonly interval = setInterval(() => this.pingSockets(), PING_INTERVAL_MS);

  constructor(private readonly server: WebSocketServer) {}

  recordPong(socket: WebSocket): void {
    this.socketsAwaitingPong.delete(socket);
  }

  stop(): void {
    clearInterval(this.interval);
  }

  private pingSockets(): void {
    for (const socket of this.server.clients) {
      if (this.socketsAwaitingPong.has(socket)) {
        socket.terminate();
      } else {
        this.socketsAwaitingPong.add(socket);
        socket.ping();
      }
    }
  }
}
