import type { Kysely } from 'kysely';
import { notNull, primaryKey } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('jobSchedule')
    .addColumn('name', 'text', primaryKey)
    .addColumn('nextRunAt', 'bigint', notNull)
    .execute();
}
