import type { ColumnBuilderCallback } from 'kysely';

export const notNull: ColumnBuilderCallback = (column) => column.notNull();

// SQLite allows NULL in a primary key unless the column forbids it.
export const primaryKey: ColumnBuilderCallback = (column) => column.notNull().primaryKey();

export const zeroByDefault: ColumnBuilderCallback = (column) => column.notNull().defaultTo(0);

/** A required foreign key whose row is deleted together with the row in `parentColumn`. */
export function referenceParent(parentColumn: string): ColumnBuilderCallback {
  return (column) => column.notNull().references(parentColumn).onDelete('cascade');
}
