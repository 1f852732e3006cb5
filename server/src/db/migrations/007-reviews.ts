import { sql, type Kysely } from 'kysely';
import { notNull, primaryKey, referenceParent, zeroByDefault } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('reviews')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', referenceParent('users.id'))
    .addColumn('bookId', 'text', notNull)
    .addColumn('text', 'text', notNull)
    .addColumn('rating', 'integer')
    .addColumn('isSpoiler', 'integer', zeroByDefault)
    .addColumn('hidden', 'integer', zeroByDefault)
    .addColumn('createdAt', 'bigint', notNull)
    .addColumn('deletedAt', 'bigint')
    .addUniqueConstraint('reviewsByUserAndBook', ['userId', 'bookId'])
    .execute();
  await db.schema
    .createIndex('reviewsByBook')
    .on('reviews')
    .columns(['bookId', 'createdAt', 'id'])
    .where(sql.ref('deletedAt'), 'is', null)
    .execute();
  await db.schema
    .createIndex('reviewsByUser')
    .on('reviews')
    .columns(['userId', 'createdAt', 'id'])
    .where(sql.ref('deletedAt'), 'is', null)
    .execute();

  await db.schema
    .createTable('reviewTotals')
    .addColumn('bookId', 'text', primaryKey)
    .addColumn('reviewCount', 'integer', notNull)
    .addColumn('ratingCount', 'integer', notNull)
    .addColumn('ratingSum', 'integer', notNull)
    .execute();
}
