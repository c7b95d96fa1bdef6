import {
  MAX_BULLET_DEPTH,
  MAX_BULLET_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../protocol/limits';
import type { Bullet } from '../records/types';
import { findCaretBelow } from './carets';
import { createLine, insertLines, type Insertion } from './insertCommands';
import {
  LINE_BREAK,
  LINE_BREAKS,
  MAX_PASTED_LINES,
  createDepthTracker,
  parseLines,
  removeUnstorableCharacters,
} from './parseLines';
import { findSplitOffset, splitLongText } from './splitLongText';
import { applyReplacement, type Replacement } from './textReplacement';
import {
  getChildDepth,
  getPositionAfter,
  getPositionBefore,
  isBulletEmpty,
} from './traversal';
import type { BulletNode, Edit, Outline, OutlineLine, Patch } from './types';
import { findFirstRowNode } from './visibleRows';

export interface TextEdit extends Edit {
  /** True when a paste had more than `MAX_PASTED_LINES` lines. */
  isTruncated?: boolean;
}

/** An edit removes the "Other version" label of a conflict copy. */
function createTextPatch({ bullet }: BulletNode, text: string): Patch<Bullet> {
  return { id: bullet.id, text, conflictSourceId: null };
}

/** One line is typing, also with a line break before or after it, as dictation inserts. */
function isPaste(text: string): boolean {
  return text.length > MAX_BULLET_TEXT_LENGTH || LINE_BREAK.test(text.trim());
}

/** Puts the first of `lines` into `node`, its children under `node`, and the rest after it. */
function fillBullet(
  outline: Outline,
  node: BulletNode,
  [firstLine = createLine(''), ...lines]: OutlineLine[],
): Insertion {
  const siblingIndex = lines.findIndex(({ depth }) => depth === 0);
  const descendantCount = siblingIndex === -1 ? lines.length : siblingIndex;
  const childCount =
    getChildDepth(node) <= MAX_BULLET_DEPTH ? descendantCount : 0;
  const children = insertLines(
    outline,
    { parent: node, index: 0 },
    lines
      .slice(0, childCount)
      .map(line => ({ ...line, depth: line.depth - 1 })),
  );
  const siblings = insertLines(
    outline,
    getPositionAfter(outline, node),
    lines.slice(childCount),
  );
  const { text, completed } = firstLine;
  const firstCaret = { fieldId: node.bullet.id, offset: text.length };
  return {
    bullets: [
      { ...createTextPatch(node, text), completed },
      ...children.bullets,
      ...siblings.bullets,
    ],
    caret: siblings.caret ?? children.caret ?? firstCaret,
  };
}

function pasteIntoBullet(
  outline: Outline,
  node: BulletNode,
  replacement: Replacement,
): TextEdit {
  const { lines, isTruncated } = parseLines(replacement.text, MAX_PASTED_LINES);
  const text = applyReplacement(node.bullet.text, { ...replacement, text: '' });
  if (text.trim() === '') {
    return { ...fillBullet(outline, node, lines), isTruncated };
  }
  const position = getPositionAfter(outline, node);
  const { bullets, caret } = insertLines(outline, position, lines);
  return {
    bullets: [createTextPatch(node, text), ...bullets],
    caret,
    isTruncated,
  };
}

/** A line break splits the bullet, and text past the length limit continues in the next. */
function typeIntoBullet(
  outline: Outline,
  node: BulletNode,
  replacement: Replacement,
): Edit {
  const { id, text: previousText } = node.bullet;
  const suffixLength = previousText.length - replacement.end;
  const text = removeUnstorableCharacters(
    applyReplacement(previousText, replacement),
  );
  const parts = text.split(LINE_BREAKS).flatMap(splitLongText);
  const [firstPart = '', ...laterParts] = parts;

  if (laterParts.length === 0) {
    return {
      bullets: [createTextPatch(node, text)],
      caret: { fieldId: id, offset: text.length - suffixLength },
    };
  }
  // Return at the start adds a sibling above, so the text keeps its children and photos.
  if (firstPart === '' && laterParts.length === 1 && suffixLength > 0) {
    const ownText = laterParts.join('');
    const position = getPositionBefore(outline, node);
    const { bullets } = insertLines(outline, position, [createLine('')]);
    return {
      bullets: [...bullets, createTextPatch(node, ownText)],
      caret: { fieldId: id, offset: ownText.length - suffixLength },
    };
  }

  const position = getPositionAfter(outline, node);
  const bullets = [
    createTextPatch(node, firstPart),
    ...insertLines(outline, position, laterParts.map(createLine)).bullets,
  ];
  let partIndex = parts.length - 1;
  let offset = parts[partIndex]!.length - suffixLength;
  while (offset < 0 && partIndex > 0) {
    partIndex -= 1;
    offset += parts[partIndex]!.length;
  }
  const fieldId = bullets[partIndex]!.id;
  return { bullets, caret: { fieldId, offset: Math.max(offset, 0) } };
}

export function replaceBulletText(
  outline: Outline,
  node: BulletNode,
  replacement: Replacement,
): TextEdit {
  return isPaste(replacement.text)
    ? pasteIntoBullet(outline, node, replacement)
    : typeIntoBullet(outline, node, replacement);
}

function insertFirstLines(outline: Outline, lines: OutlineLine[]): Insertion {
  const firstNode = findFirstRowNode(outline);
  return firstNode && isBulletEmpty(outline, firstNode)
    ? fillBullet(outline, firstNode, lines)
    : insertLines(outline, { parent: null, index: 0 }, lines);
}

/** Divides text inserted into the title into its first line and the lines after it. */
function splitTitleInsertion(text: string): {
  firstLine: string;
  laterLines: OutlineLine[];
  isTruncated?: boolean;
} {
  if (isPaste(text)) {
    const { lines, isTruncated } = parseLines(text, MAX_PASTED_LINES);
    const getDepth = createDepthTracker();
    const laterLines = lines
      .slice(1)
      .map(line => ({ ...line, depth: getDepth(line.depth) }));
    return { firstLine: lines[0]?.text ?? '', laterLines, isTruncated };
  }
  const [firstLine = '', ...laterTexts] =
    removeUnstorableCharacters(text).split(LINE_BREAKS);
  return { firstLine, laterLines: laterTexts.filter(Boolean).map(createLine) };
}

/** Text past the first line or the length limit moves into bullets. Return moves to the first bullet. */
export function replaceTitleText(
  outline: Outline,
  replacement: Replacement,
): TextEdit {
  const { id, title: previousTitle } = outline.entry;
  const { firstLine, laterLines, isTruncated } = splitTitleInsertion(
    replacement.text,
  );
  const fullTitle = applyReplacement(previousTitle, {
    ...replacement,
    text: firstLine,
  });
  const title = fullTitle.slice(
    0,
    findSplitOffset(fullTitle, MAX_TITLE_LENGTH),
  );
  const lines = splitLongText(fullTitle.slice(title.length))
    .filter(Boolean)
    .map(createLine)
    .concat(laterLines);

  const offset = replacement.start + firstLine.length;
  const keepsFocus =
    offset <= title.length && !LINE_BREAK.test(replacement.text);
  const titleCaret = keepsFocus ? { fieldId: id, offset } : null;
  if (lines.length > 0) {
    const { bullets, caret } = insertFirstLines(outline, lines);
    return { title, bullets, caret: titleCaret ?? caret, isTruncated };
  }
  const caret = titleCaret ?? findCaretBelow(outline, id);
  return {
    ...(title !== previousTitle && { title }),
    ...(caret ? { caret } : insertFirstLines(outline, [createLine('')])),
  };
}
