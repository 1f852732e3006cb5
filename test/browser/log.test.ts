import type { Page } from '@playwright/test';
import { DAY_MS } from '@reading-habit/core/dates';
import { createEntryChange, LOG_BOOK_ID } from '../support/logRows';
import type { TestServer } from '../support/testServer';
import { expect, test } from './fixtures';
import { getVisibleText, pressButton } from './locators';

const ENTRY_PATH = `/entry/${LOG_BOOK_ID}:1`;
const SYNC_ROUTE = '**/log/sync';

async function savePage(page: Page, pageNumber: string) {
  await page.getByLabel('Current page').fill(pageNumber);
  await pressButton(page, 'Save progress');
}

async function fillNewSession(page: Page, pagesRead: string) {
  await pressButton(page, 'Add session');
  await page.getByLabel('Minutes').fill('25');
  await page.getByLabel('Pages read').fill(pagesRead);
}

async function createReaderAtTwoPercent(server: TestServer) {
  const reader = await server.createReader();
  await reader.api.syncLog({
    cursor: 0,
    entries: [createEntryChange({ currentPage: 6, percent: 2 })],
  });
  return reader;
}

test('a new account has an empty Home that leads to search', async ({ server, openApp }) => {
  const page = await openApp({ reader: await server.createReader() });

  await expect(page.getByRole('heading', { name: 'Search for your first book' })).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await pressButton(page, 'Search books');
  await expect(page).toHaveURL('/search');
});

test('page 150 of 300 shows 50%, and joins the average on the book page', async ({
  server,
  openApp,
}) => {
  await createReaderAtTwoPercent(server);
  const page = await openApp({ reader: await server.createReader(), path: `/book/${LOG_BOOK_ID}` });

  await pressButton(page, 'Start reading');
  await expect(getVisibleText(page, 'Page 0 of 300')).toBeVisible();
  await savePage(page, '150');
  await expect(getVisibleText(page, '50%')).toBeVisible();

  await pressButton(page, 'Back');
  await expect(getVisibleText(page, '26%')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Continue reading' })).toBeVisible();
});

test('an edit made without the server survives a reload, then syncs', async ({
  server,
  openApp,
}) => {
  const reader = await createReaderAtTwoPercent(server);
  const page = await openApp({ reader, path: ENTRY_PATH, expectedLoadFailures: [/ERR_FAILED/] });
  await expect(getVisibleText(page, '2%')).toBeVisible();

  await page.route(SYNC_ROUTE, (route) => route.abort());
  await savePage(page, '120');
  await expect(getVisibleText(page, /1 change waiting to sync/)).toBeVisible();
  await page.reload();
  await expect(getVisibleText(page, '40%')).toBeVisible();

  await page.unroute(SYNC_ROUTE);
  await expect(getVisibleText(page, 'Synced')).toBeVisible();
  expect((await reader.api.syncLog({ cursor: 0 })).entries).toMatchObject([{ percent: 40 }]);
});

test('logging past the last page from Home offers to finish the book', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ reader: await createReaderAtTwoPercent(server) });

  await pressButton(page, 'Log progress');
  await savePage(page, '350');
  await expect(page.getByRole('heading', { name: 'Mark as finished?' })).toBeVisible();
  await pressButton(page, 'Mark as finished');
  await expect(page.getByRole('button', { name: 'Find what to read next' })).toBeVisible();
  await pressButton(page, 'Close');
  await expect(getVisibleText(page, 'What will you read next?')).toBeVisible();

  await page.goto('/log');
  await expect(page.getByRole('tab', { name: '1 Finished', selected: true })).toBeVisible();
  await pressButton(page, /Neverwhere/);
  await pressButton(page, 'Read again');
  await expect(getVisibleText(page, 'Page 0 of 300')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Other reads' })).toBeVisible();
});

test('a session is added, edited and deleted, and its book removed', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ reader: await createReaderAtTwoPercent(server), path: ENTRY_PATH });

  await pressButton(page, 'Add session');
  await page.getByLabel('Minutes').fill('601');
  await page.getByLabel('Note').fill('Mind the gap.');
  await pressButton(page, 'Save session');
  await expect(getVisibleText(page, 'Enter a whole number from 1 to 600')).toBeVisible();
  await page.getByLabel('Minutes').fill('25');
  await pressButton(page, 'Save session');

  await pressButton(page, /^Edit session on/);
  await page.getByLabel('Pages read').fill('18');
  await pressButton(page, 'Save session');
  await expect(getVisibleText(page, '25 min · 18 pages')).toBeVisible();
  await expect(getVisibleText(page, 'Mind the gap.')).toHaveCount(1);

  await pressButton(page, /^Delete session on/);
  await expect(getVisibleText(page, /that day leaves your streak/)).toBeVisible();
  await pressButton(page, 'Delete session');
  await expect(getVisibleText(page, 'No sessions yet')).toBeVisible();

  await pressButton(page, 'Entry options');
  await pressButton(page, 'Remove from log');
  await expect(getVisibleText(page, /leave your streak/)).toBeVisible();
  await pressButton(page, 'Remove');
  await expect(getVisibleText(page, 'Search for your first book')).toBeVisible();
});

test("a new session's pages advance the current page", async ({ server, openApp }) => {
  const reader = await server.createReader();
  await reader.api.syncLog({ cursor: 0, entries: [createEntryChange()] });
  const page = await openApp({ reader, path: ENTRY_PATH });

  await fillNewSession(page, '30');
  await pressButton(page, 'Save session');

  await expect(getVisibleText(page, 'Page 30 of 300')).toBeVisible();
});

test('a page that was saved on its own is not advanced by default', async ({ server, openApp }) => {
  const page = await openApp({ reader: await createReaderAtTwoPercent(server), path: ENTRY_PATH });

  await fillNewSession(page, '6');
  await expect(
    page.getByRole('checkbox', { name: 'Move my progress to page 12' }),
  ).not.toBeChecked();
  await pressButton(page, 'Save session');

  await expect(getVisibleText(page, '25 min · 6 pages')).toBeVisible();
  await expect(getVisibleText(page, 'Page 6 of 300')).toBeVisible();
});

test('a rejected session keeps its note until it is corrected', async ({ server, openApp }) => {
  const reader = await createReaderAtTwoPercent(server);
  server.clock.advanceBy(30 * DAY_MS);
  const page = await openApp({ reader, path: ENTRY_PATH, expectedLoadFailures: [/ERR_FAILED/] });
  await pressButton(page, 'Add session');
  await page.route(SYNC_ROUTE, (route) => route.abort());
  await page.getByLabel('Minutes').fill('25');
  await page.getByLabel('Note').fill('Dated by a wrong clock.');
  await pressButton(page, 'Save session');
  await expect(getVisibleText(page, /1 change waiting to sync/)).toBeVisible();
  server.clock.advanceBy(-30 * DAY_MS);
  await page.unroute(SYNC_ROUTE);

  await expect(page.getByRole('alert').getByText("Couldn't save")).toBeVisible();
  await expect(getVisibleText(page, 'Some changes weren’t saved')).toBeVisible();
  await pressButton(page, 'Correct');
  await page.getByLabel('Date', { exact: true }).fill('2020-05-01');
  await pressButton(page, 'Save session');

  await expect
    .poll(async () => (await reader.api.syncLog({ cursor: 0 })).sessions)
    .toMatchObject([{ date: '2020-05-01', note: 'Dated by a wrong clock.' }]);
});

test('a page past the end is kept for a corrected page count', async ({ server, openApp }) => {
  const page = await openApp({ reader: await createReaderAtTwoPercent(server), path: ENTRY_PATH });
  await savePage(page, '350');
  await pressButton(page, 'Not yet');
  await expect(getVisibleText(page, 'Page 300 of 300')).toBeVisible();

  await pressButton(page, 'Edit page count');
  await page.getByLabel('Pages in your edition').fill('400');
  await pressButton(page, 'Save');

  await expect(getVisibleText(page, 'Page 350 of 400')).toBeVisible();
  await expect(page.getByText('Is your edition longer?')).toBeHidden();
});

test('Home offers to finish a book that was left at 100%', async ({ server, openApp }) => {
  const reader = await server.createReader();
  const entry = createEntryChange({ currentPage: 300, percent: 100 });
  await reader.api.syncLog({ cursor: 0, entries: [entry] });
  const page = await openApp({ reader });

  await pressButton(page, 'Finish book');

  await expect(page.getByRole('heading', { name: 'Finished. Well read!' })).toBeVisible();
});

test('minutes are logged from the first screen of an entry', async ({ server, openApp }) => {
  const page = await openApp({ reader: await createReaderAtTwoPercent(server), path: ENTRY_PATH });
  await expect(page.getByRole('button', { name: 'Log minutes' })).toBeInViewport();

  await pressButton(page, 'Log minutes');
  await page.getByLabel('Minutes').fill('25');
  await pressButton(page, 'Save session');

  await expect(getVisibleText(page, '1 session · 25 min')).toBeVisible();
});

test('at 200% zoom the selected status tab scrolls into view', async ({ server, openApp }) => {
  const reader = await server.createReader();
  await reader.api.syncLog({ cursor: 0, entries: [createEntryChange({ status: 'dropped' })] });

  const page = await openApp({ reader, path: '/log', viewport: { width: 195, height: 600 } });

  await expect(page.getByRole('tab', { name: '1 Dropped' })).toBeInViewport({ ratio: 0.95 });
});

test("Home's quick log keeps its book when another device starts one", async ({
  server,
  openApp,
}) => {
  const reader = await createReaderAtTwoPercent(server);
  const page = await openApp({ reader });
  await pressButton(page, 'Log progress');
  await page.getByLabel('Minutes', { exact: true }).fill('25');

  const entry = createEntryChange({ bookId: 'dune', updatedAt: server.clock.now() });
  await reader.api.syncLog({ cursor: 0, entries: [entry] });
  await expect(getVisibleText(page, 'Also reading')).toBeVisible();
  await pressButton(page, 'Save progress');

  await expect
    .poll(async () => (await reader.api.syncLog({ cursor: 0 })).sessions)
    .toMatchObject([{ entryId: `${LOG_BOOK_ID}:1`, minutes: 25 }]);
});
