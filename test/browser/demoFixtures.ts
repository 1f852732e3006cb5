import { seedDemo } from '@reading-habit/dev/demo/seedDemo';
import type { TestServer } from '../support/testServer';
import { startWebServer, test as baseTest } from './fixtures';

/** Its `server` holds the sample community, and is shared by the tests of one worker. */
export const test = baseTest.extend<object, { demoServer: TestServer }>({
  demoServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, provide) => {
      const server = await startWebServer();
      await seedDemo(server);
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  server: ({ demoServer }, provide) => provide(demoServer),
});
