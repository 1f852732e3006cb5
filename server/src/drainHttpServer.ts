import { once } from 'node:events';
import type { Server } from 'node:http';

const IDLE_CHECK_INTERVAL_MS = 100;

/** Stops listening and waits for the requests in progress, which it aborts after `timeoutMs`. */
export async function drainHttpServer(server: Server, timeoutMs: number): Promise<void> {
  // A busy keep-alive connection, such as a proxy's, would otherwise never end.
  server.prependListener('request', (_request, response) =>
    response.setHeader('Connection', 'close'),
  );
  const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeout = setTimeout(() => server.closeAllConnections(), timeoutMs);
  await once(server.close(), 'close');
  clearInterval(idleCheck);
  clearTimeout(timeout);
}
