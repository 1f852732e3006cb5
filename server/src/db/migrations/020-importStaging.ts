import { sql, type Kysely } from 'kysely';
import { notNull, referenceParent } from './columns';

/** `importId` has no foreign key, because batches are stored before their import's row. */
export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema.alterTable('importBatches').renameTo('previousImportBatches').execute();
  await db.schema
    .createTable('importBatches')
    .addColumn('userId', 'text', referenceParent('users.id'))
    .addColumn('importId', 'text', notNull)
    .addColumn('position', 'integer', notNull)
    .addColumn('createdAt', 'bigint', notNull)
    .addColumn('works', 'text', notNull)
    .addPrimaryKeyConstraint('importBatchesPrimaryKey', ['userId', 'importId', 'position'])
    .execute();
  await sql`insert into "importBatches" ("userId", "importId", position, "createdAt", works)
    select imports."userId", imports.id, position, imports."createdAt", works
    from "previousImportBatches" join imports using ("userId")
    where imports.status = 'running'`.execute(db);
  await db.schema.dropTable('previousImportBatches').execute();
}
