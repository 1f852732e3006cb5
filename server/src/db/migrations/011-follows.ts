import type { Kysely } from 'kysely';
import { notNull, referenceParent, zeroByDefault } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('follows')
    .addColumn('userId', 'text', referenceParent('users.id'))
    .addColumn('followeeId', 'text', referenceParent('users.id'))
    .addColumn('isMutual', 'integer', zeroByDefault)
    .addColumn('createdAt', 'bigint', notNull)
    .addPrimaryKeyConstraint('followsPrimaryKey', ['userId', 'followeeId'])
    .execute();
  await db.schema
    .createIndex('followsByMutuality')
    .on('follows')
    .columns(['userId', 'isMutual', 'createdAt', 'followeeId'])
    .execute();
  await db.schema
    .createIndex('followsByFollowee')
    .on('follows')
    .columns(['followeeId', 'createdAt', 'userId'])
    .execute();
}
