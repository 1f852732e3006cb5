import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

/** Runs a stand-in for an OpenAI-compatible chat API on loopback. Each test sets its reply. */
export function setUpChatServer() {
  const chatServer = {
    url: '',
    requests: [] as (Pick<IncomingMessage, 'url' | 'headers'> & { body: string })[],
    respond: (_response: ServerResponse) => {},
    setContent(content: string) {
      const completion = { choices: [{ index: 0, message: { role: 'assistant', content } }] };
      chatServer.respond = (response) => response.end(JSON.stringify(completion));
    },
  };
  const httpServer = createServer(async (request, response) => {
    const { url, headers } = request;
    chatServer.requests.push({ url, headers, body: await text(request) });
    chatServer.respond(response);
  });

  beforeAll(async () => {
    await once(httpServer.listen(0, '127.0.0.1'), 'listening');
    chatServer.url = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}/v1`;
  });
  beforeEach(() => {
    chatServer.requests = [];
  });
  afterAll(() => {
    httpServer.closeAllConnections();
    httpServer.close();
  });
  return chatServer;
}
