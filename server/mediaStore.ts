import { millisecondsInDay } from 'date-fns/constants';
import { randomUUID } from 'node:crypto';
import * as fs from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';

/** Far longer than any upload, which another instance may still be writing. */
const TEMPORARY_FILE_LIFETIME_MS = millisecondsInDay;

/** Both fields are validated UUIDs, so they are safe as path segments. */
export interface MediaFileKey {
  ownerId: string;
  remoteKey: string;
}

export interface MediaStore {
  /** Atomic and durable. If `chunks` throws, the previous file stays. */
  writeFile(key: MediaFileKey, chunks: AsyncIterable<Buffer>): Promise<void>;
  openFile(
    key: MediaFileKey,
  ): Promise<{ stream: Readable; byteCount: number } | undefined>;
  deleteFile(key: MediaFileKey): Promise<void>;
  deleteOwnerDirectory(ownerId: string): Promise<void>;
  deleteStaleTemporaryFiles(): Promise<void>;
}

function ignoreMissingFile(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') {
    throw error;
  }
}

/** `targetPath` is a file or a directory. */
async function flushToDisk(targetPath: string): Promise<void> {
  const handle = await fs.open(targetPath);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

export async function openMediaStore(
  mediaDirectory: string,
): Promise<MediaStore> {
  const temporaryDirectory = path.join(mediaDirectory, 'tmp');
  const getOwnerDirectory = (ownerId: string): string =>
    path.join(mediaDirectory, ownerId);
  const getFilePath = ({ ownerId, remoteKey }: MediaFileKey): string =>
    path.join(getOwnerDirectory(ownerId), `${remoteKey}.jpg`);

  await fs
    .mkdir(temporaryDirectory, { recursive: true })
    .catch((error: unknown) => {
      throw new Error('cannot write to MEDIA_DIRECTORY', { cause: error });
    });

  return {
    async writeFile(key, chunks) {
      const temporaryPath = path.join(temporaryDirectory, randomUUID());
      const ownerDirectory = getOwnerDirectory(key.ownerId);
      try {
        await fs.writeFile(temporaryPath, chunks);
        await flushToDisk(temporaryPath);
        await fs.mkdir(ownerDirectory, { recursive: true });
        await fs.rename(temporaryPath, getFilePath(key));
        await Promise.all([ownerDirectory, mediaDirectory].map(flushToDisk));
      } finally {
        await fs.rm(temporaryPath, { force: true });
      }
    },

    async openFile(key) {
      const handle = await fs.open(getFilePath(key)).catch(ignoreMissingFile);
      if (!handle) {
        return undefined;
      }
      const { size } = await handle.stat();
      return { stream: handle.createReadStream(), byteCount: size };
    },

    deleteFile: key => fs.rm(getFilePath(key), { force: true }),

    deleteOwnerDirectory: ownerId =>
      fs.rm(getOwnerDirectory(ownerId), { force: true, recursive: true }),

    async deleteStaleTemporaryFiles() {
      for (const fileName of await fs.readdir(temporaryDirectory)) {
        const filePath = path.join(temporaryDirectory, fileName);
        const stats = await fs.stat(filePath).catch(ignoreMissingFile);
        if (stats && stats.mtimeMs < Date.now() - TEMPORARY_FILE_LIFETIME_MS) {
          await fs.rm(filePath, { force: true });
        }
      }
    },
  };
}
