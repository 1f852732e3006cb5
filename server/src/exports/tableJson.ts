import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { sql, type Expression } from 'kysely';
import type { Db } from '../db/database';
import type { Schema } from '../db/schema';

const ROWS_PER_QUERY = 500;

type Row = Record<string, unknown>;

export interface ExportedTable {
  /** Selects the reader's rows. It names each column, so that a new one is never exported unseen. */
  select(db: Db, userId: string): Expression<unknown>;
  /** Selected columns that are unique together, by which the rows are paged. Defaults to `id`. */
  keyColumns?: string[];
  /** Selected columns that hold JSON text. */
  jsonColumns?: string[];
}

/** Returns the `select` of a table whose `userId` column names each row's owner. */
export function selectOwnRows<Table extends keyof Schema>(
  table: Table,
  columns: (keyof Schema[Table] & string)[],
): ExportedTable['select'] {
  const columnList = sql.join(columns.map((column) => sql.ref(column)));
  return (_db, userId) =>
    sql`(select ${columnList} from ${sql.table(table)} where "userId" = ${userId})`;
}

async function selectPage(
  db: Db,
  userId: string,
  { select, keyColumns = ['id'] }: ExportedTable,
  lastRow?: Row,
): Promise<Row[]> {
  const key = sql.join(keyColumns.map((column) => sql.ref(column)));
  const isAfterLastRow = lastRow
    ? sql`(${key}) > (${sql.join(keyColumns.map((column) => lastRow[column]))})`
    : sql`true`;
  const { rows } = await sql<Row>`
    select * from ${select(db, userId)} as exported
    where ${isAfterLastRow} order by ${key} limit ${sql.lit(ROWS_PER_QUERY)}`.execute(db);
  return rows;
}

/** Generates the reader's rows of one table as a JSON array, with one row on each line. */
export async function* generateTableJson(
  db: Db,
  userId: string,
  table: ExportedTable,
): AsyncGenerator<string> {
  function formatRow(row: Row): string {
    const parsed = (table.jsonColumns ?? []).map((name) => [name, JSON.parse(String(row[name]))]);
    return `\n${JSON.stringify({ ...row, ...Object.fromEntries(parsed) })}`;
  }

  yield '[';
  let separator = '';
  let rows = await selectPage(db, userId, table);
  while (rows.length > 0) {
    yield separator + rows.map(formatRow).join(',');
    separator = ',';
    await yieldToEventLoop();
    rows = await selectPage(db, userId, table, rows.at(-1));
  }
  yield '\n]\n';
}
