import { getTextDirection, type Direction } from '../utils/textDirection';
import { countDescendants, getChildren } from './traversal';
import type { BulletNode, Outline } from './types';

export interface Row {
  bulletId: string;
  /** Counted from the zoomed bullet's children, or from the root. */
  depth: number;
  direction: Direction;
  hasChildren: boolean;
  /** The number of descendants when the bullet is collapsed, otherwise 0. */
  hiddenCount: number;
}

/** The zoomed bullet, or null when the whole entry is visible. */
export function getViewRoot({ view, nodesById }: Outline): BulletNode | null {
  return (view.zoomedBulletId && nodesById.get(view.zoomedBulletId)) || null;
}

function isFilteredOut({ view }: Outline, node: BulletNode): boolean {
  return view.hidesCompleted && node.bullet.completed;
}

function getHeadingDirection(outline: Outline): Direction | null {
  return (
    getViewRoot(outline)?.direction ?? getTextDirection(outline.entry.title)
  );
}

export function listVisibleRows(
  outline: Outline,
  deviceDirection: Direction,
): Row[] {
  const rows: Row[] = [];
  let direction = getHeadingDirection(outline) ?? deviceDirection;

  function addRows(nodes: BulletNode[], depth: number): void {
    for (const node of nodes) {
      if (isFilteredOut(outline, node)) {
        continue;
      }
      const bulletId = node.bullet.id;
      const collapsed =
        node.bullet.collapsed || bulletId === outline.view.draggedBulletId;
      const hasChildren = node.children.length > 0;
      const hiddenCount = collapsed ? countDescendants(node) : 0;
      direction = node.direction ?? direction;
      rows.push({ bulletId, depth, direction, hasChildren, hiddenCount });
      if (hasChildren && !collapsed) {
        addRows(node.children, depth + 1);
      }
    }
  }

  addRows(getChildren(outline, getViewRoot(outline)), 0);
  return rows;
}

function findUnfilteredNode(
  outline: Outline,
  siblings: BulletNode[],
  startIndex: number,
  step: 1 | -1,
): BulletNode | null {
  for (let index = startIndex; ; index += step) {
    const node = siblings[index];
    if (!node || !isFilteredOut(outline, node)) {
      return node ?? null;
    }
  }
}

/** The previous (`step` -1) or next (`step` 1) sibling that the view shows. */
export function findVisibleSibling(
  outline: Outline,
  node: BulletNode,
  step: 1 | -1,
): BulletNode | null {
  const siblings = getChildren(outline, node.parent);
  const startIndex = siblings.indexOf(node) + step;
  return findUnfilteredNode(outline, siblings, startIndex, step);
}

/** The node in the first row of `siblings`. */
export function findFirstRowNode(
  outline: Outline,
  siblings = getChildren(outline, getViewRoot(outline)),
): BulletNode | null {
  return findUnfilteredNode(outline, siblings, 0, 1);
}

/** The node in the last row of `siblings` and their descendants. */
export function findLastRowNode(
  outline: Outline,
  siblings = getChildren(outline, getViewRoot(outline)),
): BulletNode | null {
  const node = findUnfilteredNode(outline, siblings, siblings.length - 1, -1);
  if (!node || node.bullet.collapsed) {
    return node;
  }
  return findLastRowNode(outline, node.children) ?? node;
}

export function findNodeAbove(
  outline: Outline,
  node: BulletNode,
): BulletNode | null {
  const sibling = findVisibleSibling(outline, node, -1);
  if (sibling) {
    return findLastRowNode(outline, [sibling]);
  }
  return node.parent === getViewRoot(outline) ? null : node.parent;
}

export function findNodeBelow(
  outline: Outline,
  node: BulletNode,
): BulletNode | null {
  let nodeBelow = node.bullet.collapsed
    ? null
    : findFirstRowNode(outline, node.children);
  let ancestor: BulletNode | null = node;
  while (!nodeBelow && ancestor && ancestor !== getViewRoot(outline)) {
    nodeBelow = findVisibleSibling(outline, ancestor, 1);
    ancestor = ancestor.parent;
  }
  return nodeBelow;
}

/** Whether the view has an input for the title or bullet. */
export function isFieldVisible(outline: Outline, fieldId: string): boolean {
  const viewRoot = getViewRoot(outline);
  let node = outline.nodesById.get(fieldId);
  if (!node) {
    return fieldId === outline.entry.id && !viewRoot;
  }
  while (!isFilteredOut(outline, node)) {
    if (node.parent === viewRoot) {
      return true;
    }
    if (!node.parent || node.parent.bullet.collapsed) {
      return false;
    }
    node = node.parent;
  }
  return false;
}

/** The direction that `listVisibleRows` gives the row of `node`, or the heading for null. */
export function getRowDirection(
  outline: Outline,
  node: BulletNode | null,
  deviceDirection: Direction,
): Direction {
  let source = node;
  while (source && !source.direction) {
    source = findNodeAbove(outline, source);
  }
  return source?.direction ?? getHeadingDirection(outline) ?? deviceDirection;
}
