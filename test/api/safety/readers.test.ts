import type { Relation } from '@reading-habit/core/follows/contract';
import { insertBook } from '../../support/insertBook';
import { createReaders } from '../../support/moderation';
import { setUpTestServer } from '../../support/setUpTestServer';
import type { TestReader } from '../../support/testServer';

const server = setUpTestServer();
let ada: TestReader;
let ben: TestReader;

beforeEach(async () => {
  [ada, ben] = await createReaders(server, 2);
});

const followReader = (follower: TestReader, { id }: TestReader) =>
  follower.api.followReader({ userId: id });

async function listRelatedIds({ api, id: userId }: TestReader, relation: Relation) {
  const { items } = await api.listRelatedReaders({ userId, relation });
  return items.map(({ id }) => id);
}

test('a profile holds the public fields and no others', async () => {
  const bookId = await insertBook(server);
  const review = await ada.api.saveReview({ bookId, text: 'Lovely' });
  await ada.api.updateAccount({ bio: 'Mostly novels' });
  await followReader(ada, ben);

  expect(await ben.api.getProfile({ userId: ada.id })).toEqual({
    id: ada.id,
    nickname: ada.nickname,
    avatarUrl: null,
    bio: 'Mostly novels',
    level: 1,
    badges: [],
    counts: { followers: 0, following: 1, friends: 0 },
    followsViewer: true,
    hidden: false,
    recentReviews: [{ ...review, book: expect.objectContaining({ title: 'Quiet Rivers' }) }],
  });
});

describe('following', () => {
  test('in one direction makes no friends, however often it is repeated', async () => {
    await Promise.all([followReader(ada, ben), followReader(ada, ben)]);

    expect(await ada.api.getFollowedIds()).toEqual({ userIds: [ben.id] });
    expect(await listRelatedIds(ben, 'followers')).toEqual([ada.id]);
    expect(await listRelatedIds(ada, 'friends')).toEqual([]);
  });

  test('in both directions at once makes friends', async () => {
    await Promise.all([followReader(ada, ben), followReader(ben, ada)]);

    expect(await listRelatedIds(ada, 'friends')).toEqual([ben.id]);
    expect(await listRelatedIds(ben, 'friends')).toEqual([ada.id]);
  });

  test('ends the friendship for both when one stops', async () => {
    await Promise.all([followReader(ada, ben), followReader(ben, ada)]);

    await ada.api.unfollowReader({ userId: ben.id });

    expect(await listRelatedIds(ben, 'friends')).toEqual([]);
    expect(await listRelatedIds(ben, 'following')).toEqual([ada.id]);
  });

  test('oneself is refused', async () => {
    await expect(followReader(ada, ada)).rejects.toMatchObject({ code: 'invalid_input' });
  });

  test('is listed in pages with no gap or repeat', async () => {
    const followers = await createReaders(server, 3);
    await Promise.all(followers.map((follower) => followReader(follower, ada)));
    const input = { userId: ada.id, relation: 'followers', limit: 2 } as const;

    const firstPage = await ben.api.listRelatedReaders(input);
    const lastPage = await ben.api.listRelatedReaders({ ...input, cursor: firstPage.nextCursor });

    const listedIds = [...firstPage.items, ...lastPage.items].map(({ id }) => id);
    expect(listedIds.sort()).toEqual(followers.map(({ id }) => id).sort());
  });
});

describe('a block', () => {
  test('ends follows both ways, even one that races with it', async () => {
    await followReader(ada, ben);

    await Promise.allSettled([followReader(ben, ada), ada.api.blockReader({ userId: ben.id })]);

    expect(await ada.api.getFollowedIds()).toEqual({ userIds: [] });
    expect(await ben.api.getFollowedIds()).toEqual({ userIds: [] });
  });

  test('is listed for the blocker alone', async () => {
    await ada.api.blockReader({ userId: ben.id });

    expect((await ada.api.listBlockedReaders()).items).toEqual([
      { id: ben.id, nickname: ben.nickname },
    ]);
    expect((await ben.api.listBlockedReaders()).items).toEqual([]);
  });

  test('of oneself is refused', async () => {
    const request = ada.api.blockReader({ userId: ada.id });

    await expect(request).rejects.toMatchObject({ code: 'invalid_input' });
  });
});

describe('nickname search', () => {
  const NICKNAMES = ['Zoë Nesbø', 'owlish', 'night_owl', 'ha ha', '책벌레', '📚📚'];

  beforeAll(() => Promise.all(NICKNAMES.map((nickname) => server.createReader({ nickname }))));

  async function searchNicknames(q: string) {
    const { items } = await ada.api.searchReaders({ q });
    return items.map(({ nickname }) => nickname);
  }

  test.each([
    ['ZOE', ['Zoë Nesbø']],
    ['nesbo', ['Zoë Nesbø']],
    ['night o', ['night_owl']],
    ['owl', ['night_owl', 'owlish']],
    ['ha', ['ha ha']],
    ['책', ['책벌레']],
    ['📚', ['📚📚']],
    ['%', []],
    ['\u200b', []],
  ])('for %j finds %j', async (query, expectedNicknames) => {
    expect(await searchNicknames(query)).toEqual(expectedNicknames);
  });

  test('follows a change of nickname', async () => {
    await ben.api.updateAccount({ nickname: 'marginalia' });

    expect(await searchNicknames(ben.nickname)).toEqual([]);
    expect(await searchNicknames('margin')).toEqual(['marginalia']);
  });
});
