import type { Services } from '../platform/services';
import { installPhotoFiles, writeToPhotoDirectory } from './installPhotoFiles';
import {
  deleteUnusedFiles,
  getLocalUri,
  getPartialUri,
  resolveLocalUri,
} from './photoFiles';

/**
 * Stores a downloaded or restored JPEG and its thumbnail, and returns its `localUri`.
 * Clean-up skips the files until a record with that `localUri` is written or the app restarts.
 * Rejects with `UnreadableImageError` when `bytes` cannot be decoded.
 */
export function storePhotoBytes(
  services: Services,
  photoId: string,
  bytes: Uint8Array,
): Promise<string> {
  const { fileSystem } = services;
  const localUri = getLocalUri(photoId);
  const partialPath = resolveLocalUri(fileSystem, getPartialUri(localUri));
  return writeToPhotoDirectory(fileSystem, async () => {
    try {
      await fileSystem.writeBytes(partialPath, bytes);
      await installPhotoFiles(services, partialPath, localUri);
      return localUri;
    } finally {
      await deleteUnusedFiles(fileSystem, [partialPath]);
    }
  });
}
