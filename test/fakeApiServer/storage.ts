import type { Collection } from '../../protocol/records';
import { createRecordTable, type RecordTable } from './recordTable';

type AccountData = Record<Collection, RecordTable> & {
  mediaFiles: Map<string, Uint8Array>;
};

/** Every account's records and photo files, by user id. */
export type Snapshot = ReadonlyMap<string, AccountData>;

function createAccountData(source?: AccountData): AccountData {
  return {
    entries: createRecordTable(source?.entries),
    bullets: createRecordTable(source?.bullets),
    photos: createRecordTable(source?.photos),
    mediaFiles: new Map(source?.mediaFiles),
  };
}

function copySnapshot(snapshot: Snapshot): Map<string, AccountData> {
  return new Map(
    [...snapshot].map(([userId, data]) => [userId, createAccountData(data)]),
  );
}

export function createStorage(createId: () => string) {
  let dataByUserId = new Map<string, AccountData>();
  let syncEpoch = createId();

  return {
    getSyncEpoch: () => syncEpoch,
    getAccountData(userId: string): AccountData {
      const data = dataByUserId.get(userId) ?? createAccountData();
      dataByUserId.set(userId, data);
      return data;
    },
    deleteAccountData(userId: string): void {
      dataByUserId.delete(userId);
    },
    createSnapshot: (): Snapshot => copySnapshot(dataByUserId),
    restoreSnapshot(snapshot: Snapshot): void {
      dataByUserId = copySnapshot(snapshot);
      syncEpoch = createId();
    },
  };
}

export type Storage = ReturnType<typeof createStorage>;
