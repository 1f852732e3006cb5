import type Database from 'better-sqlite3';
import type { WebSocket } from 'ws';
import type * as testServerModule from '../support/testServer';

interface NodeRuntime {
  Database: typeof Database;
  fetch: typeof fetch;
  loadTestServerModule(): typeof testServerModule;
  WebSocket: typeof WebSocket;
}

/** Set by environment.js. */
export const { nodeRuntime } = globalThis as unknown as { nodeRuntime: NodeRuntime };
