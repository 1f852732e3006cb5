import type { Kysely } from 'kysely';
import { notNull, primaryKey, zeroByDefault } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('books')
    .addColumn('id', 'text', primaryKey)
    .addColumn('ownerId', 'text', (column) => column.references('users.id').onDelete('cascade'))
    .addColumn('title', 'text', notNull)
    .addColumn('authors', 'text', notNull)
    .addColumn('publishedYear', 'integer')
    .addColumn('isbn13', 'text')
    .addColumn('pageCount', 'integer')
    .addColumn('coverUrl', 'text')
    .addColumn('subjects', 'text', notNull)
    .addColumn('seriesName', 'text')
    .addColumn('seriesPosition', 'double precision')
    .addColumn('popularity', 'double precision', zeroByDefault)
    .addColumn('description', 'text')
    .execute();
}
