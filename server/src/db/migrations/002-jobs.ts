import type { Kysely } from 'kysely';
import { notNull, primaryKey } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('jobSchedule')
    .addColumn('name', 'text', primaryKey)
    .addColumn('nextRunAt', 'bigint', notNull)
    .addColumn('leaseId', 'text')
    .addColumn('leaseExpiresAt', 'bigint')
    .execute();

  await db.schema.createTable('diskProbe').addColumn('padding', 'text', notNull).execute();
}
