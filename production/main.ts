import path from 'node:path';
import { parseConfig } from '@reading-habit/server/config';
import { createStaticWebApp } from '@reading-habit/server/http/staticWebApp';
import { startJobScheduler } from '@reading-habit/server/jobs/scheduler';
import { startServer } from '@reading-habit/server/server';
import { isLoopbackHost, OperatorError } from '@reading-habit/server/settings';
import { createProductionPorts } from './ports';
import { runEntryPoint, waitForShutdownSignal } from './process';

const WEB_BUILD_DIRECTORY = path.join(__dirname, '../app/dist');
/** Added to SHUTDOWN_TIMEOUT_MS, for background tasks to end and the database to close. */
const CLEANUP_TIMEOUT_MS = 5000;

runEntryPoint(async (environment) => {
  // A log on a full disk loses lines, which must not end the process.
  process.stdout.on('error', () => undefined);
  const config = parseConfig(environment);
  if (!config.publicUrl && !isLoopbackHost(config.host)) {
    throw new OperatorError(`PUBLIC_URL is required, because HOST=${config.host} is not loopback`);
  }
  const ports = createProductionPorts(config, environment);
  const webApp = createStaticWebApp(WEB_BUILD_DIRECTORY);

  const server = await startServer(config, ports, webApp);
  const { logger } = server.context;
  // Node would print the error with all of its fields, unredacted.
  process.on('uncaughtException', (error) => {
    logger.fatal({ err: error }, 'Uncaught exception');
    process.exit(1);
  });
  const shutdownSignal = waitForShutdownSignal();
  startJobScheduler(server.context);
  logger.info({ url: server.url, servesWebApp: Boolean(webApp) }, 'Listening');

  await shutdownSignal;
  logger.info('Stopping');
  setTimeout(() => {
    logger.fatal('Shutdown timed out');
    process.exit(1);
  }, config.shutdownTimeoutMs + CLEANUP_TIMEOUT_MS).unref();
  await server.close();
});
