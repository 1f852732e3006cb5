import { LIVE_LIMITS, UNAUTHORIZED_CLOSE_CODE } from '@reading-habit/core/live/contract';
import { awardBadge } from '@reading-habit/server/rewards/ledger';
import { setUpTestServer } from '../support/setUpTestServer';
import { openTestSocket } from '../support/testSocket';

const server = setUpTestServer({ settings: { RATE_LIMIT_FACTOR: '1' } });

const publishUserEvent = (userId: string) =>
  server.context.transaction((tx) => awardBadge(tx, userId, 'firstBook'));

describe('user topics', () => {
  test("an authenticated socket receives its reader's events", async () => {
    const reader = await server.createReader();
    const socket = await openTestSocket(server.url, { token: reader.token });

    await publishUserEvent(reader.id);

    expect(await socket.waitForMessage('badge.awarded')).toMatchObject({ code: 'firstBook' });
  });

  test("a reader cannot subscribe to another reader's topic", async () => {
    const [owner, otherReader] = [await server.createReader(), await server.createReader()];
    const socket = await openTestSocket(server.url, {
      token: otherReader.token,
      topics: [`user:${owner.id}`],
    });

    await publishUserEvent(owner.id);
    await socket.flush();

    expect(socket.listMessages('error')).toMatchObject([{ error: { code: 'forbidden' } }]);
    expect(socket.listMessages('badge.awarded')).toEqual([]);
  });
});

describe('revocation', () => {
  test('an invalid token closes the socket', async () => {
    const socket = await openTestSocket(server.url, { token: 'invalid' });

    expect(await socket.waitForCloseCode()).toBe(UNAUTHORIZED_CLOSE_CODE);
  });

  test('sign-out closes its socket, even after an unsubscribe from the user topic', async () => {
    const reader = await server.createReader();
    const socket = await openTestSocket(server.url, { token: reader.token });
    socket.sendJson({ type: 'unsubscribe', topic: `user:${reader.id}` });
    await socket.flush();

    await reader.api.signOut();

    expect(await socket.waitForCloseCode()).toBe(UNAUTHORIZED_CLOSE_CODE);
  });

  test("sign-out leaves another device's socket open", async () => {
    const phone = await server.createReader();
    const tablet = await openTestSocket(server.url, await server.signIn(phone.email));

    await phone.api.signOut();
    await tablet.flush();

    expect(tablet.socket.readyState).toBe(tablet.socket.OPEN);
  });
});

describe('limits', () => {
  test.each(['not JSON', 'null', '{"type":"unknown"}', '{"type":"subscribe","topic":"x:1"}'])(
    'message %s gets an error and leaves the socket open',
    async (text) => {
      const { socket, flush, listMessages } = await openTestSocket(server.url);

      socket.send(text);
      await flush();

      expect(listMessages('error')).toMatchObject([{ error: { code: 'invalid_input' } }]);
      expect(socket.readyState).toBe(socket.OPEN);
    },
  );

  test('an oversized message closes the socket with 1009', async () => {
    const { socket, waitForCloseCode } = await openTestSocket(server.url);

    socket.send('x'.repeat(LIVE_LIMITS.maxMessageBytes + 1));

    expect(await waitForCloseCode()).toBe(1009);
  });

  test('a subscription past the topic limit is rejected', async () => {
    const topicCount = LIVE_LIMITS.maxTopicsPerSocket + 1;
    const topics = Array.from({ length: topicCount }, (_, index) => `book:${index}` as const);

    const socket = await openTestSocket(server.url, { topics });

    expect(socket.listMessages('error')).toMatchObject([{ error: { code: 'limit_exceeded' } }]);
  });

  test('exceeding the message rate closes the socket with 1008', async () => {
    const socket = await openTestSocket(server.url);

    for (let index = 0; index < LIVE_LIMITS.maxMessagesPerMinute; index++) {
      socket.sendJson({ type: 'ping' });
    }

    expect(await socket.waitForCloseCode()).toBe(1008);
  });
});
