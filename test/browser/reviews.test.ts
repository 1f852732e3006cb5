import type { Page } from '@playwright/test';
import { reportTarget } from '../support/moderation';
import { expect, test } from './fixtures';
import { pressButton } from './locators';
import { signIn } from './signInSteps';

const bookId = 'frankenstein';
const path = `/book/${bookId}`;

const getReviewField = (page: Page) =>
  page.getByRole('textbox', { name: 'Your review in one line' });
const getLiveMark = (page: Page) => page.getByText('live', { exact: true });

test('another device sees a review arrive and leave without refreshing', async ({
  server,
  openApp,
}) => {
  const deviceA = await openApp({ reader: await server.createReader(), path });
  const deviceB = await openApp({ path });
  await expect(getLiveMark(deviceB)).toBeVisible();

  await pressButton(deviceA, 'Write a review');
  await getReviewField(deviceA).fill('The creature gets the best lines.');
  await deviceA.getByRole('radio', { name: '4 stars' }).click();
  await pressButton(deviceA, 'Save review');

  await expect(deviceB.getByRole('article')).toContainText('the best lines', { timeout: 5000 });
  await expect(deviceB.getByText('4.0', { exact: true })).toBeVisible();

  await pressButton(deviceA, 'Delete review');
  await pressButton(deviceA, 'Delete');

  await expect(deviceB.getByText('No reviews yet')).toBeVisible();
  await expect(deviceA.getByRole('button', { name: 'Write a review' })).toBeVisible();
});

test('a second review replaces the first and awards no points', async ({ server, openApp }) => {
  const reader = await server.createReader();
  await reader.api.saveReview({ bookId, text: 'First thoughts' });
  const page = await openApp({ reader, path });

  await pressButton(page, 'Edit review');
  await getReviewField(page).fill('Second thoughts');
  await pressButton(page, 'Save review');

  await expect(getReviewField(page)).toBeHidden();
  await expect(page.getByText(/(First|Second) thoughts/)).toHaveText(['Second thoughts']);
  expect(await reader.api.getAccount()).toMatchObject({ points: 10 });
});

test("a guest's draft survives sign-in, and warns before replacing a review", async ({
  server,
  openApp,
}) => {
  const reader = await server.createReader();
  await reader.api.saveReview({ bookId, text: 'First thoughts' });
  const page = await openApp({ path });
  await pressButton(page, 'Write a review');
  await getReviewField(page).fill('Typed as a guest');

  await pressButton(page, 'Sign in to save');
  await signIn(page, server, reader.email);

  await expect(getReviewField(page)).toHaveValue('Typed as a guest');
  await expect(page.getByText('Saving replaces your earlier review')).toBeVisible();
  await pressButton(page, 'Save review');
  await expect(getReviewField(page)).toBeHidden();
  await expect(page.getByText('Typed as a guest')).toBeVisible();
});

test('a failed save keeps the draft', async ({ server, openApp }) => {
  const reader = await server.createReader();
  const page = await openApp({ reader, path, expectedLoadFailures: [/ERR_INTERNET_DISCONNECTED/] });
  await pressButton(page, 'Write a review');
  await getReviewField(page).fill('Written in a tunnel');
  await page.context().setOffline(true);

  await pressButton(page, 'Save review');

  await expect(page.getByText("Couldn't save")).toBeVisible();
  await expect(getReviewField(page)).toHaveValue('Written in a tunnel');
});

test('the reviews catch up after a reconnect', async ({ server, openApp }) => {
  const reader = await server.createReader();
  const page = await openApp({ path, expectedLoadFailures: [/ERR_INTERNET_DISCONNECTED/] });
  await expect(getLiveMark(page)).toBeVisible();
  await page.context().setOffline(true);
  await expect(getLiveMark(page)).toBeHidden();
  await reader.api.saveReview({ bookId, text: 'Missed while offline' });

  await page.context().setOffline(false);

  await expect(page.getByRole('article')).toContainText('Missed while offline');
});

test('a draft survives the expiry of the session', async ({ server, openApp }) => {
  const reader = await server.createReader();
  const page = await openApp({ reader, path, expectedLoadFailures: [/status of 401/] });
  await pressButton(page, 'Write a review');
  await getReviewField(page).fill('Typed before the expiry');

  await reader.api.signOut();

  await expect(page.getByRole('button', { name: 'Sign in to save' })).toBeVisible();
  await expect(getReviewField(page)).toHaveValue('Typed before the expiry');
});

test('the author sees that their review is hidden, without refreshing', async ({
  server,
  openApp,
}) => {
  const reader = await server.createReader();
  const review = await reader.api.saveReview({ bookId, text: 'Reported thoughts' });
  const page = await openApp({ reader, path });
  await expect(getLiveMark(page)).toBeVisible();

  await reportTarget(server, { targetType: 'review', targetId: review.id }, 3);

  await expect(page.getByText('This review is hidden after being reported')).toBeVisible();
  await expect(page.getByText('Reported thoughts')).toBeVisible();
});

test('the newest review is on the first screen of a phone', async ({ server, openApp }) => {
  const reader = await server.createReader({ nickname: 'Mina' });
  await reader.api.saveReview({ bookId, text: 'The creature gets the best lines.' });

  const page = await openApp({ path });

  await expect(page.getByRole('article')).toBeInViewport({ ratio: 1 });
});
