import { findRowIndex } from '../../outline/dropTarget';
import type { Row } from '../../outline/visibleRows';

/** How far beyond each edge of the viewport rows, and their thumbnails, are rendered. */
const OVERSCAN_HEIGHT = 1200;
/** The window moves by this distance at a time, so that scrolling does not render on every frame. */
const STEP_HEIGHT = 360;

export interface WindowRow {
  row: Row;
  /** The height of the rows that are not rendered between this row and the one before it. */
  spaceAbove: number;
  /** True for a row that has left the list, but whose input still receives keys. */
  isRemoved: boolean;
}

export interface RowWindow {
  windowRows: WindowRow[];
  spaceBelow: number;
}

export interface RowWindowRequest {
  rows: Row[];
  /** The top of each row, then the bottom of the last. */
  rowOffsets: number[];
  viewportTop: number;
  viewportBottom: number;
  /** Rendered wherever they are, because unmounting an input closes the keyboard and drops its keys. */
  pinnedIds: string[];
  findIndex: (bulletId: string) => number;
}

function listIndexes(request: RowWindowRequest): number[] {
  const { rows, rowOffsets, viewportTop, viewportBottom, pinnedIds } = request;
  const findEdgeIndex = (y: number): number =>
    Math.max(
      findRowIndex(rowOffsets, Math.ceil(y / STEP_HEIGHT) * STEP_HEIGHT),
      0,
    );
  // Right after a collapse, the viewport can be below the last row.
  const top = Math.min(viewportTop, rowOffsets[rows.length]!);
  const start = findEdgeIndex(top - OVERSCAN_HEIGHT);
  const end = Math.min(
    findEdgeIndex(viewportBottom + OVERSCAN_HEIGHT) + 1,
    rows.length,
  );
  const indexes = new Set([
    ...Array.from({ length: end - start }, (_, index) => start + index),
    ...pinnedIds.map(request.findIndex),
  ]);
  indexes.delete(-1);
  return [...indexes].sort((first, second) => first - second);
}

/** A removed row keeps its position, because a native view that moves loses the focus. */
function insertRemovedRows(
  windowRows: WindowRow[],
  previousRows: WindowRow[],
  pinnedIds: string[],
): void {
  let insertionIndex = 0;
  for (const { row } of previousRows) {
    const index = windowRows.findIndex(
      candidate => candidate.row.bulletId === row.bulletId,
    );
    if (index !== -1) {
      insertionIndex = index + 1;
    } else if (pinnedIds.includes(row.bulletId)) {
      const removedRow = { row, spaceAbove: 0, isRemoved: true };
      windowRows.splice(insertionIndex, 0, removedRow);
      insertionIndex += 1;
    }
  }
}

function isSameWindow(first: RowWindow, second: RowWindow): boolean {
  return (
    first.windowRows.length === second.windowRows.length &&
    first.windowRows.every(({ row, isRemoved }, index) => {
      const other = second.windowRows[index];
      return row === other?.row && isRemoved === other.isRemoved;
    })
  );
}

/** The rows to render. Returns `previous` when they are the same. */
export function updateRowWindow(
  previous: RowWindow,
  request: RowWindowRequest,
): RowWindow {
  const { rows, rowOffsets, pinnedIds } = request;
  let nextIndex = 0;
  const windowRows = listIndexes(request).map(index => {
    const spaceAbove = rowOffsets[index]! - rowOffsets[nextIndex]!;
    nextIndex = index + 1;
    return { row: rows[index]!, spaceAbove, isRemoved: false };
  });
  const spaceBelow = rowOffsets[rows.length]! - rowOffsets[nextIndex]!;
  insertRemovedRows(windowRows, previous.windowRows, pinnedIds);
  const next = { windowRows, spaceBelow };
  return isSameWindow(previous, next) ? previous : next;
}
