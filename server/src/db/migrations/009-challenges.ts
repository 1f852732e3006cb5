import { sql, type Kysely } from 'kysely';
import { notNull, primaryKey, referenceParent } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('challengeRuns')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', referenceParent('users.id'))
    .addColumn('length', 'integer', notNull)
    .addColumn('status', 'text', notNull)
    .addColumn('startDate', 'text', notNull)
    .addColumn('endDate', 'text', notNull)
    .addColumn('loggedDates', 'text', notNull)
    .addColumn('createdAt', 'bigint', notNull)
    .addColumn('completedAt', 'bigint')
    .execute();
  await db.schema
    .createIndex('challengeRunsByUser')
    .on('challengeRuns')
    .columns(['userId', 'createdAt', 'id'])
    .execute();
  await db.schema
    .createIndex('challengeRunsByUserAndEndDate')
    .on('challengeRuns')
    .columns(['userId', 'endDate'])
    .execute();
  await db.schema
    .createIndex('activeChallengeRunsByUser')
    .unique()
    .on('challengeRuns')
    .column('userId')
    .where(sql.ref('status'), '=', 'active')
    .execute();
  await db.schema
    .createIndex('activeChallengeRunsByEndDate')
    .on('challengeRuns')
    .columns(['endDate', 'id'])
    .where(sql.ref('status'), '=', 'active')
    .execute();

  await db.schema
    .createIndex('eligibleSessionsByDate')
    .on('readingSessions')
    .columns(['userId', 'date', 'minutes'])
    .where(sql.ref('isEligible'), '=', 1)
    .where(sql.ref('deleted'), '=', 0)
    .execute();
}
