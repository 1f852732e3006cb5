import { readdir } from 'node:fs/promises';
import { getPhotoDirectory } from '@reading-habit/production/diskPhotoStore';
import type { TestServer } from '../../support/testServer';

export async function listTableNames(server: TestServer) {
  const tables = await server.context.db.introspection.getTables();
  return tables.map(({ name }) => name).sort();
}

/** Returns the names of the tables in which a cell contains one of `values`, in any letter case. */
export async function findTablesContaining(server: TestServer, values: string[]) {
  const { db, backgroundTasks } = server.context;
  await backgroundTasks.waitUntilIdle();
  const matchingNames: string[] = [];
  for (const tableName of await listTableNames(server)) {
    const rows = await db.selectFrom(tableName).selectAll().execute();
    const content = JSON.stringify(rows).toLowerCase();
    if (values.some((value) => content.includes(value.toLowerCase())))
      matchingNames.push(tableName);
  }
  return matchingNames;
}

export async function findPhotoFiles(server: TestServer, photoIds: string[]) {
  const fileNames = await readdir(getPhotoDirectory(server.context.config.dataDirectory));
  return fileNames.filter((fileName) => photoIds.some((id) => fileName.includes(id)));
}
