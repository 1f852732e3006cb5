import path from 'node:path';
import { parseConfig } from '@reading-habit/server/config';
import { createStaticWebApp } from '@reading-habit/server/http/staticWebApp';
import { startJobScheduler } from '@reading-habit/server/jobs/scheduler';
import { startServer } from '@reading-habit/server/server';
import { isLoopbackHost, OperatorError } from '@reading-habit/server/settings';
import { createProductionPorts } from './ports';
import { runEntryPoint, waitForShutdownSignal } from './process';

const WEB_BUILD_DIRECTORY = path.join(__dirname, '../app/dist');

runEntryPoint(async (environment) => {
  const config = parseConfig(environment);
  if (!config.publicUrl && !isLoopbackHost(config.host)) {
    throw new OperatorError(`PUBLIC_URL is required, because HOST=${config.host} is not loopback`);
  }
  const ports = createProductionPorts(config, environment);
  const webApp = createStaticWebApp(WEB_BUILD_DIRECTORY);

  const server = await startServer(config, ports, webApp);
  startJobScheduler(server.context);
  server.context.logger.info({ url: server.url, servesWebApp: Boolean(webApp) }, 'Listening');

  await waitForShutdownSignal();
  await server.close();
});
