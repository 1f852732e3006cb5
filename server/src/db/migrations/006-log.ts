import type { Kysely } from 'kysely';
import { notNull, referenceParent, zeroByDefault } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema.alterTable('users').addColumn('logVersion', 'bigint', zeroByDefault).execute();

  await db.schema
    .createTable('privateBooks')
    .addColumn('bookId', 'text', (column) => referenceParent('books.id')(column).primaryKey())
    .addColumn('userId', 'text', referenceParent('users.id'))
    .addColumn('updatedAt', 'bigint', notNull)
    .addColumn('deleted', 'integer', zeroByDefault)
    .addColumn('version', 'bigint', notNull)
    .execute();
  await db.schema
    .createIndex('privateBooksByVersion')
    .on('privateBooks')
    .columns(['userId', 'version'])
    .execute();

  await db.schema
    .createTable('logEntries')
    // No cascade: it would leave the user counted in bookReadingStats. `eraseLog` deletes entries.
    .addColumn('userId', 'text', (column) => column.notNull().references('users.id'))
    .addColumn('id', 'text', notNull)
    .addColumn('bookId', 'text', referenceParent('books.id'))
    .addColumn('startId', 'text')
    .addColumn('status', 'text', notNull)
    .addColumn('currentPage', 'integer', notNull)
    .addColumn('percent', 'double precision', notNull)
    .addColumn('pageCount', 'integer')
    .addColumn('startedAt', 'text')
    .addColumn('finishedAt', 'text')
    .addColumn('rating', 'double precision')
    .addColumn('tags', 'text', (column) => column.notNull().defaultTo('[]'))
    .addColumn('format', 'text')
    .addColumn('audioLengthMinutes', 'integer')
    .addColumn('audioPositionMinutes', 'integer', zeroByDefault)
    .addColumn('updatedAt', 'bigint', notNull)
    .addColumn('deleted', 'integer', zeroByDefault)
    .addColumn('version', 'bigint', notNull)
    .addPrimaryKeyConstraint('logEntriesKey', ['userId', 'id'])
    .execute();
  await db.schema
    .createIndex('logEntriesByVersion')
    .on('logEntries')
    .columns(['userId', 'version'])
    .execute();
  await db.schema
    .createIndex('logEntriesByBook')
    .on('logEntries')
    .columns(['bookId', 'userId'])
    .execute();

  await db.schema
    .createTable('readingSessions')
    .addColumn('userId', 'text', referenceParent('users.id'))
    .addColumn('id', 'text', notNull)
    .addColumn('entryId', 'text', notNull)
    .addColumn('startId', 'text')
    .addColumn('date', 'text', notNull)
    .addColumn('minutes', 'integer', notNull)
    .addColumn('pagesRead', 'integer', notNull)
    .addColumn('note', 'text')
    .addColumn('createdAt', 'bigint', notNull)
    .addColumn('timeZone', 'text', notNull)
    .addColumn('isEligible', 'integer', notNull)
    .addColumn('updatedAt', 'bigint', notNull)
    .addColumn('deleted', 'integer', zeroByDefault)
    .addColumn('version', 'bigint', notNull)
    .addPrimaryKeyConstraint('readingSessionsKey', ['userId', 'id'])
    .execute();
  await db.schema
    .createIndex('readingSessionsByVersion')
    .on('readingSessions')
    .columns(['userId', 'version'])
    .execute();

  await db.schema
    .createTable('logNotes')
    .addColumn('userId', 'text', referenceParent('users.id'))
    .addColumn('id', 'text', notNull)
    .addColumn('bookId', 'text', notNull)
    .addColumn('type', 'text', notNull)
    .addColumn('text', 'text', notNull)
    .addColumn('page', 'integer')
    .addColumn('createdAt', 'bigint', notNull)
    .addColumn('updatedAt', 'bigint', notNull)
    .addColumn('deleted', 'integer', zeroByDefault)
    .addColumn('version', 'bigint', notNull)
    .addPrimaryKeyConstraint('logNotesKey', ['userId', 'id'])
    .execute();
  await db.schema
    .createIndex('logNotesByVersion')
    .on('logNotes')
    .columns(['userId', 'version'])
    .execute();

  await db.schema
    .createTable('readingGoals')
    .addColumn('userId', 'text', referenceParent('users.id'))
    .addColumn('id', 'text', notNull)
    .addColumn('bookCount', 'integer', notNull)
    .addColumn('updatedAt', 'bigint', notNull)
    .addColumn('deleted', 'integer', zeroByDefault)
    .addColumn('version', 'bigint', notNull)
    .addPrimaryKeyConstraint('readingGoalsKey', ['userId', 'id'])
    .execute();
  await db.schema
    .createIndex('readingGoalsByVersion')
    .on('readingGoals')
    .columns(['userId', 'version'])
    .execute();

  await db.schema
    .createTable('bookReadingStats')
    .addColumn('bookId', 'text', (column) => referenceParent('books.id')(column).primaryKey())
    .addColumn('readerCount', 'integer', notNull)
    .addColumn('percentSum', 'bigint', notNull)
    .execute();
}
