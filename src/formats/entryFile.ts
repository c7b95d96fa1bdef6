import { formatEntryAsText } from '../outline/formatText';
import type { Outline } from '../outline/types';
import type { TextFile } from './exportContent';
import { convertTitleToBaseName } from './fileNames';
import { formatEntryAsMarkdown } from './markdownFormat';
import { formatEntryAsOpml } from './opmlFormat';
import type { LineFormat } from './types';

const FILE_TYPES = {
  text: {
    extension: 'txt',
    mimeType: 'text/plain',
    formatEntry: formatEntryAsText,
  },
  markdown: {
    extension: 'md',
    mimeType: 'text/markdown',
    formatEntry: formatEntryAsMarkdown,
  },
  opml: {
    extension: 'opml',
    mimeType: 'text/x-opml',
    formatEntry: formatEntryAsOpml,
  },
};

/** The file is named after the entry, or `defaultBaseName` when the title gives no name. */
export function createEntryFile(
  outline: Outline,
  format: LineFormat,
  defaultBaseName: string,
): TextFile {
  const { extension, mimeType, formatEntry } = FILE_TYPES[format];
  const baseName =
    convertTitleToBaseName(outline.entry.title) || defaultBaseName;
  return {
    name: `${baseName}.${extension}`,
    mimeType,
    parts: [formatEntry(outline)],
  };
}
