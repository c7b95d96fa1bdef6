import { COLLECTIONS } from '../../protocol/records';
import { createRecordSet } from '../records/factories';
import { mergeRecord } from '../records/mergeRecord';
import type {
  Change,
  Collection,
  RecordSet,
  RecordTypes,
} from '../records/types';

/** The edits that are on screen but not yet committed, at most one for each record id. */
export type UnsavedChanges = {
  [Name in Collection]: Map<string, Change<RecordTypes[Name]>>;
};

export function createUnsavedChanges(): UnsavedChanges {
  return { entries: new Map(), bullets: new Map(), photos: new Map() };
}

export function addUnsavedChange<Name extends Collection>(
  unsavedChanges: UnsavedChanges,
  collection: Name,
  { before, after }: Change<RecordTypes[Name]>,
): void {
  const earlierChange = unsavedChanges[collection].get(after.id);
  unsavedChanges[collection].set(after.id, {
    before: earlierChange ? earlierChange.before : before,
    after,
  });
}

export function listUnsavedRecords({
  entries,
  bullets,
  photos,
}: UnsavedChanges): RecordSet {
  return {
    entries: Array.from(entries.values(), change => change.after),
    bullets: Array.from(bullets.values(), change => change.after),
    photos: Array.from(photos.values(), change => change.after),
  };
}

/** Removes the changes in `savedRecords`. A record that was edited during the write stays unsaved. */
export function markRecordsSaved(
  unsavedChanges: UnsavedChanges,
  savedRecords: RecordSet,
): void {
  COLLECTIONS.forEach(<Name extends Collection>(collection: Name) => {
    for (const record of savedRecords[collection]) {
      const change = unsavedChanges[collection].get(record.id);
      if (change && change.after !== record) {
        change.before = record;
      } else {
        unsavedChanges[collection].delete(record.id);
      }
    }
  });
}

/**
 * An edit made during a transaction started from the version that the transaction
 * replaced. Merges each such edit with `committedRecords`, so that saving it loses
 * nothing, and returns the newest version of every record involved.
 */
export function rebaseUnsavedChanges(
  unsavedChanges: UnsavedChanges,
  committedRecords: RecordSet,
  deviceId: string,
): RecordSet {
  const newestRecords = createRecordSet();
  COLLECTIONS.forEach(<Name extends Collection>(collection: Name) => {
    for (const remote of committedRecords[collection]) {
      const change = unsavedChanges[collection].get(remote.id);
      if (!change) {
        newestRecords[collection].push(remote);
        continue;
      }
      const { record, conflictBullet } = mergeRecord(
        collection,
        { base: change.before, local: change.after, remote },
        deviceId,
      );
      unsavedChanges[collection].set(record.id, {
        before: remote,
        after: record,
      });
      newestRecords[collection].push(record);
      if (conflictBullet) {
        addUnsavedChange(unsavedChanges, 'bullets', {
          before: null,
          after: conflictBullet,
        });
        newestRecords.bullets.push(conflictBullet);
      }
    }
  });
  return newestRecords;
}
