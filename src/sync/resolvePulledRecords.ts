import type { SyncedRecordTypes } from '../../protocol/records';
import type { StoredRecord } from '../database/pulledRecords';
import { mergeRecord } from '../records/mergeRecord';
import type {
  AnyRecord,
  Bullet,
  Collection,
  RecordTypes,
} from '../records/types';

export interface LocalState<Item> {
  deviceId: string;
  storedRecords: Map<string, StoredRecord<Item>>;
  /** Entries and bullets that count as edited, because their text or photos are unsent. */
  idsWithUnsentContent: Set<string>;
}

export interface Resolution<Item> {
  /** Server versions that an unsent row equals or was edited from. */
  acknowledged: Item[];
  /** Server versions that are new to this device. */
  received: Item[];
  /** For each of `received` that conflicts with an unsent row, the merged version. */
  merged: Item[];
  conflictBullets: Bullet[];
}

function hasSameFields(
  pulled: SyncedRecordTypes[Collection],
  local: AnyRecord,
): boolean {
  const fields = Object.keys(pulled) as (keyof typeof pulled)[];
  return fields.every(field => pulled[field] === local[field]);
}

/** A pulled photo keeps this device's file. */
function addDeviceFields(
  pulled: SyncedRecordTypes[Collection],
  local: AnyRecord | undefined,
): AnyRecord {
  if (!('remoteKey' in pulled)) {
    return pulled;
  }
  return local && 'localUri' in local
    ? { ...pulled, localUri: local.localUri, uploadState: local.uploadState }
    : { ...pulled, localUri: null, uploadState: 'done' };
}

/** The server removes a deleted photo's file, so a photo that survives the delete uploads again. */
function queueRestoredPhoto<Item extends AnyRecord>(
  merged: Item,
  remote: Item,
): Item {
  const hasFile = 'localUri' in merged && merged.localUri !== null;
  return hasFile && remote.deleted && !merged.deleted
    ? { ...merged, uploadState: 'queued' }
    : merged;
}

/** True for the base record, and for this device's own push whose response was lost. */
function isAncestorVersion(
  pulled: SyncedRecordTypes[Collection],
  { record, base }: StoredRecord<AnyRecord>,
  deviceId: string,
): boolean {
  return (
    pulled.updatedAt < record.updatedAt &&
    (pulled.deviceId === deviceId || pulled.updatedAt === base?.updatedAt)
  );
}

/** Decides what each pulled record does to the local one. A synced, equal record does nothing. */
export function resolvePulledRecords<Name extends Collection>(
  collection: Name,
  pulledRecords: SyncedRecordTypes[Name][],
  {
    deviceId,
    storedRecords,
    idsWithUnsentContent,
  }: LocalState<RecordTypes[Name]>,
): Resolution<RecordTypes[Name]> {
  const resolution: Resolution<RecordTypes[Name]> = {
    acknowledged: [],
    received: [],
    merged: [],
    conflictBullets: [],
  };
  for (const pulled of pulledRecords) {
    const stored = storedRecords.get(pulled.id);
    const remote = addDeviceFields(pulled, stored?.record) as RecordTypes[Name];
    if (!stored) {
      resolution.received.push(remote);
      continue;
    }
    const local = stored.record;
    const isUnsent = stored.syncState !== 'synced';
    const isEqual = hasSameFields(pulled, local);
    if (isUnsent && (isEqual || isAncestorVersion(pulled, stored, deviceId))) {
      resolution.acknowledged.push(remote);
      continue;
    }
    if (isEqual) {
      continue;
    }
    resolution.received.push(remote);
    if (isUnsent || idsWithUnsentContent.has(local.id)) {
      const { record, conflictBullet } = mergeRecord(
        collection,
        { base: isUnsent ? stored.base : local, local, remote },
        deviceId,
      );
      resolution.merged.push(queueRestoredPhoto(record, remote));
      if (conflictBullet) {
        resolution.conflictBullets.push(conflictBullet);
      }
    }
  }
  return resolution;
}
