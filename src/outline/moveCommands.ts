import { positionBullets } from './positionBullets';
import {
  fitsAtDepth,
  getChildDepth,
  getChildren,
  getLastPosition,
  getPositionAfter,
  getPositionBefore,
  isInSubtree,
  listSubtrees,
} from './traversal';
import type { BulletNode, Edit, Outline, Position } from './types';
import { findVisibleSibling, getViewRoot } from './visibleRows';

/** `position.index` counts `node` itself when it is already a child of `position.parent`. */
export function moveSubtree(
  outline: Outline,
  node: BulletNode,
  position: Position,
): Edit | null {
  const { parent, index } = position;
  const siblings = getChildren(outline, parent);
  const isUnmoved = siblings[index] === node || siblings[index - 1] === node;
  if (
    isUnmoved ||
    isInSubtree(parent, node) ||
    !fitsAtDepth(node, getChildDepth(parent))
  ) {
    return null;
  }
  return { bullets: positionBullets(outline, position, [node.bullet.id]) };
}

export function indentBullet(outline: Outline, node: BulletNode): Edit | null {
  const previousSibling = findVisibleSibling(outline, node, -1);
  return (
    previousSibling &&
    moveSubtree(outline, node, getLastPosition(outline, previousSibling))
  );
}

export function outdentBullet(outline: Outline, node: BulletNode): Edit | null {
  const { parent } = node;
  if (!parent || parent === getViewRoot(outline)) {
    return null;
  }
  return moveSubtree(outline, node, getPositionAfter(outline, parent));
}

/** Moves `node` above its previous sibling, or above its parent when it has none. */
export function moveBulletUp(outline: Outline, node: BulletNode): Edit | null {
  const anchor = findVisibleSibling(outline, node, -1) ?? node.parent;
  if (!anchor || anchor === getViewRoot(outline)) {
    return null;
  }
  return moveSubtree(outline, node, getPositionBefore(outline, anchor));
}

/** Moves `node` below its next sibling, or below its parent when it has none. */
export function moveBulletDown(
  outline: Outline,
  node: BulletNode,
): Edit | null {
  const nextSibling = findVisibleSibling(outline, node, 1);
  return nextSibling
    ? moveSubtree(outline, node, getPositionAfter(outline, nextSibling))
    : outdentBullet(outline, node);
}

/** An edit of the outline of `node` that makes it a top-level bullet of another entry. */
export function moveToEntry(
  node: BulletNode,
  entryId: string,
  sortKey: string,
): Edit {
  return {
    bullets: [
      ...listSubtrees([node]).map(({ bullet }) => ({ id: bullet.id, entryId })),
      { id: node.bullet.id, parentId: null, sortKey },
    ],
  };
}
