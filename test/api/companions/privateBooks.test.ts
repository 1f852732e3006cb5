import { BOOK_FIELD_DEFAULTS } from '@reading-habit/core/books/fields';
import { createEntryChange, createPrivateBookChange } from '../../support/logRows';
import { createReaders } from '../../support/moderation';
import { createRoadmap, publishRoadmap } from '../../support/roadmaps';
import { setUpTestServer } from '../../support/setUpTestServer';
import type { TestReader } from '../../support/testServer';

const SHARED_FIELDS = { title: 'Letters from Zennor', authors: ['Ada Penhale'] };
const NEEDS_CONFIRMATION = { code: 'confirmation_required' };

const server = setUpTestServer();
let publisher: TestReader;
let reader: TestReader;
let bookId: string;

beforeEach(async () => {
  [publisher, reader] = await createReaders(server, 2);
  const fields = { ...SHARED_FIELDS, pageCount: 200, subjects: ['family'] };
  const book = createPrivateBookChange(publisher.id, fields);
  await publisher.api.syncLog({ cursor: 0, privateBooks: [book] });
  bookId = book.id;
});

test('publishing a private book needs confirmation', async () => {
  const roadmap = await createRoadmap(publisher, [bookId]);

  await expect(publisher.api.publishRoadmap(roadmap)).rejects.toMatchObject(NEEDS_CONFIRMATION);
  expect(await publisher.api.getRoadmap(roadmap)).toMatchObject({ isPublished: false });
});

test.each(['updateRoadmap', 'appendRoadmapStep'])(
  '%s needs confirmation to add a private book after publishing',
  async (name) => {
    const input = { ...(await publishRoadmap(publisher)), bookId, steps: [{ bookId }] };

    await expect(publisher.api[name](input)).rejects.toMatchObject(NEEDS_CONFIRMATION);

    const { steps } = await publisher.api[name]({ ...input, sharePrivateBooks: true });
    expect(steps.at(-1)).toMatchObject({ bookId });
  },
);

describe('in a published roadmap', () => {
  let roadmap: { roadmapId: string };

  beforeEach(async () => {
    roadmap = await publishRoadmap(publisher, [bookId, 'emma']);
  });

  test('reordering needs no second confirmation', async () => {
    const steps = [{ bookId: 'emma' }, { bookId }];

    expect(await publisher.api.updateRoadmap({ ...roadmap, steps })).toMatchObject({ steps });
  });

  test('a private book shows its title and authors alone', async () => {
    const { steps } = await server.guest.getSharedRoadmap(roadmap);

    expect(steps[0].book).toEqual({
      ...BOOK_FIELD_DEFAULTS,
      ...SHARED_FIELDS,
      id: expect.not.stringContaining(bookId),
      coverUrl: null,
    });
  });

  test.each(['getBook', 'listBookRoadmaps'])('%s still hides the private book', async (name) => {
    await expect(reader.api[name]({ bookId })).rejects.toMatchObject({ code: 'not_found' });
  });

  test("copying twice creates one private book of the reader's own", async () => {
    await reader.api.copyRoadmap(roadmap);
    const { steps } = await reader.api.copyRoadmap(roadmap);

    expect((await reader.api.syncLog({ cursor: 0 })).privateBooks).toMatchObject([
      { ...SHARED_FIELDS, id: steps[0].bookId, pageCount: null, subjects: [] },
    ]);
  });

  test("a copy keeps the book after the publisher's account is erased", async () => {
    const copy = await reader.api.copyRoadmap(roadmap);

    await publisher.api.requestDeletion();
    await server.runJobs();

    expect(await reader.api.getRoadmap({ roadmapId: copy.id })).toEqual(copy);
  });

  test('a companion passes the step by finishing their own copy', async () => {
    const [{ book }] = (await reader.api.joinRoadmap(roadmap)).steps;

    await reader.api.syncLog({
      cursor: 0,
      privateBooks: [createPrivateBookChange(reader.id, { id: book.id })],
      entries: [createEntryChange({ bookId: book.id, status: 'finished' })],
    });

    expect((await reader.api.listCompanions(roadmap)).items).toMatchObject([{ stepIndex: 1 }]);
  });
});
