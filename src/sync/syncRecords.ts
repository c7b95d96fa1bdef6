import { COLLECTIONS, type Collection } from '../../protocol/records';
import { buildCursorStatement } from '../database/syncCursors';
import { removeExpiredRecords } from './entryDeletion';
import { pullCollection } from './pullRecords';
import { pushCollection } from './pushRecords';
import type { SyncContext } from './syncContext';

const MAX_ROUND_COUNT = 4;

/** `incomplete`: the server refused some records, which stay unsent. All others are synced. */
export type RecordSyncResult = 'synced' | 'incomplete';

async function pullCollections(context: SyncContext): Promise<void> {
  for (const collection of COLLECTIONS) {
    if ((await pullCollection(context, collection)) === 'reset') {
      return pullCollections(context);
    }
  }
}

/** Pulls and then pushes every collection, and repeats while the server rejects a record. */
export async function syncRecords(
  context: SyncContext,
): Promise<RecordSyncResult> {
  for (let round = 1; round <= MAX_ROUND_COUNT; round += 1) {
    await pullCollections(context);
    await removeExpiredRecords(context);

    const rejectedCollections: Collection[] = [];
    let hasInvalidRecords = false;
    for (const collection of COLLECTIONS) {
      const result = await pushCollection(context, collection);
      hasInvalidRecords ||= result.invalidCount > 0;
      if (result.rejectedCount > 0) {
        rejectedCollections.push(collection);
      }
    }
    if (rejectedCollections.length === 0) {
      return hasInvalidRecords ? 'incomplete' : 'synced';
    }
    if (round === MAX_ROUND_COUNT - 1) {
      // The server's version can be behind the cursor, as when a record is written again
      // after its tombstone was removed. The last round therefore pulls everything.
      await context.database.runTransaction('sync', () => ({
        statements: rejectedCollections.map(collection =>
          buildCursorStatement(collection, null),
        ),
      }));
    }
  }
  return 'incomplete';
}
