import { MAX_FEATURED_COMPANIONS, MAX_JOINED_ROADMAPS } from '@reading-habit/core/companions/rules';
import { createEntryChange } from '../../support/logRows';
import { createReaders, reportTarget } from '../../support/moderation';
import { publishRoadmap } from '../../support/roadmaps';
import { setUpTestServer } from '../../support/setUpTestServer';
import type { TestReader } from '../../support/testServer';

const server = setUpTestServer();
let publisher: TestReader;
let companion: TestReader;
let viewer: TestReader;
let roadmap: { roadmapId: string };

beforeEach(async () => {
  [publisher, companion, viewer] = await createReaders(server, 3);
  roadmap = await publishRoadmap(publisher, ['frankenstein', 'dracula']);
  await companion.api.joinRoadmap(roadmap);
  server.clock.advanceBy(1000);
  await viewer.api.joinRoadmap(roadmap);
});

function logBooks({ api }: TestReader, statusByBookId: object) {
  const entries = Object.entries(statusByBookId).map(([bookId, status]) =>
    createEntryChange({ bookId, status, updatedAt: server.clock.now() }),
  );
  return api.syncLog({ cursor: 0, entries });
}

async function findCompanion(userId = companion.id) {
  return (await viewer.api.listCompanions(roadmap)).items.find(({ id }) => id === userId);
}

const getCompanionCount = async () => (await viewer.api.getSharedRoadmap(roadmap)).companionCount;

test.each([
  [{}, 0],
  [{ frankenstein: 'dropped', emma: 'reading' }, 0],
  [{ frankenstein: 'finished' }, 1],
  [{ dracula: 'reading' }, 1],
  [{ frankenstein: 'finished', dracula: 'finished' }, null],
])('a log of %j is shared as stepIndex %s alone', async (statusByBookId, stepIndex) => {
  await logBooks(companion, statusByBookId);

  const { id, nickname } = companion;
  expect(await findCompanion()).toEqual({ id, nickname, avatarUrl: null, stepIndex });
});

describe('a book added after a companion joined', () => {
  beforeEach(async () => {
    await logBooks(companion, { emma: 'reading' });
    server.clock.advanceBy(1000);
    await publisher.api.appendRoadmapStep({ ...roadmap, bookId: 'emma' });
  });

  test('reveals nothing of their earlier log', async () => {
    expect(await findCompanion()).toMatchObject({ stepIndex: 0 });
  });

  test('counts once they log it again', async () => {
    await logBooks(companion, { emma: 'reading' });

    expect(await findCompanion()).toMatchObject({ stepIndex: 2 });
  });
});

test('a publisher who has not joined neither sees steps nor shows one', async () => {
  await expect(publisher.api.listCompanions(roadmap)).rejects.toMatchObject({ code: 'forbidden' });
  expect(await findCompanion(publisher.id)).toBeUndefined();
});

test('a publisher who joins shows their step', async () => {
  await logBooks(publisher, { frankenstein: 'finished' });
  await publisher.api.joinRoadmap(roadmap);

  expect(await findCompanion(publisher.id)).toMatchObject({ stepIndex: 1 });
});

test("the publisher of a hidden roadmap sees no companion's step", async () => {
  await publisher.api.joinRoadmap(roadmap);

  await reportTarget(server, { targetType: 'roadmap', targetId: roadmap.roadmapId }, 3);

  const expected = { code: 'forbidden' };
  await expect(publisher.api.listCompanions(roadmap)).rejects.toMatchObject(expected);
  await expect(publisher.api.getFeaturedCompanions(roadmap)).rejects.toMatchObject(expected);
});

test('leaving ends the sharing in both directions', async () => {
  await companion.api.leaveRoadmap(roadmap);

  expect(await findCompanion()).toBeUndefined();
  await expect(companion.api.listCompanions(roadmap)).rejects.toMatchObject({ code: 'forbidden' });
});

test('concurrent repeated joins and leaves count once each', async () => {
  await Promise.all(
    [1, 2, 3].flatMap(() => [
      publisher.api.joinRoadmap(roadmap),
      companion.api.leaveRoadmap(roadmap),
      viewer.api.joinRoadmap(roadmap),
    ]),
  );

  expect(await getCompanionCount()).toBe(2);
});

test.each(['viewer', 'publisher'])('a companion who blocks the %s is not shown', async (name) => {
  await companion.api.blockReader({ userId: { viewer, publisher }[name].id });

  expect(await findCompanion()).toBeUndefined();
  expect(await viewer.api.getFeaturedCompanions(roadmap)).toEqual({ companions: [] });
});

test('companions are paged, latest to join first', async () => {
  const firstPage = await viewer.api.listCompanions({ ...roadmap, limit: 1 });
  const lastPage = await viewer.api.listCompanions({ ...roadmap, cursor: firstPage.nextCursor });

  expect(firstPage.items).toMatchObject([{ id: viewer.id }]);
  expect(lastPage).toMatchObject({ items: [{ id: companion.id }], nextCursor: null });
});

test('a friend is featured ahead of later companions', async () => {
  await viewer.api.followReader({ userId: companion.id });
  await companion.api.followReader({ userId: viewer.id });
  const laterReaders = await createReaders(server, MAX_FEATURED_COMPANIONS + 1);
  await Promise.all(laterReaders.map(({ api }) => api.joinRoadmap(roadmap)));

  const { companions } = await viewer.api.getFeaturedCompanions(roadmap);

  expect(companions).toHaveLength(MAX_FEATURED_COMPANIONS);
  expect(companions[0].id).toBe(companion.id);
});

test('a reader cannot join more than MAX_JOINED_ROADMAPS', async () => {
  for (let count = 0; count < MAX_JOINED_ROADMAPS; count++) {
    await publisher.api.joinRoadmap(await publishRoadmap(viewer, ['emma']));
  }

  const expected = { code: 'limit_exceeded' };
  await expect(publisher.api.joinRoadmap(roadmap)).rejects.toMatchObject(expected);
});

describe('account deletion', () => {
  test("hides a companion's step at once", async () => {
    await companion.api.requestDeletion();

    expect(await findCompanion()).toBeUndefined();
  });

  test('corrects companionCount with the next job run', async () => {
    await companion.api.requestDeletion();
    await server.runJobs();

    expect(await getCompanionCount()).toBe(1);
  });

  test("removes a publisher's roadmap from its companions at once", async () => {
    await publisher.api.requestDeletion();

    expect(await viewer.api.getJoinedRoadmaps()).toEqual({ roadmaps: [] });
  });
});
