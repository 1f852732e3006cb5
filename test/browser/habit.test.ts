import { DAY_MS, HOUR_MS, MINUTE_MS } from '@reading-habit/core/dates';
import type { EntryChange, SessionChange } from '@reading-habit/core/log/rows';
import { createEntryChange, createSessionChange, LOG_BOOK_ID } from '../support/logRows';
import type { TestReader, TestServer } from '../support/testServer';
import { expect, test } from './fixtures';
import { installClock } from './installClock';
import { getVisibleText, pressButton } from './locators';

/** A Friday. */
const START_TIME = '2027-01-08T23:50:00Z';
const ENTRY_AT_PAGE_180 = createEntryChange({ currentPage: 180, percent: 60, updatedAt: 2 });

async function createReaderWithLog(
  server: TestServer,
  entries: EntryChange[] = [ENTRY_AT_PAGE_180],
  sessions: SessionChange[] = [],
) {
  const reader = await server.createReader();
  await reader.api.syncLog({ cursor: 0, entries, sessions });
  return reader;
}

function createRoadmap({ api }: TestReader) {
  return api.createRoadmap({
    title: 'Elsewhere',
    steps: [{ bookId: LOG_BOOK_ID }, { bookId: 'dune' }],
  });
}

function expectLog({ api }: TestReader, expectedLog: Record<string, unknown>) {
  return expect.poll(() => api.syncLog({ cursor: 0 })).toMatchObject(expectedLog);
}

test.beforeEach(({ server }) => server.clock.setTime(START_TIME));

test('with the permission denied, a reminder saves as enabled under the settings banner', async ({
  server,
  openApp,
}) => {
  const reader = await server.createReader();
  const page = await openApp({ reader, path: '/settings', permissions: [] });

  await pressButton(page, /^Reading reminders/);
  await pressButton(page, 'Add reminder');
  await page.getByLabel('Time', { exact: true }).fill('07:30');
  await page.getByRole('checkbox', { name: 'Saturday' }).click();
  await page.getByRole('checkbox', { name: 'Sunday' }).click();
  await pressButton(page, 'Save reminder');

  await expect(page.getByRole('switch', { name: '07:30, Weekdays' })).toBeChecked();
  await expect(getVisibleText(page, 'Turn on notifications in settings')).toBeVisible();
  expect((await reader.api.listReminders()).items).toMatchObject([
    { time: '07:30', weekdays: [1, 2, 3, 4, 5], enabled: true },
  ]);
});

test('a reminder arrives while the app is open, and opens the current book', async ({
  server,
  openApp,
}) => {
  const reader = await createReaderWithLog(server);
  await reader.api.createReminder({ time: '23:55', weekdays: [5] });
  const page = await openApp({ reader, path: '/reminder-settings' });
  const advanceTime = await installClock(page, server);
  await expect(page.getByRole('switch', { name: '23:55, Fri' })).toBeVisible();

  await advanceTime(5 * MINUTE_MS);
  await expect(getVisibleText(page, 'Time to read')).toBeVisible();
  await pressButton(page, 'Open');
  await expect(page.getByRole('heading', { name: 'Neverwhere' })).toBeVisible();
});

test('a timer survives a pause, a reload and midnight, and ends by asking for the page', async ({
  server,
  openApp,
}) => {
  const reader = await createReaderWithLog(server);
  const page = await openApp({ reader });
  const advanceTime = await installClock(page, server);

  await pressButton(page, 'Start timer');
  await advanceTime(4 * MINUTE_MS);
  await pressButton(page, 'Pause');
  await advanceTime(30 * MINUTE_MS);
  await expect(getVisibleText(page, '6 more minutes to make the day count')).toBeVisible();
  await pressButton(page, 'Resume');
  await advanceTime(8 * MINUTE_MS);
  await expect(getVisibleText(page, /^10 minutes reached/)).toBeVisible();

  await page.goto('/');
  await pressButton(page, /^Open timer, Reading 12:/);
  await pressButton(page, 'Finish');
  await page.getByLabel('Current page').fill('191');
  await expect(getVisibleText(page, '11 pages read')).toBeVisible();
  await pressButton(page, 'Save progress');

  await expect(page.getByRole('button', { name: 'Start timer' })).toBeVisible();
  await expectLog(reader, {
    entries: [{ currentPage: 191 }],
    sessions: [{ date: '2027-01-08', minutes: 12, pagesRead: 11 }],
  });
});

test('a timer left running overnight asks for the minutes', async ({ server, openApp }) => {
  const reader = await createReaderWithLog(server);
  const page = await openApp({ reader });
  const advanceTime = await installClock(page, server);

  await pressButton(page, 'Start timer');
  await advanceTime(8 * HOUR_MS);
  await pressButton(page, 'Finish');
  await expect(getVisibleText(page, /^This timer ran for 8 h/)).toBeVisible();
  await pressButton(page, 'Save progress');
  await expect(getVisibleText(page, 'Enter minutes, progress or both')).toBeVisible();
  await page.getByLabel('Minutes').fill('35');
  await pressButton(page, 'Save progress');

  await expectLog(reader, { sessions: [{ date: '2027-01-08', minutes: 35 }] });
});

test("today's reading is logged from Home in two taps and a number", async ({
  server,
  openApp,
}) => {
  const reader = await createReaderWithLog(server);
  const page = await openApp({ reader });

  await pressButton(page, 'Log progress');
  await expect(page.getByLabel('Minutes')).toBeFocused();
  await page.keyboard.type('15');
  await pressButton(page, 'Save progress');

  await expectLog(reader, {
    entries: [{ currentPage: 180 }],
    sessions: [{ date: '2027-01-08', minutes: 15, pagesRead: 0 }],
  });
});

test('a second book with no page count takes a percent without minutes', async ({
  server,
  openApp,
}) => {
  const secondEntry = createEntryChange({ bookId: 'dune', pageCount: 0 });
  const reader = await createReaderWithLog(server, [ENTRY_AT_PAGE_180, secondEntry]);
  const page = await openApp({ reader });

  await pressButton(page, 'Log progress in Dune');
  await page.getByLabel('Percent read').fill('40');
  await pressButton(page, 'Save progress');

  await expectLog(reader, {
    entries: expect.arrayContaining([expect.objectContaining({ bookId: 'dune', percent: 40 })]),
    sessions: [],
  });
});

test('the pace appears on Home and on a roadmap with the third day of reading', async ({
  server,
  openApp,
}) => {
  const sessions = [1, 2].map((daysAgo) =>
    createSessionChange(server.clock.now() - daysAgo * DAY_MS, { pagesRead: 20 }),
  );
  const reader = await createReaderWithLog(server, [ENTRY_AT_PAGE_180], sessions);
  const roadmap = await createRoadmap(reader);
  const page = await openApp({ reader });
  await expect(getVisibleText(page, 'Page 180 of 300')).toBeVisible();

  await pressButton(page, 'Log progress');
  await page.getByLabel('Minutes').fill('25');
  await page.getByLabel('Current page').fill('200');
  await pressButton(page, 'Save progress');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(getVisibleText(page, 'Page 200 of 300')).toBeVisible();
  await expect(getVisibleText(page, '5 days left')).toBeVisible();

  for (const path of [`/roadmap/${roadmap.id}`, `/roadmap/${roadmap.id}/edit`]) {
    await page.goto(path);
    await expect(getVisibleText(page, /pages · by 13 Jan$/)).toBeVisible();
    await expect(getVisibleText(page, /done by \d+ February at your pace$/)).toBeVisible();
  }
});

test("finishing a book offers a review and the roadmap's next step", async ({
  server,
  openApp,
}) => {
  const reader = await createReaderWithLog(server);
  await createRoadmap(reader);
  const page = await openApp({ reader, path: `/entry/${ENTRY_AT_PAGE_180.id}` });

  await pressButton(page, 'Finish book');
  const finishedSheet = page.getByRole('dialog', { name: 'Finished. Well read!' });
  await finishedSheet.getByRole('button', { name: /^Write/ }).click();
  await page.getByRole('textbox').fill('Mind the gap.');
  await pressButton(page, 'Save review');
  await expect(finishedSheet.getByText('Mind the gap.')).toBeVisible();

  await expect(finishedSheet.getByText('Next in “Elsewhere”')).toBeVisible();
  await pressButton(page, /^Start.*Dune/);
  await expect(page.getByRole('heading', { name: 'Dune' })).toBeVisible();
});

test('the timer asks for no more minutes on a date that already counts', async ({
  server,
  openApp,
}) => {
  const reader = await createReaderWithLog(
    server,
    [ENTRY_AT_PAGE_180],
    [createSessionChange(server.clock.now())],
  );
  const page = await openApp({ reader });

  await pressButton(page, 'Start timer');

  await expect(getVisibleText(page, 'The day already counts. Enjoy your book.')).toBeVisible();
});

test('a challenge day is logged in the book whose sheet was opened', async ({
  server,
  openApp,
}) => {
  const reader = await createReaderWithLog(server);
  await reader.api.startChallengeRun({ length: 30 });
  const page = await openApp({ reader, path: '/challenges' });
  await pressButton(page, 'Log today');
  await page.getByRole('textbox', { name: 'Minutes' }).fill('25');
  const { cursor } = await reader.api.syncLog({
    cursor: 0,
    entries: [createEntryChange({ bookId: 'dune' })],
    sessions: [createSessionChange(server.clock.now(), { entryId: 'dune:1' })],
  });
  await getVisibleText(page, '1-day streak').waitFor();

  await pressButton(page, 'Save progress');

  await expect
    .poll(() => reader.api.syncLog({ cursor }))
    .toMatchObject({ sessions: [{ entryId: ENTRY_AT_PAGE_180.id, minutes: 25 }] });
});

test('a celebration that a toast hid is shown again', async ({ server, openApp }) => {
  const reader = await createReaderWithLog(server);
  const page = await openApp({ reader, path: `/entry/${ENTRY_AT_PAGE_180.id}` });
  const advanceClocks = await installClock(page, server);
  await page.getByLabel('Current page').fill('200');
  await page.waitForLoadState('networkidle');
  await reader.api.syncLog({ cursor: 0, sessions: [createSessionChange(server.clock.now())] });
  const celebration = getVisibleText(page, '+5 points');
  await celebration.waitFor();

  await pressButton(page, 'Save progress');
  await celebration.waitFor({ state: 'hidden' });
  await advanceClocks(5000);

  await expect(celebration).toBeVisible();
});

test('the days left wrap under the page without a separator', async ({ server, openApp }) => {
  const sessions = [0, 1, 2].map((daysAgo) =>
    createSessionChange(server.clock.now() - daysAgo * DAY_MS),
  );
  const reader = await createReaderWithLog(server, [ENTRY_AT_PAGE_180], sessions);
  const page = await openApp({ reader, viewport: { width: 600, height: 740 } });
  const separator = getVisibleText(page, '·').last();
  await expect(separator).toBeInViewport();

  await page.setViewportSize({ width: 360, height: 740 });

  await expect(separator).not.toBeInViewport();
  await expect(getVisibleText(page, /^\d+ days left$/)).toBeInViewport({ ratio: 1 });
});
