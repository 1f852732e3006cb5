import Constants from 'expo-constants';

const DEVELOPMENT_SERVER_PORT = 3000;

/** Returns the server's address, with no trailing slash. */
export function getServerUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (configuredUrl) return configuredUrl.replace(/\/+$/, '');

  // Only a development build has a hostUri: the address of the machine that runs Metro.
  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri) throw new Error('EXPO_PUBLIC_SERVER_URL must be set when a release is built');
  return `http://${new URL(`http://${hostUri}`).hostname}:${DEVELOPMENT_SERVER_PORT}`;
}

/** Makes a server-relative `path` absolute. Any other address is returned unchanged. */
export function resolveServerUrl(path: string): string {
  return path.startsWith('/') ? getServerUrl() + path : path;
}
