import type { PushedRecord } from '../../protocol/api';
import {
  MAX_PAGE_RECORD_COUNT,
  TARGET_PAGE_BYTES,
} from '../../protocol/limits';
import type { SyncedRecordTypes } from '../../protocol/records';
import type { RunQuery, SqlStatement } from '../platform/services';
import type { Collection } from '../records/types';
import { NEEDS_UPLOAD } from './photoTransfers';
import { buildPushedRecordExpression, selectJsonValues } from './recordSql';

/** An SQL condition for the rows whose `syncState` is `local` or `pending`. */
export const IS_UNSENT = 'syncedAt IS NULL';

const PUSH_CONDITIONS: Record<Collection, string> = {
  entries: IS_UNSENT,
  bullets: IS_UNSENT,
  photos: `${IS_UNSENT} AND NOT (${NEEDS_UPLOAD})`,
};

export const TEXT_COLUMNS = { entries: 'title', bullets: 'text', photos: null };

/** The approximate size of a record's JSON without its text. */
const RECORD_OVERHEAD_BYTES = 350;

export interface UnsentPage {
  records: PushedRecord[];
  /** The value of `afterRowId` for the next page. */
  lastRowId: number;
  /** To commit before the page is sent. */
  statements: SqlStatement[];
}

export interface UnsentCounts {
  changeCount: number;
  photoCount: number;
}

async function selectLastRowIdOfPage(
  runQuery: RunQuery,
  collection: Collection,
  afterRowId: number,
): Promise<number | null> {
  const text = TEXT_COLUMNS[collection] ?? `''`;
  const rows = await selectJsonValues<[rowId: number, textBytes: number]>(
    runQuery,
    `json_array(rowid, octet_length(${text}))`,
    `${collection} WHERE ${PUSH_CONDITIONS[collection]} AND rowid > ?
     ORDER BY rowid LIMIT ?`,
    [afterRowId, MAX_PAGE_RECORD_COUNT],
  );
  let pageBytes = 0;
  for (const [rowId, textBytes] of rows) {
    pageBytes += RECORD_OVERHEAD_BYTES + textBytes;
    if (pageBytes >= TARGET_PAGE_BYTES) {
      return rowId;
    }
  }
  return rows.at(-1)?.[0] ?? null;
}

/** Null when no record after `afterRowId` is ready to be pushed. */
export async function selectUnsentPage(
  runQuery: RunQuery,
  collection: Collection,
  afterRowId: number,
): Promise<UnsentPage | null> {
  const lastRowId = await selectLastRowIdOfPage(
    runQuery,
    collection,
    afterRowId,
  );
  if (lastRowId === null) {
    return null;
  }
  const isInPage = `${PUSH_CONDITIONS[collection]} AND rowid > ? AND rowid <= ?`;
  const parameters = [afterRowId, lastRowId];
  const records = await selectJsonValues<PushedRecord>(
    runQuery,
    buildPushedRecordExpression(collection),
    `${collection} WHERE ${isInPage}`,
    parameters,
  );
  const text = TEXT_COLUMNS[collection];
  if (text === null) {
    return { records, lastRowId, statements: [] };
  }
  // If the response is lost, the server holds either the base record's text or sentText.
  const sql = `UPDATE ${collection}
    SET baseRecord = json_set(baseRecord, '$.sentText', ${text})
    WHERE ${isInPage} AND ${text} <> baseRecord ->> '$.${text}'`;
  return { records, lastRowId, statements: [{ sql, parameters }] };
}

/**
 * Notes that the server holds `records`. A row at the same version becomes synced.
 * A row that has been edited since stays unsent, with the record as its base.
 */
export async function prepareAcknowledgement(
  runQuery: RunQuery,
  collection: Collection,
  records: SyncedRecordTypes[Collection][],
  syncedAt: string,
): Promise<SqlStatement[]> {
  if (records.length === 0) {
    return [];
  }
  const rows = await selectJsonValues<
    [recordIndex: number, rowId: number, updatedAt: string]
  >(
    runQuery,
    'json_array(key, stored.rowid, updatedAt)',
    `json_each(?) CROSS JOIN ${collection} AS stored ON stored.id = value`,
    [JSON.stringify(records.map(({ id }) => id))],
  );
  const syncedRowIds: number[] = [];
  const statements: SqlStatement[] = [];
  for (const [recordIndex, rowId, updatedAt] of rows) {
    const record = records[recordIndex];
    if (record?.updatedAt === updatedAt) {
      syncedRowIds.push(rowId);
    } else {
      statements.push({
        sql: `UPDATE ${collection} SET baseRecord = ? WHERE rowid = ?`,
        parameters: [JSON.stringify(record), rowId],
      });
    }
  }
  statements.push({
    sql: `UPDATE ${collection} SET syncState = 'synced', baseRecord = NULL, syncedAt = ?
      WHERE rowid IN (SELECT value FROM json_each(?))`,
    parameters: [syncedAt, JSON.stringify(syncedRowIds)],
  });
  return statements;
}

/** Editing a bullet also writes its entry, which does not count as another change. */
export async function selectUnsentCounts(
  runQuery: RunQuery,
): Promise<UnsentCounts> {
  const [counts] = await runQuery<UnsentCounts>(
    `SELECT
       (SELECT count(*) FROM bullets WHERE ${IS_UNSENT})
       + (SELECT count(*) FROM photos WHERE ${PUSH_CONDITIONS.photos})
       + (SELECT count(*) FROM entries WHERE ${IS_UNSENT}
          AND id NOT IN (SELECT entryId FROM bullets WHERE ${IS_UNSENT})) AS changeCount,
       (SELECT count(*) FROM photos WHERE ${NEEDS_UPLOAD}) AS photoCount`,
  );
  return counts!;
}
