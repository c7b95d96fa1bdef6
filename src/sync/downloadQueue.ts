import { HttpStatusCode } from 'axios';
import { getErrorStatus } from '../api/httpClient';
import { selectDownloads } from '../database/photoTransfers';
import { UnreadableImageError } from '../photos/renderJpeg';
import { storePhotoBytes } from '../photos/storePhotoBytes';
import { createSerialJob, type SerialJob } from '../utils/createSerialJob';
import type { SyncContext } from './syncContext';
import { writePhotoFileState } from './writePhotoFileState';

/** Ends a run when the cause, such as an outage or a full disk, affects every photo. */
const MAX_FAILURES_PER_RUN = 3;

/**
 * A run downloads each missing file once, one at a time. It never rejects, and resolves
 * to whether the device now has every readable file that the server has.
 */
export interface DownloadQueue extends SerialJob<boolean> {
  prioritizeDownload: (photoId: string) => void;
}

async function downloadPhoto(
  context: SyncContext,
  photoId: string,
  remoteKey: string,
): Promise<void> {
  const bytes = await context.api.downloadPhoto(remoteKey);
  const localUri = await storePhotoBytes(context.services, photoId, bytes);
  await writePhotoFileState(context, photoId, {
    localUri,
    uploadState: 'done',
  });
}

export function createDownloadQueue(
  context: SyncContext,
  canTransfer: () => boolean,
): DownloadQueue {
  const visibleIds = new Set<string>();
  const failureCounts = new Map<string, number>();
  const getFailureCount = (id: string): number => failureCounts.get(id) ?? 0;

  /** Visible photos come first, and those that failed before come last. */
  function* iterateByPriority(photoIds: string[]): Generator<string> {
    const remainingIds = new Set(
      photoIds.sort(
        (first, second) => getFailureCount(first) - getFailureCount(second),
      ),
    );
    for (const nextId of remainingIds) {
      while (remainingIds.has(nextId)) {
        const photoId =
          [...visibleIds].find(id => remainingIds.has(id)) ?? nextId;
        visibleIds.delete(photoId);
        remainingIds.delete(photoId);
        yield photoId;
      }
    }
  }

  async function downloadMissingPhotos(): Promise<boolean> {
    const remoteKeys = await context.database.runRead(selectDownloads);
    let failureCount = 0;
    for (const photoId of iterateByPriority([...remoteKeys.keys()])) {
      if (!canTransfer() || failureCount === MAX_FAILURES_PER_RUN) {
        return false;
      }
      try {
        await downloadPhoto(context, photoId, remoteKeys.get(photoId)!);
      } catch (error) {
        failureCounts.set(photoId, getFailureCount(photoId) + 1);
        const isPermanent =
          getErrorStatus(error) === HttpStatusCode.NotFound ||
          error instanceof UnreadableImageError;
        if (!isPermanent) {
          failureCount += 1;
        }
      }
    }
    return failureCount === 0;
  }

  const job = createSerialJob(() =>
    downloadMissingPhotos().catch(() => {
      // The database failed. The next sync starts another run.
      return false;
    }),
  );

  return {
    ...job,
    prioritizeDownload: photoId => {
      visibleIds.add(photoId);
      void job.requestRun();
    },
  };
}
