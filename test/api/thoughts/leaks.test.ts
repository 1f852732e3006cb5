import { downloadArchive } from '../../support/downloadArchive';
import {
  createExpoToken,
  startExpoPushServer,
  type ExpoPushServer,
} from '../../support/expoPushServer';
import { createNoteChange } from '../../support/logRows';
import { startTestServer, type TestServer } from '../../support/testServer';
import { openTestSocket } from '../../support/testSocket';
import { insertFriendship } from '../posts/postFixtures';
import {
  createThoughtFixture,
  DRAFT,
  REPLY_TEXT,
  SPOILER_PATTERN,
  syncEntry,
  THOUGHT_TEXT,
} from './thoughtFixtures';

let expo: ExpoPushServer;
let server: TestServer;
let fixture: Awaited<ReturnType<typeof createThoughtFixture>>;

beforeAll(async () => {
  expo = await startExpoPushServer();
  server = await startTestServer({ ports: { push: expo.push } });
});

afterAll(async () => {
  await server.close();
  await expo.close();
});

beforeEach(async () => {
  expo.resetState();
  fixture = await createThoughtFixture(server);
});

describe('a locked thought', () => {
  const LOCKED_ERROR = {
    code: 'thought_locked',
    message: expect.not.stringMatching(SPOILER_PATTERN),
  };

  test('has no text behind its direct link', async () => {
    const { viewer, postId } = fixture;

    const thought = await viewer.api.getPost({ postId });

    expect(thought).toMatchObject({ type: 'thought', percent: 71, text: null, commentCount: 1 });
    expect(JSON.stringify(thought)).not.toMatch(SPOILER_PATTERN);
  });

  test('has no text in the Friends feed', async () => {
    const { author, viewer, postId } = fixture;
    await insertFriendship(server, author.id, viewer.id);

    const { items } = await viewer.api.listPosts({ feed: 'friends' });

    expect(items).toMatchObject([{ id: postId, text: null }]);
  });

  test("is absent from the All feed and from its book's posts", async () => {
    const { viewer, bookId, postId } = fixture;

    const pages = [await viewer.api.listPosts({}), await viewer.api.listBookPosts({ bookId })];

    expect(JSON.stringify(pages)).not.toContain(postId);
  });

  test('does not list its replies', async () => {
    const { viewer, postId } = fixture;

    await expect(viewer.api.listComments({ postId })).rejects.toMatchObject(LOCKED_ERROR);
  });

  test('accepts no reply', async () => {
    const { viewer, postId } = fixture;

    await expect(viewer.api.createComment({ postId, text: 'Who?' })).rejects.toMatchObject(
      LOCKED_ERROR,
    );
  });

  test('is not returned by a like or a report', async () => {
    const { viewer, postId, replyId } = fixture;

    const responses = [
      await viewer.api.setPostLike({ postId }),
      await viewer.api.createReport({ targetType: 'post', targetId: postId, reason: 'Spam' }),
      await viewer.api.createReport({ targetType: 'comment', targetId: replyId, reason: 'Spam' }),
    ];

    expect(JSON.stringify(responses)).not.toMatch(SPOILER_PATTERN);
  });

  test('is not in the export of a reader who liked and reported it', async () => {
    const { viewer, postId } = fixture;
    await viewer.api.setPostLike({ postId });
    await viewer.api.createReport({ targetType: 'post', targetId: postId, reason: 'Spam' });

    const { allText } = await downloadArchive(viewer);

    expect(allText).toContain(postId);
    expect(allText).not.toMatch(SPOILER_PATTERN);
  });

  test("is in its author's export, with its percent", async () => {
    const { readRows } = await downloadArchive(fixture.author);

    expect(readRows('posts')).toMatchObject([{ type: 'thought', ...DRAFT }]);
  });

  test('is locked for a moderator outside the queue', async () => {
    const moderator = await server.createReader({ role: 'moderator' });

    expect(await moderator.api.getPost({ postId: fixture.postId })).toMatchObject({ text: null });
  });

  test('is shown in full in the queue once reported', async () => {
    const { viewer, postId } = fixture;
    const moderator = await server.createReader({ role: 'moderator' });
    await viewer.api.createReport({ targetType: 'post', targetId: postId, reason: 'Spam' });

    const { items } = await moderator.api.listReportedItems({});

    expect(items.find(({ targetId }) => targetId === postId)).toMatchObject({
      versions: [{ snapshot: { text: THOUGHT_TEXT } }],
    });
  });
});

describe('live events', () => {
  test('announce a thought without its text', async () => {
    const { author, viewer, bookId } = fixture;
    const socket = await openTestSocket(server.url, {
      token: viewer.token,
      topics: [`thoughts:${bookId}`],
    });

    const { id } = await author.api.createThought({ bookId, ...DRAFT });

    expect(await socket.waitForMessage('thought.added')).toMatchObject({
      thought: { id, percent: 71, text: null },
    });
    expect(JSON.stringify(socket.messages)).not.toMatch(SPOILER_PATTERN);
  });

  test('announce a reply without its text', async () => {
    const { author, viewer, postId } = fixture;
    const socket = await openTestSocket(server.url, {
      token: viewer.token,
      topics: [`post:${postId}`],
    });

    await author.api.createComment({ postId, text: REPLY_TEXT });

    await socket.waitForMessage('post.changed');
    expect(JSON.stringify(socket.messages)).not.toMatch(SPOILER_PATTERN);
  });

  test('tell a guest nothing about thoughts', async () => {
    const { author, bookId } = fixture;
    const socket = await openTestSocket(server.url, {
      topics: [`book:${bookId}`, `thoughts:${bookId}`],
    });

    await author.api.createThought({ bookId, ...DRAFT });

    await socket.flush();
    expect(socket.messages.filter(({ type }) => type !== 'pong')).toMatchObject([
      { type: 'subscribed' },
      { error: { code: 'forbidden' } },
    ]);
  });
});

describe('notifications', () => {
  async function createReply(postId: string) {
    await syncEntry(fixture.viewer, { bookId: fixture.bookId, status: 'finished' });
    await fixture.viewer.api.createComment({ postId, text: REPLY_TEXT });
    await server.context.backgroundTasks.waitUntilIdle();
  }

  test('list a reply without quoting it', async () => {
    const { author, postId } = fixture;
    await createReply(postId);

    const { items } = await author.api.listNotifications({});

    expect(items).toMatchObject([{ type: 'reply', postId, excerpt: null }]);
  });

  test('push a reply without quoting it', async () => {
    const { author, viewer, postId } = fixture;
    await author.api.registerDeviceToken({ token: createExpoToken(), platform: 'ios' });

    await createReply(postId);

    expect(expo.acceptedMessages).toMatchObject([
      { title: `${viewer.nickname} replied to your thought`, body: 'See what they wrote.' },
    ]);
  });

  test('quote no comment on a post that is marked as a spoiler', async () => {
    const { api } = fixture.author;
    const post = await api.createPost({ type: 'review', text: THOUGHT_TEXT, isSpoiler: true });
    await createReply(post.id);

    const { items } = await api.listNotifications({});

    expect(items).toMatchObject([{ type: 'comment', excerpt: null }]);
  });
});

test("no response about thoughts depends on another reader's log", async () => {
  const { author, viewer, bookId, postId } = fixture;
  const fetchResponses = () =>
    Promise.all([
      viewer.api.listThoughts({ bookId }),
      viewer.api.getThoughtSummary({ bookId }),
      viewer.api.getPost({ postId }),
    ]);
  const expectedResponses = await fetchResponses();

  await syncEntry(author, { bookId, percent: 93, currentPage: 261 });
  await author.api.syncLog({ cursor: 0, notes: [createNoteChange({ bookId })] });

  expect(await fetchResponses()).toEqual(expectedResponses);
});
