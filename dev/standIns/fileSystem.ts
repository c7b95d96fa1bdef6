import type { FileSystem } from '../../src/platform/services';

/** Each path's content as the chunks that were written, or null for a directory. */
export type FileTable = Map<string, Uint8Array[] | null>;

const DOCUMENT_DIRECTORY = '/documents';
const CACHE_DIRECTORY = '/cache';

function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(
    chunks.reduce((length, chunk) => length + chunk.length, 0),
  );
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

function runAsync<Result>(
  operation: () => Result | Promise<Result>,
): Promise<Result> {
  return Promise.resolve().then(operation);
}

/** A file system on `files` that fails wherever react-native-fs fails on either platform. */
export function createInMemoryFileSystem(
  files: FileTable,
  onPathChange?: (path: string) => Promise<void>,
): FileSystem {
  files.set(DOCUMENT_DIRECTORY, null).set(CACHE_DIRECTORY, null);

  function assertDirectory(path: string): void {
    if (files.get(path) !== null) {
      throw new Error(`ENOENT: no such directory, ${path}`);
    }
  }

  function readFile(path: string): Uint8Array {
    const chunks = files.get(path);
    if (!chunks) {
      throw new Error(`ENOENT: no such file, ${path}`);
    }
    const bytes = chunks.length === 1 ? chunks[0]! : concatenateChunks(chunks);
    files.set(path, [bytes]);
    return bytes;
  }

  async function writePath(
    path: string,
    chunks: Uint8Array[] | null,
  ): Promise<void> {
    assertDirectory(getParentDirectory(path));
    files.set(path, chunks);
    await onPathChange?.(path);
  }

  async function createDirectory(path: string): Promise<void> {
    if (path !== '' && !files.has(path)) {
      await createDirectory(getParentDirectory(path));
      await writePath(path, null);
    }
  }

  async function deletePath(path: string): Promise<void> {
    for (const candidate of [...files.keys()]) {
      if (candidate === path || candidate.startsWith(`${path}/`)) {
        files.delete(candidate);
        await onPathChange?.(candidate);
      }
    }
  }

  return {
    documentDirectory: DOCUMENT_DIRECTORY,
    cacheDirectory: CACHE_DIRECTORY,
    createDirectory,
    listFileNames: directory =>
      runAsync(() => {
        assertDirectory(directory);
        return [...files.keys()]
          .filter(path => getParentDirectory(path) === directory)
          .map(path => path.slice(directory.length + 1));
      }),
    hasPath: path => runAsync(() => files.has(path)),
    getFileSize: path => runAsync(() => readFile(path).length),
    readBytes: (path, range) =>
      runAsync(() => {
        const bytes = readFile(path);
        if (!range) {
          return bytes.slice();
        }
        if (range.offset >= bytes.length) {
          throw new Error(
            `range.offset must be below ${bytes.length}, received ${range.offset}`,
          );
        }
        return bytes.slice(range.offset, range.offset + range.length);
      }),
    writeBytes: (path, bytes) => writePath(path, [new Uint8Array(bytes)]),
    appendBytes: (path, bytes) =>
      writePath(path, [...(files.get(path) ?? []), new Uint8Array(bytes)]),
    moveFile: async (sourcePath, destinationPath) => {
      if (files.has(destinationPath)) {
        throw new Error(`EEXIST: destinationPath exists, ${destinationPath}`);
      }
      await writePath(destinationPath, [readFile(sourcePath)]);
      files.delete(sourcePath);
      await onPathChange?.(sourcePath);
    },
    deletePath,
    getFileUri: path => `file://${path}`,
  };
}
