import type { Page } from '@playwright/test';
import { insertBook } from '../support/insertBook';
import { createJpeg } from '../support/testPhotos';
import { expect, test } from './fixtures';

const TITLE = 'Long nights, short novels';

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const getCard = (page: Page, title = TITLE) => page.getByRole('button', { name: title });

async function addBook(page: Page, title: string) {
  await getButton(page, 'Add a book').click();
  const picker = page.getByRole('dialog');
  await picker.getByRole('searchbox').fill(title);
  await picker.getByRole('button', { name: title }).first().click();
  await expect(picker).toBeHidden();
}

function expectPhotoLoaded(page: Page) {
  return expect(getCard(page).locator('img')).toHaveJSProperty('naturalWidth', 800);
}

test.use({ reducedMotion: 'no-preference' });

test('an editor drafts, publishes and unpublishes a curation', async ({ openApp, server }) => {
  const page = await openApp({ reader: await server.createReader({ role: 'editor' }) });
  await page.getByRole('tab', { name: 'Editor' }).click();

  await test.step('a draft needs three books', async () => {
    await getButton(page, 'New curation').click();
    await page.getByLabel('Theme title').fill(TITLE);
    await page.getByLabel('Editor’s note').fill('Each one fits a winter evening.');
    await getButton(page, 'Save draft').click();
    await expect(page.getByText('Add at least 3 books')).toBeVisible();
  });

  await test.step('the draft is saved with a cover and reordered books', async () => {
    const fileChooser = page.waitForEvent('filechooser');
    await getButton(page, 'Add cover photo').click();
    const buffer = await createJpeg(800, 450);
    await (await fileChooser).setFiles({ name: 'cover.jpg', mimeType: 'image/jpeg', buffer });
    for (const title of ['Frankenstein', 'Dracula', 'The Time Machine']) await addBook(page, title);
    await getButton(page, 'Options for Dracula').click();
    await getButton(page, 'Move up').click();
    await getButton(page, 'Save draft').click();
    await expect(page.getByRole('article')).toContainText('Draft');
    await expectPhotoLoaded(page);
    expect((await server.guest.listCurations({})).items).toEqual([]);
  });

  await getCard(page).click();
  await getButton(page, 'Publish').click();
  await expect(page.getByRole('article')).toContainText('Published');
  const guestPage = await openApp({ expectedLoadFailures: [/status of 404/] });

  await test.step('a guest opens it from Home', async () => {
    await expectPhotoLoaded(guestPage);
    await getCard(guestPage).click();
    await expect(guestPage.getByText('Each one fits a winter evening.')).toBeVisible();
    await expect(getButton(guestPage, /Dracula|Frankenstein|Time Machine/)).toContainText([
      'Dracula',
      'Frankenstein',
      'The Time Machine',
    ]);
  });

  await test.step("unpublishing ends the guest's link", async () => {
    await getCard(page).click();
    await getButton(page, 'Unpublish').click();
    await expect(page.getByText('Curation unpublished')).toBeVisible();
    await expect(page.getByRole('article')).toContainText('Draft');
    await guestPage.reload();
    await expect(guestPage.getByText('Collection not found')).toBeVisible();
    await guestPage.goto('/');
    await expect(getButton(guestPage, 'Sign in').first()).toBeVisible();
    await expect(guestPage.getByText('From our editors')).toBeHidden();
  });
});

test('an editor previews a draft', async ({ openApp, server }) => {
  const reader = await server.createReader({ role: 'editor' });
  const bookIds = ['dune', 'the-hobbit', 'emma'];
  await reader.api.createCuration({ title: TITLE, bookIds, status: 'draft' });
  const page = await openApp({ reader, path: '/editor' });

  await getButton(page, 'Preview').click();

  await expect(page.getByText('This is a draft. Only editors can see it.')).toBeVisible();
});

test("a guest copies a collection's link", async ({ openApp, server }) => {
  const { api } = await server.createReader({ role: 'editor' });
  const bookIds = ['dune', 'the-hobbit', 'emma'];
  const { id } = await api.createCuration({ title: TITLE, bookIds, status: 'published' });
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await openApp({ path: `/curation/${id}`, permissions });

  await getButton(page, 'Share collection').click();

  await expect(page.getByText('Link copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(page.url());
});

test('a mouse swipe moves the carousel without opening a card', async ({ openApp, server }) => {
  const { api } = await server.createReader({ role: 'editor' });
  const bookIds = ['dune', 'the-hobbit', await insertBook(server)];
  for (const title of ['At sea', TITLE]) {
    await api.createCuration({ title, bookIds, status: 'published' });
  }
  const page = await openApp();

  await getCard(page).hover({ position: { x: 280, y: 60 } });
  const { y } = await getCard(page).boundingBox();
  await page.mouse.down();
  await page.mouse.move(40, y + 60, { steps: 10 });
  await page.mouse.up();

  await expect(getCard(page, 'At sea')).toHaveAttribute('tabindex', '0');
  await expect(page).toHaveURL('/');
  await getCard(page, 'At sea').click();
  await expect(page.getByRole('heading', { name: 'At sea' })).toBeVisible();
});

test("a reader who opens the Editor tab's address gets no editor", async ({ openApp, server }) => {
  const page = await openApp({ reader: await server.createReader(), path: '/editor' });

  await expect(page.getByText('For editors only')).toBeVisible();
});
