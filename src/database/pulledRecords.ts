import type { RunQuery, SqlStatement } from '../platform/services';
import type { Collection, RecordTypes } from '../records/types';
import {
  buildRecordExpression,
  buildUpsertSql,
  selectJsonValues,
  serializeRows,
} from './recordSql';
import { IS_UNSENT, TEXT_COLUMNS } from './unsentRecords';

export interface StoredRecord<Item> {
  record: Item;
  syncState: 'local' | 'pending' | 'synced';
  /** Null for a synced record, and for one that is not known to be on the server. */
  base: Item | null;
}

const HAS_UNSENT_PHOTO = `EXISTS (SELECT 1 FROM photos INDEXED BY photosByBullet
  WHERE bulletId = bullets.id AND photos.${IS_UNSENT} AND NOT photos.deleted)`;

const HAS_UNSENT_TEXT = `hasText AND bullets.${IS_UNSENT}
  AND (text IS NOT bullets.baseRecord ->> '$.text'
    OR entryId IS NOT bullets.baseRecord ->> '$.entryId')`;

const UNSENT_CONTENT_CONDITIONS: Record<Collection, string> = {
  entries: `EXISTS (SELECT 1 FROM bullets
    WHERE entryId = entries.id AND (${HAS_UNSENT_TEXT} OR ${HAS_UNSENT_PHOTO}))`,
  bullets: HAS_UNSENT_PHOTO,
  photos: 'false',
};

/**
 * Text that was changed, sent without an acknowledgement and then changed back equals
 * the base record's. It is compared with the sent text, so that it counts as an edit.
 */
function buildBaseExpression(collection: Collection): string {
  const text = TEXT_COLUMNS[collection];
  return text === null
    ? 'json(baseRecord)'
    : `json(iif(
        ${text} = baseRecord ->> '$.${text}' AND baseRecord ->> '$.sentText' IS NOT NULL,
        json_set(baseRecord, '$.${text}', baseRecord ->> '$.sentText'),
        baseRecord
      ))`;
}

export async function selectStoredRecords<Name extends Collection>(
  runQuery: RunQuery,
  collection: Name,
  ids: string[],
): Promise<Map<string, StoredRecord<RecordTypes[Name]>>> {
  const rows = await selectJsonValues<StoredRecord<RecordTypes[Name]>>(
    runQuery,
    `json_object('record', ${buildRecordExpression(collection)},
      'syncState', syncState, 'base', ${buildBaseExpression(collection)})`,
    `json_each(?) CROSS JOIN ${collection} ON ${collection}.id = value`,
    [JSON.stringify(ids)],
  );
  return new Map(rows.map(row => [row.record.id, row]));
}

/** Those of `ids` that are live and contain text or a photo that the server lacks. */
export async function selectIdsWithUnsentContent(
  runQuery: RunQuery,
  collection: Collection,
  ids: string[],
): Promise<Set<string>> {
  const rows = await runQuery<{ id: string }>(
    `SELECT id FROM ${collection} WHERE id IN (SELECT value FROM json_each(?))
     AND NOT deleted AND ${UNSENT_CONTENT_CONDITIONS[collection]}`,
    [JSON.stringify(ids)],
  );
  return new Set(rows.map(({ id }) => id));
}

/** Stores `records` as the server's versions. */
export function buildSyncedWriteStatement<Name extends Collection>(
  collection: Name,
  records: RecordTypes[Name][],
  syncedAt: string,
): SqlStatement {
  return {
    sql: buildUpsertSql(collection, {
      syncState: `'synced'`,
      syncedAt: '?2',
      baseRecord: 'NULL',
    }),
    parameters: [serializeRows(collection, records), syncedAt],
  };
}
