import type { LocalDatabase } from '../database/localDatabase';
import type { Outline } from '../outline/types';
import type { Services, Unsubscribe } from '../platform/services';
import type { Photo } from '../records/types';
import { getPhotoDirectoryLock } from './photoDirectoryLock';
import { removeUnreferencedFiles } from './removeUnreferencedFiles';

/** Keeps clean-up out of start-up and screen transitions, and lets one run cover many deletes. */
export const CLEAN_UP_DELAY_MS = 10_000;

/** The outlines that have an undo history. */
export interface OpenOutlines {
  listOpenOutlines: () => Outline[];
  subscribeToClose: (listener: (outline: Outline) => void) => Unsubscribe;
}

function listPhotos(outline: Outline): Photo[] {
  return [...outline.photosById.values()];
}

/** Removes unreferenced files after launch and after a delete. Returns the function that stops it. */
export function startFileCleanUp(
  { fileSystem, subscribeToForeground }: Services,
  database: LocalDatabase,
  { listOpenOutlines, subscribeToClose }: OpenOutlines,
): () => void {
  const { reservedLocalUris } = getPhotoDirectoryLock(fileSystem);
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleCleanUp(): void {
    timer ??= setTimeout(() => {
      timer = undefined;
      removeUnreferencedFiles(fileSystem, database, () =>
        listOpenOutlines().flatMap(listPhotos),
      ).catch(() => {
        // The files stay until the next run, at the latest on returning to the foreground.
      });
    }, CLEAN_UP_DELAY_MS);
  }

  function scheduleForTombstones(photos: Photo[]): void {
    if (photos.some(({ deleted, localUri }) => deleted && localUri !== null)) {
      scheduleCleanUp();
    }
  }

  const subscriptions = [
    database.subscribeToRecords(({ photos }) => {
      for (const { localUri } of photos) {
        if (localUri !== null) {
          reservedLocalUris.delete(localUri);
        }
      }
      scheduleForTombstones(photos);
    }),
    subscribeToClose(outline => scheduleForTombstones(listPhotos(outline))),
    subscribeToForeground(isForeground => {
      if (isForeground) {
        scheduleCleanUp();
      }
    }),
  ];
  scheduleCleanUp();

  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    clearTimeout(timer);
  };
}
