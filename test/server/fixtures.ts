import { randomBytes, randomUUID } from 'node:crypto';
import { JPEG_SIGNATURE } from '../../protocol/jpeg';
import type { Bullet, Entry, SyncedPhoto } from '../../protocol/records';

export const EARLIER_TIME = '2027-01-08T09:40:00.000Z';
export const DEFAULT_TIME = '2027-01-08T09:41:00.000Z';
export const LATER_TIME = '2027-01-08T09:42:00.000Z';

function buildVersionFields() {
  return {
    id: randomUUID(),
    updatedAt: DEFAULT_TIME,
    deleted: false,
    purged: false,
    deviceId: randomUUID(),
  };
}

export function buildEntry(overrides?: Partial<Entry>): Entry {
  return {
    ...buildVersionFields(),
    title: 'Groceries',
    pinned: false,
    pinnedAt: null,
    createdAt: EARLIER_TIME,
    ...overrides,
  };
}

export function buildBullet(overrides?: Partial<Bullet>): Bullet {
  return {
    ...buildVersionFields(),
    entryId: randomUUID(),
    parentId: null,
    sortKey: 'a0',
    text: 'Paint the fence',
    completed: false,
    collapsed: false,
    conflictSourceId: null,
    ...overrides,
  };
}

export function buildBullets(
  count: number,
  overrides?: Partial<Bullet>,
): Bullet[] {
  return Array.from({ length: count }, () => buildBullet(overrides));
}

export function buildPhoto(overrides?: Partial<SyncedPhoto>): SyncedPhoto {
  return {
    ...buildVersionFields(),
    bulletId: randomUUID(),
    order: 0,
    remoteKey: null,
    width: 1600,
    height: 1200,
    bytes: 2048,
    ...overrides,
  };
}

/** A JPEG signature followed by random bytes. */
export function buildJpegBytes(byteCount = 2048): Buffer {
  const bytes = randomBytes(byteCount);
  bytes.set(JPEG_SIGNATURE);
  return bytes;
}

export function buildIncorrectCode(correctCode: string | undefined): string {
  return correctCode === '000000' ? '000001' : '000000';
}
