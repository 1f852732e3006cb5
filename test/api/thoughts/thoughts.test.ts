import { insertBook } from '../../support/insertBook';
import { createReaders, reportTarget } from '../../support/moderation';
import { setUpTestServer } from '../../support/setUpTestServer';
import type { TestReader } from '../../support/testServer';
import { openTestSocket } from '../../support/testSocket';
import { NOT_FOUND } from '../posts/postFixtures';
import { createThoughtFixture, DRAFT, syncEntry } from './thoughtFixtures';

type Fixture = Awaited<ReturnType<typeof createThoughtFixture>>;

const INVALID_INPUT = { code: 'invalid_input' };

const server = setUpTestServer();

async function createBookWithThoughts(percents: number[]) {
  const { api } = await server.createReader();
  const bookId = await insertBook(server);
  for (const [index, percent] of percents.entries()) {
    await api.createThought({ bookId, percent, text: `${percent}% #${index}` });
  }
  return { api, bookId };
}

async function getCounts({ api }: TestReader, bookId: string) {
  return (await api.getThoughtSummary({ bookId })).counts;
}

async function eraseAccount({ api }: TestReader, input = { erasePosts: false }) {
  await api.requestDeletion(input);
  await server.runJobs();
}

function hideThought({ postId }: Fixture) {
  return reportTarget(server, { targetType: 'post', targetId: postId }, 3);
}

test('thoughts are paged by percent, and then oldest first', async () => {
  const { api, bookId } = await createBookWithThoughts([90, 20, 5, 20]);

  const firstPage = await api.listThoughts({ bookId, limit: 2 });
  const lastPage = await api.listThoughts({ bookId, limit: 2, cursor: firstPage.nextCursor ?? '' });

  const texts = [...firstPage.items, ...lastPage.items].map(({ text }) => text);
  expect(texts).toEqual(['5% #2', '20% #1', '20% #3', '90% #0']);
  expect(lastPage.nextCursor).toBeNull();
});

test('fromPercent starts the list at that percent', async () => {
  const { api, bookId } = await createBookWithThoughts([19, 20, 21]);

  const { items } = await api.listThoughts({ bookId, fromPercent: 20 });

  expect(items.map(({ percent }) => percent)).toEqual([20, 21]);
});

test("another list's cursor is refused", async () => {
  const { api, bookId } = await createBookWithThoughts([]);

  await expect(api.listThoughts({ bookId, cursor: '1799422697000_id' })).rejects.toMatchObject(
    INVALID_INPUT,
  );
});

test.each([
  { percent: -1 },
  { percent: 101 },
  { percent: 1.5 },
  { text: ' ' },
  { text: 'x'.repeat(501) },
])('invalid draft %# is refused', async (fields) => {
  const { api, bookId } = await createBookWithThoughts([]);

  await expect(api.createThought({ bookId, ...DRAFT, ...fields })).rejects.toMatchObject(
    INVALID_INPUT,
  );
});

test("a reader's own private book takes no thought", async () => {
  const { id, api } = await server.createReader();
  const bookId = await insertBook(server, { ownerId: id });

  await expect(api.createThought({ bookId, ...DRAFT })).rejects.toMatchObject(NOT_FOUND);
});

test("the summary has each percent's count and the reader's whole percent", async () => {
  const { author, viewer, bookId } = await createThoughtFixture(server);
  await author.api.createThought({ bookId, ...DRAFT, percent: 4 });
  await syncEntry(viewer, { bookId, percent: 33.7 });

  expect(await viewer.api.getThoughtSummary({ bookId })).toEqual({
    reachedPercent: 33,
    counts: [
      { percent: 4, count: 1 },
      { percent: 71, count: 1 },
    ],
  });
});

test('a retry with the same idempotency key is counted once', async () => {
  const { viewer, bookId } = await createThoughtFixture(server);
  const input = { bookId, ...DRAFT, idempotencyKey: 'draft-1' };

  await Promise.all([viewer.api.createThought(input), viewer.api.createThought(input)]);

  expect(await getCounts(viewer, bookId)).toEqual([{ percent: 71, count: 2 }]);
});

test('concurrent thoughts at one percent are all counted', async () => {
  const readers = await createReaders(server, 8);
  const bookId = await insertBook(server);

  await Promise.all(readers.map(({ api }) => api.createThought({ bookId, ...DRAFT })));

  expect(await getCounts(readers[0], bookId)).toEqual([{ percent: 71, count: 8 }]);
});

describe.each<[string, (fixture: Fixture) => Promise<unknown>]>([
  ['deleted', ({ author, postId }) => author.api.deletePost({ postId })],
  ['hidden', hideThought],
  ['erased', ({ author }) => eraseAccount(author, { erasePosts: true })],
])('a thought that is %s', (_name, removeThought) => {
  test('leaves the list and the summary', async () => {
    const fixture = await createThoughtFixture(server);
    const { viewer, bookId } = fixture;

    await removeThought(fixture);

    expect((await viewer.api.listThoughts({ bookId })).items).toEqual([]);
    expect(await getCounts(viewer, bookId)).toEqual([]);
  });

  test('is removed live', async () => {
    const fixture = await createThoughtFixture(server);
    const { viewer, bookId, postId } = fixture;
    const socket = await openTestSocket(server.url, {
      token: viewer.token,
      topics: [`thoughts:${bookId}`],
    });

    await removeThought(fixture);

    expect(await socket.waitForMessage('thought.removed')).toMatchObject({ thoughtId: postId });
  });
});

test('deleting a hidden thought does not lower the count again', async () => {
  const fixture = await createThoughtFixture(server);
  const { author, viewer, bookId, postId } = fixture;
  await viewer.api.createThought({ bookId, ...DRAFT });
  await hideThought(fixture);

  await author.api.deletePost({ postId });

  expect(await getCounts(viewer, bookId)).toEqual([{ percent: 71, count: 1 }]);
});

test('dismissing its reports counts a hidden thought again', async () => {
  const fixture = await createThoughtFixture(server);
  const moderator = await server.createReader({ role: 'moderator' });
  await hideThought(fixture);

  await moderator.api.decideReportedItem({
    targetType: 'post',
    targetId: fixture.postId,
    action: 'dismiss',
  });

  expect(await getCounts(fixture.viewer, fixture.bookId)).toEqual([{ percent: 71, count: 1 }]);
});

test("a blocked reader's thoughts leave the list and the summary", async () => {
  const { author, viewer, bookId } = await createThoughtFixture(server);
  const { id } = await viewer.api.createThought({ bookId, ...DRAFT });

  await viewer.api.blockReader({ userId: author.id });

  expect((await viewer.api.listThoughts({ bookId })).items).toMatchObject([{ id }]);
  expect(await getCounts(viewer, bookId)).toEqual([{ percent: 71, count: 1 }]);
});

test('an anonymised thought stays locked, as "deleted reader"', async () => {
  const { author, viewer, bookId } = await createThoughtFixture(server);

  await eraseAccount(author);

  expect((await viewer.api.listThoughts({ bookId })).items).toMatchObject([
    { text: null, author: { id: null, nickname: 'deleted reader' } },
  ]);
});

test('erasing an account deletes its reveals', async () => {
  const { viewer, postId } = await createThoughtFixture(server);
  await viewer.api.revealThought({ thoughtId: postId });

  await eraseAccount(viewer);

  const reveals = server.context.db.selectFrom('thoughtReveals').where('postId', '=', postId);
  expect(await reveals.selectAll().execute()).toEqual([]);
});

test("an edit sets and clears a review's spoiler flag", async () => {
  const { api, bookId } = await createBookWithThoughts([]);

  const coveredReview = await api.saveReview({ bookId, text: 'He dies', isSpoiler: true });
  const editedReview = await api.saveReview({ bookId, text: 'Moving' });

  expect([coveredReview.isSpoiler, editedReview.isSpoiler]).toEqual([true, false]);
});
