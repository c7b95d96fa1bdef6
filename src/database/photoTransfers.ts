import type { RunQuery } from '../platform/services';
import type { Photo } from '../records/types';
import type { Transaction } from './localDatabase';
import { selectRecords } from './recordSql';

// These two conditions repeat those of the partial indexes, so that SQLite uses them.
export const NEEDS_UPLOAD = `uploadState <> 'done' AND localUri IS NOT NULL AND NOT deleted`;
const NEEDS_DOWNLOAD =
  'localUri IS NULL AND remoteKey IS NOT NULL AND NOT deleted';

export interface PhotoUpload {
  id: string;
  localUri: string;
}

/**
 * Includes an upload that a restart left in the state `uploading`. None starts before
 * `syncEpoch` is known, because a server restore that lost the file would go unnoticed.
 */
export async function selectNextUpload(
  runQuery: RunQuery,
  excludedIds: string[],
): Promise<PhotoUpload | undefined> {
  const [upload] = await runQuery<PhotoUpload>(
    `SELECT id, localUri FROM photos
     WHERE ${NEEDS_UPLOAD} AND uploadState IN ('none', 'queued', 'uploading')
     AND (SELECT syncEpoch FROM device) IS NOT NULL
     AND id NOT IN (SELECT value FROM json_each(?)) LIMIT 1`,
    [JSON.stringify(excludedIds)],
  );
  return upload;
}

export function selectFailedUploads(runQuery: RunQuery): Promise<Photo[]> {
  return selectRecords(
    runQuery,
    'photos',
    `WHERE ${NEEDS_UPLOAD} AND uploadState = 'failed'`,
  );
}

export function selectPhotosWithFiles(runQuery: RunQuery): Promise<Photo[]> {
  return selectRecords(runQuery, 'photos', 'WHERE localUri IS NOT NULL');
}

/** Each missing file's `remoteKey` by photo id, most recently updated first. */
export async function selectDownloads(
  runQuery: RunQuery,
): Promise<Map<string, string>> {
  const rows = await runQuery<{ id: string; remoteKey: string }>(
    `SELECT id, remoteKey FROM photos WHERE ${NEEDS_DOWNLOAD} ORDER BY updatedAt DESC`,
  );
  return new Map(rows.map(({ id, remoteKey }) => [id, remoteKey]));
}

/** Stores `localUri` and `uploadState`, which need no push. */
export function buildPhotoFileStateWrite(photos: Photo[]): Transaction {
  return {
    statements: photos.map(({ id, localUri, uploadState }) => ({
      sql: 'UPDATE photos SET localUri = ?, uploadState = ? WHERE id = ?',
      parameters: [localUri, uploadState, id],
    })),
    records: { photos },
  };
}

export function buildQueuedUploadsWrite(photos: Photo[]): Transaction {
  return buildPhotoFileStateWrite(
    photos.map(photo => ({ ...photo, uploadState: 'queued' })),
  );
}
