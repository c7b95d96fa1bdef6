import { millisecondsInDay } from 'date-fns/constants';
import { TOMBSTONE_RETENTION_DAYS } from '../../protocol/limits';
import {
  selectExpiredEntryId,
  selectPurgedEntriesWithContent,
} from '../database/deletedEntries';
import { selectEntryRecords } from '../database/entryRecords';
import type { Transaction } from '../database/localDatabase';
import { prepareTombstoneRemoval } from '../database/tombstones';
import type { RunQuery } from '../platform/services';
import {
  createBulletTombstone,
  createEntryTombstone,
  createRecordSet,
  createRestoredRecord,
} from '../records/factories';
import { formatTimestamp } from '../records/timestamps';
import type { RecordSet } from '../records/types';
import { buildLocalWrite } from './buildLocalWrite';
import type { StorageContext } from './syncContext';

const RETENTION_MS = TOMBSTONE_RETENTION_DAYS * millisecondsInDay;

/** A deleted entry with its live bullets and photos. Empty if a sync has restored or purged it. */
async function selectRestorableRecords(
  runQuery: RunQuery,
  entryId: string,
): Promise<RecordSet> {
  const { entries, bullets, photos } = await selectEntryRecords(runQuery, [
    entryId,
  ]);
  if (!entries.some(({ deleted, purged }) => deleted && !purged)) {
    return createRecordSet();
  }
  return {
    entries,
    bullets: bullets.filter(({ deleted }) => !deleted),
    photos: photos.filter(({ deleted }) => !deleted),
  };
}

async function preparePurge(
  context: StorageContext,
  runQuery: RunQuery,
  entryId: string,
): Promise<Transaction> {
  const records = await selectRestorableRecords(runQuery, entryId);
  return buildLocalWrite(context, {
    entries: records.entries.map(createEntryTombstone),
    bullets: records.bullets.map(createBulletTombstone),
    photos: records.photos.map(photo => ({
      ...photo,
      deleted: true,
      purged: true,
    })),
  });
}

/** Writes the bullets and photos too, so that they survive another device's concurrent purge. */
export function restoreEntry(
  context: StorageContext,
  entryId: string,
): Promise<void> {
  return context.database.runTransaction('user', async runQuery => {
    const records = await selectRestorableRecords(runQuery, entryId);
    const entries = records.entries.map(createRestoredRecord);
    return buildLocalWrite(context, { ...records, entries });
  });
}

/** Erases the content of a deleted entry. */
export function purgeEntry(
  context: StorageContext,
  entryId: string,
): Promise<void> {
  return context.database.runTransaction('user', runQuery =>
    preparePurge(context, runQuery, entryId),
  );
}

async function purgeExpiredEntries(
  context: StorageContext,
  cutoff: string,
): Promise<void> {
  const { database } = context;
  const deviceId = database.getDeviceId();
  let entryId: string | undefined;
  do {
    await database.runTransaction('sync', async runQuery => {
      entryId = await selectExpiredEntryId(runQuery, deviceId, cutoff);
      return entryId === undefined
        ? { statements: [] }
        : preparePurge(context, runQuery, entryId);
    });
  } while (entryId !== undefined);
}

/**
 * Purges the entries and removes the tombstones whose retention period has ended. A signed-in
 * device calls this only after a complete pull, which may restore such an entry.
 */
export async function removeExpiredRecords(
  context: StorageContext,
): Promise<void> {
  const { database, services } = context;
  const cutoff = formatTimestamp(services.getCurrentTime() - RETENTION_MS);
  await purgeExpiredEntries(context, cutoff);
  await database.runTransaction('sync', async runQuery => {
    // Content that reached an entry after its purge would otherwise be unreachable.
    const entries = await selectPurgedEntriesWithContent(
      runQuery,
      database.getDeviceId(),
      cutoff,
    );
    const { statements, records } = buildLocalWrite(context, {
      entries: entries.map(createRestoredRecord),
    });
    const removal = await prepareTombstoneRemoval(runQuery, cutoff);
    return {
      statements: [...statements, ...removal],
      records: entries.length > 0 ? records : undefined,
    };
  });
}
