import type { PullResponse } from '../../protocol/api';
import { prepareSyncReset } from '../database/accountLink';
import { selectEntriesDeletedBy } from '../database/deletedEntries';
import type { Transaction } from '../database/localDatabase';
import {
  buildSyncedWriteStatement,
  selectIdsWithUnsentContent,
  selectStoredRecords,
} from '../database/pulledRecords';
import { buildLocalWriteStatements } from '../database/recordSql';
import {
  buildCursorStatement,
  buildEpochStatement,
  selectSyncCursor,
} from '../database/syncCursors';
import { prepareAcknowledgement } from '../database/unsentRecords';
import type { RunQuery } from '../platform/services';
import { createRecordSet, createRestoredRecord } from '../records/factories';
import { formatTimestamp } from '../records/timestamps';
import type {
  AnyRecord,
  Collection,
  Entry,
  RecordSet,
  RecordTypes,
} from '../records/types';
import { createNextVersion } from './buildLocalWrite';
import { resolvePulledRecords, type LocalState } from './resolvePulledRecords';
import type { SyncContext } from './syncContext';

/** Equal for two versions of a bullet or photo that put the same content in the same container. */
function getContentKey(record: AnyRecord | undefined): string | null {
  if (!record || record.deleted || 'title' in record) {
    return null;
  }
  return 'text' in record ? record.entryId + record.text : record.bulletId;
}

/** An entry returns if this device deleted it without having seen some of `received`. */
async function listRestoredEntries(
  context: SyncContext,
  runQuery: RunQuery,
  received: AnyRecord[],
  { deviceId, storedRecords }: LocalState<AnyRecord>,
): Promise<Entry[]> {
  const entryIds = new Set<string>();
  const bulletIds = new Set<string>();
  for (const record of received) {
    const local = storedRecords.get(record.id)?.record;
    if (record.deleted || getContentKey(record) === getContentKey(local)) {
      continue;
    }
    if ('entryId' in record) {
      entryIds.add(record.entryId);
    } else if ('bulletId' in record) {
      bulletIds.add(record.bulletId);
    }
  }
  const entries = await selectEntriesDeletedBy(runQuery, deviceId, {
    entryIds,
    bulletIds,
  });
  return entries.map(entry =>
    createNextVersion(context, createRestoredRecord(entry)),
  );
}

/** A page, its merges and its cursor commit together. */
async function preparePageWrite<Name extends Collection>(
  context: SyncContext,
  runQuery: RunQuery,
  collection: Name,
  { records, cursor, syncEpoch }: PullResponse<Name>,
): Promise<Transaction> {
  const ids = records.map(({ id }) => id);
  const deletedIds = records
    .filter(({ deleted }) => deleted)
    .map(({ id }) => id);
  const localState = {
    deviceId: context.database.getDeviceId(),
    storedRecords: await selectStoredRecords(runQuery, collection, ids),
    idsWithUnsentContent: await selectIdsWithUnsentContent(
      runQuery,
      collection,
      deletedIds,
    ),
  };
  const { acknowledged, received, merged, conflictBullets } =
    resolvePulledRecords(collection, records, localState);
  const restoredEntries = await listRestoredEntries(
    context,
    runQuery,
    received,
    localState,
  );

  function addDerivedRecords(pageRecords: RecordTypes[Name][]): RecordSet {
    const recordSet = createRecordSet({
      entries: [...restoredEntries],
      bullets: [...conflictBullets],
    });
    recordSet[collection].push(...pageRecords);
    return recordSet;
  }

  const syncedAt = formatTimestamp(context.services.getCurrentTime());
  const mergedById = new Map(merged.map(record => [record.id, record]));
  return {
    statements: [
      ...(await prepareAcknowledgement(
        runQuery,
        collection,
        acknowledged,
        syncedAt,
      )),
      buildSyncedWriteStatement(collection, received, syncedAt),
      // Writing over a synced row makes it the base record of the merged version.
      ...buildLocalWriteStatements(addDerivedRecords(merged)),
      buildCursorStatement(collection, cursor),
      buildEpochStatement(syncEpoch),
    ],
    records: addDerivedRecords(
      received.map(record => mergedById.get(record.id) ?? record),
    ),
  };
}

/** Resolves to `reset` when the server was restored from a backup, and the sync must start again. */
export async function pullCollection(
  context: SyncContext,
  collection: Collection,
): Promise<'complete' | 'reset'> {
  const { api, database } = context;
  let hasMore = true;
  while (hasMore) {
    const { lastPulledAt, syncEpoch } = await database.runRead(runQuery =>
      selectSyncCursor(runQuery, collection),
    );
    const page = await api.pullRecords(collection, lastPulledAt);
    if (syncEpoch !== null && syncEpoch !== page.syncEpoch) {
      await database.runTransaction('sync', prepareSyncReset);
      return 'reset';
    }
    if (page.records.length > 0 || syncEpoch === null) {
      await database.runTransaction('sync', runQuery =>
        preparePageWrite(context, runQuery, collection, page),
      );
      context.onRecordsTransferred(page.records.length);
    }
    hasMore = page.hasMore;
  }
  return 'complete';
}
