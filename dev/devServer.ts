import { networkInterfaces } from 'node:os';
import { createCommonPorts } from '@reading-habit/production/ports';
import { waitForShutdownSignal } from '@reading-habit/production/process';
import { startJobScheduler } from '@reading-habit/server/jobs/scheduler';
import type { Push } from '@reading-habit/server/ports';
import { startServer } from '@reading-habit/server/server';
import type { Environment } from '@reading-habit/server/settings';
import { loadDevConfig } from './config';
import { consoleMailer } from './consoleMailer';
import { startMetro } from './metro';
import { createSocketPush } from './socketPush';

function printLanAddresses(serverPort: string, metroPort: number): void {
  console.log(`Open http://127.0.0.1:${serverPort}`);
  for (const network of Object.values(networkInterfaces()).flat()) {
    if (network?.family !== 'IPv4' || network.internal) continue;
    console.log(`In a phone's browser: http://${network.address}:${serverPort}`);
    console.log(`In a development build: http://${network.address}:${metroPort}`);
  }
}

/** Runs the server with its stand-ins, and Metro, until a termination signal. */
export async function runDevServer(environment: Environment, dataDirectory: string): Promise<void> {
  const config = loadDevConfig(environment, dataDirectory);
  const push: Push = createSocketPush(() => server.context);
  const ports = { ...createCommonPorts(config, environment), mailer: consoleMailer, push };

  // Listens before Metro starts, so that a signal during start-up cannot orphan it.
  const shutdownSignal = waitForShutdownSignal();
  const metro = await startMetro(config.isLanEnabled ? 'lan' : 'localhost');
  const server = await startServer(config, ports, metro.webApp);
  startJobScheduler(server.context);

  async function printAddressesWhenReady(): Promise<void> {
    await metro.waitUntilReady();
    if (config.isLanEnabled) printLanAddresses(new URL(server.url).port, metro.port);
    else console.log(`Open ${server.url}`);
    console.log('The first page load compiles the app. Sign-in codes are printed here.');
  }
  await Promise.race([printAddressesWhenReady(), shutdownSignal]);

  await shutdownSignal;
  await metro.stop();
  await server.close();
}
