import {
  createDepthTracker,
  getIndentLevel,
  parseLineContent,
} from '../outline/parseLines';
import type { Outline } from '../outline/types';
import { listEntryLines, splitFileLines } from './entryLines';
import type { EntryLine, LineEntry } from './types';

const HEADING_MARKER = /^(#{1,6})\s+/;
/** Headings have the levels -6 to -1, so every other line nests under them. */
const TOP_HEADING_LEVEL = -6;
const OPENING_FENCE = /^(?:`{3,}(?=[^`]*$)|~{3,})/;
const FRONT_MATTER_DELIMITER = '---';
/** Logseq writes a checked task box as the keyword DONE. */
const LOGSEQ_DONE_ITEM = /^\s*-\s+DONE\s/;

const CODE_SPAN = /`[^`]*`/.source;
const PUNCTUATION = /[!-/:-@[-`{-~]/.source;
const ESCAPE_SEQUENCE = new RegExp(`(${CODE_SPAN})|\\\\(${PUNCTUATION})`, 'g');

/** The character that would make a bullet's text a block of its own, or a task. */
const BLOCK_SYNTAX = [
  /^#(?=#*(?:\s|$))/,
  /^>/,
  /^[-+*](?=\s|$)/,
  /^[-*_](?=[-*_ ]+$)/,
  /(?<=^\d{1,9})[.)](?=\s|$)/,
  /^\[(?=[ xX]\])/,
  /^~(?=~)/,
  /^`(?=``)/,
]
  .map(({ source }) => source)
  .join('|');
/** The start of an escape sequence, an HTML tag or an entity. */
const INLINE_SYNTAX = `\\\\(?=${PUNCTUATION})|<(?=[A-Za-z/!?])|&(?=#?\\w+;)`;
const ESCAPED_SYNTAX = new RegExp(
  `${BLOCK_SYNTAX}|(${CODE_SPAN})|${INLINE_SYNTAX}`,
  'g',
);

interface MarkdownLine extends Omit<EntryLine, 'depth'> {
  level: number;
}

/** Emphasis, links and code spans stay as typed, since the reader keeps them as text. */
function escapeMarkdown(text: string): string {
  return text
    .trim()
    .replace(
      ESCAPED_SYNTAX,
      (match, codeSpan?: string) => codeSpan ?? `\\${match}`,
    );
}

function formatListItem({ text, depth, completed }: EntryLine): string {
  const content = escapeMarkdown(text);
  const hasTaskBox = completed || LOGSEQ_DONE_ITEM.test(`- ${content}`);
  const taskBox = completed ? '[x] ' : '[ ] ';
  return `${'  '.repeat(depth)}- ${hasTaskBox ? taskBox : ''}${content}\n`;
}

export function formatEntryAsMarkdown(outline: Outline): string {
  const title = escapeMarkdown(outline.entry.title);
  const list = listEntryLines(outline).map(formatListItem).join('');
  return title === '' ? list : `# ${title}\n\n${list}`;
}

function parseLiteralLine(line: string): MarkdownLine {
  return { text: line.trim(), completed: false, level: getIndentLevel(line) };
}

function parseBody(lines: string[]): MarkdownLine[] {
  let openFence: string | undefined;
  return lines.map(line => {
    if (openFence) {
      if (line.trimStart().startsWith(openFence)) {
        openFence = undefined;
      }
      return parseLiteralLine(line);
    }
    const { text, completed } = parseLineContent(
      line.replace(LOGSEQ_DONE_ITEM, '- [x] '),
    );
    openFence = OPENING_FENCE.exec(text)?.[0];
    const hashes = HEADING_MARKER.exec(line)?.[1];
    return {
      text: text.replace(HEADING_MARKER, '').replace(ESCAPE_SEQUENCE, '$1$2'),
      completed,
      level: hashes
        ? TOP_HEADING_LEVEL + hashes.length - 1
        : getIndentLevel(line),
    };
  });
}

/** Includes both delimiters. 0 when `lines` start with no front matter. */
function countFrontMatterLines(lines: string[]): number {
  return lines[0]?.trimEnd() === FRONT_MATTER_DELIMITER
    ? lines.map(line => line.trimEnd()).indexOf(FRONT_MATTER_DELIMITER, 1) + 1
    : 0;
}

/** One line for each non-blank line. An opening `#` heading is the title, unless there are others. */
export function parseMarkdown(text: string, baseName: string): LineEntry {
  const lines = splitFileLines(text).filter(line => line.trim() !== '');
  const frontMatter = lines.splice(0, countFrontMatterLines(lines));
  const body = parseBody(lines);
  const hasTitle = body.every(
    ({ level }, index) => (level === TOP_HEADING_LEVEL) === (index === 0),
  );
  const titleLine = hasTitle ? body.shift() : undefined;
  const getDepth = createDepthTracker();
  return {
    title: titleLine?.text || baseName,
    lines: frontMatter
      .slice(1, -1)
      .map(parseLiteralLine)
      .concat(body)
      .map(line => ({
        text: line.text,
        completed: line.completed,
        depth: getDepth(line.level),
      })),
  };
}
