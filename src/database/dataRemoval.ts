import { COLLECTIONS } from '../../protocol/records';
import type { RunQuery } from '../platform/services';
import type { Transaction } from './localDatabase';

/** Returns the database to its state at installation. */
export function buildDataRemoval(): Transaction {
  const tables = [
    'searchIndex',
    'entryPreferences',
    'syncCursors',
    'device',
    ...COLLECTIONS,
  ];
  return {
    statements: [
      ...tables.map(table => ({ sql: `DELETE FROM ${table}` })),
      { sql: 'INSERT INTO device DEFAULT VALUES' },
    ],
    // No record has a new version, but the subscribed lists must reload.
    records: {},
  };
}

/** Deleted rows stay readable in free pages and in the write-ahead log until this runs. */
export async function compactDatabase(runQuery: RunQuery): Promise<void> {
  await runQuery('VACUUM');
  await runQuery('PRAGMA wal_checkpoint(TRUNCATE)');
}
