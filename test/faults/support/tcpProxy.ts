import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { addCleanup } from './suite';

/** Starts a loopback proxy to the host of `targetUrl`, for the current test. */
export async function startTcpProxy(targetUrl: string, defaultPort: number) {
  const target = new URL(targetUrl);
  const sockets = new Set<Socket>();
  const forwardingSockets = new Set<Socket>();
  let mode: 'forward' | 'reset' | 'blackHole' = 'forward';

  function trackSocket(socket: Socket) {
    sockets.add(socket);
    socket.on('error', () => socket.destroy());
    socket.on('close', () => sockets.delete(socket));
    return socket.setNoDelay();
  }

  function forwardTraffic(source: Socket, destination: Socket) {
    forwardingSockets.add(source);
    source.on('data', (data) => forwardingSockets.has(source) && destination.write(data));
    source.on('close', () => forwardingSockets.has(source) && destination.end());
  }

  const server = createServer((client) => {
    trackSocket(client);
    if (mode === 'reset') client.resetAndDestroy();
    if (mode !== 'forward') return;
    const upstream = trackSocket(connect(Number(target.port || defaultPort), target.hostname));
    forwardTraffic(client, upstream);
    forwardTraffic(upstream, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  /** Closes every connection, and resets new ones. */
  function cutConnections() {
    mode = 'reset';
    for (const socket of sockets) socket.destroy();
  }
  addCleanup(() => {
    cutConnections();
    server.close();
  });

  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url: url.href,
    cutConnections,
    /** Keeps connections open but forwards nothing on them ever again, not even their closing. */
    dropTraffic() {
      mode = 'blackHole';
      forwardingSockets.clear();
    },
    /** Forwards new connections again. */
    resumeForwarding() {
      mode = 'forward';
    },
  };
}
