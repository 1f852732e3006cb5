import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { DatabaseEngine } from '@reading-habit/server/db/database';
import { Client } from 'pg';

/** The engine of the current jest project. Other runners use SQLite. */
export const databaseEngine =
  (globalThis as { DATABASE_ENGINE?: DatabaseEngine }).DATABASE_ENGINE ?? 'sqlite';

export type TestStorage = Awaited<ReturnType<typeof createTestStorage>>;

function getAdminUrl() {
  const url = process.env.TEST_DATABASE_URL;
  if (!url) throw new Error('TEST_DATABASE_URL is required for engine "postgres"');
  return new URL(url);
}

async function runAdminStatement(statement: string) {
  const client = new Client(getAdminUrl().href);
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** `template1` is PostgreSQL's default, an empty database. */
async function createPostgresDatabase(templateName = 'template1') {
  const databaseName = `reading_habit_test_${randomUUID().replaceAll('-', '')}`;
  await runAdminStatement(`create database ${databaseName} template ${templateName}`);
  const url = getAdminUrl();
  url.pathname = `/${databaseName}`;
  // No test crashes PostgreSQL itself, so no commit needs to wait for the disk.
  url.searchParams.set('options', '--synchronous_commit=off');
  return {
    url: url.href,
    drop: () => runAdminStatement(`drop database ${databaseName} with (force)`),
  };
}

/**
 * Creates a data directory and a database, and returns the settings that select them. Both are
 * empty, unless `templateName` names a PostgreSQL database to copy.
 */
export async function createTestStorage(engine = databaseEngine, templateName?: string) {
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'reading-habit-'));
  const postgres = engine === 'postgres' ? await createPostgresDatabase(templateName) : undefined;
  return {
    settings: { DATA_DIR: dataDirectory, DATABASE_URL: postgres?.url ?? '' },
    async remove() {
      await postgres?.drop();
      await rm(dataDirectory, { recursive: true, force: true });
    },
  };
}
