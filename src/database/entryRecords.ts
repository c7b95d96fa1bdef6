import type { RunQuery } from '../platform/services';
import type { Photo, RecordSet } from '../records/types';
import { selectRecords, selectRecordsById } from './recordSql';

/** The entries with all their bullets and photos, tombstones included, in three queries. */
export async function selectEntryRecords(
  runQuery: RunQuery,
  entryIds: string[],
): Promise<RecordSet> {
  const inEntries = 'WHERE bullets.entryId IN (SELECT value FROM json_each(?))';
  const parameters = [JSON.stringify(entryIds)];
  return {
    entries: await selectRecordsById(runQuery, 'entries', entryIds),
    bullets: await selectRecords(runQuery, 'bullets', inEntries, parameters),
    photos: await selectRecords(
      runQuery,
      'photos',
      `JOIN bullets ON bullets.id = photos.bulletId ${inEntries}`,
      parameters,
    ),
  };
}

export function selectBulletPhotos(
  runQuery: RunQuery,
  bulletIds: string[],
): Promise<Photo[]> {
  return selectRecords(
    runQuery,
    'photos',
    'WHERE bulletId IN (SELECT value FROM json_each(?))',
    [JSON.stringify(bulletIds)],
  );
}
