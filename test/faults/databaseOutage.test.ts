import { LIVE_LIMITS } from '@reading-habit/core/live/contract';
import { createImport } from '@reading-habit/server/imports/createImport';
import { runImport } from '@reading-habit/server/imports/runner';
import { toOutageError } from '@reading-habit/server/outages';
import { createCsv } from '../support/imports';
import type { TestReader } from '../support/testServer';
import { openTestSocket } from '../support/testSocket';
import { waitUntil } from '../support/waitUntil';
import {
  getHealthStatus,
  POST,
  setUpSharedStorage,
  startProxiedServer,
  startReadingDevice,
  waitUntilHealthy,
} from './support/servers';
import { addCleanup, describeOnPostgres } from './support/suite';

const OUTAGE_ERROR = { status: 503, code: 'database_unavailable' };

let server: Awaited<ReturnType<typeof startProxiedServer>>;
let reader: TestReader;

function setUpServerWithReader(timeoutMs: number) {
  const storage = setUpSharedStorage();
  beforeEach(async () => {
    server = await startProxiedServer({ ...storage, DATABASE_TIMEOUT_MS: String(timeoutMs) });
    reader = await server.createReader();
  });
}

async function endOutage() {
  server.proxy.resumeForwarding();
  await waitUntilHealthy(server.url);
}

/** Calls `startOutage` while a transaction has locked and changed the reader's row. */
function interruptTransaction(startOutage: () => void) {
  return server.context
    .transaction(async ({ db }) => {
      await db.updateTable('users').set({ role: 'editor' }).where('id', '=', reader.id).execute();
      startOutage();
    })
    .catch(toOutageError);
}

describeOnPostgres('when the database connections are cut', () => {
  setUpServerWithReader(30_000);

  test('reads, writes and the health check answer 503', async () => {
    server.proxy.cutConnections();

    await expect(server.guest.getBook({ bookId: 'dune' })).rejects.toMatchObject(OUTAGE_ERROR);
    await expect(reader.api.createPost(POST)).rejects.toMatchObject(OUTAGE_ERROR);
    await expect(server.guest.getHealth()).rejects.toMatchObject(OUTAGE_ERROR);
  });

  test('a transaction in progress fails and changes nothing', async () => {
    const error = await interruptTransaction(server.proxy.cutConnections);
    await endOutage();

    expect(error).toMatchObject(OUTAGE_ERROR);
    expect(await reader.api.getAccount()).toMatchObject({ role: 'reader' });
  });

  test('the app keeps an edit in its queue, and sends it after the outage', async () => {
    const { logStore, entryId } = await startReadingDevice(server.url, reader);
    server.proxy.cutConnections();

    await logStore.setProgress(entryId, { percent: 40 });
    await waitUntil(() => logStore.isSyncFailing);
    await endOutage();
    await waitUntil(() => logStore.pendingCount === 0);

    expect(await reader.api.syncLog({ cursor: 0 })).toMatchObject({ entries: [{ percent: 40 }] });
  });

  test('an import is not rolled back by a brief outage, and the next job run completes it', async () => {
    const file = createCsv([{ Title: 'Dune', Author: 'Frank Herbert' }]);
    const key = await createImport(server.context, reader.id, { file });
    server.proxy.cutConnections();
    server.proxy.resumeForwarding();

    await expect(runImport(server.context, key)).rejects.toBeDefined();
    await endOutage();
    await server.runJobs();

    const report = await reader.api.getImport({ importId: key.id });
    expect(report).toMatchObject({ status: 'done', imported: 1 });
  });
});

describeOnPostgres('when the network drops all database traffic', () => {
  setUpServerWithReader(2000);

  test('more requests than the pool has connections all answer 503', async () => {
    server.proxy.dropTraffic();

    const errors = await Promise.all(
      Array.from({ length: 40 }, () => reader.api.createPost(POST).catch((error) => error)),
    );

    expect(errors).toMatchObject(Array(40).fill(OUTAGE_ERROR));
  });

  test('an idle server notices, closes its sockets and reports itself unhealthy', async () => {
    const socket = await openTestSocket(server.url, reader);

    server.proxy.dropTraffic();

    expect(await socket.waitForCloseCode()).toBe(1013);
    expect(await getHealthStatus(server.url)).toBe(503);
  });

  test('a transaction in progress times out and releases its locks', async () => {
    const error = await interruptTransaction(server.proxy.dropTraffic);
    await endOutage();

    expect(error).toMatchObject(OUTAGE_ERROR);
    expect(await reader.api.updateAccount({ bio: 'Back' })).toMatchObject({ role: 'reader' });
  });
});

describeOnPostgres("while a socket's authentication waits for the database", () => {
  const storage = setUpSharedStorage();

  test('the messages that queue behind it count against its rate limit', async () => {
    server = await startProxiedServer({ ...storage, RATE_LIMIT_FACTOR: '1' });
    const { token } = await server.createReader();
    const socket = await openTestSocket(server.url);
    server.proxy.dropTraffic();
    addCleanup(server.proxy.cutConnections);

    socket.sendJson({ type: 'authenticate', token });
    for (let index = 0; index < LIVE_LIMITS.maxMessagesPerMinute; index++) {
      socket.sendJson({ type: 'ping' });
    }

    expect(await socket.waitForCloseCode()).toBe(1008);
  });
});
