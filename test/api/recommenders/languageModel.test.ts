import { once } from 'node:events';
import { createRecommender } from '@reading-habit/production/recommenders/createRecommender';
import { insertBook } from '../../support/insertBook';
import { setUpChatServer } from '../../support/setUpChatServer';
import { startTestServer, type TestReader, type TestServer } from '../../support/testServer';

const chatServer = setUpChatServer();
let server: TestServer;
let reader: TestReader;

beforeAll(async () => {
  const settings = { LLM_URL: chatServer.url, LLM_MODEL: 'test-model', LLM_API_KEY: 'test-key' };
  server = await startTestServer({ settings });
  reader = await server.createReader();
});
afterAll(() => server.close());
afterEach(() => jest.restoreAllMocks());

const DUNE = { title: 'Dune', author: 'Frank Herbert', reason: 'Your choice.' };
const FOUNDATION = { title: 'Foundation', author: 'Isaac Asimov', reason: 'An earlier empire.' };
const UNAVAILABLE = { code: 'recommender_unavailable' };

const generateRoadmap = (bookId = 'dune') => reader.api.generateRoadmap({ bookId });

async function getPathIds(books: unknown[], sourceId?: string) {
  chatServer.setContent(JSON.stringify({ books }));
  return (await generateRoadmap(sourceId)).steps.map((step) => step.bookId);
}

describe('a usable reply', () => {
  test("keeps the model's order and reasons, and marks books outside the series", async () => {
    const sequel = { title: 'dune messiah', author: 'Frank Herbert', reason: 'The sequel.' };
    chatServer.setContent(JSON.stringify({ books: [FOUNDATION, DUNE, sequel] }));
    expect((await generateRoadmap()).steps).toMatchObject([
      { bookId: 'foundation', reason: 'An earlier empire.', isRelated: true },
      { bookId: 'dune', reason: 'Your choice.', isRelated: false },
      { bookId: 'dune-messiah', reason: 'The sequel.', isRelated: false },
    ]);
  });

  test.each([
    ['an invented title', { ...DUNE, title: 'Gardens of Arrakis' }],
    ['a real title under the wrong author', { ...DUNE, title: 'Hyperion' }],
    ['a malformed suggestion', { title: 7 }],
    ['an author with a NUL character', { ...DUNE, author: '\0' }],
  ])('drops %s', async (_kind, suggestion) => {
    expect(await getPathIds([FOUNDATION, suggestion, DUNE])).toEqual(['foundation', 'dune']);
  });

  test('matches a title with a subtitle that the catalogue lacks', async () => {
    const title = 'Sapiens: A Brief History of Humankind';
    const suggestion = { title, author: 'Yuval Noah Harari', reason: 'Context.' };
    expect(await getPathIds([DUNE, suggestion])).toEqual(['dune', 'sapiens']);
  });

  test('keeps the position of a private source book', async () => {
    const bookId = await insertBook(server, { ownerId: reader.id });
    const source = { title: 'Quiet Rivers', author: 'M. Holt', reason: 'Your choice.' };
    expect(await getPathIds([DUNE, source], bookId)).toEqual(['dune', bookId]);
  });

  test('reads JSON inside a code fence', async () => {
    chatServer.setContent(
      `Sure!\n\`\`\`json\n${JSON.stringify({ books: [DUNE, FOUNDATION] })}\n\`\`\``,
    );
    expect((await generateRoadmap()).steps).toHaveLength(2);
  });

  test('supplies alternatives', async () => {
    chatServer.setContent(JSON.stringify({ books: [FOUNDATION] }));
    const { steps } = await reader.api.suggestAlternatives({ bookId: 'dune' });
    expect(steps).toMatchObject([{ bookId: 'foundation' }]);
  });
});

describe('the request', () => {
  test('uses the configured address, model and key', async () => {
    await getPathIds([DUNE]);
    const [{ url, headers, body }] = chatServer.requests;
    expect(url).toBe('/v1/chat/completions');
    expect(headers.authorization).toBe('Bearer test-key');
    expect(JSON.parse(body).model).toBe('test-model');
  });

  test("holds the book's metadata and nothing about the reader or their roadmap", async () => {
    chatServer.setContent(JSON.stringify({ books: [] }));
    await reader.api.suggestAlternatives({ bookId: 'dune', excludedBookIds: ['hyperion'] });
    const sentText = JSON.stringify(chatServer.requests);
    expect(sentText).toContain('Frank Herbert');
    for (const value of [reader.id, reader.email, reader.nickname, reader.token, 'yperion']) {
      expect(sentText).not.toContain(value);
    }
  });
});

describe('an unusable reply', () => {
  test.each([
    ['prose', 'I suggest Foundation.'],
    ['truncated JSON', '{"books": [{"title": "Dune"}, {"tit'],
    ['JSON without books', '{"titles": []}'],
    ['an oversized reply', JSON.stringify({ books: [DUNE], padding: 'x'.repeat(300_000) })],
  ])('responds 503 to %s', async (_kind, content) => {
    chatServer.setContent(content);
    await expect(generateRoadmap()).rejects.toMatchObject(UNAVAILABLE);
  });

  test.each([429, 500, 307])(
    'responds 503 to status %i, without a second request',
    async (status) => {
      chatServer.respond = (response) => response.writeHead(status, { Location: '/other' }).end();
      await expect(generateRoadmap()).rejects.toMatchObject(UNAVAILABLE);
      expect(chatServer.requests).toHaveLength(1);
    },
  );

  test('responds 503 to a slow reply at the timeout, and closes the connection', async () => {
    const timeout = new AbortController();
    jest.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(timeout.signal);
    const connectionClosed = new Promise((resolve) => {
      chatServer.respond = (response) => {
        resolve(once(response, 'close'));
        response.write('{"choices": [', () => timeout.abort());
      };
    });
    await expect(generateRoadmap()).rejects.toMatchObject(UNAVAILABLE);
    await connectionClosed;
  });
});

test.each([
  [{ LLM_MODEL: '' }, 'LLM_MODEL is required'],
  [{ LLM_URL: 'localhost:11434' }, 'LLM_URL must be a URL'],
  [{ LLM_URL: 'https://user:password@example.test' }, 'must not contain credentials'],
  [{ LLM_API_KEY: 'key' }, 'must be https or loopback'],
])('refuses the settings %j', (settings, message) => {
  const environment = { LLM_URL: 'http://example.test/v1', LLM_MODEL: 'model', ...settings };
  expect(() => createRecommender(environment)).toThrow(message);
});
