import type { Kysely } from 'kysely';
import { notNull, primaryKey, referenceParent } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('reminders')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', referenceParent('users.id'))
    .addColumn('time', 'text', notNull)
    .addColumn('weekdays', 'text', notNull)
    .addColumn('enabled', 'integer', notNull)
    .execute();
  await db.schema.createIndex('remindersByUser').on('reminders').column('userId').execute();
}
