import { setUpTestServer } from '../../support/setUpTestServer';
import { createPostFixture, DRAFT, fetchStatus, NOT_FOUND } from './postFixtures';

const DELETED_READER = { id: null, nickname: 'deleted reader', avatarUrl: null };

const server = setUpTestServer();

/** Erases an author who also liked and commented on the viewer's post. */
async function createErasedFixture(mode: 'anonymise' | 'delete') {
  const { author, viewer, postId, photo } = await createPostFixture(server);
  const { id: viewerPostId } = await viewer.api.createPost(DRAFT);
  await author.api.setPostLike({ postId: viewerPostId });
  await author.api.createComment({ postId: viewerPostId, text: 'So did I' });
  await author.api.requestDeletion({ erasePosts: mode === 'delete' });
  await server.runJobs();
  return { viewer, api: viewer.api, erasedPostId: postId, viewerPostId, photo };
}

describe.each(['anonymise', 'delete'] as const)('mode "%s"', (mode) => {
  test("withdraws the reader's likes", async () => {
    const { api, viewerPostId } = await createErasedFixture(mode);

    expect(await api.getPost({ postId: viewerPostId })).toMatchObject({ likeCount: 0 });
  });

  test("stops serving the reader's photos", async () => {
    const { viewer, photo } = await createErasedFixture(mode);

    expect(await fetchStatus(server, viewer, photo.url)).toBe(404);
  });
});

test('an anonymised post stays as "deleted reader", without photos', async () => {
  const { api, erasedPostId } = await createErasedFixture('anonymise');

  const post = await api.getPost({ postId: erasedPostId });

  expect(post).toMatchObject({ ...DRAFT, author: DELETED_READER, photos: [] });
});

test('an anonymised comment stays as "deleted reader"', async () => {
  const { api, viewerPostId } = await createErasedFixture('anonymise');

  const { items } = await api.listComments({ postId: viewerPostId });

  expect(items).toMatchObject([{ text: 'So did I', author: DELETED_READER }]);
});

test('mode "delete" removes the posts', async () => {
  const { api, erasedPostId } = await createErasedFixture('delete');

  await expect(api.getPost({ postId: erasedPostId })).rejects.toMatchObject(NOT_FOUND);
});

test('mode "delete" removes the comments from other readers\' posts', async () => {
  const { api, viewerPostId } = await createErasedFixture('delete');

  expect(await api.getPost({ postId: viewerPostId })).toMatchObject({ commentCount: 0 });
});
