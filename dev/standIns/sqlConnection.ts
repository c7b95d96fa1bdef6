import type { Database } from 'sql.js';
import type {
  SqlConnection,
  SqlStatement,
  SqlValue,
} from '../../src/platform/services';

function convertParameter(
  value: SqlValue | undefined,
  index: number,
): SqlValue {
  if (value === undefined) {
    throw new Error(`parameters[${index}] must not be undefined`);
  }
  return typeof value === 'string' ? (value.split('\0', 1)[0] ?? '') : value;
}

/**
 * Real SQLite, as strict as react-native-nitro-sqlite: only the first statement of a string
 * runs, an undefined parameter and an empty batch throw, and a NUL character ends a string.
 */
export function createSqlJsConnection(database: Database): SqlConnection {
  function runStatement<Row>({ sql, parameters = [] }: SqlStatement): Row[] {
    const statement = database.prepare(sql);
    try {
      statement.bind(parameters.map(convertParameter));
      const rows: Row[] = [];
      while (statement.step()) {
        rows.push(statement.getAsObject() as Row);
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  function runBatch(statements: SqlStatement[]): void {
    if (statements.length === 0) {
      throw new Error('statements.length must be at least 1, received 0');
    }
    database.run('BEGIN EXCLUSIVE');
    try {
      statements.forEach(runStatement);
      database.run('COMMIT');
    } catch (error) {
      database.run('ROLLBACK');
      throw error;
    }
  }

  return {
    runQuery: (sql, parameters) =>
      Promise.resolve().then(() => runStatement({ sql, parameters })),
    executeBatch: statements => Promise.resolve(statements).then(runBatch),
  };
}
