import type { Page } from '@playwright/test';
import { createPrivateBookChange } from '../support/logRows';
import { expect, test } from './fixtures';

const TITLE = 'Letters from Zennor';

const pressButton = (page: Page, name: string) => page.getByRole('button', { name }).click();
const getField = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

async function saveBook(page: Page, fields: Record<string, string>) {
  for (const [name, value] of Object.entries(fields)) await getField(page, name).fill(value);
  await pressButton(page, 'Save book');
}

test('a book added offline is started, synced and found on another device', async ({
  server,
  openApp,
}) => {
  const reader = await server.createReader();
  const page = await openApp({
    reader,
    path: '/search',
    expectedLoadFailures: [/ERR_INTERNET_DISCONNECTED/],
  });
  await expect(page.getByText('Classics').first()).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText('Search needs a connection')).toBeVisible();

  await pressButton(page, 'Add a book by hand');
  await saveBook(page, { Title: TITLE, Author: 'Ada Penhale', Pages: '200', ISBN: '123' });
  await expect(page.getByText('Check the ISBN')).toBeVisible();
  await saveBook(page, { ISBN: '' });
  await expect(page.getByText('only you can see it')).toBeVisible();
  await pressButton(page, 'Start reading');
  await page.context().setOffline(false);

  await expect
    .poll(() => reader.api.syncLog({ cursor: 0 }))
    .toMatchObject({
      privateBooks: [{ title: TITLE, pageCount: 200 }],
      entries: [{ status: 'reading' }],
    });
  const otherDevice = await openApp({ reader, path: '/search?q=penhale' });
  await expect(otherDevice.getByRole('button', { name: `Added by you ${TITLE}` })).toBeVisible();
});

test("a private book is listed in order on its author's and its series' pages", async ({
  server,
  openApp,
}) => {
  const reader = await server.createReader();
  const fields = {
    title: TITLE,
    authors: ['Frank Herbert'],
    series: { name: 'Dune', position: 1.5 },
  };
  await reader.api.syncLog({
    cursor: 0,
    privateBooks: [createPrivateBookChange(reader.id, fields)],
  });
  const page = await openApp({ reader });
  // A recycling list's rows are not in document order.
  const getTop = async (name: string) =>
    Number((await page.getByRole('button', { name }).boundingBox())?.y);

  for (const path of ['/author/Frank Herbert', '/book-series/Dune']) {
    await page.goto(path);
    await expect
      .poll(async () => (await getTop('Dune Messiah')) - (await getTop(TITLE)))
      .toBeGreaterThan(0);
  }
});

test('a private book is edited and deleted from its page', async ({ server, openApp }) => {
  const reader = await server.createReader();
  await reader.api.syncLog({
    cursor: 0,
    privateBooks: [createPrivateBookChange(reader.id, { title: TITLE })],
  });
  const page = await openApp({ reader, path: '/search?q=penhale' });
  await pressButton(page, TITLE);

  await pressButton(page, 'Edit book');
  await saveBook(page, { Title: 'Postcards' });
  await expect(page.getByRole('heading', { name: 'Postcards' })).toBeVisible();

  await pressButton(page, 'Delete book');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete book' }).click();
  await expect(page.getByText('No books found')).toBeVisible();
});

test('a book added in the picker joins a roadmap although its first sync failed', async ({
  server,
  openApp,
}) => {
  const reader = await server.createReader();
  const page = await openApp({
    reader,
    path: '/roadmap/new',
    expectedLoadFailures: [/ERR_FAILED/],
  });
  await page.route('**/log/sync', (route) => route.abort());
  await pressButton(page, 'Add a book');
  await page.getByRole('searchbox').fill(TITLE);
  await expect(page.getByText('No books found')).toBeVisible();
  await pressButton(page, 'Add a book by hand');
  await saveBook(page, { Author: 'Ada Penhale' });
  await expect(page.getByRole('listitem', { name: `Step 1: ${TITLE}` })).toBeVisible();

  await page.unroute('**/log/sync');
  await pressButton(page, 'Save roadmap');

  await expect(page.getByText('0 of 1 book finished')).toBeVisible();
});

test('an editor adds and corrects a book that a guest then finds', async ({ server, openApp }) => {
  const reader = await server.createReader({ role: 'editor' });
  const page = await openApp({
    reader,
    path: '/search?q=9780000000019',
    expectedLoadFailures: [/status of 409/],
  });
  await pressButton(page, 'Add to the catalogue');
  await saveBook(page, { Title: 'Dune', Author: 'Frank Herbert' });
  await expect(page.getByText('The catalogue already has this book')).toBeVisible();
  await saveBook(page, { Title: 'Leters from Zennor', Author: 'Ada Penhale' });

  await pressButton(page, 'Correct this book');
  await saveBook(page, { Title: TITLE });
  await expect(page.getByRole('heading', { name: TITLE })).toBeVisible();

  const guestPage = await openApp({ path: '/search?q=9780000000019' });
  await pressButton(guestPage, TITLE);
  await expect(guestPage.getByText('No reviews yet')).toBeVisible();
  await expect(guestPage.getByRole('button', { name: 'Correct this book' })).toBeHidden();
});

test('the web has no barcode scanner', async ({ openApp }) => {
  const page = await openApp({ path: '/scan' });

  await expect(page.getByRole('searchbox')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Scan a barcode' })).toBeHidden();
});
