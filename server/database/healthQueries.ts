import type { Queryable } from './connection';

export async function checkConnection(database: Queryable): Promise<void> {
  await database.query('SELECT 1');
}
