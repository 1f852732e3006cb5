import { randomUUID } from 'node:crypto';
import type { Push } from '@reading-habit/server/ports';
import { LOG_BOOK_ID as bookId } from '../../support/logRows';
import { setUpTestServer } from '../../support/setUpTestServer';
import { populateAccount, POSTED_TEXT } from './populateAccount';
import { findPhotoFiles, findTablesContaining, listTableNames } from './storedData';

/** A new table belongs either here, with its reason, or in `populateAccount`. */
const EXEMPT_TABLES = [
  // The catalogue and the server's own state.
  'bookIsbns',
  'bookOtherTitles',
  'catalogueFiles',
  'catalogueState',
  'coverRequests',
  'coverService',
  'curationBooks',
  'deferredRecords',
  'diskProbe',
  'jobSchedule',
  'mergedRecords',
  'searchWords',
  // Totals over all readers, which the tests below check through the API.
  'reviewTotals',
  'thoughtCounts',
  // Keyed hashes that expire within a day. Erasing them would reset the sign-in limits.
  'signInCodes',
  'signInCounters',
  // Has rows only during an import. inFlight.test.ts covers it.
  'importBatches',
];
/** On SQLite, the search index is several tables. */
const SEARCH_INDEX_PREFIX = 'searchDocuments';

const DELETED_AUTHOR = { id: null, nickname: 'deleted reader', avatarUrl: null };

const acceptingPush: Push = {
  sendMessages: async (messages) =>
    messages.map(({ to }) => ({ token: to, status: 'accepted', receiptId: randomUUID() })),
  getReceipts: async () => new Map(),
};

function setUpAccount() {
  const server = setUpTestServer({ ports: { push: acceptingPush } });
  const account = {} as Awaited<ReturnType<typeof populateAccount>>;
  beforeAll(async () => {
    Object.assign(account, await populateAccount(server));
  });
  return { server, account };
}

describe('before erasure', () => {
  const { server, account } = setUpAccount();

  test("every table holds the reader's data, unless it is exempt", async () => {
    const expectedNames = (await listTableNames(server)).filter(
      (name) => !EXEMPT_TABLES.includes(name) && !name.startsWith(SEARCH_INDEX_PREFIX),
    );

    expect(await findTablesContaining(server, account.personalValues)).toEqual(expectedNames);
  });

  test("each of the reader's photos has two files", async () => {
    expect(await findPhotoFiles(server, account.photoIds)).toHaveLength(
      2 * account.photoIds.length,
    );
  });
});

/** Erases a populated account, and declares the tests that hold for either `erasePosts`. */
function setUpErasure(input: { erasePosts?: boolean }) {
  const { server, account } = setUpAccount();
  beforeAll(async () => {
    await account.reader.api.requestDeletion(input);
    await server.runJobs();
  });

  test("no cell holds the reader's id, email, nickname, private text or photo ids", async () => {
    expect(await findTablesContaining(server, account.personalValues)).toEqual([]);
  });

  test('the same job run deletes the photo files, reported ones included', async () => {
    expect(await findPhotoFiles(server, account.photoIds)).toEqual([]);
  });

  test("the cover of the reader's curation is still served", async () => {
    const cover = await server.guest.getPhoto({ photoId: account.coverPhotoId });

    expect(cover.byteLength).toBeGreaterThan(0);
  });

  test("a book's totals count the other reader alone", async () => {
    expect(await server.guest.getBook({ bookId })).toMatchObject({
      readerCount: 1,
      averageProgress: 10,
      reviewCount: 1,
      averageRating: 5,
    });
  });

  test("the friend's roadmap has one companion left", async () => {
    const { companionCount } = await server.guest.getSharedRoadmap(account.friendRoadmap);

    expect(companionCount).toBe(1);
  });

  test("the friend's copy of a roadmap keeps its hand-added book", async () => {
    const roadmap = await account.friend.api.getRoadmap({ roadmapId: account.copiedRoadmap.id });

    expect(roadmap.steps).toEqual(account.copiedRoadmap.steps);
  });

  test('the friend has no follower left', async () => {
    const { counts } = await account.friend.api.getProfile({ userId: account.friend.id });

    expect(counts).toEqual({ followers: 0, following: 0, friends: 0 });
  });

  return { server, account };
}

describe('erasure by default', () => {
  const { account } = setUpErasure({});

  test('a post stays without its author and photos', async () => {
    expect(await account.friend.api.getPost({ postId: account.post.id })).toMatchObject({
      text: POSTED_TEXT,
      author: DELETED_AUTHOR,
      photos: [],
      likeCount: 1,
      commentCount: 1,
    });
  });

  test("the friend's post keeps the comment and loses the like", async () => {
    const post = await account.friend.api.getPost({ postId: account.friendPost.id });

    expect(post).toMatchObject({ commentCount: 1, likeCount: 0 });
  });

  test('a reported post that stays is still in the moderation queue', async () => {
    const { items } = await account.moderator.api.listReportedItems();

    expect(items.find(({ targetId }) => targetId === account.post.id)).toMatchObject({
      author: DELETED_AUTHOR,
      versions: [{ isCurrent: true, reports: [{ reason: 'Spam' }] }],
    });
  });
});

describe('erasure with erasePosts', () => {
  const { server, account } = setUpErasure({ erasePosts: true });

  test('no cell holds the text of a post, thought or comment', async () => {
    expect(await findTablesContaining(server, [POSTED_TEXT])).toEqual([]);
  });

  test("the friend's post loses the comment and the like", async () => {
    const post = await account.friend.api.getPost({ postId: account.friendPost.id });

    expect(post).toMatchObject({ commentCount: 0, likeCount: 0 });
  });

  test("a book's thought counts omit the reader's thought", async () => {
    const { counts } = await account.friend.api.getThoughtSummary({ bookId });

    expect(counts).toEqual([{ percent: 99, count: 1 }]);
  });
});
