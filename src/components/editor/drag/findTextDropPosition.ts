import {
  findDropTarget,
  findRowIndex,
  getMaxDropDepth,
} from '../../../outline/dropTarget';
import { getLastPosition } from '../../../outline/traversal';
import type { Position } from '../../../outline/types';
import { getViewRoot } from '../../../outline/visibleRows';
import type { Editor } from '../../../stores/editor/openEditors';
import type { ListViewport } from '../listViewport';
import type { Point } from './dragSession';

/** Dropped text lands in the nearest gap, at the depth of the row under the drop point. */
export function findTextDropPosition(
  { outline, getRows }: Editor,
  { layout, getScrollOffset }: ListViewport,
  point: Point,
): Position {
  const rows = getRows();
  const rowOffsets = layout.getRowOffsets();
  const y = point.y + getScrollOffset();
  const target = findDropTarget(outline, {
    rows,
    rowOffsets,
    y,
    preferredDepth: rows[findRowIndex(rowOffsets, y)]?.depth ?? 0,
    maxDepth: getMaxDropDepth(outline, null),
  });
  return target?.position ?? getLastPosition(outline, getViewRoot(outline));
}
