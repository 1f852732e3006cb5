import type { DatabaseEngine } from '@reading-habit/server/db/database';
import type { Environment } from '@reading-habit/server/settings';
import { LOG_BOOK_ID } from '../../support/logRows';
import { TestDevice } from '../../support/testDevice';
import { startTestServer, type TestReader } from '../../support/testServer';
import { createTestStorage, type TestStorage } from '../../support/testStorage';
import { waitUntil } from '../../support/waitUntil';
import { FAULT_SETTINGS } from './settings';
import { addCleanup } from './suite';
import { startTcpProxy } from './tcpProxy';

export const POST = { type: 'experience', text: 'Read on the train' } as const;

/** Returns the settings of an empty database that lasts for the current test. */
export async function createStorage(engine: DatabaseEngine) {
  const storage = await createTestStorage(engine);
  addCleanup(storage.remove);
  return storage.settings;
}

/** Shares one PostgreSQL database among the enclosing block's tests. Filled in `beforeAll`. */
export function setUpSharedStorage() {
  const settings: Environment = {};
  let storage: TestStorage;
  beforeAll(async () => {
    storage = await createTestStorage('postgres');
    Object.assign(settings, storage.settings);
  });
  afterAll(() => storage.remove());
  return settings;
}

/** Starts a server in this process, for the current test. */
export async function startServer(settings: Environment = {}) {
  const server = await startTestServer({ settings: { ...FAULT_SETTINGS, ...settings } });
  let closePromise: Promise<void> | undefined;
  const close = () => (closePromise ??= server.close());
  addCleanup(close);
  return { ...server, close };
}

/** Starts two servers at the same moment. */
export function startServerPair(settings: Environment) {
  return Promise.all([startServer(settings), startServer(settings)]);
}

/** Starts a server that reaches the database of `settings` through a proxy. */
export async function startProxiedServer(settings: Environment) {
  const proxy = await startTcpProxy(settings.DATABASE_URL, 5432);
  return { ...(await startServer({ ...settings, DATABASE_URL: proxy.url })), proxy };
}

export async function getHealthStatus(serverUrl: string) {
  const response = await fetch(`${serverUrl}/health`);
  await response.arrayBuffer();
  return response.status;
}

export function waitUntilHealthy(serverUrl: string) {
  return waitUntil(async () => (await getHealthStatus(serverUrl)) === 200);
}

/** Starts the app's stores for `reader`, with one book in progress and synced. */
export async function startReadingDevice(serverUrl: string, reader: TestReader) {
  const device = new TestDevice(serverUrl);
  addCleanup(() => device.stopApp());
  await device.storeSession(reader.token);
  await device.startApp();
  const { logStore } = device.reader;
  const entryId = await logStore.startReading(await reader.api.getBook({ bookId: LOG_BOOK_ID }));
  await logStore.syncNow();
  return { device, logStore, entryId };
}
