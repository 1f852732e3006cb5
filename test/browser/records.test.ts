import type { Page } from '@playwright/test';
import { createEntryChange, createNoteChange, LOG_BOOK_ID } from '../support/logRows';
import { expect, test } from './fixtures';
import { getVisibleText, pressButton } from './locators';

const ENTRY_PATH = `/entry/${LOG_BOOK_ID}:1`;

const selectRadio = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true }).click();

test('a rating, dates, tags and a quote are recorded offline, then sync', async ({
  server,
  openApp,
}) => {
  const reader = await server.createReader();
  const entry = createEntryChange({ status: 'finished', finishedAt: '2025-05-20' });
  await reader.api.syncLog({ cursor: 0, entries: [entry] });
  const page = await openApp({
    reader,
    path: ENTRY_PATH,
    expectedLoadFailures: [/ERR_INTERNET_DISCONNECTED/],
  });
  await expect(getVisibleText(page, 'Synced')).toBeVisible();
  await page.context().setOffline(true);

  await selectRadio(page, '4 stars');
  await page.getByRole('radio', { name: '4 stars', checked: true }).click();

  await pressButton(page, /^Dates/);
  await page.getByLabel('Started on').fill('2025-06-01');
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, 'That’s before you started')).toBeVisible();
  await page.getByLabel('Started on').fill('2025-05-01');
  await pressButton(page, 'Save');

  await pressButton(page, /^Tags/);
  await page.getByLabel('New tag').fill('London, book club');
  await pressButton(page, 'Save');

  await pressButton(page, 'Add note');
  await selectRadio(page, 'Quote');
  await page.getByLabel('Text').fill('Mind the gap.');
  await page.getByLabel('Page', { exact: true }).fill('42');
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, /^Quote · Page 42/)).toBeVisible();

  await page.context().setOffline(false);
  await expect
    .poll(() => reader.api.syncLog({ cursor: 0 }))
    .toMatchObject({
      entries: [{ rating: 3.5, startedAt: '2025-05-01', tags: ['London', 'book club'] }],
      notes: [{ type: 'quote', text: 'Mind the gap.', page: 42 }],
    });

  await pressButton(page, /^Write/);
  await expect(page.getByRole('dialog').getByRole('radio', { name: '4 stars' })).toBeChecked();
});

test("an audiobook's progress is in hours and minutes, on its entry and on Home", async ({
  server,
  openApp,
}) => {
  const reader = await server.createReader();
  await reader.api.syncLog({ cursor: 0, entries: [createEntryChange()] });
  const page = await openApp({ reader, path: ENTRY_PATH });

  await selectRadio(page, 'Audiobook');
  await page.getByLabel('Length, hours').fill('10');
  await pressButton(page, 'Save');
  await page.getByLabel('Listened up to, hours').fill('2');
  await page.getByLabel('Listened up to, minutes').fill('30');
  await pressButton(page, 'Save progress');
  await expect(getVisibleText(page, '25%')).toBeVisible();

  await page.goto('/');
  await expect(getVisibleText(page, '2 h 30 min of 10 h')).toBeVisible();
  await pressButton(page, 'Log progress');
  await page.getByLabel('Listened up to, hours').fill('10');
  await pressButton(page, 'Save progress');
  await expect(page.getByRole('heading', { name: 'Mark as finished?' })).toBeVisible();
});

test('the log is searched, filtered and sorted, and remembers its layout', async ({
  server,
  openApp,
}) => {
  const reader = await server.createReader();
  await reader.api.syncLog({
    cursor: 0,
    entries: [
      createEntryChange({ status: 'finished', finishedAt: '2025-05-20' }),
      createEntryChange({ bookId: 'dune', status: 'finished', tags: ['Désert'] }),
      createEntryChange({ bookId: 'frankenstein' }),
    ],
    notes: [createNoteChange({ text: 'Mind the gap' })],
  });
  const page = await openApp({ reader, path: '/log' });
  const books = page.getByRole('button', { name: /Neverwhere|Dune|Frankenstein/ });
  await expect(books).toHaveText([/Frankenstein/]);

  await page.getByRole('searchbox').fill('GAP');
  await expect(books).toHaveText([/Neverwhere/]);
  await page.getByRole('searchbox').fill('no such book');
  await pressButton(page, 'Show all books');

  await pressButton(page, 'Sort and filter');
  await selectRadio(page, 'Title');
  await selectRadio(page, 'Désert');
  await pressButton(page, 'Show 1 book');
  await expect(books).toHaveText([/Dune/]);
  await pressButton(page, 'Show as covers');
  await pressButton(page, 'Remove filter: Désert');
  await expect(books).toHaveText([/Frankenstein/]);

  await page.reload();
  await page.getByRole('tab', { name: '2 Finished' }).click();
  await expect(books).toHaveText([/Dune/, /Neverwhere/]);
  await expect(page.getByRole('button', { name: 'Show as a list' })).toBeVisible();
});

test('a tag is removed by its chip', async ({ server, openApp }) => {
  const reader = await server.createReader();
  const entries = [createEntryChange({ tags: ['London', 'book club'] })];
  await reader.api.syncLog({ cursor: 0, entries });
  const page = await openApp({ reader, path: ENTRY_PATH });

  await pressButton(page, /^Tags/);
  await page.getByRole('checkbox', { name: 'London' }).click();
  await pressButton(page, 'Save');

  await expect
    .poll(() => reader.api.syncLog({ cursor: 0 }))
    .toMatchObject({ entries: [{ tags: ['book club'] }] });
});

test('an invalid audio position is marked on its inputs', async ({ server, openApp }) => {
  const reader = await server.createReader();
  const entries = [createEntryChange({ format: 'audiobook', audioLengthMinutes: 600 })];
  await reader.api.syncLog({ cursor: 0, entries });
  const page = await openApp({ reader, path: ENTRY_PATH });
  const minutesInput = page.getByLabel('Listened up to, minutes');

  await minutesInput.fill('75');
  await pressButton(page, 'Save progress');

  await expect(minutesInput).toHaveAttribute('aria-invalid', 'true');
});
