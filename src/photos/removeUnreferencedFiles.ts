import type { LocalDatabase } from '../database/localDatabase';
import {
  buildClearLocalUrisTransaction,
  selectLiveLocalUris,
  selectTombstonesWithFiles,
} from '../database/photoFileReferences';
import type { FileSystem } from '../platform/services';
import type { Photo } from '../records/types';
import { getPhotoDirectoryLock } from './photoDirectoryLock';
import {
  getOwnerLocalUri,
  PHOTO_DIRECTORY,
  resolveLocalUri,
} from './photoFiles';

/**
 * Deletes the files that no live record, undoable photo or unfinished write refers to.
 * Rejects, with nothing deleted, while earlier changes cannot be saved.
 */
export function removeUnreferencedFiles(
  fileSystem: FileSystem,
  database: LocalDatabase,
  listUndoablePhotos: () => Photo[],
): Promise<void> {
  const directory = resolveLocalUri(fileSystem, PHOTO_DIRECTORY);
  const lock = getPhotoDirectoryLock(fileSystem);
  return lock.runExclusively(async () => {
    if (!(await fileSystem.hasPath(directory))) {
      return;
    }
    // Copied before the query, which misses a record that ends a reservation later.
    const referencedUris = new Set<string | null>(lock.reservedLocalUris);

    // A tombstone loses its localUri before its file, so that a photo that another
    // device restores is downloaded again.
    await database.runTransaction('sync', async runQuery => {
      const liveUris = await selectLiveLocalUris(runQuery);
      const tombstones = await selectTombstonesWithFiles(runQuery);
      liveUris.forEach(localUri => referencedUris.add(localUri));
      listUndoablePhotos()
        .concat(database.listUnsavedRecords().photos)
        .forEach(({ localUri }) => referencedUris.add(localUri));
      return buildClearLocalUrisTransaction(
        tombstones.filter(({ localUri }) => !referencedUris.has(localUri)),
      );
    });

    for (const fileName of await fileSystem.listFileNames(directory)) {
      if (!referencedUris.has(getOwnerLocalUri(fileName))) {
        await fileSystem.deletePath(`${directory}/${fileName}`);
      }
    }
  });
}
