import { getFieldText } from './traversal';
import type { Caret, Outline } from './types';
import {
  findFirstRowNode,
  findNodeAbove,
  findNodeBelow,
  getViewRoot,
} from './visibleRows';

export function getEndCaret(outline: Outline, fieldId: string): Caret {
  return { fieldId, offset: getFieldText(outline, fieldId).length };
}

/** The end of the row above `fieldId`, or of the title above the first row. */
export function findCaretAbove(
  outline: Outline,
  fieldId: string,
): Caret | null {
  const node = outline.nodesById.get(fieldId);
  if (!node) {
    return null;
  }
  const nodeAbove = findNodeAbove(outline, node);
  if (nodeAbove) {
    return getEndCaret(outline, nodeAbove.bullet.id);
  }
  return getViewRoot(outline) ? null : getEndCaret(outline, outline.entry.id);
}

/** The end of the row below `fieldId`, which can be the title's id. */
export function findCaretBelow(
  outline: Outline,
  fieldId: string,
): Caret | null {
  const node = outline.nodesById.get(fieldId);
  const nodeBelow = node
    ? findNodeBelow(outline, node)
    : findFirstRowNode(outline);
  return nodeBelow && getEndCaret(outline, nodeBelow.bullet.id);
}
