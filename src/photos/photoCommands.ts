import { getNextPhotoOrder } from '../outline/traversal';
import type { Edit, Outline } from '../outline/types';
import { UNSAVED_TIMESTAMP } from '../records/timestamps';
import type { Photo } from '../records/types';
import type { PhotoFile } from './importPickedFile';

export function createPhoto(
  file: PhotoFile,
  bulletId: string,
  order: number,
): Photo {
  return {
    ...file,
    bulletId,
    order,
    remoteKey: null,
    uploadState: 'none',
    updatedAt: UNSAVED_TIMESTAMP,
    deleted: false,
    purged: false,
    deviceId: null,
  };
}

export function appendPhoto(
  outline: Outline,
  bulletId: string,
  file: PhotoFile,
): Edit {
  const order = getNextPhotoOrder(outline, bulletId);
  return { photos: [createPhoto(file, bulletId, order)] };
}

export function deletePhoto(photoId: string): Edit {
  return { photos: [{ id: photoId, deleted: true }] };
}
