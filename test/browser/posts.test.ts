import type { Page } from '@playwright/test';
import { MINUTE_MS } from '@reading-habit/core/dates';
import { insertBook } from '../support/insertBook';
import { createJpeg } from '../support/testPhotos';
import { expect, test } from './fixtures';

const TEXT = 'Two evenings long, and it will end your slump.';
const DRAFT = { type: 'recommendation', text: TEXT } as const;

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const getPostField = (page: Page) => page.getByRole('textbox', { name: 'Your post' });
const getLike = (page: Page, count: string) =>
  page.getByRole('checkbox', { name: `Like, ${count}` });

async function addTwoPhotos(page: Page) {
  const buffer = await createJpeg(800, 600);
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add photos').click();
  const files = ['1.jpg', '2.jpg'].map((name) => ({ name, mimeType: 'image/jpeg', buffer }));
  await (await fileChooser).setFiles(files);
  await expect(getButton(page, 'Remove photo 2')).toBeVisible();
}

test('a post with photos is written, liked, discussed live and deleted', async ({
  server,
  openApp,
}) => {
  const expectedLoadFailures = [/status of 404/];
  const openAsNewReader = async (path: string) =>
    openApp({ reader: await server.createReader(), path, expectedLoadFailures });

  const author = await openAsNewReader('/book/frankenstein');
  await author.getByRole('tab', { name: 'Posts' }).click();
  await getButton(author, 'Write a post').click();
  await author.getByRole('radio', { name: 'Recommendation' }).click();
  await getPostField(author).fill(TEXT);
  await addTwoPhotos(author);
  await getButton(author, 'Post').click();
  await getButton(author, TEXT).click();
  await expect(author.getByText('No comments yet')).toBeVisible();

  const visitor = await openAsNewReader('/community');
  await expect(visitor.getByRole('article')).toContainText(/Recommendation.*Frankenstein/);
  await getButton(visitor, 'Want to read').click();
  await expect(visitor.getByText('In your log')).toBeVisible();
  await getButton(visitor, 'Photo 2 of 2').click();
  const secondPhoto = visitor.getByRole('img', { name: 'Photo 2 of 2' });
  await expect(secondPhoto).toBeInViewport();
  await expect(secondPhoto).toHaveJSProperty('naturalWidth', 800);
  await getButton(visitor, 'Previous photo').click();
  await expect(visitor.getByText('Photo 1 of 2')).toBeVisible();
  await getButton(visitor, 'Close photos').click();
  await getLike(visitor, '0 likes').click();
  await getButton(visitor, '0 comments').click();
  await visitor.getByRole('textbox', { name: 'Add a comment' }).fill('It ended mine.');
  await getButton(visitor, 'Send comment').click();

  await expect(author.getByText('It ended mine.')).toBeVisible({ timeout: 5000 });
  await expect(getButton(visitor, '1 comment')).toBeVisible();
  await expect(getLike(visitor, '1 like')).toBeChecked();

  await getButton(visitor, 'Comment options').click();
  await getButton(visitor, 'Delete comment').click();
  await getButton(visitor, 'Delete').click();
  await expect(author.getByText('No comments yet')).toBeVisible();

  await getButton(author, 'Post options').click();
  await getButton(author, 'Delete post').click();
  await getButton(author, 'Delete').click();

  await expect(author.getByRole('heading', { name: 'No posts about this book yet' })).toBeVisible();
  await getButton(visitor, 'Go to Community').click();
  await expect(visitor.getByRole('heading', { name: 'No posts yet' })).toBeVisible();
  await visitor.getByRole('tab', { name: 'Friends' }).click();
  await expect(visitor.getByText('Follow readers from book pages')).toBeVisible();
  await getButton(visitor, 'Find a book').click();
  await expect(visitor).toHaveURL(/\/search$/);
});

test('returning to the Community tab loads the posts written since', async ({
  server,
  openApp,
}) => {
  const author = await server.createReader();
  const page = await openApp({ reader: await server.createReader(), path: '/community' });
  await expect(page.getByText('No posts yet')).toBeVisible();
  await page.getByRole('tab', { name: 'Home' }).click();

  await author.api.createPost(DRAFT);
  await page.clock.setFixedTime(Date.now() + MINUTE_MS);
  await page.getByRole('tab', { name: 'Community' }).click();

  await expect(page.getByText(TEXT)).toBeVisible();
});

test('a post offers to follow only an author who is not followed', async ({ server, openApp }) => {
  const author = await server.createReader({ nickname: 'Ben' });
  await author.api.createPost(DRAFT);
  const reader = await server.createReader();
  const page = await openApp({ reader, path: '/community' });
  await getButton(page, 'Follow Ben').click();
  await expect(getButton(page, 'Following Ben. Unfollow')).toBeVisible();
  await expect.poll(() => reader.api.getFollowedIds()).toEqual({ userIds: [author.id] });

  await page.reload();

  await expect(page.getByText(TEXT)).toBeVisible();
  await expect(page.getByRole('button', { name: /^Follow/ })).toBeHidden();
});

test('a draft survives a lost response and a restart, and posts once', async ({
  server,
  openApp,
}) => {
  const reader = await server.createReader();
  const page = await openApp({ reader, path: '/compose', expectedLoadFailures: [/ERR_FAILED/] });
  await page.route('**/posts', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await getPostField(page).fill(TEXT);
  await getButton(page, 'Post').click();
  await expect(page.getByText("Couldn't save")).toBeVisible();

  await page.reload();
  await expect(getPostField(page)).toHaveValue(TEXT);
  await getButton(page, 'Post').click();

  await expect(getPostField(page)).toBeHidden();
  expect((await reader.api.listPosts({})).items).toMatchObject([{ text: TEXT }]);
  await page.goto('/compose');
  await expect(getPostField(page)).toHaveValue('');
});

test('a failed upload holds the post back until its retry succeeds', async ({
  server,
  openApp,
}) => {
  const reader = await server.createReader();
  const page = await openApp({ reader, path: '/compose', expectedLoadFailures: [/ERR_FAILED/] });
  await page.route('**/photos', (route) => route.abort());
  await getPostField(page).fill(TEXT);
  await addTwoPhotos(page);
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Post', exact: true })).toBeDisabled();

  await page.unroute('**/photos');
  await getButton(page, 'Upload again').click();
  await getButton(page, 'Post').click();

  await expect(page.getByText('Posted')).toBeVisible();
  expect((await reader.api.listPosts({})).items[0].photos).toHaveLength(2);
});

test('a like shows at once, and rolls back when its request fails', async ({ server, openApp }) => {
  const reader = await server.createReader();
  await reader.api.createPost(DRAFT);
  const page = await openApp({ reader, path: '/community', expectedLoadFailures: [/ERR_FAILED/] });
  await page.route('**/like', async (route) => {
    await expect(getLike(page, '1 like')).toBeChecked();
    await route.abort();
  });

  await getLike(page, '0 likes').click();

  await expect(page.getByText("Couldn't save")).toBeVisible();
  await expect(getLike(page, '0 likes')).not.toBeChecked();
});

test('posting about a private book asks first', async ({ server, openApp }) => {
  const reader = await server.createReader();
  const bookId = await insertBook(server, { ownerId: reader.id });
  const page = await openApp({
    reader,
    path: `/book/${bookId}`,
    expectedLoadFailures: [/status of 409/],
  });
  await getButton(page, 'Write a post').click();
  await getPostField(page).fill(TEXT);

  await getButton(page, 'Post').click();
  await getButton(page, 'Share and post').click();

  await expect(page.getByText('Posted')).toBeVisible();
  const { items } = await reader.api.listPosts({});
  expect(items).toMatchObject([{ privateBook: { title: 'Quiet Rivers' } }]);
});
