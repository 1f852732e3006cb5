import { Migrator, type Kysely } from 'kysely';
import { migrations } from './migrations';
import type { Schema } from './schema';

export async function migrateToLatest(db: Kysely<Schema>): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
