import { UNAUTHORIZED_CLOSE_CODE } from '@reading-habit/core/live/contract';
import type { TestServer } from '../support/testServer';
import { openTestSocket } from '../support/testSocket';
import { waitUntil } from '../support/waitUntil';
import { createEntryChange } from '../support/logRows';
import {
  setUpSharedStorage,
  startProxiedServer,
  startReadingDevice,
  startServer,
  startServerPair,
  waitUntilHealthy,
} from './support/servers';
import { describeOnPostgres } from './support/suite';

const TOPIC = 'book:dune';
const TRY_AGAIN_CLOSE_CODE = 1013;

function publishVersion(server: TestServer, version: number, excludedUserIds: string[] = []) {
  const event = { type: 'log.changed', version } as const;
  server.context.liveBus.send({ kind: 'event', topic: TOPIC, event, excludedUserIds });
}

/** Returns a function that waits for `lastVersion`, and lists the versions received until then. */
async function subscribeToVersions(server: TestServer, token?: string) {
  const socket = await openTestSocket(server.url, { token, topics: [TOPIC] });
  const listVersions = () => socket.listMessages('log.changed').map(({ version }) => version);
  return async (lastVersion: number) => {
    await waitUntil(() => listVersions().includes(lastVersion));
    return listVersions();
  };
}

describeOnPostgres('two connected servers', () => {
  const storage = setUpSharedStorage();

  test('a review arrives on the other server', async () => {
    const [first, second] = await startServerPair(storage);
    const socket = await openTestSocket(second.url, { topics: [TOPIC] });
    const { api } = await first.createReader();
    const text = '👨‍👩‍👧‍👦'.repeat(100);

    await api.saveReview({ bookId: 'dune', text });

    expect(await socket.waitForMessage('review.saved')).toMatchObject({ review: { text } });
  });

  test('both servers deliver each event once and in order', async () => {
    const [first, second] = await startServerPair(storage);
    const receivers = [await subscribeToVersions(first), await subscribeToVersions(second)];
    const versions = Array.from({ length: 1000 }, (_, index) => index);

    for (const version of versions) {
      publishVersion(first, version);
      if (version % 200 === 0) await first.guest.getHealth();
    }
    await receivers[1](999);
    publishVersion(second, 1000);

    for (const receiveUntil of receivers) {
      expect(await receiveUntil(1000)).toEqual([...versions, 1000]);
    }
  });

  test('a list of excluded readers of more than 8,000 bytes applies on the other server', async () => {
    const [first, second] = await startServerPair(storage);
    const reader = await first.createReader();
    const receiveUntil = await subscribeToVersions(second, reader.token);

    publishVersion(first, 1, [...Array(10_000).fill('読者'), reader.id]);
    publishVersion(first, 2, Array(10_000).fill('読者'));

    expect(await receiveUntil(2)).toEqual([2]);
  });

  test('a revocation reaches the other server even if nothing runs after its commit', async () => {
    const [first, second] = await startServerPair(storage);
    const reader = await first.createReader();
    const socket = await openTestSocket(second.url, reader);
    jest.spyOn(first.context.liveBus, 'send').mockReturnValue();

    await reader.api.signOut();

    expect(await socket.waitForCloseCode()).toBe(UNAUTHORIZED_CLOSE_CODE);
  });
});

describeOnPostgres('a server that loses its listening connection', () => {
  const storage = setUpSharedStorage();
  let server: Awaited<ReturnType<typeof startProxiedServer>>;
  let peer: TestServer;

  beforeEach(async () => {
    [server, peer] = await Promise.all([startProxiedServer(storage), startServer(storage)]);
  });

  async function disconnectBus() {
    server.proxy.cutConnections();
    await waitUntil(() => !server.context.liveBus.isConnected);
  }

  test('asks its sockets to reconnect', async () => {
    const socket = await openTestSocket(server.url);

    await disconnectBus();

    expect(await socket.waitForCloseCode()).toBe(TRY_AGAIN_CLOSE_CODE);
  });

  test('accepts no socket meanwhile', async () => {
    await disconnectBus();

    const socket = await openTestSocket(server.url);

    expect(await socket.waitForCloseCode()).toBe(TRY_AGAIN_CLOSE_CODE);
  });

  test('receives events again after it reconnects', async () => {
    await disconnectBus();
    server.proxy.resumeForwarding();
    await waitUntilHealthy(server.url);
    const receiveUntil = await subscribeToVersions(server);

    publishVersion(peer, 1);

    expect(await receiveUntil(1)).toEqual([1]);
  });

  test("has its peer's sockets reconnect if it could not send an event", async () => {
    const socket = await openTestSocket(peer.url, { topics: [TOPIC] });
    await disconnectBus();

    publishVersion(server, 1);
    await server.guest.getOperator();
    server.proxy.resumeForwarding();

    expect(await socket.waitForCloseCode()).toBe(TRY_AGAIN_CLOSE_CODE);
  });

  test('lets the app catch up on a change whose event it missed', async () => {
    const reader = await peer.createReader();
    const { logStore, entryId } = await startReadingDevice(server.url, reader);
    await disconnectBus();

    const entry = createEntryChange({ percent: 40, updatedAt: peer.clock.now() + 1000 });
    await reader.api.syncLog({ cursor: 0, entries: [entry] });
    server.proxy.resumeForwarding();

    expect(await waitUntil(() => logStore.getEntry(entryId).percent)).toBe(40);
  });
});
