import { sql, type ColumnBuilderCallback, type Kysely } from 'kysely';
import { notNull, primaryKey, referenceParent, zeroByDefault } from './columns';

const referenceAuthor: ColumnBuilderCallback = (column) =>
  column.references('users.id').onDelete('set null');

// The columns after `id` let the visibility filter run on the index alone.
const INDEXES = [
  { name: 'postsByUser', table: 'posts', columns: ['userId', 'createdAt', 'id', 'hidden'] },
  { name: 'postAuthorsByTime', table: 'posts', columns: ['createdAt', 'id', 'hidden', 'userId'] },
  {
    name: 'commentsByPost',
    table: 'comments',
    columns: ['postId', 'createdAt', 'id', 'hidden', 'userId'],
  },
  { name: 'commentsByPostAuthor', table: 'comments', columns: ['postId', 'userId', 'hidden'] },
  { name: 'postLikesByUser', table: 'postLikes', columns: ['userId'] },
];

// These serve the lists that omit thoughts, which are the rows with a percent.
const PARTIAL_POST_INDEXES = [
  { name: 'postsByTime', columns: ['createdAt', 'id'] },
  { name: 'postsByBook', columns: ['bookId', 'createdAt', 'id'] },
];

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('posts')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', referenceAuthor)
    .addColumn('idempotencyKey', 'text')
    .addColumn('type', 'text', notNull)
    .addColumn('bookId', 'text')
    .addColumn('percent', 'integer')
    .addColumn('isSpoiler', 'integer', zeroByDefault)
    .addColumn('likeCount', 'integer', zeroByDefault)
    .addColumn('commentCount', 'integer', zeroByDefault)
    .addColumn('hidden', 'integer', zeroByDefault)
    .addColumn('createdAt', 'bigint', notNull)
    .addColumn('roadmapId', 'text')
    .addColumn('privateBook', 'text')
    .addColumn('photos', 'text')
    .addColumn('text', 'text', notNull)
    .addUniqueConstraint('postsByIdempotencyKey', ['userId', 'idempotencyKey'])
    .execute();

  await db.schema
    .createTable('comments')
    .addColumn('id', 'text', primaryKey)
    .addColumn('postId', 'text', referenceParent('posts.id'))
    .addColumn('userId', 'text', referenceAuthor)
    .addColumn('idempotencyKey', 'text')
    .addColumn('hidden', 'integer', zeroByDefault)
    .addColumn('createdAt', 'bigint', notNull)
    .addColumn('text', 'text', notNull)
    .addUniqueConstraint('commentsByIdempotencyKey', ['userId', 'idempotencyKey'])
    .execute();

  await db.schema
    .createTable('postLikes')
    .addColumn('postId', 'text', referenceParent('posts.id'))
    .addColumn('userId', 'text', referenceParent('users.id'))
    .addColumn('createdAt', 'bigint', notNull)
    .addPrimaryKeyConstraint('postLikesPrimaryKey', ['postId', 'userId'])
    .execute();

  for (const { name, table, columns } of INDEXES) {
    await db.schema.createIndex(name).on(table).columns(columns).execute();
  }
  for (const { name, columns } of PARTIAL_POST_INDEXES) {
    await db.schema
      .createIndex(name)
      .on('posts')
      .columns(columns)
      .where(sql.ref('percent'), 'is', null)
      .execute();
  }
}
