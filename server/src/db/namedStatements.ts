import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type { Pool } from 'pg';

/** Bounded by the number of `prepareQuery` calls in the source. */
const namesBySql = new Map<string, string>();

/** Makes each PostgreSQL connection parse `sql` once, and keep its plan. */
export function registerStatement(sql: string): void {
  if (!namesBySql.has(sql)) namesBySql.set(sql, `statement${namesBySql.size}`);
}

/** Adds the names of registered statements, because Kysely sends every query without one. */
export function withNamedStatements(pool: Pool): PostgresPool {
  return {
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]): unknown =>
        client.query({ name: namesBySql.get(text), text, values });
      return { query, release: client.release } as PostgresPoolClient;
    },
    end: () => pool.end(),
  };
}
