import type { Services } from '../platform/services';
import type { Size } from '../utils/imageSize';
import {
  discardPhotoFiles,
  installPhotoFiles,
  writeToPhotoDirectory,
} from './installPhotoFiles';
import { deleteUnusedFiles, getLocalUri } from './photoFiles';
import { getPhotoResize } from './photoSizes';
import { renderJpeg } from './renderJpeg';

/** The fields of a photo record that describe its file. */
export interface PhotoFile extends Size {
  id: string;
  localUri: string;
  bytes: number;
}

/** Stores a resized copy of the image at `pickedPath` and its thumbnail. A failure leaves neither. */
export function importPickedFile(
  services: Services,
  photoId: string,
  pickedPath: string,
): Promise<PhotoFile> {
  const { fileSystem } = services;
  const localUri = getLocalUri(photoId);
  return writeToPhotoDirectory(fileSystem, async () => {
    const { path, width, height } = await renderJpeg(
      services,
      pickedPath,
      getPhotoResize,
    );
    try {
      const bytes = await fileSystem.getFileSize(path);
      await installPhotoFiles(services, path, localUri);
      return { id: photoId, localUri, width, height, bytes };
    } catch (error) {
      await deleteUnusedFiles(fileSystem, [path]);
      await discardPhotoFiles(fileSystem, localUri);
      throw error;
    }
  });
}
