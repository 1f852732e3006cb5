import type { FeedName } from '@reading-habit/core/posts/contract';
import { createId } from '@reading-habit/server/db/ids';
import fc from 'fast-check';
import { setUpTestServer } from '../../support/setUpTestServer';
import type { TestReader } from '../../support/testServer';
import { createPostFixture, DRAFT, insertFriendship, listIds, NOT_FOUND } from './postFixtures';

const server = setUpTestServer();

async function listWholeFeed(reader: TestReader, feed: FeedName, limit: number) {
  const postIds: string[] = [];
  let cursor: string | undefined;
  do {
    const page = await reader.api.listPosts({ feed, limit, cursor });
    postIds.push(...listIds(page));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return postIds;
}

test('the Friends feed omits a reader who does not follow back', async () => {
  const { author } = await createPostFixture(server);
  const follower = await server.createReader();
  const follow = { userId: follower.id, followeeId: author.id, createdAt: 0 };
  await server.context.transaction((tx) => tx.db.insertInto('follows').values(follow).execute());

  expect(listIds(await follower.api.listPosts({ feed: 'friends' }))).toEqual([]);
});

test("a book's list holds its own posts alone", async () => {
  const { viewer, bookId, postId } = await createPostFixture(server);
  await createPostFixture(server);

  expect(listIds(await viewer.api.listBookPosts({ bookId }))).toEqual([postId]);
});

test("an unknown book's list is not found", async () => {
  const reader = await server.createReader();

  await expect(reader.api.listBookPosts({ bookId: 'unknown' })).rejects.toMatchObject(NOT_FOUND);
});

// 70 posts exceed what the Friends feed scans for six friends, so it must merge their posts.
test.each([
  ['all', 0],
  ['friends', 0],
  ['friends', 70],
] as const)(
  'paging feed "%s" past %i more posts of an unfollowed reader yields each visible post once, newest first',
  async (feed, unfollowedPostCount) => {
    const viewer = await server.createReader();
    const unfollowedReader = await server.createReader();
    const friends = await Promise.all(Array.from({ length: 6 }, () => server.createReader()));
    for (const friend of friends) await insertFriendship(server, viewer.id, friend.id);
    // Few distinct times, so that ties fall on page boundaries.
    const postArbitrary = fc.record({
      userId: fc.constantFrom(unfollowedReader.id, ...friends.map(({ id }) => id)),
      createdAt: fc.integer({ min: 1, max: 8 }),
      hidden: fc.constantFrom<0 | 1>(0, 0, 0, 1),
    });

    const unfollowedPosts = Array(unfollowedPostCount).fill({
      userId: unfollowedReader.id,
      createdAt: 7,
      hidden: 0,
    });

    const property = fc.asyncProperty(
      fc.array(postArbitrary, { minLength: 10, maxLength: 30 }),
      fc.integer({ min: 1, max: 4 }),
      async (posts, limit) => {
        const rows = [...posts, ...unfollowedPosts].map((post) => ({
          ...DRAFT,
          ...post,
          id: createId(),
        }));
        await server.context.transaction(async (tx) => {
          await tx.db.deleteFrom('posts').execute();
          await tx.db.insertInto('posts').values(rows).execute();
        });
        const expectedIds = rows
          .filter(
            ({ hidden, userId }) => !hidden && (feed === 'all' || userId !== unfollowedReader.id),
          )
          .reverse()
          .sort((left, right) => right.createdAt - left.createdAt)
          .map(({ id }) => id);

        expect(await listWholeFeed(viewer, feed, limit)).toEqual(expectedIds);
      },
    );

    await fc.assert(property, { seed: 4, numRuns: 12 });
  },
);
