import type Sqlite from 'better-sqlite3';
import type { Statement, StatementRunner } from './database';

type Row = Record<string, unknown>;
type PreparedStatement = (parameters: unknown[]) => Row[];

function prepareStatement(connection: Sqlite.Database, sql: string): PreparedStatement {
  const statement = connection.prepare<unknown[], unknown[]>(sql);
  if (!statement.reader) {
    return (parameters) => {
      statement.run(...parameters);
      return [];
    };
  }

  const columnNames = statement.columns().map(({ name }) => name);
  function toRow(values: unknown[]): Row {
    const row: Row = {};
    columnNames.forEach((name, index) => (row[name] = values[index]));
    return row;
  }
  // JavaScript builds an object faster than better-sqlite3 does through V8's API.
  statement.raw();
  return (parameters) => statement.all(...parameters).map(toRow);
}

export function createStatementRunner(connection: Sqlite.Database): StatementRunner {
  // Bounded by the number of `prepareQuery` calls in the source.
  const preparedStatements = new Map<Statement, PreparedStatement>();
  return async (statement, parameters) => {
    let runPrepared = preparedStatements.get(statement);
    if (!runPrepared) {
      runPrepared = prepareStatement(connection, statement.sql);
      preparedStatements.set(statement, runPrepared);
    }
    return runPrepared(parameters);
  };
}
