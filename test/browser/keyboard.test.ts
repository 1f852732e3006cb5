import type { Locator, Page } from '@playwright/test';
import { createEntryChange } from '../support/logRows';
import type { TestServer } from '../support/testServer';
import { expect, test } from './fixtures';
import { getVisibleText } from './locators';

const MAX_TAB_PRESSES = 40;

test.use({
  viewport: { width: 1280, height: 800 },
  hasTouch: false,
  isMobile: false,
  reducedMotion: 'no-preference',
});

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

/** Presses Tab until `control` has the focus, and checks its focus ring. */
async function focusByKeyboard(control: Locator) {
  const page = control.page();
  await expect(control).toBeVisible();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount++) {
    if (await control.and(page.locator(':focus')).isVisible()) break;
    await page.keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
  await expect(control).toHaveCSS('outline-style', 'auto');
}

async function activateByKeyboard(control: Locator) {
  await focusByKeyboard(control);
  await control.page().keyboard.press('Enter');
}

async function createReaderWithBook(server: TestServer) {
  const reader = await server.createReader();
  await reader.api.syncLog({ cursor: 0, entries: [createEntryChange()] });
  return reader;
}

test('a reader finds a book, starts it and logs progress', async ({ server, openApp }) => {
  const page = await openApp({ reader: await server.createReader() });

  await activateByKeyboard(page.getByRole('tab', { name: 'Search' }));
  await focusByKeyboard(page.getByRole('searchbox'));
  await page.keyboard.type('neverwhere');
  await activateByKeyboard(getButton(page, /^Neverwhere/));
  await activateByKeyboard(getButton(page, 'Start reading'));
  await expect(page).toHaveURL(/\/entry\//);
  await activateByKeyboard(getButton(page, 'Back'));
  await expect(page).toHaveURL(/\/book\//);
  await activateByKeyboard(getButton(page, 'Back'));
  await activateByKeyboard(page.getByRole('tab', { name: 'Home' }));
  await activateByKeyboard(getButton(page, 'Log progress'));
  await expect(page.getByLabel('Minutes')).toBeFocused();
  await page.keyboard.type('20');
  await page.keyboard.press('Tab');
  await page.keyboard.type('150');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getVisibleText(page, '50%')).toBeVisible();
});

test('a sheet keeps the focus, and returns it to its button', async ({ server, openApp }) => {
  const page = await openApp({ reader: await createReaderWithBook(server) });

  await activateByKeyboard(getButton(page, 'Log progress'));
  for (let pressCount = 0; pressCount < 8; pressCount++) {
    await expect(page.locator('[role=dialog]:focus-within')).toBeVisible();
    await page.keyboard.press('Tab');
  }
  await page.keyboard.press('Escape');

  await expect(getButton(page, 'Log progress')).toBeFocused();
});

test('a screen takes the focus, and returns it to its opener', async ({ server, openApp }) => {
  const page = await openApp({ reader: await createReaderWithBook(server) });

  await activateByKeyboard(getButton(page, /Reading now/i));
  await expect(getButton(page, 'Back')).toBeVisible();
  await page.keyboard.press('Tab');
  await expect(getButton(page, 'Back')).toBeFocused();
  await page.keyboard.press('Enter');

  await expect(getButton(page, /Reading now/i)).toBeFocused();
});

test('Tab reaches nothing on a covered screen', async ({ server, openApp }) => {
  const page = await openApp({ reader: await createReaderWithBook(server) });
  const focusedCoveredRegions = page
    .locator('main:focus-within')
    .filter({ hasText: /Reading now/ });

  await activateByKeyboard(getButton(page, /Reading now/i));
  await expect(getButton(page, 'Back')).toBeVisible();

  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount++) {
    await page.keyboard.press('Shift+Tab');
    expect(await focusedCoveredRegions.count()).toBe(0);
  }
});

test('Tab follows the order of a list whose rows are recycled', async ({ server, openApp }) => {
  const reader = await server.createReader();
  const texts = Array.from({ length: 15 }, (_, index) => `Chapter ${index + 1}`);
  for (const text of texts) {
    server.clock.advanceBy(1);
    await reader.api.createPost({ type: 'experience', text });
  }
  const page = await openApp({ reader, path: '/community' });
  const [newestText, ...olderTexts] = texts.toReversed();
  await focusByKeyboard(getButton(page, newestText));
  const controlCount = await page.getByRole('article').first().locator('[tabindex="0"]').count();

  for (const text of olderTexts) {
    await expect(getButton(page, text)).toBeAttached();
    for (let pressCount = 0; pressCount < controlCount; pressCount++) {
      await page.keyboard.press('Tab');
    }
    await expect(getButton(page, text)).toBeFocused();
  }
});

test('the comment field takes the focus after a comment is sent', async ({ server, openApp }) => {
  const reader = await server.createReader();
  const { id } = await reader.api.createPost({ type: 'experience', text: 'Up all night' });
  const page = await openApp({ reader, path: `/post/${id}` });

  await focusByKeyboard(page.getByLabel('Add a comment'));
  await page.keyboard.type('Worth it');
  await activateByKeyboard(getButton(page, 'Send comment'));

  await expect(page.getByLabel('Add a comment')).toBeFocused();
});
