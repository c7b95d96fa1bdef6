import { screen, within } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import {
  createArabicDevice,
  renderObservedEditor,
} from '../../../test/screen/editorFixtures';
import { readRows } from '../../../test/screen/editorRows';
import { liftRow } from '../../../test/screen/gestures';
import { tapText } from '../../../test/screen/keyboard';
import {
  FRAME_DURATION_MS,
  getRowTop,
  layOutList,
  LIST_HEIGHT,
} from '../../../test/screen/listLayout';
import {
  advanceTime,
  pressButton,
  renderEditor,
} from '../../../test/screen/renderApp';

const ROWS = ['A', '  A1', '  A2', 'B', 'C'];

async function renderList(outlineText = ROWS.join('\n')) {
  const editor = await renderObservedEditor(outlineText);
  await layOutList();
  return editor;
}

/** `gapIndex` counts the rows that are left once the subtree has folded. */
async function dragRow(rowIndex: number, gapIndex: number, translationX = 0) {
  const drag = await liftRow(rowIndex);
  await drag.moveTo(getRowTop(gapIndex), translationX);
  await drag.release();
}

it('acceptance check 3: moves a bullet with its children', async () => {
  await renderList();

  await dragRow(0, 2);

  expect(readRows()).toEqual(['B', 'A', '  A1', '  A2', 'C']);
});

it('acceptance check 3: nests with a movement to the left in Arabic', async () => {
  await renderEditor('خضار\n  طماطم\nسوق', await createArabicDevice());
  await layOutList();

  await dragRow(0, 2, -20);

  expect(readRows()).toEqual(['سوق', '  خضار', '    طماطم']);
});

it('acceptance check 3: scrolls past unrendered rows of mixed heights', async () => {
  const lines = Array.from(
    { length: 70 },
    (_, index) => `- row ${index}${' long'.repeat((index % 3) * 10)}`,
  );
  const { readOutline } = await renderObservedEditor(
    ['- A', '  - A1', ...lines].join('\n'),
  );
  await layOutList(20_000);
  expect(readRows()).not.toContain('row 69');

  const drag = await liftRow(0);
  await drag.moveTo(LIST_HEIGHT);
  await advanceTime(8000);
  await drag.release();

  expect(readOutline()).toBe([...lines, '- A', '  - A1'].join('\n'));
});

it('folds the subtree into the lifted row, with a count and a haptic tick', async () => {
  const { device } = await renderList();

  await liftRow(0);

  expect(readRows()).toEqual(['A', 'B', 'C']);
  expect(within(screen.getByTestId('lifted-row')).getByText('2')).toBeVisible();
  expect(device.state.hapticTickCount).toBe(1);
});

it('shows the drop position and depth with a line', async () => {
  await renderList();
  const drag = await liftRow(4);

  await drag.moveTo(getRowTop(2) + 10, 40);
  await advanceTime(FRAME_DURATION_MS);

  expect(getAnimatedStyle(screen.getByTestId('drop-line'))).toMatchObject({
    opacity: 1,
    transform: [{ translateY: getRowTop(2) - 1.5 }],
  });
  expect(getAnimatedStyle(screen.getByTestId('lifted-indent')).width).toBe(40);
});

it('never nests a bullet under itself', async () => {
  await renderList();

  await dragRow(0, 1, 60);

  expect(readRows()).toEqual(ROWS);
});

it('keeps the deepest descendant within depth 8', async () => {
  const lines = [...'012345678'].map(
    (text, depth) => '  '.repeat(depth) + text,
  );
  await renderList([...lines, 'B'].join('\n'));

  await dragRow(0, 2, 60);

  expect(readRows()).toEqual(['B', ...lines]);
});

it('expands the collapsed bullet that it drops under', async () => {
  await renderList('A\nB >\n  B1');

  await dragRow(0, 2, 20);

  expect(readRows()).toEqual(['B', '  B1', '  A']);
});

it('is undone in one step', async () => {
  await renderList();
  await dragRow(0, 3, 20);

  await pressButton('Undo');

  expect(readRows()).toEqual(ROWS);
});

it('changes nothing when it is cancelled', async () => {
  await renderList();
  const drag = await liftRow(0);
  await drag.moveTo(getRowTop(3));

  await drag.cancel();

  expect(readRows()).toEqual(ROWS);
  expect(screen.queryByTestId('lifted-row')).toBeNull();
});

it('does not bring back a bullet that a sync deletes meanwhile', async () => {
  const { bullets, pullBullet } = await renderList('A\nB');
  const drag = await liftRow(0);
  await drag.moveTo(getRowTop(2));

  await pullBullet({ ...bullets[0], deleted: true });
  await drag.release();

  expect(readRows()).toEqual(['B']);
});

it('renders nothing while the finger moves', async () => {
  const { handleCommit } = await renderList();
  const drag = await liftRow(0);
  await drag.moveTo(getRowTop(1));
  handleCommit.mockClear();

  for (let step = 0; step < 20; step += 1) {
    await drag.moveTo(getRowTop(0) + step * 8, step * 3);
  }

  expect(handleCommit).not.toHaveBeenCalled();
});

it('opens the bullet menu when it is released without moving', async () => {
  await renderList();
  const drag = await liftRow(3);

  await drag.release();

  expect(screen.getByRole('heading', { name: 'B' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
});

it.each([
  ['the title', { x: 200, y: 20 }, false],
  ['the text of the focused row', { x: 200, y: getRowTop(0) + 20 }, false],
  ['the glyph of the focused row', { x: 20, y: getRowTop(0) + 20 }, true],
  ['the text of another row', { x: 200, y: getRowTop(1) + 20 }, true],
  ['the space below the rows', { x: 200, y: getRowTop(6) }, false],
])(
  'decides whether a touch on %s can start a drag',
  async (_, touch, canDrag) => {
    await renderList();
    await tapText('A');
    await advanceTime(FRAME_DURATION_MS);
    const stateManager = { fail: jest.fn() };

    getByGestureTestId('drag').handlers.onTouchesDown(
      { allTouches: [touch] },
      stateManager,
    );

    expect(stateManager.fail).toHaveBeenCalledTimes(canDrag ? 0 : 1);
  },
);
