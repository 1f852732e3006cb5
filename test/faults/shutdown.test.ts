import { once } from 'node:events';
import { Agent, request as createRequest } from 'node:http';
import { connect } from 'node:net';
import { openTestSocket } from '../support/testSocket';
import { startServerProcess } from './support/processes';
import { POST, startServer } from './support/servers';

const GOING_AWAY_CLOSE_CODE = 1001;

/** Resolves once the server is waiting for the body of a request on a keep-alive connection. */
async function beginPostRequest(serverUrl: string, token: string) {
  const request = createRequest(`${serverUrl}/posts`, {
    method: 'POST',
    agent: new Agent({ keepAlive: true }),
    headers: { Authorization: `Bearer ${token}`, Expect: '100-continue' },
  });
  await once(request, 'continue');
  return request;
}

test('SIGTERM closes sockets, completes the request in progress and exits with 0', async () => {
  const server = await startServerProcess();
  const reader = await server.createReader('ada');
  const socket = await openTestSocket(server.url, reader);
  const request = await beginPostRequest(server.url, reader.token);

  const exitCode = server.stopProcess('SIGTERM');

  expect(await socket.waitForCloseCode()).toBe(GOING_AWAY_CLOSE_CODE);
  const [response] = await once(request.end(JSON.stringify(POST)), 'response');
  expect(response.resume().statusCode).toBe(201);
  expect(await exitCode).toBe(0);
});

test('shutdown aborts a request that outlasts SHUTDOWN_TIMEOUT_MS', async () => {
  const server = await startServer({ SHUTDOWN_TIMEOUT_MS: '100' });
  const { token } = await server.createReader();
  const errorEvent = once(await beginPostRequest(server.url, token), 'error');

  await server.close();

  expect(await errorEvent).toMatchObject([{ code: 'ECONNRESET' }]);
});

test('shutdown does not wait for a connection that has sent nothing', async () => {
  const server = await startServer({ SHUTDOWN_TIMEOUT_MS: '300000' });
  const connection = connect(Number(new URL(server.url).port), '127.0.0.1');
  await once(connection, 'connect');
  // The server accepts connections in order, so it has accepted the first one after this request.
  await server.guest.getHealth({});
  const endEvent = once(connection.resume(), 'end');

  await server.close();

  await expect(endEvent).resolves.toEqual([]);
});

test('shutdown does not wait for a socket that ignores the close frame', async () => {
  const server = await startServer();
  const { socket, waitForCloseCode } = await openTestSocket(server.url);
  socket.pause();

  await server.close();

  socket.resume();
  expect(await waitForCloseCode()).toBe(GOING_AWAY_CLOSE_CODE);
});
