import { hasErrorCode, isTransientError } from '@reading-habit/core/errors';
import { QueryClient } from '@tanstack/react-query';
import { reaction } from 'mobx';
import { SessionStore } from '../features/auth/SessionStore';
import { ThemeStore } from '../features/settings/ThemeStore';
import type { ConnectivityStore } from './ConnectivityStore';
import type { Device } from './device';
import type { ApiQueryKey } from './queryKeys';

const STALE_TIME_MS = 15_000;
const MAX_QUERY_RETRIES = 1;

/** State that lives as long as the app, whoever is signed in. */
export interface AppServices {
  device: Device;
  connectivity: ConnectivityStore;
  sessionStore: SessionStore;
  themeStore: ThemeStore;
  queryClient: QueryClient;
}

function shouldRetryQuery(failureCount: number, error: unknown): boolean {
  if (hasErrorCode(error, 'rate_limited')) return false;
  return failureCount < MAX_QUERY_RETRIES && isTransientError(error);
}

/** With `firstPaint`, the reader's log may open incomplete: see `LogStore.open`. */
export async function openAppServices(
  device: Device,
  connectivity: ConnectivityStore,
  firstPaint?: Promise<void>,
): Promise<AppServices> {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { staleTime: STALE_TIME_MS, retry: shouldRetryQuery },
      // By default an offline mutation waits, which would make a second, hidden write queue.
      mutations: { networkMode: 'always' },
    },
  });
  const sessionStore = new SessionStore(device, connectivity);
  const themeStore = new ThemeStore(device.openStorage('device'));
  await Promise.all([sessionStore.restoreSession(firstPaint), themeStore.restorePreference()]);

  reaction(
    () => sessionStore.backend.namespace,
    (namespace) =>
      queryClient.removeQueries({
        predicate: ({ queryKey }) => (queryKey as ApiQueryKey)[2].namespace !== namespace,
      }),
  );
  return { device, connectivity, sessionStore, themeStore, queryClient };
}
