import path from 'node:path';
import { createStaticWebApp } from '@reading-habit/server/http/staticWebApp';
import { setUpTestServer } from '../support/setUpTestServer';

// The page template stands in for a web build.
const webApp = createStaticWebApp(path.join(__dirname, '../../app/public'));
const server = setUpTestServer({ webApp });

test.each(['/', '/health', '/unknown'])('%s has the security headers', async (urlPath) => {
  const { headers } = await fetch(server.url + urlPath);

  expect(Object.fromEntries(headers)).toMatchObject({
    'referrer-policy': 'no-referrer',
    'strict-transport-security': expect.stringContaining('max-age='),
    'x-content-type-options': 'nosniff',
    'x-frame-options': 'SAMEORIGIN',
  });
});

test('a page may run scripts from its own origin only', async () => {
  const { headers } = await fetch(server.url);

  expect(headers.get('Content-Security-Policy')?.split(';')).toContain("script-src 'self'");
});
