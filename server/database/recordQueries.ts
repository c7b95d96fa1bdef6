import assert from 'node:assert';
import { escapeIdentifier } from 'pg';
import type { PullResponse, PushResponse } from '../../protocol/api';
import {
  MAX_PAGE_RECORD_COUNT,
  TARGET_PAGE_BYTES,
} from '../../protocol/limits';
import type { PullRequest, PushRequest } from '../../protocol/requests';
import type { Queryable } from './connection';

interface PageRow {
  /** A JSON array. */
  recordsJson: string;
  /** Null for an empty page. */
  lastServerUpdatedAt: Date | null;
  hasMore: boolean;
  syncEpoch: string;
}

/** The first and last value of server_updated_at that one push reserved. */
interface Reservation {
  startTime: Date;
  endTime: Date;
}

/**
 * Returns one row for each accepted record.
 *
 * `reservation` takes one millisecond for each record from the user's clock. It locks the
 * user's row until the commit, so pushes become visible in server_updated_at order and a pull
 * cursor cannot pass an uncommitted record.
 */
function upsertRecords(
  database: Queryable,
  ownerId: string,
  { collection, records }: PushRequest,
): Promise<(Reservation & { id: string })[]> {
  const baseUpdatedAtById: Record<string, string | null | undefined> = {};
  const pushedRows = records.map(({ baseUpdatedAt, ...record }, index) => {
    baseUpdatedAtById[record.id] = baseUpdatedAt;
    return {
      index,
      id: record.id,
      updated_at: record.updatedAt,
      record_json: JSON.stringify(record),
    };
  });

  return database.query(
    `WITH reservation AS (
       UPDATE users
       SET last_server_updated_at = greatest(now(), last_server_updated_at) + $2 * interval '1 ms'
       WHERE id = $1
       RETURNING last_server_updated_at - ($2 - 1) * interval '1 ms' AS start_time,
         last_server_updated_at AS end_time
     )
     INSERT INTO ${escapeIdentifier(collection)} AS stored
       (owner_id, id, updated_at, record_json, server_updated_at)
     SELECT $1, id, updated_at, record_json, start_time + index * interval '1 ms'
     FROM reservation,
       json_to_recordset($3) AS pushed (index integer, id uuid, updated_at text, record_json text)
     ON CONFLICT (owner_id, id) DO UPDATE
     SET updated_at = excluded.updated_at,
       record_json = excluded.record_json,
       -- An identical record is acknowledged, but is not pulled again.
       server_updated_at = CASE WHEN stored.record_json = excluded.record_json
         THEN stored.server_updated_at ELSE excluded.server_updated_at END
     WHERE stored.record_json = excluded.record_json
       OR (excluded.updated_at > stored.updated_at
         AND (NOT $4::jsonb ? stored.id::text OR $4::jsonb ->> stored.id::text = stored.updated_at))
     RETURNING id,
       (SELECT start_time FROM reservation) AS "startTime",
       (SELECT end_time FROM reservation) AS "endTime"`,
    // JSON.stringify omits the ids whose baseUpdatedAt is undefined.
    [
      ownerId,
      records.length,
      JSON.stringify(pushedRows),
      JSON.stringify(baseUpdatedAtById),
    ],
  );
}

export async function storePushedRecords(
  database: Queryable,
  ownerId: string,
  request: PushRequest,
): Promise<PushResponse> {
  const { collection, since } = request;
  const acceptedRows = await upsertRecords(database, ownerId, request);
  const acceptedIds = acceptedRows.map(row => row.id);
  const [reservation] = acceptedRows;
  if (!reservation || since === undefined) {
    return { acceptedIds };
  }
  // The upsert's snapshot can be older than its lock. A new statement sees every earlier push.
  const unpulledRows = await database.query(
    `SELECT 1 FROM ${escapeIdentifier(collection)}
     WHERE owner_id = $1 AND server_updated_at > $2 AND server_updated_at < $3
     ORDER BY server_updated_at LIMIT 1`,
    [ownerId, new Date(since ?? 0), reservation.startTime],
  );
  return unpulledRows.length > 0
    ? { acceptedIds }
    : { acceptedIds, cursor: reservation.endTime.toISOString() };
}

export async function selectRecordPage(
  database: Queryable,
  ownerId: string,
  { collection, since }: PullRequest,
): Promise<PullResponse> {
  const [page] = await database.query<PageRow>(
    `WITH candidates AS (
       SELECT record_json, server_updated_at,
         row_number() OVER pull_order <= $3
           AND sum(octet_length(record_json)) OVER pull_order - octet_length(record_json) < $4
           AS is_in_page
       FROM ${escapeIdentifier(collection)}
       WHERE owner_id = $1 AND server_updated_at > $2
       WINDOW pull_order AS (ORDER BY server_updated_at ROWS UNBOUNDED PRECEDING)
       ORDER BY server_updated_at
       LIMIT $3 + 1
     )
     SELECT
       concat('[', string_agg(record_json, ',' ORDER BY server_updated_at) FILTER (WHERE is_in_page), ']')
         AS "recordsJson",
       max(server_updated_at) FILTER (WHERE is_in_page) AS "lastServerUpdatedAt",
       count(*) FILTER (WHERE NOT is_in_page) > 0 AS "hasMore",
       (SELECT sync_epoch FROM server_state) AS "syncEpoch"
     FROM candidates`,
    [ownerId, new Date(since ?? 0), MAX_PAGE_RECORD_COUNT, TARGET_PAGE_BYTES],
  );
  assert(page, 'an aggregate query must return one row');
  return {
    records: JSON.parse(page.recordsJson) as PullResponse['records'],
    cursor: page.lastServerUpdatedAt?.toISOString() ?? since,
    hasMore: page.hasMore,
    syncEpoch: page.syncEpoch,
  };
}
