import { COLLECTIONS } from '../../protocol/records';
import type { RunQuery, SqlStatement } from '../platform/services';
import type { Transaction } from './localDatabase';
import {
  buildQueuedUploadsWrite,
  selectPhotosWithFiles,
} from './photoTransfers';
import { buildEpochStatement } from './syncCursors';

/** A pull can deliver a bullet before its entry, which after a reset may never arrive. */
const INSERT_MISSING_ENTRIES = `INSERT INTO entries
  (id, createdAt, updatedAt, title, pinned, deleted, purged, syncState, ownerId)
  SELECT entryId, min(updatedAt), min(updatedAt), '', 0, 0, 0, 'pending', (SELECT ownerId FROM device)
  FROM bullets WHERE NOT deleted AND entryId NOT IN (SELECT id FROM entries) GROUP BY entryId`;

interface AccountLink {
  /** Null while the device is signed out. */
  ownerId: string | null;
  /** The account that the device last signed in to. */
  linkedUserId: string | null;
}

export async function selectAccountLink(
  runQuery: RunQuery,
): Promise<AccountLink> {
  const [link] = await runQuery<AccountLink>(
    'SELECT ownerId, linkedUserId FROM device',
  );
  return link!;
}

export function buildOwnerStatements(ownerId: string | null): SqlStatement[] {
  return ['device', 'entries'].map(table => ({
    sql: `UPDATE ${table} SET ownerId = ?`,
    parameters: [ownerId],
  }));
}

/** Discards what the device knows of the server, so that it pulls, pushes and uploads everything. */
export async function prepareSyncReset(
  runQuery: RunQuery,
): Promise<Transaction> {
  const { statements, records } = buildQueuedUploadsWrite(
    await selectPhotosWithFiles(runQuery),
  );
  return {
    statements: [
      ...statements,
      ...COLLECTIONS.map(collection => ({
        sql: `UPDATE ${collection} SET syncState = 'pending', baseRecord = NULL, syncedAt = NULL`,
      })),
      { sql: INSERT_MISSING_ENTRIES },
      { sql: 'DELETE FROM syncCursors' },
      buildEpochStatement(null),
    ],
    records,
  };
}

/** Gives the records to `userId`. The previously linked account resumes where it stopped. */
export async function prepareAccountLink(
  runQuery: RunQuery,
  userId: string,
): Promise<Transaction> {
  const { linkedUserId } = await selectAccountLink(runQuery);
  const isAnotherAccount = linkedUserId !== null && linkedUserId !== userId;
  const reset = isAnotherAccount ? await prepareSyncReset(runQuery) : null;
  return {
    statements: [
      ...(reset?.statements ?? []),
      ...buildOwnerStatements(userId),
      { sql: 'UPDATE device SET linkedUserId = ?', parameters: [userId] },
    ],
    records: reset?.records,
  };
}
