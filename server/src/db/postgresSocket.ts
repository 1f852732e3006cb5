import type { Socket } from 'node:net';
import type { Client, Pool, PoolClient } from 'pg';

function getSocket(client: PoolClient): Socket {
  return (client as PoolClient & Client).connection.stream as Socket;
}

function destroySocket(this: Socket): void {
  const error = new Error('PostgreSQL did not respond within DATABASE_TIMEOUT_MS');
  this.destroy(Object.assign(error, { code: 'ETIMEDOUT' }));
}

/**
 * Destroys a connection that is in use and silent for `timeoutMs`. pg's `query_timeout` would
 * reject the query too, but return the blocked connection to the pool.
 */
export function enableSocketTimeout(pool: Pool, timeoutMs: number): void {
  pool.on('acquire', (client) => getSocket(client).setTimeout(timeoutMs, destroySocket));
  pool.on('release', (_error, client) => getSocket(client).setTimeout(0, destroySocket));
}

/** Sends the queries of this tick in one system call, which costs more than encoding them. */
export function coalesceWrites(client: PoolClient): void {
  const socket = getSocket(client);
  if (socket.writableCorked) return;
  socket.cork();
  process.nextTick(() => socket.uncork());
}
