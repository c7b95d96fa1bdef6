import type { FileSystem } from '../platform/services';
import {
  createSerialQueue,
  type EnqueueTask,
} from '../utils/createSerialQueue';

export interface PhotoDirectoryLock {
  /**
   * Runs imports, downloads and clean-up one at a time, so that one image is in memory and
   * clean-up sees no unfinished write. A task may wait for the database, so never wait for
   * a task inside a database read or transaction.
   */
  runExclusively: EnqueueTask;
  /** The photos whose files are stored and whose records are still to be written. */
  reservedLocalUris: Set<string>;
}

const locksByFileSystem = new WeakMap<FileSystem, PhotoDirectoryLock>();

export function getPhotoDirectoryLock(
  fileSystem: FileSystem,
): PhotoDirectoryLock {
  const lock = locksByFileSystem.get(fileSystem) ?? {
    runExclusively: createSerialQueue(),
    reservedLocalUris: new Set(),
  };
  locksByFileSystem.set(fileSystem, lock);
  return lock;
}
