import Sqlite from 'better-sqlite3';
import { Kysely, Migrator, SqliteDialect } from 'kysely';
import { migrations } from '.';

test("a running import's batches are assigned to it", async () => {
  const database = new Sqlite(':memory:');
  const db = new Kysely({ dialect: new SqliteDialect({ database }) });
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  await migrator.migrateTo('019-companions');
  database.exec(`
    insert into users (id, createdAt) values ('ada', 1);
    insert into imports (id, userId, status, rows, createdAt, problemCount, problems)
      values ('earlier', 'ada', 'done', 1, 2, 0, '[]'), ('current', 'ada', 'running', 1, 3, 0, '[]');
    insert into importBatches values ('ada', 7, '[]');
  `);

  await migrator.migrateTo('020-importStaging');

  expect(database.prepare('select * from importBatches').all()).toEqual([
    { userId: 'ada', importId: 'current', position: 7, createdAt: 3, works: '[]' },
  ]);
});
