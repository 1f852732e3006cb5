import { parseConfig } from './config';

const SESSION_SECRET = 's'.repeat(32);

test('the defaults are loopback, SQLite and no trusted proxy', () => {
  expect(parseConfig({ SESSION_SECRET, DATABASE_URL: '' })).toMatchObject({
    host: '127.0.0.1',
    databaseUrl: null,
    trustedProxyCount: 0,
    rateLimitFactor: 1,
  });
});

test.each([
  [{ SESSION_SECRET: undefined }, 'SESSION_SECRET is required'],
  [{ SESSION_SECRET: 'short' }, 'SESSION_SECRET must have at least 32'],
  [{ PORT: '70000' }, 'PORT must be an integer'],
  [{ PUBLIC_URL: 'books.example.test' }, 'PUBLIC_URL must be a URL'],
  [{ PUBLIC_URL: 'http://books.example.test' }, 'PUBLIC_URL must use https'],
  [{ PUBLIC_URL: 'http://127.0.0.1.example.test' }, 'PUBLIC_URL must use https'],
  [{ PUBLIC_URL: 'https://books.example.test' }, 'TRUST_PROXY is required'],
  [{ DATABASE_URL: 'mysql://localhost/books' }, 'DATABASE_URL must be a URL'],
  [{ RATE_LIMIT_FACTOR: '0' }, 'RATE_LIMIT_FACTOR must be a positive number'],
])('%j is rejected with "%s"', (settings, expectedMessage) => {
  expect(() => parseConfig({ SESSION_SECRET, ...settings })).toThrow(expectedMessage);
});

test('PUBLIC_URL may use http on loopback', () => {
  const config = parseConfig({ SESSION_SECRET, PUBLIC_URL: 'http://localhost:3000/' });

  expect(config.publicUrl).toBe('http://localhost:3000');
});

test.each([
  [{}, null],
  [{ MAIL_FROM: 'hello@example.test' }, 'hello@example.test'],
  [{ MAIL_FROM: '"Books @ Home" <hello@example.test>' }, 'hello@example.test'],
  [{ MAIL_FROM: 'hello@example.test', CONTACT_EMAIL: 'help@example.test' }, 'help@example.test'],
])('%j gives the contact address %s', (settings, expectedEmail) => {
  expect(parseConfig({ SESSION_SECRET, ...settings }).contactEmail).toBe(expectedEmail);
});
