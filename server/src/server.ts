import { once } from 'node:events';
import { isIPv6, type AddressInfo } from 'node:net';
import { LIVE_PATH } from '@reading-habit/core/live/contract';
import { loadConfiguredCatalogue } from './catalogue/loadFile';
import type { Config } from './config';
import { openContext, type Context } from './context';
import { storeCoverService } from './covers/queries';
import { createHttpApp, type WebApp } from './http/app';
import { drainHttpServer, trackConnections } from './http/drain';
import { createHttpServer } from './http/httpServer';
import { createLiveServer } from './live/liveServer';
import type { Ports } from './ports';
import { OperatorError } from './settings';

export interface RunningServer {
  /** The listening address, with no trailing slash. */
  url: string;
  context: Context;
  /** Stops accepting connections, finishes the work in progress and closes the database. */
  close(): Promise<void>;
}

export async function startServer(
  config: Config,
  ports: Ports,
  webApp?: WebApp,
): Promise<RunningServer> {
  const context = await openContext(config, ports);
  try {
    await context.transaction((tx) => storeCoverService(tx, config.coverService));
    await loadConfiguredCatalogue(context);
    await context.recommender.start(context);
  } catch (error) {
    await context.close();
    throw error;
  }

  const httpServer = createHttpServer(createHttpApp(context, webApp));
  const connections = trackConnections(httpServer);
  try {
    await once(httpServer.listen(config.port, config.host), 'listening');
  } catch (error) {
    await context.close();
    throw new OperatorError(`Cannot listen on HOST=${config.host} PORT=${config.port}: ${error}`);
  }

  const liveServer = createLiveServer(context);
  httpServer.on('upgrade', (request, socket, head) => {
    if (request.url?.split('?')[0] === LIVE_PATH) liveServer.handleUpgrade(request, socket, head);
    else if (webApp?.handleUpgrade) webApp.handleUpgrade(request, socket, head);
    else socket.destroy();
  });

  const { address, port } = httpServer.address() as AddressInfo;
  return {
    url: `http://${isIPv6(address) ? `[${address}]` : address}:${port}`,
    context,
    async close() {
      liveServer.close();
      await drainHttpServer(httpServer, connections, config.shutdownTimeoutMs);
      await context.close();
    },
  };
}
