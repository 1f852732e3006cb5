import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { createImport } from '@reading-habit/server/imports/createImport';
import { writeNextBatch } from '@reading-habit/server/imports/writeBatch';
import { createCsv } from '../support/imports';
import { expect, test } from './fixtures';
import { pressButton } from './locators';

const LIBRARY_FILE = createCsv([
  {
    Title: 'Neverwhere',
    Author: 'Neil Gaiman',
    Status: 'read',
    'Date Read': '03/04/2021',
    Rating: 4,
  },
  { Title: 'Loud Seas', Author: 'A. Writer', Status: 'read', 'Date Read': 'last summer' },
  { Title: 'Frankenstein', Author: 'Mary Shelley', Status: 'read', 'Date Read': '05/06/2021' },
]);

const getVisibleText = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

async function chooseFile(page: Page, name: string, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer });
}

test('a reader imports a library, sees its statistics, exports it and undoes the import', async ({
  server,
  openApp,
}) => {
  const page = await openApp({
    reader: await server.createReader(),
    path: '/log',
    expectedLoadFailures: [/status of 400/],
  });

  await test.step('a file that is no library is refused with the cause', async () => {
    await pressButton(page, 'Import my library');
    await chooseFile(page, 'prices.csv', Buffer.from('Name,Price\nTea,3'));
    await expect(page.getByRole('alert')).toContainText('No "Title" column');
  });

  await test.step('the date question leads to the report', async () => {
    await chooseFile(page, 'my-books.csv', LIBRARY_FILE);
    await pressButton(page, '3 April 2021');
    await expect(page.getByRole('heading', { name: 'Your books have arrived' })).toBeVisible();
    await expect(getVisibleText(page, '3 of 3 rows imported')).toBeVisible();
    await expect(getVisibleText(page, 'Row 2 · Loud Seas')).toBeVisible();
  });

  await test.step('the log shows the books', async () => {
    await pressButton(page, 'Open my log');
    await expect(page.getByRole('button', { name: /Neverwhere/ })).toContainText('3 Apr 2021');
    await expect(page.getByRole('button', { name: /Loud Seas/ })).toBeVisible();
  });

  await test.step('statistics count the undated book only in all time', async () => {
    await page.getByRole('tab', { name: 'Statistics' }).click();
    await pressButton(page, 'See all your reading');
    await expect(page.getByRole('heading', { name: 'All time: 3 books' })).toBeVisible();
    await page.getByRole('radio', { name: '2021' }).click();
    await expect(page.getByRole('img', { name: 'April: 1 book. June: 1 book' })).toBeVisible();
  });

  await test.step('Settings exports them', async () => {
    await page.goto('/settings');
    const download = page.waitForEvent('download');
    await pressButton(page, /^Export my library/);
    expect(await readFile(await (await download).path(), 'utf8')).toMatch(
      /Neverwhere.*2021\/04\/03/,
    );
  });

  await test.step('an undo empties the log', async () => {
    await pressButton(page, /^Import my library/);
    await pressButton(page, /^my-books\.csv/);
    await pressButton(page, 'Undo import');
    await page.getByRole('dialog').getByRole('button', { name: 'Undo import' }).click();
    await expect(page.getByRole('heading', { name: 'The import was undone' })).toBeVisible();
    await pressButton(page, 'Open my log');
    await expect(
      page.getByRole('button', { name: 'Import my library', exact: true }),
    ).toBeVisible();
  });
});

test('the report follows an interrupted import until a job completes it', async ({
  server,
  openApp,
}) => {
  const reader = await server.createReader();
  const file = createCsv(
    Array.from({ length: 250 }, (_item, index) => ({ Title: `Book ${index}` })),
  );
  const key = await createImport(server.context, reader.id, { file });
  await server.context.transaction((tx) => writeNextBatch(tx, key));

  const page = await openApp({ reader, path: `/import/${key.id}` });
  await expect(page.getByRole('progressbar', { name: '100 of 250 rows imported' })).toBeVisible();
  await server.runJobs();

  await expect(page.getByRole('heading', { name: 'Your books have arrived' })).toBeVisible();
});
