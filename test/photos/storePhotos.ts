import { buildLocalWriteStatements } from '../../src/database/recordSql';
import { createPhoto } from '../../src/photos/photoCommands';
import { getLocalUri } from '../../src/photos/photoFiles';
import { storePhotoBytes } from '../../src/photos/storePhotoBytes';
import { createId } from '../../src/records/factories';
import type { Bullet, Photo } from '../../src/records/types';
import type { TestDevice } from '../testDevice';
import { encodeTestImage } from '../testImages';

/**
 * Stores one photo of `bullet` for each item of `fieldsList`, as if added before the current launch.
 * With `localUri: null` a photo has no file, as before its download.
 */
export async function storePhotos(
  device: TestDevice,
  { id: bulletId, updatedAt, deviceId }: Bullet,
  fieldsList: Partial<Photo>[],
) {
  const photos: Photo[] = [];
  for (const { width = 1600, height = 1200, ...fields } of fieldsList) {
    const id = createId();
    const bytes = encodeTestImage({ width, height, label: id });
    if (fields.localUri !== null) {
      await storePhotoBytes(device.services, id, bytes);
    }
    const localUri = getLocalUri(id);
    const file = { id, localUri, width, height, bytes: bytes.length };
    photos.push({
      ...createPhoto(file, bulletId, photos.length),
      updatedAt,
      deviceId,
      ...fields,
    });
  }
  await device.connection.executeBatch(buildLocalWriteStatements({ photos }));
  return photos;
}
