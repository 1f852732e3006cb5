import type { Page } from '@playwright/test';
import { REQUESTS_PER_MINUTE } from '@reading-habit/core/limits';
import { expect, test } from './fixtures';

const getSearchField = (page: Page) => page.getByRole('searchbox', { name: 'Search books' });
const getFrankenstein = (page: Page) =>
  page.getByRole('button', { name: /^Frankenstein Mary Shelley/ });
const getRecentSearch = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true });

async function addFrankensteinToHistory(page: Page) {
  await getSearchField(page).fill('frankenstein');
  await expect(getFrankenstein(page)).toBeVisible();
  await getSearchField(page).press('Enter');
  await page.getByRole('button', { name: 'Clear search' }).click();
  await expect(getRecentSearch(page, 'frankenstein')).toBeVisible();
  await expect(page).toHaveURL('/search');
}

test('an ISBN finds exactly its book, which opens with its title and authors', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ reader: await server.createReader(), path: '/search' });

  await getSearchField(page).fill('978-0-14-143947-1');

  await expect(page.getByRole('button', { name: / · \d{4}$/ })).toHaveCount(1);
  await getFrankenstein(page).click();
  await expect(page.getByRole('heading', { name: 'Frankenstein' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Mary Shelley', exact: true })).toBeVisible();
});

test('the query is in the address and survives a reload', async ({ openApp }) => {
  const page = await openApp({ path: '/search' });

  await getSearchField(page).pressSequentially('frankens', { delay: 100 });
  await expect(page).toHaveURL('/search?q=frankens');
  await page.reload();

  await expect(getSearchField(page)).toHaveValue('frankens');
  await expect(getFrankenstein(page)).toBeVisible();
});

test('an offline search shows the connection message and the stored history', async ({
  openApp,
}) => {
  const page = await openApp({
    path: '/search',
    expectedLoadFailures: [/ERR_INTERNET_DISCONNECTED/],
  });
  await addFrankensteinToHistory(page);
  await page.reload();
  await expect(getRecentSearch(page, 'frankenstein')).toBeVisible();
  await page.context().setOffline(true);

  await getSearchField(page).fill('dune');

  await expect(page.getByRole('heading', { name: 'Search needs a connection' })).toBeVisible();
  await getRecentSearch(page, 'frankenstein').click();
  await getFrankenstein(page).click();
  await expect(page.getByRole('heading', { name: 'Frankenstein' })).toBeVisible();
});

test('a removed search stays removed after a reload', async ({ openApp }) => {
  const page = await openApp({ path: '/search' });
  await addFrankensteinToHistory(page);

  await page.getByRole('button', { name: 'Remove “frankenstein”' }).click();
  await expect(getRecentSearch(page, 'frankenstein')).toBeHidden();
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Classics' })).toBeVisible();
  await expect(getRecentSearch(page, 'frankenstein')).toBeHidden();
});

test('a search with no results suggests an ISBN', async ({ openApp }) => {
  const page = await openApp({ path: '/search?q=zzqqxxjj' });

  await expect(page.getByText('No books found')).toBeVisible();
  await expect(page.getByText(/try the ISBN/)).toBeVisible();
});

test.describe('with the default rate limits', () => {
  test.use({ serverOptions: { settings: { RATE_LIMIT_FACTOR: '1' } } });

  test('a rate-limited search shows the busy message', async ({ server, openApp }) => {
    const reader = await server.createReader();
    const page = await openApp({
      reader,
      path: '/search',
      expectedLoadFailures: [/status of 429/],
    });
    await Promise.allSettled(
      Array.from({ length: REQUESTS_PER_MINUTE.search }, () =>
        reader.api.searchBooks({ q: 'emma' }),
      ),
    );

    await getSearchField(page).fill('dune');

    await expect(page.getByText('Search busy, try shortly')).toBeVisible();
  });
});
