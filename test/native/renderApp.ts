import path from 'node:path';
import { setImmediate } from 'node:timers/promises';
import NetInfo from '@react-native-community/netinfo';
import { cleanupAsync, configure, screen, waitFor } from '@testing-library/react-native';
import { getMockContext, renderRouter } from 'expo-router/testing-library';
import type { ComponentType } from 'react';
import XMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';
import { openStorage } from '../../app/src/device/storage';
import { tokenStorage } from '../../app/src/device/tokenStorage';
import { writeStoredAccount } from '../../app/src/features/accounts/AccountStore';
import type { TestReader, TestServer, TestServerOptions } from '../support/testServer';
import { deviceFiles } from './fakes/fileSystem';
import { getNetworkState, setDeviceOnline } from './fakes/netInfo';
import { resetNotificationCenter } from './fakes/notifications';
import { secureItems } from './fakes/secureStore';
import { deleteAllRows } from './fakes/sqlite';
import { nodeRuntime } from './nodeRuntime';

export const ROUTES_DIRECTORY = path.join(__dirname, '../../app/src/app');

configure({ asyncUtilTimeout: 15_000 });

/** Aborted when the app terminates, so that no late response writes to the next launch's storage. */
let launchController = new AbortController();

const fetchWhileOnline: typeof fetch = async (url, init) => {
  if (!getNetworkState().isConnected) throw new TypeError('Network request failed');
  const signal = AbortSignal.any([launchController.signal, init.signal].filter(Boolean));
  return nodeRuntime.fetch(url, { ...init, signal });
};

/** Unmounts the app, and leaves its stores offline so that they close their sockets and timers. */
async function terminateApp() {
  const wasOnline = getNetworkState().isConnected;
  // Before unmounting, which unsubscribes the app from NetInfo.
  setDeviceOnline(false);
  await cleanupAsync();
  // Configuring NetInfo removes its listeners.
  NetInfo.configure({ reachabilityUrl: '', reachabilityShouldRun: () => false });
  launchController.abort();
  launchController = new AbortController();
  await setImmediate();
  setDeviceOnline(wasOnline);
}

/**
 * Starts the real server that `renderApp` talks to in this suite, and erases the device after each
 * test. The result is filled in `beforeAll`.
 */
export function setUpAppServer(options?: TestServerOptions) {
  // Loaded outside any test's timeout, because compiling every screen is slow on a cold cache.
  const loadRoute = getMockContext(ROUTES_DIRECTORY);
  for (const routeFile of loadRoute.keys()) loadRoute(routeFile);

  const server = {} as TestServer;
  beforeAll(async () => {
    const { startTestServer } = nodeRuntime.loadServerModules();
    Object.assign(server, await startTestServer(options));
    Object.assign(process.env, { EXPO_PUBLIC_SERVER_URL: server.url });
    Object.assign(globalThis, {
      fetch: fetchWhileOnline,
      WebSocket: nodeRuntime.WebSocket,
      XMLHttpRequest,
    });
  });
  afterEach(async () => {
    await terminateApp();
    setDeviceOnline(true);
    secureItems.clear();
    deviceFiles.clear();
    deleteAllRows();
    resetNotificationCenter();
    Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: true });
  });
  afterAll(() => server.close());
  return server;
}

interface RenderAppOptions {
  /** From `server.createReader()` or `server.signIn()`. */
  reader?: Pick<TestReader, 'token' | 'api'>;
  path?: string;
  /** Further routes, by file name. */
  extraRoutes?: Record<string, ComponentType>;
}

/** Launches the app's real routes. A second call in one test restarts it on the same device. */
export async function renderApp({
  reader,
  path: initialUrl = '/',
  extraRoutes = {},
}: RenderAppOptions = {}) {
  await terminateApp();
  if (reader) {
    const account = await reader.api.getAccount();
    await writeStoredAccount(openStorage(account.id), account);
    await tokenStorage.writeToken(reader.token);
  }

  const result = renderRouter({ appDir: ROUTES_DIRECTORY, overrides: extraRoutes }, { initialUrl });
  // renderRouter installs fake timers, but real responses arrive in real time and outside act().
  jest.useRealTimers();
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  await waitFor(() => screen.getAllByText(/\S/));
  return result;
}
