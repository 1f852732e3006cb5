import type { Kysely } from 'kysely';
import { notNull, referenceParent } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('pointEvents')
    .addColumn('id', 'text', notNull)
    .addColumn('userId', 'text', referenceParent('users.id'))
    .addColumn('reason', 'text', notNull)
    .addColumn('source', 'text', notNull)
    .addColumn('amount', 'integer', notNull)
    .addColumn('createdAt', 'bigint', notNull)
    .addPrimaryKeyConstraint('pointEventsKey', ['userId', 'reason', 'source'])
    .execute();
  await db.schema
    .createIndex('pointEventsByUser')
    .on('pointEvents')
    .columns(['userId', 'createdAt', 'id'])
    .execute();

  await db.schema
    .createTable('userBadges')
    .addColumn('userId', 'text', referenceParent('users.id'))
    .addColumn('badgeCode', 'text', notNull)
    .addColumn('earnedAt', 'bigint', notNull)
    .addPrimaryKeyConstraint('userBadgesKey', ['userId', 'badgeCode'])
    .execute();
}
