import { createFixedRecommender } from '../support/fixedRecommender';
import { insertBook } from '../support/insertBook';
import { setUpTestServer } from '../support/setUpTestServer';
import type { TestReader } from '../support/testServer';

const STEPS = ['frankenstein', 'dracula', 'emma'].map((bookId) => ({
  bookId,
  reason: 'A classic.',
}));
const NEW_STEP = { bookId: 'the-time-machine', reason: null };

const server = setUpTestServer();
let reader: TestReader;
let drop: { roadmapId: string; droppedBookId: string };

beforeEach(async () => {
  server.context.recommender = createFixedRecommender(['emma', 'dracula', NEW_STEP.bookId]);
  reader = await server.createReader();
  const { id } = await reader.api.createRoadmap({ title: 'Gothic', steps: STEPS });
  drop = { roadmapId: id, droppedBookId: 'dracula' };
});

test.each([
  ['tooHeavy', 'leadUp'],
  ['notForMe', 'replacement'],
])('reason %s asks the recommender for kind %s', async (reason, kind) => {
  const recommend = jest.spyOn(server.context.recommender, 'recommendAlternatives');

  await reader.api.suggestReroutes({ ...drop, reason });

  expect(recommend.mock.calls).toMatchObject([[{ kind, source: { id: 'dracula' } }]]);
});

test("suggestions omit the roadmap's books", async () => {
  const { steps } = await reader.api.suggestReroutes({ ...drop, reason: 'notForMe' });

  expect(steps).toMatchObject([{ bookId: NEW_STEP.bookId }]);
});

test('suggestions for tooHeavy omit a longer book', async () => {
  const longerBookId = await insertBook(server, { pageCount: 900 });
  server.context.recommender = createFixedRecommender([longerBookId, NEW_STEP.bookId]);

  const { steps } = await reader.api.suggestReroutes({ ...drop, reason: 'tooHeavy' });

  expect(steps).toMatchObject([{ bookId: NEW_STEP.bookId }]);
});

test.each([
  ['tooHeavy', [STEPS[0], NEW_STEP, STEPS[1], STEPS[2]]],
  ['notForMe', [STEPS[0], NEW_STEP, STEPS[2]]],
])('rerouting for %s keeps the other steps', async (reason, expectedSteps) => {
  await reader.api.rerouteRoadmap({ ...drop, reason, newBookId: NEW_STEP.bookId });

  expect((await reader.api.listRoadmaps()).items).toMatchObject([{ steps: expectedSteps }]);
});

test.each([
  [{ newBookId: 'emma' }, 'duplicate_book'],
  [{ newBookId: 'no-such-book' }, 'not_found'],
  [{ droppedBookId: 'dune' }, 'not_found'],
  [{ reason: 'bored' }, 'invalid_input'],
])('rerouting with %j fails with %s and changes nothing', async (fields, code) => {
  const input = { ...drop, reason: 'notForMe', newBookId: NEW_STEP.bookId, ...fields };

  await expect(reader.api.rerouteRoadmap(input)).rejects.toMatchObject({ code });

  expect((await reader.api.listRoadmaps()).items).toMatchObject([{ steps: STEPS }]);
});
