import type { Page } from '@playwright/test';
import { createEntryChange, LOG_BOOK_ID as bookId } from '../support/logRows';
import type { TestServer } from '../support/testServer';
import { expect, test } from './fixtures';
import { getVisibleText, pressButton } from './locators';

const THOUGHT_TEXT = 'So the angel was behind it all.';
const bookPath = `/book/${bookId}`;

async function createReaderAtPage30(server: TestServer) {
  const reader = await server.createReader();
  const entry = createEntryChange({ currentPage: 30, percent: 10 });
  await reader.api.syncLog({ cursor: 0, entries: [entry] });
  return reader;
}

async function fillQuickLog(page: Page, currentPage: number) {
  await pressButton(page, 'Log progress');
  await page.getByRole('textbox', { name: 'Current page' }).fill(String(currentPage));
}

test('a thought arrives locked, and is unlocked by progress', async ({ server, openApp }) => {
  const author = await createReaderAtPage30(server);
  const reader = await createReaderAtPage30(server);
  const authorHome = await openApp({ reader: author, path: '/' });
  const readerHome = await openApp({ reader, path: '/' });
  const readerBook = await openApp({ reader, path: bookPath });
  await readerBook.getByRole('tab', { name: 'Read along' }).click();
  await expect(getVisibleText(readerBook, 'No thoughts yet')).toBeVisible();
  await expect(getVisibleText(readerBook, 'live')).toBeVisible();

  await fillQuickLog(authorHome, 213);
  await pressButton(authorHome, 'Save and leave a thought');
  await authorHome.getByRole('textbox', { name: 'Your thought' }).fill(THOUGHT_TEXT);
  await pressButton(authorHome, 'Share thought');

  await expect(authorHome.getByRole('button', { name: 'Log progress' })).toBeVisible();
  await expect(readerBook.getByRole('article')).toContainText(
    'A thought on Neverwhere at 71%. It opens when you reach page 213.',
  );
  await expect(readerBook.getByText(THOUGHT_TEXT)).toHaveCount(0);

  await fillQuickLog(readerHome, 213);
  await pressButton(readerHome, 'Save progress');

  await expect(readerBook.getByRole('article')).toContainText(THOUGHT_TEXT);
  await expect(getVisibleText(readerHome, '1 thought unlocked')).toBeVisible();
  await pressButton(readerHome, 'Read');
  await expect(readerHome.getByRole('article')).toContainText(THOUGHT_TEXT);
});

test('a reader reveals a locked thought and exchanges replies live', async ({
  server,
  openApp,
}) => {
  const author = await server.createReader();
  const { id: postId } = await author.api.createThought({
    bookId,
    percent: 71,
    text: THOUGHT_TEXT,
  });
  const page = await openApp({ reader: await server.createReader(), path: `/post/${postId}` });

  await pressButton(page, 'Reveal');
  await pressButton(page, 'Reveal it');
  await page.getByRole('textbox', { name: 'Add a reply' }).fill('I never trusted it.');
  await pressButton(page, 'Send reply');
  await expect(page.getByRole('article')).toHaveCount(2);
  await author.api.createComment({ postId, text: 'Nor should you.' });

  await expect(getVisibleText(page, THOUGHT_TEXT)).toBeVisible();
  await expect(getVisibleText(page, 'Nor should you.')).toBeVisible();
  await expect(page.getByRole('button', { name: '2 replies' })).toBeVisible();
});

test('a review and a post that contain spoilers stay covered until shown', async ({
  server,
  openApp,
}) => {
  const author = await server.createReader();
  await author.api.createPost({ type: 'review', text: 'He goes back.', bookId, isSpoiler: true });
  const authorPage = await openApp({ reader: author, path: bookPath });
  const page = await openApp({ reader: await server.createReader(), path: bookPath });

  await pressButton(authorPage, 'Write a review');
  await authorPage.getByRole('textbox', { name: 'Your review in one line' }).fill('He goes back.');
  await authorPage.getByRole('switch', { name: 'Contains spoilers' }).click();
  await pressButton(authorPage, 'Save review');

  for (const tabName of ['Reviews', 'Posts']) {
    await page.getByRole('tab', { name: tabName }).click();
    await expect(page.getByRole('article')).toContainText('Contains spoilers');
    await expect(page.getByRole('article')).not.toContainText('He goes back.');
    await pressButton(page, 'Show spoiler');
    await expect(page.getByRole('article')).toContainText('He goes back.');
  }
});
