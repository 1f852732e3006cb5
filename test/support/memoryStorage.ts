import type { RecordStorage } from '@reading-habit/app/src/services/device';

/** Holds JSON text, so that a store never shares an object with its storage. */
export function createMemoryStorage(): RecordStorage {
  const collections = new Map<string, Map<string, string>>();
  return {
    async readRecord(collection, key) {
      const json = collections.get(collection)?.get(key);
      return json === undefined ? undefined : JSON.parse(json);
    },
    async readCollection(collection) {
      const records = [...(collections.get(collection) ?? [])];
      return new Map(records.map(([key, json]) => [key, JSON.parse(json)]));
    },
    async writeRecords(changes) {
      for (const { collection, key, value } of changes) {
        const records = collections.get(collection) ?? new Map();
        collections.set(collection, records);
        if (value === undefined) records.delete(key);
        else records.set(key, JSON.stringify(value));
      }
    },
    deleteAllRecords: async () => collections.clear(),
  };
}
