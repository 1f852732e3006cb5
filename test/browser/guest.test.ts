import { insertBook } from '../support/insertBook';
import { expect, test } from './fixtures';
import { setUpProfile, signIn } from './signInSteps';

test("a guest's action runs after sign-in and profile set-up", async ({ openApp, server }) => {
  const path = `/book/${await insertBook(server)}`;
  const page = await openApp({ path });

  await page.getByRole('button', { name: 'Want to read' }).click();
  await signIn(page, server, 'ada@example.test');
  await setUpProfile(page, 'marginalia');

  await expect(page.getByRole('button', { name: 'Remove from Want to read' })).toBeVisible();
  await expect(page).toHaveURL(server.url + path);
});

test('a guest returns with typed text, and without a cancelled action', async ({
  openApp,
  server,
}) => {
  const page = await openApp({ path: `/book/${await insertBook(server)}` });
  await page.getByRole('button', { name: 'Build roadmap' }).click();
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  await page.goBack();

  await page.getByRole('button', { name: 'Write a review' }).click();
  await page.getByLabel('Your review in one line').fill('Still waters run deep');
  await page.getByRole('button', { name: 'Sign in to save' }).click();
  await signIn(page, server, 'ada@example.test');
  await setUpProfile(page, 'marginalia');

  await expect(page.getByLabel('Your review in one line')).toHaveValue('Still waters run deep');
  await expect(page).toHaveURL(/\/book\//);
});

test('a guest reaches the appearance settings from Home', async ({ openApp }) => {
  const page = await openApp();

  await page.getByRole('button', { name: 'Settings' }).click();

  await expect(page.getByRole('heading', { name: 'Appearance' })).toBeVisible();
});
