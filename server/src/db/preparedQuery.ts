import { DEFAULT_PAGE_SIZE } from '@reading-habit/core/limits';
import {
  DeleteQueryNode,
  InsertQueryNode,
  sql,
  UpdateQueryNode,
  type Compilable,
  type RawBuilder,
  type RootOperationNode,
} from 'kysely';
import type { Db, Statement } from './database';
import { inlineNumbersPlugin } from './inlineNumbers';

const DEFAULT_ROW_LIMIT = DEFAULT_PAGE_SIZE + 1;

let statementCount = 0;

class Placeholder {
  constructor(readonly parameterName: string | symbol) {}
}

interface CompiledStatement extends Statement {
  /** Placeholders and constants. */
  parameters: readonly unknown[];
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

function hasResultRows(node: RootOperationNode): boolean {
  const isWrite = InsertQueryNode.is(node) || UpdateQueryNode.is(node) || DeleteQueryNode.is(node);
  return !isWrite || node.returning !== undefined;
}

/**
 * Compiles and plans a hot query once per engine, because that costs more than running it.
 * `buildQuery` receives placeholders, not values: it may bind them, but not inspect or spread them.
 *
 * Both engines plan a statement again on every run if its LIMIT is a parameter. So constant numbers
 * become literals, and a `rowLimit` of the default page size gets a statement of its own.
 *
 * On PostgreSQL, a write without RETURNING resolves before it has run. If it fails, the
 * transaction's next query or its commit throws the error.
 */
export function prepareQuery<Params extends object, Row>(
  buildQuery: (db: Db, params: Params) => Compilable<Row>,
): (db: Db, params: Params) => Promise<Row[]> {
  const variants: Record<Db['engine'], Record<string, CompiledStatement>> = {
    sqlite: {},
    postgres: {},
  };

  function compileStatement(db: Db, isDefaultPage: boolean): CompiledStatement {
    const placeholders = new Proxy({} as Params, {
      get: (_target, name) =>
        isDefaultPage && name === 'rowLimit' ? DEFAULT_ROW_LIMIT : new Placeholder(name),
    });
    const { engine, runStatement } = db;
    const inliningDb = Object.assign(db.withPlugin(inlineNumbersPlugin), { engine, runStatement });
    const compiled = buildQuery(inliningDb, placeholders).compile();
    return {
      name: `statement${statementCount++}`,
      sql: compiled.sql,
      returnsRows: hasResultRows(compiled.query),
      parameters: compiled.parameters,
    };
  }

  return (db, params) => {
    const isDefaultPage = 'rowLimit' in params && params.rowLimit === DEFAULT_ROW_LIMIT;
    const variant = isDefaultPage ? 'defaultPage' : 'general';
    const statement = (variants[db.engine][variant] ??= compileStatement(db, isDefaultPage));
    const parameters = statement.parameters.map((parameter) =>
      parameter instanceof Placeholder
        ? toBindable(db, params[parameter.parameterName as keyof Params])
        : parameter,
    );
    return db.runStatement(statement, parameters) as Promise<Row[]>;
  };
}
