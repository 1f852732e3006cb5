import type { DatabaseEngine } from '@reading-habit/server/db/database';

const cleanups: (() => unknown)[] = [];

afterEach(async () => {
  for (const cleanUp of cleanups.splice(0).reverse()) await cleanUp();
});

/** Runs `cleanUp` after the current test, before the clean-ups that were added earlier. */
export function addCleanup(cleanUp: () => unknown) {
  cleanups.push(cleanUp);
}

export const describeOnPostgres = process.env.TEST_DATABASE_URL ? describe : describe.skip;

export function describeEachEngine(defineTests: (engine: DatabaseEngine) => void) {
  describe('on SQLite', () => defineTests('sqlite'));
  describeOnPostgres('on PostgreSQL', () => defineTests('postgres'));
}
