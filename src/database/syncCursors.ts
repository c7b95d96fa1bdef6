import type { RunQuery, SqlStatement } from '../platform/services';
import type { Collection } from '../records/types';

/** Both fields are null before the first pull. */
export interface SyncCursor {
  lastPulledAt: string | null;
  syncEpoch: string | null;
}

export async function selectSyncCursor(
  runQuery: RunQuery,
  collection: Collection,
): Promise<SyncCursor> {
  const [cursor] = await runQuery<SyncCursor>(
    'SELECT lastPulledAt, syncEpoch FROM device LEFT JOIN syncCursors ON collection = ?',
    [collection],
  );
  return cursor!;
}

/** A null `lastPulledAt` makes the next pull start from the beginning. */
export function buildCursorStatement(
  collection: Collection,
  lastPulledAt: string | null,
): SqlStatement {
  return {
    sql: 'INSERT OR REPLACE INTO syncCursors (collection, lastPulledAt) VALUES (?, ?)',
    parameters: [collection, lastPulledAt],
  };
}

export function buildEpochStatement(syncEpoch: string | null): SqlStatement {
  return { sql: 'UPDATE device SET syncEpoch = ?', parameters: [syncEpoch] };
}
