import { DAY_MS } from '@reading-habit/core/dates';
import { createSocketPush } from '@reading-habit/dev/socketPush';
import { setCommentHidden } from '@reading-habit/server/posts/commentWrites';
import { setUpTestServer } from '../support/setUpTestServer';
import type { TestReader, TestServer } from '../support/testServer';
import { openTestSocket } from '../support/testSocket';

// With the dev stand-in, push messages arrive on the author's socket too.
const server: TestServer = setUpTestServer({
  ports: { push: createSocketPush(() => server.context) },
});
let author: TestReader;
let actor: TestReader;
let postId: string;
let socket: Awaited<ReturnType<typeof openTestSocket>>;

beforeEach(async () => {
  jest.spyOn(console, 'log').mockImplementation();
  [author, actor] = await Promise.all([server.createReader(), server.createReader()]);
  postId = (await author.api.createPost({ type: 'experience', text: 'A post' })).id;
  await author.api.registerDeviceToken({ token: author.id, platform: 'web' });
  socket = await openTestSocket(server.url, { token: author.token });
});

afterEach(() => socket.socket.close());

const createComment = (text = 'Agreed') => actor.api.createComment({ postId, text });
const followAuthor = () => actor.api.followReader({ userId: author.id });
const listNotifications = async () => (await author.api.listNotifications({})).items;
const countUnread = async () => (await author.api.countUnreadNotifications()).unreadCount;

async function listPushMessages() {
  await server.context.backgroundTasks.waitUntilIdle();
  await socket.flush();
  return socket.listMessages('push.delivered').map(({ message }) => message);
}

function setHidden(commentId: string, isHidden: boolean) {
  return server.context.transaction((tx) => setCommentHidden(tx, commentId, isHidden));
}

async function suspendActor() {
  const moderator = await server.createReader({ role: 'moderator' });
  await moderator.api.suspendReader({ userId: actor.id, reason: 'Spam' });
}

async function expectNoNotifications() {
  expect(await listNotifications()).toEqual([]);
  expect(await countUnread()).toBe(0);
}

describe('a comment', () => {
  test("is listed as unread for the post's author", async () => {
    await createComment('Agreed');

    expect(await listNotifications()).toMatchObject([
      { type: 'comment', actor: { id: actor.id }, postId, excerpt: 'Agreed', isRead: false },
    ]);
    expect(await countUnread()).toBe(1);
  });

  test('causes a live event that has no content', async () => {
    await createComment();

    expect(await socket.waitForMessage('notifications.changed')).toEqual({
      type: 'notifications.changed',
      topic: `user:${author.id}`,
    });
  });

  test('is written to the socket and the log by the dev stand-in', async () => {
    await createComment('Logged');

    expect(await listPushMessages()).toMatchObject([{ body: 'Logged', data: { postId } }]);
    expect(console.log).toHaveBeenCalledWith(expect.stringContaining('"body":"Logged"'));
  });

  test("by the post's author notifies nobody", async () => {
    await author.api.createComment({ postId, text: 'My own' });

    await expectNoNotifications();
    expect(await listPushMessages()).toEqual([]);
  });

  test('notifies once when its request is repeated', async () => {
    const input = { postId, text: 'Agreed', idempotencyKey: 'key' };

    await Promise.all([actor.api.createComment(input), actor.api.createComment(input)]);

    expect(await countUnread()).toBe(1);
  });
});

describe('a follow', () => {
  test("is listed, and pushed with the follower's route", async () => {
    await followAuthor();

    expect(await listNotifications()).toMatchObject([{ type: 'follow', actor: { id: actor.id } }]);
    expect(await listPushMessages()).toMatchObject([
      {
        title: `${actor.nickname} started following you`,
        data: { postId: null, route: `/reader/${actor.id}` },
      },
    ]);
  });

  test('notifies once through follow, unfollow and follow', async () => {
    await followAuthor();
    await actor.api.unfollowReader({ userId: author.id });
    await followAuthor();

    expect(await countUnread()).toBe(1);
    expect(await listPushMessages()).toHaveLength(1);
    expect(socket.listMessages('notifications.changed')).toHaveLength(1);
  });
});

describe('visibility', () => {
  test.each([
    ['the comment is hidden', (commentId: string) => setHidden(commentId, true)],
    ['the comment is deleted', (commentId: string) => actor.api.deleteComment({ commentId })],
    ['the post is deleted', () => author.api.deletePost({ postId })],
  ])('a notification is withdrawn live when %s', async (_name, removeComment) => {
    const { id } = await createComment();

    await removeComment(id);

    await expectNoNotifications();
    await socket.flush();
    expect(socket.listMessages('notifications.changed')).toHaveLength(2);
  });

  test.each([
    ['blocks the recipient', () => actor.api.blockReader({ userId: author.id })],
    ['requests deletion', () => actor.api.requestDeletion()],
    ['is suspended', suspendActor],
  ])('a follow is withdrawn live when the follower %s', async (_name, removeActor) => {
    await followAuthor();

    await removeActor();

    await expectNoNotifications();
    await socket.flush();
    expect(socket.listMessages('notifications.changed')).toHaveLength(2);
  });

  test('a restored comment is listed again without a second push', async () => {
    const { id } = await createComment();
    await server.context.backgroundTasks.waitUntilIdle();

    await setHidden(id, true);
    await setHidden(id, false);

    expect(await countUnread()).toBe(1);
    expect(await listPushMessages()).toHaveLength(1);
  });

  test.each([
    ['is blocked', () => author.api.blockReader({ userId: actor.id })],
    ['blocks the recipient', () => actor.api.blockReader({ userId: author.id })],
    ['is suspended', suspendActor],
    ['requests deletion', () => actor.api.requestDeletion()],
  ])('an actor who %s is in no list or count', async (_name, removeActor) => {
    await createComment();
    await followAuthor();
    expect(await countUnread()).toBe(2);

    await removeActor();

    await expectNoNotifications();
  });

  test('a blocked actor causes no push', async () => {
    await author.api.blockReader({ userId: actor.id });

    await Promise.allSettled([createComment(), followAuthor()]);

    expect(await listPushMessages()).toEqual([]);
  });
});

describe('the list', () => {
  beforeEach(async () => {
    await createComment('Older');
    server.clock.advanceBy(2 * DAY_MS);
    await createComment('Newer');
  });

  test('is paged, newest first', async () => {
    const firstPage = await author.api.listNotifications({ limit: 1 });
    const secondPage = await author.api.listNotifications({ cursor: firstPage.nextCursor });

    expect(firstPage.items).toMatchObject([{ excerpt: 'Newer' }]);
    expect(secondPage).toMatchObject({ items: [{ excerpt: 'Older' }], nextCursor: null });
  });

  test('is marked as read up to maxCreatedAt, for every device', async () => {
    const [, older] = await listNotifications();
    const otherDevice = await server.signIn(author.email);

    await otherDevice.api.markNotificationsRead({ maxCreatedAt: older.createdAt });

    expect(await listNotifications()).toMatchObject([{ isRead: false }, { isRead: true }]);
    expect(await countUnread()).toBe(1);
  });

  test('is pruned after 90 days', async () => {
    server.clock.advanceBy(89 * DAY_MS);

    await server.runJobs();

    expect(await listNotifications()).toMatchObject([{ excerpt: 'Newer' }]);
  });
});
