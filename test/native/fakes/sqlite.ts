import { nodeRuntime } from '../nodeRuntime';

const database = new nodeRuntime.Database(':memory:');

/** The part of expo-sqlite that the app uses, on a real SQLite. */
export function openDatabaseSync() {
  return {
    execSync: (sql: string) => void database.exec(sql),
    runAsync: async (sql: string, params: unknown[]) => database.prepare(sql).run(params),
    getAllAsync: async (sql: string, params: unknown[]) => database.prepare(sql).all(params),
    getFirstAsync: async (sql: string, params: unknown[]) =>
      database.prepare(sql).get(params) ?? null,
  };
}

export function deleteAllRows() {
  const tableQuery = database.prepare("SELECT name FROM sqlite_schema WHERE type = 'table'");
  for (const tableName of tableQuery.pluck().all()) database.exec(`DELETE FROM ${tableName}`);
}
