import { hasJpegSignature } from '../../protocol/jpeg';
import { MAX_PHOTO_BYTES } from '../../protocol/limits';
import { decodeText } from './decodeText';
import {
  EXPORT_NAME_PREFIX,
  getBackupPhotoPath,
  parseFileName,
} from './fileNames';
import { ImportError, MAX_TEXT_FILE_BYTES } from './importError';
import { parseJsonExport } from './jsonFormat';
import type { ImportSource } from './types';
import {
  listZipMembers,
  readZipMember,
  type RandomAccessFile,
  type ZipMember,
} from './zipReader';

/** Above the limit for a text file, so that the backup of a very large collection still opens. */
const MAX_BACKUP_JSON_BYTES = 3 * MAX_TEXT_FILE_BYTES;
/** Applies once the content exceeds `MAX_TEXT_FILE_BYTES`. */
const MAX_COMPRESSION_RATIO = 20;
/** On Android, react-native-fs converts a read position to a 32-bit integer. */
const MAX_ANDROID_READ_OFFSET = 2 ** 31 - 1;
const PATH_OUTSIDE_DIRECTORY = /^\/|^[a-z]:|(?:^|\/)\.\.(?:\/|$)/i;

function isJsonExport({ path }: ZipMember): boolean {
  const { baseName, extension } = parseFileName(path);
  return extension === 'json' && baseName.startsWith(EXPORT_NAME_PREFIX);
}

async function readPhotoMember(
  file: RandomAccessFile,
  member: ZipMember | undefined,
): Promise<Uint8Array | null> {
  if (!member || member.size > MAX_PHOTO_BYTES) {
    return null;
  }
  try {
    const bytes = await readZipMember(file, member);
    return hasJpegSignature(bytes) ? bytes : null;
  } catch (error) {
    // One corrupt photo must not cost the rest of the backup.
    if (error instanceof ImportError) {
      return null;
    }
    throw error;
  }
}

/** The export can be in any directory of the archive, with its photos beside it. */
export async function readBackup(
  file: RandomAccessFile,
): Promise<ImportSource> {
  const members = await listZipMembers(file).catch((error: unknown) => {
    throw file.size > MAX_ANDROID_READ_OFFSET
      ? new ImportError('zipPastReadLimit')
      : error;
  });
  if (members.some(({ path }) => PATH_OUTSIDE_DIRECTORY.test(path))) {
    throw new ImportError('unsafeZipPath');
  }
  const jsonMember = members.find(isJsonExport);
  const totalSize = members.reduce((sum, { size }) => sum + size, 0);
  if (
    totalSize >
      Math.max(MAX_TEXT_FILE_BYTES, file.size * MAX_COMPRESSION_RATIO) ||
    (jsonMember && jsonMember.size > MAX_BACKUP_JSON_BYTES)
  ) {
    throw new ImportError('zipTooLarge');
  }
  if (!jsonMember) {
    throw new ImportError('foreignZip');
  }

  const directory = jsonMember.path.slice(
    0,
    jsonMember.path.lastIndexOf('/') + 1,
  );
  const membersByPath = new Map(members.map(member => [member.path, member]));
  const json = decodeText(await readZipMember(file, jsonMember));
  return {
    entries: await parseJsonExport(json),
    hasStableIds: true,
    exceedsMaxDepth: false,
    readPhotoBytes: photoId =>
      readPhotoMember(
        file,
        membersByPath.get(directory + getBackupPhotoPath(photoId)),
      ),
  };
}
