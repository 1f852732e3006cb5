import type { Compilable, CompiledQuery } from 'kysely';
import type { DatabaseEngine, Db } from './database';

class Placeholder {
  constructor(readonly parameterName: string | symbol) {}
}

/**
 * Compiles a hot query once per engine, because building it costs more than running it.
 * `buildQuery` receives placeholders, not values: it may bind them, but not inspect them.
 */
export function prepareQuery<Params extends object, Row>(
  buildQuery: (db: Db, params: Params) => Compilable<Row>,
): (db: Db, params: Params) => Promise<Row[]> {
  const placeholders = new Proxy({} as Params, { get: (_target, name) => new Placeholder(name) });
  const compiledByEngine: Partial<Record<DatabaseEngine, CompiledQuery<Row>>> = {};

  return async (db, params) => {
    const compiled = (compiledByEngine[db.engine] ??= buildQuery(db, placeholders).compile());
    const parameters = compiled.parameters.map((parameter) =>
      parameter instanceof Placeholder
        ? params[parameter.parameterName as keyof Params]
        : parameter,
    );
    const { rows } = await db.executeQuery<Row>({ ...compiled, parameters });
    return rows;
  };
}
