import * as fs from '@dr.pogodin/react-native-fs';
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { getFileUri } from './fileUri';
import type { ByteRange, FileSystem } from './services';

async function readBytes(path: string, range?: ByteRange): Promise<Uint8Array> {
  // On iOS, a length of 0 reads to the end of the file.
  if (range?.length === 0) {
    return new Uint8Array();
  }
  return fromBase64(
    range
      ? await fs.read(path, range.length, range.offset, 'base64')
      : await fs.readFile(path, 'base64'),
  );
}

async function moveFile(
  sourcePath: string,
  destinationPath: string,
): Promise<void> {
  // On Android, fs.moveFile replaces an existing file.
  if (await fs.exists(destinationPath)) {
    throw new Error(`destinationPath already exists: ${destinationPath}`);
  }
  await fs.moveFile(sourcePath, destinationPath);
}

async function deletePath(path: string): Promise<void> {
  // fs.unlink rejects a missing path.
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

export const fileSystem: FileSystem = {
  documentDirectory: fs.DocumentDirectoryPath,
  cacheDirectory: fs.CachesDirectoryPath,
  createDirectory: path => fs.mkdir(path),
  listFileNames: fs.readdir,
  hasPath: fs.exists,
  getFileSize: async path => (await fs.stat(path)).size,
  readBytes,
  writeBytes: (path, bytes) => fs.writeFile(path, toBase64(bytes), 'base64'),
  appendBytes: (path, bytes) => fs.appendFile(path, toBase64(bytes), 'base64'),
  moveFile,
  deletePath,
  getFileUri,
};
