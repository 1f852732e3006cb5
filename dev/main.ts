import { createCommonPorts } from '@reading-habit/production/ports';
import { runEntryPoint, waitForShutdownSignal } from '@reading-habit/production/process';
import { parseConfig } from '@reading-habit/server/config';
import { startJobScheduler } from '@reading-habit/server/jobs/scheduler';
import type { Push } from '@reading-habit/server/ports';
import { startServer } from '@reading-habit/server/server';
import { consoleMailer } from './consoleMailer';
import { startMetro } from './metro';
import { loadOrCreateSessionSecret } from './sessionSecret';
import { createSocketPush } from './socketPush';

runEntryPoint(async (environment) => {
  const dataDirectory = environment.DATA_DIR || '.data/dev';
  const config = parseConfig({
    LOG_LEVEL: 'warn',
    ...environment,
    DATA_DIR: dataDirectory,
    SESSION_SECRET: environment.SESSION_SECRET || loadOrCreateSessionSecret(dataDirectory),
  });
  const push: Push = createSocketPush(() => server.context);
  const ports = { ...createCommonPorts(config, environment), mailer: consoleMailer, push };

  const metro = await startMetro();
  const server = await startServer(config, ports, metro.webApp);
  startJobScheduler(server.context);
  await metro.waitUntilReady();
  console.log(`Open ${server.url}`);
  console.log('The first page load compiles the app. Sign-in codes are printed here.');

  await waitForShutdownSignal();
  await metro.stop();
  await server.close();
});
