import type { Transaction } from '../database/localDatabase';
import { buildLocalWriteStatements } from '../database/recordSql';
import { getNextTimestamp } from '../records/timestamps';
import type { AnyRecord, RecordSet } from '../records/types';
import type { StorageContext } from './syncContext';

export function createNextVersion<Item extends AnyRecord>(
  { services, database }: StorageContext,
  record: Item,
): Item {
  return {
    ...record,
    updatedAt: getNextTimestamp(record.updatedAt, services.getCurrentTime()),
    deviceId: database.getDeviceId(),
  };
}

/** Stores each record as this device's next version of it, to be pushed. */
export function buildLocalWrite(
  context: StorageContext,
  { entries = [], bullets = [], photos = [] }: Partial<RecordSet>,
): Transaction {
  const records = {
    entries: entries.map(entry => createNextVersion(context, entry)),
    bullets: bullets.map(bullet => createNextVersion(context, bullet)),
    photos: photos.map(photo => createNextVersion(context, photo)),
  };
  return { statements: buildLocalWriteStatements(records), records };
}
