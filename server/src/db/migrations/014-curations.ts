import type { Kysely } from 'kysely';
import { notNull, primaryKey, referenceParent } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('curations')
    .addColumn('id', 'text', primaryKey)
    .addColumn('editorId', 'text', (column) => column.references('users.id').onDelete('set null'))
    .addColumn('idempotencyKey', 'text')
    .addColumn('title', 'text', notNull)
    .addColumn('note', 'text', notNull)
    .addColumn('coverPhotoId', 'text')
    .addColumn('publishedAt', 'bigint')
    .addColumn('createdAt', 'bigint', notNull)
    .addColumn('updatedAt', 'bigint', notNull)
    .addUniqueConstraint('curationsIdempotencyKey', ['editorId', 'idempotencyKey'])
    .execute();
  await db.schema
    .createIndex('curationsByPublication')
    .on('curations')
    .columns(['publishedAt', 'id'])
    .execute();
  await db.schema
    .createIndex('curationsByCreation')
    .on('curations')
    .columns(['createdAt', 'id'])
    .execute();

  await db.schema
    .createTable('curationBooks')
    .addColumn('curationId', 'text', referenceParent('curations.id'))
    .addColumn('position', 'integer', notNull)
    .addColumn('bookId', 'text', referenceParent('books.id'))
    .addPrimaryKeyConstraint('curationBooksKey', ['curationId', 'position'])
    .execute();
  await db.schema.createIndex('curationBooksByBook').on('curationBooks').column('bookId').execute();
}
