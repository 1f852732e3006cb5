import type { Roadmap } from '@reading-habit/core/roadmaps/contract';
import { insertBook } from '../support/insertBook';
import { setUpTestServer } from '../support/setUpTestServer';
import type { TestReader } from '../support/testServer';

const server = setUpTestServer();
let reader: TestReader;

beforeEach(async () => {
  reader = await server.createReader();
});

const toSteps = (bookIds: string[]) => bookIds.map((bookId) => ({ bookId }));
const getBookIds = ({ steps }: Roadmap) => steps.map(({ bookId }) => bookId);
const listRoadmaps = async () => (await reader.api.listRoadmaps()).items;

function createRoadmap(bookIds = ['frankenstein', 'dracula'], fields = {}) {
  return reader.api.createRoadmap({ title: 'Gothic', steps: toSteps(bookIds), ...fields });
}

async function listErrorCodes(requests: Promise<unknown>[]) {
  const results = await Promise.allSettled(requests);
  return results.flatMap((result) => (result.status === 'rejected' ? [result.reason.code] : []));
}

describe('creation', () => {
  test('stores the order, reasons and source, at 0% completion', async () => {
    const steps = [
      { bookId: 'emma', reason: 'A light start.', isRelated: true },
      { bookId: 'dracula', reason: null, isRelated: false },
    ];
    await reader.api.createRoadmap({ title: ' Classics ', sourceBookId: 'dracula', steps });

    expect(await listRoadmaps()).toMatchObject([
      { title: 'Classics', sourceBookId: 'dracula', steps, completionPercent: 0 },
    ]);
  });

  test('awards the first-roadmap badge once', async () => {
    await Promise.all([createRoadmap(), createRoadmap()]);

    expect((await reader.api.getAccount()).badges).toMatchObject([{ code: 'firstRoadmap' }]);
  });

  test.each([
    ['an empty title', { title: ' ' }, 'invalid_input'],
    ['a title of 61 characters', { title: 'a'.repeat(61) }, 'invalid_input'],
    ['no steps', { steps: [] }, 'invalid_input'],
    ['51 steps', { steps: toSteps([...Array(51).keys()].map(String)) }, 'invalid_input'],
    ['a duplicate book', { steps: toSteps(['emma', 'dracula', 'emma']) }, 'duplicate_book'],
    ['an unknown book', { steps: toSteps(['emma', 'no-such-book']) }, 'not_found'],
    ['an unknown source', { sourceBookId: 'no-such-book' }, 'not_found'],
  ])('rejects %s and stores nothing', async (_description, fields, code) => {
    await expect(createRoadmap(['emma'], fields)).rejects.toMatchObject({ code });

    expect(await listRoadmaps()).toEqual([]);
  });

  test("accepts the reader's private book", async () => {
    const bookId = await insertBook(server, { ownerId: reader.id });

    expect(getBookIds(await createRoadmap([bookId]))).toEqual([bookId]);
  });

  test("rejects another reader's private book", async () => {
    const bookId = await insertBook(server, { ownerId: (await server.createReader()).id });

    await expect(createRoadmap([bookId])).rejects.toMatchObject({ status: 404 });
  });

  test('concurrent requests cannot exceed 100 roadmaps', async () => {
    const requests = Array.from({ length: 102 }, () => createRoadmap());

    expect(await listErrorCodes(requests)).toEqual(['limit_exceeded', 'limit_exceeded']);
  });
});

describe('an idempotency key', () => {
  const fields = { idempotencyKey: 'draft-1' };

  test('makes concurrent retries create one roadmap', async () => {
    await Promise.all(Array.from({ length: 5 }, () => createRoadmap(['emma'], fields)));

    expect(await listRoadmaps()).toHaveLength(1);
  });

  test('keeps an edit made between two attempts', async () => {
    await createRoadmap(['emma'], fields);
    await createRoadmap(['dracula', 'emma'], fields);

    expect((await listRoadmaps()).map(getBookIds)).toEqual([['dracula', 'emma']]);
  });

  test('is scoped to its reader', async () => {
    const roadmap = await createRoadmap(['emma'], fields);
    const { api } = await server.createReader();

    await api.createRoadmap({ ...fields, title: 'Other', steps: toSteps(['dracula']) });

    expect(await listRoadmaps()).toEqual([roadmap]);
  });
});

describe('a saved roadmap', () => {
  let roadmap: Roadmap;
  let roadmapId: string;

  beforeEach(async () => {
    roadmap = await createRoadmap();
    roadmapId = roadmap.id;
  });

  const appendBook = (bookId: string) => reader.api.appendRoadmapStep({ roadmapId, bookId });

  test('keeps its steps when renamed', async () => {
    const updated = await reader.api.updateRoadmap({ roadmapId, title: 'Monsters' });

    expect(updated).toMatchObject({ title: 'Monsters', steps: roadmap.steps });
  });

  test('keeps its title when its steps are replaced', async () => {
    const steps = toSteps(['emma', 'frankenstein']);

    const updated = await reader.api.updateRoadmap({ roadmapId, steps });

    expect(updated).toMatchObject({ title: 'Gothic', steps });
  });

  test('is unchanged by a rejected update', async () => {
    const input = { roadmapId, title: 'Renamed', steps: toSteps(['emma', 'emma']) };

    await expect(reader.api.updateRoadmap(input)).rejects.toMatchObject({ status: 409 });

    expect(await reader.api.getRoadmap({ roadmapId })).toEqual(roadmap);
  });

  test('gets an appended book as its last step', async () => {
    expect(getBookIds(await appendBook('emma'))).toEqual(['frankenstein', 'dracula', 'emma']);
  });

  test('accepts one of two concurrent appends of a book', async () => {
    expect(await listErrorCodes(['emma', 'emma'].map(appendBook))).toEqual(['duplicate_book']);
  });

  test('keeps every concurrent append up to 50 steps', async () => {
    const bookIds = await Promise.all(Array.from({ length: 49 }, () => insertBook(server)));

    expect(await listErrorCodes(bookIds.map(appendBook))).toEqual(['limit_exceeded']);
    expect((await reader.api.getRoadmap({ roadmapId })).steps).toHaveLength(50);
  });

  test('is not found after deletion', async () => {
    await reader.api.deleteRoadmap({ roadmapId });

    await expect(reader.api.getRoadmap({ roadmapId })).rejects.toMatchObject({ status: 404 });
  });

  test.each(['getRoadmap', 'updateRoadmap', 'appendRoadmapStep', 'deleteRoadmap'] as const)(
    "is not found, and not changed, by another reader's %s",
    async (endpointName) => {
      const { api } = await server.createReader();
      const input = { roadmapId, title: 'Renamed', bookId: 'emma' };

      await expect(api[endpointName](input)).rejects.toMatchObject({ status: 404 });
      expect(await listRoadmaps()).toEqual([roadmap]);
    },
  );
});

test('the list is paged, newest first', async () => {
  for (const title of ['A', 'B', 'C']) await createRoadmap(['emma'], { title });

  const firstPage = await reader.api.listRoadmaps({ limit: 2 });
  const secondPage = await reader.api.listRoadmaps({ cursor: firstPage.nextCursor ?? '' });

  expect(firstPage.items).toMatchObject([{ title: 'C' }, { title: 'B' }]);
  expect(secondPage).toMatchObject({ items: [{ title: 'A' }], nextCursor: null });
});

describe('step status', () => {
  function syncEntry({ api }: TestReader, bookId: string, fields: object) {
    const entry = { id: `${bookId}:1`, bookId, currentPage: 0, percent: 0, updatedAt: 1 };
    return api.syncLog({ cursor: 0, entries: [{ ...entry, ...fields }] });
  }

  test("follows the reader's log", async () => {
    await syncEntry(reader, 'frankenstein', { status: 'finished' });
    await syncEntry(reader, 'dracula', { status: 'reading' });
    await syncEntry(reader, 'emma', { status: 'dropped' });

    expect(await createRoadmap(['frankenstein', 'dracula', 'emma'])).toMatchObject({
      steps: [{ status: 'done' }, { status: 'reading' }, { status: 'planned' }],
      completionPercent: 33,
    });
  });

  test('ignores a deleted entry', async () => {
    await syncEntry(reader, 'emma', { status: 'finished' });
    await syncEntry(reader, 'emma', { status: 'finished', deleted: true, updatedAt: 2 });

    expect(await createRoadmap(['emma'])).toMatchObject({ completionPercent: 0 });
  });

  test("ignores another reader's log", async () => {
    await syncEntry(await server.createReader(), 'emma', { status: 'finished' });

    expect(await createRoadmap(['emma'])).toMatchObject({ completionPercent: 0 });
  });
});
