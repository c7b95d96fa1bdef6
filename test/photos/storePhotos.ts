import { buildLocalWriteStatements } from '../../src/database/recordSql';
import { createPhoto } from '../../src/photos/photoCommands';
import { storePhotoBytes } from '../../src/photos/storePhotoBytes';
import { createId } from '../../src/records/factories';
import type { Bullet, Photo } from '../../src/records/types';
import type { TestDevice } from '../testDevice';
import { encodeTestImage } from '../testImages';

/** Stores one photo of `bullet` for each item of `fieldsList`, as if added before the current launch. */
export async function storePhotos(
  device: TestDevice,
  { id: bulletId, updatedAt, deviceId }: Bullet,
  fieldsList: Partial<Photo>[],
) {
  const photos: Photo[] = [];
  for (const { width = 1600, height = 1200, ...fields } of fieldsList) {
    const id = createId();
    const bytes = encodeTestImage({ width, height });
    const localUri = await storePhotoBytes(device.services, id, bytes);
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
