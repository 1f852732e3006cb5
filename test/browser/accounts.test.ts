import type { Page } from '@playwright/test';
import { createImage } from '../support/testPhotos';
import { expect, test } from './fixtures';
import { requestCode, setUpProfile, signIn } from './signInSteps';

async function chooseAvatar(page: Page, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add photo' }).click();
  await (await fileChooser).setFiles({ name: 'avatar.png', mimeType: 'image/png', buffer });
}

test('a new reader signs in with the mailed code and sets up a profile with an avatar', async ({
  openApp,
  server,
}) => {
  const page = await openApp({ path: '/sign-in' });
  await signIn(page, server, 'ada@example.test');

  await chooseAvatar(page, await createImage(2000, 1000).png().toBuffer());
  await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible();
  await page.getByLabel('Bio (optional)').fill('Mostly gothic novels');
  await setUpProfile(page, 'marginalia');

  await expect(page).toHaveURL(`${server.url}/`);
  await page.goto('/settings');
  await expect(page.getByRole('heading', { name: 'marginalia' })).toBeVisible();
  await expect(page.getByText('Mostly gothic novels')).toBeVisible();
  await expect(page.locator('img[src*="/photos/"]')).toHaveJSProperty('naturalWidth', 480);
});

test('a wrong code is refused, and a new code signs in', async ({ openApp, server }) => {
  const { email } = await server.createReader();
  const page = await openApp({ path: '/sign-in', expectedLoadFailures: [/status of 400/] });
  await requestCode(page, email);
  const wrongCode = server.smtp.getLatestCode(email) === '000000' ? '111111' : '000000';

  await page.getByLabel('Code').fill(wrongCode);
  await expect(page.getByText('That code is wrong or has expired')).toBeVisible();
  await page.getByRole('button', { name: 'Send a new code' }).click();
  await expect(page.getByText('New code sent')).toBeVisible();
  await page.getByLabel('Code').fill(server.smtp.getLatestCode(email));

  await expect(page).toHaveURL(`${server.url}/`);
});

test('sign-in reports an unreachable server and can be retried', async ({ openApp }) => {
  const page = await openApp({ path: '/sign-in', expectedLoadFailures: [/ERR_FAILED/] });
  await page.route('**/session/code', (route) => route.abort(), { times: 1 });
  await page.getByLabel('Email').fill('ada@example.test');

  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText('Sign-in unavailable, retry')).toBeVisible();

  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText('Check your email')).toBeVisible();
});

test('profile set-up resumes at launch and refuses a taken nickname', async ({
  openApp,
  server,
}) => {
  await server.createReader({ nickname: 'marginalia' });
  const reader = await server.signIn('ada@example.test');
  const page = await openApp({ reader, expectedLoadFailures: [/status of 409/] });

  await setUpProfile(page, 'Marginalia');

  await expect(page.getByText('Nickname already in use')).toBeVisible();
});

test('a failed avatar upload can be retried', async ({ openApp, server }) => {
  const reader = await server.createReader();
  const page = await openApp({
    reader,
    path: '/settings/profile',
    expectedLoadFailures: [/ERR_FAILED/],
  });
  await page.route('**/photos', (route) => route.abort(), { times: 1 });

  await chooseAvatar(page, await createImage().png().toBuffer());
  await page.getByRole('button', { name: 'Upload again' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Profile saved')).toBeVisible();
  expect((await reader.api.getAccount()).avatarUrl).not.toBeNull();
});

test('signing out everywhere signs out the other device at once', async ({ openApp, server }) => {
  const reader = await server.createReader();
  const options = { path: '/settings', expectedLoadFailures: [/status of 401/] };
  const page = await openApp({ reader, ...options });
  const otherPage = await openApp({ reader: await server.signIn(reader.email), ...options });

  await page.getByRole('button', { name: 'Sign out everywhere' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out everywhere' }).click();

  await expect(page).toHaveURL(`${server.url}/`);
  await expect(otherPage.getByText('You’ve been signed out')).toBeVisible();
});
