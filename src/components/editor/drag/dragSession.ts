import { clamp } from 'react-native-reanimated';
import {
  findDropTarget,
  findRowIndex,
  getMaxDropDepth,
  type DropTarget,
} from '../../../outline/dropTarget';
import { moveSubtree } from '../../../outline/moveCommands';
import type { Editor } from '../../../stores/editor/openEditors';
import type { ListViewport } from '../listViewport';
import { INDENT_WIDTH } from '../rowMetrics';

/** A finger that stays within this distance has not dragged. */
const MOVEMENT_THRESHOLD = 8;
const AUTO_SCROLL_EDGE_HEIGHT = 88;
const MAX_AUTO_SCROLL_POINTS_PER_MS = 1;
/** A stalled frame must not make the list jump. */
const MAX_FRAME_DURATION_MS = 100;

/** In the coordinates of the list's viewport. */
export interface Point {
  x: number;
  y: number;
}

export interface DropLine {
  /** In the coordinates of the list's content. */
  y: number;
  depth: number;
}

export interface DragSession {
  bulletId: string;
  moveTo: (point: Point) => void;
  hasMoved: () => boolean;
  /** Moves the subtree to the drop line when `shouldDrop` is true, and otherwise changes nothing. */
  finish: (shouldDrop: boolean) => void;
}

/** Negative near the top edge, positive near the bottom edge, and 0 in between. */
function getAutoScrollSpeed(y: number, viewportHeight: number): number {
  const edgeHeight = Math.min(AUTO_SCROLL_EDGE_HEIGHT, viewportHeight / 4);
  const topOverlap = Math.max(edgeHeight - y, 0);
  const bottomOverlap = Math.max(y - (viewportHeight - edgeHeight), 0);
  const ratio = (bottomOverlap - topOverlap) / AUTO_SCROLL_EDGE_HEIGHT;
  return clamp(ratio, -1, 1) * MAX_AUTO_SCROLL_POINTS_PER_MS;
}

/** Lifts the row at `startPoint`. Null when there is none. */
export function startDragSession(
  editor: Editor,
  { layout, getScrollOffset, scrollTo, getSize }: ListViewport,
  startPoint: Point,
  showDropLine: (line: DropLine | null) => void,
): DragSession | null {
  const { outline, getRows } = editor;
  const startY = startPoint.y + getScrollOffset();
  const row = getRows()[findRowIndex(layout.getRowOffsets(), startY)];
  const node = row && outline.nodesById.get(row.bulletId);
  if (!row || !node) {
    return null;
  }
  const { bulletId, depth: startDepth } = row;
  const indentStep = row.direction === 'rtl' ? -INDENT_WIDTH : INDENT_WIDTH;
  const maxDepth = getMaxDropDepth(outline, node);
  let point = startPoint;
  let hasMoved = false;
  let previousFrameTime = Date.now();
  // Scroll events lag behind scrollTo, so continuing from their offset would stutter.
  let autoScrollOffset: number | null = null;

  function findTarget(): DropTarget | null {
    return findDropTarget(outline, {
      rows: getRows(),
      rowOffsets: layout.getRowOffsets(),
      y: point.y + getScrollOffset(),
      preferredDepth:
        startDepth + Math.round((point.x - startPoint.x) / indentStep),
      maxDepth,
    });
  }

  function scrollNearEdge(elapsedMs: number): void {
    const speed = getAutoScrollSpeed(point.y, getSize().height);
    if (speed === 0) {
      autoScrollOffset = null;
      return;
    }
    scrollTo((autoScrollOffset ?? getScrollOffset()) + speed * elapsedMs);
    autoScrollOffset = getScrollOffset();
  }

  function handleFrame(): void {
    const elapsedMs = Date.now() - previousFrameTime;
    previousFrameTime += elapsedMs;
    if (hasMoved) {
      scrollNearEdge(Math.min(elapsedMs, MAX_FRAME_DURATION_MS));
      const target = findTarget();
      showDropLine(
        target && {
          y: layout.getRowOffsets()[target.rowIndex] ?? 0,
          depth: target.depth,
        },
      );
    }
    frameRequest = requestAnimationFrame(handleFrame);
  }

  let frameRequest = requestAnimationFrame(handleFrame);
  editor.setView({ draggedBulletId: bulletId });

  return {
    bulletId,
    moveTo: nextPoint => {
      point = nextPoint;
      hasMoved ||=
        Math.hypot(point.x - startPoint.x, point.y - startPoint.y) >
        MOVEMENT_THRESHOLD;
    },
    hasMoved: () => hasMoved,
    finish: shouldDrop => {
      const target = shouldDrop && hasMoved ? findTarget() : null;
      cancelAnimationFrame(frameRequest);
      showDropLine(null);
      editor.setView({ draggedBulletId: null });
      if (target) {
        editor.runCommand(
          (_, draggedNode) =>
            moveSubtree(outline, draggedNode, target.position),
          bulletId,
        );
      }
    },
  };
}
