import config from './metro.config';

const RELEASE_OPTIONS = { dev: false, platform: 'android' };

async function getTransformOptions(serverUrl, options) {
  jest.replaceProperty(process, 'env', { ...process.env, EXPO_PUBLIC_SERVER_URL: serverUrl });
  return config.transformer.getTransformOptions([], options);
}

test.each([
  undefined,
  'http://books.example.com',
  'books.example.com',
  'https://',
  'https://books.example.com/?app',
])('a phone release refuses the server address %s', async (serverUrl) => {
  await expect(getTransformOptions(serverUrl, RELEASE_OPTIONS)).rejects.toThrow(
    'EXPO_PUBLIC_SERVER_URL',
  );
});

test('a phone release accepts an https origin', async () => {
  const options = await getTransformOptions('https://books.example.com:8443/', RELEASE_OPTIONS);

  expect(options).toHaveProperty('transform');
});

test('the web build needs no server address', async () => {
  const options = await getTransformOptions(undefined, { dev: false, platform: 'web' });

  expect(options).toHaveProperty('transform');
});
