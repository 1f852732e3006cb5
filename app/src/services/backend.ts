import { createApiClient, type ApiClient } from '@reading-habit/core/client';
import type { ConnectivityStore } from './ConnectivityStore';
import type { Device, RecordStorage } from './device';
import { LiveConnection } from './LiveConnection';
import { createQueryPersister, type QueryPersister } from './queryPersister';

export const GUEST_NAMESPACE = 'guest';

export interface Identity {
  accountId: string;
  token: string;
  onTokenRejected(): void;
}

/**
 * The server and the device's storage as one account, or a guest, sees them. Everything here is
 * bound to that identity, so a late response can never reach the next account's state.
 */
export interface Backend {
  /** The account's id, or `guest`. */
  namespace: string;
  api: ApiClient;
  /** For requests that `api` does not make, such as an image's. Undefined for a guest. */
  authHeaders: Record<string, string> | undefined;
  live: LiveConnection;
  storage: RecordStorage;
  queryPersister: QueryPersister;
}

export function createBackend(
  device: Device,
  connectivity: ConnectivityStore,
  identity: Identity | null,
): Backend {
  const namespace = identity?.accountId ?? GUEST_NAMESPACE;
  const storage = device.openStorage(namespace);
  return {
    namespace,
    api: createApiClient({
      baseUrl: device.serverUrl,
      getToken: () => identity?.token ?? null,
      onTokenRejected: identity?.onTokenRejected,
    }),
    authHeaders: identity ? { Authorization: `Bearer ${identity.token}` } : undefined,
    live: new LiveConnection(device, connectivity, identity),
    storage,
    queryPersister: createQueryPersister(storage),
  };
}
