import { openLocalDatabase } from '../src/database/localDatabase';
import { buildLocalWriteStatements } from '../src/database/recordSql';
import type { Entry } from '../src/records/types';
import { buildEntryRecords } from './buildOutline';
import type { TestDevice } from './testDevice';

/** Stores an entry on `device`, as if it was written before the app's current launch. */
export async function storeEntry(
  device: TestDevice,
  title: string,
  outlineText = '',
  fields: Partial<Entry> = {},
) {
  const database = await openLocalDatabase(device.services);
  const version = {
    updatedAt:
      fields.updatedAt ??
      new Date(device.services.getCurrentTime()).toISOString(),
    deviceId: database.getDeviceId(),
  };
  const records = buildEntryRecords(outlineText, {
    title,
    ...version,
    ...fields,
  });
  const bullets = records.bullets.map(bullet => ({ ...bullet, ...version }));
  await device.connection.executeBatch(
    buildLocalWriteStatements({ entries: [records.entry], bullets }),
  );
  return { entry: records.entry, bullets };
}
