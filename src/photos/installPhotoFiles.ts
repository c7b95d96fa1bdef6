import type { FileSystem, Services } from '../platform/services';
import { getPhotoDirectoryLock } from './photoDirectoryLock';
import {
  deleteUnusedFiles,
  getThumbnailUri,
  PHOTO_DIRECTORY,
  resolveLocalUri,
} from './photoFiles';
import { getThumbnailResize } from './photoSizes';
import { renderJpeg } from './renderJpeg';

/** Runs `write` with `PHOTO_DIRECTORY` created and locked. */
export function writeToPhotoDirectory<Result>(
  fileSystem: FileSystem,
  write: () => Promise<Result>,
): Promise<Result> {
  return getPhotoDirectoryLock(fileSystem).runExclusively(async () => {
    await fileSystem.createDirectory(
      resolveLocalUri(fileSystem, PHOTO_DIRECTORY),
    );
    return write();
  });
}

async function hasSameContent(
  fileSystem: FileSystem,
  firstPath: string,
  secondPath: string,
): Promise<boolean> {
  const first = await fileSystem.readBytes(firstPath);
  const second = await fileSystem.readBytes(secondPath);
  return (
    first.length === second.length &&
    first.every((byte, index) => byte === second[index])
  );
}

/** A move cannot overwrite, so an identical file stays: a kill after deleting it would lose it. */
async function replaceFile(
  fileSystem: FileSystem,
  sourcePath: string,
  destinationUri: string,
): Promise<void> {
  const destinationPath = resolveLocalUri(fileSystem, destinationUri);
  if (await fileSystem.hasPath(destinationPath)) {
    if (await hasSameContent(fileSystem, sourcePath, destinationPath)) {
      return;
    }
    await fileSystem.deletePath(destinationPath);
  }
  await fileSystem.moveFile(sourcePath, destinationPath);
}

/**
 * Makes the thumbnail of the complete JPEG at `jpegPath`, moves both files into place and
 * reserves them for a record. Call it inside `writeToPhotoDirectory`.
 */
export async function installPhotoFiles(
  services: Services,
  jpegPath: string,
  localUri: string,
): Promise<void> {
  const { fileSystem } = services;
  const thumbnail = await renderJpeg(services, jpegPath, getThumbnailResize);
  try {
    await replaceFile(fileSystem, thumbnail.path, getThumbnailUri(localUri));
    await replaceFile(fileSystem, jpegPath, localUri);
  } finally {
    await deleteUnusedFiles(fileSystem, [thumbnail.path]);
  }
  getPhotoDirectoryLock(fileSystem).reservedLocalUris.add(localUri);
}

/** Deletes the files of a photo that will get no record. */
export function discardPhotoFiles(
  fileSystem: FileSystem,
  localUri: string,
): Promise<void> {
  getPhotoDirectoryLock(fileSystem).reservedLocalUris.delete(localUri);
  return deleteUnusedFiles(
    fileSystem,
    [localUri, getThumbnailUri(localUri)].map(uri =>
      resolveLocalUri(fileSystem, uri),
    ),
  );
}
