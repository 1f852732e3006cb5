import { setCommentHidden } from '@reading-habit/server/posts/commentWrites';
import { setUpTestServer } from '../../support/setUpTestServer';
import { openTestSocket } from '../../support/testSocket';
import { createPostFixture, listIds, subscribeToPost } from './postFixtures';

const server = setUpTestServer();

const setHidden = (commentId: string, isHidden: boolean) =>
  server.context.transaction((tx) => setCommentHidden(tx, commentId, isHidden));

async function createCommentFixture() {
  const { author: viewer, viewer: commenter, postId } = await createPostFixture(server);
  const comment = await commenter.api.createComment({ postId, text: 'So did I' });
  const listEvents = await subscribeToPost(server, viewer, postId);
  return { viewer, commenter, postId, comment, commentId: comment.id, listEvents };
}

test('a new comment is published with its content', async () => {
  const { commenter, postId, listEvents } = await createCommentFixture();

  const comment = await commenter.api.createComment({ postId, text: 'Twice' });

  expect(await listEvents()).toMatchObject([{ type: 'comment.saved', comment }]);
});

test('comments page newest first', async () => {
  const { viewer, postId, commentId } = await createCommentFixture();
  const newerComment = await viewer.api.createComment({ postId, text: 'Which train?' });

  const firstPage = await viewer.api.listComments({ postId, limit: 1 });
  const cursor = firstPage.nextCursor ?? undefined;
  const secondPage = await viewer.api.listComments({ postId, limit: 1, cursor });

  expect([firstPage, secondPage].map(listIds)).toEqual([[newerComment.id], [commentId]]);
});

test('a comment of 501 characters is refused', async () => {
  const { viewer, postId } = await createPostFixture(server);

  await expect(viewer.api.createComment({ postId, text: 'a'.repeat(501) })).rejects.toMatchObject({
    code: 'invalid_input',
  });
});

test('concurrent requests with one idempotency key comment once', async () => {
  const { viewer, postId } = await createPostFixture(server);
  const input = { postId, text: 'Once', idempotencyKey: 'key' };

  await Promise.all([1, 2, 3, 4].map(() => viewer.api.createComment(input)));

  expect((await viewer.api.listComments({ postId })).items).toHaveLength(1);
});

test('the stored count stays right under racing comments, hiding and deletion', async () => {
  const { viewer, commenter, postId, commentId } = await createCommentFixture();

  await Promise.all([
    ...['a', 'b', 'c'].flatMap((text) =>
      [viewer, commenter].map(({ api }) => api.createComment({ postId, text })),
    ),
    setHidden(commentId, true),
    setHidden(commentId, true),
    commenter.api.deleteComment({ commentId }),
  ]);

  const query = server.context.db.selectFrom('posts').select('commentCount');
  expect(await query.where('id', '=', postId).execute()).toEqual([{ commentCount: 6 }]);
});

test("a guest cannot subscribe to a post's topic", async () => {
  const socket = await openTestSocket(server.url, { topics: ['post:any'] });

  expect(socket.listMessages('error')).toMatchObject([{ error: { code: 'forbidden' } }]);
});

describe.each(['hidden', 'deleted'])('a %s comment', (state) => {
  let fixture: Awaited<ReturnType<typeof createCommentFixture>>;
  beforeAll(async () => {
    fixture = await createCommentFixture();
    const { commenter, commentId } = fixture;
    if (state === 'hidden') await setHidden(commentId, true);
    else await commenter.api.deleteComment({ commentId });
  });

  test('is not listed', async () => {
    expect(listIds(await fixture.viewer.api.listComments({ postId: fixture.postId }))).toEqual([]);
  });

  test('is not counted', async () => {
    expect((await fixture.viewer.api.getPost({ postId: fixture.postId })).commentCount).toBe(0);
  });

  test('is published as removed', async () => {
    const { commentId, listEvents } = fixture;

    expect(await listEvents()).toMatchObject([{ type: 'comment.removed', commentId }]);
  });
});

test('a hidden comment is marked for its author', async () => {
  const { commenter, postId, commentId } = await createCommentFixture();

  await setHidden(commentId, true);

  expect((await commenter.api.listComments({ postId })).items).toMatchObject([{ hidden: true }]);
});

test('a restored comment is published again', async () => {
  const { comment, listEvents } = await createCommentFixture();
  await setHidden(comment.id, true);

  await setHidden(comment.id, false);

  expect((await listEvents()).at(-1)).toMatchObject({ type: 'comment.saved', comment });
});
