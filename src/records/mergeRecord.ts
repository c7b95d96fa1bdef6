import {
  createTextConflictBullet,
  createTitleConflictBullet,
} from './conflictBullets';
import { getNextTimestamp } from './timestamps';
import type {
  AnyRecord,
  Bullet,
  Collection,
  Entry,
  Photo,
  RecordTypes,
} from './types';

/** Two concurrent versions of one record, and their common ancestor if it is known. */
export interface Versions<Item> {
  base: Item | null;
  local: Item;
  remote: Item;
}

export interface MergeResult<Item> {
  record: Item;
  /** A new bullet with the losing text, when both sides changed the text. */
  conflictBullet: Bullet | null;
}

function hasChanged<Item extends AnyRecord>(
  version: Item,
  base: Item | null,
  fields: (keyof Item)[],
): boolean {
  return base === null || fields.some(field => version[field] !== base[field]);
}

/** The side that changed any of `fields`, or the later one when both did. A tie goes to `remote`. */
function selectVersion<Item extends AnyRecord>(
  { base, local, remote }: Versions<Item>,
  ...fields: (keyof Item)[]
): Item {
  if (!hasChanged(local, base, fields)) {
    return remote;
  }
  const isLocalLater = local.updatedAt > remote.updatedAt;
  return isLocalLater || !hasChanged(remote, base, fields) ? local : remote;
}

/** An edit beats a delete. The remote side has edited if it changed any of `editFields`. */
function mergeDeleted<Item extends AnyRecord>(
  { base, local, remote }: Versions<Item>,
  ...editFields: (keyof Item)[]
): boolean {
  return (
    local.deleted && (remote.deleted || !hasChanged(remote, base, editFields))
  );
}

function mergeText<Field extends 'text' | 'title'>(
  versions: Versions<AnyRecord & Record<Field, string>>,
  field: Field,
): { winningText: string; losingText: string } {
  const { base, local, remote } = versions;
  const winner = selectVersion(versions, field);
  const winningText = winner[field];
  const losingText = (winner === local ? remote : local)[field];

  if (losingText === winningText || losingText === base?.[field]) {
    return { winningText, losingText: '' };
  }
  return winningText === ''
    ? { winningText: losingText, losingText: '' }
    : { winningText, losingText };
}

function mergeEntry(versions: Versions<Entry>): MergeResult<Entry> {
  const { winningText, losingText } = mergeText(versions, 'title');
  const record: Entry = {
    ...selectVersion(versions, 'pinned', 'pinnedAt'),
    title: winningText,
    deleted: mergeDeleted(versions, 'updatedAt'),
  };
  return {
    record,
    conflictBullet: createTitleConflictBullet(record.id, losingText),
  };
}

function mergeBullet(versions: Versions<Bullet>): MergeResult<Bullet> {
  const { winningText, losingText } = mergeText(versions, 'text');
  const record: Bullet = {
    ...selectVersion(versions, 'entryId', 'parentId', 'sortKey'),
    text: winningText,
    completed: selectVersion(versions, 'completed').completed,
    collapsed: selectVersion(versions, 'collapsed').collapsed,
    conflictSourceId: selectVersion(versions, 'conflictSourceId')
      .conflictSourceId,
    deleted: mergeDeleted(versions, 'updatedAt'),
  };
  return {
    record,
    conflictBullet: createTextConflictBullet(record, losingText),
  };
}

function mergePhoto(versions: Versions<Photo>): MergeResult<Photo> {
  const record: Photo = {
    ...selectVersion(versions, 'bulletId', 'order'),
    remoteKey: selectVersion(versions, 'remoteKey').remoteKey,
    localUri: selectVersion(versions, 'localUri').localUri,
    uploadState: selectVersion(versions, 'uploadState').uploadState,
    // A finished upload also writes the photo, but is not an edit.
    deleted: mergeDeleted(versions, 'bulletId', 'order', 'deleted'),
  };
  return { record, conflictBullet: null };
}

const FIELD_MERGERS: {
  [Name in Collection]: (
    versions: Versions<RecordTypes[Name]>,
  ) => MergeResult<RecordTypes[Name]>;
} = { entries: mergeEntry, bullets: mergeBullet, photos: mergePhoto };

/** Merges field by field. The results are written by `deviceId`, 1 ms after both versions. */
export function mergeRecord<Name extends Collection>(
  collection: Name,
  versions: Versions<RecordTypes[Name]>,
  deviceId: string,
): MergeResult<RecordTypes[Name]> {
  const { local, remote } = versions;
  const { record, conflictBullet }: MergeResult<RecordTypes[Name]> =
    local.purged || remote.purged
      ? { record: local.purged ? remote : local, conflictBullet: null }
      : FIELD_MERGERS[collection](versions);
  const updatedAt = getNextTimestamp(
    local.updatedAt > remote.updatedAt ? local.updatedAt : remote.updatedAt,
  );
  return {
    record: { ...record, updatedAt, deviceId },
    conflictBullet: conflictBullet && {
      ...conflictBullet,
      updatedAt,
      deviceId,
    },
  };
}
