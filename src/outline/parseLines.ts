import { PHOTO_PLACEHOLDER } from './formatText';
import { splitLongText } from './splitLongText';
import type { OutlineLine } from './types';

export const MAX_PASTED_LINES = 500;

/** A line break together with the blank lines after it. */
export const LINE_BREAKS = /[\r\n\u2028\u2029](?:\s*[\r\n\u2028\u2029])?/;

// The patterns below have no unbounded quantifier, which could overflow the
// regular expression stack on a line of several megabytes.
export const LINE_BREAK = /\r\n|[\r\n\u2028\u2029]/;
/** Word writes its second- and third-level markers as `o` and `§` before a tab. */
const LIST_MARKER = /^(?:(?:[-*+•◦▪–⁃●○■]|\d{1,9}[.)])\s|[o§·\uf0a7\uf0b7]\t)/;
const TASK_BOX = /^\[([ xX])\](?:\s|$)/;
const STRIKETHROUGH_MARK = '~~';
/** A NUL, which SQLite and PostgreSQL cannot store, or a surrogate, paired or not. */
const NUL_OR_SURROGATE = /\0|[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

export interface ParsedText {
  lines: OutlineLine[];
  /** True when lines after `maxLineCount` were left out. */
  isTruncated: boolean;
}

/** Removes NUL characters and unpaired surrogates. */
export function removeUnstorableCharacters(text: string): string {
  return text.replace(NUL_OR_SURROGATE, match =>
    match.length === 2 ? match : '',
  );
}

/** Tabs plus half the spaces at the start of `line`, rounded down. */
export function getIndentLevel(line: string): number {
  const indent = line.slice(0, line.length - line.trimStart().length);
  const tabCount = indent.split('\t').length - 1;
  return tabCount + Math.floor((indent.length - tabCount) / 2);
}

/** Removes the marks of `~~text~~` when only photo placeholders follow it. */
function removeStrikethrough(content: string): string {
  const end = content.lastIndexOf(STRIKETHROUGH_MARK);
  const text = content.slice(STRIKETHROUGH_MARK.length, end);
  const suffix = content.slice(end + STRIKETHROUGH_MARK.length);
  const isStruckThrough =
    content.startsWith(STRIKETHROUGH_MARK) &&
    text !== '' &&
    !text.includes(STRIKETHROUGH_MARK) &&
    suffix.replaceAll(` ${PHOTO_PLACEHOLDER}`, '') === '';
  return isStruckThrough ? text + suffix : content;
}

/** Strips the indent, the list marker and the completion marks of one line. */
export function parseLineContent(line: string): Omit<OutlineLine, 'depth'> {
  const content = line.trimStart().replace(LIST_MARKER, '').trim();
  const taskBox = TASK_BOX.exec(content);
  if (taskBox) {
    const text = content.slice(taskBox[0].length).trimStart();
    return { text, completed: taskBox[1] !== ' ' };
  }
  const text = removeStrikethrough(content);
  return { text, completed: text !== content };
}

/** Returns a function from each line's indent level to its depth, for lines in order. */
export function createDepthTracker(): (indentLevel: number) => number {
  const ancestorLevels: number[] = [];
  return indentLevel => {
    while ((ancestorLevels.at(-1) ?? -Infinity) >= indentLevel) {
      ancestorLevels.pop();
    }
    return ancestorLevels.push(indentLevel) - 1;
  };
}

/** Lazy, so that a large paste is read only as far as its line limit. */
function* iterateLines(text: string): Generator<string> {
  let start = 0;
  for (const match of text.matchAll(new RegExp(LINE_BREAK, 'g'))) {
    yield text.slice(start, match.index);
    start = match.index + match[0].length;
  }
  yield text.slice(start);
}

/** One line for each non-blank line of `text`. An over-long line continues in the next. */
export function parseLines(text: string, maxLineCount: number): ParsedText {
  const lines: OutlineLine[] = [];
  const getDepth = createDepthTracker();
  for (const rawLine of iterateLines(text)) {
    const line = removeUnstorableCharacters(rawLine);
    if (line.trim() === '') {
      continue;
    }
    const depth = getDepth(getIndentLevel(line));
    const content = parseLineContent(line);
    for (const part of splitLongText(content.text)) {
      if (lines.length === maxLineCount) {
        return { lines, isTruncated: true };
      }
      lines.push({ text: part, depth, completed: content.completed });
    }
  }
  return { lines, isTruncated: false };
}
