import { createEntryChange, LOG_BOOK_ID } from '../support/logRows';
import { expect, test } from './fixtures';

test('a series is in reading order, with the finished books marked', async ({
  server,
  openApp,
}) => {
  const reader = await server.createReader();
  const bookId = 'a-wizard-of-earthsea';
  const progress = { status: 'finished', currentPage: 183, percent: 100 } as const;
  const entry = { id: `${bookId}:1`, bookId, ...progress, updatedAt: server.clock.now() };
  await reader.api.syncLog({ cursor: 0, entries: [entry], sessions: [] });
  const page = await openApp({ reader, path: '/book/tehanu' });

  await page.getByRole('button', { name: 'Book 4 of Earthsea' }).click();

  await expect(page.getByRole('button', { name: /^Book \d/ })).toContainText([
    'A Wizard of Earthsea',
    'The Tombs of Atuan',
    'The Farthest Shore',
  ]);
  await expect(page.getByText('You’ve finished 1 of 6 books')).toBeVisible();
  await expect(page.getByText('Finished', { exact: true })).toHaveCount(1);
});

test("an author's page opens from a book and survives a reload", async ({ openApp }) => {
  const page = await openApp({ path: '/book/tehanu' });

  await page.getByRole('button', { name: 'Ursula K. Le Guin' }).click();
  await expect(page).toHaveURL(/\/author\//);
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Ursula K. Le Guin' })).toBeVisible();
  await expect(page.getByRole('button', { name: /A Wizard of Earthsea/ })).toBeVisible();
});

test('an unknown book leads to search', async ({ openApp }) => {
  const page = await openApp({ path: '/book/unknown', expectedLoadFailures: [/status of 404/] });

  await expect(page.getByText('We can’t find this book')).toBeVisible();
  await page.getByRole('button', { name: 'Search for a book' }).click();

  await expect(page.getByRole('searchbox')).toBeVisible();
});

test('a book that only the log holds opens offline', async ({ server, openApp }) => {
  const reader = await server.createReader();
  await reader.api.syncLog({ cursor: 0, entries: [createEntryChange()] });
  const page = await openApp({
    reader,
    path: `/entry/${LOG_BOOK_ID}:1`,
    expectedLoadFailures: [/ERR_INTERNET_DISCONNECTED/],
  });
  const bookLink = page.getByRole('link', { name: 'About Neverwhere' });
  await bookLink.waitFor();
  await page.context().setOffline(true);

  await bookLink.click();

  await expect(page.getByRole('button', { name: 'Continue reading' })).toBeVisible();
  await expect(page.getByText('Live reviews need a connection')).toBeVisible();
});

test("the About tab lists a book's facts and leads to its subjects", async ({ openApp }) => {
  const page = await openApp({ path: '/book/frankenstein' });

  await page.getByRole('tab', { name: 'About' }).click();
  await expect(page.getByText(/^978\d{10}$/)).toBeVisible();
  await page.getByRole('button', { name: 'Dangerous Experiments', exact: true }).click();

  await expect(page).toHaveURL('/subject/dangerous%20experiments');
});
