import {
  MAX_BULLET_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../protocol/limits';
import { PHOTO_PLACEHOLDER } from '../outline/formatText';
import { createLine, createLineBullets } from '../outline/insertCommands';
import {
  LINE_BREAK,
  LINE_BREAKS,
  removeUnstorableCharacters,
} from '../outline/parseLines';
import { findSplitOffset, splitLongText } from '../outline/splitLongText';
import { getPhotos, visitSubtrees } from '../outline/traversal';
import type { Outline } from '../outline/types';
import { createEntry } from '../records/factories';
import { ImportError, MAX_IMPORTED_LINE_COUNT } from './importError';
import type { EntryLine, EntryRecords, LineEntry } from './types';

const MARKER_ONLY_LINE = /^\s*[-*+•]$/;

/** Keeps blank lines, and gives an empty list item back the space that editors trim after its marker. */
export function splitFileLines(text: string): string[] {
  const lines = text.split(LINE_BREAK, MAX_IMPORTED_LINE_COUNT + 1);
  if (lines.length > MAX_IMPORTED_LINE_COUNT) {
    throw new ImportError('tooManyLines');
  }
  return lines.map(line => (MARKER_ONLY_LINE.test(line) ? `${line} ` : line));
}

/** A title or a bullet holds one line of storable text. */
export function convertToFieldText(text: string): string {
  return removeUnstorableCharacters(text).split(LINE_BREAKS).join(' ');
}

/** Every bullet in display order, with a placeholder for each photo. */
export function listEntryLines(outline: Outline): EntryLine[] {
  const lines: EntryLine[] = [];
  visitSubtrees(outline.rootNodes, ({ bullet }, depth) => {
    const { id, completed, collapsed } = bullet;
    const placeholders = getPhotos(outline, id).map(() => PHOTO_PLACEHOLDER);
    const text = [bullet.text, ...placeholders].filter(Boolean).join(' ');
    lines.push({ text, depth, completed, collapsed });
  });
  return lines;
}

/** New records. Text past the length limit of a title or a bullet continues in the next bullet. */
export function createEntryRecords(
  { title: rawTitle, lines }: LineEntry,
  updatedAt: string,
): EntryRecords {
  const fullTitle = convertToFieldText(rawTitle).trim();
  const titleLength = findSplitOffset(fullTitle, MAX_TITLE_LENGTH);
  const title = fullTitle.slice(0, titleLength);
  const entry = { ...createEntry(updatedAt), title, updatedAt };

  const overflowLines: EntryLine[] =
    title === fullTitle ? [] : [createLine(fullTitle.slice(titleLength))];
  const bulletLines = overflowLines
    .concat(lines)
    .flatMap(line =>
      line.text.length <= MAX_BULLET_TEXT_LENGTH
        ? line
        : splitLongText(line.text).map(text => ({ ...line, text })),
    );
  const bullets = createLineBullets(entry.id, bulletLines).map(
    (bullet, index) => ({
      ...bullet,
      updatedAt,
      collapsed: bulletLines[index]?.collapsed ?? false,
    }),
  );
  return { entry, bullets, photos: [] };
}
