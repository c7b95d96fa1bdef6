import { createAccountApi } from '../api/accountApi';
import { isConnectionFailure } from '../api/httpClient';
import type { LocalDatabase } from '../database/localDatabase';
import { selectUnsentCounts } from '../database/unsentRecords';
import type { Services, Tokens } from '../platform/services';
import { createSerialJob } from '../utils/createSerialJob';
import { createDownloadQueue } from './downloadQueue';
import type { SyncContext } from './syncContext';
import { syncRecords, type RecordSyncResult } from './syncRecords';
import { startSyncScheduler } from './syncScheduler';
import { createUploadQueue } from './uploadQueue';

export type SyncResult =
  RecordSyncResult | 'offline' | 'unreachable' | 'failed' | 'cancelled';

export interface SyncSessionOptions {
  services: Services;
  database: LocalDatabase;
  tokens: Tokens;
  onTokensRefreshed: (tokens: Tokens) => void;
  onSessionExpired: () => void;
  onRecordsTransferred: (recordCount: number) => void;
  onSyncEnd: (result: SyncResult) => void;
}

/** Keeps the device in sync with one account, from sign-in or launch until `stop`. */
export interface SyncSession {
  /** Resolves when the session's first sync of records has ended. */
  waitForFirstSync: () => Promise<SyncResult>;
  /** Syncs the records and uploads every photo, including the failed ones. */
  syncNow: () => Promise<SyncResult>;
  retryUpload: (photoId: string) => Promise<void>;
  prioritizeDownload: (photoId: string) => void;
  /** First downloads what the device lacks, because its copy becomes the only one. */
  deleteAccount: () => Promise<void>;
  /** Cancels the requests at once, and resolves when nothing more can be written. */
  stop: () => Promise<void>;
}

/** True when the sync pulled everything and attempted every push. */
export function hasSyncFinished(result: SyncResult): boolean {
  return result === 'synced' || result === 'incomplete';
}

function createSyncContext(
  { services, database, onRecordsTransferred, ...options }: SyncSessionOptions,
  signal: AbortSignal,
): SyncContext {
  return {
    services,
    onRecordsTransferred,
    api: createAccountApi({ ...options, baseUrl: services.apiBaseUrl, signal }),
    database: {
      ...database,
      // The check runs inside the write queue, where no sign-out can overtake it.
      runTransaction: (source, prepare) =>
        database.runTransaction(source, runQuery => {
          if (signal.aborted) {
            throw new Error(
              'runTransaction was called after the sync session stopped',
            );
          }
          return prepare(runQuery);
        }),
    },
  };
}

export function startSyncSession(options: SyncSessionOptions): SyncSession {
  const { services, database, onSyncEnd } = options;
  const abortController = new AbortController();
  const { signal } = abortController;
  const context = createSyncContext(options, signal);
  const canTransfer = (): boolean => !signal.aborted && scheduler.isOnline();
  const uploads = createUploadQueue(context, canTransfer);
  const downloads = createDownloadQueue(context, canTransfer);
  let firstSync: Promise<SyncResult> | undefined;

  function classifyFailure(error: unknown): SyncResult {
    if (!isConnectionFailure(error)) {
      return 'failed';
    }
    return scheduler.isOnline() ? 'unreachable' : 'offline';
  }

  const recordSync = createSerialJob(async (): Promise<SyncResult> => {
    const result = await syncRecords(context).catch(classifyFailure);
    if (signal.aborted) {
      return 'cancelled';
    }
    onSyncEnd(result);
    // Photos transfer in the background, so text never waits for them.
    void uploads.requestRun();
    void downloads.requestRun();
    return result;
  });

  function requestSync(): Promise<SyncResult> {
    const run = recordSync.requestRun();
    firstSync ??= run;
    return run;
  }

  const scheduler = startSyncScheduler(
    services,
    database,
    () => void requestSync(),
  );

  async function hasPhotosToUpload(): Promise<boolean> {
    return (await database.runRead(selectUnsentCounts)).photoCount > 0;
  }

  async function syncRecordsAndUploads(): Promise<SyncResult> {
    await database.flushChanges();
    const hadPhotosToUpload = await hasPhotosToUpload();
    const result = await requestSync();
    if (
      !hasSyncFinished(result) ||
      !(hadPhotosToUpload || (await hasPhotosToUpload()))
    ) {
      return result;
    }
    await uploads.retryAllUploads();
    const finalResult = await requestSync();
    return finalResult === 'synced' && (await hasPhotosToUpload())
      ? 'incomplete'
      : finalResult;
  }

  return {
    waitForFirstSync: () => firstSync ?? requestSync(),
    syncNow: () =>
      syncRecordsAndUploads().catch(() =>
        signal.aborted ? 'cancelled' : 'failed',
      ),
    retryUpload: uploads.retryUpload,
    prioritizeDownload: downloads.prioritizeDownload,
    deleteAccount: async () => {
      const result = await requestSync();
      if (!hasSyncFinished(result)) {
        throw new Error(
          `deleteAccount needs a finished sync, received ${result}`,
        );
      }
      if (!(await downloads.requestRun())) {
        throw new Error('deleteAccount needs every photo to be downloaded');
      }
      await context.api.deleteAccount();
    },
    stop: async () => {
      abortController.abort();
      scheduler.stop();
      uploads.cancelRetryTimers();
      await Promise.all(
        [recordSync, uploads, downloads].map(job => job.waitUntilIdle()),
      );
    },
  };
}
