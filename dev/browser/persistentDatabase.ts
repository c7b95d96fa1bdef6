import { createStore, get, getMany, keys, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import type { SqlConnection, SqlStatement } from '../../src/platform/services';
import { createSqlJsConnection } from '../standIns/sqlConnection';

const SNAPSHOT_KEY = 'snapshot';

/**
 * IndexedDB holds a snapshot of the database from the last page load, and under numeric
 * keys each batch committed since then. A write therefore costs the same at any size.
 */
export async function openPersistentConnection(): Promise<SqlConnection> {
  const store = createStore('dotleaf-database', 'journal');
  const { Database } = await initSqlJs({ locateFile: () => wasmUrl });
  const database = new Database(await get<Uint8Array>(SNAPSHOT_KEY, store));
  const connection = createSqlJsConnection(database);

  const batchKeys = (await keys(store)).filter(key => key !== SNAPSHOT_KEY);
  for (const batch of await getMany<SqlStatement[]>(batchKeys, store)) {
    await connection.executeBatch(batch!);
  }
  await store('readwrite', objectStore => {
    objectStore.clear();
    objectStore.put(database.export(), SNAPSHOT_KEY);
  });

  let batchCount = 0;
  return {
    runQuery: connection.runQuery,
    executeBatch: async statements => {
      await connection.executeBatch(statements);
      batchCount += 1;
      await set(batchCount, statements, store);
    },
  };
}
