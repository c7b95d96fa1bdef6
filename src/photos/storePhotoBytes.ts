import type { Services } from '../platform/services';
import { getLocalUri, PHOTO_DIRECTORY, resolveLocalUri } from './photoFiles';

/** Stores a downloaded or restored JPEG and its thumbnail, and returns its `localUri`. */
export async function storePhotoBytes(
  { fileSystem }: Services,
  photoId: string,
  bytes: Uint8Array,
): Promise<string> {
  const localUri = getLocalUri(photoId);
  await fileSystem.createDirectory(
    resolveLocalUri(fileSystem, PHOTO_DIRECTORY),
  );
  await fileSystem.writeBytes(resolveLocalUri(fileSystem, localUri), bytes);
  return localUri;
}
