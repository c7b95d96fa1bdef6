import { screen } from '@testing-library/react-native';
import { advanceTime, sendEvent } from './renderApp';

const LIST_WIDTH = 390;
export const LIST_HEIGHT = 600;
export const ROW_HEIGHT = 44;
export const FRAME_DURATION_MS = 17;
const HEADING_HEIGHT = 100;

/** The offset of the gap above the row at `rowIndex`. */
export function getRowTop(rowIndex: number) {
  return HEADING_HEIGHT + rowIndex * ROW_HEIGHT;
}

function sendLayout(element, height: number) {
  const layout = { x: 0, y: 0, width: LIST_WIDTH, height };
  return sendEvent(element, 'layout', { nativeEvent: { layout } });
}

/** Reports the sizes of the Editor's list, its heading and its rendered rows. */
export async function layOutList(contentHeight = LIST_HEIGHT) {
  const list = screen.getByTestId('bullet-list');
  await sendLayout(list, LIST_HEIGHT);
  await sendEvent(list, 'contentSizeChange', LIST_WIDTH, contentHeight);
  await sendLayout(screen.getByTestId('entry-heading'), HEADING_HEIGHT);
  for (const row of screen.queryAllByTestId('bullet-row')) {
    await sendLayout(row, ROW_HEIGHT);
  }
  await advanceTime(FRAME_DURATION_MS);
}

/** Scrolls the Editor's list with a finger. */
export async function scrollList(y: number) {
  const list = screen.getByTestId('bullet-list');
  await sendEvent(list, 'scrollBeginDrag');
  await sendEvent(list, 'scroll', { nativeEvent: { contentOffset: { y } } });
  await advanceTime(FRAME_DURATION_MS);
}
