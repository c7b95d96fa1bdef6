import { MAX_BULLET_DEPTH } from '../../protocol/limits';
import type { PickedDocument, Services } from '../platform/services';
import { formatTimestamp } from '../records/timestamps';
import { yieldToEventLoop } from '../utils/yieldToEventLoop';
import { flatMapBatches } from './batches';
import { decodeText } from './decodeText';
import { createEntryRecords } from './entryLines';
import { parseFileName } from './fileNames';
import { ImportError, MAX_TEXT_FILE_BYTES } from './importError';
import { parseJsonExport } from './jsonFormat';
import { parseMarkdown } from './markdownFormat';
import { parseOpml } from './opmlFormat';
import { readBackup } from './readBackup';
import { parseText } from './textFormat';
import type { ImportSource, LineEntry, LineFormat } from './types';
import type { RandomAccessFile } from './zipReader';

type TextFileFormat = LineFormat | 'json';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

const FORMATS_BY_EXTENSION = new Map<string, TextFileFormat>([
  ['json', 'json'],
  ['opml', 'opml'],
  ['xml', 'opml'],
  ['md', 'markdown'],
  ['markdown', 'markdown'],
  ['txt', 'text'],
  ['text', 'text'],
  ['', 'text'],
]);

const LINE_PARSERS: Record<
  LineFormat,
  (text: string, baseName: string) => LineEntry[]
> = {
  text: parseText,
  markdown: (text, baseName) => [parseMarkdown(text, baseName)],
  opml: (text, baseName) => [parseOpml(text, baseName)],
};

/** A download can lose its name or gain `.txt`, so the content of plain text is checked too. */
function detectFormat(text: string, extension: string): TextFileFormat {
  const format = FORMATS_BY_EXTENSION.get(extension);
  if (format && format !== 'text') {
    return format;
  }
  if (/^\s*<(?:\?xml|opml)\b/.test(text)) {
    return 'opml';
  }
  if (/^\s*\{\s*"/.test(text)) {
    return 'json';
  }
  return extension === '' && /^\s*# /.test(text) ? 'markdown' : 'text';
}

async function hasZipSignature(file: RandomAccessFile): Promise<boolean> {
  const bytes = await file.readRange({
    offset: 0,
    length: ZIP_SIGNATURE.length,
  });
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

async function readTextFile(
  { fileSystem, getCurrentTime }: Services,
  { name, path }: PickedDocument,
  size: number,
): Promise<ImportSource> {
  const { baseName, extension } = parseFileName(name);
  if (!FORMATS_BY_EXTENSION.has(extension)) {
    throw new ImportError(
      extension === 'zip' ? 'invalidZip' : 'unsupportedFormat',
    );
  }
  if (size > MAX_TEXT_FILE_BYTES) {
    throw new ImportError('fileTooLarge');
  }
  const text = decodeText(await fileSystem.readBytes(path));
  // Binary data, and UTF-16 with no byte-order mark, can be valid UTF-8.
  if (text.includes('\0')) {
    throw new ImportError('invalidEncoding');
  }
  if (text.trim() === '') {
    throw new ImportError('emptyFile');
  }
  await yieldToEventLoop();

  const format = detectFormat(text, extension);
  if (format === 'json') {
    const entries = await parseJsonExport(text);
    return { entries, hasStableIds: true, exceedsMaxDepth: false };
  }
  const lineEntries = LINE_PARSERS[format](text, baseName);
  await yieldToEventLoop();
  const currentTime = getCurrentTime();
  return {
    // Each entry is 1 ms older than the last, so that Home keeps the file's order.
    entries: await flatMapBatches(
      lineEntries,
      (batch, startIndex) =>
        batch.map((lineEntry, index) =>
          createEntryRecords(
            lineEntry,
            formatTimestamp(currentTime - startIndex - index),
          ),
        ),
      ({ lines }) => 1 + lines.length,
    ),
    hasStableIds: false,
    exceedsMaxDepth: lineEntries.some(({ lines }) =>
      lines.some(({ depth }) => depth > MAX_BULLET_DEPTH),
    ),
  };
}

/** Reads and validates `document` and stores nothing. Rejects with an `ImportError` for a bad file. */
export async function readImportFile(
  services: Services,
  pickedDocument: PickedDocument,
): Promise<ImportSource> {
  const { fileSystem } = services;
  const file: RandomAccessFile = {
    size: await fileSystem.getFileSize(pickedDocument.path),
    readRange: range => fileSystem.readBytes(pickedDocument.path, range),
  };
  if (file.size === 0) {
    throw new ImportError('emptyFile');
  }
  const source = (await hasZipSignature(file))
    ? await readBackup(file)
    : await readTextFile(services, pickedDocument, file.size);
  const entries = source.entries.filter(
    ({ entry, bullets }) => entry.title !== '' || bullets.length > 0,
  );
  if (entries.length === 0) {
    throw new ImportError('emptyFile');
  }
  return { ...source, entries };
}
