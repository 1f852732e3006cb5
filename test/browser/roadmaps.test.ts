import type { Page } from '@playwright/test';
import { createFixedRecommender } from '../support/fixedRecommender';
import { createEntryChange } from '../support/logRows';
import type { TestReader } from '../support/testServer';
import { expect, test } from './fixtures';

const BUILDER_PATH = '/roadmap/new?sourceBookId=frankenstein';

let reader: TestReader;

test.use({ reducedMotion: 'no-preference' });

test.beforeEach(async ({ server }) => {
  server.context.recommender = createFixedRecommender(['dracula', 'the-time-machine']);
  reader = await server.createReader();
});

const pressButton = (page: Page, name: string) => page.getByRole('button', { name }).click();
const getStep = (page: Page, title: string) => page.getByRole('listitem', { name: title });

async function expectStepOrder(page: Page, titles: string[]) {
  await expect(page.getByRole('listitem', { name: /^Step \d/ })).toHaveCount(titles.length);
  for (const [index, title] of titles.entries()) {
    await expect(getStep(page, `Step ${index + 1}: ${title}`)).toBeVisible();
  }
}

async function chooseStepAction(page: Page, title: string, action: string) {
  await pressButton(page, `Options for ${title}`);
  await pressButton(page, action);
}

async function dragStepBelow(page: Page, title: string, targetTitle: string) {
  await getStep(page, title).getByTestId('drag-handle').hover();
  const target = await getStep(page, targetTitle).boundingBox();
  if (!target) throw new Error(`Step "${targetTitle}" is not visible`);
  await page.mouse.down();
  await page.mouse.move(target.x + target.width - 20, target.y + target.height, { steps: 30 });
  await page.mouse.up();
}

async function openMyRoadmaps(page: Page) {
  await page.goto('/log');
  await page.getByRole('tab', { name: 'Roadmaps' }).click();
}

function createGothicRoadmap() {
  const steps = [{ bookId: 'frankenstein' }, { bookId: 'dracula' }];
  return reader.api.createRoadmap({ title: 'Gothic', steps });
}

test('a generated roadmap is reordered by drag, saved and listed at 0%', async ({ openApp }) => {
  const page = await openApp({ reader, path: '/book/frankenstein' });
  await pressButton(page, 'Build roadmap from this book');
  await expectStepOrder(page, ['Frankenstein', 'Dracula', 'The Time Machine']);

  await dragStepBelow(page, 'Frankenstein', 'Dracula');
  await expectStepOrder(page, ['Dracula', 'Frankenstein', 'The Time Machine']);
  await page.getByRole('textbox', { name: 'Roadmap name' }).fill('Monsters');
  await pressButton(page, 'Save roadmap');
  await expect(page.getByRole('heading', { name: 'Monsters' })).toBeVisible();

  await openMyRoadmaps(page);
  const card = page.getByRole('button', { name: 'Monsters' });
  await expect(card.getByText('0%', { exact: true })).toBeVisible();
  await card.click();
  await expectStepOrder(page, ['Dracula', 'Frankenstein', 'The Time Machine']);
});

test('after generation fails, a roadmap can be built by hand', async ({ server, openApp }) => {
  server.context.recommender.recommendPath = () => Promise.reject(new Error('Unavailable'));
  const page = await openApp({ reader, path: BUILDER_PATH, expectedLoadFailures: [/of 503/] });
  await expect(page.getByText("Couldn't build a roadmap, try again")).toBeVisible();

  await pressButton(page, 'Build one by hand');
  await pressButton(page, 'Add a book');
  await page.getByLabel('Search books').fill('persuasion austen');
  await pressButton(page, 'Persuasion');
  await pressButton(page, 'Save roadmap');

  await expect(page.getByRole('heading', { name: 'Around Frankenstein' })).toBeVisible();
  await expectStepOrder(page, ['Frankenstein', 'Persuasion']);
});

test('fewer than 3 steps offers books by author and subject', async ({ server, openApp }) => {
  server.context.recommender = createFixedRecommender(['no-such-book']);
  const page = await openApp({ reader, path: '/roadmap/new?sourceBookId=emma' });
  await expect(page.getByRole('heading', { name: 'By the same author' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'On the same subject' })).toBeVisible();

  await pressButton(page, 'Add Persuasion');

  await expectStepOrder(page, ['Emma', 'Persuasion']);
});

test('a finished book is marked, and can be swapped', async ({ server, openApp }) => {
  const entry = { id: 'dracula:1', bookId: 'dracula', currentPage: 0, percent: 100, updatedAt: 1 };
  await reader.api.syncLog({ cursor: 0, entries: [{ ...entry, status: 'finished' }] });
  const page = await openApp({ reader, path: BUILDER_PATH });
  await expect(getStep(page, 'Dracula')).toContainText('Finished');
  server.context.recommender = createFixedRecommender(['emma']);

  await chooseStepAction(page, 'Dracula', 'Swap for another suggestion');
  await pressButton(page, 'Emma');

  await expectStepOrder(page, ['Frankenstein', 'Emma', 'The Time Machine']);
});

test('a removal survives a cancelled exit, and can be undone', async ({ openApp }) => {
  const page = await openApp({ reader, path: BUILDER_PATH });
  await chooseStepAction(page, 'Dracula', 'Remove from roadmap');

  await pressButton(page, 'Back');
  await pressButton(page, 'Keep editing');
  await expectStepOrder(page, ['Frankenstein', 'The Time Machine']);

  await pressButton(page, 'Undo');
  await expectStepOrder(page, ['Frankenstein', 'Dracula', 'The Time Machine']);
});

test('a saved roadmap is extended from a book page, edited and deleted', async ({ openApp }) => {
  await createGothicRoadmap();
  const page = await openApp({ reader, path: '/book/emma' });
  await pressButton(page, 'Add to roadmap');
  await pressButton(page, 'Gothic');
  await expect(page.getByText('Added to Gothic')).toBeVisible();

  await openMyRoadmaps(page);
  await pressButton(page, 'Gothic');
  await pressButton(page, 'Edit roadmap');
  await chooseStepAction(page, 'Emma', 'Move up');
  await pressButton(page, 'Save roadmap');
  await expect(page.getByRole('heading', { name: 'Gothic' })).toBeVisible();
  await expectStepOrder(page, ['Frankenstein', 'Emma', 'Dracula']);

  await pressButton(page, 'Delete roadmap');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete roadmap' }).click();
  await expect(page.getByText('No roadmaps yet')).toBeVisible();
});

test('offline, a listed roadmap opens and follows the log', async ({ openApp }) => {
  await createGothicRoadmap();
  const page = await openApp({ reader, expectedLoadFailures: [/ERR_INTERNET_DISCONNECTED/] });
  await openMyRoadmaps(page);
  await expect(page.getByText('Next: Frankenstein')).toBeVisible();
  await page.context().setOffline(true);

  await pressButton(page, 'Gothic');
  await pressButton(page, 'Start Frankenstein');

  await expect(getStep(page, 'Frankenstein')).toContainText('Reading');
});

test('offline, generation waits for the connection', async ({ openApp }) => {
  const expectedLoadFailures = [/ERR_INTERNET_DISCONNECTED/];
  const page = await openApp({ reader, path: '/book/frankenstein', expectedLoadFailures });
  await page.getByRole('button', { name: 'Build roadmap from this book' }).waitFor();
  await page.context().setOffline(true);

  await pressButton(page, 'Build roadmap from this book');
  await expect(page.getByText('Building a roadmap needs a connection')).toBeVisible();

  await page.context().setOffline(false);
  await expectStepOrder(page, ['Frankenstein', 'Dracula', 'The Time Machine']);
});

for (const status of ['finished', 'dropped'] as const) {
  test(`Home offers the step after a ${status} book`, async ({ openApp }) => {
    await createGothicRoadmap();
    const entry = createEntryChange({ bookId: 'frankenstein', status });
    await reader.api.syncLog({ cursor: 0, entries: [entry] });
    const page = await openApp({ reader });

    await pressButton(page, 'Start Dracula');

    await expect(page.getByRole('heading', { name: 'Dracula' })).toBeVisible();
  });
}

test('the book picker offers the books in the log before a search', async ({ openApp }) => {
  const entry = createEntryChange({ bookId: 'dracula', status: 'want' });
  await reader.api.syncLog({ cursor: 0, entries: [entry] });
  const page = await openApp({ reader, path: '/roadmap/new' });

  await pressButton(page, 'Add a book');
  await page.getByRole('button', { name: 'Dracula' }).click();

  await expectStepOrder(page, ['Dracula']);
});
