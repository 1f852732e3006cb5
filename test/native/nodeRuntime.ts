import type Database from 'better-sqlite3';
import type { WebSocket } from 'ws';
import type * as seedDemoModule from '../../dev/demo/seedDemo';
import type * as testServerModule from '../support/testServer';

interface NodeRuntime {
  Database: typeof Database;
  fetch: typeof fetch;
  loadServerModules(): typeof testServerModule & typeof seedDemoModule;
  WebSocket: typeof WebSocket;
}

/** Set by environment.js. */
export const { nodeRuntime } = globalThis as unknown as { nodeRuntime: NodeRuntime };
