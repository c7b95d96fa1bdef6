import { createStore, del, entries, set } from 'idb-keyval';
import type { FileSystem } from '../../src/platform/services';
import {
  createInMemoryFileSystem,
  type FileTable,
} from '../standIns/fileSystem';

export async function openPersistentFileSystem(): Promise<FileSystem> {
  const store = createStore('dotleaf-files', 'files');
  const files: FileTable = new Map(
    await entries<string, Uint8Array[] | null>(store),
  );
  const urlsByContent = new WeakMap<Uint8Array, string>();

  function getFileUri(path: string): string {
    const chunks = files.get(path);
    if (!chunks?.[0]) {
      return `data:,missing ${path}`;
    }
    const url =
      urlsByContent.get(chunks[0]) ??
      URL.createObjectURL(new Blob(chunks as BlobPart[]));
    urlsByContent.set(chunks[0], url);
    return url;
  }

  const fileSystem = createInMemoryFileSystem(files, path =>
    files.has(path) ? set(path, files.get(path), store) : del(path, store),
  );
  return { ...fileSystem, getFileUri };
}
