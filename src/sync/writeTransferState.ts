import { buildTransferStateWrite } from '../database/photoTransfers';
import { selectRecordsById } from '../database/recordSql';
import type { Photo } from '../records/types';
import type { StorageContext } from './syncContext';

export function writeTransferState(
  { database }: StorageContext,
  photoId: string,
  fields: Partial<Pick<Photo, 'localUri' | 'uploadState'>>,
): Promise<void> {
  return database.runTransaction('sync', async runQuery => {
    const photos = await selectRecordsById(runQuery, 'photos', [photoId]);
    return buildTransferStateWrite(
      photos.map(photo => ({ ...photo, ...fields })),
    );
  });
}
