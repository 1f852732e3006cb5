import { createEntryChange, createSessionChange, LOG_BOOK_ID } from '../support/logRows';
import { setUpTestServer } from '../support/setUpTestServer';

// Outside programs depend on these paths and field names. The typed client would follow a rename
// in the contract, so these requests use `fetch`.
const server = setUpTestServer();

const BOOK_PATH = `/books/${LOG_BOOK_ID}`;
const LIST_FIELDS = ['items', 'nextCursor'];
const ACCOUNT_FIELDS = ['id', 'nickname', 'role', 'points', 'level', 'badges'];
const SYNC_FIELDS = ['cursor', 'hasMore', 'serverTime', 'books.0.id', 'rejected'];
const SYNC_BODY = { cursor: 0, entries: [createEntryChange()], sessions: [createSessionChange(0)] };

async function sendAsNewReader(requestLine: string, body: object | null) {
  const [method, path] = requestLine.split(' ');
  const { token } = await server.createReader();
  return fetch(server.url + path, {
    method,
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
    body: body && JSON.stringify(body),
  });
}

test.each([
  ['GET /me', null, ACCOUNT_FIELDS],
  ['PATCH /me', { nickname: 'Ada', timeZone: 'Europe/Oslo' }, ACCOUNT_FIELDS],
  ['GET /books?q=neverwhere', null, ['items.0.id', 'items.0.title', 'items.0.authors']],
  [`GET ${BOOK_PATH}`, null, ['id', 'pageCount', 'averageProgress']],
  [`GET ${BOOK_PATH}/reviews`, null, LIST_FIELDS],
  [`PUT ${BOOK_PATH}/review`, { text: 'Good' }, ['id', 'text', 'createdAt', 'author.nickname']],
  [
    'POST /roadmap',
    { bookId: LOG_BOOK_ID },
    ['steps.0.bookId', 'steps.0.reason', 'steps.0.isRelated'],
  ],
  ['POST /log/sync', SYNC_BODY, [...SYNC_FIELDS, 'entries.0.percent', 'sessions.0.minutes']],
  ['POST /challenge-runs', { length: 30 }, ['id', 'status', 'loggedDates']],
  ['GET /challenge-runs', null, LIST_FIELDS],
  ['POST /posts', { type: 'experience', text: 'Hello' }, ['id', 'text', 'author.nickname']],
  ['GET /posts', null, LIST_FIELDS],
])('%s returns its published fields', async (requestLine, body, fieldPaths) => {
  const output = await (await sendAsNewReader(requestLine, body)).json();

  for (const fieldPath of fieldPaths) expect(output).toHaveProperty(fieldPath);
});

test.each([
  ['GET /health', 200, null],
  ['GET /openapi.json', 200, null],
  ['POST /session/code', 204, { email: 'ada@example.test' }],
  ['POST /session', 400, { email: 'no-code@example.test', code: '123456' }],
  ['GET /reports', 403, null],
  ['GET /me/export.csv', 200, null],
  ['DELETE /me', 202, null],
])('%s responds with %d', async (requestLine, expectedStatus, body) => {
  const response = await sendAsNewReader(requestLine, body);
  await response.arrayBuffer();

  expect(response.status).toBe(expectedStatus);
});
