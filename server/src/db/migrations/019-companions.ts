import type { Kysely } from 'kysely';
import { notNull, referenceParent } from './columns';

const COMPANION_INDEXES = [
  { name: 'companionsByRoadmap', columns: ['roadmapId', 'createdAt', 'userId'] },
  { name: 'companionsByUser', columns: ['userId', 'createdAt', 'roadmapId'] },
];

const PUBLICATION_INDEXES = [
  { name: 'publishedRoadmapsByTime', table: 'roadmaps', columns: ['publishedAt'] },
  {
    name: 'publishedStepsByBook',
    table: 'roadmapSteps',
    columns: ['bookId', 'publishedAt', 'roadmapId'],
  },
];

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('companions')
    .addColumn('roadmapId', 'text', referenceParent('roadmaps.id'))
    .addColumn('userId', 'text', referenceParent('users.id'))
    .addColumn('createdAt', 'bigint', notNull)
    .addPrimaryKeyConstraint('companionsPrimaryKey', ['roadmapId', 'userId'])
    .execute();
  for (const { name, columns } of COMPANION_INDEXES) {
    await db.schema.createIndex(name).on('companions').columns(columns).execute();
  }

  for (const { name, table, columns } of PUBLICATION_INDEXES) {
    await db.schema
      .createIndex(name)
      .on(table)
      .columns(columns)
      .where('publishedAt', 'is not', null)
      .execute();
  }
}
