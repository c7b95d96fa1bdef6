import type {
  Bullet,
  Collection,
  Entry,
  SyncedPhoto,
} from '../../protocol/records';

export type { Bullet, Collection, Entry };

export type UploadState = 'none' | 'queued' | 'uploading' | 'done' | 'failed';

export interface Photo extends SyncedPhoto {
  /** Relative to the document directory. Null until the file is downloaded. */
  readonly localUri: string | null;
  readonly uploadState: UploadState;
}

/**
 * Records in memory have no `ownerId`, `syncState` or `baseRecord`. Those exist
 * only as columns, so an edit made from an older copy cannot overwrite them.
 */
export interface RecordTypes {
  entries: Entry;
  bullets: Bullet;
  photos: Photo;
}

export type AnyRecord = RecordTypes[Collection];

export type RecordSet = { [Name in Collection]: RecordTypes[Name][] };

export interface Change<Item> {
  /** Null for a new record. */
  before: Item | null;
  after: Item;
}

export type ChangeSet = { [Name in Collection]: Change<RecordTypes[Name]>[] };
