import { startTestServer, type TestServer, type TestServerOptions } from './testServer';

/** Shares one server among the enclosing jest block's tests. The result is filled in `beforeAll`. */
export function setUpTestServer(options?: TestServerOptions) {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  afterAll(() => server.close());
  return server;
}
