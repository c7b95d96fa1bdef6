import { buildChangeSet, invertChangeSet } from '../src/outline/changes';
import { createLineBullets } from '../src/outline/insertCommands';
import { createOutline, updateOutline } from '../src/outline/outline';
import { parseLines } from '../src/outline/parseLines';
import { visitSubtrees } from '../src/outline/traversal';
import type { Caret, Edit, Outline } from '../src/outline/types';
import { createEntry } from '../src/records/factories';
import type { Entry } from '../src/records/types';

// An outline in a test is indented text. `_` is an empty bullet, `[x] ` marks a
// completed one, and ` >` at the end a collapsed one. `|` is the caret.

/** The unsaved records of an entry with the bullets of `outlineText`. */
export function buildEntryRecords(
  outlineText: string,
  fields: Partial<Entry> = {},
) {
  const entry = { ...createEntry(new Date().toISOString()), ...fields };
  const { lines } = parseLines(outlineText, Infinity);
  const bullets = createLineBullets(entry.id, lines).map(bullet => ({
    ...bullet,
    text: bullet.text.replace(/ >$/, '').replace(/^_$/, ''),
    collapsed: bullet.text.endsWith(' >'),
  }));
  return { entry, bullets };
}

export function buildOutline(outlineText: string, fields?: Partial<Entry>) {
  const { entry, bullets } = buildEntryRecords(outlineText, fields);
  return createOutline(entry, bullets, []);
}

export function markCaret(text: string, fieldId: string, caret?: Caret) {
  return caret?.fieldId === fieldId
    ? `${text.slice(0, caret.offset)}|${text.slice(caret.offset)}`
    : text;
}

export function formatOutline(outline: Outline, caret?: Caret) {
  const lines: string[] = [];
  visitSubtrees(outline.rootNodes, ({ bullet }, depth) => {
    const text = markCaret(bullet.text, bullet.id, caret) || '_';
    lines.push(
      `${'  '.repeat(depth)}- ${bullet.completed ? '[x] ' : ''}${text}${bullet.collapsed ? ' >' : ''}`,
    );
  });
  return lines.join('\n');
}

export function findNode(outline: Outline, text: string) {
  const node = [...outline.nodesById.values()].find(
    ({ bullet }) => bullet.text === text,
  );
  if (!node) {
    throw new Error(`outline has no bullet with text "${text}"`);
  }
  return node;
}

/** Applies `edit` in place, with no database, and returns the edit that reverts it. */
export function applyUndoableEdit(outline: Outline, edit: Edit) {
  const changes = buildChangeSet(outline, edit);
  updateOutline(outline, {
    entries: changes.entries.map(({ after }) => after),
    bullets: changes.bullets.map(({ after }) => after),
    photos: changes.photos.map(({ after }) => after),
  });
  return invertChangeSet(changes);
}

export function applyEdit(outline: Outline, edit: Edit | null) {
  applyUndoableEdit(outline, edit ?? {});
  return outline;
}
