import {
  createTextConflictBullet,
  createTitleConflictBullet,
} from '../records/conflictBullets';
import { createRecordSet } from '../records/factories';
import { getNextTimestamp } from '../records/timestamps';
import type {
  AnyRecord,
  Bullet,
  Entry,
  Collection,
  Photo,
  RecordSet,
  RecordTypes,
} from '../records/types';
import type { EntryRecords } from './types';

export type StoredRecords = {
  [Name in Collection]: Map<string, RecordTypes[Name]>;
};

export interface EntryPlan {
  /** What the device has of the entry. A purged entry is `absent`, since its content is erased. */
  storedState: 'absent' | 'live' | 'recentlyDeleted';
  /** The records to write. A photo with no `localUri` still needs its file. */
  records: RecordSet;
}

/** The version to write, or null when `stored` stays. */
function selectNewVersion<Item extends AnyRecord>(
  imported: Item,
  stored: Item | undefined,
  replacesTombstone: boolean,
): Item | null {
  if (!stored || imported.updatedAt > stored.updatedAt) {
    return imported;
  }
  return stored.deleted && replacesTombstone
    ? { ...imported, updatedAt: getNextTimestamp(stored.updatedAt) }
    : null;
}

/** A stored photo keeps its file and upload state, and gains a file if it was never downloaded. */
function selectNewPhotoVersion(
  imported: Photo,
  stored: Photo | undefined,
  replacesTombstone: boolean,
): Photo | null {
  if (!stored || stored.deleted) {
    return selectNewVersion(imported, stored, replacesTombstone);
  }
  if (imported.updatedAt > stored.updatedAt) {
    const { bulletId, order, updatedAt } = imported;
    return { ...stored, bulletId, order, updatedAt };
  }
  // The server may lack the file too, so it is uploaded.
  return stored.localUri === null ? { ...stored, uploadState: 'none' } : null;
}

/**
 * A later record can hold earlier text, because a collapse or an edit of another bullet also
 * advances `updatedAt`. Stored text that the new version lacks is therefore kept beside it.
 */
function keepReplacedTexts(
  newEntry: Entry | null,
  newBullets: Bullet[],
  stored: StoredRecords,
): Bullet[] {
  const conflictBullets = newBullets.map(bullet => {
    const text = stored.bullets.get(bullet.id)?.text ?? '';
    return bullet.text.includes(text)
      ? null
      : createTextConflictBullet(bullet, text);
  });
  const title = newEntry && stored.entries.get(newEntry.id)?.title;
  if (title && !newEntry.title.includes(title)) {
    conflictBullets.push(createTitleConflictBullet(newEntry.id, title));
  }
  return conflictBullets.filter(bullet => bullet !== null);
}

/** For records with generated ids, which cannot be stored yet. */
export function planNewEntry({
  entry,
  bullets,
  photos,
}: EntryRecords): EntryPlan {
  return {
    storedState: 'absent',
    records: { entries: [entry], bullets, photos },
  };
}

/** Decides record by record: the later `updatedAt` wins, and the device wins a tie. */
export function planEntryImport(
  { entry, bullets, photos }: EntryRecords,
  stored: StoredRecords,
): EntryPlan {
  const storedEntry = stored.entries.get(entry.id);
  const isAbsent = !storedEntry || storedEntry.purged;
  const newEntry = selectNewVersion(entry, storedEntry, isAbsent);
  if (storedEntry?.deleted && !newEntry) {
    return { storedState: 'recentlyDeleted', records: createRecordSet() };
  }

  const newBullets = bullets
    .map(bullet =>
      selectNewVersion(bullet, stored.bullets.get(bullet.id), isAbsent),
    )
    .filter(bullet => bullet !== null);
  // A live photo would make its deleted bullet show again.
  const staysDeleted = (bulletId: string): boolean =>
    stored.bullets.get(bulletId)?.deleted === true &&
    !newBullets.some(({ id }) => id === bulletId);
  const newPhotos = photos
    .filter(({ bulletId }) => !staysDeleted(bulletId))
    .map(photo =>
      selectNewPhotoVersion(photo, stored.photos.get(photo.id), isAbsent),
    )
    .filter(photo => photo !== null);

  return {
    storedState: isAbsent ? 'absent' : 'live',
    records: {
      entries: newEntry ? [newEntry] : [],
      bullets: [
        ...newBullets,
        ...keepReplacedTexts(newEntry, newBullets, stored).map(bullet => ({
          ...bullet,
          updatedAt: entry.updatedAt,
        })),
      ],
      photos: newPhotos,
    },
  };
}
