import { hasErrorCode } from '@reading-habit/core/errors';
import { REPORT_TARGET_TYPES } from '@reading-habit/core/moderation/rules';
import {
  createAuthoredContent,
  reportTarget,
  type AuthoredContent,
} from '../../support/moderation';
import { setUpTestServer } from '../../support/setUpTestServer';
import type { TestReader } from '../../support/testServer';
import { openTestSocket } from '../../support/testSocket';

const ROUTES_BY_TYPE = {
  post: ['feed', 'bookPosts', 'postLink', 'postPhoto'],
  comment: ['comments', 'commentCount'],
  review: ['reviews', 'reviewCount', 'averageRating'],
  profile: ['profileLink', 'search', 'followers', 'followerCount', 'avatar'],
  roadmap: ['roadmapLink', 'bookRoadmaps'],
};
const ALL_ROUTES = Object.values(ROUTES_BY_TYPE).flat();

const server = setUpTestServer();
let content: AuthoredContent;
let viewer: TestReader;
let moderator: TestReader;

beforeEach(async () => {
  content = await createAuthoredContent(server);
  viewer = await server.createReader();
  moderator = await server.createReader({ role: 'moderator' });
});

async function isFound(request: Promise<unknown>) {
  try {
    await request;
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return false;
    throw error;
  }
}

/** Returns the routes by which the author's content does not reach the reader. */
async function listClosedRoutes({ api }: TestReader) {
  const { author, host, bookId, post, hostPost, photo, avatar, roadmapId } = content;
  const book = await api.getBook({ bookId });
  const followers = await api.listRelatedReaders({ userId: host.id, relation: 'followers' });
  const isOpenByRoute = {
    feed: (await api.listPosts()).items.some(({ id }) => id === post.id),
    bookPosts: (await api.listBookPosts({ bookId })).items.length > 0,
    postLink: await isFound(api.getPost({ postId: post.id })),
    postPhoto: await isFound(api.getPhoto({ photoId: photo.id })),
    comments: (await api.listComments({ postId: hostPost.id })).items.length > 0,
    commentCount: (await api.getPost({ postId: hostPost.id })).commentCount !== 0,
    reviews: (await api.listReviews({ bookId })).items.length > 0,
    reviewCount: book.reviewCount !== 0,
    averageRating: book.averageRating !== null,
    profileLink: await isFound(api.getProfile({ userId: author.id })),
    search: (await api.searchReaders({ q: author.nickname })).items.length > 0,
    followers: followers.items.length > 0,
    followerCount: (await api.getProfile({ userId: host.id })).counts.followers !== 0,
    avatar: await isFound(api.getPhoto({ photoId: avatar.id })),
    roadmapLink: await isFound(api.getSharedRoadmap({ roadmapId })),
    bookRoadmaps: (await api.listBookRoadmaps({ bookId })).items.length > 0,
  };
  return ALL_ROUTES.filter((route) => !isOpenByRoute[route]);
}

const openSocket = ({ token }: TestReader) =>
  openTestSocket(server.url, {
    token,
    topics: [`book:${content.bookId}`, `post:${content.hostPost.id}`],
  });

const suspendAuthor = () =>
  moderator.api.suspendReader({ userId: content.author.id, reason: 'Spam' });

test('public content reaches a reader by every route', async () => {
  expect(await listClosedRoutes(viewer)).toEqual([]);
});

describe.each(REPORT_TARGET_TYPES)('a %s with three reports', (targetType) => {
  beforeEach(() => reportTarget(server, content.targets[targetType], 3));

  test('reaches neither a reader nor a moderator outside the queue', async () => {
    expect(await listClosedRoutes(viewer)).toEqual(ROUTES_BY_TYPE[targetType]);
    expect(await listClosedRoutes(moderator)).toEqual(ROUTES_BY_TYPE[targetType]);
  });

  test('returns on every route after a dismissal', async () => {
    await moderator.api.decideReportedItem({ ...content.targets[targetType], action: 'dismiss' });

    expect(await listClosedRoutes(viewer)).toEqual([]);
  });
});

describe.each(['viewer', 'author'])('a block by the %s', (blockerName) => {
  let blocker: TestReader;
  let blocked: TestReader;

  beforeEach(async () => {
    const { author } = content;
    [blocker, blocked] = blockerName === 'viewer' ? [viewer, author] : [author, viewer];
    await blocker.api.blockReader({ userId: blocked.id });
  });

  test('closes every route', async () => {
    expect(await listClosedRoutes(viewer)).toEqual(ALL_ROUTES);
  });

  test('changes nothing for a third reader', async () => {
    expect(await listClosedRoutes(content.host)).toEqual([]);
  });

  test('forbids following, liking, commenting and reporting', async () => {
    const { api } = viewer;
    const postId = content.post.id;

    expect(await isFound(api.followReader({ userId: content.author.id }))).toBe(false);
    expect(await isFound(api.setPostLike({ postId }))).toBe(false);
    expect(await isFound(api.createComment({ postId, text: 'Hello' }))).toBe(false);
    expect(await isFound(api.createReport({ ...content.targets.post, reason: 'Spam' }))).toBe(
      false,
    );
  });

  test("withholds live events from the viewer's socket alone", async () => {
    const viewerSocket = await openSocket(viewer);
    const hostSocket = await openSocket(content.host);

    await content.author.api.saveReview({ bookId: content.bookId, text: 'Edited' });
    await content.author.api.createComment({ postId: content.hostPost.id, text: 'Again' });

    await hostSocket.waitForMessage('review.saved');
    await hostSocket.waitForMessage('comment.saved');
    await viewerSocket.flush();
    expect(viewerSocket.listMessages('review.saved')).toEqual([]);
    expect(viewerSocket.listMessages('comment.saved')).toEqual([]);
  });

  test('cannot be removed by the blocked reader', async () => {
    await blocked.api.unblockReader({ userId: blocker.id });

    expect(await listClosedRoutes(viewer)).toEqual(ALL_ROUTES);
  });

  test('ends when the blocker removes it', async () => {
    await blocker.api.unblockReader({ userId: blocked.id });

    expect(await listClosedRoutes(viewer)).toEqual([]);
  });
});

describe('a suspension', () => {
  test('closes every route', async () => {
    await suspendAuthor();

    expect(await listClosedRoutes(viewer)).toEqual(ALL_ROUTES);
  });

  test('closes the avatar address to a request with no token', async () => {
    await suspendAuthor();

    expect(await isFound(server.guest.getPhoto({ photoId: content.avatar.id }))).toBe(false);
  });

  test('removes the content from open screens', async () => {
    const socket = await openSocket(viewer);

    await suspendAuthor();

    const { review, comment } = content.targets;
    expect((await socket.waitForMessage('review.removed')).reviewId).toBe(review.targetId);
    expect((await socket.waitForMessage('comment.removed')).commentId).toBe(comment.targetId);
  });

  test("outlasts a dismissal of the author's reports", async () => {
    await reportTarget(server, content.targets.review, 3);
    await suspendAuthor();

    await moderator.api.decideReportedItem({ ...content.targets.review, action: 'dismiss' });

    expect(await listClosedRoutes(viewer)).toEqual(ALL_ROUTES);
  });

  test('when lifted, restores all but what reports hid', async () => {
    await reportTarget(server, content.targets.post, 3);
    await suspendAuthor();

    await moderator.api.liftSuspension({ userId: content.author.id });

    expect(await listClosedRoutes(viewer)).toEqual(ROUTES_BY_TYPE.post);
  });
});

describe('an author who requested deletion', () => {
  beforeEach(() =>
    server.context.transaction((tx) =>
      tx.db
        .updateTable('users')
        .set({ deletionRequestedAt: tx.now })
        .where('id', '=', content.author.id)
        .execute(),
    ),
  );

  test('loses their profile, reviews and photos', async () => {
    const expectedRoutes = [...ROUTES_BY_TYPE.profile, 'reviews', 'postPhoto'];

    expect(await listClosedRoutes(viewer)).toEqual(expect.arrayContaining(expectedRoutes));
  });

  test('stays on posts and comments as "deleted reader"', async () => {
    const author = { id: null, nickname: 'deleted reader' };

    expect(await viewer.api.getPost({ postId: content.post.id })).toMatchObject({ author });
    expect(await viewer.api.listComments({ postId: content.hostPost.id })).toMatchObject({
      items: [{ author }],
    });
  });
});
