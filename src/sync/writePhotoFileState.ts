import { buildPhotoFileStateWrite } from '../database/photoTransfers';
import { selectRecordsById } from '../database/recordSql';
import type { Photo } from '../records/types';
import type { StorageContext } from './syncContext';

export function writePhotoFileState(
  { database }: StorageContext,
  photoId: string,
  fields: Partial<Pick<Photo, 'localUri' | 'uploadState'>>,
): Promise<void> {
  return database.runTransaction('sync', async runQuery => {
    const photos = await selectRecordsById(runQuery, 'photos', [photoId]);
    return buildPhotoFileStateWrite(
      photos.map(photo => ({ ...photo, ...fields })),
    );
  });
}
