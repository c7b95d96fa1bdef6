import { connectToDatabase } from '../../dev/developmentDatabase';
import type { TestDatabase } from './testDatabase';
import { waitUntil } from './waitUntil';

/** Blocks writes to `table` until `release`, which holds a request at a known point. */
export async function lockTable(database: TestDatabase, table: string) {
  const client = await connectToDatabase(database.url);
  await client.query(`BEGIN; LOCK TABLE ${table} IN EXCLUSIVE MODE`);

  return {
    /** Returns the pid of the PostgreSQL backend that waits for the lock. */
    waitForBlockedBackend: () =>
      waitUntil<number>(`a query waits for ${table}`, async () => {
        const { rows } = await client.query(
          'SELECT pid FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))',
        );
        return rows[0]?.pid;
      }),
    release: () => client.end(),
  };
}
