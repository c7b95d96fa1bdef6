import { createEntryFile } from '../formats/entryFile';
import { readExportContent } from '../formats/exportContent';
import {
  BACKUP_NAME_PREFIX,
  createDatedBaseName,
  SHARE_DIRECTORY,
} from '../formats/fileNames';
import { importEntries, type ImportSummary } from '../formats/importEntries';
import { ImportError } from '../formats/importError';
import { readImportFile } from '../formats/readImportFile';
import type {
  LineFormat,
  ProgressListener,
  TransferCounts,
} from '../formats/types';
import { writeBackup, writeTextFiles } from '../formats/writeExportFiles';
import type { Outline } from '../outline/types';
import type { Services, SharedFile } from '../platform/services';
import type { StoreDependencies } from './storeDependencies';

export type TransferKind = 'export' | 'backup' | 'import';

export type TransferResult =
  | { status: 'cancelled' }
  | { status: 'nothingToExport' }
  | { status: 'exported'; counts: TransferCounts }
  | { status: 'imported'; summary: ImportSummary }
  | { status: 'refused'; error: ImportError }
  | { status: 'failed'; error: unknown };

/**
 * Shares the files that `writeFiles` puts in an emptied cache directory. They stay until
 * the next call, because on Android the receiving app reads them after the sheet closes.
 */
async function shareNewFiles(
  { fileSystem, shareFiles }: Services,
  directoryName: string,
  writeFiles: (outputDirectory: string) => Promise<SharedFile[]>,
): Promise<void> {
  const outputDirectory = `${fileSystem.cacheDirectory}/${SHARE_DIRECTORY}/${directoryName}`;
  await fileSystem.deletePath(outputDirectory);
  await fileSystem.createDirectory(outputDirectory);
  try {
    await shareFiles(await writeFiles(outputDirectory));
  } catch (error) {
    await fileSystem.deletePath(outputDirectory);
    throw error;
  }
}

export function shareEntryFile(
  { services, t }: StoreDependencies,
  outline: Outline,
  format: LineFormat,
): Promise<void> {
  // Its own directory, so that it cannot delete an export in progress.
  return shareNewFiles(services, 'entry', outputDirectory =>
    writeTextFiles(services.fileSystem, outputDirectory, [
      createEntryFile(outline, format, t('common.untitled')),
    ]),
  );
}

/** Reading is the first half of the progress, and writing the second. */
export async function runExport(
  { services, database }: StoreDependencies,
  kind: Exclude<TransferKind, 'import'>,
  onProgress: ProgressListener,
): Promise<TransferResult> {
  const { fileSystem } = services;
  const currentTime = services.getCurrentTime();
  const content = await readExportContent(database, currentTime, fraction =>
    onProgress(fraction / 2),
  );
  const { files, photos, entryCount, bulletCount } = content;
  if (entryCount === 0) {
    return { status: 'nothingToExport' };
  }

  const counts = {
    entryCount,
    bulletCount,
    photoCount: 0,
    missingPhotoCount: 0,
  };
  const onWrite: ProgressListener = fraction => onProgress((1 + fraction) / 2);
  await shareNewFiles(services, 'export', async outputDirectory => {
    if (kind === 'export') {
      return writeTextFiles(fileSystem, outputDirectory, files, onWrite);
    }
    const baseName = createDatedBaseName(BACKUP_NAME_PREFIX, currentTime);
    const path = `${outputDirectory}/${baseName}.zip`;
    counts.photoCount = await writeBackup(fileSystem, path, content, onWrite);
    counts.missingPhotoCount = photos.length - counts.photoCount;
    return [{ path, mimeType: 'application/zip' }];
  });
  return { status: 'exported', counts };
}

export async function runImport(
  { services, database }: StoreDependencies,
  onProgress: ProgressListener,
): Promise<TransferResult> {
  const pickedDocument = await services.pickDocument().catch(() => {
    throw new ImportError('unavailableFile');
  });
  if (!pickedDocument) {
    return { status: 'cancelled' };
  }
  try {
    const source = await readImportFile(services, pickedDocument);
    const summary = await importEntries(services, database, source, onProgress);
    return { status: 'imported', summary };
  } finally {
    await services.fileSystem.deletePath(pickedDocument.path).catch(() => {
      // The copy is in the cache directory, which the system also clears.
    });
  }
}
