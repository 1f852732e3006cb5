import type { Kysely } from 'kysely';
import { notNull, referenceParent } from './columns';

const THOUGHT_INDEXES = [
  { name: 'thoughtsByPercent', columns: ['bookId', 'percent', 'id'] },
  { name: 'thoughtsByUser', columns: ['userId', 'bookId', 'hidden', 'percent'] },
];

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const { name, columns } of THOUGHT_INDEXES) {
    await db.schema
      .createIndex(name)
      .on('posts')
      .columns(columns)
      .where('percent', 'is not', null)
      .execute();
  }

  await db.schema
    .createTable('thoughtCounts')
    .addColumn('bookId', 'text', notNull)
    .addColumn('percent', 'integer', notNull)
    .addColumn('count', 'integer', notNull)
    .addPrimaryKeyConstraint('thoughtCountsPrimaryKey', ['bookId', 'percent'])
    .execute();

  await db.schema
    .createTable('thoughtReveals')
    .addColumn('userId', 'text', referenceParent('users.id'))
    .addColumn('postId', 'text', referenceParent('posts.id'))
    .addColumn('createdAt', 'bigint', notNull)
    .addPrimaryKeyConstraint('thoughtRevealsPrimaryKey', ['userId', 'postId'])
    .execute();
  await db.schema
    .createIndex('thoughtRevealsByPost')
    .on('thoughtReveals')
    .column('postId')
    .execute();
}
