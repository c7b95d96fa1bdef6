import uuid from 'react-native-uuid';
import { UNSAVED_TIMESTAMP } from './timestamps';
import type { AnyRecord, Bullet, Entry, RecordSet } from './types';

/** A version 7 UUID. It starts with the time, so new records are adjacent in every id index. */
export function createId(timeMs = Date.now()): string {
  const time = timeMs.toString(16).padStart(12, '0');
  const randomDigits = uuid.v4().slice('xxxxxxxx-xxxx-4'.length);
  return `${time.slice(0, 8)}-${time.slice(8)}-7${randomDigits}`;
}

export function createEntry(createdAt: string, id: string = createId()): Entry {
  return {
    id,
    updatedAt: UNSAVED_TIMESTAMP,
    deleted: false,
    purged: false,
    deviceId: null,
    title: '',
    pinned: false,
    pinnedAt: null,
    createdAt,
  };
}

export function createBullet(
  fields: Pick<Bullet, 'entryId' | 'parentId' | 'sortKey'> & Partial<Bullet>,
): Bullet {
  return {
    id: createId(),
    updatedAt: UNSAVED_TIMESTAMP,
    deleted: false,
    purged: false,
    deviceId: null,
    text: '',
    completed: false,
    collapsed: false,
    conflictSourceId: null,
    ...fields,
  };
}

export function createBulletTombstone(bullet: Bullet): Bullet {
  return { ...bullet, text: '', deleted: true, purged: true };
}

export function createEntryTombstone(entry: Entry): Entry {
  return { ...entry, title: '', deleted: true, purged: true };
}

export function createRestoredRecord<Item extends AnyRecord>(
  record: Item,
): Item {
  return { ...record, deleted: false, purged: false };
}

export function createRecordSet({
  entries = [],
  bullets = [],
  photos = [],
}: Partial<RecordSet> = {}): RecordSet {
  return { entries, bullets, photos };
}
