import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { resolveLocalUri } from '../photos/photoFiles';
import type { FileSystem, SharedFile } from '../platform/services';
import { yieldToEventLoop } from '../utils/yieldToEventLoop';
import type { ExportContent, TextFile } from './exportContent';
import { getBackupPhotoPath } from './fileNames';
import type { ProgressListener } from './types';
import { createZipWriter, type WriteChunk } from './zipWriter';

/** Returns the function to call after each part of `files` and after each photo. */
function createStepCounter(
  files: TextFile[],
  photoCount: number,
  onProgress?: ProgressListener,
): () => void {
  const stepCount = files.flatMap(({ parts }) => parts).length + photoCount;
  let completedCount = 0;
  return () => {
    completedCount += 1;
    onProgress?.(completedCount / stepCount);
  };
}

async function writeParts(
  parts: string[],
  writeChunk: WriteChunk,
  completeStep: () => void,
): Promise<void> {
  for (const part of parts) {
    await writeChunk(utf8fromStringLoose(part));
    completeStep();
    await yieldToEventLoop();
  }
}

/** `outputDirectory` must exist and be empty. */
export async function writeTextFiles(
  fileSystem: FileSystem,
  outputDirectory: string,
  files: TextFile[],
  onProgress?: ProgressListener,
): Promise<SharedFile[]> {
  const completeStep = createStepCounter(files, 0, onProgress);
  const sharedFiles: SharedFile[] = [];
  for (const { name, mimeType, parts } of files) {
    const path = `${outputDirectory}/${name}`;
    await writeParts(
      parts,
      chunk => fileSystem.appendBytes(path, chunk),
      completeStep,
    );
    sharedFiles.push({ path, mimeType });
  }
  return sharedFiles;
}

/** Writes a ZIP at `outputPath`. Returns how many photos it holds: those with a file on this device. */
export async function writeBackup(
  fileSystem: FileSystem,
  outputPath: string,
  { files, photos }: ExportContent,
  onProgress: ProgressListener,
): Promise<number> {
  const completeStep = createStepCounter(files, photos.length, onProgress);
  const zip = createZipWriter(fileSystem, outputPath);
  for (const { name, parts } of files) {
    await zip.addFile(name, writeChunk =>
      writeParts(parts, writeChunk, completeStep),
    );
  }
  let photoCount = 0;
  for (const { id, localUri } of photos) {
    const path = localUri && resolveLocalUri(fileSystem, localUri);
    if (path && (await fileSystem.hasPath(path))) {
      const bytes = await fileSystem.readBytes(path);
      await zip.addFile(getBackupPhotoPath(id), writeChunk =>
        writeChunk(bytes),
      );
      photoCount += 1;
    }
    completeStep();
  }
  await zip.close();
  return photoCount;
}
