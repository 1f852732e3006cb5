import { PostgresIntrospector, sql, type ColumnBuilderCallback, type Kysely } from 'kysely';
import { notNull, primaryKey, referenceParent, zeroByDefault } from './columns';

const INDEXES = [
  { name: 'blocksByBlockedUser', table: 'blocks', columns: ['blockedUserId', 'userId'] },
  { name: 'nicknameTermsByUser', table: 'nicknameTerms', columns: ['userId'] },
  { name: 'reportedItemsByStatus', table: 'reportedItems', columns: ['status', 'createdAt', 'id'] },
  { name: 'reportedItemsByUser', table: 'reportedItems', columns: ['userId'] },
  { name: 'reportsByItem', table: 'reports', columns: ['itemId', 'status'] },
  { name: 'reportsByUser', table: 'reports', columns: ['userId', 'itemId'] },
  { name: 'reportedPhotosByPhoto', table: 'reportedPhotos', columns: ['photoId'] },
  { name: 'decisionsByTime', table: 'decisions', columns: ['createdAt', 'id'] },
  { name: 'decisionsByUser', table: 'decisions', columns: ['userId'] },
  { name: 'decisionsByModerator', table: 'decisions', columns: ['moderatorId'] },
  { name: 'decisionsByItem', table: 'decisions', columns: ['itemId'] },
];

function referenceOptionalParent(parentColumn: string): ColumnBuilderCallback {
  return (column) => column.references(parentColumn).onDelete('cascade');
}

async function createReaderTables(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('blocks')
    .addColumn('userId', 'text', referenceParent('users.id'))
    .addColumn('blockedUserId', 'text', referenceParent('users.id'))
    .addColumn('createdAt', 'bigint', notNull)
    .addPrimaryKeyConstraint('blocksByUser', ['userId', 'blockedUserId'])
    .execute();

  // A prefix is a contiguous range only in byte order, which is SQLite's default.
  const isPostgres = db.introspection instanceof PostgresIntrospector;
  await db.schema
    .createTable('nicknameTerms')
    .addColumn('term', isPostgres ? sql`text collate "C"` : 'text', notNull)
    .addColumn('userId', 'text', referenceParent('users.id'))
    .addPrimaryKeyConstraint('nicknameTermsByTerm', ['term', 'userId'])
    .execute();
}

async function createModerationTables(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('reportedItems')
    .addColumn('id', 'text', primaryKey)
    .addColumn('targetType', 'text', notNull)
    .addColumn('targetId', 'text', notNull)
    .addColumn('userId', 'text', referenceOptionalParent('users.id'))
    .addColumn('status', 'text', notNull)
    .addColumn('isHidden', 'integer', zeroByDefault)
    .addColumn('createdAt', 'bigint', notNull)
    .addUniqueConstraint('reportedItemsByTarget', ['targetId', 'targetType'])
    .execute();

  await db.schema
    .createTable('reports')
    .addColumn('id', 'text', primaryKey)
    .addColumn('itemId', 'text', referenceParent('reportedItems.id'))
    .addColumn('userId', 'text', referenceParent('users.id'))
    .addColumn('status', 'text', notNull)
    .addColumn('createdAt', 'bigint', notNull)
    .addColumn('reason', 'text', notNull)
    .addColumn('snapshot', 'text', notNull)
    .execute();

  await db.schema
    .createTable('reportedPhotos')
    .addColumn('itemId', 'text', referenceParent('reportedItems.id'))
    .addColumn('photoId', 'text', referenceParent('photos.id'))
    .addPrimaryKeyConstraint('reportedPhotosByItem', ['itemId', 'photoId'])
    .execute();

  await db.schema
    .createTable('decisions')
    .addColumn('id', 'text', primaryKey)
    .addColumn('action', 'text', notNull)
    .addColumn('moderatorId', 'text', (column) =>
      column.references('users.id').onDelete('set null'),
    )
    .addColumn('userId', 'text', referenceOptionalParent('users.id'))
    .addColumn('itemId', 'text', referenceOptionalParent('reportedItems.id'))
    .addColumn('createdAt', 'bigint', notNull)
    .addColumn('detail', 'text', notNull)
    .execute();
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await createReaderTables(db);
  await createModerationTables(db);
  for (const { name, table, columns } of INDEXES) {
    await db.schema.createIndex(name).on(table).columns(columns).execute();
  }
  await db.schema
    .createIndex('usersBySuspension')
    .on('users')
    .columns(['suspendedAt', 'id'])
    .where('suspendedAt', 'is not', null)
    .execute();
}
