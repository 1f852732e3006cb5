import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { createStaticWebApp } from '@reading-habit/server/http/staticWebApp';
import { startTestServer, type TestServer, type TestServerOptions } from '../support/testServer';
import { WEB_BUILD_DIRECTORY } from '../support/webBuild';
import { storeSession, type Session } from './storedSession';

const LOAD_FAILURE_PATTERN = /^(Failed to load resource|WebSocket connection to .* failed)/;

export interface OpenAppOptions extends BrowserContextOptions {
  /** From `server.createReader()` or `server.signIn()`. Without it, the device is a guest's. */
  reader?: Session;
  path?: string;
  /**
   * The failed network loads that the test provokes, such as `/ERR_INTERNET_DISCONNECTED/` or
   * `/status of 409/`. No other kind of console error can be declared as expected.
   */
  expectedLoadFailures?: RegExp[];
}

interface Fixtures {
  /** Set it with `test.use({ serverOptions })`. */
  serverOptions: TestServerOptions;
  server: TestServer;
  /** Opens the app on a new device. Any console error or page error there fails the test. */
  openApp(options?: OpenAppOptions): Promise<Page>;
}

function collectErrors(context: BrowserContext, errors: string[], expectedLoadFailures: RegExp[]) {
  context.on('weberror', (webError) => errors.push(String(webError.error().stack)));
  context.on('console', (message) => {
    if (message.type() !== 'error') return;
    const text = `${message.text()} (${message.location().url})`;
    const isExpected =
      LOAD_FAILURE_PATTERN.test(text) && expectedLoadFailures.some((pattern) => pattern.test(text));
    if (!isExpected) errors.push(text);
  });
}

/** Starts a test server that also serves the web build. */
export function startWebServer(options: TestServerOptions = {}) {
  const webApp = createStaticWebApp(WEB_BUILD_DIRECTORY);
  if (!webApp) throw new Error(`${WEB_BUILD_DIRECTORY} holds no web build: run "npm run build"`);
  return startTestServer({ webApp, ...options });
}

export const test = baseTest.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  async server({ serverOptions }, provide) {
    const server = await startWebServer(serverOptions);
    await provide(server);
    await server.close();
  },

  async openApp({ browser, server }, provide) {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];

    await provide(async (options = {}) => {
      const {
        reader,
        path: pagePath = '/',
        expectedLoadFailures = [],
        ...contextOptions
      } = options;
      const context = await browser.newContext({ baseURL: server.url, ...contextOptions });
      contexts.push(context);
      const page = await context.newPage();
      if (reader) await storeSession(page, reader);
      collectErrors(context, errors, expectedLoadFailures);
      await page.goto(pagePath);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(errors, 'console errors and page errors').toEqual([]);
  },
});

export { expect };
