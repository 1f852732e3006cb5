import type { OutgoingHttpHeaders, RequestListener } from 'node:http';
import { appendIsbn13CheckDigit } from '@reading-habit/core/books/isbn';
import { DAY_MS } from '@reading-habit/core/dates';
import { downloadFile } from '@reading-habit/server/covers/download';
import { MISS_LIFETIME_MS } from '@reading-habit/server/covers/jobs';
import { MAX_COVER_BYTES } from '@reading-habit/server/covers/loadCover';
import { REQUEST_WINDOW_MS, storeCoverService } from '@reading-habit/server/covers/queries';
import { parseCoverService } from '@reading-habit/server/covers/settings';
import sharp from 'sharp';
import { startCoverService, type TestCoverService } from '../support/coverService';
import { insertBook } from '../support/insertBook';
import { createJpeg } from '../support/testPhotos';
import { startTestServer, type TestServer } from '../support/testServer';

const REQUEST_LIMIT = 3;

let server: TestServer;
let service: TestCoverService;
let otherService: TestCoverService;
let handleRequest: RequestListener;
let jpeg: Buffer;
let bookId: string;
let isbn13: string;
let isbnCount = 0;

const createIsbn = () => appendIsbn13CheckDigit(`979${String(++isbnCount).padStart(9, '0')}`);
const getCoverUrl = async (id = bookId) => (await server.guest.getBook({ bookId: id })).coverUrl;
const hasCover = async (id = bookId) =>
  (await server.guest.getBookCover({ bookId: id })).byteLength > 0;

function setResponse(status: number, body?: Buffer | string, headers?: OutgoingHttpHeaders) {
  handleRequest = (_request, response) => response.writeHead(status, headers).end(body);
}

beforeAll(async () => {
  jpeg = await createJpeg(600, 900);
  service = await startCoverService((request, response) => handleRequest(request, response));
  otherService = await startCoverService((_request, response) => response.end(jpeg));
  server = await startTestServer({
    settings: {
      COVER_URL_TEMPLATE: service.urlTemplate,
      COVER_ISBN_REQUEST_LIMIT: String(REQUEST_LIMIT),
    },
  });
});

afterAll(() => Promise.all([server.close(), service.close(), otherService.close()]));

beforeEach(async () => {
  server.clock.advanceBy(DAY_MS);
  service.requestedPaths.length = 0;
  setResponse(200, jpeg);
  isbn13 = createIsbn();
  bookId = await insertBook(server, { id: `book/${isbn13}?`, isbn13 });
});

test('coverUrl serves the resized picture from our server', async () => {
  const response = await fetch(`${server.url}${await getCoverUrl()}`);

  const metadata = await sharp(Buffer.from(await response.arrayBuffer())).metadata();
  expect(metadata).toMatchObject({ format: 'jpeg', width: 320, height: 480 });
});

test('concurrent and later requests share one fetch', async () => {
  const results = await Promise.all(Array.from({ length: 10 }, () => hasCover()));
  server.clock.advanceBy(DAY_MS);

  expect([...results, await hasCover()]).not.toContain(false);
  expect(service.requestedPaths).toEqual([`/isbn/${isbn13}.jpg`]);
});

test.each([
  ['404', () => setResponse(404)],
  ['a one-pixel image', async () => setResponse(200, await createJpeg(1, 1))],
  [
    'an SVG',
    () => setResponse(200, '<svg xmlns="http://www.w3.org/2000/svg" width="99" height="99"/>'),
  ],
  ['an oversized file', () => setResponse(200, Buffer.concat([jpeg], MAX_COVER_BYTES + 1))],
])('%s is cached as a miss', async (_name, prepareResponse) => {
  await prepareResponse();
  await hasCover();
  server.clock.advanceBy(DAY_MS);

  expect(await hasCover()).toBe(false);
  expect(await getCoverUrl()).toBeNull();
  expect(service.requestedPaths).toHaveLength(1);
});

test('a miss expires', async () => {
  setResponse(404);
  await hasCover();
  setResponse(200, jpeg);

  server.clock.advanceBy(MISS_LIFETIME_MS);
  await server.runJobs();

  expect(await hasCover()).toBe(true);
});

test.each([429, 403, 500, 503, 200])(
  'an error page with status %i is retried later',
  async (status) => {
    setResponse(status, 'Try later', { 'Content-Type': 'text/html' });
    await hasCover();
    setResponse(200, jpeg);
    expect(await hasCover()).toBe(false);

    server.clock.advanceBy(REQUEST_WINDOW_MS);

    expect(await hasCover()).toBe(true);
  },
);

test('a 429 pauses requests for every book until Retry-After', async () => {
  setResponse(429, '', { 'Retry-After': '3600' });
  await hasCover();
  server.clock.advanceBy(REQUEST_WINDOW_MS);

  await hasCover(await insertBook(server, { isbn13: createIsbn() }));

  expect(service.requestedPaths).toHaveLength(1);
});

test('concurrent requests stay within the limit', async () => {
  const bookIds = await Promise.all(
    Array.from({ length: 8 }, () => insertBook(server, { isbn13: createIsbn() })),
  );

  await Promise.all(bookIds.map((id) => hasCover(id)));

  expect(service.requestedPaths).toHaveLength(REQUEST_LIMIT);
});

test("a record's address is used only on the service's origin", async () => {
  await hasCover(await insertBook(server, { remoteCoverUrl: `${service.origin}/id/7.jpg` }));
  await hasCover(
    await insertBook(server, { isbn13, remoteCoverUrl: `${otherService.origin}/7.jpg` }),
  );

  expect(service.requestedPaths).toEqual(['/id/7.jpg', `/isbn/${isbn13}.jpg`]);
});

test('a book with no ISBN has no coverUrl', async () => {
  expect(await getCoverUrl(await insertBook(server))).toBeNull();
});

test('a private book has no coverUrl and triggers no fetch', async () => {
  const owner = await server.createReader();
  const input = { bookId: await insertBook(server, { isbn13, ownerId: owner.id }) };

  await owner.api.getBookCover(input);

  expect(await owner.api.getBook(input)).toMatchObject({ coverUrl: null });
  expect(service.requestedPaths).toEqual([]);
});

test('with no service, no book has a coverUrl', async () => {
  await server.context.transaction((tx) => storeCoverService(tx, null));
  const coverUrl = await getCoverUrl();
  await server.context.transaction((tx) =>
    storeCoverService(tx, server.context.config.coverService),
  );

  expect(coverUrl).toBeNull();
});

test('a template without {isbn} is refused', () => {
  expect(() => parseCoverService({ COVER_URL_TEMPLATE: service.origin })).toThrow(
    'COVER_URL_TEMPLATE',
  );
});

describe('downloadFile', () => {
  const downloadCover = (timeoutMs = 10_000) =>
    downloadFile(`${service.origin}/start`, {
      trustedOrigin: service.origin,
      maxBytes: MAX_COVER_BYTES,
      signal: AbortSignal.timeout(timeoutMs),
    });

  test("follows a redirect within the service's origin", async () => {
    handleRequest = ({ url }, response) =>
      url === '/start' ? response.writeHead(302, { Location: '/file' }).end() : response.end(jpeg);

    expect((await downloadCover()).body?.equals(jpeg)).toBe(true);
  });

  test.each(['127.0.0.1', 'localhost', '[::ffff:127.0.0.1]'])(
    'refuses a redirect to another origin on %s',
    async (host) => {
      setResponse(302, '', { Location: `http://${host}:${otherService.port}/` });

      await expect(downloadCover()).rejects.toThrow('loopback range');
      expect(otherService.requestedPaths).toEqual([]);
    },
  );

  test('stops a redirect loop', async () => {
    setResponse(302, '', { Location: '/start' });

    await expect(downloadCover()).rejects.toThrow('redirects');
  });

  test('aborts a body that never ends', async () => {
    handleRequest = (_request, response) => response.write(jpeg);

    await expect(downloadCover(100)).rejects.toMatchObject({
      message: expect.stringContaining('aborted'),
    });
  });
});
