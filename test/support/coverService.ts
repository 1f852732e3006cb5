import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export type TestCoverService = Awaited<ReturnType<typeof startCoverService>>;

/** Starts a local HTTP server that records the path of each request. */
export async function startCoverService(handleRequest: RequestListener) {
  const requestedPaths: string[] = [];
  const server = createServer((request, response) => {
    requestedPaths.push(request.url ?? '');
    handleRequest(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  const origin = `http://127.0.0.1:${port}`;
  return {
    port,
    origin,
    urlTemplate: `${origin}/isbn/{isbn}.jpg`,
    requestedPaths,
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
