import { openDB, type IDBPDatabase } from 'idb';
import type { RecordStorage } from '../services/device';

const STORE_NAME = 'records';

let databasePromise: Promise<IDBPDatabase> | undefined;

function getDatabase(): Promise<IDBPDatabase> {
  return (databasePromise ??= openDB('reading-habit', 1, {
    upgrade(database) {
      database.createObjectStore(STORE_NAME, { keyPath: ['namespace', 'collection', 'key'] });
    },
  }));
}

/** Matches every key that starts with `prefix`, because an array sorts after every string. */
function createPrefixRange(...prefix: string[]): IDBKeyRange {
  return IDBKeyRange.bound(prefix, [...prefix, []]);
}

export function openStorage(namespace: string): RecordStorage {
  return {
    async readRecord(collection, key) {
      const database = await getDatabase();
      return (await database.get(STORE_NAME, [namespace, collection, key]))?.value;
    },
    async readCollection(collection) {
      const database = await getDatabase();
      const records = await database.getAll(STORE_NAME, createPrefixRange(namespace, collection));
      return new Map(records.map(({ key, value }) => [key, value]));
    },
    async writeRecords(changes) {
      const database = await getDatabase();
      const { store, done } = database.transaction(STORE_NAME, 'readwrite', {
        durability: 'strict',
      });
      const requests = changes.map(({ collection, key, value }) =>
        value === undefined
          ? store.delete([namespace, collection, key])
          : store.put({ namespace, collection, key, value }),
      );
      await Promise.all([...requests, done]);
    },
    async deleteAllRecords() {
      const database = await getDatabase();
      await database.delete(STORE_NAME, createPrefixRange(namespace));
    },
  };
}
