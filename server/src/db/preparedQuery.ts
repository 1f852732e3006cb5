import { DEFAULT_PAGE_SIZE } from '@reading-habit/core/limits';
import { sql, type Compilable, type CompiledQuery, type RawBuilder } from 'kysely';
import type { Db } from './database';
import { inlineNumbersPlugin } from './inlineNumbers';
import { registerStatement } from './namedStatements';

const DEFAULT_ROW_LIMIT = DEFAULT_PAGE_SIZE + 1;

class Placeholder {
  constructor(readonly parameterName: string | symbol) {}
}

/** For `prepareQuery` only. It binds `values` as one parameter, so one statement fits any length. */
export function isInList(db: Db, column: string, values: unknown[]): RawBuilder<boolean> {
  return db.engine === 'postgres'
    ? sql`${sql.ref(column)} = any(${values})`
    : sql`${sql.ref(column)} in (select value from json_each(${values}))`;
}

function toBindable(db: Db, value: unknown): unknown {
  return db.engine === 'sqlite' && Array.isArray(value) ? JSON.stringify(value) : value;
}

/**
 * Compiles and plans a hot query once per engine, because that costs more than running it.
 * `buildQuery` receives placeholders, not values: it may bind them, but not inspect or spread them.
 *
 * Both engines plan a statement again on every run if its LIMIT is a parameter. So constant numbers
 * become literals, and a `rowLimit` of the default page size gets a statement of its own.
 */
export function prepareQuery<Params extends object, Row>(
  buildQuery: (db: Db, params: Params) => Compilable<Row>,
): (db: Db, params: Params) => Promise<Row[]> {
  const compiledVariants: Record<Db['engine'], Record<string, CompiledQuery<Row>>> = {
    sqlite: {},
    postgres: {},
  };

  function compileQuery(db: Db, isDefaultPage: boolean): CompiledQuery<Row> {
    const placeholders = new Proxy({} as Params, {
      get: (_target, name) =>
        isDefaultPage && name === 'rowLimit' ? DEFAULT_ROW_LIMIT : new Placeholder(name),
    });
    const inliningDb = Object.assign(db.withPlugin(inlineNumbersPlugin), { engine: db.engine });
    const compiled = buildQuery(inliningDb, placeholders).compile();
    if (db.engine === 'postgres') registerStatement(compiled.sql);
    return compiled;
  }

  return async (db, params) => {
    const isDefaultPage = 'rowLimit' in params && params.rowLimit === DEFAULT_ROW_LIMIT;
    const variant = isDefaultPage ? 'defaultPage' : 'general';
    const compiled = (compiledVariants[db.engine][variant] ??= compileQuery(db, isDefaultPage));
    const parameters = compiled.parameters.map((parameter) =>
      parameter instanceof Placeholder
        ? toBindable(db, params[parameter.parameterName as keyof Params])
        : parameter,
    );
    const { rows } = await db.executeQuery<Row>({ ...compiled, parameters });
    return rows;
  };
}
