import type { Page } from '@playwright/test';
import { createEntryChange } from '../support/logRows';
import { expect, test } from './fixtures';
import { getVisibleText, pressButton } from './locators';
import { signIn } from './signInSteps';

const POST = { type: 'experience', text: 'Missed my stop twice this week.' } as const;

async function confirmDeletion(page: Page) {
  await pressButton(page, 'Delete my data');
  await pressButton(page.getByRole('dialog'), 'Delete for good');
}

async function readDeviceStorage(page: Page) {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

test('a reader exports, deletes their data, and their post shows "deleted reader"', async ({
  openApp,
  server,
}) => {
  const reader = await server.createReader();
  await reader.api.createPost(POST);
  await reader.api.syncLog({ cursor: 0, entries: [createEntryChange()] });
  const page = await openApp({
    reader,
    path: '/settings',
    expectedLoadFailures: [/status of 401/],
  });

  await pressButton(page, 'Delete my data');
  await expect(getVisibleText(page, 'What goes')).toBeVisible();
  const download = page.waitForEvent('download');
  await pressButton(page, /^Download all my data/);
  expect((await download).suggestedFilename()).toBe('reading-habit-archive.zip');
  expect(await readDeviceStorage(page)).toContain(reader.id);

  await confirmDeletion(page);
  await expect(getVisibleText(page, 'Your request is confirmed')).toBeVisible();
  await pressButton(page, 'Done');
  await expect(page).toHaveURL(`${server.url}/`);
  await expect(page.getByText('You’ve been signed out')).toHaveCount(0);
  const deviceStorage = await readDeviceStorage(page);
  expect(deviceStorage).not.toContain(reader.id);
  expect(deviceStorage).not.toContain(reader.token);

  await server.runJobs();
  const feedPage = await openApp({ reader: await server.createReader(), path: '/community' });
  await expect(getVisibleText(feedPage, POST.text)).toBeVisible();
  await expect(getVisibleText(feedPage, 'deleted reader')).toBeVisible();
  await expect(feedPage.getByText(reader.nickname)).toHaveCount(0);
});

test('a reader erases their posts too, after a failed request', async ({ openApp, server }) => {
  const reader = await server.createReader();
  await reader.api.createPost(POST);
  const page = await openApp({
    reader,
    path: '/settings/delete',
    expectedLoadFailures: [/status of 401/, /ERR_FAILED/],
  });
  await page.getByRole('checkbox', { name: 'Also erase my posts and comments' }).click();

  await page.route('**/me', (route) => route.abort());
  await confirmDeletion(page);
  await expect(page.getByRole('alert')).toContainText('Couldn’t send your request');

  await page.unroute('**/me');
  await confirmDeletion(page);
  await expect(getVisibleText(page, 'Your request is confirmed')).toBeVisible();

  await server.runJobs();
  const otherReader = await server.createReader();
  expect((await otherReader.api.listPosts()).items).toEqual([]);
});

test('a suspended reader deletes their data from the sign-in screen', async ({
  openApp,
  server,
}) => {
  const reader = await server.createReader();
  const moderator = await server.createReader({ role: 'moderator' });
  await moderator.api.suspendReader({ userId: reader.id, reason: 'Spam' });
  const page = await openApp({ path: '/sign-in', expectedLoadFailures: [/status of 403/] });
  await signIn(page, server, reader.email);

  await confirmDeletion(page);

  await expect(page.getByText('Your request is confirmed')).toBeVisible();
  await server.runJobs();
  expect((await moderator.api.listSuspendedReaders()).items).toEqual([]);
});
