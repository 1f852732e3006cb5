// Migrating a database and loading the bundled catalogue take far longer than copying the result.
import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { loadConfiguredCatalogue } from '@reading-habit/server/catalogue/loadFile';
import { parseConfig } from '@reading-habit/server/config';
import { openContext } from '@reading-habit/server/context';
import { SQLITE_FILE_NAME } from '@reading-habit/server/db/sqlite';
import type { Ports } from '@reading-habit/server/ports';
import { createTestStorage, databaseEngine, type TestStorage } from './testStorage';

let sqliteTemplate: Promise<Buffer> | undefined;
let postgresTemplate: Promise<TestStorage> | undefined;

const getSqlitePath = ({ settings }: TestStorage) => path.join(settings.DATA_DIR, SQLITE_FILE_NAME);

async function createLoadedStorage() {
  const storage = await createTestStorage();
  const settings = { ...storage.settings, SESSION_SECRET: randomUUID(), LOG_LEVEL: 'error' };
  // Loading a catalogue uses no other port.
  const context = await openContext(parseConfig(settings), { clock: { now: Date.now } } as Ports);
  await loadConfiguredCatalogue(context);
  await context.close();
  return storage;
}

async function createSqliteTemplate() {
  const storage = await createLoadedStorage();
  const content = await readFile(getSqlitePath(storage));
  await storage.remove();
  return content;
}

async function copySqliteTemplate() {
  sqliteTemplate ??= createSqliteTemplate();
  const storage = await createTestStorage('sqlite');
  await writeFile(getSqlitePath(storage), await sqliteTemplate);
  return storage;
}

async function copyPostgresTemplate() {
  postgresTemplate ??= createLoadedStorage();
  const { DATABASE_URL } = (await postgresTemplate).settings;
  return createTestStorage('postgres', new URL(DATABASE_URL).pathname.slice(1));
}

/** Creates storage whose database is migrated and holds the bundled catalogue. */
export function createStorageFromTemplate() {
  return databaseEngine === 'postgres' ? copyPostgresTemplate() : copySqliteTemplate();
}

export async function dropPostgresTemplate() {
  await (await postgresTemplate)?.remove();
}
