import { DAY_MS } from '@reading-habit/core/dates';
import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import type { RecordStorage } from './device';

const COLLECTION = 'queries';
const MAX_AGE_MS = 60 * DAY_MS;

/** Increment when a persisted response changes shape, to discard the stored copies. */
const CACHE_VERSION = '1';

export type QueryPersister = ReturnType<typeof experimental_createQueryPersister<string>>;

/** Keeps the responses of `persist` queries on the device, and deletes the expired ones. */
export function createQueryPersister(storage: RecordStorage): QueryPersister {
  const persister = experimental_createQueryPersister<string>({
    maxAge: MAX_AGE_MS,
    buster: CACHE_VERSION,
    refetchOnRestore: 'always',
    storage: {
      getItem: (key) => storage.readRecord<string>(COLLECTION, key),
      setItem: (key, value) => storage.writeRecords([{ collection: COLLECTION, key, value }]),
      removeItem: (key) =>
        storage.writeRecords([{ collection: COLLECTION, key, value: undefined }]),
      entries: async () => [...(await storage.readCollection<string>(COLLECTION))],
    },
  });
  void persister.persisterGc();
  return persister;
}
