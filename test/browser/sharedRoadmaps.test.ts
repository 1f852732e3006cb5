import type { Page } from '@playwright/test';
import { DAY_MS } from '@reading-habit/core/dates';
import { createFixedRecommender } from '../support/fixedRecommender';
import {
  createEntryChange,
  createPrivateBookChange,
  createSessionChange,
} from '../support/logRows';
import { createRoadmap, publishRoadmap } from '../support/roadmaps';
import type { TestReader } from '../support/testServer';
import { expect, test } from './fixtures';
import { getVisibleText, pressButton } from './locators';
import { signIn } from './signInSteps';

let mina: TestReader;
let jonas: TestReader;

test.beforeEach(async ({ server }) => {
  server.context.recommender = createFixedRecommender(['the-time-machine']);
  mina = await server.createReader({ nickname: 'Mina' });
  jonas = await server.createReader({ nickname: 'Jonas' });
});

const getStep = (page: Page, name: string) => page.getByRole('listitem', { name });

/** Gives the reader a pace of 20 pages in 30 minutes a day. */
function logPace({ api }: TestReader) {
  const sessions = [0, 1, 2].map((dayCount) =>
    createSessionChange(Date.now() - dayCount * DAY_MS, { minutes: 30, pagesRead: 20 }),
  );
  return api.syncLog({ cursor: 0, entries: [createEntryChange()], sessions });
}

async function startAndDropBook(page: Page, title: string) {
  await pressButton(page, `Start ${title}`);
  await pressButton(page, `Continue ${title}`);
  await pressButton(page, 'Entry options');
  await pressButton(page, 'Move to Dropped');
}

test('a roadmap is published, joined from its link and rerouted', async ({ server, openApp }) => {
  const { roadmapId } = await createRoadmap(mina);
  const entries = [createEntryChange({ bookId: 'frankenstein', status: 'finished' })];
  await jonas.api.syncLog({ cursor: 0, entries });
  await logPace(jonas);

  const permissions = ['clipboard-read', 'clipboard-write'];
  const minaPage = await openApp({ reader: mina, path: `/roadmap/${roadmapId}`, permissions });
  await pressButton(minaPage, 'Publish roadmap');
  await pressButton(minaPage, 'Publish');
  await pressButton(minaPage, 'Share roadmap');
  await pressButton(minaPage, 'Send link');
  await expect(minaPage.getByText('Link copied')).toBeVisible();
  const link = await minaPage.evaluate(() => navigator.clipboard.readText());

  const page = await openApp({ path: link });
  await expect(getStep(page, 'Step 2: Dracula')).toBeVisible();
  await pressButton(page, 'Join roadmap');
  await signIn(page, server, jonas.email);
  await pressButton(page, 'Join and share my step');
  await expect(getVisibleText(page, '1 companion')).toBeVisible();

  await pressButton(minaPage, 'View');
  await pressButton(minaPage, 'Join roadmap');
  await pressButton(minaPage, 'Join and share my step');
  await expect(getStep(minaPage, 'Step 2: Dracula')).toContainText('Jonas is here');
  await pressButton(minaPage, /^2 companions/);
  await expect(minaPage.getByRole('button', { name: 'Jonas Step 2: Dracula' })).toBeVisible();

  const lastArrival = getStep(page, 'Emma').getByText(/· by /);
  const arrivalBefore = await lastArrival.innerText();
  await startAndDropBook(page, 'Dracula');
  await pressButton(page, /^Too heavy/);
  await pressButton(page, 'Make a copy');
  await pressButton(page, /The Time Machine/);
  await expect(getStep(page, 'Step 2: The Time Machine')).toBeVisible();
  await expect(getStep(page, 'Step 3: Dracula')).toBeVisible();
  await expect(lastArrival).not.toHaveText(arrivalBefore);
});

test('a book dropped offline is replaced after reconnecting', async ({ openApp }) => {
  const path = `/roadmap/${(await createRoadmap(mina)).roadmapId}`;
  const expectedLoadFailures = [/ERR_INTERNET_DISCONNECTED/];
  const page = await openApp({ reader: mina, path, expectedLoadFailures });
  await page.waitForLoadState('networkidle');
  await getStep(page, 'Frankenstein').waitFor();
  await page.context().setOffline(true);

  await startAndDropBook(page, 'Frankenstein');
  await pressButton(page, /^Not for me/);
  await expect(page.getByText('The drop is saved.')).toBeVisible();
  await pressButton(page, 'Close');

  await page.context().setOffline(false);
  await page.goBack();
  await pressButton(page, 'Reroute around Frankenstein');
  await pressButton(page, /^Not for me/);
  await pressButton(page, /The Time Machine/);
  await expect(getStep(page, 'Step 1: The Time Machine')).toBeVisible();
  await expect(getStep(page, 'Frankenstein')).toBeHidden();
});

test('a private book is shared on confirmation, and a companion can start it', async ({
  openApp,
}) => {
  const book = createPrivateBookChange(mina.id, { title: 'Letters' });
  await mina.api.syncLog({ cursor: 0, privateBooks: [book] });
  const roadmap = await createRoadmap(mina, [book.id, 'emma']);
  const minaPage = await openApp({
    reader: mina,
    path: `/roadmap/${roadmap.roadmapId}`,
    expectedLoadFailures: [/status of 409/],
  });
  await pressButton(minaPage, 'Publish roadmap');
  await pressButton(minaPage, 'Publish');
  await pressButton(minaPage, 'Share them');
  await expect(minaPage.getByText('Roadmap published')).toBeVisible();

  await jonas.api.joinRoadmap(roadmap);
  const page = await openApp({ reader: jonas, path: '/log' });
  await page.getByRole('tab', { name: 'Roadmaps' }).click();
  await pressButton(page, /Joined · by Mina/i);
  await pressButton(page, 'Start Letters');

  await expect
    .poll(() => jonas.api.syncLog({ cursor: 0 }))
    .toMatchObject({ privateBooks: [{ title: 'Letters' }], entries: [{ status: 'reading' }] });
});

test("a roadmap found on a book's page is attached to a post", async ({ openApp }) => {
  await publishRoadmap(mina);
  const page = await openApp({ reader: jonas, path: '/book/dracula' });
  await page.getByRole('tab', { name: 'About' }).click();
  await pressButton(page, /Roadmap by Mina/);
  await pressButton(page, 'Share roadmap');
  await pressButton(page, 'Attach to a post');
  await page.getByRole('textbox', { name: 'Your post' }).fill('Come along');
  await pressButton(page, 'Post');
  await getStep(page, 'Dracula').waitFor();

  await page.goto('/community');
  await expect(page.getByRole('article')).toContainText('Roadmap by Mina');
});

test('the composer attaches a published roadmap, and offers no private one', async ({
  openApp,
}) => {
  const { roadmapId } = await publishRoadmap(mina);
  await mina.api.updateRoadmap({ roadmapId, title: 'Path in public' });
  await mina.api.createRoadmap({ title: 'Path in private', steps: [{ bookId: 'emma' }] });
  const page = await openApp({ reader: mina, path: '/compose' });
  await expect(page.getByText(/^Path in/)).toHaveText(['Path in public']);

  await pressButton(page, 'Path in public');
  await page.getByRole('textbox', { name: 'Your post' }).fill('Come along');
  await pressButton(page, 'Post');

  await expect.poll(() => mina.api.listPosts()).toMatchObject({ items: [{ roadmapId }] });
});

test("a companion follows another's step until leaving", async ({ openApp }) => {
  const { id } = await jonas.api.joinRoadmap(await publishRoadmap(mina));
  await mina.api.joinRoadmap({ roadmapId: id });
  const page = await openApp({ reader: jonas, path: 'about:blank' });
  await page.clock.install();
  await page.goto(`/shared-roadmap/${id}`);
  await expect(getStep(page, 'Frankenstein')).toContainText('Mina is here');

  const entries = [createEntryChange({ bookId: 'frankenstein', status: 'finished' })];
  await mina.api.syncLog({ cursor: 0, entries });
  await page.clock.fastForward('00:20');
  await expect(getStep(page, 'Dracula')).toContainText('Mina is here');

  await pressButton(page, 'Leave roadmap');
  await pressButton(page, 'Leave');
  await expect(getVisibleText(page, '1 companion')).toBeVisible();
  await expect(page.getByText('Mina is here')).toBeHidden();
});

test('a curation becomes a roadmap in one tap', async ({ server, openApp }) => {
  const { api } = await server.createReader({ role: 'editor' });
  const bookIds = ['emma', 'dracula', 'frankenstein'];
  const { id } = await api.createCuration({ title: 'Winter', bookIds, status: 'published' });
  const page = await openApp({ reader: jonas, path: `/curation/${id}` });

  await pressButton(page, 'Save as a roadmap');

  await expect(getStep(page, 'Step 2: Dracula')).toBeVisible();
});

test('joining a challenge estimates a roadmap only once there is a pace', async ({ openApp }) => {
  await createRoadmap(mina);
  const page = await openApp({ reader: mina, path: '/challenges' });
  await pressButton(page, 'Join the 30-day challenge');
  await expect(page.getByText('Log minutes and pages on 3 different days')).toBeVisible();

  await logPace(mina);

  await expect(page.getByText('finish 1 book and reach Dracula')).toBeVisible();
  await expect(page.getByText('about 62 minutes a day')).toBeVisible();
});

test('an empty Friends tab keeps its hint and suggests readers', async ({ openApp }) => {
  for (const { api } of [mina, jonas]) {
    await api.saveReview({ bookId: 'emma', text: 'Delightful', rating: 5 });
  }
  const page = await openApp({ reader: jonas, path: '/community' });
  await page.getByRole('tab', { name: 'Friends' }).click();

  await expect(page.getByText('Follow readers from book pages')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Mina You both liked Emma' })).toBeVisible();
});
