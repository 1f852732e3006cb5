import type { ApiInput } from '@reading-habit/core/client';
import { DAY_MS } from '@reading-habit/core/dates';
import { setUserRole } from '@reading-habit/server/accounts/queries';
import { insertBook } from '../support/insertBook';
import { setUpTestServer } from '../support/setUpTestServer';
import { createJpeg } from '../support/testPhotos';
import type { TestReader } from '../support/testServer';

const server = setUpTestServer();
let editor: TestReader;
let bookIds: string[];

beforeAll(async () => {
  bookIds = await Promise.all(Array.from({ length: 31 }, () => insertBook(server)));
});

beforeEach(async () => {
  await server.context.transaction((tx) => tx.db.deleteFrom('curations').execute());
  editor = await server.createReader({ role: 'editor' });
});

function createCuration(input: Partial<ApiInput<'createCuration'>> = {}) {
  return editor.api.createCuration({ title: 'At sea', bookIds: bookIds.slice(0, 3), ...input });
}

async function uploadPhoto(uploader = editor) {
  return (await uploader.api.uploadPhoto({}, { file: await createJpeg() })).id;
}

async function getStatus(path: string, reader?: TestReader) {
  const headers = reader && { Authorization: `Bearer ${reader.token}` };
  const response = await fetch(server.url + path, { headers });
  await response.arrayBuffer();
  return response.status;
}

const listIds = (items: { id: string }[]) => items.map(({ id }) => id);

describe('books', () => {
  test('a guest gets all 30 in the given order', async () => {
    const expectedIds = bookIds.slice(0, 30).reverse();
    const { id } = await createCuration({ bookIds: expectedIds, status: 'published' });

    const { books } = await server.guest.getCuration({ curationId: id });

    expect(listIds(books)).toEqual(expectedIds);
  });

  test('a list item has the full count and the first two', async () => {
    await createCuration({ bookIds: bookIds.slice(0, 9), status: 'published' });

    const { items } = await server.guest.listCurations({});

    expect(items).toMatchObject([
      { bookCount: 9, previewBooks: [{ id: bookIds[0] }, { id: bookIds[1] }] },
    ]);
  });

  test.each([2, 31])('%i are refused', async (bookCount) => {
    const creation = createCuration({ bookIds: bookIds.slice(0, bookCount) });

    await expect(creation).rejects.toMatchObject({ code: 'invalid_input' });
  });

  test('a duplicate is refused, and nothing changes', async () => {
    const curation = await createCuration();
    const changes = { title: 'Renamed', bookIds: [bookIds[0], bookIds[1], bookIds[0]] };

    const update = editor.api.updateCuration({ curationId: curation.id, ...changes });

    await expect(update).rejects.toMatchObject({ code: 'duplicate_book' });
    expect(await editor.api.getCuration({ curationId: curation.id })).toEqual(curation);
  });

  test("the editor's private book is refused", async () => {
    const privateBookId = await insertBook(server, { ownerId: editor.id });

    const creation = createCuration({ bookIds: [bookIds[0], bookIds[1], privateBookId] });

    await expect(creation).rejects.toMatchObject({ code: 'not_found' });
  });

  test('concurrent edits leave one complete list', async () => {
    const { id: curationId } = await createCuration();
    const lists = [4, 5, 6, 7, 8].map((length) => bookIds.slice(length, 2 * length));

    await Promise.all(
      lists.map((list) => editor.api.updateCuration({ curationId, bookIds: list })),
    );

    expect(lists).toContainEqual(listIds((await editor.api.getCuration({ curationId })).books));
  });
});

describe('drafts', () => {
  test.each([
    [undefined, 404],
    ['reader', 404],
    ['moderator', 404],
    ['editor', 200],
  ] as const)('role %s gets %i for a draft and its cover', async (role, expectedStatus) => {
    const { id, coverUrl } = await createCuration({ coverPhotoId: await uploadPhoto() });
    const viewer = role && (await server.createReader({ role }));

    expect(await getStatus(`/curations/${id}`, viewer)).toBe(expectedStatus);
    expect(await getStatus(coverUrl, viewer)).toBe(expectedStatus);
  });

  test("a draft is in the editors' list alone", async () => {
    const { id } = await createCuration();

    expect(listIds((await editor.api.listEditableCurations({})).items)).toEqual([id]);
    expect((await editor.api.listCurations({})).items).toEqual([]);
  });

  test('a repeated idempotencyKey writes to the same curation', async () => {
    const input = { idempotencyKey: 'key', coverPhotoId: await uploadPhoto() };
    const { id, coverUrl } = await createCuration(input);

    const curation = await createCuration({ ...input, title: 'Ashore' });

    expect(curation).toMatchObject({ id, coverUrl, title: 'Ashore' });
  });
});

describe('publishing', () => {
  test('pages are ordered by publication time', async () => {
    const older = await createCuration();
    const newer = await createCuration({ status: 'published' });
    server.clock.advanceBy(1000);
    await editor.api.updateCuration({ curationId: older.id, status: 'published' });

    const firstPage = await server.guest.listCurations({ limit: 1 });
    const secondPage = await server.guest.listCurations({ limit: 1, cursor: firstPage.nextCursor });

    expect(listIds([...firstPage.items, ...secondPage.items])).toEqual([older.id, newer.id]);
    expect(secondPage.nextCursor).toBeNull();
  });

  test('publishing a published curation keeps publishedAt', async () => {
    const { id, publishedAt } = await createCuration({ status: 'published' });
    server.clock.advanceBy(1000);

    const curation = await editor.api.updateCuration({ curationId: id, status: 'published' });

    expect(curation.publishedAt).toBe(publishedAt);
  });

  test('unpublishing withdraws the list item, the link and the cover', async () => {
    const { id, coverUrl } = await createCuration({
      coverPhotoId: await uploadPhoto(),
      status: 'published',
    });

    await editor.api.updateCuration({ curationId: id, status: 'draft' });

    expect((await server.guest.listCurations({})).items).toEqual([]);
    expect(await getStatus(`/curations/${id}`)).toBe(404);
    expect(await getStatus(coverUrl)).toBe(404);
  });
});

describe('a published curation with a cover', () => {
  let curationId: string;
  let coverPhotoId: string;

  beforeEach(async () => {
    coverPhotoId = await uploadPhoto();
    curationId = (await createCuration({ coverPhotoId, status: 'published' })).id;
  });

  async function expectServedAfterJobs() {
    server.clock.advanceBy(2 * DAY_MS);
    await server.runJobs();
    const { coverUrl } = await server.guest.getCuration({ curationId });
    expect(await getStatus(coverUrl)).toBe(200);
  }

  async function expectCoverDeletedAfterJobs() {
    await server.runJobs();
    expect(await server.context.photoStore.readFile(`${coverPhotoId}-full.jpg`)).toBeNull();
  }

  test("outlives its editor's role", async () => {
    await server.context.transaction((tx) => setUserRole(tx, editor.email, 'reader'));

    await expectServedAfterJobs();
  });

  test("outlives its editor's account", async () => {
    await server.context.transaction((tx) =>
      tx.db.deleteFrom('users').where('id', '=', editor.id).execute(),
    );

    await expectServedAfterJobs();
  });

  test("keeps its cover through another editor's edit", async () => {
    const otherEditor = await server.createReader({ role: 'editor' });

    await otherEditor.api.updateCuration({ curationId, title: 'Ashore' });

    await expectServedAfterJobs();
  });

  test("refuses another account's upload as its cover", async () => {
    const otherPhotoId = await uploadPhoto(await server.createReader());

    const update = editor.api.updateCuration({ curationId, coverPhotoId: otherPhotoId });

    await expect(update).rejects.toMatchObject({ code: 'not_found' });
    await expectServedAfterJobs();
  });

  test('loses the cover file when the cover is removed', async () => {
    await editor.api.updateCuration({ curationId, coverPhotoId: null });

    await expectCoverDeletedAfterJobs();
  });

  test('loses the cover file when it is deleted', async () => {
    await editor.api.deleteCuration({ curationId });

    expect(await getStatus(`/curations/${curationId}`, editor)).toBe(404);
    await expectCoverDeletedAfterJobs();
  });
});
