import { openTestSocket } from '../support/testSocket';
import { waitUntil } from '../support/waitUntil';
import { startServer } from './support/servers';

const TOPIC = 'book:dune';
const ABNORMAL_CLOSE_CODE = 1006;

test('a socket that stops reading is dropped, while another receives every event', async () => {
  const server = await startServer();
  const stalled = await openTestSocket(server.url, { topics: [TOPIC] });
  const active = await openTestSocket(server.url, { topics: [TOPIC] });
  // 20 MB in all, more than the kernel buffers for a connection.
  const event = { type: 'log.changed', version: 1, padding: 'x'.repeat(200_000) } as const;

  stalled.socket.pause();
  for (let eventCount = 1; eventCount <= 100; eventCount++) {
    server.context.liveBus.send({ kind: 'event', topic: TOPIC, event, excludedUserIds: [] });
    await waitUntil(() => active.listMessages(event.type).length === eventCount);
  }
  stalled.socket.resume();

  expect(await stalled.waitForCloseCode()).toBe(ABNORMAL_CLOSE_CODE);
  expect(stalled.listMessages(event.type).length).toBeLessThan(100);
});
