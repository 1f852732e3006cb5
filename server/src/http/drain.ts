import { once } from 'node:events';
import type { Server } from 'node:http';
import type { Socket } from 'node:net';

const IDLE_CHECK_INTERVAL_MS = 100;

/** Returns the set of open connections, which it keeps current. */
export function trackConnections(server: Server): Set<Socket> {
  const connections = new Set<Socket>();
  server.on('connection', (socket) => {
    connections.add(socket);
    socket.once('close', () => connections.delete(socket));
  });
  return connections;
}

function closeIdleConnections(server: Server, connections: Set<Socket>): void {
  server.closeIdleConnections();
  // Node does not count a connection as idle before its first request, such as a preconnect.
  for (const socket of connections) if (socket.bytesRead === 0) socket.destroy();
}

/** Stops listening and waits for the requests in progress, which it aborts after `timeoutMs`. */
export async function drainHttpServer(
  server: Server,
  connections: Set<Socket>,
  timeoutMs: number,
): Promise<void> {
  // A busy keep-alive connection, such as a proxy's, would otherwise never end.
  server.prependListener('request', (_request, response) =>
    response.setHeader('Connection', 'close'),
  );
  const idleCheck = setInterval(closeIdleConnections, IDLE_CHECK_INTERVAL_MS, server, connections);
  const timeout = setTimeout(() => server.closeAllConnections(), timeoutMs);
  await once(server.close(), 'close');
  clearInterval(idleCheck);
  clearTimeout(timeout);
}
