import { readdir } from 'node:fs/promises';
import { getPhotoDirectory } from '@reading-habit/production/diskPhotoStore';
import { setPostHidden } from '@reading-habit/server/posts/postWrites';
import { setUpTestServer } from '../../support/setUpTestServer';
import {
  createPostFixture,
  fetchStatus,
  listIds,
  NOT_FOUND,
  subscribeToPost,
} from './postFixtures';

type Fixture = Awaited<ReturnType<typeof createPostFixture>>;

const server = setUpTestServer();

const setHidden = (postId: string, isHidden: boolean) =>
  server.context.transaction((tx) => setPostHidden(tx, postId, isHidden));

const insertBlock = (userId: string, blockedUserId: string) =>
  server.context.transaction((tx) =>
    tx.db.insertInto('blocks').values({ userId, blockedUserId, createdAt: tx.now }).execute(),
  );

const REMOVALS = {
  hidden: ({ postId }: Fixture) => setHidden(postId, true),
  deleted: ({ author, postId }: Fixture) => author.api.deletePost({ postId }),
  blocked: ({ author, viewer }: Fixture) => insertBlock(author.id, viewer.id),
};

describe.each(['hidden', 'deleted', 'blocked'] as const)('a %s post', (state) => {
  let fixture: Fixture;
  beforeAll(async () => {
    fixture = await createPostFixture(server);
    await fixture.viewer.api.createComment({ postId: fixture.postId, text: 'So did I' });
    await REMOVALS[state](fixture);
  });

  test('is in no list', async () => {
    const { viewer, bookId, postId } = fixture;

    const pages = [
      await viewer.api.listPosts({ feed: 'all' }),
      await viewer.api.listPosts({ feed: 'friends' }),
      await viewer.api.listBookPosts({ bookId }),
    ];

    expect(pages.flatMap(listIds)).not.toContain(postId);
  });

  test.each(['getPost', 'listComments', 'setPostLike'] as const)(
    'is not found by %s',
    async (endpointName) => {
      const request = fixture.viewer.api[endpointName]({ postId: fixture.postId });

      await expect(request).rejects.toMatchObject(NOT_FOUND);
    },
  );

  test('accepts no comment', async () => {
    const request = fixture.viewer.api.createComment({ postId: fixture.postId, text: 'Hello?' });

    await expect(request).rejects.toMatchObject(NOT_FOUND);
  });
});

test("a post's photo is not served without a token", async () => {
  const { photo } = await createPostFixture(server);

  await expect(server.guest.getPhoto({ photoId: photo.id })).rejects.toMatchObject(NOT_FOUND);
});

test.each(['hidden', 'deleted', 'blocked'] as const)(
  "a %s post's photo stops being served",
  async (state) => {
    const fixture = await createPostFixture(server);
    expect(await fetchStatus(server, fixture.viewer, fixture.photo.url)).toBe(200);

    await REMOVALS[state](fixture);

    expect(await fetchStatus(server, fixture.viewer, fixture.photo.url)).toBe(404);
    expect(await fetchStatus(server, fixture.viewer, fixture.photo.smallUrl)).toBe(404);
  },
);

test.each(['hidden', 'deleted'] as const)('a %s post is published as removed', async (state) => {
  const fixture = await createPostFixture(server);
  const listEvents = await subscribeToPost(server, fixture.viewer, fixture.postId);

  await REMOVALS[state](fixture);

  expect(await listEvents()).toMatchObject([{ type: 'post.removed', postId: fixture.postId }]);
});

test("a deleted post's comments and photo files are erased", async () => {
  const { author, viewer, postId, photo } = await createPostFixture(server);
  await viewer.api.createComment({ postId, text: 'So did I' });

  await author.api.deletePost({ postId });
  await server.runJobs();

  const { db, config } = server.context;
  const comments = db.selectFrom('comments').select('id').where('postId', '=', postId);
  expect(await comments.execute()).toEqual([]);
  expect((await readdir(getPhotoDirectory(config.dataDirectory))).join()).not.toContain(photo.id);
});

test('a hidden post is marked for its author', async () => {
  const { author, postId } = await createPostFixture(server);

  await setHidden(postId, true);

  expect(await author.api.getPost({ postId })).toMatchObject({ hidden: true, photos: [] });
});

test("an author's comment on their hidden post reaches no socket", async () => {
  const { author, viewer, postId } = await createPostFixture(server);
  await setHidden(postId, true);
  const listEvents = await subscribeToPost(server, viewer, postId);

  await author.api.createComment({ postId, text: 'Still here' });

  expect(await listEvents()).toEqual([]);
});

test('a restored post is published, and returns with its photos', async () => {
  const { viewer, post, postId } = await createPostFixture(server);
  await setHidden(postId, true);
  const listEvents = await subscribeToPost(server, viewer, postId);

  await setHidden(postId, false);

  expect(await listEvents()).toMatchObject([{ type: 'post.restored', postId }]);
  expect(await viewer.api.getPost({ postId })).toEqual(post);
});

test("a third reader's comment does not reach a socket that the post's author blocked", async () => {
  const { author, viewer, postId } = await createPostFixture(server);
  const listEvents = await subscribeToPost(server, viewer, postId);
  await insertBlock(author.id, viewer.id);

  await (await server.createReader()).api.createComment({ postId, text: 'Which train?' });

  expect(await listEvents()).toEqual([]);
});
