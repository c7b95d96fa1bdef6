import type { SqlConnection } from '../platform/services';
import { CREATE_RECORD_TABLES } from './migrations/001-records';
import { CREATE_SEARCH_TABLES } from './migrations/002-search';
import { CREATE_SYNC_TABLES } from './migrations/003-sync';

/** Append only: `PRAGMA user_version` is the number of migrations that a database has had. */
const MIGRATIONS: string[][] = [
  CREATE_RECORD_TABLES,
  CREATE_SEARCH_TABLES,
  CREATE_SYNC_TABLES,
];

export class NewerDatabaseError extends Error {}

/** Applies the missing migrations in one transaction. */
export async function migrateDatabase(
  connection: SqlConnection,
): Promise<void> {
  const [row] = await connection.runQuery<{ user_version: number }>(
    'PRAGMA user_version',
  );
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new NewerDatabaseError(
      `user_version must be at most ${MIGRATIONS.length}, received ${version}`,
    );
  }
  if (version < MIGRATIONS.length) {
    const statements = [
      ...MIGRATIONS.slice(version).flat(),
      `PRAGMA user_version = ${MIGRATIONS.length}`,
    ];
    await connection.executeBatch(statements.map(sql => ({ sql })));
  }
}
