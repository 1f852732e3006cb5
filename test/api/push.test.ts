import { DAY_MS, MINUTE_MS } from '@reading-habit/core/dates';
import { createExpoPush } from '@reading-habit/production/expoPush';
import {
  createComment as insertComment,
  setCommentHidden,
} from '@reading-habit/server/posts/commentWrites';
import {
  createExpoToken,
  startExpoPushServer,
  type ExpoPushServer,
} from '../support/expoPushServer';
import { startTestServer, type TestReader, type TestServer } from '../support/testServer';

let expo: ExpoPushServer;
let server: TestServer;
let author: TestReader;
let actor: TestReader;
let postId: string;
let token: string;

beforeAll(async () => {
  expo = await startExpoPushServer();
  server = await startTestServer({ ports: { push: expo.push }, settings: { LOG_LEVEL: 'silent' } });
});

afterAll(async () => {
  await server.close();
  await expo.close();
});

beforeEach(async () => {
  expo.resetState();
  [author, actor] = await Promise.all([server.createReader(), server.createReader()]);
  postId = (await author.api.createPost({ type: 'experience', text: 'A post' })).id;
  token = await registerDevice(author);
});

async function registerDevice({ api }: Pick<TestReader, 'api'>, deviceToken = createExpoToken()) {
  await api.registerDeviceToken({ token: deviceToken, platform: 'ios' });
  return deviceToken;
}

async function createComment(text = 'Agreed') {
  const comment = await actor.api.createComment({ postId, text });
  await server.context.backgroundTasks.waitUntilIdle();
  return comment;
}

async function listStoredTokens() {
  const rows = await server.context.db
    .selectFrom('deviceTokens')
    .select('token')
    .where('userId', '=', author.id)
    .execute();
  return rows.map((row) => row.token);
}

function listStoredTickets() {
  return server.context.db
    .selectFrom('pushTickets')
    .selectAll()
    .where('token', '=', token)
    .execute();
}

async function runJobsAfter(durationMs: number) {
  server.clock.advanceBy(durationMs);
  await server.runJobs();
}

const listRecipients = () => expo.acceptedMessages.map(({ to }) => to).sort();

describe('messages', () => {
  test('a comment is pushed with its post id', async () => {
    await createComment('Agreed');

    expect(expo.acceptedMessages).toMatchObject([
      {
        to: token,
        title: `${actor.nickname} commented on your post`,
        body: 'Agreed',
        data: { postId, route: `/post/${postId}` },
      },
    ]);
  });

  test('a comment of 500 emoji sequences fits the size limit', async () => {
    await createComment('👨‍👩‍👧‍👦'.repeat(500));

    expect(listRecipients()).toEqual([token]);
  });

  test('a comment that is hidden before its commit is not pushed', async () => {
    await server.context.transaction(async (tx) => {
      const { id } = await insertComment(tx, actor.id, { postId, text: 'Hidden' });
      await setCommentHidden(tx, id, true);
    });
    await server.context.backgroundTasks.waitUntilIdle();

    expect(listRecipients()).toEqual([]);
  });

  test('a 500 from the service fails neither the comment nor its notification', async () => {
    expo.requestErrors.push({ status: 500, code: 'INTERNAL_SERVER_ERROR' });

    await createComment('Agreed');

    expect(expo.requestErrors).toEqual([]);
    expect((await author.api.listNotifications({})).items).toMatchObject([{ excerpt: 'Agreed' }]);
  });

  test('a 429 from the service is retried', async () => {
    expo.requestErrors.push({ status: 429, code: 'TOO_MANY_REQUESTS' });

    await createComment();

    expect(listRecipients()).toEqual([token]);
  });
});

describe('device tokens', () => {
  test('each session receives the message', async () => {
    const otherToken = await registerDevice(await server.signIn(author.email));

    await createComment();

    expect(listRecipients()).toEqual([token, otherToken].sort());
  });

  test('concurrent registrations leave a session with one token', async () => {
    await Promise.all(Array.from({ length: 5 }, () => registerDevice(author)));

    expect(await listStoredTokens()).toHaveLength(1);
  });

  test("signing out deletes that session's token alone", async () => {
    const otherToken = await registerDevice(await server.signIn(author.email));

    await author.api.signOut({});

    expect(await listStoredTokens()).toEqual([otherToken]);
  });

  test('a token moves to the account that registered it last', async () => {
    await registerDevice(actor, token);

    await createComment();

    expect(listRecipients()).toEqual([]);
  });

  test.each(['', 'with space', 'x'.repeat(257)])('invalid token %# is refused', async (text) => {
    await expect(registerDevice(author, text)).rejects.toMatchObject({ code: 'invalid_input' });
  });

  test("a token that is not in Expo's format is deleted without being sent", async () => {
    await registerDevice(author, 'not-an-expo-token');

    await createComment();

    expect(listRecipients()).toEqual([]);
    expect(await listStoredTokens()).toEqual([]);
  });
});

describe('tickets and receipts', () => {
  test('a DeviceNotRegistered ticket deletes its token alone', async () => {
    const otherToken = await registerDevice(await server.signIn(author.email));
    expo.ticketErrors.set(token, 'DeviceNotRegistered');

    await createComment();

    expect(await listStoredTokens()).toEqual([otherToken]);
  });

  test.each([
    ['DeviceNotRegistered', 0],
    ['MessageRateExceeded', 1],
  ])('a %s receipt leaves %i tokens and no ticket', async (errorCode, expectedTokenCount) => {
    expo.receiptErrors.set(token, errorCode);
    await createComment();

    await runJobsAfter(15 * MINUTE_MS);

    expect(await listStoredTokens()).toHaveLength(expectedTokenCount);
    expect(await listStoredTickets()).toEqual([]);
  });

  test('a token that was registered again after the message survives its receipt', async () => {
    expo.receiptErrors.set(token, 'DeviceNotRegistered');
    await createComment();
    server.clock.advanceBy(MINUTE_MS);
    await registerDevice(author, token);

    await runJobsAfter(15 * MINUTE_MS);

    expect(await listStoredTokens()).toEqual([token]);
  });

  test('a ticket with no receipt is kept for a day', async () => {
    expo.areReceiptsReady = false;
    await createComment();

    await runJobsAfter(15 * MINUTE_MS);
    expect(await listStoredTickets()).toHaveLength(1);

    await runJobsAfter(DAY_MS);
    expect(await listStoredTickets()).toEqual([]);
  });
});

describe('the Expo sender', () => {
  test('splits 1,001 messages and receipts across requests', async () => {
    const content = { title: 'Title', body: 'Body', data: { postId, route: '/' } };
    const messages = Array.from({ length: 1001 }, () => ({ ...content, to: createExpoToken() }));

    const tickets = await expo.push.sendMessages(messages);
    const receipts = await expo.push.getReceipts(
      tickets.flatMap((ticket) => (ticket.status === 'accepted' ? ticket.receiptId : [])),
    );

    expect(receipts.size).toBe(1001);
  });

  test('is off unless PUSH_SERVICE is set', () => {
    expect(createExpoPush({ EXPO_ACCESS_TOKEN: 'token' })).toBeNull();
  });

  test('names an invalid PUSH_SERVICE', () => {
    expect(() => createExpoPush({ PUSH_SERVICE: 'apns' })).toThrow('PUSH_SERVICE must be "expo"');
  });
});
