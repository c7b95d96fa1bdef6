import {
  NitroSQLite,
  open,
  type NitroSQLiteConnection,
} from 'react-native-nitro-sqlite';
import type { SqlConnection } from './services';

/** `location` is relative to the document directory. Android's backup rules name it too. */
const DATABASE_OPTIONS = { name: 'dotleaf.sqlite', location: 'database' };

// open throws for a database that is already open, and App can mount more than once.
let database: NitroSQLiteConnection | undefined;

function openDatabase(): NitroSQLiteConnection {
  try {
    return open(DATABASE_OPTIONS);
  } catch (error) {
    if (!String(error).includes('is already open')) {
      throw error;
    }
    // The native connection outlives a JavaScript reload.
    NitroSQLite.native.close(DATABASE_OPTIONS.name);
    return open(DATABASE_OPTIONS);
  }
}

function createSqlConnection(connection: NitroSQLiteConnection): SqlConnection {
  return {
    runQuery: async (sql, parameters) =>
      (await connection.executeAsync<never>(sql, parameters)).rows._array,
    executeBatch: async statements => {
      await connection.executeBatchAsync(
        statements.map(({ sql, parameters }) => ({
          query: sql,
          // executeBatchAsync skips a command whose params is an empty array.
          params: parameters?.length ? parameters : undefined,
        })),
      );
    },
  };
}

export function openSqlConnection(): Promise<SqlConnection> {
  return new Promise(resolve => {
    database ??= openDatabase();
    resolve(createSqlConnection(database));
  });
}
