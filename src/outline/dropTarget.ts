import { MAX_BULLET_DEPTH } from '../../protocol/limits';
import { findPartitionIndex } from '../utils/findPartitionIndex';
import {
  fitsAtDepth,
  getChildDepth,
  getLastPosition,
  getPositionAfter,
} from './traversal';
import type { BulletNode, Outline, Position } from './types';
import { getViewRoot, type Row } from './visibleRows';

export interface DropRequest {
  rows: Row[];
  /** The top of each row, then the bottom of the last. */
  rowOffsets: number[];
  /** In the coordinates of `rowOffsets`. */
  y: number;
  preferredDepth: number;
  /** From `getMaxDropDepth`. */
  maxDepth: number;
}

export interface DropTarget {
  /** The index of the row below the drop line. */
  rowIndex: number;
  depth: number;
  position: Position;
}

/** The deepest row depth at which the subtree of `node`, or one new bullet, keeps the depth limit. */
export function getMaxDropDepth(
  outline: Outline,
  node: BulletNode | null,
): number {
  let depth = MAX_BULLET_DEPTH;
  while (node && !fitsAtDepth(node, depth)) {
    depth -= 1;
  }
  return depth - getChildDepth(getViewRoot(outline));
}

/** The index of the row that contains `y`: -1 above the first row, the row count below the last. */
export function findRowIndex(rowOffsets: number[], y: number): number {
  return (
    findPartitionIndex(rowOffsets.length, index => rowOffsets[index]! <= y) - 1
  );
}

function findNearestGap(rowOffsets: number[], y: number): number {
  const index = Math.max(findRowIndex(rowOffsets, y), 0);
  const middle =
    ((rowOffsets[index] ?? 0) + (rowOffsets[index + 1] ?? Infinity)) / 2;
  return y > middle ? index + 1 : index;
}

function getPositionBelowRow(
  outline: Outline,
  rowAbove: Row | undefined,
  depth: number,
): Position {
  let node = rowAbove && outline.nodesById.get(rowAbove.bulletId);
  if (!rowAbove || !node) {
    return { parent: getViewRoot(outline), index: 0 };
  }
  if (depth > rowAbove.depth) {
    return node.bullet.collapsed
      ? getLastPosition(outline, node)
      : { parent: node, index: 0 };
  }
  for (let level = rowAbove.depth; level > depth && node.parent; level -= 1) {
    node = node.parent;
  }
  return getPositionAfter(outline, node);
}

/**
 * Where a drop at `y` lands, or null when that gap allows no depth within the limit. The
 * dragged bullet is skipped and its descendants have no rows, so its subtree is never a target.
 */
export function findDropTarget(
  outline: Outline,
  { rows, rowOffsets, y, preferredDepth, maxDepth }: DropRequest,
): DropTarget | null {
  const rowIndex = findNearestGap(rowOffsets, y);
  const getRow = (index: number, step: number): Row | undefined =>
    rows[index]?.bulletId === outline.view.draggedBulletId
      ? rows[index + step]
      : rows[index];
  const rowAbove = getRow(rowIndex - 1, -1);
  const lowestDepth = getRow(rowIndex, 1)?.depth ?? 0;
  const highestDepth = Math.min(rowAbove ? rowAbove.depth + 1 : 0, maxDepth);
  if (lowestDepth > highestDepth) {
    return null;
  }
  const depth = Math.min(Math.max(preferredDepth, lowestDepth), highestDepth);
  return {
    rowIndex,
    depth,
    position: getPositionBelowRow(outline, rowAbove, depth),
  };
}
