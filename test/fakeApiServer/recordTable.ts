import type { PullResponse, PushResponse } from '../../protocol/api';
import {
  MAX_PAGE_RECORD_COUNT,
  TARGET_PAGE_BYTES,
} from '../../protocol/limits';
import type { Collection, SyncedRecordTypes } from '../../protocol/records';
import { findPartitionIndex } from '../../src/utils/findPartitionIndex';
import type { PushRequest } from '../../protocol/requests';

interface StoredVersion {
  readonly record: SyncedRecordTypes[Collection];
  readonly json: string;
  readonly serverUpdatedAtMs: number;
}

/** One collection of one account. */
export interface RecordTable {
  currentVersions: Map<string, StoredVersion>;
  /** Every accepted version, superseded ones included, ordered by `serverUpdatedAtMs`. */
  versionLog: StoredVersion[];
}

/** Returns an empty table, or an independent copy of `source`. */
export function createRecordTable(source?: RecordTable): RecordTable {
  return {
    currentVersions: new Map(source?.currentVersions),
    versionLog: source?.versionLog.slice() ?? [],
  };
}

export function pushRecords(
  { currentVersions, versionLog }: RecordTable,
  { records, since }: PushRequest,
  timeMs: number,
): PushResponse {
  const getLatestTimeMs = () => versionLog.at(-1)?.serverUpdatedAtMs ?? 0;
  const hasPulledAll =
    since !== undefined && new Date(since ?? 0).getTime() >= getLatestTimeMs();
  const acceptedIds: string[] = [];
  for (const { baseUpdatedAt, ...record } of records) {
    const json = JSON.stringify(record);
    const stored = currentVersions.get(record.id);
    const isNextVersion =
      stored === undefined ||
      (record.updatedAt > stored.record.updatedAt &&
        (baseUpdatedAt === undefined ||
          baseUpdatedAt === stored.record.updatedAt));

    if (isNextVersion) {
      const serverUpdatedAtMs = Math.max(
        Math.floor(timeMs),
        getLatestTimeMs() + 1,
      );
      const version = { record, json, serverUpdatedAtMs };
      currentVersions.set(record.id, version);
      versionLog.push(version);
    }
    if (isNextVersion || stored.json === json) {
      acceptedIds.push(record.id);
    }
  }
  return hasPulledAll && acceptedIds.length > 0
    ? { acceptedIds, cursor: new Date(getLatestTimeMs()).toISOString() }
    : { acceptedIds };
}

/** The index of the first version later than `sinceMs`. */
function findStartIndex(versionLog: StoredVersion[], sinceMs: number): number {
  return findPartitionIndex(
    versionLog.length,
    index => versionLog[index]!.serverUpdatedAtMs <= sinceMs,
  );
}

export function pullRecords(
  { currentVersions, versionLog }: RecordTable,
  since: string | null,
): Omit<PullResponse, 'syncEpoch'> {
  const page: StoredVersion[] = [];
  let pageBytes = 0;
  let index =
    since === null ? 0 : findStartIndex(versionLog, Date.parse(since));

  while (
    index < versionLog.length &&
    page.length < MAX_PAGE_RECORD_COUNT &&
    pageBytes < TARGET_PAGE_BYTES
  ) {
    const version = versionLog[index]!;
    if (currentVersions.get(version.record.id) === version) {
      page.push(version);
      pageBytes += Buffer.byteLength(version.json);
    }
    index += 1;
  }

  const lastVersion = page.at(-1);
  return {
    records: page.map(version => version.record),
    cursor: lastVersion
      ? new Date(lastVersion.serverUpdatedAtMs).toISOString()
      : since,
    // The log's last version is never superseded, so any remainder holds a record.
    hasMore: index < versionLog.length,
  };
}
