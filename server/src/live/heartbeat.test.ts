import type { WebSocket, WebSocketServer } from 'ws';
import { Heartbeat } from './heartbeat';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

function startHeartbeat() {
  const socket = { ping: jest.fn(), terminate: jest.fn() } as unknown as WebSocket;
  const heartbeat = new Heartbeat({ clients: new Set([socket]) } as WebSocketServer);
  return { socket, heartbeat };
}

test('a socket that misses a ping is terminated at the next one', () => {
  const { socket } = startHeartbeat();

  jest.advanceTimersToNextTimer(2);

  expect(socket.terminate).toHaveBeenCalledTimes(1);
});

test('a socket that answers a ping is pinged again', () => {
  const { socket, heartbeat } = startHeartbeat();
  jest.advanceTimersToNextTimer();

  heartbeat.recordPong(socket);
  jest.advanceTimersToNextTimer();

  expect(socket.ping).toHaveBeenCalledTimes(2);
  expect(socket.terminate).not.toHaveBeenCalled();
});
