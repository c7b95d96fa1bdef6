import { millisecondsInHour } from 'date-fns/constants';
import type { FastifyBaseLogger } from 'fastify';
import { deleteExpiredTokens } from './database/accountQueries';
import { deleteExpiredCodes } from './database/codeQueries';
import type { Database } from './database/connection';
import {
  deleteExpiredMediaFiles,
  deleteOwnerlessMediaFiles,
} from './database/mediaQueries';
import type { MediaStore } from './mediaStore';
import type { Services } from './services';

const CLEAN_UP_INTERVAL_MS = millisecondsInHour;

export async function deleteExpiredData(
  database: Database,
  mediaStore: MediaStore,
): Promise<void> {
  await deleteExpiredCodes(database);
  await deleteExpiredTokens(database);
  await mediaStore.deleteStaleTemporaryFiles();

  // The rows stay locked until their files are gone, so a parallel upload of the same key
  // waits, and an interrupted run is repeated.
  await database.runTransaction(async transaction => {
    for (const key of await deleteExpiredMediaFiles(transaction)) {
      await mediaStore.deleteFile(key);
    }
    for (const ownerId of await deleteOwnerlessMediaFiles(transaction)) {
      await mediaStore.deleteOwnerDirectory(ownerId);
    }
  });
}

/** Runs at once and then hourly. Returns a function that stops the job and awaits a run in progress. */
export function startCleanUpJob(
  { database, mediaStore }: Services,
  logger: FastifyBaseLogger,
): () => Promise<void> {
  async function runCleanUp(): Promise<void> {
    try {
      await deleteExpiredData(database, mediaStore);
      logger.info('clean-up completed');
    } catch (error) {
      logger.error({ err: error }, 'clean-up failed');
    }
  }

  let currentRun = runCleanUp();
  const timer = setInterval(() => {
    currentRun = currentRun.then(runCleanUp);
  }, CLEAN_UP_INTERVAL_MS);

  return () => {
    clearInterval(timer);
    return currentRun;
  };
}
