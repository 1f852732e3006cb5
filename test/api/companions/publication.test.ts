import { insertBook } from '../../support/insertBook';
import { createEntryChange } from '../../support/logRows';
import { createReaders, reportTarget } from '../../support/moderation';
import { createRoadmap, publishRoadmap } from '../../support/roadmaps';
import { setUpTestServer } from '../../support/setUpTestServer';
import type { TestReader } from '../../support/testServer';

const NOT_FOUND = { code: 'not_found' };
const POST = { type: 'recommendation', text: 'Come along' } as const;

const server = setUpTestServer();
let publisher: TestReader;
let reader: TestReader;
let bookId: string;
let roadmap: { roadmapId: string };

beforeEach(async () => {
  [publisher, reader] = await createReaders(server, 2);
  bookId = await insertBook(server);
  roadmap = await publishRoadmap(publisher, [bookId, 'dracula']);
});

async function listRoadmapIds(input = { bookId }) {
  return (await server.guest.listBookRoadmaps(input)).items.map(({ id }) => id);
}

test('a guest can open a published roadmap', async () => {
  expect(await server.guest.getSharedRoadmap(roadmap)).toMatchObject({
    title: 'Gothic',
    author: { nickname: publisher.nickname },
    steps: [{ bookId }, { bookId: 'dracula' }],
  });
});

test("the publisher's log changes no response to a guest or a companion", async () => {
  await reader.api.joinRoadmap(roadmap);
  const readEveryRoute = () =>
    Promise.all([
      server.guest.getSharedRoadmap(roadmap),
      server.guest.listBookRoadmaps({ bookId }),
      reader.api.getSharedRoadmap(roadmap),
      reader.api.getJoinedRoadmaps(),
      reader.api.listCompanions(roadmap),
      reader.api.getFeaturedCompanions(roadmap),
      reader.api.suggestReaders(),
      reader.api.copyRoadmap(roadmap).then(({ steps }) => steps),
    ]);
  const responsesBefore = await readEveryRoute();

  const entries = [createEntryChange({ bookId, status: 'finished' })];
  await publisher.api.syncLog({ cursor: 0, entries });

  expect((await publisher.api.getRoadmap(roadmap)).completionPercent).toBe(50);
  expect(await readEveryRoute()).toEqual(responsesBefore);
});

test("a companion cannot use the owner's endpoints", async () => {
  await reader.api.joinRoadmap(roadmap);

  await expect(reader.api.getRoadmap(roadmap)).rejects.toMatchObject(NOT_FOUND);
  await expect(reader.api.deleteRoadmap(roadmap)).rejects.toMatchObject(NOT_FOUND);
});

test('a book pages through its published roadmaps, newest first, without private ones', async () => {
  const newer = await publishRoadmap(reader, [bookId]);
  await createRoadmap(reader, [bookId]);

  const { items, nextCursor } = await server.guest.listBookRoadmaps({ bookId, limit: 1 });

  expect(items).toMatchObject([{ id: newer.roadmapId }]);
  expect(await listRoadmapIds({ bookId, cursor: nextCursor })).toEqual([roadmap.roadmapId]);
});

test("an edit moves the roadmap between books' lists", async () => {
  const newBookId = await insertBook(server);

  await publisher.api.updateRoadmap({ ...roadmap, steps: [{ bookId: newBookId }] });

  expect(await listRoadmapIds()).toEqual([]);
  expect(await listRoadmapIds({ bookId: newBookId })).toEqual([roadmap.roadmapId]);
});

test('unpublishing closes every route', async () => {
  await reader.api.joinRoadmap(roadmap);

  await publisher.api.unpublishRoadmap(roadmap);

  for (const name of ['getSharedRoadmap', 'copyRoadmap', 'joinRoadmap', 'listCompanions']) {
    await expect(reader.api[name](roadmap)).rejects.toMatchObject(NOT_FOUND);
  }
  expect(await reader.api.getJoinedRoadmaps()).toEqual({ roadmaps: [] });
  expect(await listRoadmapIds()).toEqual([]);
});

test('publishing again restores no companion', async () => {
  await reader.api.joinRoadmap(roadmap);

  await publisher.api.unpublishRoadmap(roadmap);
  await publisher.api.publishRoadmap(roadmap);

  const expected = { isJoined: false, companionCount: 0 };
  expect(await reader.api.getSharedRoadmap(roadmap)).toMatchObject(expected);
});

test('publishing again does not unhide a reported roadmap', async () => {
  await reportTarget(server, { targetType: 'roadmap', targetId: roadmap.roadmapId }, 3);

  await publisher.api.unpublishRoadmap(roadmap);

  expect(await publisher.api.publishRoadmap(roadmap)).toMatchObject({ hidden: true });
  await expect(server.guest.getSharedRoadmap(roadmap)).rejects.toMatchObject(NOT_FOUND);
});

test('a copy is private, and outlives the original', async () => {
  await reader.api.copyRoadmap(roadmap);

  await publisher.api.deleteRoadmap(roadmap);

  expect((await reader.api.listRoadmaps()).items).toMatchObject([
    { title: 'Gothic', isPublished: false, steps: [{ bookId }, { bookId: 'dracula' }] },
  ]);
});

test('a post can attach a published roadmap', async () => {
  const { id } = await publisher.api.createPost({ ...POST, ...roadmap });

  expect(await reader.api.getPost({ postId: id })).toMatchObject(roadmap);
});

test('a post cannot attach a private roadmap', async () => {
  const input = { ...POST, ...(await createRoadmap(publisher)) };

  await expect(publisher.api.createPost(input)).rejects.toMatchObject(NOT_FOUND);
});
