import type { Page } from '@playwright/test';
import { DAY_MS } from '@reading-habit/core/dates';
import { createParticipant, getLatestRun, listRunStatuses } from '../support/challenges';
import { LOG_BOOK_ID } from '../support/logRows';
import { expect, test } from './fixtures';
import { installClock } from './installClock';
import { pressButton } from './locators';

const ENTRY_PATH = `/entry/${LOG_BOOK_ID}:1`;

const getHeading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const getImage = (page: Page, name: string) => page.getByRole('img', { name, exact: true });

async function addSession(page: Page, minutes: number) {
  await pressButton(page, 'Add session');
  await page.getByRole('textbox', { name: 'Minutes' }).fill(String(minutes));
  await pressButton(page, 'Save session');
}

test.use({ reducedMotion: 'no-preference' });

test('15 minutes on the 30th date complete the run, with points, badge and level', async ({
  server,
  openApp,
}) => {
  const reader = await createParticipant(server, { currentDay: 30, lastLoggedDay: 29 });
  const page = await openApp({ reader, path: ENTRY_PATH });

  await addSession(page, 15);
  await expect(page.getByText('+305 points')).toBeVisible();

  await page.goto('/challenges');
  await expect(getHeading(page, '30-day challenge completed')).toBeVisible();
  await pressButton(page, 'See all rewards');
  await expect(page.getByText('450 points', { exact: true })).toBeVisible();
  await expect(getHeading(page, 'Level 4')).toBeVisible();
  await expect(getImage(page, '30-day challenge badge, earned')).toBeVisible();
  await getHeading(page, 'Points history').scrollIntoViewIfNeeded();
  await expect(page.getByText('Completed the 30-day challenge')).toBeVisible();
});

test('a 5-minute session does not count the day, and the screen says why', async ({
  server,
  openApp,
}) => {
  const reader = await createParticipant(server);
  const page = await openApp({ reader, path: ENTRY_PATH });

  await addSession(page, 5);
  await expect(page.getByText('+5 points')).toBeVisible();

  await page.goto('/challenges');
  await expect(getImage(page, '1 March, today, not counted yet')).toBeVisible();
  await expect(page.getByText('Today needs one session of 10 minutes')).toBeVisible();
  expect((await getLatestRun(reader)).loggedDates).toEqual([]);
});

test('a reader joins, abandons after confirming, and finds the run in the history', async ({
  server,
  openApp,
}) => {
  const reader = await server.createReader();
  const page = await openApp({ reader, path: '/challenges' });

  await pressButton(page, 'Join the 90-day challenge');
  await pressButton(page, 'Start challenge');
  await expect(getImage(page, '0 of 90 days logged')).toBeVisible();

  await pressButton(page, 'Abandon challenge');
  await pressButton(page, 'Keep going');
  expect(await listRunStatuses(reader)).toEqual(['active']);

  await pressButton(page, 'Abandon challenge');
  await pressButton(page, 'Abandon');
  await pressButton(page, 'History');
  await expect(page.getByText('Abandoned')).toBeVisible();
});

test('Home follows the date, and an unreachable run offers a fresh start', async ({
  server,
  openApp,
}) => {
  const reader = await createParticipant(server, { currentDay: 2, lastLoggedDay: 2 });
  const page = await openApp({ reader });
  const advanceClocks = await installClock(page, server);
  const card = page.getByRole('button', { name: /^Day \d+ of 30/ });
  await expect(card).toContainText(/Day 2 of 30.*2-day streak.*Today counts. 3 spare days left./);

  await advanceClocks(DAY_MS);
  await expect(card).toContainText(/Day 3 of 30.*2-day streak.*Read 10 minutes today/);
  await advanceClocks(5 * DAY_MS);
  await expect(card).toContainText('This challenge can’t be completed');

  await card.click();
  await pressButton(page, 'Start fresh');
  await expect(
    page.getByText('abandons your current challenge, with its 2 logged days'),
  ).toBeVisible();
  await pressButton(page, 'Start challenge');
  await expect(getImage(page, '0 of 30 days logged')).toBeVisible();
  expect(await listRunStatuses(reader)).toEqual(['active', 'abandoned']);
});

test('an empty history returns to the tab that opened it', async ({ server, openApp }) => {
  const page = await openApp({ reader: await server.createReader(), path: '/challenges' });

  await pressButton(page, 'History');
  await pressButton(page, 'See the challenges');

  await expect(page).toHaveURL('/challenges');
  await expect(page.getByRole('tablist', { name: 'Main', includeHidden: true })).toHaveCount(1);
});

test('a missed yesterday is logged from the challenge', async ({ server, openApp }) => {
  const reader = await createParticipant(server, { currentDay: 3, lastLoggedDay: 1 });
  const page = await openApp({ reader, path: '/challenges' });
  await expect(getImage(page, '3 March, today, not counted yet')).toBeVisible();

  await pressButton(page, 'Log yesterday');
  await page.getByRole('textbox', { name: 'Minutes' }).fill('15');
  await pressButton(page, 'Save progress');

  await expect(getImage(page, '2 March, counted')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Log / })).toHaveText(['Log today']);
});
