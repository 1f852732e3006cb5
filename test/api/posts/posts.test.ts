import { insertBook } from '../../support/insertBook';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createPostFixture, DRAFT, listIds, NOT_FOUND, uploadPhoto } from './postFixtures';

const server = setUpTestServer();

describe('creating a post', () => {
  test('shows others its author, book and photos', async () => {
    const { author, viewer, postId, bookId, photo } = await createPostFixture(server);

    expect(await viewer.api.getPost({ postId })).toMatchObject({
      ...DRAFT,
      author: { nickname: author.nickname },
      book: { id: bookId, title: 'Quiet Rivers' },
      photos: [photo],
    });
  });

  test('keeps the photos in the given order', async () => {
    const author = await server.createReader();
    const photos = [await uploadPhoto(author), await uploadPhoto(author)].reverse();

    const post = await author.api.createPost({ ...DRAFT, photoIds: photos.map(({ id }) => id) });

    expect(post.photos).toEqual(photos);
  });

  test.each([
    ['2,000 emoji', '👩‍👩‍👧‍👦'.repeat(2000)],
    ['markup and line breaks', '<b>bold</b>\n\n"quoted" & more'],
  ])('stores %s unchanged', async (_name, text) => {
    const author = await server.createReader();

    expect(await author.api.createPost({ ...DRAFT, text })).toMatchObject({ text });
  });

  test.each([
    ['blank text', { text: ' \n ' }, 'text'],
    ['invisible text', { text: '\u200b' }, 'text'],
    ['2,001 characters', { text: 'a'.repeat(2001) }, 'text'],
    ['five photos', { photoIds: ['a', 'b', 'c', 'd', 'e'] }, 'photoIds'],
    ['a repeated photo', { photoIds: ['a', 'a'] }, 'photoIds'],
  ])('refuses %s and names the field', async (_name, fields, fieldName) => {
    const author = await server.createReader();

    await expect(author.api.createPost({ ...DRAFT, ...fields })).rejects.toMatchObject({
      code: 'invalid_input',
      message: expect.stringContaining(fieldName),
    });
  });

  test("refuses another reader's photo and posts nothing", async () => {
    const author = await server.createReader();
    const photo = await uploadPhoto(await server.createReader());
    const bookId = await insertBook(server);

    const request = author.api.createPost({ ...DRAFT, bookId, photoIds: [photo.id] });

    await expect(request).rejects.toMatchObject(NOT_FOUND);
    expect(listIds(await author.api.listBookPosts({ bookId }))).toEqual([]);
  });

  test('posts once for concurrent requests with one idempotency key', async () => {
    const author = await server.createReader();
    const bookId = await insertBook(server);
    const photoIds = [(await uploadPhoto(author)).id];
    const input = { ...DRAFT, bookId, photoIds, idempotencyKey: 'key' };

    const posts = await Promise.all([1, 2, 3, 4].map(() => author.api.createPost(input)));

    const { items } = await author.api.listBookPosts({ bookId });
    expect(items).toHaveLength(1);
    expect(posts).toEqual(Array(4).fill(items[0]));
  });

  test('scopes an idempotency key to its reader', async () => {
    const input = { ...DRAFT, idempotencyKey: 'shared-key' };
    const firstPost = await (await server.createReader()).api.createPost(input);

    const secondPost = await (await server.createReader()).api.createPost(input);

    expect(secondPost.id).not.toBe(firstPost.id);
  });
});

describe('a private book in a post', () => {
  async function createPrivateBook() {
    const author = await server.createReader();
    return { author, bookId: await insertBook(server, { ownerId: author.id, pageCount: 312 }) };
  }

  test('needs confirmation', async () => {
    const { author, bookId } = await createPrivateBook();

    await expect(author.api.createPost({ ...DRAFT, bookId })).rejects.toMatchObject({
      code: 'confirmation_required',
    });
  });

  test('shares its title and authors alone', async () => {
    const { author, bookId } = await createPrivateBook();
    const { id } = await author.api.createPost({ ...DRAFT, bookId, sharePrivateBook: true });

    const post = await (await server.createReader()).api.getPost({ postId: id });

    expect(post.privateBook).toEqual({ title: 'Quiet Rivers', authors: ['M. Holt'] });
    expect(JSON.stringify(post)).not.toContain(bookId);
  });
});

describe('a like', () => {
  test('is marked for its reader alone', async () => {
    const { author, viewer, postId } = await createPostFixture(server);

    await viewer.api.setPostLike({ postId, isLiked: true });

    expect(await viewer.api.getPost({ postId })).toMatchObject({ likeCount: 1, isLiked: true });
    expect(await author.api.getPost({ postId })).toMatchObject({ likeCount: 1, isLiked: false });
  });

  test('is withdrawn once, however often that is requested', async () => {
    const { viewer, postId } = await createPostFixture(server);
    await viewer.api.setPostLike({ postId, isLiked: true });
    await viewer.api.setPostLike({ postId, isLiked: false });

    const likeState = await viewer.api.setPostLike({ postId, isLiked: false });

    expect(likeState).toEqual({ likeCount: 0, isLiked: false });
  });

  test('counts each reader once under concurrent repeats', async () => {
    const { viewer, postId } = await createPostFixture(server);
    const readers = await Promise.all(Array.from({ length: 8 }, () => server.createReader()));

    await Promise.all(
      [...readers, ...readers, ...readers].map(({ api }) => api.setPostLike({ postId })),
    );

    expect(await viewer.api.getPost({ postId })).toMatchObject({ likeCount: 8 });
  });

  test('leaves the count equal to the likes after racing withdrawals', async () => {
    const { postId } = await createPostFixture(server);
    const readers = await Promise.all(Array.from({ length: 8 }, () => server.createReader()));

    await Promise.all(
      readers.flatMap(({ api }) =>
        [true, false, true, false, true].map((isLiked) => api.setPostLike({ postId, isLiked })),
      ),
    );

    const posts = await Promise.all(readers.map(({ api }) => api.getPost({ postId })));
    expect(posts[0]?.likeCount).toBe(posts.filter(({ isLiked }) => isLiked).length);
  });
});
