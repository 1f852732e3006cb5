import sharp from 'sharp';
import { createEntryChange, createSessionChange, LOG_BOOK_ID } from '../support/logRows';
import { expect, test } from './fixtures';
import { getVisibleText, pressButton } from './locators';

const STATISTICS_PATH = '/log?section=statistics';

test('a goal set offline counts a book finished on 31 December in Chicago', async ({
  server,
  openApp,
}) => {
  server.clock.setTime('2030-12-31T21:00-06:00');
  const reader = await server.createReader();
  await reader.api.syncLog({
    cursor: 0,
    entries: [createEntryChange()],
    sessions: [createSessionChange(Date.parse('2030-11-05'), { minutes: 60, pagesRead: 40 })],
  });
  const page = await openApp({
    reader,
    path: `/entry/${LOG_BOOK_ID}:1`,
    timezoneId: 'America/Chicago',
    expectedLoadFailures: [/ERR_INTERNET_DISCONNECTED/],
  });
  await pressButton(page, 'Finish book');
  await expect(page.getByRole('heading', { name: 'Finished. Well read!' })).toBeVisible();

  await page.goto(STATISTICS_PATH);
  await expect(
    getVisibleText(page, '300 pages in all. Most in December: 260 pages.'),
  ).toBeVisible();
  await page.context().setOffline(true);
  await pressButton(page, 'Set a yearly goal');
  await page.getByLabel('Books to finish').fill('3');
  await pressButton(page, 'Save goal');
  await expect(getVisibleText(page, '2030 goal: 1 of 3 books')).toBeVisible();
  await expect(getVisibleText(page, '2 books behind schedule')).toBeVisible();

  await page.context().setOffline(false);
  await expect
    .poll(() => reader.api.syncLog({ cursor: 0 }))
    .toMatchObject({ goals: [{ id: '2030', bookCount: 3 }] });
});

test('a year in review is saved as a picture', async ({ server, openApp }) => {
  const reader = await server.createReader();
  const entry = createEntryChange({ status: 'finished', finishedAt: '2025-05-20', rating: 4.5 });
  await reader.api.syncLog({ cursor: 0, entries: [entry] });
  const page = await openApp({ reader, path: STATISTICS_PATH });

  await page.getByRole('radio', { name: '2025' }).click();
  await pressButton(page, /^2025 in review/);
  const download = page.waitForEvent('download');
  await pressButton(page, 'Save or share picture');

  const picture = sharp(await (await download).path());
  expect(await picture.metadata()).toMatchObject({ format: 'png', width: 1074 });
  // The poster's dark green, as the centre of its histogram bin.
  expect((await picture.stats()).dominant).toEqual({ r: 24, g: 56, b: 56 });
});

test("a bar's three-digit value stays on one line on a small phone", async ({
  server,
  openApp,
}) => {
  const reader = await server.createReader();
  const entry = createEntryChange({ status: 'finished', finishedAt: '2025-05-20' });
  await reader.api.syncLog({ cursor: 0, entries: [entry] });
  const page = await openApp({
    reader,
    path: STATISTICS_PATH,
    viewport: { width: 360, height: 740 },
  });

  await page.getByRole('radio', { name: '2025' }).click();

  const chart = page.getByRole('img', { name: 'May: 300 pages' });
  const axisLabelBox = await chart.getByText('F', { exact: true }).boundingBox();
  await expect(chart.getByText('300')).toHaveCSS('height', `${axisLabelBox?.height}px`);
});
