import type { Kysely } from 'kysely';
import { notNull, primaryKey, referenceParent, zeroByDefault } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('imports')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', referenceParent('users.id'))
    .addColumn('fileName', 'text')
    .addColumn('status', 'text', notNull)
    .addColumn('error', 'text')
    .addColumn('rows', 'integer', notNull)
    .addColumn('imported', 'integer', zeroByDefault)
    .addColumn('privateRows', 'integer', zeroByDefault)
    .addColumn('unchangedRows', 'integer', zeroByDefault)
    .addColumn('keptBooks', 'integer', zeroByDefault)
    .addColumn('createdAt', 'bigint', notNull)
    .addColumn('problemCount', 'integer', notNull)
    .addColumn('problems', 'text', notNull)
    .execute();
  await db.schema
    .createIndex('importsByUser')
    .on('imports')
    .columns(['userId', 'createdAt', 'id'])
    .execute();
  await db.schema
    .createIndex('importsByStatus')
    .on('imports')
    .columns(['status', 'userId'])
    .execute();

  await db.schema
    .createTable('importBatches')
    .addColumn('userId', 'text', referenceParent('users.id'))
    .addColumn('position', 'integer', notNull)
    .addColumn('works', 'text', notNull)
    .addPrimaryKeyConstraint('importBatchesKey', ['userId', 'position'])
    .execute();

  await db.schema
    .createTable('importWrites')
    .addColumn('importId', 'text', referenceParent('imports.id'))
    .addColumn('bookId', 'text', notNull)
    .addColumn('rowId', 'text', notNull)
    .addColumn('userId', 'text', referenceParent('users.id'))
    .addColumn('sourceKey', 'text')
    .addColumn('updatedAt', 'bigint', notNull)
    .addColumn('previousEntry', 'text')
    .addPrimaryKeyConstraint('importWritesKey', ['importId', 'bookId', 'rowId'])
    .execute();
  await db.schema
    .createIndex('importWritesByUser')
    .on('importWrites')
    .columns(['userId', 'bookId'])
    .execute();

  await db.schema
    .createIndex('logNotesByBook')
    .on('logNotes')
    .columns(['userId', 'bookId'])
    .execute();
}
