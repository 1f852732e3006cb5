import { PostgresIntrospector, sql, type ColumnBuilderCallback, type Kysely } from 'kysely';
import { notNull, primaryKey, zeroByDefault } from './columns';

const emptyArrayByDefault: ColumnBuilderCallback = (column) => column.notNull().defaultTo('[]');

async function createBookTables(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('books')
    .addColumn('id', 'text', primaryKey)
    .addColumn('ownerId', 'text', (column) => column.references('users.id').onDelete('cascade'))
    .addColumn('title', 'text', notNull)
    .addColumn('authors', 'text', notNull)
    .addColumn('publishedYear', 'integer')
    .addColumn('isbn13', 'text')
    .addColumn('pageCount', 'integer')
    .addColumn('coverUrl', 'text')
    .addColumn('subjects', 'text', notNull)
    .addColumn('seriesName', 'text')
    .addColumn('seriesPosition', 'double precision')
    .addColumn('popularity', 'double precision', zeroByDefault)
    .addColumn('titleKey', 'text')
    .addColumn('firstAuthorKey', 'text')
    .addColumn('seriesKey', 'text')
    .addColumn('searchRank', 'bigint', (column) => column.unique())
    .addColumn('sourceKey', 'text')
    .addColumn('isMerged', 'integer', zeroByDefault)
    .addColumn('correctedFields', 'text', emptyArrayByDefault)
    .addColumn('remoteCoverUrl', 'text')
    .addColumn('description', 'text')
    .addColumn('otherTitles', 'text', emptyArrayByDefault)
    .addColumn('otherIsbns', 'text', emptyArrayByDefault)
    .execute();
  await db.schema
    .createIndex('booksByTitle')
    .on('books')
    .columns(['titleKey', 'firstAuthorKey', 'searchRank'])
    .execute();
  await db.schema
    .createIndex('booksBySeries')
    .on('books')
    .column('seriesKey')
    .where('seriesKey', 'is not', null)
    .execute();
  await db.schema
    .createIndex('booksByOwner')
    .on('books')
    .column('ownerId')
    .where('ownerId', 'is not', null)
    .execute();

  await db.schema
    .createTable('bookIsbns')
    .addColumn('isbn13', 'text', notNull)
    .addColumn('bookId', 'text', notNull)
    .addPrimaryKeyConstraint('bookIsbnsPrimaryKey', ['isbn13', 'bookId'])
    .execute();
  await db.schema
    .createTable('bookOtherTitles')
    .addColumn('matchKey', 'text', notNull)
    .addColumn('bookId', 'text', notNull)
    .addPrimaryKeyConstraint('bookOtherTitlesPrimaryKey', ['matchKey', 'bookId'])
    .execute();
}

async function createCatalogueTables(db: Kysely<unknown>): Promise<void> {
  await db.schema.createTable('catalogueState').addColumn('revision', 'bigint', notNull).execute();
  await sql`insert into "catalogueState" values (0)`.execute(db);
  await db.schema
    .createTable('catalogueFiles')
    .addColumn('path', 'text', primaryKey)
    .addColumn('checksum', 'text', notNull)
    .execute();
  await db.schema
    .createTable('mergedRecords')
    .addColumn('recordId', 'text', primaryKey)
    .addColumn('bookId', 'text', notNull)
    .execute();
  await db.schema
    .createTable('deferredRecords')
    .addColumn('sourceKey', 'text', notNull)
    .addColumn('recordId', 'text', notNull)
    .addColumn('record', 'text', notNull)
    .addPrimaryKeyConstraint('deferredRecordsPrimaryKey', ['sourceKey', 'recordId'])
    .execute();
}

const SQLITE_SEARCH_INDEX = [
  // Terms arrive folded and separated by spaces, so the tokenizer only splits them.
  sql`create virtual table "searchDocuments" using fts5(
    terms, content = '', contentless_delete = 1, detail = none, prefix = '1 2 3 4 5',
    tokenize = "ascii tokenchars '_'"
  )`,
  // FTS5 skips through a frequent term's matches page by page, so small pages make AND faster.
  sql`insert into "searchDocuments" ("searchDocuments", rank) values ('pgsz', 128)`,
  sql`create table "searchWords" (word text primary key) without rowid`,
];

const POSTGRES_SEARCH_INDEX = [
  sql`create table "searchDocuments" (rank bigint primary key, terms tsvector not null)`,
  sql`create index "searchDocumentsByTerm" on "searchDocuments" using gin (terms)`,
  sql`create table "searchWords" (word text collate "C" primary key)`,
];

// Columns that hold a catalogue book's id have no foreign key. Such a book is never deleted, and
// the key would need an index of its own to keep the deletion of a private book fast.
export async function up(db: Kysely<unknown>): Promise<void> {
  await createBookTables(db);
  await createCatalogueTables(db);
  const isPostgres = db.introspection instanceof PostgresIntrospector;
  for (const statement of isPostgres ? POSTGRES_SEARCH_INDEX : SQLITE_SEARCH_INDEX) {
    await statement.execute(db);
  }
}
