import type { Page } from '@playwright/test';
import { createEntryChange, LOG_BOOK_ID } from '../support/logRows';
import type { TestReader } from '../support/testServer';
import { waitForServiceWorker } from '../support/webBuild';
import { test as baseTest, expect } from './fixtures';
import { getVisibleText, pressButton } from './locators';

const ENTRY_PATH = `/entry/${LOG_BOOK_ID}:1`;
const OFFLINE_STATUS = 'Offline. Changes are saved on this device.';

const test = baseTest.extend<{ reader: TestReader; visitedPage: Page }>({
  async reader({ server }, provide) {
    const reader = await server.createReader();
    await reader.api.syncLog({ cursor: 0, entries: [createEntryChange()] });
    await provide(reader);
  },

  /** A page after one visit to `ENTRY_PATH`, with nothing left in the HTTP cache. */
  async visitedPage({ reader, openApp }, provide) {
    const page = await openApp({
      reader,
      path: ENTRY_PATH,
      serviceWorkers: 'allow',
      expectedLoadFailures: [/ERR_INTERNET_DISCONNECTED/],
    });
    await expect(getVisibleText(page, 'Synced')).toBeVisible();
    await waitForServiceWorker(page);
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Network.clearBrowserCache');
    await devTools.detach();
    await provide(page);
  },
});

test('a new tab shows Home and the log offline', async ({ visitedPage }) => {
  const context = visitedPage.context();
  await visitedPage.close();
  await context.setOffline(true);

  const page = await context.newPage();
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Log progress' })).toBeVisible();
  await page.getByRole('tab', { name: 'Log' }).click();
  await expect(page.getByRole('tab', { name: '1 Reading' })).toBeVisible();
});

test('a route that was never visited opens offline', async ({ visitedPage: page }) => {
  await page.context().setOffline(true);

  await page.goto('/settings');

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('an edit made after an offline start syncs on reconnect', async ({
  reader,
  visitedPage: page,
}) => {
  await page.context().setOffline(true);
  await page.reload();
  await expect(getVisibleText(page, OFFLINE_STATUS)).toBeVisible();
  await page.getByLabel('Current page').fill('120');
  await pressButton(page, 'Save progress');
  await expect(getVisibleText(page, /1 change waiting to sync/)).toBeVisible();

  await page.context().setOffline(false);

  await expect(getVisibleText(page, 'Synced')).toBeVisible();
  expect((await reader.api.syncLog({ cursor: 0 })).entries).toMatchObject([{ percent: 40 }]);
});

test('an open page notices each disconnect and reconnect', async ({ visitedPage: page }) => {
  for (const isOffline of [true, false, true, false]) {
    await page.context().setOffline(isOffline);
    await expect(getVisibleText(page, isOffline ? OFFLINE_STATUS : 'Synced')).toBeVisible();
  }
});

test('a tab that was opened offline notices the reconnect', async ({ visitedPage }) => {
  const context = visitedPage.context();
  await visitedPage.close();
  await context.setOffline(true);
  const page = await context.newPage();
  await page.goto(ENTRY_PATH);
  await expect(getVisibleText(page, OFFLINE_STATUS)).toBeVisible();

  await context.setOffline(false);

  await expect(getVisibleText(page, 'Synced')).toBeVisible();
});

test('a network that reaches no server counts as offline', async ({ visitedPage: page }) => {
  await page.context().route('**', (route) => route.abort('internetdisconnected'));
  await page.reload();
  await expect(getVisibleText(page, OFFLINE_STATUS)).toBeVisible();
  expect(await page.evaluate(() => navigator.onLine)).toBe(true);

  await page.context().unroute('**');

  await expect(getVisibleText(page, 'Synced')).toBeVisible();
});

test('the service worker answers no navigation to an API path', async ({ visitedPage: page }) => {
  for (const apiPath of ['/health', '/openapi.json', '/books?q=it', `/books/${LOG_BOOK_ID}`]) {
    const response = await page.goto(apiPath);
    expect(response?.headers()['content-type'], apiPath).toContain('application/json');
    expect(response?.fromServiceWorker(), apiPath).toBe(false);
  }
});

test('the service worker caches no API response', async ({ visitedPage: page }) => {
  const fetchBook = () =>
    page.evaluate(async (bookId) => (await fetch(`/books/${bookId}`)).status, LOG_BOOK_ID);
  expect(await fetchBook()).toBe(200);

  await page.context().setOffline(true);

  await expect(fetchBook()).rejects.toThrow('Failed to fetch');
});
