import { insertBook } from '../../support/insertBook';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createThoughtFixture, REPLY_TEXT, syncEntry, THOUGHT_TEXT } from './thoughtFixtures';

const server = setUpTestServer();

test.each([
  ['at 70.9%', { percent: 70.9 }, null],
  ['at 71%', { percent: 71 }, THOUGHT_TEXT],
  ['dropped at 80%', { status: 'dropped', percent: 80 }, THOUGHT_TEXT],
  ['marked finished at 5%', { status: 'finished', percent: 5 }, THOUGHT_TEXT],
  ['deleted at 80%', { percent: 80, deleted: true }, null],
] as const)('an entry %s decides the text of a thought at 71%', async (_name, fields, expected) => {
  const { viewer, bookId } = await createThoughtFixture(server);
  await syncEntry(viewer, { bookId, ...fields });

  const { items } = await viewer.api.listThoughts({ bookId });

  expect(items).toMatchObject([{ percent: 71, text: expected }]);
});

test('a reader who has not started is at 0%', async () => {
  const { author, viewer, bookId } = await createThoughtFixture(server);
  await author.api.createThought({ bookId, percent: 0, text: 'Starting tonight' });

  const { items } = await viewer.api.listThoughts({ bookId });

  expect(items.map(({ text }) => text)).toEqual(['Starting tonight', null]);
});

test('a re-read locks nothing that the finished read unlocked', async () => {
  const { viewer, bookId, postId } = await createThoughtFixture(server);
  await syncEntry(viewer, { bookId, status: 'finished' });
  await syncEntry(viewer, { bookId, id: `${bookId}:2`, percent: 3 });

  expect(await viewer.api.getPost({ postId })).toMatchObject({ text: THOUGHT_TEXT });
});

test('progress in another book unlocks nothing', async () => {
  const { viewer, postId } = await createThoughtFixture(server);
  await syncEntry(viewer, { bookId: await insertBook(server), status: 'finished' });

  expect(await viewer.api.getPost({ postId })).toMatchObject({ text: null });
});

test('the author reads their own thought at any progress', async () => {
  const { author, postId } = await createThoughtFixture(server);

  expect(await author.api.getPost({ postId })).toMatchObject({ text: THOUGHT_TEXT });
});

test('revealing unlocks the thought and its replies', async () => {
  const { viewer, postId } = await createThoughtFixture(server);

  const thought = await viewer.api.revealThought({ thoughtId: postId });

  expect(thought.text).toBe(THOUGHT_TEXT);
  expect((await viewer.api.listComments({ postId })).items).toMatchObject([{ text: REPLY_TEXT }]);
});

test('revealing unlocks no other thought', async () => {
  const { author, viewer, bookId, postId } = await createThoughtFixture(server);
  await author.api.createThought({ bookId, percent: 71, text: 'Another' });
  await viewer.api.revealThought({ thoughtId: postId });

  const { items } = await viewer.api.listThoughts({ bookId });

  expect(items.map(({ text }) => text)).toEqual([THOUGHT_TEXT, null]);
});

test('revealing unlocks nothing for another reader', async () => {
  const { viewer, postId } = await createThoughtFixture(server);
  const otherReader = await server.createReader();
  await otherReader.api.revealThought({ thoughtId: postId });

  expect(await viewer.api.getPost({ postId })).toMatchObject({ text: null });
});

test('a thought across a block cannot be revealed', async () => {
  const { author, viewer, postId } = await createThoughtFixture(server);
  await author.api.blockReader({ userId: viewer.id });

  await expect(viewer.api.revealThought({ thoughtId: postId })).rejects.toMatchObject({
    code: 'not_found',
  });
});
