import { createStore, type StoreApi } from 'zustand/vanilla';
import { COLLECTIONS } from '../../protocol/records';
import type {
  RunQuery,
  Services,
  SqlStatement,
  Unsubscribe,
} from '../platform/services';
import { createRecordSet } from '../records/factories';
import { formatTimestamp, getNextTimestamp } from '../records/timestamps';
import type {
  AnyRecord,
  Change,
  ChangeSet,
  Collection,
  RecordSet,
} from '../records/types';
import { createSerialQueue } from '../utils/createSerialQueue';
import { loadDeviceId, replaceDeviceId } from './deviceId';
import { migrateDatabase } from './migrateDatabase';
import { buildLocalWriteStatements } from './recordSql';
import {
  addUnsavedChange,
  createUnsavedChanges,
  listUnsavedRecords,
  markRecordsSaved,
  rebaseUnsavedChanges,
} from './unsavedChanges';

export const WRITE_RETRY_DELAY_MS = 2000;

/** `user` changes need to be pushed. `sync` changes come from the server or a photo transfer. */
export type ChangeSource = 'user' | 'sync';

export type RecordListener = (records: RecordSet, source: ChangeSource) => void;

export interface Transaction {
  statements: SqlStatement[];
  /** The new version of every record whose fields `statements` change. */
  records?: Partial<RecordSet>;
}

export interface LocalDatabase {
  /**
   * Sets each record's `updatedAt` and `deviceId`, notifies the subscribers and starts
   * the write, all before it returns. A failed write is retried until it succeeds.
   */
  saveChanges: (changes: Partial<ChangeSet>) => void;
  /** Resolves once every earlier change is committed, and rejects if the write fails. */
  flushChanges: () => Promise<void>;
  /** The records from `saveChanges` that a query does not return yet. */
  listUnsavedRecords: () => RecordSet;
  saveStatus: StoreApi<{ hasWriteFailed: boolean }>;
  /** Runs `read` after the earlier writes. Later writes wait for it, so keep it short. */
  runRead: <Result>(
    read: (runQuery: RunQuery) => Promise<Result>,
  ) => Promise<Result>;
  /** Reads, then commits, with no other write in between. A failure rejects and is not retried. */
  runTransaction: (
    source: ChangeSource,
    prepare: (runQuery: RunQuery) => Transaction | Promise<Transaction>,
  ) => Promise<void>;
  subscribeToRecords: (listener: RecordListener) => Unsubscribe;
  getDeviceId: () => string;
  /** Gives an emptied database a new identity. */
  resetDeviceId: () => Promise<void>;
}

type DatabaseServices = Pick<
  Services,
  'openSqlConnection' | 'keyValueStorage' | 'getCurrentTime'
>;

function isPinChange({ before, after }: Change<AnyRecord>): boolean {
  return (
    before !== null &&
    'pinned' in before &&
    'pinned' in after &&
    before.pinned !== after.pinned
  );
}

/** A pin advances `updatedAt` by 1 ms only, so the entry keeps its date. So does a clock that is behind. */
function getUpdatedAt(
  change: Change<AnyRecord>,
  currentTimestamp: string,
): string {
  const { updatedAt } = change.before ?? change.after;
  return currentTimestamp > updatedAt && !isPinChange(change)
    ? currentTimestamp
    : getNextTimestamp(updatedAt);
}

export async function openLocalDatabase({
  openSqlConnection,
  keyValueStorage,
  getCurrentTime,
}: DatabaseServices): Promise<LocalDatabase> {
  const connection = await openSqlConnection();
  await connection.runQuery('PRAGMA journal_mode = WAL');
  // Android gives SQLite no directory for the temporary files of a large statement.
  await connection.runQuery('PRAGMA temp_store = MEMORY');
  // Up to 32 MB. The default, 2 MB, is less than a large notebook's search index or id index.
  await connection.runQuery('PRAGMA cache_size = -32000');
  // Each pulled page rewrites much of the id index, and would fill the default 1,000 pages.
  await connection.runQuery('PRAGMA wal_autocheckpoint = 4000');
  await migrateDatabase(connection);
  let deviceId = await loadDeviceId(connection, keyValueStorage);

  const enqueueTask = createSerialQueue();
  const unsavedChanges = createUnsavedChanges();
  const saveStatus = createStore(() => ({ hasWriteFailed: false }));
  const listeners = new Set<RecordListener>();
  let isWriteQueued = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function writeUnsavedChanges(): Promise<void> {
    const records = listUnsavedRecords(unsavedChanges);
    const statements = buildLocalWriteStatements(records);
    if (statements.length === 0) {
      return;
    }
    clearTimeout(retryTimer);
    try {
      await connection.executeBatch(statements);
    } catch (error) {
      retryTimer = setTimeout(queueWrite, WRITE_RETRY_DELAY_MS);
      saveStatus.setState({ hasWriteFailed: true });
      throw error;
    }
    markRecordsSaved(unsavedChanges, records);
    saveStatus.setState({ hasWriteFailed: false });
  }

  function queueWrite(): void {
    if (isWriteQueued) {
      return;
    }
    isWriteQueued = true;
    enqueueTask(() => {
      isWriteQueued = false;
      return writeUnsavedChanges();
    }).catch(() => {
      // writeUnsavedChanges has set saveStatus and scheduled the retry.
    });
  }

  function saveChanges(changes: Partial<ChangeSet>): void {
    const currentTimestamp = formatTimestamp(getCurrentTime());
    const records = createRecordSet();
    COLLECTIONS.forEach(<Name extends Collection>(collection: Name) => {
      const collectionChanges: ChangeSet[Name] = changes[collection] ?? [];
      for (const change of collectionChanges) {
        const { before } = change;
        const updatedAt = getUpdatedAt(change, currentTimestamp);
        const after = { ...change.after, updatedAt, deviceId };
        addUnsavedChange(unsavedChanges, collection, { before, after });
        records[collection].push(after);
      }
    });
    queueWrite();
    listeners.forEach(listener => listener(records, 'user'));
  }

  return {
    saveChanges,
    flushChanges: () => enqueueTask(writeUnsavedChanges),
    listUnsavedRecords: () => listUnsavedRecords(unsavedChanges),
    saveStatus,
    runRead: read => enqueueTask(() => read(connection.runQuery)),
    runTransaction: (source, prepare) =>
      enqueueTask(async () => {
        await writeUnsavedChanges();
        const { statements, records } = await prepare(connection.runQuery);
        if (statements.length === 0) {
          return;
        }
        await connection.executeBatch(statements);
        if (records) {
          const newestRecords = rebaseUnsavedChanges(
            unsavedChanges,
            createRecordSet(records),
            deviceId,
          );
          listeners.forEach(listener => listener(newestRecords, source));
        }
      }),
    subscribeToRecords: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getDeviceId: () => deviceId,
    resetDeviceId: () =>
      enqueueTask(async () => {
        deviceId = await replaceDeviceId(connection, keyValueStorage);
      }),
  };
}
