import type { RunQuery } from '../platform/services';
import type { Entry } from '../records/types';
import {
  ENTRY_HAS_CONTENT,
  selectEntrySummaries,
  type EntrySummary,
  type PageRange,
} from './entrySummaries';
import { selectRecords } from './recordSql';

const IS_RESTORABLE = 'deleted = 1 AND NOT purged';

/** The entries of Recently deleted, most recently deleted first. */
export function selectDeletedPage(
  runQuery: RunQuery,
  { after, limit }: PageRange<EntrySummary>,
): Promise<EntrySummary[]> {
  return selectEntrySummaries(
    runQuery,
    `WHERE ${IS_RESTORABLE} AND ${ENTRY_HAS_CONTENT}
       AND (?1 IS NULL OR (updatedAt, id) < (?1, ?2))
     ORDER BY updatedAt DESC, id DESC LIMIT ?3`,
    [after?.updatedAt ?? null, after?.id ?? null, limit],
  );
}

/**
 * One entry that `deviceId` deleted before `cutoff` and has not purged. None after a
 * sign-out, because the linked account may hold an edit that restores the entry.
 */
export async function selectExpiredEntryId(
  runQuery: RunQuery,
  deviceId: string,
  cutoff: string,
): Promise<string | undefined> {
  const [row] = await runQuery<{ id: string }>(
    `SELECT id FROM entries WHERE ${IS_RESTORABLE} AND deviceId = ? AND updatedAt < ?
     AND (SELECT ownerId IS linkedUserId FROM device) LIMIT 1`,
    [deviceId, cutoff],
  );
  return row?.id;
}

/** The entries that `deviceId` deleted, among `entryIds` and the entries of `bulletIds`. */
export function selectEntriesDeletedBy(
  runQuery: RunQuery,
  deviceId: string,
  { entryIds, bulletIds }: Record<'entryIds' | 'bulletIds', Set<string>>,
): Promise<Entry[]> {
  return selectRecords(
    runQuery,
    'entries',
    `WHERE deleted AND deviceId = ? AND id IN (
       SELECT value FROM json_each(?) UNION ALL
       SELECT entryId FROM json_each(?) CROSS JOIN bullets ON bullets.id = value
     )`,
    [deviceId, JSON.stringify([...entryIds]), JSON.stringify([...bulletIds])],
  );
}

/**
 * Purged entries that still hold text or a photo. Another device's purge counts
 * only if it synced before `cutoff`, because its bullets' tombstones arrive later.
 */
export function selectPurgedEntriesWithContent(
  runQuery: RunQuery,
  deviceId: string,
  cutoff: string,
): Promise<Entry[]> {
  return selectRecords(
    runQuery,
    'entries',
    `WHERE deleted = 1 AND purged AND (deviceId = ? OR syncedAt < ?) AND ${ENTRY_HAS_CONTENT}`,
    [deviceId, cutoff],
  );
}
