import type { Kysely } from 'kysely';
import { notNull, referenceParent } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('blocks')
    .addColumn('userId', 'text', referenceParent('users.id'))
    .addColumn('blockedUserId', 'text', referenceParent('users.id'))
    .addColumn('createdAt', 'bigint', notNull)
    .addPrimaryKeyConstraint('blocksByUser', ['userId', 'blockedUserId'])
    .execute();
  await db.schema
    .createIndex('blocksByBlockedUser')
    .on('blocks')
    .columns(['blockedUserId', 'userId'])
    .execute();
}
