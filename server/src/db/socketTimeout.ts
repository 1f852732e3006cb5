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
