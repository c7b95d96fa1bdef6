import type { OutlineLine } from '../outline/types';
import type { Bullet, Entry, Photo } from '../records/types';

export type LineFormat = 'text' | 'markdown' | 'opml';

export interface EntryLine extends OutlineLine {
  collapsed?: boolean;
}

/** An entry in a `LineFormat`, which has no ids. */
export interface LineEntry {
  title: string;
  lines: EntryLine[];
}

export interface EntryRecords {
  entry: Entry;
  bullets: Bullet[];
  photos: Photo[];
}

/** The validated content of a picked file. */
export interface ImportSource {
  entries: EntryRecords[];
  /** False when the reader generated the ids. */
  hasStableIds: boolean;
  /** True when the file nests deeper than `MAX_BULLET_DEPTH`. */
  exceedsMaxDepth: boolean;
  /** Present for a backup. Resolves to null when the photo's file is absent or corrupt. */
  readPhotoBytes?: (photoId: string) => Promise<Uint8Array | null>;
}

export interface TransferCounts {
  entryCount: number;
  bulletCount: number;
  photoCount: number;
  /** Photos that have a record but no file to copy. */
  missingPhotoCount: number;
}

/** `fraction` is between 0 and 1. */
export type ProgressListener = (fraction: number) => void;
