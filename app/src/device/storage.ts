import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';
import type { RecordStorage } from '../services/device';

const SCHEMA_SQL = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  CREATE TABLE IF NOT EXISTS records (
    namespace TEXT NOT NULL,
    collection TEXT NOT NULL,
    key TEXT NOT NULL,
    value TEXT,
    PRIMARY KEY (namespace, collection, key)
  ) WITHOUT ROWID;
  CREATE TRIGGER IF NOT EXISTS deleteNullRecord AFTER INSERT ON records WHEN NEW.value IS NULL BEGIN
    DELETE FROM records
    WHERE namespace = NEW.namespace AND collection = NEW.collection AND key = NEW.key;
  END;
`;

// With the trigger above, a batch of writes and deletions is one atomic statement and native call.
const WRITE_SQL = `
  INSERT OR REPLACE INTO records (namespace, collection, key, value)
  SELECT ?, value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)
`;

let database: SQLiteDatabase | undefined;
/** expo-sqlite runs async statements on a thread pool, which does not preserve their order. */
let lastWrite: Promise<unknown> = Promise.resolve();

function getDatabase(): SQLiteDatabase {
  if (!database) {
    database = openDatabaseSync('records.sqlite');
    database.execSync(SCHEMA_SQL);
  }
  return database;
}

async function runWriteInOrder(sql: string, params: string[]): Promise<void> {
  const write = lastWrite.then(() => getDatabase().runAsync(sql, params));
  lastWrite = write.catch(() => undefined);
  await write;
}

export function openStorage(namespace: string): RecordStorage {
  return {
    async readRecord(collection, key) {
      await lastWrite;
      const row = await getDatabase().getFirstAsync<{ value: string }>(
        'SELECT value FROM records WHERE namespace = ? AND collection = ? AND key = ?',
        [namespace, collection, key],
      );
      return row ? JSON.parse(row.value) : undefined;
    },
    async readCollection(collection) {
      await lastWrite;
      const rows = await getDatabase().getAllAsync<{ key: string; value: string }>(
        'SELECT key, value FROM records WHERE namespace = ? AND collection = ?',
        [namespace, collection],
      );
      return new Map(rows.map(({ key, value }) => [key, JSON.parse(value)]));
    },
    writeRecords(changes) {
      const rows = changes.map(({ collection, key, value }) => [
        collection,
        key,
        value === undefined ? null : JSON.stringify(value),
      ]);
      return runWriteInOrder(WRITE_SQL, [namespace, JSON.stringify(rows)]);
    },
    deleteAllRecords: () => runWriteInOrder('DELETE FROM records WHERE namespace = ?', [namespace]),
  };
}
