import type { FileSystem } from '../platform/services';

/** Relative to the document directory, whose absolute path changes between iOS app updates. */
export const PHOTO_DIRECTORY = 'photos';

export function getLocalUri(photoId: string): string {
  return `${PHOTO_DIRECTORY}/${photoId}.jpg`;
}

export function resolveLocalUri(
  fileSystem: FileSystem,
  localUri: string,
): string {
  return `${fileSystem.documentDirectory}/${localUri}`;
}

export function getThumbnailUri(localUri: string): string {
  return localUri.replace(/\.jpg$/, '.thumbnail.jpg');
}

/** Holds a photo's bytes until all of them are written. */
export function getPartialUri(localUri: string): string {
  return localUri.replace(/\.jpg$/, '.partial.jpg');
}

/** The `localUri` of the photo that a file in `PHOTO_DIRECTORY` belongs to. */
export function getOwnerLocalUri(fileName: string): string {
  return getLocalUri(fileName.replace(/\..*/, ''));
}

/** Never rejects: the system empties the cache directory, and clean-up `PHOTO_DIRECTORY`. */
export async function deleteUnusedFiles(
  fileSystem: FileSystem,
  paths: string[],
): Promise<void> {
  await Promise.allSettled(paths.map(path => fileSystem.deletePath(path)));
}
