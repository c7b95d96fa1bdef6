import uuid from 'react-native-uuid';
import { UNSAVED_TIMESTAMP } from './timestamps';
import type { Bullet, Entry, RecordSet } from './types';

export function createId(): string {
  return uuid.v4();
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

export function createRecordSet({
  entries = [],
  bullets = [],
  photos = [],
}: Partial<RecordSet> = {}): RecordSet {
  return { entries, bullets, photos };
}
