import type { RunQuery } from '../platform/services';
import type { RecordSet } from '../records/types';
import { selectRecords } from './recordSql';

/** One entry with all its bullets and photos, tombstones included. */
export async function selectEntryRecords(
  runQuery: RunQuery,
  entryId: string,
): Promise<RecordSet> {
  return {
    entries: await selectRecords(runQuery, 'entries', 'WHERE id = ?', [
      entryId,
    ]),
    bullets: await selectRecords(runQuery, 'bullets', 'WHERE entryId = ?', [
      entryId,
    ]),
    photos: await selectRecords(
      runQuery,
      'photos',
      'JOIN bullets ON bullets.id = photos.bulletId WHERE bullets.entryId = ?',
      [entryId],
    ),
  };
}
