import type { Step } from '@reading-habit/core/roadmaps/contract';
import type { Candidate } from '@reading-habit/server/recommender';
import { createFixedRecommender } from '../support/fixedRecommender';
import { insertBook } from '../support/insertBook';
import { setUpTestServer } from '../support/setUpTestServer';
import type { TestReader } from '../support/testServer';

const SOURCE = { bookId: 'frankenstein' };
const UNAVAILABLE = { status: 503, code: 'recommender_unavailable' };

const recommender = createFixedRecommender([]);
const server = setUpTestServer({ ports: { recommender } });
let reader: TestReader;

beforeAll(async () => {
  reader = await server.createReader();
});
afterEach(() => jest.restoreAllMocks());

const getBookIds = ({ steps }: { steps: Step[] }) => steps.map(({ bookId }) => bookId);

function recommendBooks(books: (string | Candidate['book'])[]) {
  Object.assign(recommender, createFixedRecommender(books));
}

function setRecommenderResponse(response: unknown) {
  recommender.recommendPath = async () => response as Candidate[];
}

async function generateBookIds() {
  return getBookIds(await reader.api.generateRoadmap(SOURCE));
}

describe('generateRoadmap', () => {
  test("returns the recommender's order, with reasons and books", async () => {
    recommendBooks(['dracula', 'emma']);

    expect((await reader.api.generateRoadmap(SOURCE)).steps).toMatchObject([
      { bookId: 'frankenstein', isRelated: false },
      { bookId: 'dracula', isRelated: true, reason: 'Suggestion 1.', book: { title: 'Dracula' } },
      { bookId: 'emma' },
    ]);
  });

  test('matches a candidate by title and author', async () => {
    recommendBooks([{ title: 'the time machine', author: 'H. G. Wells' }]);

    expect(await generateBookIds()).toEqual(['frankenstein', 'the-time-machine']);
  });

  test.each([
    ['an unknown id', 'no-such-book'],
    ['an invented title', { title: 'Frankenstein Returns', author: 'Mary Shelley' }],
    ['a real title with the wrong author', { title: 'Dracula', author: 'Jane Austen' }],
    ['an id that contains NUL', 'emma\0'],
  ])('drops %s', async (_description, book) => {
    recommendBooks([book]);

    expect(await generateBookIds()).toEqual(['frankenstein']);
  });

  test("drops another reader's private book", async () => {
    recommendBooks([await insertBook(server, { ownerId: (await server.createReader()).id })]);

    expect(await generateBookIds()).toEqual(['frankenstein']);
  });

  test('drops malformed candidates and keeps the others', async () => {
    setRecommenderResponse([
      null,
      { book: 7 },
      { book: { id: 'emma' }, reason: '', isRelated: true },
    ]);

    expect(await generateBookIds()).toEqual(['frankenstein', 'emma']);
  });

  test('keeps only the first mention of a book, by id or by title', async () => {
    recommendBooks(['emma', 'frankenstein', 'dracula', { title: 'Emma', author: 'Jane Austen' }]);

    expect(await generateBookIds()).toEqual(['frankenstein', 'emma', 'dracula']);
  });

  test('returns at most 10 steps, counted after unknown books are dropped', async () => {
    const bookIds = await Promise.all(Array.from({ length: 15 }, () => insertBook(server)));
    recommendBooks(['no-such-book', ...bookIds]);

    expect(await generateBookIds()).toHaveLength(10);
  });

  test('sanitizes reasons', async () => {
    const reason = '<b>Start</b>\nhere.\0 https://example.test';
    setRecommenderResponse([{ book: { id: 'frankenstein' }, reason, isRelated: false }]);

    const { steps } = await reader.api.generateRoadmap(SOURCE);

    expect(steps).toMatchObject([{ reason: 'Start here.' }]);
  });

  test('responds 503, without the cause, when the recommender rejects', async () => {
    recommender.recommendPath = () => Promise.reject(new Error('Invalid API key'));

    await expect(generateBookIds()).rejects.toMatchObject({
      ...UNAVAILABLE,
      message: "Couldn't build a roadmap, try again",
    });
  });

  test('responds 503 when the response is not a list', async () => {
    setRecommenderResponse({ steps: [] });

    await expect(generateBookIds()).rejects.toMatchObject(UNAVAILABLE);
  });

  test('responds 503 at the 20 s timeout, even if the recommender ignores its signal', async () => {
    const timeout = new AbortController();
    const createTimeoutSignal = jest.spyOn(AbortSignal, 'timeout').mockReturnValue(timeout.signal);
    let receivedSignal: AbortSignal | undefined;
    recommender.recommendPath = ({ signal }) => {
      receivedSignal = signal;
      setImmediate(() => timeout.abort());
      return new Promise(() => {});
    };

    await expect(generateBookIds()).rejects.toMatchObject(UNAVAILABLE);
    expect(createTimeoutSignal).toHaveBeenCalledWith(20_000);
    expect(receivedSignal).toBe(timeout.signal);
  });

  test("accepts the reader's private book as the source", async () => {
    const bookId = await insertBook(server, { ownerId: reader.id });
    recommendBooks(['emma']);

    expect(getBookIds(await reader.api.generateRoadmap({ bookId }))).toEqual([bookId, 'emma']);
  });
});

describe('suggestAlternatives', () => {
  test('omits the replaced book, the excluded books and unknown books', async () => {
    recommendBooks(['frankenstein', 'emma', 'no-such-book', 'dracula']);

    const response = await reader.api.suggestAlternatives({ ...SOURCE, excludedBookIds: ['emma'] });

    expect(getBookIds(response)).toEqual(['dracula']);
  });

  test('responds 503 when the recommender rejects', async () => {
    recommender.recommendAlternatives = () => Promise.reject(new Error('Connection refused'));

    await expect(reader.api.suggestAlternatives(SOURCE)).rejects.toMatchObject(UNAVAILABLE);
  });
});

describe('getRelatedBooks', () => {
  const bookId = 'the-time-machine';

  test('returns books by the same author and on the most specific subject', async () => {
    const { sameAuthor, sameSubject } = await reader.api.getRelatedBooks({ bookId });

    expect(sameAuthor.map(({ id }) => id)).toContain('the-war-of-the-worlds');
    expect(sameSubject[0]?.subjects).toContain('time travel');
  });

  test('never repeats a book or returns the source', async () => {
    const { sameAuthor, sameSubject } = await reader.api.getRelatedBooks({ bookId: 'emma' });

    const bookIds = ['emma', ...[...sameAuthor, ...sameSubject].map(({ id }) => id)];
    expect([...new Set(bookIds)]).toEqual(bookIds);
  });
});

test.each(['generateRoadmap', 'suggestAlternatives', 'getRelatedBooks'] as const)(
  "%s responds 404 for another reader's private book",
  async (endpointName) => {
    const bookId = await insertBook(server, { ownerId: (await server.createReader()).id });

    await expect(reader.api[endpointName]({ bookId })).rejects.toMatchObject({ status: 404 });
  },
);
