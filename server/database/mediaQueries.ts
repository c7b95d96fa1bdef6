import { TOMBSTONE_RETENTION_DAYS } from '../../protocol/limits';
import type { MediaFileKey } from '../mediaStore';
import type { Queryable } from './connection';

export async function upsertMediaFile(
  database: Queryable,
  { ownerId, remoteKey }: MediaFileKey,
): Promise<void> {
  await database.query(
    `INSERT INTO media_files (owner_id, remote_key) VALUES ($1, $2)
     ON CONFLICT (owner_id, remote_key) DO UPDATE SET uploaded_at = now()`,
    [ownerId, remoteKey],
  );
}

/**
 * Deletes the rows of files whose every photo record is a tombstone past its retention.
 * A file with no record stays, because its device may push the record months after the upload.
 */
export function deleteExpiredMediaFiles(
  database: Queryable,
): Promise<MediaFileKey[]> {
  return database.query<MediaFileKey>(
    `DELETE FROM media_files
     WHERE uploaded_at < now() - make_interval(days => $1)
       AND (owner_id, remote_key) IN (
         -- A tombstone may have lost its remoteKey, which was the photo's id.
         SELECT owner_id, coalesce(remote_key, id) AS file_key FROM photos
         GROUP BY owner_id, file_key
         HAVING bool_and(deleted AND server_updated_at < now() - make_interval(days => $1))
       )
     RETURNING owner_id AS "ownerId", remote_key AS "remoteKey"`,
    [TOMBSTONE_RETENTION_DAYS],
  );
}

/** Deletes the rows of deleted accounts, and returns those accounts' ids. */
export async function deleteOwnerlessMediaFiles(
  database: Queryable,
): Promise<Set<string>> {
  const rows = await database.query<{ ownerId: string }>(
    `DELETE FROM media_files
     WHERE NOT EXISTS (SELECT FROM users WHERE users.id = owner_id)
     RETURNING owner_id AS "ownerId"`,
  );
  return new Set(rows.map(row => row.ownerId));
}
