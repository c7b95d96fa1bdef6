import type { RunQuery, SqlStatement } from '../platform/services';
import { selectAccountLink } from './accountLink';

/**
 * Removes the tombstones that synced before `cutoff`. A device that has never
 * signed in has no server to tell, so it counts from the delete.
 */
export async function prepareTombstoneRemoval(
  runQuery: RunQuery,
  cutoff: string,
): Promise<SqlStatement[]> {
  const { linkedUserId } = await selectAccountLink(runQuery);
  const isExpired =
    linkedUserId === null
      ? 'syncedAt IS NULL AND updatedAt < ?'
      : 'syncedAt < ?';
  return [
    `DELETE FROM photos WHERE deleted AND ${isExpired}`,
    // A deleted bullet is still shown while it has a photo.
    `DELETE FROM bullets WHERE purged AND ${isExpired}
     AND NOT EXISTS (SELECT 1 FROM photos WHERE bulletId = bullets.id AND NOT photos.deleted)`,
    `DELETE FROM entryPreferences
     WHERE entryId IN (SELECT id FROM entries WHERE purged AND ${isExpired})`,
    `DELETE FROM entries WHERE purged AND ${isExpired}`,
  ].map(sql => ({ sql, parameters: [cutoff] }));
}
