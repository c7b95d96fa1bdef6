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
