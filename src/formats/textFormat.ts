import { MAX_TITLE_LENGTH } from '../../protocol/limits';
import { formatEntryAsText } from '../outline/formatText';
import { parseLines } from '../outline/parseLines';
import type { Outline } from '../outline/types';
import { splitFileLines } from './entryLines';
import { EXPORT_NAME_PREFIX } from './fileNames';
import type { LineEntry } from './types';

const EXPORTED_BULLET = /^\s*•\s/;

interface TextSection {
  title: string;
  bulletLines: string[];
}

/** Copy as text, with an empty title line for an untitled entry so that its start can be found. */
export function formatExportedEntry(outline: Outline): string {
  const text = `${formatEntryAsText(outline).trimStart()}\n`;
  return outline.entry.title.trim() === '' ? `\n${text}` : text;
}

function isPossibleTitle(line: string): boolean {
  return /^\S/.test(line) && line.trimEnd().length <= MAX_TITLE_LENGTH;
}

/** Null when `lines` do not have the layout of the text export. */
function splitExportedEntries(lines: string[]): TextSection[] | null {
  const sections: TextSection[] = [];
  let blankLineCount = Infinity;
  for (const line of lines) {
    if (line.trim() === '') {
      blankLineCount += 1;
      continue;
    }
    if (EXPORTED_BULLET.test(line)) {
      const followsEmptyTitle = blankLineCount >= 2 && line.startsWith('•');
      if (followsEmptyTitle || sections.length === 0) {
        sections.push({ title: '', bulletLines: [] });
      }
      sections.at(-1)?.bulletLines.push(line);
    } else if (blankLineCount >= 1 && isPossibleTitle(line)) {
      sections.push({ title: line.trimEnd(), bulletLines: [] });
    } else {
      return null;
    }
    blankLineCount = 0;
  }
  return sections;
}

/** The entries of a text export, or any other indented text as one entry titled `baseName`. */
export function parseText(text: string, baseName: string): LineEntry[] {
  const lines = splitFileLines(text);
  const isPossibleExport =
    baseName.startsWith(EXPORT_NAME_PREFIX) ||
    lines.some(line => EXPORTED_BULLET.test(line));
  const sections = (isPossibleExport && splitExportedEntries(lines)) || [
    { title: baseName, bulletLines: lines },
  ];
  return sections.map(({ title, bulletLines }) => ({
    title,
    lines: parseLines(bulletLines.join('\n'), Infinity).lines,
  }));
}
