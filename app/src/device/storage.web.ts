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

/** Values are stored as JSON text, which parses faster than a structured clone deserialises. */
export function openStorage(namespace: string): RecordStorage {
  return {
    async readRecord(collection, key) {
      const database = await getDatabase();
      const record = await database.get(STORE_NAME, [namespace, collection, key]);
      return record && JSON.parse(record.json);
    },
    async readCollection(collection) {
      const database = await getDatabase();
      const records = await database.getAll(STORE_NAME, createPrefixRange(namespace, collection));
      return new Map(records.map(({ key, json }) => [key, JSON.parse(json)]));
    },
    async writeRecords(changes) {
      const database = await getDatabase();
      const transaction = database.transaction(STORE_NAME, 'readwrite', { durability: 'strict' });
      const { store, done } = transaction;
      const requests = changes.map(({ collection, key, value }) =>
        value === undefined
          ? store.delete([namespace, collection, key])
          : store.put({ namespace, collection, key, json: JSON.stringify(value) }),
      );
      // An automatic commit starts only once this thread has handled every request's result.
      transaction.commit();
      await Promise.all([...requests, done]);
    },
    async deleteAllRecords() {
      const database = await getDatabase();
      await database.delete(STORE_NAME, createPrefixRange(namespace));
    },
  };
}
