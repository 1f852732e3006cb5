import { contract } from '@reading-habit/core/contract';
import { DEFAULT_MAX_BODY_BYTES, REQUESTS_PER_MINUTE } from '@reading-habit/core/limits';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

async function postBody(body: string) {
  const response = await fetch(`${server.url}/session/code`, { method: 'POST', body });
  return { status: response.status, ...(await response.json()).error };
}

test.each([
  ['{"email":', 'Malformed request'],
  ['[]', 'must be a JSON object'],
  ['{}', 'email: Required field is missing'],
  ['{"email":7}', 'email: Invalid type'],
])('body %s returns a 400 with "%s"', async (body, expectedMessage) => {
  expect(await postBody(body)).toMatchObject({
    status: 400,
    message: expect.stringContaining(expectedMessage),
  });
});

test("the keep-alive timeout exceeds a proxy's idle timeout of two minutes", async () => {
  const { headers } = await fetch(`${server.url}/health`);

  const timeoutSeconds = Number(headers.get('Keep-Alive')?.replace('timeout=', ''));

  expect(timeoutSeconds).toBeGreaterThan(120);
});

test('an oversized body returns a 413 that states the limit', async () => {
  const body = JSON.stringify({ email: 'x'.repeat(DEFAULT_MAX_BODY_BYTES) });

  expect(await postBody(body)).toMatchObject({
    status: 413,
    message: expect.stringContaining(String(DEFAULT_MAX_BODY_BYTES)),
  });
});

test('an unknown path returns a JSON 404', async () => {
  const response = await fetch(`${server.url}/unknown`);

  expect([response.status, (await response.json()).error.code]).toEqual([404, 'not_found']);
});

test('the OpenAPI document describes every endpoint', async () => {
  const { paths } = JSON.parse(Buffer.from(await server.guest.getOpenApiDocument()).toString());

  const operationIds = Object.values(paths).flatMap((pathItem) =>
    Object.values(pathItem).map((operation) => operation.operationId),
  );
  expect(operationIds.sort()).toEqual(Object.keys(contract).sort());
});

describe('rate limits', () => {
  // Allows two reads per minute.
  const RATE_LIMIT_FACTOR = String(1.5 / REQUESTS_PER_MINUTE.read);
  const directServer = setUpTestServer({ settings: { RATE_LIMIT_FACTOR } });
  const proxiedServer = setUpTestServer({ settings: { RATE_LIMIT_FACTOR, TRUST_PROXY: '1' } });

  /** Sends one request to `url` for each X-Forwarded-For value, and returns the last response. */
  async function sendForwardedRequests(url: string, headerValues: string[]) {
    let response;
    for (const headerValue of headerValues) {
      response = await fetch(`${url}/health`, { headers: { 'X-Forwarded-For': headerValue } });
    }
    return response;
  }

  test('a request past the limit returns 429 with Retry-After', async () => {
    const response = await sendForwardedRequests(proxiedServer.url, Array(3).fill('192.0.2.1'));

    expect(response.status).toBe(429);
    expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(0);
  });

  test('clients behind a trusted proxy have separate limits', async () => {
    const addresses = ['192.0.2.2', '192.0.2.2', '192.0.2.3'];

    expect((await sendForwardedRequests(proxiedServer.url, addresses)).status).toBe(200);
  });

  test('addresses in one IPv6 /64 share a limit', async () => {
    const addresses = ['2001:db8::1', '2001:db8::2', '2001:db8::3'];

    expect((await sendForwardedRequests(proxiedServer.url, addresses)).status).toBe(429);
  });

  test('X-Forwarded-For is ignored without TRUST_PROXY', async () => {
    const addresses = ['192.0.2.1', '192.0.2.2', '192.0.2.3'];

    expect((await sendForwardedRequests(directServer.url, addresses)).status).toBe(429);
  });
});
