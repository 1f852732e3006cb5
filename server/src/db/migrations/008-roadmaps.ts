import type { Kysely } from 'kysely';
import { notNull, primaryKey, referenceParent, zeroByDefault } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('roadmaps')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', referenceParent('users.id'))
    .addColumn('idempotencyKey', 'text')
    .addColumn('title', 'text', notNull)
    .addColumn('sourceBookId', 'text', (column) =>
      column.references('books.id').onDelete('set null'),
    )
    .addColumn('publishedAt', 'bigint')
    .addColumn('hidden', 'integer', zeroByDefault)
    .addColumn('companionCount', 'integer', zeroByDefault)
    .addColumn('createdAt', 'bigint', notNull)
    .addColumn('updatedAt', 'bigint', notNull)
    .addUniqueConstraint('roadmapsIdempotencyKey', ['userId', 'idempotencyKey'])
    .execute();
  await db.schema
    .createIndex('roadmapsByUser')
    .on('roadmaps')
    .columns(['userId', 'createdAt', 'id'])
    .execute();

  await db.schema
    .createTable('roadmapSteps')
    .addColumn('roadmapId', 'text', referenceParent('roadmaps.id'))
    .addColumn('bookId', 'text', referenceParent('books.id'))
    .addColumn('position', 'integer', notNull)
    .addColumn('reason', 'text')
    .addColumn('isRelated', 'integer', notNull)
    .addColumn('addedAt', 'bigint', zeroByDefault)
    .addColumn('publishedAt', 'bigint')
    .addPrimaryKeyConstraint('roadmapStepsKey', ['roadmapId', 'bookId'])
    .execute();

  // Without these, deleting a private book scans both tables for its foreign keys.
  await db.schema.createIndex('roadmapsBySource').on('roadmaps').column('sourceBookId').execute();
  await db.schema.createIndex('roadmapStepsByBook').on('roadmapSteps').column('bookId').execute();
}
