import type { Kysely } from 'kysely';
import { notNull, primaryKey, zeroByDefault } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('photos')
    .addColumn('id', 'text', primaryKey)
    // A cascade would delete the row and orphan its files.
    .addColumn('ownerId', 'text', (column) => column.references('users.id').onDelete('set null'))
    .addColumn('targetType', 'text')
    .addColumn('targetId', 'text')
    .addColumn('position', 'integer', zeroByDefault)
    .addColumn('width', 'integer', notNull)
    .addColumn('height', 'integer', notNull)
    .addColumn('expiresAt', 'bigint')
    .execute();

  await db.schema
    .createIndex('photosByOwner')
    .on('photos')
    .columns(['ownerId', 'expiresAt'])
    .execute();
  await db.schema
    .createIndex('photosByTarget')
    .on('photos')
    .columns(['targetId', 'targetType'])
    .execute();
  await db.schema.createIndex('photosByExpiry').on('photos').column('expiresAt').execute();
}
