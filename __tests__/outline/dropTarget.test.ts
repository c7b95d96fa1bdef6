import {
  findDropTarget,
  findRowIndex,
  getMaxDropDepth,
} from '../../src/outline/dropTarget';
import { moveSubtree } from '../../src/outline/moveCommands';
import type { Outline } from '../../src/outline/types';
import { listVisibleRows } from '../../src/outline/visibleRows';
import {
  applyEdit,
  buildOutline,
  findNode,
  formatOutline,
} from '../../test/buildOutline';
import {
  EVERY_DEPTH,
  findBulletId,
  formatDepths,
} from '../../test/outline/commands';

const ROW_HEIGHT = 10;

/** Drops the bullet `X` at `y`. Returns the outline, or null when there is no target. */
function dropBullet(outline: Outline, y: number, preferredDepth: number) {
  const node = findNode(outline, 'X');
  outline.view.draggedBulletId = node.bullet.id;
  const rows = listVisibleRows(outline, 'ltr');
  const target = findDropTarget(outline, {
    rows,
    rowOffsets: Array.from(
      { length: rows.length + 1 },
      (_, index) => index * ROW_HEIGHT,
    ),
    y,
    preferredDepth,
    maxDepth: getMaxDropDepth(outline, node),
  });
  return (
    target &&
    formatOutline(
      applyEdit(outline, moveSubtree(outline, node, target.position)),
    )
  );
}

it.each([
  [4, -1],
  [5, 0],
  [14, 0],
  [15, 1],
  [100, 2],
])('finds the row at y %d among rows of mixed heights', (y, expectedIndex) => {
  expect(findRowIndex([5, 15, 100], y)).toBe(expectedIndex);
});

it.each([
  ['above the first row at depth 0', -50, 3, '- X\n- A\n  - A1\n- B'],
  [
    'between a parent and its child as a child',
    9,
    0,
    '- A\n  - X\n  - A1\n- B',
  ],
  ['after a subtree at its root depth', 21, 0, '- A\n  - A1\n- X\n- B'],
  ['at most one level under the row above', 21, 5, '- A\n  - A1\n    - X\n- B'],
  ['in its own gap under the row above', 500, 1, '- A\n  - A1\n- B\n  - X'],
])('drops %s', (_, y, preferredDepth, expectedOutline) => {
  expect(dropBullet(buildOutline('A\n  A1\nB\nX'), y, preferredDepth)).toBe(
    expectedOutline,
  );
});

it('offers no gap in which a descendant would pass depth 8', () => {
  const outline = buildOutline(`${formatDepths(...EVERY_DEPTH)}\nX\n  X1`);

  expect(dropBullet(outline, 8 * ROW_HEIGHT, 8)).toBeNull();
});

it('stays inside the zoomed bullet', () => {
  const outline = buildOutline('A\n  B\n  X');
  outline.view.zoomedBulletId = findBulletId(outline, 'A');

  expect(dropBullet(outline, -50, -1)).toBe('- A\n  - X\n  - B');
});
