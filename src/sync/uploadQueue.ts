import type { Transaction } from '../database/localDatabase';
import {
  buildQueuedUploadsWrite,
  buildPhotoFileStateWrite,
  selectFailedUploads,
  selectNextUpload,
  type PhotoUpload,
} from '../database/photoTransfers';
import { selectRecordsById } from '../database/recordSql';
import { resolveLocalUri } from '../photos/photoFiles';
import type { RunQuery } from '../platform/services';
import { createRestoredRecord } from '../records/factories';
import type { Photo } from '../records/types';
import { buildLocalWrite } from './buildLocalWrite';
import { createSerialJob, type SerialJob } from '../utils/createSerialJob';
import type { SyncContext } from './syncContext';
import { writePhotoFileState } from './writePhotoFileState';

const UPLOAD_RETRY_DELAYS_MS = [5_000, 30_000, 300_000];

/** A run uploads, one at a time, each photo that is not waiting for a retry. It never rejects. */
export interface UploadQueue extends SerialJob<void> {
  retryUpload: (photoId: string) => Promise<void>;
  /** Queues the failed photos again and ends every wait. */
  retryAllUploads: () => Promise<void>;
  cancelRetryTimers: () => void;
}

async function prepareUploadCompletion(
  context: SyncContext,
  runQuery: RunQuery,
  photoId: string,
  remoteKey: string,
): Promise<Transaction> {
  const [photo] = await selectRecordsById(runQuery, 'photos', [photoId]);
  // A sync can queue the photo again meanwhile, if the server may have lost the file.
  if (photo?.uploadState !== 'uploading') {
    return { statements: [] };
  }
  const photos: Photo[] = [{ ...photo, remoteKey, uploadState: 'done' }];
  if (remoteKey === photo.remoteKey) {
    return buildPhotoFileStateWrite(photos);
  }
  // A new photo restores its bullet, whose tombstone other devices may have removed.
  const [bullet] = await selectRecordsById(runQuery, 'bullets', [
    photo.bulletId,
  ]);
  const bullets =
    bullet?.deleted && !photo.deleted ? [createRestoredRecord(bullet)] : [];
  return buildLocalWrite(context, { bullets, photos });
}

async function uploadPhoto(
  context: SyncContext,
  { id, localUri }: PhotoUpload,
): Promise<void> {
  const { api, database, services } = context;
  await writePhotoFileState(context, id, { uploadState: 'uploading' });
  const path = resolveLocalUri(services.fileSystem, localUri);
  const bytes = await services.fileSystem.readBytes(path);
  const remoteKey = await api.uploadPhoto(id, bytes);

  // The source is 'user' because the photo's record can now be pushed.
  await database.runTransaction('user', runQuery =>
    prepareUploadCompletion(context, runQuery, id, remoteKey),
  );
}

/** A failure while `canTransfer` is false uses up no retry. */
export function createUploadQueue(
  context: SyncContext,
  canTransfer: () => boolean,
): UploadQueue {
  const { database } = context;
  const retryCounts = new Map<string, number>();
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();

  async function handleFailure(photoId: string): Promise<void> {
    const retryCount = retryCounts.get(photoId) ?? 0;
    const delayMs = UPLOAD_RETRY_DELAYS_MS[retryCount];
    if (canTransfer()) {
      if (delayMs === undefined) {
        retryCounts.delete(photoId);
        return writePhotoFileState(context, photoId, { uploadState: 'failed' });
      }
      const timer = setTimeout(() => {
        retryTimers.delete(photoId);
        void job.requestRun();
      }, delayMs);
      retryTimers.set(photoId, timer);
      retryCounts.set(photoId, retryCount + 1);
    }
    return writePhotoFileState(context, photoId, { uploadState: 'queued' });
  }

  async function uploadQueuedPhotos(): Promise<void> {
    while (canTransfer()) {
      const upload = await database.runRead(runQuery =>
        selectNextUpload(runQuery, [...retryTimers.keys()]),
      );
      if (!upload) {
        return;
      }
      await uploadPhoto(context, upload).then(
        () => retryCounts.delete(upload.id),
        () => handleFailure(upload.id),
      );
    }
  }

  const job = createSerialJob(() =>
    uploadQueuedPhotos().catch(() => {
      // The database failed. The photos stay queued, and the next sync starts another run.
    }),
  );

  function cancelRetryTimers(): void {
    retryTimers.forEach(timer => clearTimeout(timer));
    retryTimers.clear();
  }

  return {
    ...job,
    retryUpload: async photoId => {
      await writePhotoFileState(context, photoId, { uploadState: 'queued' });
      await job.requestRun();
    },
    retryAllUploads: async () => {
      cancelRetryTimers();
      await database.runTransaction('sync', async runQuery =>
        buildQueuedUploadsWrite(await selectFailedUploads(runQuery)),
      );
      await job.requestRun();
    },
    cancelRetryTimers,
  };
}
