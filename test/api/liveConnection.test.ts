import { LiveConnection } from '@reading-habit/app/src/services/LiveConnection';
import { setUpTestServer } from '../support/setUpTestServer';
import { TestDevice } from '../support/testDevice';
import type { TestReader } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';

const EVENT = { type: 'points.awarded', reason: 'review', amount: 10, totalPoints: 10 } as const;

const server = setUpTestServer();
let reader: TestReader;
let device: TestDevice;
let connection: LiveConnection;
let onTokenRejected: jest.Mock;

beforeEach(async () => {
  reader = await server.createReader();
  device = new TestDevice(server.url);
  onTokenRejected = jest.fn();
  connection = new LiveConnection(device, device.connectivity, {
    token: reader.token,
    onTokenRejected,
  });
});
afterEach(() => connection.dispose());

function waitForCallCount(callback: jest.Mock, callCount: number) {
  return waitUntil(() => callback.mock.calls.length === callCount);
}

async function subscribeToUserTopic() {
  const listener = { onEvent: jest.fn(), onSubscribed: jest.fn(), onDisconnected: jest.fn() };
  const unsubscribe = connection.subscribe(`user:${reader.id}`, listener);
  await waitForCallCount(listener.onSubscribed, 1);
  return { ...listener, unsubscribe };
}

function publishEvent() {
  return server.context.transaction(async (tx) => tx.publish(`user:${reader.id}`, EVENT));
}

test('unsubscribing stops one listener and leaves the other', async () => {
  const firstListener = await subscribeToUserTopic();
  const secondListener = await subscribeToUserTopic();

  firstListener.unsubscribe();
  await publishEvent();

  await waitForCallCount(secondListener.onEvent, 1);
  expect(firstListener.onEvent).not.toHaveBeenCalled();
});

test('delivers events again after its socket closes', async () => {
  const openWebSocket = jest.spyOn(device, 'openWebSocket');
  const { onEvent, onSubscribed } = await subscribeToUserTopic();

  openWebSocket.mock.results[0].value.close();
  await waitForCallCount(onSubscribed, 2);
  await publishEvent();

  await waitForCallCount(onEvent, 1);
  expect(onEvent).toHaveBeenCalledWith(expect.objectContaining(EVENT));
});

test('disconnects in the background and subscribes again in the foreground', async () => {
  const { onDisconnected, onSubscribed } = await subscribeToUserTopic();

  device.connectivity.setForeground(false);
  device.connectivity.setForeground(true);

  await waitForCallCount(onSubscribed, 2);
  expect(onDisconnected).toHaveBeenCalledTimes(1);
});

test('reports a revoked token', async () => {
  const { onDisconnected } = await subscribeToUserTopic();

  await reader.api.signOut();

  await waitForCallCount(onDisconnected, 1);
  expect(onTokenRejected).toHaveBeenCalledTimes(1);
});
