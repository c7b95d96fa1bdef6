import { formatISO } from 'date-fns/formatISO';
import { findSplitOffset } from '../outline/splitLongText';

export const EXPORT_NAME_PREFIX = 'dotleaf-export';
export const BACKUP_NAME_PREFIX = 'dotleaf-backup';

/** At 3 bytes for each UTF-16 code unit, this fits the 255-byte limit of a file name. */
const MAX_BASE_NAME_LENGTH = 80;
/** Reserved in a path on some system, or in a file URI. */
const RESERVED_CHARACTERS = /[\\/:*?"<>|%#\p{Cc}\s]+/gu;
const EXTENSION = /\.([a-z][a-z0-9]*)$/i;

export interface FileName {
  baseName: string;
  /** Lower case, with no dot. Empty when the name has none. */
  extension: string;
}

/** Some document providers report a whole path as `name`. */
export function parseFileName(name: string): FileName {
  const lastSegment = name.split(/[\\/]/).at(-1) ?? '';
  return {
    baseName: lastSegment.replace(EXTENSION, ''),
    extension: EXTENSION.exec(lastSegment)?.[1]?.toLowerCase() ?? '',
  };
}

export function createDatedBaseName(prefix: string, timeMs: number): string {
  return `${prefix}-${formatISO(timeMs, { representation: 'date' })}`;
}

/** One path segment. Empty when `title` has no usable character. */
export function convertTitleToBaseName(title: string): string {
  const name = title.replace(RESERVED_CHARACTERS, ' ').replace(/^[. ]+/, '');
  return name
    .slice(0, findSplitOffset(name, MAX_BASE_NAME_LENGTH))
    .replace(/[. ]+$/, '');
}

/** Relative to the directory of the backup's JSON file. */
export function getBackupPhotoPath(photoId: string): string {
  return `photos/${photoId}.jpg`;
}

/** Inside the cache directory. Holds every file that is given to the share sheet. */
export const SHARE_DIRECTORY = 'share';
