import type { Db } from '@reading-habit/server/db/database';

/** Returns the rows of every table as JSON values, in an order that depends only on their content. */
export async function readAllTables(db: Db) {
  const rowsByTable: Record<string, object[]> = {};
  for (const { name } of await db.introspection.getTables()) {
    const rows = await db.selectFrom(name).selectAll().execute();
    const jsonRows = Array.from(rows, (row) => JSON.stringify(row));
    rowsByTable[name] = jsonRows.sort().map((json) => JSON.parse(json));
  }
  return rowsByTable;
}

export async function countAllRows(db: Db) {
  const tables = Object.entries(await readAllTables(db));
  return Object.fromEntries(tables.map(([name, rows]) => [name, rows.length]));
}
