import { sql, type Kysely } from 'kysely';
import { notNull, primaryKey, zeroByDefault } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('coverService')
    .addColumn('origin', 'text')
    .addColumn('templateHash', 'text')
    .addColumn('pausedUntil', 'bigint', zeroByDefault)
    .execute();
  await sql`insert into "coverService" default values`.execute(db);

  await db.schema
    .createTable('coverRequests')
    .addColumn('source', 'text', primaryKey)
    .addColumn('kind', 'text', notNull)
    .addColumn('requestedAt', 'bigint', notNull)
    .addColumn('isMiss', 'integer', zeroByDefault)
    .execute();
  await db.schema
    .createIndex('coverRequestsByTime')
    .on('coverRequests')
    .column('requestedAt')
    .execute();
}
