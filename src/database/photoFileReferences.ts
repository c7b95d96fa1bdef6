import type { RunQuery } from '../platform/services';
import type { Photo } from '../records/types';
import type { Transaction } from './localDatabase';
import { selectRecords } from './recordSql';

/** Includes the photos of a deleted entry, which stay live until the entry is purged. */
export async function selectLiveLocalUris(
  runQuery: RunQuery,
): Promise<string[]> {
  const [row] = await runQuery<{ localUris: string }>(
    `SELECT json_group_array(localUri) AS localUris
     FROM photos WHERE NOT deleted AND localUri IS NOT NULL`,
  );
  return JSON.parse(row!.localUris) as string[];
}

export function selectTombstonesWithFiles(
  runQuery: RunQuery,
): Promise<Photo[]> {
  return selectRecords(
    runQuery,
    'photos',
    'WHERE deleted AND localUri IS NOT NULL',
  );
}

/** `localUri` is not synced, so `updatedAt` and `syncState` stay as they are. */
export function buildClearLocalUrisTransaction(photos: Photo[]): Transaction {
  const statement = {
    sql: 'UPDATE photos SET localUri = NULL WHERE id IN (SELECT value FROM json_each(?))',
    parameters: [JSON.stringify(photos.map(({ id }) => id))],
  };
  return {
    statements: photos.length > 0 ? [statement] : [],
    records: { photos: photos.map(photo => ({ ...photo, localUri: null })) },
  };
}
