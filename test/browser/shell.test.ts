import type { Page } from '@playwright/test';
import { expect, test } from './fixtures';
import { getVisibleText, pressButton } from './locators';

const WIDE_WINDOW = { viewport: { width: 1280, height: 800 }, hasTouch: false, isMobile: false };

const getTab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });

test.use({ reducedMotion: 'no-preference' });

test('the side rail leads from a pushed screen to a tab as it was left', async ({ openApp }) => {
  const page = await openApp({ ...WIDE_WINDOW, path: '/search' });
  await page.getByRole('searchbox').fill('neverwhere');
  await pressButton(page, /^Neverwhere/);
  await expect(page).toHaveURL(/\/book\//);
  await expect(getTab(page, 'Search')).toHaveAttribute('aria-selected', 'true');

  await getTab(page, 'Community').click();
  await expect(page).toHaveURL('/community');
  await getTab(page, 'Search').click();

  await expect(page).toHaveURL('/search?q=neverwhere');
});

test('the side rail asks before it discards typed text', async ({ server, openApp }) => {
  const reader = await server.createReader();
  const page = await openApp({ ...WIDE_WINDOW, reader, path: '/settings/profile' });
  await page.getByLabel('Bio').fill('Mostly sea stories');

  await getTab(page, 'Log').click();
  await pressButton(page, 'Keep editing');
  await expect(page.getByLabel('Bio')).toHaveValue('Mostly sea stories');
  await getTab(page, 'Log').click();
  await pressButton(page, 'Discard');

  await expect(page).toHaveURL('/log');
});

for (const [container, path] of [
  ['scroll view', '/privacy'],
  ['list', '/book/frankenstein'],
]) {
  test(`the header shows the title once a ${container} has scrolled it out`, async ({
    openApp,
  }) => {
    const page = await openApp({ ...WIDE_WINDOW, viewport: { width: 1280, height: 400 }, path });
    const heading = page.getByRole('heading', { level: 1 });
    const header = page.getByRole('button', { name: 'Back' }).locator('..');
    await expect(header).toHaveText('');

    await heading.hover();
    await page.mouse.wheel(0, 600);

    await expect(header).toHaveText(await heading.innerText());
  });
}

test('a celebration waits until the toast has gone', async ({ server, openApp }) => {
  const page = await openApp({ reader: await server.createReader(), path: '/book/frankenstein' });
  await pressButton(page, 'Write a review');
  await page.getByLabel('Your review in one line').fill('Stayed for the letters');
  await pressButton(page, 'Save review');

  await getVisibleText(page, '+10 points').waitFor();

  expect(await page.locator('[data-sonner-toast][data-removed=false]').count()).toBe(0);
});

test('a list scrolls from the margin of a wide window', async ({ openApp }) => {
  const page = await openApp({ ...WIDE_WINDOW, path: '/subject/fantasy' });
  await page.waitForLoadState('networkidle');
  const heading = page.getByRole('heading', { level: 1 });
  await expect(heading).toBeInViewport();

  await page.mouse.move(1240, 400);
  await page.mouse.wheel(0, 600);

  await expect(heading).not.toBeInViewport();
});
