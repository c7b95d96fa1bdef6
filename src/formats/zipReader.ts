// fflate inflates the data, but neither of its archive readers suits a backup. unzipSync needs
// the whole archive in memory. Unzip finds the end of a streamed file by scanning for a header
// signature, which JPEG data can contain. So files are located through the central directory.
import { crc32 } from '@exodus/bytes/crc.js';
import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { Inflate } from 'fflate/browser';
import type { ByteRange } from '../platform/services';
import { ImportError } from './importError';

// Field offsets and record lengths in bytes, from PKWARE's APPNOTE.TXT.
const END_RECORD = { directorySize: 12, directoryOffset: 16, length: 22 };
const ZIP64_LOCATOR = { endRecordOffset: 8, length: 20 };
const ZIP64_END_RECORD = { directorySize: 40, directoryOffset: 48, length: 56 };
const LOCAL_HEADER = { nameLength: 26, extraLength: 28, length: 30 };
const DIRECTORY_HEADER = {
  flags: 8,
  method: 10,
  checksum: 16,
  compressedSize: 20,
  size: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  headerOffset: 42,
  length: 46,
};

const END_SIGNATURE = 0x06054b50;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const DIRECTORY_SIGNATURE = 0x02014b50;
const ZIP64_EXTRA_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const MAX_COMMENT_BYTES = 0xffff;
const ENCRYPTED_FLAG = 1;
const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;

const MAX_DIRECTORY_BYTES = 32 * 1024 * 1024;
const STORED_CHUNK_BYTES = 1024 * 1024;
/** Deflate expands at most 1,032 times, so this bounds the work on a file with a false size. */
const DEFLATED_CHUNK_BYTES = 32 * 1024;

export interface RandomAccessFile {
  size: number;
  readRange: (range: ByteRange) => Promise<Uint8Array>;
}

export interface ZipMember {
  /** Separated by `/`, also when Windows wrote `\`. */
  path: string;
  isDeflated: boolean;
  checksum: number;
  size: number;
  compressedSize: number;
  headerOffset: number;
}

async function readView(
  file: RandomAccessFile,
  range: ByteRange,
): Promise<DataView> {
  if (range.offset + range.length > file.size) {
    throw new ImportError('invalidZip');
  }
  const bytes = await file.readRange(range);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** `decode` reads untrusted bytes, so any error of its own means a corrupt archive. */
function decodeOrRefuse<Result>(decode: () => Result): Result {
  try {
    return decode();
  } catch (error) {
    throw error instanceof ImportError ? error : new ImportError('invalidZip');
  }
}

function getUint64(view: DataView, offset: number): number {
  return (
    view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32
  );
}

async function findDirectory(file: RandomAccessFile): Promise<ByteRange> {
  const length = Math.min(
    file.size,
    ZIP64_LOCATOR.length + END_RECORD.length + MAX_COMMENT_BYTES,
  );
  const tail = await readView(file, { offset: file.size - length, length });
  let endOffset = length - END_RECORD.length;
  while (endOffset >= 0 && tail.getUint32(endOffset, true) !== END_SIGNATURE) {
    endOffset -= 1;
  }
  if (endOffset < 0) {
    throw new ImportError('invalidZip');
  }
  const locatorOffset = endOffset - ZIP64_LOCATOR.length;
  if (
    locatorOffset < 0 ||
    tail.getUint32(locatorOffset, true) !== ZIP64_LOCATOR_SIGNATURE
  ) {
    return {
      offset: tail.getUint32(endOffset + END_RECORD.directoryOffset, true),
      length: tail.getUint32(endOffset + END_RECORD.directorySize, true),
    };
  }
  const endRecord = await readView(file, {
    offset: getUint64(tail, locatorOffset + ZIP64_LOCATOR.endRecordOffset),
    length: ZIP64_END_RECORD.length,
  });
  return {
    offset: getUint64(endRecord, ZIP64_END_RECORD.directoryOffset),
    length: getUint64(endRecord, ZIP64_END_RECORD.directorySize),
  };
}

/** Replaces each placeholder in `member` with its value from the ZIP64 extra field. */
function applyZip64Values(member: ZipMember, extra: DataView): void {
  const fields = (['size', 'compressedSize', 'headerOffset'] as const).filter(
    field => member[field] === ZIP64_PLACEHOLDER,
  );
  // An extra field is a 2-byte id, a 2-byte length and its data.
  let offset = 0;
  while (
    fields.length > 0 &&
    extra.getUint16(offset, true) !== ZIP64_EXTRA_ID
  ) {
    offset += 4 + extra.getUint16(offset + 2, true);
  }
  fields.forEach((field, index) => {
    member[field] = getUint64(extra, offset + 4 + index * 8);
  });
}

function parseDirectory(directory: DataView): ZipMember[] {
  const members: ZipMember[] = [];
  let offset = 0;
  const getUint16 = (field: number): number =>
    directory.getUint16(offset + field, true);
  const getUint32 = (field: number): number =>
    directory.getUint32(offset + field, true);

  while (offset < directory.byteLength) {
    if (getUint32(0) !== DIRECTORY_SIGNATURE) {
      throw new ImportError('invalidZip');
    }
    const method = getUint16(DIRECTORY_HEADER.method);
    if (
      getUint16(DIRECTORY_HEADER.flags) & ENCRYPTED_FLAG ||
      (method !== STORED_METHOD && method !== DEFLATE_METHOD)
    ) {
      throw new ImportError('unsupportedZip');
    }
    const nameStart = directory.byteOffset + offset + DIRECTORY_HEADER.length;
    const nameLength = getUint16(DIRECTORY_HEADER.nameLength);
    const extraLength = getUint16(DIRECTORY_HEADER.extraLength);
    const name = new Uint8Array(directory.buffer, nameStart, nameLength);
    const member = {
      path: utf8toStringLoose(name).replaceAll('\\', '/'),
      isDeflated: method === DEFLATE_METHOD,
      checksum: getUint32(DIRECTORY_HEADER.checksum),
      size: getUint32(DIRECTORY_HEADER.size),
      compressedSize: getUint32(DIRECTORY_HEADER.compressedSize),
      headerOffset: getUint32(DIRECTORY_HEADER.headerOffset),
    };
    applyZip64Values(
      member,
      new DataView(directory.buffer, nameStart + nameLength, extraLength),
    );
    members.push(member);
    offset +=
      DIRECTORY_HEADER.length +
      nameLength +
      extraLength +
      getUint16(DIRECTORY_HEADER.commentLength);
  }
  return members;
}

export async function listZipMembers(
  file: RandomAccessFile,
): Promise<ZipMember[]> {
  const range = await findDirectory(file);
  if (range.length > MAX_DIRECTORY_BYTES) {
    throw new ImportError('zipTooLarge');
  }
  const directory = await readView(file, range);
  return decodeOrRefuse(() => parseDirectory(directory));
}

/** Allocates `member.size` bytes, stops as soon as the data exceeds them, and verifies the checksum. */
export async function readZipMember(
  file: RandomAccessFile,
  member: ZipMember,
): Promise<Uint8Array> {
  const header = await readView(file, {
    offset: member.headerOffset,
    length: LOCAL_HEADER.length,
  });
  const start =
    member.headerOffset +
    LOCAL_HEADER.length +
    header.getUint16(LOCAL_HEADER.nameLength, true) +
    header.getUint16(LOCAL_HEADER.extraLength, true);
  const end = start + member.compressedSize;
  if (end > file.size) {
    throw new ImportError('invalidZip');
  }

  const content = new Uint8Array(member.size);
  let contentLength = 0;
  function appendContent(chunk: Uint8Array): void {
    // Throws a RangeError past member.size.
    content.set(chunk, contentLength);
    contentLength += chunk.length;
  }
  const inflater = member.isDeflated ? new Inflate(appendContent) : null;
  const chunkSize = inflater ? DEFLATED_CHUNK_BYTES : STORED_CHUNK_BYTES;
  for (let offset = start; offset < end; offset += chunkSize) {
    const length = Math.min(chunkSize, end - offset);
    const chunk = await file.readRange({ offset, length });
    decodeOrRefuse(() =>
      inflater
        ? inflater.push(chunk, offset + length === end)
        : appendContent(chunk),
    );
  }
  if (contentLength !== member.size || crc32(content) !== member.checksum) {
    throw new ImportError('invalidZip');
  }
  return content;
}
