import { HttpStatusCode } from 'axios';
import type { PushedRecord, PushResponse } from '../../protocol/api';
import { RECORD_SCHEMAS } from '../../protocol/records';
import { getErrorResponse, getErrorStatus } from '../api/httpClient';
import {
  buildCursorStatement,
  selectSyncCursor,
} from '../database/syncCursors';
import {
  prepareAcknowledgement,
  selectUnsentPage,
  type UnsentPage,
} from '../database/unsentRecords';
import { formatTimestamp } from '../records/timestamps';
import type { Collection } from '../records/types';
import type { SyncContext } from './syncContext';

/** The numbers of records that stay unsent. */
export interface PushResult {
  /** The server holds a version that this device has not merged. */
  rejectedCount: number;
  /** The record breaks the protocol's schema. */
  invalidCount: number;
}

function listInvalidIndexes(
  error: unknown,
  collection: Collection,
  records: PushedRecord[],
): number[] {
  if (getErrorStatus(error) !== HttpStatusCode.PayloadTooLarge) {
    return getErrorResponse(error).invalidRecordIndexes ?? [];
  }
  // The server does not parse an oversized body, so it cannot name the record.
  return records.flatMap((record, index) =>
    RECORD_SCHEMAS[collection].safeParse(record).success ? [] : [index],
  );
}

/** The server refuses a whole page for one invalid record, so the rest are sent again. */
async function pushValidRecords(
  context: SyncContext,
  collection: Collection,
  records: PushedRecord[],
): Promise<PushResponse & { validCount: number }> {
  const { api, database } = context;
  const { lastPulledAt } = await database.runRead(runQuery =>
    selectSyncCursor(runQuery, collection),
  );
  try {
    const response = await api.pushRecords(collection, records, lastPulledAt);
    return { ...response, validCount: records.length };
  } catch (error) {
    const invalidIndexes = listInvalidIndexes(error, collection, records);
    const validRecords = records.filter(
      (_, index) => !invalidIndexes.includes(index),
    );
    if (validRecords.length === records.length) {
      throw error;
    }
    return pushValidRecords(context, collection, validRecords);
  }
}

async function prepareNextPage(
  { database }: SyncContext,
  collection: Collection,
  afterRowId: number,
): Promise<UnsentPage | null> {
  let page: UnsentPage | null = null;
  await database.runTransaction('sync', async runQuery => {
    page = await selectUnsentPage(runQuery, collection, afterRowId);
    return { statements: page?.statements ?? [] };
  });
  return page;
}

/** Sends each unsent record of `collection` once, a page at a time. */
export async function pushCollection(
  context: SyncContext,
  collection: Collection,
): Promise<PushResult> {
  const { database, services } = context;
  const result = { rejectedCount: 0, invalidCount: 0 };
  let page = await prepareNextPage(context, collection, 0);
  while (page) {
    const { records, lastRowId } = page;
    const { validCount, acceptedIds, cursor } = await pushValidRecords(
      context,
      collection,
      records,
    );
    const acceptedIdSet = new Set(acceptedIds);
    const accepted = records.filter(({ id }) => acceptedIdSet.has(id));
    const syncedAt = formatTimestamp(services.getCurrentTime());
    await database.runTransaction('sync', async runQuery => ({
      statements: [
        ...(await prepareAcknowledgement(
          runQuery,
          collection,
          accepted,
          syncedAt,
        )),
        // Without a cursor, the next pull returns these records too, and changes nothing.
        ...(cursor ? [buildCursorStatement(collection, cursor)] : []),
      ],
    }));
    context.onRecordsTransferred(accepted.length);
    result.rejectedCount += validCount - accepted.length;
    result.invalidCount += records.length - validCount;
    page = await prepareNextPage(context, collection, lastRowId);
  }
  return result;
}
