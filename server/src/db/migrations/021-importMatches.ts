import type { Kysely } from 'kysely';
import { notNull, referenceParent } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('importMatches')
    .addColumn('userId', 'text', referenceParent('users.id'))
    .addColumn('rowKey', 'text', notNull)
    .addColumn('bookId', 'text', notNull)
    .addPrimaryKeyConstraint('importMatchesKey', ['userId', 'rowKey'])
    .execute();
}
