import { createRecordSet } from '../records/factories';
import type { RecordSet } from '../records/types';
import { createOutline } from './outline';
import type { Outline } from './types';

/** One outline for each entry in `records`, in the same order. */
export function createOutlines(records: RecordSet): Outline[] {
  const recordsByEntryId = new Map(
    records.entries.map(entry => [entry.id, { ...createRecordSet(), entry }]),
  );
  const entryIdsByBulletId = new Map<string, string>();
  for (const bullet of records.bullets) {
    recordsByEntryId.get(bullet.entryId)?.bullets.push(bullet);
    entryIdsByBulletId.set(bullet.id, bullet.entryId);
  }
  for (const photo of records.photos) {
    const entryId = entryIdsByBulletId.get(photo.bulletId) ?? '';
    recordsByEntryId.get(entryId)?.photos.push(photo);
  }
  return Array.from(recordsByEntryId.values(), ({ entry, bullets, photos }) =>
    createOutline(entry, bullets, photos),
  );
}
