import type { Page } from '@playwright/test';
import { createAuthoredContent, createReaders, reportTarget } from '../support/moderation';
import type { TestServer } from '../support/testServer';
import { expect, test } from './fixtures';
import { pressButton } from './locators';

const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
const getArticle = (page: Page, hasText: string) => page.getByRole('article').filter({ hasText });

test('the third report hides a post, and a moderator dismisses the reports', async ({
  server,
  openApp,
}) => {
  const { targets } = await createAuthoredContent(server);
  await reportTarget(server, targets.post, 2);
  const readerPage = await openApp({ reader: await server.createReader(), path: '/community' });

  await pressButton(getArticle(readerPage, 'A post'), 'Post options');
  await pressButton(readerPage, 'Report post');
  await readerPage.getByRole('radio', { name: 'Spoilers' }).click();
  await readerPage.getByRole('textbox', { name: 'Details' }).fill('the whole ending');
  await pressButton(readerPage, 'Send report');

  await expect(getArticle(readerPage, 'A host post')).toBeVisible();
  await expect(getArticle(readerPage, 'A post')).toBeHidden();

  const moderatorPage = await openApp({ reader: await server.createReader({ role: 'moderator' }) });
  await openTab(moderatorPage, 'Moderation');
  const queueCard = getArticle(moderatorPage, 'A post');
  await expect(queueCard).toContainText('3 reports');
  await expect(queueCard).toContainText('Spoilers: the whole ending');
  await expect(queueCard.getByAltText('Reported photo')).toHaveJSProperty('naturalWidth', 64);

  await pressButton(queueCard, 'Dismiss');
  await pressButton(moderatorPage, 'Dismiss reports');
  await expect(moderatorPage.getByText('Nothing to review')).toBeVisible();
  await readerPage.reload();
  await expect(getArticle(readerPage, 'A post')).toBeVisible();
});

test('a moderator suspends an author, hides their comment and reverses both', async ({
  server,
  openApp,
}) => {
  const { author, host, hostPost, targets } = await createAuthoredContent(server);
  await reportTarget(server, targets.comment);
  const moderator = await server.createReader({ role: 'moderator' });
  const page = await openApp({ reader: moderator, path: '/moderation' });

  await pressButton(page, `Suspend ${author.nickname}`);
  await page.getByRole('radio', { name: 'Spam' }).click();
  await pressButton(page, 'Suspend');
  await expect(page.getByText('Author suspended')).toBeVisible();
  await pressButton(page, 'Hide');
  await expect(page.getByText('Nothing to review')).toBeVisible();

  await openTab(page, 'Decisions');
  await pressButton(getArticle(page, 'A comment'), 'Restore');
  await expect(getArticle(page, 'Restored')).toContainText(`Decided by ${moderator.nickname}`);
  await openTab(page, 'Suspended');
  await pressButton(page, `Lift ${author.nickname}’s suspension`);
  await pressButton(page, 'Lift suspension');

  await expect(page.getByText('Nobody is suspended')).toBeVisible();
  expect(await host.api.getPost({ postId: hostPost.id })).toMatchObject({ commentCount: 1 });
});

test('the Moderation tab has a dot until the queue is empty', async ({ server, openApp }) => {
  const { targets } = await createAuthoredContent(server);
  await reportTarget(server, targets.comment);
  const page = await openApp({ reader: await server.createReader({ role: 'moderator' }) });
  await expect(page.getByRole('tab', { name: 'Moderation, reports waiting' })).toBeVisible();

  await openTab(page, 'Moderation');
  await pressButton(page, 'Hide');

  await expect(page.getByRole('tab', { name: 'Moderation, reports waiting' })).toBeHidden();
});

test('a reader gets neither the Moderation tab nor its screen', async ({ server, openApp }) => {
  const page = await openApp({ reader: await server.createReader(), path: '/moderation' });

  await expect(page.getByText('For moderators only')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Moderation' })).toBeHidden();
});

test('two readers become friends, and then one blocks the other', async ({ server, openApp }) => {
  const ada = await server.createReader({ nickname: 'Ada' });
  const ben = await server.createReader({ nickname: 'Ben' });
  await ben.api.saveReview({ bookId: 'frankenstein', text: 'Stayed for the letters' });
  await ben.api.createPost({ type: 'experience', text: 'Up all night' });

  const adaPage = await openApp({ reader: ada, path: '/book/frankenstein' });
  await pressButton(getArticle(adaPage, 'the letters'), 'Follow Ben');

  const benPage = await openApp({ reader: ben, path: '/community' });
  await pressButton(benPage, 'Find readers');
  await benPage.getByPlaceholder('Search by nickname').fill('ad');
  await pressButton(benPage, /^Ada/);
  await expect(benPage.getByText('Follows you')).toBeVisible();
  await pressButton(benPage, 'Follow Ada');
  await pressButton(benPage, '1 Friend');
  await expect(benPage.getByRole('button', { name: 'Ben Level 1' })).toBeVisible();

  await adaPage.goto('/community');
  await openTab(adaPage, 'Friends');
  await pressButton(getArticle(adaPage, 'Up all night'), 'Post options');
  await pressButton(adaPage, 'Block Ben');
  await pressButton(adaPage, 'Block');
  await expect(adaPage.getByText('Follow readers from book pages')).toBeVisible();

  await adaPage.goto('/settings');
  await pressButton(adaPage, 'Blocked readers');
  await pressButton(adaPage, 'Unblock Ben');
  await pressButton(adaPage, 'Unblock');
  await expect(adaPage.getByText('You haven’t blocked anyone')).toBeVisible();
});

test("sign-in leads a guest to the privacy page and the operator's contact", async ({
  openApp,
}) => {
  const page = await openApp({ path: '/sign-in' });

  await pressButton(page, 'Privacy');

  await expect(page.getByText('no-reply@example.test')).toBeVisible();
});

async function createBlockedReview(server: TestServer, bookId: string) {
  const [reader, blockedReader, reviewer] = await createReaders(server, 3);
  await blockedReader.api.saveReview({ bookId, text: 'Dull', rating: 1 });
  await reader.api.blockReader({ userId: blockedReader.id });
  return { reader, reviewer };
}

test("a live review brings no blocked reader's rating into the average", async ({
  server,
  openApp,
}) => {
  const bookId = 'frankenstein';
  const { reader, reviewer } = await createBlockedReview(server, bookId);
  const page = await openApp({ reader, path: `/book/${bookId}` });
  await page.getByText('live', { exact: true }).waitFor();
  await page.waitForLoadState('networkidle');

  await reviewer.api.saveReview({ bookId, text: 'Electric', rating: 5 });

  await expect(page.getByText('5.0', { exact: true })).toBeVisible();
});

test("a live review that a refetch already holds brings no blocked reader's rating", async ({
  server,
  openApp,
}) => {
  const bookId = 'frankenstein';
  const { reader, reviewer } = await createBlockedReview(server, bookId);
  const page = await openApp({ reader });
  let requestCount = 0;
  await page.route(`**/books/${bookId}`, async (route) => {
    // The second request follows the subscription.
    if (++requestCount === 2)
      await reviewer.api.saveReview({ bookId, text: 'Electric', rating: 5 });
    await route.continue();
  });

  await page.goto(`/book/${bookId}`);
  await page.getByText('Electric').waitFor();
  await page.waitForLoadState('networkidle');

  await expect(page.getByText('5.0', { exact: true })).toBeVisible();
});
