import { buildLocalWriteStatements } from '../../src/database/recordSql';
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
  const photos = await Promise.all(
    fieldsList.map(
      async (
        { width = 1600, height = 1200, ...fields },
        order,
      ): Promise<Photo> => {
        const id = createId();
        const bytes = encodeTestImage({ width, height });
        return {
          id,
          bulletId,
          order,
          width,
          height,
          updatedAt,
          deviceId,
          bytes: bytes.length,
          localUri:
            fields.localUri === null
              ? null
              : await storePhotoBytes(device.services, id, bytes),
          remoteKey: null,
          uploadState: 'none',
          deleted: false,
          purged: false,
          ...fields,
        };
      },
    ),
  );
  await device.connection.executeBatch(buildLocalWriteStatements({ photos }));
  return photos;
}
