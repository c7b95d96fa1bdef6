// Despite its name, this entry point only leaves out fflate's use of Node's worker threads.
import { Zip, ZipPassThrough } from 'fflate/browser';
import type { FileSystem } from '../platform/services';

export type WriteChunk = (chunk: Uint8Array) => Promise<void>;

export interface ZipWriter {
  /** Adds one file, whose content `writeContent` writes in chunks. */
  addFile: (
    name: string,
    writeContent: (writeChunk: WriteChunk) => Promise<void>,
  ) => Promise<void>;
  close: () => Promise<void>;
}

/**
 * Appends each chunk to `path` at once, so only one is in memory. Nothing is compressed:
 * JPEG data does not shrink, and deflating the rest would be slow on Hermes.
 */
export function createZipWriter(
  fileSystem: FileSystem,
  path: string,
): ZipWriter {
  const pendingOutput: (Uint8Array | Error)[] = [];
  const zip = new Zip((error, chunk) => pendingOutput.push(error ?? chunk));

  async function flushOutput(): Promise<void> {
    for (const output of pendingOutput.splice(0)) {
      if (output instanceof Error) {
        throw output;
      }
      if (output.length > 0) {
        await fileSystem.appendBytes(path, output);
      }
    }
  }

  return {
    addFile: async (name, writeContent) => {
      const file = new ZipPassThrough(name);
      zip.add(file);
      await writeContent(chunk => {
        file.push(chunk);
        return flushOutput();
      });
      file.push(new Uint8Array(), true);
      await flushOutput();
    },
    close: () => {
      zip.end();
      return flushOutput();
    },
  };
}
