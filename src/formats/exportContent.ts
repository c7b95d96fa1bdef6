import type { LocalDatabase } from '../database/localDatabase';
import { formatTimestamp } from '../records/timestamps';
import type { Photo } from '../records/types';
import { createDatedBaseName, EXPORT_NAME_PREFIX } from './fileNames';
import {
  formatJsonFragment,
  listJsonParts,
  listOutlinePhotos,
  type JsonFragment,
} from './jsonFormat';
import { formatExportedEntry } from './textFormat';
import type { ProgressListener } from './types';
import { visitStoredOutlines } from './visitStoredOutlines';

export interface TextFile {
  name: string;
  mimeType: string;
  /** The content in order. Each part is encoded and written separately. */
  parts: string[];
}

export interface ExportContent {
  /** The text file and the JSON file. */
  files: TextFile[];
  photos: Photo[];
  entryCount: number;
  bulletCount: number;
}

export async function readExportContent(
  database: LocalDatabase,
  currentTime: number,
  onProgress: ProgressListener,
): Promise<ExportContent> {
  const textParts: string[] = [];
  const jsonFragments: JsonFragment[] = [];
  const photoBatches: Photo[][] = [];
  let entryCount = 0;
  let bulletCount = 0;

  await visitStoredOutlines(database, (outlines, visitedFraction) => {
    const text = outlines.map(formatExportedEntry).join('\n');
    textParts.push(entryCount === 0 ? text.trimStart() : `\n${text}`);
    jsonFragments.push(formatJsonFragment(outlines));
    photoBatches.push(outlines.flatMap(listOutlinePhotos));
    entryCount += outlines.length;
    outlines.forEach(({ nodesById }) => (bulletCount += nodesById.size));
    onProgress(visitedFraction);
  });

  const baseName = createDatedBaseName(EXPORT_NAME_PREFIX, currentTime);
  const files = [
    { name: `${baseName}.txt`, mimeType: 'text/plain', parts: textParts },
    {
      name: `${baseName}.json`,
      mimeType: 'application/json',
      parts: listJsonParts(jsonFragments, formatTimestamp(currentTime)),
    },
  ];
  return { files, photos: photoBatches.flat(), entryCount, bulletCount };
}
